import { createRandomCurve, multiplyCurves } from '../kit/curves';
import { addGrainCloud, createGrainLoop, createImpactGrains } from '../kit/grains';
import { mixLayers } from '../kit/mixing';
import { createDiffuseTurbulence, createTurbulence } from '../kit/noise';
import type { Random } from '../kit/random';
import { applyReverb, ROOM } from '../kit/reverb';
import { createStereo, type StereoSignal } from '../kit/signal';
import { createCycles } from '../kit/timing';

/** Resin and steam pockets burst in clusters, each at one point of a log. */
function createCrackles(random: Random, duration: number): StereoSignal {
  const grains = createImpactGrains(random, {
    frequencyHz: [1800, 10_000],
    q: [0.7, 3],
    decaySeconds: [0.0002, 0.0014],
  });
  const crackles = createGrainLoop(random, duration, {
    grains,
    rateHz: createRandomCurve(random, duration, 1.5, [8, 40]),
    gain: 0.7,
    pan: [-0.7, 0.7],
    distanceRatio: 16,
  });
  for (const { time } of createCycles(random, duration, 0.6, 0.95)) {
    const pan = random.getUniform(-0.7, 0.7);
    addGrainCloud(random, crackles, time, random.getLogUniform(0.03, 0.16), {
      grains,
      rateHz: random.getLogUniform(25, 70),
      gain: random.getLogUniform(0.3, 1),
      pan: [pan - 0.1, pan + 0.1],
      distanceRatio: 4,
    });
  }
  return crackles;
}

export function synthesizeCampfire(random: Random, duration: number): StereoSignal {
  const draught = createRandomCurve(random, duration, 0.5, [0.7, 1]);
  const flicker = multiplyCurves(draught, createRandomCurve(random, duration, 9, [0.55, 1]));
  const flames = createDiffuseTurbulence(random, duration, {
    lowHz: 75,
    highHz: (time) => 200 + 620 * flicker(time) ** 2,
    envelope: flicker,
  });
  const steam = createStereo(() => {
    const jets = createRandomCurve(random, duration, 1.1, [0.6, 1]);
    const sputter = createRandomCurve(random, duration, 28, [0.5, 1]);
    return createTurbulence(random, duration, {
      lowHz: 1500,
      highHz: 7000,
      envelope: (time) => jets(time) ** 2 * sputter(time),
    });
  });
  const woodPops = createGrainLoop(random, duration, {
    grains: createImpactGrains(random, {
      frequencyHz: [450, 1700],
      q: [2, 6],
      decaySeconds: [0.001, 0.004],
    }),
    rateHz: 1.4,
    pan: [-0.6, 0.6],
    distanceRatio: 3,
  });
  const wood = mixLayers([createCrackles(random, duration), 0], [woodPops, -7]);
  return mixLayers([flames, 0], [steam, -11], [applyReverb(random, wood, ROOM, -11), -6]);
}
