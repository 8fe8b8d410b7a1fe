import { measureBandLevel, measureBoundaryClick } from '../testing/measurements';
import { createPinkNoise, createTurbulence, createWhiteNoise } from './noise';
import { Random } from './random';

function measureSlopePerOctave(noise) {
  return (measureBandLevel(noise, 3200) - measureBandLevel(noise, 200)) / 4;
}

describe('createWhiteNoise', () => {
  it('gains 3 dB in each higher octave band', () => {
    expect(measureSlopePerOctave(createWhiteNoise(new Random('noise'), 4))).toBeCloseTo(3, 0);
  });
});

describe('createPinkNoise', () => {
  it('has the same level in each octave band', () => {
    expect(measureSlopePerOctave(createPinkNoise(new Random('noise'), 4))).toBeCloseTo(0, 0);
  });
});

describe('createTurbulence', () => {
  it('has no click at the loop point', () => {
    const noise = createTurbulence(new Random('noise'), 1, { lowHz: 40, highHz: 200 });
    expect(measureBoundaryClick(noise)).toBeLessThan(1);
  });
});
