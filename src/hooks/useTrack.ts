import { useStore } from 'zustand';

import type { Effect } from '@/domain/effect';
import type { Track } from '@/domain/track';
import { findEffect } from '@/stores/effectStore';

import { useStores } from './useStores';

/** Returns null once the track has been removed. */
export function useTrack(trackId: string | null): Track | null {
  return useStore(useStores().library, ({ tracksById }) =>
    trackId === null ? null : (tracksById.get(trackId) ?? null),
  );
}

export function useCurrentTrack(): Track | null {
  return useTrack(useStore(useStores().player.playback, (state) => state.queue.currentId));
}

export function useEffectById(effectId: string | null): Effect | null {
  return useStore(useStores().effects, (state) => findEffect(state, effectId));
}
