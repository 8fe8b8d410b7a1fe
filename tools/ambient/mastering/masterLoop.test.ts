import { createWhiteNoise } from '../kit/noise';
import { Random } from '../kit/random';
import { applyGain, createStereo, mapChannels, measurePeak, measureRms } from '../kit/signal';
import { measureLoudness } from './ffmpeg';
import { masterLoop, PEAK_CEILING, TARGET_LOUDNESS_LUFS } from './masterLoop';

function createNoise(gain) {
  const random = new Random('mastering');
  return createStereo(() => applyGain(createWhiteNoise(random, 3), gain));
}

describe('masterLoop', () => {
  it.each([0.001, 10])('brings noise with a peak of %d to the target loudness', (gain) => {
    expect(measureLoudness(masterLoop(createNoise(gain)))).toBeCloseTo(TARGET_LOUDNESS_LUFS, 0);
  });

  it('limits a spike to the ceiling', () => {
    const loop = createNoise(0.1);
    loop[0][5000] = 5;
    expect(measurePeak(...masterLoop(loop))).toBeCloseTo(PEAK_CEILING, 2);
  });

  it('balances the channels', () => {
    const loop = createNoise(0.1);
    applyGain(loop[0], 0.5);
    const [left, right] = masterLoop(loop);
    expect(measureRms(left)).toBeCloseTo(measureRms(right), 4);
  });

  it('removes a DC offset', () => {
    const loop = mapChannels(createNoise(0.1), (channel) => channel.map((sample) => sample + 0.5));
    const [left] = masterLoop(loop);
    expect(left.reduce((sum, sample) => sum + sample) / left.length).toBeCloseTo(0, 4);
  });

  it('does not start with a pause', () => {
    const loop = mapChannels(createNoise(0.1), (channel) => channel.fill(0, 0, 48_000));
    const [left] = masterLoop(loop);
    expect(measureRms(left.subarray(0, 480))).toBeGreaterThan(0.01);
  });
});
