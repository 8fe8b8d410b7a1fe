import { createRandomCurve, multiplyCurves } from '../kit/curves';
import { createGrainLoop, createImpactGrains } from '../kit/grains';
import { mixLayers } from '../kit/mixing';
import { createDiffuseTurbulence } from '../kit/noise';
import type { Random } from '../kit/random';
import type { StereoSignal } from '../kit/signal';

export function createRoomTone(random: Random, duration: number): StereoSignal {
  return createDiffuseTurbulence(random, duration, { lowHz: 70, highHz: 600 });
}

export function createBreeze(random: Random, duration: number): StereoSignal {
  const speed = createRandomCurve(random, duration, 0.3, [0.65, 1]);
  return createDiffuseTurbulence(random, duration, {
    lowHz: 110,
    highHz: multiplyCurves(speed, 1300),
    envelope: speed,
  });
}

/** Drops too far away to be told apart, under nearer ones that can be. */
export function createRainfall(random: Random, duration: number): StereoSignal {
  const intensity = createRandomCurve(random, duration, 0.25, [0.85, 1.1]);
  const farDrops = createDiffuseTurbulence(random, duration, {
    lowHz: 450,
    highHz: 6500,
    envelope: intensity,
  });
  const nearDrops = createGrainLoop(random, duration, {
    grains: createImpactGrains(random, {
      frequencyHz: [1100, 7500],
      q: [0.9, 3],
      decaySeconds: [0.0003, 0.0018],
    }),
    rateHz: multiplyCurves(intensity, 650),
    distanceRatio: 11,
  });
  return mixLayers([farDrops, -1], [nearDrops, 0]);
}
