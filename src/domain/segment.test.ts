import { MAX_SEGMENT_COUNT } from './limits';
import {
  describeSegmentViolation,
  findFreeSpan,
  findSegmentViolation,
  findSpanAt,
  setSpanEdge,
} from './segment';

const DURATION_MS = 180_000;
const createSpan = (startMs, endMs) => ({ startMs, endMs });
const SKIP = { ...createSpan(10_000, 30_000), effectId: null, isSkip: true };

describe('findSegmentViolation', () => {
  const findRule = (startMs, endMs, otherSegments = [SKIP]) =>
    findSegmentViolation(createSpan(startMs, endMs), otherSegments, DURATION_MS)?.rule;

  it.each([
    [0, 10_000],
    [30_000, 30_200],
    [179_800, DURATION_MS],
  ])('accepts [%d, %d)', (startMs, endMs) => {
    expect(findRule(startMs, endMs)).toBeUndefined();
  });

  it.each([
    [20_000, 40_000, 'noOverlap'],
    [0, 10_001, 'noOverlap'],
    [15_000, 16_000, 'noOverlap'],
    [0, 40_000, 'noOverlap'],
    [40_000, 40_199, 'minLength'],
    [50_000, 40_000, 'edgeOrder'],
    [-1, 5000, 'inRange'],
    [170_000, DURATION_MS + 1, 'inRange'],
    [NaN, 5000, 'inRange'],
  ])('rejects [%d, %d) by the rule %s', (startMs, endMs, expectedRule) => {
    expect(findRule(startMs, endMs)).toBe(expectedRule);
  });

  it('rejects a segment past the count limit', () => {
    expect(findRule(0, 1000, Array(MAX_SEGMENT_COUNT).fill(SKIP))).toBe('maxCount');
  });

  it('accepts the last segment within the count limit', () => {
    expect(findRule(0, 1000, Array(MAX_SEGMENT_COUNT - 1).fill(SKIP))).toBeUndefined();
  });
});

describe('describeSegmentViolation', () => {
  it.each([
    [{ rule: 'noOverlap', otherSegment: SKIP }, 'Overlaps “Skip” at 0:10.0 – 0:30.0.'],
    [{ rule: 'minLength', lengthMs: 150 }, 'Too short at 0.15 s. A segment needs at least 0.2 s.'],
    [{ rule: 'inRange' }, 'Outside the track. Keep both times between 0:00 and 3:00.'],
  ])('names the conflict of %j', (violation, expectedText) => {
    expect(describeSegmentViolation(violation, DURATION_MS, [])).toBe(expectedText);
  });
});

describe('findSpanAt', () => {
  const spans = [createSpan(0, 10), createSpan(10, 20), createSpan(30, 40)];

  it.each([
    [0, spans[0]],
    [10, spans[1]],
    [20, null],
    [39, spans[2]],
    [40, null],
  ])('treats spans as half-open at %d', (timeMs, expectedSpan) => {
    expect(findSpanAt(spans, timeMs)).toBe(expectedSpan);
  });
});

describe('findFreeSpan', () => {
  it('starts at the position', () => {
    expect(findFreeSpan([SKIP], DURATION_MS, 60_000)).toEqual(createSpan(60_000, 75_000));
  });

  it('ends before the next segment', () => {
    expect(findFreeSpan([SKIP], DURATION_MS, 4000)).toEqual(createSpan(4000, 10_000));
  });

  it('starts after the segment that holds the position', () => {
    expect(findFreeSpan([SKIP], DURATION_MS, 20_000)).toEqual(createSpan(30_000, 45_000));
  });

  it('falls back to an earlier gap', () => {
    expect(findFreeSpan([SKIP], 30_000, 20_000)).toEqual(createSpan(9800, 10_000));
  });

  it('returns null when every gap is too short', () => {
    expect(findFreeSpan([createSpan(100, 900)], 1000, 0)).toBeNull();
  });
});

describe('setSpanEdge', () => {
  it('changes only the given edge', () => {
    expect(setSpanEdge(SKIP, 'endMs', 5000, DURATION_MS)).toEqual(createSpan(10_000, 5000));
  });

  it('keeps the length when the start passes the end', () => {
    expect(setSpanEdge(SKIP, 'startMs', 60_000, DURATION_MS)).toEqual(createSpan(60_000, 80_000));
  });

  it('keeps a moved end inside the track', () => {
    expect(setSpanEdge(SKIP, 'startMs', 170_000, DURATION_MS).endMs).toBe(DURATION_MS);
  });
});
