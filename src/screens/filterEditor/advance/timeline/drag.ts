import { clamp } from '@/domain/math';
import { MIN_SEGMENT_LENGTH_MS, type Span } from '@/domain/segment';

import { convertTimeToX, convertXToTime, type TimeScale } from './viewport';

const HANDLE_REACH = 24;
const SNAP_DISTANCE = 6;
const AUTO_SCROLL_ZONE = 28;
const AUTO_SCROLL_GAIN = 0.2;

export type DragMode = 'scroll' | 'draw' | 'move' | 'startMs' | 'endMs';

export interface SpanDrag {
  mode: DragMode;
  /** Where the finger went down. */
  originX: number;
  /** The time that was at `originX`; the viewport may have scrolled since. */
  originMs: number;
  /** The selection when the finger went down. */
  originSpan: Span | null;
}

export interface DragBounds {
  scale: TimeScale;
  durationMs: number;
  /** The edges of the other segments and the playhead. */
  snapTimesMs: number[];
}

/** A drag on empty waveform draws a selection when `canDraw`, and scrolls otherwise. */
export function getDragMode(
  x: number,
  selection: Span | null,
  scale: TimeScale,
  canDraw: boolean,
): DragMode {
  'worklet';
  if (selection) {
    const startX = convertTimeToX(selection.startMs, scale);
    const endX = convertTimeToX(selection.endMs, scale);
    if (Math.min(Math.abs(x - startX), Math.abs(x - endX)) <= HANDLE_REACH) {
      return x < (startX + endX) / 2 ? 'startMs' : 'endMs';
    }
    // With an edge out of view, a drag inside the selection is more likely meant to scroll.
    if (x > startX && x < endX && startX >= 0 && endX <= scale.width) {
      return 'move';
    }
  }
  return canDraw ? 'draw' : 'scroll';
}

/** Returns the points to scroll per frame for a finger that has moved to `x`, near either side. */
export function getAutoScrollDistance({ originX }: SpanDrag, x: number, width: number): number {
  'worklet';
  const minX = Math.min(AUTO_SCROLL_ZONE, originX);
  const maxX = Math.max(width - AUTO_SCROLL_ZONE, originX);
  return (x - clamp(x, minX, maxX)) * AUTO_SCROLL_GAIN;
}

/** Returns the nearest snap time within reach, or else a time that is round at this zoom level. */
function snapTime(timeMs: number, { scale, snapTimesMs }: DragBounds): number {
  'worklet';
  const stepMs = clamp(10 ** Math.round(Math.log10(scale.msPerPoint)), 10, 1000);
  let snappedMs = Math.round(timeMs / stepMs) * stepMs;
  let maxDistanceMs = SNAP_DISTANCE * scale.msPerPoint;
  for (const snapTimeMs of snapTimesMs) {
    if (Math.abs(snapTimeMs - timeMs) <= maxDistanceMs) {
      maxDistanceMs = Math.abs(snapTimeMs - timeMs);
      snappedMs = snapTimeMs;
    }
  }
  return snappedMs;
}

/** Returns the selection with the finger at `x`: inside the track, and of a valid length. */
export function getDraggedSpan(drag: SpanDrag, x: number, bounds: DragBounds): Span {
  'worklet';
  const { mode, originMs, originSpan } = drag;
  const { scale, durationMs } = bounds;
  const fingerMs = convertXToTime(x, scale);
  const constrainStart = (timeMs: number, maxMs: number) =>
    Math.max(0, Math.min(snapTime(timeMs, bounds), maxMs));
  const constrainEnd = (timeMs: number, startMs: number) =>
    clamp(snapTime(timeMs, bounds), startMs + MIN_SEGMENT_LENGTH_MS, durationMs);

  if (mode === 'draw' || originSpan === null) {
    const startMs = constrainStart(
      Math.min(originMs, fingerMs),
      durationMs - MIN_SEGMENT_LENGTH_MS,
    );
    return { startMs, endMs: constrainEnd(Math.max(originMs, fingerMs), startMs) };
  }
  const offsetMs = fingerMs - originMs;
  const { startMs, endMs } = originSpan;
  if (mode === 'startMs') {
    return { startMs: constrainStart(startMs + offsetMs, endMs - MIN_SEGMENT_LENGTH_MS), endMs };
  }
  if (mode === 'endMs') {
    return { startMs, endMs: constrainEnd(endMs + offsetMs, startMs) };
  }
  const movedStartMs = constrainStart(startMs + offsetMs, durationMs - (endMs - startMs));
  return { startMs: movedStartMs, endMs: movedStartMs + endMs - startMs };
}
