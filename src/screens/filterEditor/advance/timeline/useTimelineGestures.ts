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

import { getDraggedSpan, getDragMode, type SpanDrag } from './drag';
import type { ViewportControls } from './useViewport';
import {
  convertXToTime,
  EDGE_PADDING,
  placeViewport,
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

/** Everything here runs on the UI thread; React hears of a drag only when it ends. */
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
  const drag = useSharedValue<SpanDrag | null>(null);
  const pinchOrigin = useSharedValue({ timeMs: 0, lengthMs: 0 });

  function updateDrag({ x, changeX }: { x: number; changeX: number }) {
    'worklet';
    const activeDrag = drag.get();
    if (activeDrag?.mode === 'scroll') {
      viewport.set(scrollViewport(viewport.get(), -changeX * scale.get().msPerPoint, durationMs));
    } else if (activeDrag) {
      const playheadMs = restingPlayheadMs.get();
      const snapTimesMs = edgeTimesMs.get().concat(playheadMs ?? []);
      selection.set(getDraggedSpan(activeDrag, x, { scale: scale.get(), durationMs, snapTimesMs }));
    }
  }

  function startDrag(x: number, isHeld: boolean) {
    'worklet';
    // A plain drag draws when there is nothing to scroll.
    const canDraw = isHeld || viewport.get().lengthMs >= durationMs;
    const originX = touchDownX.get();
    const originSpan = selection.get();
    drag.set({ mode: getDragMode(originX, originSpan, scale.get(), canDraw), originX, originSpan });
    if (drag.get()?.mode === 'draw') {
      updateDrag({ x, changeX: 0 });
    }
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

  const panGesture = usePanGesture({
    testID: 'timeline-pan',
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
    testID: 'timeline-tap',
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
        viewport.set(placeViewport(timeMs, fraction, lengthMs / event.scale, durationMs));
      }
    },
  });

  return useSimultaneousGestures(
    pinchGesture,
    useCompetingGestures(panGesture, holdGesture, tapGesture),
  );
}
