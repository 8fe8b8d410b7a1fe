import { createWhiteNoise } from './noise';
import { Random } from './random';
import { applyReverb, convolveLoop, ROOM } from './reverb';
import {
  addSignal,
  countFrames,
  createSilence,
  createStereo,
  measureBlocks,
  measurePeak,
  measureRms,
} from './signal';

describe('convolveLoop', () => {
  it('equals a direct circular convolution in both channels', () => {
    const random = new Random('convolution');
    const loop = createWhiteNoise(random, 0.02);
    const response = createStereo(() => createWhiteNoise(random, 0.002));
    convolveLoop(loop, response).forEach((channel, channelIndex) => {
      response[channelIndex].forEach((gain, delay) => addSignal(channel, loop, delay, -gain));
      expect(measurePeak(channel)).toBeLessThan(1e-4);
    });
  });
});

describe('applyReverb', () => {
  it('adds a tail that decays across the loop point', () => {
    const impulse = createStereo(() => createSilence(1).fill(1, 47_000, 47_001));
    const output = applyReverb(new Random('reverb'), impulse, ROOM, 0);
    const [first, second, third] = measureBlocks(output, countFrames(0.1), measureRms);
    expect(first).toBeGreaterThan(5 * second);
    expect(second).toBeGreaterThan(5 * third);
  });
});
