import { Random } from './random';
import { createCycles, createRandomTimes } from './timing';

describe('createRandomTimes', () => {
  it.each([100, 5000])('averages %d events a second', (rateHz) => {
    expect(createRandomTimes(new Random('times'), 20, rateHz).length / (20 * rateHz)).toBeCloseTo(
      1,
      1,
    );
  });

  it('has no events while the rate is 0', () => {
    const times = createRandomTimes(new Random('times'), 2, (time) => (time < 1 ? 0 : 500));
    expect(Math.min(...times)).toBeCloseTo(1, 1);
  });
});

describe('createCycles', () => {
  it('ends the last cycle one loop after the first starts', () => {
    const cycles = createCycles(new Random('cycles'), 10, 0.7, 0.3);
    expect(cycles.at(-1).time + cycles.at(-1).duration).toBeCloseTo(cycles[0].time + 10, 9);
  });
});
