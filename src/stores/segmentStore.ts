import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import * as repository from '@/database/segmentRepository';
import { AppError } from '@/domain/errors';
import { findSegmentViolation, sortSpans, type Segment } from '@/domain/segment';

import type { StoreContext } from './storeContext';

const NO_SEGMENTS: Segment[] = [];

export interface SegmentState {
  /** Each list is in time order. A track that was removed since launch may still have one. */
  segmentsByTrackId: Map<string, Segment[]>;
  /** Adds `segment`, or replaces the one with its id. Rejects a segment that breaks a rule. */
  saveSegment(segment: Segment, trackDurationMs: number): Promise<void>;
  deleteSegment(segment: Segment): Promise<void>;
  /** Mirrors what the foreign key has done in the database after an effect's deletion. */
  clearEffectReferences(effectId: string): void;
}

export type SegmentStore = StoreApi<SegmentState>;

export function getTrackSegments(state: SegmentState, trackId: string): Segment[] {
  return state.segmentsByTrackId.get(trackId) ?? NO_SEGMENTS;
}

function groupByTrackId(segments: Segment[]): Map<string, Segment[]> {
  const segmentsByTrackId = new Map<string, Segment[]>();
  for (const segment of segments) {
    const trackSegments = segmentsByTrackId.get(segment.trackId) ?? [];
    trackSegments.push(segment);
    segmentsByTrackId.set(segment.trackId, trackSegments);
  }
  return segmentsByTrackId;
}

export async function loadSegmentStore({ database }: StoreContext): Promise<SegmentStore> {
  const storedSegments = await repository.selectSegments(database);
  // Writes run one at a time, so that each is validated against the result of the previous one.
  const runExclusive = pLimit(1);

  return createStore<SegmentState>((set, get) => {
    function getOtherSegments({ id, trackId }: Segment): Segment[] {
      return getTrackSegments(get(), trackId).filter((segment) => segment.id !== id);
    }

    function publishSegments(trackId: string, segments: Segment[]) {
      set({ segmentsByTrackId: new Map(get().segmentsByTrackId).set(trackId, segments) });
    }

    return {
      segmentsByTrackId: groupByTrackId(storedSegments),

      saveSegment: (segment, trackDurationMs) =>
        runExclusive(async () => {
          const { startMs, endMs, trackId } = segment;
          const violation = findSegmentViolation(
            segment,
            getOtherSegments(segment),
            trackDurationMs,
          );
          if (violation) {
            throw new AppError(
              violation.rule === 'maxCount' ? 'TOO_MANY_SEGMENTS' : 'INVALID_ARGUMENT',
              `Segment [${startMs}, ${endMs}) of track ${trackId} violates ${violation.rule}`,
            );
          }
          await repository.replaceSegment(database, segment);
          publishSegments(trackId, sortSpans([...getOtherSegments(segment), segment]));
        }),

      deleteSegment: (segment) =>
        runExclusive(async () => {
          await repository.deleteSegment(database, segment.id);
          publishSegments(segment.trackId, getOtherSegments(segment));
        }),

      clearEffectReferences(effectId) {
        const segments = [...get().segmentsByTrackId.values()]
          .flat()
          .map((segment) =>
            segment.effectId === effectId ? { ...segment, effectId: null } : segment,
          );
        set({ segmentsByTrackId: groupByTrackId(segments) });
      },
    };
  });
}
