import { createRandomCurve, createSwell } from '../kit/curves';
import { applyResonances } from '../kit/filters';
import { createImpact, createStrike, createTone, type Mode, varyModes } from '../kit/generators';
import { createGrainLoop, createImpactGrains } from '../kit/grains';
import { addMovingSource, addSource, mixLayers } from '../kit/mixing';
import { createDiffuseTurbulence, createTurbulence } from '../kit/noise';
import type { Random } from '../kit/random';
import { applyReverb, ROOM } from '../kit/reverb';
import {
  addSignal,
  applyGain,
  createStereo,
  createStereoSilence,
  normalizePeak,
  type StereoSignal,
} from '../kit/signal';
import { createCycles } from '../kit/timing';

const BOGIE_MODES: Mode[] = [
  [62, 0.07, 0.9],
  [104, 0.055, 1],
  [171, 0.04, 0.8],
  [283, 0.03, 0.7],
  [452, 0.022, 0.5],
  [735, 0.018, 0.3],
  [1210, 0.012, 0.14],
];

export function synthesizeTrainRide(random: Random, duration: number): StereoSignal {
  const wheels = createStereoSilence(duration);
  for (const joint of createCycles(random, duration, 1.6, 0.015)) {
    const gapGain = random.getUniform(0.75, 1);
    // Four axles cross each rail joint: two of this carriage, then two of the next.
    for (const [delay, pitchRatio, pan, gain] of [
      [0, 1.08, -0.5, 0.8],
      [0.15, 0.96, -0.35, 1],
      [0.5, 1.03, 0.35, 0.6],
      [0.65, 0.9, 0.5, 0.75],
    ] as const) {
      const placement = { time: joint.time + delay, pan, gain: gain * gapGain };
      const modes = varyModes(random, BOGIE_MODES, random.varyValue(pitchRatio, 0.04));
      addSource(wheels, normalizePeak(createStrike(modes, 0.004)), placement);
      const clatter = createImpact(random, { frequencyHz: 750, q: 1.2, decaySeconds: 0.025 });
      addSource(wheels, applyGain(clatter, 0.45), placement);
    }
  }
  const sway = createRandomCurve(random, duration, 0.9, [0.75, 1]);
  const rolling = createStereo(() =>
    applyResonances(
      createTurbulence(random, duration, { lowHz: 40, highHz: 1800, envelope: sway }),
      [
        { frequencyHz: 85, q: 1, gain: 1 },
        { frequencyHz: 390, q: 3, gain: 0.6 },
        { frequencyHz: 930, q: 7, gain: 0.3 },
      ],
    ),
  );
  const rattles = createGrainLoop(random, duration, {
    grains: createImpactGrains(random, {
      frequencyHz: [900, 3000],
      q: [5, 14],
      decaySeconds: [0.001, 0.003],
    }),
    rateHz: (time) => 30 * sway(time) ** 6,
  });
  return mixLayers([applyReverb(random, wheels, ROOM, -5), 0], [rolling, -2], [rattles, -23]);
}

function createWipers(random: Random, duration: number): StereoSignal {
  const wipers = createStereoSilence(duration);
  const sweepSeconds = 0.72;
  for (const cycle of createCycles(random, duration, 2.7, 0)) {
    for (const direction of [1, -1]) {
      const time = cycle.time + (direction === 1 ? 0 : sweepSeconds + 0.06);
      const speed = createSwell(sweepSeconds);
      const rubber = createTurbulence(random, sweepSeconds, {
        lowHz: (time) => 300 + 300 * speed(time),
        highHz: (time) => 700 + (1100 + 300 * direction) * speed(time),
        envelope: speed,
      });
      const motor = createTone(sweepSeconds, {
        frequencyHz: (time) => 125 + 10 * direction + 25 * speed(time),
        harmonics: [0.12, 0.1, 0.07, 0.04],
        envelope: speed,
      });
      addMovingSource(wipers, addSignal(rubber, motor), time, [-0.7 * direction, 0.7 * direction]);
      // The blade flips over at the end of its travel.
      const flip = createImpact(random, { frequencyHz: 130, q: 2.5, decaySeconds: 0.018 });
      addSource(wipers, flip, {
        time: time + sweepSeconds - 0.03,
        pan: 0.6 * direction,
        gain: 1.6,
      });
    }
  }
  return wipers;
}

export function synthesizeRainyDrive(random: Random, duration: number): StereoSignal {
  const road = createDiffuseTurbulence(random, duration, {
    lowHz: 45,
    highHz: 260,
    envelope: createRandomCurve(random, duration, 1.2, [0.8, 1]),
  });
  const engine = createStereoSilence(duration);
  addSource(engine, createTone(duration, { frequencyHz: 58, harmonics: [1, 0.5, 0.25, 0.1] }), {});
  const roofDrops = createGrainLoop(random, duration, {
    grains: createImpactGrains(random, {
      frequencyHz: [320, 3200],
      q: [2.5, 8],
      decaySeconds: [0.0005, 0.0025],
    }),
    rateHz: createRandomCurve(random, duration, 0.5, [90, 190]),
  });
  const traffic = createStereoSilence(duration);
  for (const { time } of createCycles(random, duration, 8.6, 0.35)) {
    const proximity = createSwell(6, 0.55);
    const spray = createTurbulence(random, 6, {
      lowHz: 400,
      highHz: (time) => 900 + 2400 * proximity(time),
      envelope: (time) => proximity(time) ** 2,
    });
    addMovingSource(traffic, spray, time, [0.2, -1]);
  }
  return mixLayers(
    [road, 0],
    [engine, -11],
    [roofDrops, -2],
    [createWipers(random, duration), -2],
    [traffic, -12],
  );
}
