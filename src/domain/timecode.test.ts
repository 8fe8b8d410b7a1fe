import { formatLength, formatTimecode, parseTimecode } from './timecode';

describe('formatTimecode', () => {
  it.each([
    [10_000, 1, '0:10.0'],
    [10_000, 0, '0:10'],
    [188_500, 2, '3:08.50'],
    [3_600_007, 1, '1:00:00.007'],
    [86_400_000, 0, '24:00:00'],
  ])('formats %d ms with at least %d decimals as %s', (timeMs, minDigitCount, expectedText) => {
    expect(formatTimecode(timeMs, minDigitCount)).toBe(expectedText);
  });
});

describe('formatLength', () => {
  it.each([
    [200, '0.2 s'],
    [52_500, '52.5 s'],
    [150_000, '2:30'],
  ])('formats %d ms as %s', (lengthMs, expectedText) => {
    expect(formatLength(lengthMs)).toBe(expectedText);
  });
});

describe('parseTimecode', () => {
  it.each([
    ['90', 90_000],
    [' 1:30 ', 90_000],
    ['1:30.25', 90_250],
    ['1:30,2', 90_200],
    ['75:00', 4_500_000],
    ['1:02:03.004', 3_723_004],
  ])('parses "%s"', (text, expectedMs) => {
    expect(parseTimecode(text)).toBe(expectedMs);
  });

  it.each(['', 'abc', '-5', '1:75', '1:2:3:4', '1.2345', '9'.repeat(30)])(
    'rejects "%s"',
    (text) => {
      expect(parseTimecode(text)).toBeNull();
    },
  );
});
