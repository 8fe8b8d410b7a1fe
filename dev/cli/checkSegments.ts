import { AppError } from '@/domain/errors';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import {
  findSegmentViolation,
  MIN_SEGMENT_LENGTH_MS,
  type SegmentViolation,
  type Span,
} from '@/domain/segment';

function describeViolation(violation: SegmentViolation, durationMs: number): string {
  switch (violation.rule) {
    case 'noOverlap':
      return `overlaps ${violation.otherSegment.id}`;
    case 'inRange':
      return `is outside the track's 0 to ${durationMs} ms`;
    default:
      return `must end at least ${MIN_SEGMENT_LENGTH_MS} ms after its start`;
  }
}

/** Throws for the first of `spans` that the Filter Editor would refuse to save as a segment. */
export function checkSegments(spans: Span[], durationMs: number): void {
  if (spans.length > MAX_SEGMENT_COUNT) {
    const message = `segments has ${spans.length} entries; the limit is ${MAX_SEGMENT_COUNT}`;
    throw new AppError('TOO_MANY_SEGMENTS', message);
  }
  const segments = spans.map(({ startMs, endMs }, index) => {
    return { id: `segments[${index}]`, trackId: '', effectId: null, isSkip: false, startMs, endMs };
  });
  segments.forEach((segment, index) => {
    const violation = findSegmentViolation(segment, segments.slice(0, index), durationMs);
    if (violation) {
      const cause = describeViolation(violation, durationMs);
      const bounds = `[${segment.startMs}, ${segment.endMs}) ms`;
      throw new AppError('INVALID_ARGUMENT', `${segment.id} ${bounds} ${cause}`);
    }
  });
}
