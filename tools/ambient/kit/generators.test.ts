import { findPeakFrequency } from '../testing/measurements';
import {
  createBubble,
  createImpact,
  createPulseTrain,
  createShockWave,
  createStrike,
  createTone,
} from './generators';
import { Random } from './random';
import { countFrames, measurePeak } from './signal';

describe('createTone', () => {
  it('sums the given harmonics', () => {
    const tone = createTone(0.1, { frequencyHz: 100, harmonics: [1, 0, 0.5] });
    const phase = (2 * Math.PI * 100 * 777) / 48_000;
    expect(tone[777]).toBeCloseTo(Math.sin(phase) + 0.5 * Math.sin(3 * phase), 5);
  });
});

describe('createStrike', () => {
  const strike = createStrike([[1000, 0.1, 1]]);

  it('rings at the frequency of its mode', () => {
    expect(findPeakFrequency(strike)).toBeCloseTo(1000, -1);
  });

  it('falls to 1/e after decaySeconds', () => {
    expect(measurePeak(strike.subarray(countFrames(0.1)))).toBeCloseTo(1 / Math.E, 2);
  });
});

describe('createBubble', () => {
  it('rises in pitch', () => {
    const bubble = createBubble(500, 0.1);
    const lateHz = findPeakFrequency(bubble.subarray(bubble.length / 2));
    expect(lateHz).toBeGreaterThan(1.2 * findPeakFrequency(bubble));
  });

  it('rings for longer when it is larger', () => {
    expect(createBubble(300).length).toBeGreaterThan(10 * createBubble(3000).length);
  });
});

describe('createImpact', () => {
  const impact = createImpact(new Random('impact'), {
    frequencyHz: 2000,
    q: 20,
    decaySeconds: 0.001,
  });

  it('rings at its resonance', () => {
    expect(Math.abs(findPeakFrequency(impact) - 2000)).toBeLessThan(100);
  });

  it('ends in silence', () => {
    expect(measurePeak(impact.subarray(-20))).toBeLessThan(0.002);
  });
});

describe('createPulseTrain', () => {
  it('has rateHz pulses a second', () => {
    const pulses = createPulseTrain(new Random('pulses'), 2, 25, 0);
    expect(pulses.filter((sample) => sample > 0)).toHaveLength(50);
  });
});

describe('createShockWave', () => {
  it('falls linearly from compression to rarefaction', () => {
    expect([...createShockWave(4 / 48_000)]).toEqual([0.75, 0.25, -0.25, -0.75]);
  });
});
