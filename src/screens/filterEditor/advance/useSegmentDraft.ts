import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { createId } from '@/domain/id';
import {
  describeSegmentViolation,
  findSegmentViolation,
  type Segment,
  type SegmentAction,
  type Span,
} from '@/domain/segment';
import type { Track } from '@/domain/track';
import { useSegments } from '@/hooks/useSegments';
import { useStores } from '@/hooks/useStores';

export interface SegmentDraft {
  id: string;
  span: Span;
  /** Null until the user assigns an effect or Skip. */
  action: SegmentAction | null;
}

export type SegmentEditor = ReturnType<typeof useSegmentDraft>;

function isSameSegment(first: Segment, second: Segment): boolean {
  const keys = ['startMs', 'endMs', 'effectId', 'isSkip'] as const;
  return keys.every((key) => first[key] === second[key]);
}

/** The segment of `track` that is being added or edited, validated against the saved ones. */
export function useSegmentDraft(track: Track | null) {
  const effects = useStore(useStores().effects, (state) => state.effects);
  const savedSegments = useSegments(track?.id ?? '');
  const [draft, setDraft] = useState<SegmentDraft | null>(null);

  // The Templates tab can delete the effect of an open draft.
  const effectId = draft?.action?.effectId;
  if (draft && effectId && !effects.some(({ id }) => id === effectId)) {
    setDraft({ ...draft, action: { effectId: null, isSkip: false } });
  }

  const draftId = draft?.id;
  const savedSegment = savedSegments.find(({ id }) => id === draftId);
  const otherSegments = useMemo(
    () => savedSegments.filter(({ id }) => id !== draftId),
    [savedSegments, draftId],
  );
  const error = useMemo(() => {
    const violation =
      track && draft && findSegmentViolation(draft.span, otherSegments, track.durationMs);
    return violation && describeSegmentViolation(violation, track.durationMs, effects);
  }, [track, draft, otherSegments, effects]);
  const validSegment = useMemo<Segment | null>(
    () =>
      track && draft?.action && error === null
        ? { id: draft.id, trackId: track.id, ...draft.span, ...draft.action }
        : null,
    [track, draft, error],
  );
  const isUnchanged = savedSegment && validSegment && isSameSegment(savedSegment, validSegment);

  const editSegment = useCallback(({ id, startMs, endMs, effectId, isSkip }: Segment) => {
    setDraft({ id, span: { startMs, endMs }, action: { effectId, isSkip } });
  }, []);

  return {
    draft,
    /** The saved segments, without the one that the draft replaces. */
    otherSegments,
    /** The user's text for the rule that the draft breaks. */
    error,
    /** The draft as it would be saved; null while it cannot be. */
    validSegment,
    isNew: savedSegment === undefined,
    hasChanges: draft !== null && !isUnchanged,

    editSegment,
    /** Opens a new draft when none is open. */
    setSpan: (span: Span) =>
      setDraft((latest) => ({ id: createId(), action: null, ...latest, span })),
    setAction: (action: SegmentAction) => setDraft((latest) => latest && { ...latest, action }),
    closeDraft: () => setDraft(null),
  };
}
