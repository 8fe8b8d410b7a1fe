import { getEffectParameters } from '@/domain/effect';
import { getPlayLengthMs } from '@/domain/playLength';
import type { TrackCatalog } from '@/player/trackCatalog';
import type { TrackSettings } from '@/services/audioEngine/audioEngine';

import { findEffect, resolveSegments, type EffectStore } from './effectStore';
import type { LibraryStore } from './libraryStore';
import { getTrackSegments, type SegmentStore } from './segmentStore';
import type { SettingsStore } from './settingsStore';

export interface CatalogStores {
  library: LibraryStore;
  effects: EffectStore;
  segments: SegmentStore;
  settings: SettingsStore;
}

/** Resolves a track's saved effect, segments and balance into what the engine takes. */
export function getTrackSettings(stores: CatalogStores, trackId: string): TrackSettings {
  const track = stores.library.getState().tracksById.get(trackId);
  const effectState = stores.effects.getState();
  return {
    effect: getEffectParameters(findEffect(effectState, track?.activeEffectId)),
    segments: resolveSegments(effectState, getTrackSegments(stores.segments.getState(), trackId)),
    balanceL: track?.balanceL ?? 1,
    balanceR: track?.balanceR ?? 1,
  };
}

export function createTrackCatalog(stores: CatalogStores): TrackCatalog {
  return {
    openTrackFile: stores.library.getState().openTrackFile,
    getTrackSettings: (trackId) => getTrackSettings(stores, trackId),
    getCrossfadeMs: () => stores.settings.getState().crossfadeMs,
    isTrackPlayable(trackId) {
      const track = stores.library.getState().tracksById.get(trackId);
      if (!track || track.isMissing) {
        return false;
      }
      return getPlayLengthMs(track.durationMs, getTrackSettings(stores, trackId)) > 0;
    },
  };
}
