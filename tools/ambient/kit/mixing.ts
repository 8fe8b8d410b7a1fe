import { applyEnvelope, createGlide } from './curves';
import {
  addSignal,
  convertDecibelsToGain,
  countFrames,
  createStereo,
  measureRms,
  SAMPLE_RATE,
  type Signal,
  type StereoSignal,
} from './signal';

export interface Placement {
  time?: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
  gain?: number;
}

export type Layer = readonly [signal: StereoSignal, levelDb: number];

const MAX_INTERAURAL_DELAY_SECONDS = 0.0005;
/** Below 1, so that a source at the side still reaches the far ear. */
const PAN_WIDTH = 0.8;

function getPanAngle(pan: number): number {
  return ((1 + PAN_WIDTH * pan) * Math.PI) / 4;
}

/** Adds a point source to the loop `target`, with level and time differences between the ears. */
export function addSource(target: StereoSignal, source: Signal, placement: Placement): void {
  const { time = 0, pan = 0, gain = 1 } = placement;
  const angle = getPanAngle(pan);
  const delay = pan * MAX_INTERAURAL_DELAY_SECONDS;
  addSignal(target[0], source, countFrames(time + Math.max(0, delay)), gain * Math.cos(angle));
  addSignal(target[1], source, countFrames(time + Math.max(0, -delay)), gain * Math.sin(angle));
}

/** Sums `layers` of equal length, each scaled so that its RMS level is its `levelDb`. */
export function mixLayers(...layers: [Layer, ...Layer[]]): StereoSignal {
  const mix = createStereo(() => new Float32Array(layers[0][0][0].length));
  for (const [[left, right], levelDb] of layers) {
    const gain = convertDecibelsToGain(levelDb) / measureRms(left, right);
    addSignal(mix[0], left, 0, gain);
    addSignal(mix[1], right, 0, gain);
  }
  return mix;
}

/** Adds a source that travels between the two pans of `path`. */
export function addMovingSource(
  target: StereoSignal,
  source: Signal,
  time: number,
  path: readonly [startPan: number, endPan: number],
): void {
  const pan = createGlide(...path, source.length / SAMPLE_RATE);
  const left = applyEnvelope(source.slice(), (time) => Math.cos(getPanAngle(pan(time))));
  const right = applyEnvelope(source.slice(), (time) => Math.sin(getPanAngle(pan(time))));
  addSignal(target[0], left, countFrames(time));
  addSignal(target[1], right, countFrames(time));
}
