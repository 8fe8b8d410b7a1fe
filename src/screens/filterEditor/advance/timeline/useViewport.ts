import { useMemo, useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import type { Span } from '@/domain/segment';
import { ENTER_DURATION_MS } from '@/theme/tokens';

import { fitViewport, isTimeVisible, alignViewport, type Viewport } from './viewport';

export type ViewportControls = ReturnType<typeof useViewport>;

/** Holds the viewport on the UI thread, and animates it for the controls around the waveform. */
export function useViewport(durationMs: number) {
  const current = useSharedValue<Viewport>({ startMs: 0, lengthMs: durationMs });
  /** The edge that was adjusted last, which the zoom buttons centre on. */
  const focusMs = useSharedValue<number | null>(null);
  const viewportBeforeReveal = useRef<Viewport | null>(null);

  return useMemo(() => {
    function animateTo(viewport: Viewport) {
      current.set(withTiming(viewport, { duration: ENTER_DURATION_MS }));
    }

    return {
      current,
      focusMs,

      revealSpan(span: Span) {
        focusMs.set(span.startMs);
        viewportBeforeReveal.current ??= current.get();
        animateTo(fitViewport(current.get(), span, durationMs));
      },

      /** Undoes the zooming that `revealSpan` has done. */
      restoreViewport() {
        if (viewportBeforeReveal.current) {
          animateTo(viewportBeforeReveal.current);
          viewportBeforeReveal.current = null;
        }
      },

      revealTime(timeMs: number) {
        focusMs.set(timeMs);
        if (!isTimeVisible(timeMs, current.get())) {
          animateTo(alignViewport(timeMs, 0.5, current.get().lengthMs, durationMs));
        }
      },

      /** Centres on `timeMs` when it is in view, and otherwise keeps the centre. */
      zoomBy(factor: number, timeMs: number | null) {
        const viewport = current.get();
        const isInView = timeMs !== null && isTimeVisible(timeMs, viewport);
        const centerMs = isInView ? timeMs : viewport.startMs + viewport.lengthMs / 2;
        animateTo(alignViewport(centerMs, 0.5, viewport.lengthMs / factor, durationMs));
      },
    };
  }, [current, focusMs, durationMs]);
}
