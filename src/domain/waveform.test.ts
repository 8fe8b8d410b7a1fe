import { createWaveform, getBarLevel, getBucketDurationMs } from './waveform';

describe('getBucketDurationMs', () => {
  it.each([
    [180_000, 20],
    [3_600_000, 20],
    [86_400_000, 480],
  ])('gives a track of %d ms buckets of %d ms', (durationMs, expectedMs) => {
    expect(getBucketDurationMs(durationMs)).toBe(expectedMs);
  });
});

describe('getBarLevel', () => {
  const waveform = createWaveform(Uint8Array.of(100, 50, 0, 50), 20);

  it('scales the loudest part to full height', () => {
    expect(getBarLevel(waveform, 0, 20)).toBeCloseTo(1);
  });

  it('averages the buckets under a bar', () => {
    expect(getBarLevel(waveform, 20, 40)).toBeCloseTo(0.25);
  });

  it('uses one bucket for a bar that is shorter than it', () => {
    expect(getBarLevel(waveform, 25, 2)).toBeCloseTo(0.5);
  });

  it('is 0 past the loaded buckets', () => {
    expect(getBarLevel(waveform, 80, 20)).toBe(0);
  });

  it('does not scale near silence up to full height', () => {
    expect(getBarLevel(createWaveform(Uint8Array.of(1, 1), 20), 0, 20)).toBeLessThan(0.1);
  });
});
