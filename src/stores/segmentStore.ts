import { createStore, type StoreApi } from 'zustand/vanilla';

import * as repository from '@/database/segmentRepository';
import type { Segment } from '@/domain/segment';

import type { StoreContext } from './storeContext';

const NO_SEGMENTS: Segment[] = [];

export interface SegmentState {
  /** Each list is in time order. */
  segmentsByTrackId: Map<string, Segment[]>;
}

export type SegmentStore = StoreApi<SegmentState>;

export function getTrackSegments(state: SegmentState, trackId: string): Segment[] {
  return state.segmentsByTrackId.get(trackId) ?? NO_SEGMENTS;
}

export async function loadSegmentStore({ database }: StoreContext): Promise<SegmentStore> {
  const segmentsByTrackId = new Map<string, Segment[]>();
  for (const segment of await repository.selectSegments(database)) {
    const earlierSegments = segmentsByTrackId.get(segment.trackId) ?? [];
    segmentsByTrackId.set(segment.trackId, [...earlierSegments, segment]);
  }

  return createStore<SegmentState>(() => ({ segmentsByTrackId }));
}
