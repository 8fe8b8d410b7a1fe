import { applyEnvelope, createBreakpointCurve, createRandomCurve } from './curves';
import { Random } from './random';
import { createSilence } from './signal';

describe('createRandomCurve', () => {
  const curve = createRandomCurve(new Random('curve'), 10, 3, [2, 5]);

  it.each([-0.4, 0, 3.7])('repeats after its period from %d s', (time) => {
    expect(curve(time + 10)).toBeCloseTo(curve(time), 9);
  });

  it('stays in its range', () => {
    const values = Array.from({ length: 1000 }, (_, index) => curve(index / 100));
    expect(values.filter((value) => value < 2 || value > 5)).toEqual([]);
  });
});

describe('createBreakpointCurve', () => {
  it('interpolates between breakpoints and holds the outer values', () => {
    const curve = createBreakpointCurve([1, 10], [3, 20]);
    expect([0, 1, 2, 3, 4].map(curve)).toEqual([10, 10, 15, 20, 20]);
  });
});

describe('applyEnvelope', () => {
  it('follows the envelope between control frames', () => {
    const signal = applyEnvelope(createSilence(1).fill(1), (time) => time);
    expect(signal[12_007]).toBeCloseTo(12_007 / 48_000, 6);
  });
});
