import { evaluateParameter, type Parameter } from './curves';
import { createBubble, createImpact } from './generators';
import { addSource } from './mixing';
import type { Random, Range } from './random';
import { applyGain, createStereoSilence, type Signal, type StereoSignal } from './signal';
import { createRandomTimes } from './timing';

export interface ImpactRanges {
  frequencyHz: Range;
  q: Range;
  decaySeconds: Range;
}

export interface GrainCloud {
  grains: readonly Signal[];
  /** `rateHz` and `gain` take the time since the start of the cloud. */
  rateHz: Parameter;
  gain?: Parameter;
  pan?: Range;
  /** The distance of the farthest grain divided by that of the nearest. */
  distanceRatio?: number;
}

/** A dense texture reuses this many distinct grains, which is too many to recognize. */
const GRAIN_COUNT = 400;

export function createImpactGrains(random: Random, ranges: ImpactRanges): Signal[] {
  return Array.from({ length: GRAIN_COUNT }, () =>
    createImpact(random, {
      frequencyHz: random.getLogUniform(...ranges.frequencyHz),
      q: random.getLogUniform(...ranges.q),
      decaySeconds: random.getLogUniform(...ranges.decaySeconds),
    }),
  );
}

export function createBubbleGrains(random: Random, frequencyRange: Range, maxRise = 0.1): Signal[] {
  return Array.from({ length: GRAIN_COUNT }, () => {
    const frequencyHz = random.getLogUniform(...frequencyRange);
    const bubble = createBubble(frequencyHz, random.getUniform(0, maxRise));
    return applyGain(bubble, (frequencyRange[0] / frequencyHz) ** 0.25);
  });
}

/**
 * Adds `duration` seconds of `cloud` to the loop `target` at `startTime`. Grains are spread evenly
 * over the ground around the listener, so that few are near and loud, and many are far and quiet.
 */
export function addGrainCloud(
  random: Random,
  target: StereoSignal,
  startTime: number,
  duration: number,
  cloud: GrainCloud,
): void {
  const { grains, rateHz, gain = 1, pan = [-1, 1], distanceRatio = 6 } = cloud;
  for (const time of createRandomTimes(random, duration, rateHz)) {
    const distance = Math.sqrt(random.getUniform(1, distanceRatio ** 2));
    addSource(target, random.pickItem(grains), {
      time: startTime + time,
      pan: random.getUniform(...pan),
      gain: evaluateParameter(gain, time) / distance,
    });
  }
}

/** A loop that `cloud` fills. */
export function createGrainLoop(random: Random, duration: number, cloud: GrainCloud): StereoSignal {
  const loop = createStereoSilence(duration);
  addGrainCloud(random, loop, 0, duration, cloud);
  return loop;
}
