import { getTapePitch, NEUTRAL_EFFECT } from './effect';
import { describeEffect, describeEffectDeletion, formatCutoff, formatPitch } from './effectText';

describe('formatPitch', () => {
  it.each([
    [0, '0 semitones'],
    [1, '+1 semitone'],
    [-3.863, '−3.9 semitones'],
    [-0.01, '0 semitones'],
  ])('formats %d as "%s"', (semitones, expectedText) => {
    expect(formatPitch(semitones)).toBe(expectedText);
  });
});

describe('formatCutoff', () => {
  it.each([
    [null, 'Off'],
    [450, '450 Hz'],
    [6500, '6.5 kHz'],
  ])('formats %p as "%s"', (lowpassHz, expectedText) => {
    expect(formatCutoff(lowpassHz)).toBe(expectedText);
  });
});

describe('describeEffect', () => {
  it.each([
    [{}, 'Original sound'],
    [{ speed: 0.8, pitchSemitones: getTapePitch(0.8), reverbMix: 40 }, '0.80× tape · Reverb 40'],
    [{ speed: 1.5, pitchSemitones: -2 }, '1.50× speed · −2 semitones'],
  ])('describes %j', (changes, expectedText) => {
    expect(describeEffect({ ...NEUTRAL_EFFECT, ...changes })).toBe(expectedText);
  });
});

describe('describeEffectDeletion', () => {
  it.each([
    [0, 0, 'No tracks or segments use it.'],
    [1, 0, 'used by 1 track, which'],
    [2, 3, 'used by 2 tracks and 3 segments, which'],
  ])('counts %d tracks and %d segments', (trackCount, segmentCount, expectedText) => {
    expect(describeEffectDeletion({ trackCount, segmentCount })).toMatch(expectedText);
  });
});
