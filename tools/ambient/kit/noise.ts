import { applyEnvelope, type Curve, type Parameter } from './curves';
import { applyFilter } from './filters';
import type { Random } from './random';
import { countFrames, createSilence, createStereo, type Signal, type StereoSignal } from './signal';

export interface NoiseBand {
  lowHz: Parameter;
  highHz: Parameter;
  envelope?: Curve;
}

const PINK_WARM_UP_FRAME_COUNT = countFrames(0.1);

export function createWhiteNoise(random: Random, duration: number): Signal {
  const noise = createSilence(duration);
  for (let index = 0; index < noise.length; index++) {
    noise[index] = random.getUniform(-1, 1);
  }
  return noise;
}

/** Noise that falls by 3 dB an octave (Paul Kellett's three-pole filter, run circularly). */
export function createPinkNoise(random: Random, duration: number): Signal {
  const white = createWhiteNoise(random, duration);
  const pink = createSilence(duration);
  let low = 0;
  let middle = 0;
  let high = 0;
  for (const start of [Math.max(0, white.length - PINK_WARM_UP_FRAME_COUNT), 0]) {
    for (let index = start; index < white.length; index++) {
      const sample = white[index] ?? 0;
      low = 0.99765 * low + 0.099046 * sample;
      middle = 0.963 * middle + 0.2965164 * sample;
      high = 0.57 * high + 1.0526913 * sample;
      pink[index] = low + middle + high + 0.1848 * sample;
    }
  }
  return pink;
}

/** Band-limited pink noise: the model for turbulent air and water. */
export function createTurbulence(random: Random, duration: number, band: NoiseBand): Signal {
  const noise = createPinkNoise(random, duration);
  applyFilter(noise, 'highpass', band.lowHz);
  applyFilter(noise, 'lowpass', band.highHz);
  return band.envelope ? applyEnvelope(noise, band.envelope) : noise;
}

/** Turbulence that surrounds the listener: the two channels are uncorrelated. */
export function createDiffuseTurbulence(
  random: Random,
  duration: number,
  band: NoiseBand,
): StereoSignal {
  return createStereo(() => createTurbulence(random, duration, band));
}
