import { addGrainCloud } from './grains';
import { Random } from './random';
import { countFrames, createStereoSilence, measureBlocks, measurePeak } from './signal';

describe('addGrainCloud', () => {
  it('wraps a cloud that crosses the loop point', () => {
    const target = createStereoSilence(1);
    addGrainCloud(new Random('grains'), target, 0.75, 0.5, {
      grains: [Float32Array.of(1)],
      rateHz: 500,
    });
    const isAudible = measureBlocks(target, countFrames(0.1), measurePeak).map((peak) => peak > 0);
    expect(isAudible.map(Number)).toEqual([1, 1, 1, 0, 0, 0, 0, 1, 1, 1]);
  });
});
