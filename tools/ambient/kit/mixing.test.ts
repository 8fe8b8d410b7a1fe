import { addMovingSource, addSource, mixLayers } from './mixing';
import {
  createSilence,
  createStereo,
  createStereoSilence,
  measurePeak,
  measureRms,
} from './signal';

describe('addSource', () => {
  function placeImpulse(pan) {
    const target = createStereoSilence(0.1);
    addSource(target, Float32Array.of(1), { time: 0.01, pan });
    return target;
  }

  it('is louder in the nearer ear', () => {
    const [left, right] = placeImpulse(1);
    expect(measurePeak(right)).toBeGreaterThan(4 * measurePeak(left));
  });

  it('reaches the farther ear 0.5 ms later', () => {
    expect(placeImpulse(1).map((channel) => channel.findIndex((sample) => sample > 0))).toEqual([
      504, 480,
    ]);
  });

  it('has the same power at every pan', () => {
    expect(measureRms(...placeImpulse(-0.7))).toBeCloseTo(measureRms(...placeImpulse(0)), 6);
  });
});

describe('addMovingSource', () => {
  it('moves from one channel to the other', () => {
    const [left, right] = createStereoSilence(1);
    addMovingSource([left, right], createSilence(1).fill(1), 0, [-1, 1]);
    expect(left[0]).toBeGreaterThan(4 * right[0]);
    expect(right[47_999]).toBeGreaterThan(4 * left[47_999]);
  });
});

describe('mixLayers', () => {
  it('sets the RMS level of a layer', () => {
    const layer = createStereo(() => createSilence(0.1).fill(7));
    expect(measureRms(...mixLayers([layer, -20]))).toBeCloseTo(0.1, 6);
  });
});
