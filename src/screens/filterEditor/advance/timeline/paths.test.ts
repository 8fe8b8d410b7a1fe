import { createWaveform } from '@/domain/waveform';

import { createBars, createBarsPath, createRegionsPath } from './paths';
import { createTimeScale } from './viewport';

const DAY_MS = 86_400_000;
const WIDTH = 350;
const countShapes = (path) => path.split('M').length - 1;

describe('createBars', () => {
  const waveform = createWaveform(new Uint8Array(180_000).fill(100), 480);

  it.each([DAY_MS, 60_000, 1000])(
    'draws one screen of bars for a viewport of %d ms',
    (lengthMs) => {
      const scale = createTimeScale({ startMs: DAY_MS - lengthMs, lengthMs }, WIDTH);
      const { length } = createBars(waveform, scale, DAY_MS);
      expect(length).toBeGreaterThan(65);
      expect(length).toBeLessThan(82);
    },
  );

  it('keeps the bars at the same times while scrolling', () => {
    const [before, after] = [50_000, 50_123].map((startMs) =>
      createBars(waveform, createTimeScale({ startMs, lengthMs: 10_000 }, WIDTH), DAY_MS),
    );
    expect(before.map(({ timeMs }) => timeMs)).toContain(after[0].timeMs);
  });
});

describe('createBarsPath', () => {
  it('includes only the bars inside the spans', () => {
    const bars = [1, 2, 3].map((timeMs) => ({ timeMs, path: `M${timeMs}` }));
    expect(createBarsPath(bars, [{ startMs: 2, endMs: 3 }])).toBe('M2');
  });
});

describe('createRegionsPath', () => {
  it('omits the spans that are out of view', () => {
    const spans = [0, 50_000, 55_000, 90_000].map((startMs) => ({ startMs, endMs: startMs + 200 }));
    const scale = createTimeScale({ startMs: 50_000, lengthMs: 10_000 }, WIDTH);
    expect(countShapes(createRegionsPath(spans, scale))).toBe(2);
  });
});
