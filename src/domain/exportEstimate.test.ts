import { estimateRemainingMs, estimateSizeBytes, getLosslessBitDepth } from './exportEstimate';

const CD_SOURCE = { sampleRate: 44_100, bitsPerSample: 16 };

/** Returns `count` samples that advance by 0.5% every 100 ms. */
function createSamples(count) {
  return Array.from({ length: count }, (_, index) => ({
    timeMs: index * 100,
    progress: (index + 1) * 0.005,
  }));
}

describe('getLosslessBitDepth', () => {
  it.each([
    [null, 16],
    [8, 16],
    [16, 16],
    [24, 24],
    [32, 24],
  ])('gives a source of %p bits %p bits', (bitsPerSample, expectedBitDepth) => {
    expect(getLosslessBitDepth({ sampleRate: 48_000, bitsPerSample })).toBe(expectedBitDepth);
  });
});

describe('estimateSizeBytes', () => {
  const estimateMinute = (source, format) =>
    estimateSizeBytes(source, { format, bitrateKbps: 192 }, 60_000);

  it('follows the bit rate of a lossy format', () => {
    expect(estimateMinute(CD_SOURCE, 'm4a')).toBe(1_440_000);
  });

  it('follows the rate and the depth of the source for WAV', () => {
    expect(estimateMinute({ sampleRate: 96_000, bitsPerSample: 24 }, 'wav')).toBe(34_560_000);
  });

  it('expects FLAC to be smaller than WAV', () => {
    expect(estimateMinute(CD_SOURCE, 'flac')).toBeLessThan(estimateMinute(CD_SOURCE, 'wav'));
  });
});

describe('estimateRemainingMs', () => {
  it('has no estimate for the first samples', () => {
    expect(estimateRemainingMs(createSamples(2))).toBeNull();
  });

  it('extrapolates a steady rate', () => {
    expect(estimateRemainingMs(createSamples(100))).toBeCloseTo(10_000);
  });

  it('ignores an earlier suspension of the app', () => {
    const samples = createSamples(100).map((sample, index) => ({
      ...sample,
      timeMs: sample.timeMs + (index >= 50 ? 3_600_000 : 0),
    }));

    expect(estimateRemainingMs(samples)).toBeCloseTo(10_000);
  });
});
