import { createSilence, createStereo, measurePeak } from '../kit/signal';
import { limitPeaks } from './limiter';

function createSpikeLoop(spikeFrame) {
  const loop = createStereo(() => createSilence(1).fill(0.1));
  loop[0][spikeFrame] = 2;
  return loop;
}

describe('limitPeaks', () => {
  it.each([0, 1000, 47_999])('holds a spike at frame %d to the ceiling', (spikeFrame) => {
    expect(measurePeak(...limitPeaks(createSpikeLoop(spikeFrame), 0.5))).toBeCloseTo(0.5, 4);
  });

  it('keeps the gain continuous across the loop point', () => {
    const [, right] = limitPeaks(createSpikeLoop(47_900), 0.5);
    expect(right[0]).toBeCloseTo(right[47_999], 3);
  });

  it('leaves distant samples unchanged', () => {
    expect(limitPeaks(createSpikeLoop(1000), 0.5)[0][24_000]).toBeCloseTo(0.1, 6);
  });
});
