import { Random } from './random';

function drawValues(seed, drawValue) {
  const random = new Random(seed);
  return Array.from({ length: 5000 }, () => drawValue(random));
}

describe('getUniform', () => {
  it('repeats its sequence for one seed', () => {
    const drawValue = (random) => random.getUniform();
    expect(drawValues('seed', drawValue)).toEqual(drawValues('seed', drawValue));
  });

  it('covers its range', () => {
    const values = drawValues('seed', (random) => random.getUniform(2, 4));
    expect(Math.min(...values)).toBeCloseTo(2, 2);
    expect(Math.max(...values)).toBeCloseTo(4, 2);
  });
});

describe('getLogUniform', () => {
  it('has the geometric mean as its median', () => {
    const values = drawValues('seed', (random) => random.getLogUniform(100, 10_000));
    expect(values.filter((value) => value < 1000).length / values.length).toBeCloseTo(0.5, 1);
  });
});

describe('getInteger', () => {
  it('includes both bounds', () => {
    expect(new Set(drawValues('seed', (random) => random.getInteger(1, 3)))).toEqual(
      new Set([1, 2, 3]),
    );
  });
});
