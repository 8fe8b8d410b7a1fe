import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getEffectParameters } from '@/domain/effect';
import { sortSpans } from '@/domain/segment';
import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/useStores';
import { findEffect, resolveSegments } from '@/stores/effectStore';

import type { SegmentEditor } from './useSegmentDraft';

/** Returns the track's effect and segments as they would play if the draft were saved. */
export function useDraftSettings(track: Track, { otherSegments, validSegment }: SegmentEditor) {
  const effectState = useStore(useStores().effects);
  return useMemo(() => {
    const segments = validSegment ? sortSpans([...otherSegments, validSegment]) : otherSegments;
    return {
      effect: getEffectParameters(findEffect(effectState, track.activeEffectId)),
      segments: resolveSegments(effectState, segments),
    };
  }, [effectState, track.activeEffectId, otherSegments, validSegment]);
}
