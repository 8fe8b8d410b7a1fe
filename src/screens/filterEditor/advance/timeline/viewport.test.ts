import {
  convertTimeToX,
  convertXToTime,
  createTimeScale,
  EDGE_PADDING,
  fitViewport,
  getTickStepMs,
  alignViewport,
} from './viewport';

const HOUR_MS = 3_600_000;
const WHOLE_HOUR = { startMs: 0, lengthMs: HOUR_MS };
const WIDTH = 300 + 2 * EDGE_PADDING;

describe('createTimeScale', () => {
  const scale = createTimeScale({ startMs: 6000, lengthMs: 3000 }, WIDTH);

  it('puts the start of the viewport inside the padding', () => {
    expect(convertTimeToX(6000, scale)).toBe(EDGE_PADDING);
  });

  it('puts the end of the viewport inside the padding', () => {
    expect(convertXToTime(WIDTH - EDGE_PADDING, scale)).toBe(9000);
  });
});

describe('alignViewport', () => {
  it('keeps the time at its fraction', () => {
    expect(alignViewport(10_000, 0.25, 4000, HOUR_MS)).toEqual({ startMs: 9000, lengthMs: 4000 });
  });

  it('stops zooming in at one second', () => {
    expect(alignViewport(10_000, 0, 1, HOUR_MS).lengthMs).toBe(1000);
  });

  it('stops zooming out at the whole track', () => {
    expect(alignViewport(10_000, 0.5, 9 * HOUR_MS, HOUR_MS)).toEqual(WHOLE_HOUR);
  });

  it('shows all of a track that is shorter than the minimum', () => {
    expect(alignViewport(100, 0.5, 100, 400)).toEqual({ startMs: 0, lengthMs: 400 });
  });
});

describe('fitViewport', () => {
  it('stays on a span that is easy to drag', () => {
    expect(fitViewport(WHOLE_HOUR, { startMs: 0, endMs: 600_000 }, HOUR_MS)).toBe(WHOLE_HOUR);
  });

  it('zooms in on a narrow span', () => {
    expect(fitViewport(WHOLE_HOUR, { startMs: 60_000, endMs: 60_200 }, HOUR_MS)).toEqual({
      startMs: 59_600,
      lengthMs: 1000,
    });
  });
});

describe('getTickStepMs', () => {
  it.each([
    [1000, 500],
    [180_000, 60_000],
    [24 * HOUR_MS, 6 * HOUR_MS],
  ])('gives a viewport of %d ms a step of %d ms', (lengthMs, expectedMs) => {
    expect(getTickStepMs(createTimeScale({ startMs: 0, lengthMs }, WIDTH))).toBe(expectedMs);
  });
});
