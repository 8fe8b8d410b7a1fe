import { clamp } from '@/domain/math';
import type { Span } from '@/domain/segment';

// Worklets can only call functions that are declared above them.

/** The padding at both ends of the track, which keeps a handle there inside the card. */
export const EDGE_PADDING = 16;
export const WAVEFORM_HEIGHT = 112;
export const MIN_VIEWPORT_LENGTH_MS = 1000;
/** A revealed span is zoomed when it fills less of the viewport than this. */
const MIN_REVEALED_FRACTION = 0.08;
export const MIN_TICK_SPACING = 72;
const TICK_STEPS_MS = [
  0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 14_400, 21_600,
].map((seconds) => seconds * 1000);
const LARGEST_TICK_STEP_MS = 43_200_000;

/** The part of the track that is in view. */
export type Viewport = { startMs: number; lengthMs: number };

/** Maps between source time and the x coordinate of a timeline that is `width` wide. */
export interface TimeScale {
  /** The time at x = 0. */
  originMs: number;
  msPerPoint: number;
  width: number;
}

export function createTimeScale({ startMs, lengthMs }: Viewport, width: number): TimeScale {
  'worklet';
  const msPerPoint = lengthMs / (width - 2 * EDGE_PADDING);
  return { originMs: startMs - EDGE_PADDING * msPerPoint, msPerPoint, width };
}

export function convertTimeToX(timeMs: number, scale: TimeScale): number {
  'worklet';
  return (timeMs - scale.originMs) / scale.msPerPoint;
}

export function convertXToTime(x: number, scale: TimeScale): number {
  'worklet';
  return scale.originMs + x * scale.msPerPoint;
}

/** Returns the viewport of about `lengthMs` that has `timeMs` at `fraction` of its width. */
export function alignViewport(
  timeMs: number,
  fraction: number,
  lengthMs: number,
  durationMs: number,
): Viewport {
  'worklet';
  const validLengthMs = clamp(lengthMs, MIN_VIEWPORT_LENGTH_MS, durationMs);
  return {
    startMs: clamp(timeMs - fraction * validLengthMs, 0, durationMs - validLengthMs),
    lengthMs: validLengthMs,
  };
}

export function scrollViewport(viewport: Viewport, offsetMs: number, durationMs: number): Viewport {
  'worklet';
  return alignViewport(viewport.startMs + offsetMs, 0, viewport.lengthMs, durationMs);
}

export function isTimeVisible(timeMs: number, { startMs, lengthMs }: Viewport): boolean {
  'worklet';
  return timeMs >= startMs && timeMs <= startMs + lengthMs;
}

/** Returns `viewport` when `span` is in view and wide enough to drag, or else one around `span`. */
export function fitViewport(viewport: Viewport, span: Span, durationMs: number): Viewport {
  const { startMs, endMs } = span;
  const isUsable =
    isTimeVisible(startMs, viewport) &&
    isTimeVisible(endMs, viewport) &&
    endMs - startMs >= MIN_REVEALED_FRACTION * viewport.lengthMs;
  if (isUsable || endMs < startMs) {
    return viewport;
  }
  return alignViewport((startMs + endMs) / 2, 0.5, 3 * (endMs - startMs), durationMs);
}

export function getTickStepMs({ msPerPoint }: TimeScale): number {
  'worklet';
  const stepMs = TICK_STEPS_MS.find((candidate) => candidate / msPerPoint >= MIN_TICK_SPACING);
  return stepMs ?? LARGEST_TICK_STEP_MS;
}
