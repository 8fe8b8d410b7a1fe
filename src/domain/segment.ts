import { countLeadingItems } from './binarySearch';
import { NO_EFFECT_NAME, SKIP_NAME, type Effect } from './effect';
import { getErrorCodeMessage } from './errorMessages';
import { MAX_SEGMENT_COUNT } from './limits';
import { clamp } from './math';
import { formatLength, formatTimecode } from './timecode';

export const MIN_SEGMENT_LENGTH_MS = 200;
const DEFAULT_SEGMENT_LENGTH_MS = 15_000;

/** The half-open span [startMs, endMs) of a track, in source time. */
export interface Span {
  startMs: number;
  endMs: number;
}

export type SpanEdge = keyof Span;

export interface SegmentAction {
  /** Null for a skip, and for a segment that plays with "None". */
  effectId: string | null;
  isSkip: boolean;
}

export interface Segment extends Span, SegmentAction {
  id: string;
  trackId: string;
}

export type SegmentViolation =
  | { rule: 'maxCount' | 'inRange' | 'edgeOrder' }
  | { rule: 'minLength'; lengthMs: number }
  | { rule: 'noOverlap'; otherSegment: Segment };

/** Returns the first rule that `span` breaks among the track's `otherSegments`, or null. */
export function findSegmentViolation(
  { startMs, endMs }: Span,
  otherSegments: Segment[],
  durationMs: number,
): SegmentViolation | null {
  if (otherSegments.length >= MAX_SEGMENT_COUNT) {
    return { rule: 'maxCount' };
  }
  if (![startMs, endMs].every((timeMs) => timeMs >= 0 && timeMs <= durationMs)) {
    return { rule: 'inRange' };
  }
  if (endMs < startMs) {
    return { rule: 'edgeOrder' };
  }
  if (endMs - startMs < MIN_SEGMENT_LENGTH_MS) {
    return { rule: 'minLength', lengthMs: endMs - startMs };
  }
  const otherSegment = otherSegments.find(
    (other) => other.startMs < endMs && startMs < other.endMs,
  );
  return otherSegment ? { rule: 'noOverlap', otherSegment } : null;
}

export function getSegmentName({ isSkip, effectId }: SegmentAction, effects: Effect[]): string {
  return isSkip ? SKIP_NAME : (effects.find(({ id }) => id === effectId)?.name ?? NO_EFFECT_NAME);
}

export function formatSpan({ startMs, endMs }: Span): string {
  return `${formatTimecode(startMs)} – ${formatTimecode(endMs)}`;
}

/** Formats as "0:10.0 – 0:50.0 · 40 s". */
export function describeSpan(span: Span): string {
  return `${formatSpan(span)} · ${formatLength(span.endMs - span.startMs)}`;
}

/** Returns the text that the user sees for `violation`. */
export function describeSegmentViolation(
  violation: SegmentViolation,
  durationMs: number,
  effects: Effect[],
): string {
  switch (violation.rule) {
    case 'maxCount':
      return getErrorCodeMessage('TOO_MANY_SEGMENTS');
    case 'inRange':
      return `Outside the track. Keep both times between 0:00 and ${formatTimecode(durationMs, 0)}.`;
    case 'edgeOrder':
      return 'The end has to come after the start.';
    case 'minLength':
      return `Too short at ${formatLength(violation.lengthMs)}. A segment needs at least ${formatLength(MIN_SEGMENT_LENGTH_MS)}.`;
    case 'noOverlap':
      return `Overlaps “${getSegmentName(violation.otherSegment, effects)}” at ${formatSpan(violation.otherSegment)}.`;
  }
}

export function sortSpans<Item extends Span>(spans: Item[]): Item[] {
  return [...spans].sort((first, second) => first.startMs - second.startMs);
}

/** Binary search; `spans` are in time order and do not overlap. */
export function findSpanAt<Item extends Span>(spans: Item[], timeMs: number): Item | null {
  'worklet';
  const span = spans[countLeadingItems(spans, ({ endMs }) => endMs <= timeMs)];
  return span && span.startMs <= timeMs ? span : null;
}

/**
 * Proposes a new segment in the first gap that reaches past `positionMs`, or else in the last gap.
 * Returns null when no gap can hold a segment. `segments` are in time order.
 */
export function findFreeSpan(
  segments: Span[],
  durationMs: number,
  positionMs: number,
): Span | null {
  const gaps = [0, ...segments.map(({ endMs }) => endMs)]
    .map((startMs, index) => ({ startMs, endMs: segments[index]?.startMs ?? durationMs }))
    .filter(({ startMs, endMs }) => endMs - startMs >= MIN_SEGMENT_LENGTH_MS);
  const gap = gaps.find(({ endMs }) => endMs > positionMs) ?? gaps.at(-1);
  if (!gap) {
    return null;
  }
  const startMs = clamp(positionMs, gap.startMs, gap.endMs - MIN_SEGMENT_LENGTH_MS);
  return { startMs, endMs: Math.min(startMs + DEFAULT_SEGMENT_LENGTH_MS, gap.endMs) };
}

/** A start at or past the end moves the whole span, so that the start can be entered first. */
export function setSpanEdge(span: Span, edge: SpanEdge, timeMs: number, durationMs: number): Span {
  const { startMs, endMs } = span;
  if (edge === 'startMs' && timeMs >= endMs && timeMs < durationMs) {
    const lengthMs = Math.max(endMs - startMs, MIN_SEGMENT_LENGTH_MS);
    return { startMs: timeMs, endMs: Math.min(timeMs + lengthMs, durationMs) };
  }
  return { startMs, endMs, [edge]: timeMs };
}
