import { useStore } from 'zustand';

import type { Segment } from '@/domain/segment';
import { getTrackSegments } from '@/stores/segmentStore';

import { useStores } from './useStores';

/** Returns the saved segments of a track, in time order. */
export function useSegments(trackId: string): Segment[] {
  return useStore(useStores().segments, (state) => getTrackSegments(state, trackId));
}
