import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getEffectParameters } from '@/domain/effect';
import { sortSpans } from '@/domain/segment';
import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/useStores';
import { findEffect } from '@/stores/effectStore';

import type { SegmentEditor } from './useSegmentDraft';

/** Returns the track's effect and segments as they would play if the draft were saved. */
export function useDraftSettings(track: Track, { otherSegments, validSegment }: SegmentEditor) {
  const effectState = useStore(useStores().effects);
  return useMemo(() => {
    const resolveEffect = (effectId: string | null) =>
      getEffectParameters(findEffect(effectState, effectId));
    const segments = validSegment ? sortSpans([...otherSegments, validSegment]) : otherSegments;
    return {
      effect: resolveEffect(track.activeEffectId),
      segments: segments.map(({ startMs, endMs, isSkip, effectId }) => ({
        startMs,
        endMs,
        isSkip,
        effect: resolveEffect(effectId),
      })),
    };
  }, [effectState, track.activeEffectId, otherSegments, validSegment]);
}
