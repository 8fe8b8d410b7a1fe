import templates from '@/assets/effectTemplates.json';

import {
  areEffectParametersEqual,
  createCopyName,
  getEffectNameError,
  getTapePitch,
  hasTapePitch,
  MAX_EFFECT_NAME_LENGTH,
  NEUTRAL_EFFECT,
} from './effect';

const createEffects = (...names) => names.map((name) => ({ name }));

describe('getTapePitch', () => {
  it.each([
    [0.5, -12],
    [1, 0],
    [2, 12],
  ])('gives speed %d a pitch of %d', (speed, expectedPitch) => {
    expect(getTapePitch(speed)).toBe(expectedPitch);
  });
});

describe('hasTapePitch', () => {
  it('accepts the rounded pitch of a template', () => {
    expect(hasTapePitch(templates.find(({ id }) => id === 'slowed-reverb'))).toBe(true);
  });

  it('is false for a time-stretched effect', () => {
    expect(hasTapePitch({ ...NEUTRAL_EFFECT, speed: 0.8 })).toBe(false);
  });

  it('is false at speed 1', () => {
    expect(hasTapePitch(NEUTRAL_EFFECT)).toBe(false);
  });
});

describe('areEffectParametersEqual', () => {
  it.each(Object.keys(NEUTRAL_EFFECT))('detects a change of %s', (key) => {
    expect(areEffectParametersEqual(NEUTRAL_EFFECT, { ...NEUTRAL_EFFECT, [key]: 7 })).toBe(false);
  });

  it('ignores the rounding of a stored pitch', () => {
    const [rounded, exact] = [-3.863, getTapePitch(0.8)].map((pitchSemitones) => ({
      ...NEUTRAL_EFFECT,
      pitchSemitones,
    }));
    expect(areEffectParametersEqual(rounded, exact)).toBe(true);
  });
});

describe('getEffectNameError', () => {
  it('accepts an unused name', () => {
    expect(getEffectNameError('Night drive', createEffects('Night'))).toBeNull();
  });

  it('rejects a blank name', () => {
    expect(getEffectNameError('  ', [])).toBe('Give your effect a name.');
  });

  it('rejects a name over the length limit', () => {
    expect(getEffectNameError('a'.repeat(MAX_EFFECT_NAME_LENGTH + 1), [])).toMatch(/40 characters/);
  });

  it('rejects a duplicate that differs only in case and spacing', () => {
    expect(getEffectNameError(' night  DRIVE ', createEffects('Night drive'))).toMatch(
      '“Night drive” is already taken',
    );
  });

  it.each(['none', 'Skip'])('reserves "%s"', (name) => {
    expect(getEffectNameError(name, [])).toMatch('already taken');
  });
});

describe('createCopyName', () => {
  it('numbers the copies after the first', () => {
    expect(createCopyName('Radio', createEffects('Radio', 'Radio copy'))).toBe('Radio copy 2');
  });

  it('shortens a long name to stay within the limit', () => {
    expect(createCopyName('a'.repeat(40), [])).toBe(`${'a'.repeat(35)} copy`);
  });
});
