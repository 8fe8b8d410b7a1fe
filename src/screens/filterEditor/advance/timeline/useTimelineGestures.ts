import { useEffect } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/domain/math';
import type { Span } from '@/domain/segment';

import { getAutoScrollDistance, getDraggedSpan, getDragMode, type SpanDrag } from './drag';
import type { ViewportControls } from './useViewport';
import {
  convertXToTime,
  EDGE_PADDING,
  alignViewport,
  scrollViewport,
  type TimeScale,
} from './viewport';

const HOLD_DURATION_MS = 350;
/** A fling travels as far as the finger would have in this time. */
const FLING_SECONDS = 0.2;
const FLING_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

interface TimelineGestureOptions {
  durationMs: number;
  viewport: ViewportControls;
  scale: Readonly<SharedValue<TimeScale>>;
  selection: SharedValue<Span | null>;
  /** The edges of the other segments. */
  edgeTimesMs: Readonly<SharedValue<number[]>>;
  /** Null while the playhead moves or is absent. */
  restingPlayheadMs: Readonly<SharedValue<number | null>>;
  onSelect(span: Span): void;
  onSeek(positionMs: number): void;
}

/** Everything here runs on the UI thread; React is notified of a drag only when it ends. */
export function useTimelineGestures({
  durationMs,
  viewport: { current: viewport, focusMs },
  scale,
  selection,
  edgeTimesMs,
  restingPlayheadMs,
  onSelect,
  onSeek,
}: TimelineGestureOptions) {
  const touchDownX = useSharedValue(0);
  const fingerX = useSharedValue(0);
  const drag = useSharedValue<SpanDrag | null>(null);
  const pinchOrigin = useSharedValue({ timeMs: 0, lengthMs: 0 });

  function scrollBy(distance: number) {
    'worklet';
    viewport.set(scrollViewport(viewport.get(), distance * scale.get().msPerPoint, durationMs));
  }

  function updateSelection(activeDrag: SpanDrag) {
    'worklet';
    const snapTimesMs = edgeTimesMs.get().concat(restingPlayheadMs.get() ?? []);
    const bounds = { scale: scale.get(), durationMs, snapTimesMs };
    selection.set(getDraggedSpan(activeDrag, fingerX.get(), bounds));
  }

  function updateDrag({ x, changeX }: { x: number; changeX: number }) {
    'worklet';
    const activeDrag = drag.get();
    fingerX.set(x);
    if (activeDrag?.mode === 'scroll') {
      scrollBy(-changeX);
    } else if (activeDrag) {
      updateSelection(activeDrag);
    }
  }

  /** Runs every frame while a selection is dragged, since a resting finger sends no events. */
  function runAutoScroll() {
    'worklet';
    const activeDrag = drag.get();
    if (activeDrag && activeDrag.mode !== 'scroll') {
      const distance = getAutoScrollDistance(activeDrag, fingerX.get(), scale.get().width);
      if (distance !== 0) {
        updateSelection(activeDrag);
        scrollBy(distance);
      }
      requestAnimationFrame(runAutoScroll);
    }
  }

  function startDrag(x: number, isHeld: boolean) {
    'worklet';
    // A plain drag draws when there is nothing to scroll.
    const canDraw = isHeld || viewport.get().lengthMs >= durationMs;
    const originX = touchDownX.get();
    const originSpan = selection.get();
    const mode = getDragMode(originX, originSpan, scale.get(), canDraw);
    const newDrag = { mode, originX, originMs: convertXToTime(originX, scale.get()), originSpan };
    drag.set(newDrag);
    fingerX.set(x);
    if (mode === 'draw') {
      updateSelection(newDrag);
    }
    runAutoScroll();
  }

  function cancelDrag() {
    'worklet';
    const activeDrag = drag.get();
    if (activeDrag) {
      selection.set(activeDrag.originSpan);
      drag.set(null);
    }
  }

  function finishDrag({ canceled, velocityX }: { canceled: boolean; velocityX: number }) {
    'worklet';
    const mode = drag.get()?.mode;
    const span = selection.get();
    if (canceled) {
      cancelDrag();
    } else if (mode === 'scroll') {
      const offsetMs = -velocityX * FLING_SECONDS * scale.get().msPerPoint;
      viewport.set(withTiming(scrollViewport(viewport.get(), offsetMs, durationMs), FLING_TIMING));
    } else if (mode && span) {
      focusMs.set(mode === 'endMs' ? span.endMs : span.startMs);
      scheduleOnRN(onSelect, span);
    }
    drag.set(null);
  }

  // Ends the auto-scroll loop when the timeline unmounts under the finger.
  useEffect(() => () => drag.set(null), [drag]);

  const panGesture = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onBegin: (event) => touchDownX.set(event.x),
    onActivate: (event) => startDrag(event.x, false),
    onUpdate: updateDrag,
    onDeactivate: finishDrag,
  });

  const holdGesture = usePanGesture({
    maxPointers: 1,
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: (event) => startDrag(event.x, true),
    onUpdate: updateDrag,
    onDeactivate: finishDrag,
  });

  const tapGesture = useTapGesture({
    maxDistance: 8,
    onActivate: (event) => {
      const timeMs = clamp(Math.round(convertXToTime(event.x, scale.get())), 0, durationMs);
      scheduleOnRN(onSeek, timeMs);
    },
  });

  const pinchGesture = usePinchGesture({
    onActivate: (event) => {
      cancelDrag();
      pinchOrigin.set({
        timeMs: convertXToTime(event.focalX, scale.get()),
        lengthMs: viewport.get().lengthMs * event.scale,
      });
    },
    onUpdate: (event) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers >= 2) {
        const { timeMs, lengthMs } = pinchOrigin.get();
        const fraction = (event.focalX - EDGE_PADDING) / (scale.get().width - 2 * EDGE_PADDING);
        viewport.set(alignViewport(timeMs, fraction, lengthMs / event.scale, durationMs));
      }
    },
  });

  return useSimultaneousGestures(
    pinchGesture,
    useCompetingGestures(panGesture, holdGesture, tapGesture),
  );
}
