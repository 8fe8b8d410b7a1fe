import type { EffectUsage } from '@/domain/effectText';

import { getTrackSegments } from './segmentStore';
import type { CatalogStores } from './trackCatalog';

export async function getEffectUsage(
  { library, segments }: CatalogStores,
  effectId: string,
): Promise<EffectUsage> {
  await library.getState().waitUntilComplete();
  const { tracks } = library.getState();
  const allSegments = tracks.flatMap(({ id }) => getTrackSegments(segments.getState(), id));
  return {
    trackCount: tracks.filter((track) => track.activeEffectId === effectId).length,
    segmentCount: allSegments.filter((segment) => segment.effectId === effectId).length,
  };
}

/** Deletes a custom effect. The tracks and segments that used it fall back to "None". */
export async function deleteEffectEverywhere(
  { effects, library, segments }: CatalogStores,
  effectId: string,
): Promise<void> {
  await library.getState().waitUntilComplete();
  await effects.getState().deleteEffect(effectId);
  library.getState().clearEffectReferences(effectId);
  segments.getState().clearEffectReferences(effectId);
}
