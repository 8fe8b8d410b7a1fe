import FFT from 'fft.js';

import { applyEnvelope } from './curves';
import { applyFilter } from './filters';
import { mixLayers } from './mixing';
import { createWhiteNoise } from './noise';
import type { Random } from './random';
import { addSignal, createStereo, type Signal, type StereoSignal } from './signal';

export interface Space {
  /** The time in which the reverberation falls by 60 dB. */
  decaySeconds: number;
  preDelaySeconds: number;
  /** The initial bandwidth, which absorption narrows as the tail decays. */
  bandwidthHz: number;
}

export const ROOM: Space = { decaySeconds: 0.35, preDelaySeconds: 0.005, bandwidthHz: 7000 };
export const FOREST: Space = { decaySeconds: 1.3, preDelaySeconds: 0.025, bandwidthHz: 7000 };
export const HALL: Space = { decaySeconds: 2.7, preDelaySeconds: 0.03, bandwidthHz: 6000 };
export const VALLEY: Space = { decaySeconds: 2.7, preDelaySeconds: 0.12, bandwidthHz: 2500 };

function createImpulseResponse(random: Random, space: Space): Signal {
  const { decaySeconds, preDelaySeconds, bandwidthHz } = space;
  const tail = createWhiteNoise(random, decaySeconds);
  applyFilter(tail, 'lowpass', (time) => bandwidthHz * 0.25 ** (time / decaySeconds));
  return applyEnvelope(
    tail,
    (time) => Math.min(1, time / preDelaySeconds) ** 4 * 0.001 ** (time / decaySeconds),
  );
}

/**
 * Convolves `loop` circularly with each channel of `response`, by overlap-add. The two channels are
 * the real and imaginary parts of one complex signal, so one transform serves both.
 */
export function convolveLoop(loop: Signal, response: StereoSignal): StereoSignal {
  const responseLength = response[0].length;
  const size = 2 ** Math.ceil(Math.log2(2 * responseLength));
  const blockLength = size - responseLength;
  const fft = new FFT(size);
  const samples = new Float64Array(2 * size);
  const spectrum = new Float64Array(2 * size);
  const responseSpectrum = new Float64Array(2 * size);
  for (let index = 0; index < responseLength; index++) {
    samples[2 * index] = response[0][index] ?? 0;
    samples[2 * index + 1] = response[1][index] ?? 0;
  }
  fft.transform(responseSpectrum, samples);

  const left = new Float32Array(loop.length);
  const right = new Float32Array(loop.length);
  const block = new Float64Array(size);
  for (let start = 0; start < loop.length; start += blockLength) {
    block.fill(0).set(loop.subarray(start, start + blockLength));
    fft.realTransform(spectrum, block);
    fft.completeSpectrum(spectrum);
    multiplySpectrum(spectrum, responseSpectrum);
    fft.inverseTransform(samples, spectrum);
    for (let index = 0; index < size; index++) {
      const frame = (start + index) % loop.length;
      left[frame] = (left[frame] ?? 0) + (samples[2 * index] ?? 0);
      right[frame] = (right[frame] ?? 0) + (samples[2 * index + 1] ?? 0);
    }
  }
  return [left, right];
}

function multiplySpectrum(target: Float64Array, factor: Float64Array): void {
  for (let index = 0; index < target.length; index += 2) {
    const real = target[index] ?? 0;
    const imaginary = target[index + 1] ?? 0;
    const factorReal = factor[index] ?? 0;
    const factorImaginary = factor[index + 1] ?? 0;
    target[index] = real * factorReal - imaginary * factorImaginary;
    target[index + 1] = real * factorImaginary + imaginary * factorReal;
  }
}

/** Returns `loop` with the reverberation of `space`, at `levelDb` relative to the direct sound. */
export function applyReverb(
  random: Random,
  loop: StereoSignal,
  space: Space,
  levelDb: number,
): StereoSignal {
  const response = createStereo(() => createImpulseResponse(random, space));
  const mono = addSignal(loop[0].slice(), loop[1]);
  return mixLayers([loop, 0], [convolveLoop(mono, response), levelDb]);
}
