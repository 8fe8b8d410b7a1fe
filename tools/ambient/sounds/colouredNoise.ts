import { applyFilter, applyResonances } from '../kit/filters';
import { createPinkNoise, createWhiteNoise } from '../kit/noise';
import type { Random } from '../kit/random';
import { createStereo, type StereoSignal } from '../kit/signal';

export function synthesizeWhiteNoise(random: Random, duration: number): StereoSignal {
  return createStereo(() => createWhiteNoise(random, duration));
}

export function synthesizePinkNoise(random: Random, duration: number): StereoSignal {
  return createStereo(() => createPinkNoise(random, duration));
}

/** Falls by 6 dB an octave. With a q of 0.5, the band-pass is two one-pole filters at 45 Hz. */
export function synthesizeBrownNoise(random: Random, duration: number): StereoSignal {
  return createStereo(() => applyFilter(createWhiteNoise(random, duration), 'bandpass', 45, 0.5));
}

/** Approximates an equal-loudness contour: strong where the ear is weak, with a dip near 3 kHz. */
export function synthesizeGreyNoise(random: Random, duration: number): StereoSignal {
  return createStereo(() =>
    applyResonances(createWhiteNoise(random, duration), [
      { frequencyHz: 55, q: 0.6, gain: 1 },
      { frequencyHz: 900, q: 0.6, gain: 0.03 },
      { frequencyHz: 11_000, q: 1, gain: 0.045 },
    ]),
  );
}
