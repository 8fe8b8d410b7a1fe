import { CONTROL_FRAME_COUNT, evaluateParameter, type Parameter } from './curves';
import { addSignal, countFrames, SAMPLE_RATE, type Signal } from './signal';

export type FilterType = 'lowpass' | 'bandpass' | 'highpass';

export interface Resonance {
  frequencyHz: Parameter;
  q: number;
  gain: number;
}

const WARM_UP_FRAME_COUNT = countFrames(0.5);

/**
 * Filters `signal` in place with a two-pole state-variable filter; a band-pass has unity peak gain.
 * The filter is circular: it runs over the end of `signal` first, so that its state at the first
 * frame is its state after the last.
 */
export function applyFilter(
  signal: Signal,
  type: FilterType,
  frequencyHz: Parameter,
  q = Math.SQRT1_2,
): Signal {
  const lowGain = type === 'lowpass' ? 1 : 0;
  const bandGain = type === 'bandpass' ? 1 / q : 0;
  const highGain = type === 'highpass' ? 1 : 0;
  let bandState = 0;
  let lowState = 0;
  const warmUpStart = Math.max(0, signal.length - WARM_UP_FRAME_COUNT);

  for (const [samples, offset] of [
    [signal.slice(warmUpStart), warmUpStart],
    [signal, 0],
  ] as const) {
    for (let start = 0; start < samples.length; start += CONTROL_FRAME_COUNT) {
      const cutoffHz = evaluateParameter(frequencyHz, (offset + start) / SAMPLE_RATE);
      const integratorGain = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
      const feedback = integratorGain + 1 / q;
      const scale = 1 / (1 + integratorGain * feedback);
      const end = Math.min(start + CONTROL_FRAME_COUNT, samples.length);
      for (let index = start; index < end; index++) {
        const high = ((samples[index] ?? 0) - feedback * bandState - lowState) * scale;
        const band = integratorGain * high + bandState;
        const low = integratorGain * band + lowState;
        bandState = integratorGain * high + band;
        lowState = integratorGain * band + low;
        samples[index] = lowGain * low + bandGain * band + highGain * high;
      }
    }
  }
  return signal;
}

/** Returns the response to `excitation` of a body or vocal tract that has `resonances`. */
export function applyResonances(excitation: Signal, resonances: readonly Resonance[]): Signal {
  const response = new Float32Array(excitation.length);
  for (const { frequencyHz, q, gain } of resonances) {
    addSignal(response, applyFilter(excitation.slice(), 'bandpass', frequencyHz, q), 0, gain);
  }
  return response;
}
