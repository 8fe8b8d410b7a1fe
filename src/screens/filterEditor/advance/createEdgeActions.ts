import { clamp } from '@/domain/math';
import { setSpanEdge, type SpanEdge } from '@/domain/segment';

import type { ViewportControls } from './timeline/useViewport';
import type { SegmentEditor } from './useSegmentDraft';

/** Changes the draft's edges from outside the waveform, and keeps the change in view. */
export function createEdgeActions(
  { draft, setSpan }: SegmentEditor,
  viewport: ViewportControls,
  durationMs: number,
) {
  return {
    onStepEdge(edge: SpanEdge, offsetMs: number) {
      if (draft) {
        const timeMs = clamp(draft.span[edge] + offsetMs, 0, durationMs);
        setSpan({ ...draft.span, [edge]: timeMs });
        viewport.revealTime(timeMs);
      }
    },

    onSetEdge(edge: SpanEdge, timeMs: number) {
      if (draft) {
        const span = setSpanEdge(draft.span, edge, timeMs, durationMs);
        setSpan(span);
        viewport.revealSpan(span);
      }
    },
  };
}
