import { evaluateParameter, type Parameter } from './curves';
import type { Random } from './random';

export interface Cycle {
  time: number;
  duration: number;
  index: number;
}

const RATE_STEP_SECONDS = 0.002;

/** The times of independent events (a Poisson process) in `duration` seconds. */
export function createRandomTimes(random: Random, duration: number, rateHz: Parameter): number[] {
  const times: number[] = [];
  const drawInterval = () => -Math.log(1 - random.getUniform());
  // Intervals are measured in expected events, so that they hold for a varying rate.
  let interval = drawInterval();
  for (let time = 0; time < duration; time += RATE_STEP_SECONDS) {
    const expectedCount = evaluateParameter(rateHz, time) * RATE_STEP_SECONDS;
    for (; interval < expectedCount; interval += drawInterval()) {
      times.push(time + (RATE_STEP_SECONDS * interval) / expectedCount);
    }
    interval -= expectedCount;
  }
  return times;
}

/**
 * Divides a loop into a whole number of cycles of about `period` seconds, each varied by `jitter`.
 * The rhythm therefore continues across the loop point. The first cycle starts at a random time.
 */
export function createCycles(
  random: Random,
  loopDuration: number,
  period: number,
  jitter: number,
): Cycle[] {
  const length = Math.max(1, Math.round(loopDuration / period));
  const weights = Array.from({ length }, () => random.varyValue(1, jitter));
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  let time = random.getUniform(0, period);
  return weights.map((weight, index) => {
    const cycle = { time, duration: (loopDuration * weight) / totalWeight, index };
    time += cycle.duration;
    return cycle;
  });
}
