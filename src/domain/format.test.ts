import { formatCount, formatDuration, formatFileSize } from './format';

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [59_999, '0:59'],
    [222_000, '3:42'],
    [3_787_000, '1:03:07'],
    [86_400_000, '24:00:00'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [1, '1 track'],
    [0, '0 tracks'],
    [10_000, '10,000 tracks'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'track')).toBe(expected);
  });
});

describe('formatFileSize', () => {
  it.each([
    [1, '1 KB'],
    [24_830_000, '24.8 MB'],
    [100e6, '100 MB'],
    [1_250_000_000, '1.25 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });
});
