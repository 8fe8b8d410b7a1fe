import {
  applyEnvelope,
  CONTROL_FRAME_COUNT,
  createGlide,
  type Curve,
  evaluateParameter,
  type Parameter,
} from './curves';
import { applyFilter } from './filters';
import { createWhiteNoise } from './noise';
import type { Random } from './random';
import {
  addSignal,
  countFrames,
  createSilence,
  normalizePeak,
  SAMPLE_RATE,
  type Signal,
} from './signal';

/** One mode of vibration. Its amplitude falls to 1/e in `decaySeconds`. */
export type Mode = readonly [frequencyHz: number, decaySeconds: number, gain: number];

export interface Tone {
  frequencyHz: Parameter;
  /** The gain of each harmonic, starting with the fundamental. */
  harmonics?: readonly number[];
  envelope?: Curve;
}

export interface Impact {
  frequencyHz: number;
  q: number;
  decaySeconds: number;
}

/** An exponential decay is rendered for this many time constants, which is down to -61 dB. */
const TIME_CONSTANT_COUNT = 7;

export function createTone(duration: number, tone: Tone): Signal {
  const { frequencyHz, harmonics = [1], envelope } = tone;
  const signal = createSilence(duration);
  let sine = 0;
  let cosine = 1;
  for (let start = 0; start < signal.length; start += CONTROL_FRAME_COUNT) {
    const step = (2 * Math.PI * evaluateParameter(frequencyHz, start / SAMPLE_RATE)) / SAMPLE_RATE;
    const stepSine = Math.sin(step);
    const stepCosine = Math.cos(step);
    const end = Math.min(start + CONTROL_FRAME_COUNT, signal.length);
    for (let index = start; index < end; index++) {
      // sin((n + 1)x) = 2 cos(x) sin(nx) - sin((n - 1)x)
      let sample = 0;
      let previousHarmonic = 0;
      let harmonic = sine;
      for (let order = 0; order < harmonics.length; order++) {
        sample += (harmonics[order] ?? 0) * harmonic;
        const nextHarmonic = 2 * cosine * harmonic - previousHarmonic;
        previousHarmonic = harmonic;
        harmonic = nextHarmonic;
      }
      signal[index] = sample;
      const nextSine = sine * stepCosine + cosine * stepSine;
      cosine = cosine * stepCosine - sine * stepSine;
      sine = nextSine;
    }
  }
  return envelope ? applyEnvelope(signal, envelope) : signal;
}

/** A struck body: a sum of damped sinusoids. A softer mallet has a longer `contactSeconds`. */
export function createStrike(modes: readonly Mode[], contactSeconds = 0.0007): Signal {
  const duration = TIME_CONSTANT_COUNT * Math.max(...modes.map(([, decaySeconds]) => decaySeconds));
  const signal = createSilence(duration);
  for (const [frequencyHz, decaySeconds, gain] of modes) {
    const step = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
    const radius = Math.exp(-1 / (decaySeconds * SAMPLE_RATE));
    const feedback = 2 * radius * Math.cos(step);
    const frameCount = countFrames(TIME_CONSTANT_COUNT * decaySeconds);
    let previous = 0;
    let current = gain * radius * Math.sin(step);
    for (let index = 1; index < frameCount; index++) {
      signal[index] = (signal[index] ?? 0) + current;
      const next = feedback * current - radius * radius * previous;
      previous = current;
      current = next;
    }
  }
  applyEnvelope(signal.subarray(0, countFrames(contactSeconds)), createGlide(0, 1, contactSeconds));
  return signal;
}

/** Returns `modes` with frequencies times `pitchRatio`, as excited at a random point of the body. */
export function varyModes(random: Random, modes: readonly Mode[], pitchRatio = 1): Mode[] {
  return modes.map(([frequencyHz, decaySeconds, gain]) => [
    frequencyHz * pitchRatio,
    decaySeconds,
    random.varyValue(gain, 0.35),
  ]);
}

/**
 * An air bubble in water, which rings at its Minnaert frequency (about 3 kHz for a radius of 1 mm).
 * Damping follows van den Doel's model; `rise` sets how fast the pitch climbs near the surface.
 */
export function createBubble(frequencyHz: number, rise = 0.1): Signal {
  const damping = 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
  return createTone(TIME_CONSTANT_COUNT / damping, {
    frequencyHz: (time) => frequencyHz * (1 + rise * damping * time),
    envelope: (time) => Math.min(1, time * frequencyHz) * Math.exp(-damping * time),
  });
}

/** A drop, crack or click: a burst of noise through one resonance, with a peak of 1. */
export function createImpact(random: Random, { frequencyHz, q, decaySeconds }: Impact): Signal {
  const ringSeconds = q / (Math.PI * frequencyHz);
  const burst = createWhiteNoise(random, TIME_CONSTANT_COUNT * (decaySeconds + ringSeconds));
  const decayPerFrame = Math.exp(-1 / (decaySeconds * SAMPLE_RATE));
  for (let index = 0, gain = 1; index < burst.length; index++, gain *= decayPerFrame) {
    burst[index] = (burst[index] ?? 0) * gain;
  }
  return normalizePeak(applyFilter(burst, 'bandpass', frequencyHz, q));
}

/** Impulses from vocal folds, a tymbal or stick-slip friction; `jitter` varies each period. */
export function createPulseTrain(
  random: Random,
  duration: number,
  rateHz: Parameter,
  jitter: number,
): Signal {
  const signal = createSilence(duration);
  for (let time = 0; countFrames(time) < signal.length;) {
    signal[countFrames(time)] = random.varyValue(1, 0.25);
    time += random.varyValue(1 / evaluateParameter(rateHz, time), jitter);
  }
  return signal;
}

/** The N-shaped pressure wave of a distant explosion. */
export function createShockWave(duration: number): Signal {
  const frameCount = countFrames(duration);
  return Float32Array.from({ length: frameCount }, (_, index) => 1 - (2 * index + 1) / frameCount);
}

/** Two hard surfaces that meet: the body's `modes`, plus a click of `clickGain` times their peak. */
export function createContact(random: Random, modes: readonly Mode[], clickGain: number): Signal {
  const click = createImpact(random, { frequencyHz: 3600, q: 0.8, decaySeconds: 0.0016 });
  // The many weak modes between the listed ones merge into noise.
  const residue = createImpact(random, { frequencyHz: 1100, q: 0.7, decaySeconds: 0.005 });
  const contact = normalizePeak(createStrike(modes));
  return addSignal(addSignal(contact, click, 0, clickGain), residue, 0, 0.6 * clickGain);
}
