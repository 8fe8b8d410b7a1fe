import type { Random, Range } from './random';
import { SAMPLE_RATE, type Signal } from './signal';

/** A control value as a function of time in seconds. */
export type Curve = (time: number) => number;
export type Parameter = number | Curve;
export type Breakpoint = readonly [time: number, value: number];

/** Curves are evaluated once in this many frames. */
export const CONTROL_FRAME_COUNT = 32;

export function evaluateParameter(parameter: Parameter, time: number): number {
  return typeof parameter === 'number' ? parameter : parameter(time);
}

function interpolateSmoothly(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}

/** Passes smoothly through `values`, which are evenly spaced, and repeats every `period` seconds. */
export function createPeriodicCurve(values: readonly number[], period: number): Curve {
  return (time) => {
    const cycleCount = time / period;
    const position = (cycleCount - Math.floor(cycleCount)) * values.length;
    const index = Math.floor(position);
    const from = values[index % values.length] ?? 0;
    const to = values[(index + 1) % values.length] ?? 0;
    return interpolateSmoothly(from, to, position - index);
  };
}

/** Moves to a new value in `range` `rateHz` times a second, and repeats every `period` seconds. */
export function createRandomCurve(
  random: Random,
  period: number,
  rateHz: number,
  range: Range,
): Curve {
  const length = Math.max(2, Math.round(period * rateHz));
  const values = Array.from({ length }, () => random.getUniform(...range));
  const curve = createPeriodicCurve(values, period);
  const offset = random.getUniform(0, period);
  return (time) => curve(time + offset);
}

/** Passes smoothly through `breakpoints`, which are sorted by time, and holds the last value. */
export function createBreakpointCurve(...breakpoints: Breakpoint[]): Curve {
  return (time) => {
    let previous: Breakpoint | undefined;
    for (const next of breakpoints) {
      if (time < next[0]) {
        return previous
          ? interpolateSmoothly(
              previous[1],
              next[1],
              (time - previous[0]) / (next[0] - previous[0]),
            )
          : next[1];
      }
      previous = next;
    }
    return previous?.[1] ?? 0;
  };
}

/** Moves from `from` to `to` in `duration` seconds. */
export function createGlide(from: number, to: number, duration: number): Curve {
  return createBreakpointCurve([0, from], [duration, to]);
}

/** Rises from 0 to 1 at `peakFraction` of `duration`, and returns to 0 at `duration`. */
export function createSwell(duration: number, peakFraction = 0.5): Curve {
  return createBreakpointCurve([0, 0], [duration * peakFraction, 1], [duration, 0]);
}

/** Holds 1 between a fade-in and a fade-out of `fadeSeconds` each. */
export function createPlateau(duration: number, fadeSeconds: number): Curve {
  return createBreakpointCurve(
    [0, 0],
    [fadeSeconds, 1],
    [duration - fadeSeconds, 1],
    [duration, 0],
  );
}

/** Oscillates between 1 - `depth` and 1 + `depth`. */
export function createOscillation(rateHz: number, depth: number): Curve {
  return (time) => 1 + depth * Math.sin(2 * Math.PI * rateHz * time);
}

export function multiplyCurves(first: Curve, second: Parameter): Curve {
  return (time) => first(time) * evaluateParameter(second, time);
}

/** Multiplies `signal` by `envelope` in place. */
export function applyEnvelope(signal: Signal, envelope: Curve): Signal {
  let gain = envelope(0);
  for (let start = 0; start < signal.length; start += CONTROL_FRAME_COUNT) {
    const end = Math.min(start + CONTROL_FRAME_COUNT, signal.length);
    const gainStep = (envelope(end / SAMPLE_RATE) - gain) / (end - start);
    for (let index = start; index < end; index++) {
      signal[index] = (signal[index] ?? 0) * gain;
      gain += gainStep;
    }
  }
  return signal;
}
