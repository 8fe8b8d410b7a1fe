import { applyEnvelope, createGlide } from '../kit/curves';
import { createTone } from '../kit/generators';
import { createWhiteNoise } from '../kit/noise';
import { Random } from '../kit/random';
import { applyGain, createStereo, mapChannels } from '../kit/signal';
import {
  measureBoundaryClick,
  measureBoundaryLevelExcess,
  measureLandmarkProminence,
} from './measurements';

const createNoiseLoop = () => {
  const random = new Random('measurements');
  return createStereo(() => createWhiteNoise(random, 10));
};

describe('measureBoundaryClick', () => {
  it('is at most 1 for a whole number of cycles', () => {
    expect(measureBoundaryClick(createTone(1, { frequencyHz: 100 }))).toBeLessThanOrEqual(1);
  });

  it('detects a partial cycle', () => {
    expect(measureBoundaryClick(createTone(1, { frequencyHz: 100.01 }))).toBeGreaterThan(10);
  });
});

describe('measureBoundaryLevelExcess', () => {
  it('detects a fade-in of 5 ms', () => {
    const loop = mapChannels(createNoiseLoop(), (channel) =>
      applyEnvelope(channel, createGlide(0, 1, 0.005)),
    );
    expect(measureBoundaryLevelExcess(loop, 0.005)).toBeGreaterThan(1);
  });
});

describe('measureLandmarkProminence', () => {
  it('is near 0 for steady noise', () => {
    expect(measureLandmarkProminence(createNoiseLoop())).toBeLessThan(0.5);
  });

  it('reports the level of a single loud event', () => {
    const loop = createNoiseLoop();
    mapChannels(loop, (channel) => applyGain(channel.subarray(48_000, 96_000), 2));
    expect(measureLandmarkProminence(loop)).toBeCloseTo(6, 0);
  });
});
