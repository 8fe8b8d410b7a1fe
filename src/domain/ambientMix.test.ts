import {
  BUILT_IN_MIXES,
  convertVolumeToGain,
  hasSameLayers,
  replaceLayers,
  validateMixName,
} from './ambientMix';
import { getSound } from './ambientSound';

const RAIN = { soundId: 'rain', volume: 0.5 };
const WIND = { soundId: 'wind', volume: 0.2 };

describe('BUILT_IN_MIXES', () => {
  it.each(BUILT_IN_MIXES)('makes $name of bundled sounds only', ({ layers }) => {
    expect(layers.filter(({ soundId }) => !getSound(soundId).isBundled)).toEqual([]);
  });
});

describe('convertVolumeToGain', () => {
  it.each([
    [0, 0],
    [0.5, 0.25],
    [1, 1],
  ])('maps %d to %d', (volume, expectedGain) => {
    expect(convertVolumeToGain(volume)).toBe(expectedGain);
  });
});

describe('replaceLayers', () => {
  it('swaps active and inactive layers without duplicating a sound', () => {
    const mix = { layers: [RAIN], inactiveLayers: [WIND], masterVolume: 0.7 };
    expect(replaceLayers(mix, [WIND])).toEqual({
      layers: [WIND],
      inactiveLayers: [RAIN],
      masterVolume: 0.7,
    });
  });
});

describe('hasSameLayers', () => {
  it('ignores the order', () => {
    expect(hasSameLayers([RAIN, WIND], [WIND, RAIN])).toBe(true);
  });

  it('is false for different volumes', () => {
    expect(hasSameLayers([RAIN], [{ ...RAIN, volume: 0.6 }])).toBe(false);
  });

  it('is false for a subset', () => {
    expect(hasSameLayers([RAIN], [RAIN, WIND])).toBe(false);
  });
});

describe('validateMixName', () => {
  it('accepts a new name', () => {
    expect(validateMixName('Cabin', BUILT_IN_MIXES)).toBeNull();
  });

  it('refuses a blank name', () => {
    expect(validateMixName('  ', [])).toMatch(/Enter a name/);
  });

  it('refuses an existing name in any case', () => {
    expect(validateMixName(' sLEEP ', BUILT_IN_MIXES)).toMatch(/already/);
  });
});
