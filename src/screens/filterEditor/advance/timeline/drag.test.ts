import { getAutoScrollDistance, getDraggedSpan, getDragMode } from './drag';

const SCALE = { originMs: 0, msPerPoint: 100, width: 300 };
const SELECTION = { startMs: 10_000, endMs: 20_000 };

describe('getDragMode', () => {
  it.each([
    [80, 'startMs'],
    [120, 'startMs'],
    [150, 'move'],
    [220, 'endMs'],
    [260, 'scroll'],
  ])('treats a drag from x = %d as %s', (x, expectedMode) => {
    expect(getDragMode(x, SELECTION, SCALE, false)).toBe(expectedMode);
  });

  it('draws on empty waveform when it may', () => {
    expect(getDragMode(260, SELECTION, SCALE, true)).toBe('draw');
  });

  it('reaches both handles of a selection that is narrower than a finger', () => {
    const selection = { startMs: 10_000, endMs: 10_200 };
    const modes = [95, 107].map((x) => getDragMode(x, selection, SCALE, false));
    expect(modes).toEqual(['startMs', 'endMs']);
  });

  it('scrolls inside a selection that reaches out of view', () => {
    expect(getDragMode(200, { startMs: 10_000, endMs: 90_000 }, SCALE, false)).toBe('scroll');
  });
});

describe('getAutoScrollDistance', () => {
  it.each([
    [150, 200, 0],
    [150, 292, 4],
    [150, 8, -4],
    [290, 285, 0],
  ])('scrolls a drag from x = %d to %d by %d', (originX, x, expectedDistance) => {
    expect(getAutoScrollDistance({ originX }, x, SCALE.width)).toBe(expectedDistance);
  });
});

describe('getDraggedSpan', () => {
  function dragSpan(mode, originX, x, snapTimesMs = []) {
    const bounds = { scale: SCALE, durationMs: 30_000, snapTimesMs };
    const span = getDraggedSpan(
      { mode, originMs: originX * 100, originSpan: SELECTION },
      x,
      bounds,
    );
    return [span.startMs, span.endMs];
  }

  it('draws in either direction', () => {
    expect(dragSpan('draw', 80, 30)).toEqual([3000, 8000]);
  });

  it('draws a valid span at the very end of the track', () => {
    expect(dragSpan('draw', 310, 310)).toEqual([29_800, 30_000]);
  });

  it('moves an edge by the distance of the finger, not to its position', () => {
    expect(dragSpan('endMs', 215, 225)).toEqual([10_000, 21_000]);
  });

  it('stops an edge at the minimum length', () => {
    expect(dragSpan('startMs', 100, 290)).toEqual([19_800, 20_000]);
  });

  it('keeps the length of a span that is moved against the end', () => {
    expect(dragSpan('move', 150, 300)).toEqual([20_000, 30_000]);
  });

  it('rounds to a step that suits the zoom level', () => {
    expect(dragSpan('endMs', 200, 212.34)).toEqual([10_000, 21_200]);
  });

  it('snaps to the nearest time within reach', () => {
    expect(dragSpan('endMs', 200, 250, [24_500, 25_123, 25_400])).toEqual([10_000, 25_123]);
  });
});
