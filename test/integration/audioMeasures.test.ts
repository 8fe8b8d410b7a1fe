import {
  measureDiscontinuity,
  measureDominantFrequency,
  measureLongestSilenceMs,
  measureRms,
} from '@test/fixtures/audioMeasures';

/** One second at 48 kHz and amplitude 0.5, on the left channel only. */
function createTone(frequencyHz) {
  const left = Float32Array.from(
    { length: 48_000 },
    (_, index) => 0.5 * Math.sin((2 * Math.PI * frequencyHz * index) / 48_000),
  );
  return { left, right: new Float32Array(48_000), sampleRate: 48_000 };
}

describe('measureRms', () => {
  it('measures each channel', () => {
    expect(measureRms(createTone(440))).toEqual({ left: expect.closeTo(0.3536, 3), right: 0 });
  });
});

describe('measureDominantFrequency', () => {
  it('resolves a frequency between two bins', () => {
    expect(measureDominantFrequency(createTone(523.25))).toBeCloseTo(523.25, 1);
  });
});

describe('measureLongestSilenceMs', () => {
  it('finds a gap', () => {
    const audio = createTone(440);
    audio.left.fill(0, 1000, 1960);

    expect(measureLongestSilenceMs(audio)).toBeCloseTo(20, 1);
  });
});

describe('measureDiscontinuity', () => {
  it('is small for a tone', () => {
    expect(measureDiscontinuity(createTone(440))).toBeLessThan(0.002);
  });

  it('gives the height of a step', () => {
    const audio = createTone(440);
    audio.right.fill(0.1, 1000);

    expect(measureDiscontinuity(audio)).toBeCloseTo(0.1, 3);
  });
});
