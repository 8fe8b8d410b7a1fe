import {
  convertCutoffToOctaves,
  convertOctavesToCutoff,
  convertOctavesToSpeed,
  CUTOFF_OCTAVE_RANGE,
  snapPitch,
} from './effectScales';

describe('convertOctavesToSpeed', () => {
  it.each([
    [-1, 0.5],
    [-0.5, 0.71],
    [1, 2],
  ])('converts %d octaves to speed %d', (octaves, expectedSpeed) => {
    expect(convertOctavesToSpeed(octaves)).toBe(expectedSpeed);
  });

  it.each([-0.03, 0.03])('snaps %d octaves to neutral', (octaves) => {
    expect(convertOctavesToSpeed(octaves)).toBe(1);
  });
});

describe('convertOctavesToCutoff', () => {
  const { min, max } = CUTOFF_OCTAVE_RANGE;

  it('starts at the lowest cutoff', () => {
    expect(convertOctavesToCutoff(min)).toBe(100);
  });

  it('has the geometric mean in the middle', () => {
    expect(convertOctavesToCutoff((min + max) / 2)).toBe(1400);
  });

  it('snaps to bypass near the top', () => {
    expect(convertOctavesToCutoff(max - 0.1)).toBeNull();
  });

  it.each([450, 6500, null])('inverts convertCutoffToOctaves for %p', (lowpassHz) => {
    expect(convertOctavesToCutoff(convertCutoffToOctaves(lowpassHz))).toBe(lowpassHz);
  });
});

describe('snapPitch', () => {
  it.each([
    [2.8, 3],
    [-0.2, 0],
    [2.5000001, 2.5],
  ])('turns %d into %d', (semitones, expectedSemitones) => {
    expect(snapPitch(semitones)).toBe(expectedSemitones);
  });
});
