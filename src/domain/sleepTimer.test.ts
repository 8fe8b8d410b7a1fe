import { formatRemainingTime, parseSleepMinutes } from './sleepTimer';

describe('parseSleepMinutes', () => {
  it.each([
    ['1', 1],
    [' 90 ', 90],
    ['720', 720],
  ])('parses %j', (text, expectedMinutes) => {
    expect(parseSleepMinutes(text)).toBe(expectedMinutes);
  });

  it.each(['', '0', '721', '-5', '1.5', '1e2', 'ten'])('refuses %j', (text) => {
    expect(parseSleepMinutes(text)).toBeNull();
  });
});

describe('formatRemainingTime', () => {
  it.each([
    [0, '1 min'],
    [1_620_001, '28 min'],
    [3_599_000, '1 h'],
    [3_900_000, '1 h 5 min'],
  ])('formats %d ms as %s', (remainingMs, expectedText) => {
    expect(formatRemainingTime(remainingMs)).toBe(expectedText);
  });
});
