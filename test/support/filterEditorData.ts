import { NEUTRAL_EFFECT, type Effect } from '@/domain/effect';
import { createId } from '@/domain/id';
import type { Segment } from '@/domain/segment';
import type { Track } from '@/domain/track';

import type { TestApp } from './testStores';

/** Saves a custom effect that raises the pitch by 3 semitones. */
export function addEffect({ stores }: TestApp, name = 'Bright'): Promise<Effect> {
  return stores.effects.getState().createEffect(name, { ...NEUTRAL_EFFECT, pitchSemitones: 3 });
}

/** Saves a segment from 0:10 to 0:30, which is a skip unless it is given an `effectId`. */
export async function addSegment(
  { stores }: TestApp,
  track: Track,
  fields: Partial<Segment> = {},
): Promise<Segment> {
  const segment = {
    id: createId(),
    trackId: track.id,
    effectId: null,
    isSkip: fields.effectId === undefined,
    startMs: 10_000,
    endMs: 30_000,
    ...fields,
  };
  await stores.segments.getState().saveSegment(segment, track.durationMs);
  return segment;
}

export function getSegments({ stores }: TestApp, track: Track): Segment[] {
  return stores.segments.getState().segmentsByTrackId.get(track.id) ?? [];
}

export function getCustomEffects({ stores }: TestApp): Effect[] {
  return stores.effects.getState().effects.filter(({ isTemplate }) => !isTemplate);
}
