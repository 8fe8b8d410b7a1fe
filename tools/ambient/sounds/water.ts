import {
  applyEnvelope,
  createBreakpointCurve,
  createGlide,
  createRandomCurve,
  createSwell,
  multiplyCurves,
} from '../kit/curves';
import { applyResonances } from '../kit/filters';
import { createBubble, createImpact, createPulseTrain } from '../kit/generators';
import { addGrainCloud, createBubbleGrains, createGrainLoop } from '../kit/grains';
import { addSource, mixLayers } from '../kit/mixing';
import { createDiffuseTurbulence, createTurbulence } from '../kit/noise';
import type { Random, Range } from '../kit/random';
import { applyReverb, HALL, ROOM } from '../kit/reverb';
import { createStereoSilence, SAMPLE_RATE, type Signal, type StereoSignal } from '../kit/signal';
import { createCycles } from '../kit/timing';
import { createBreeze, createRoomTone } from './backgrounds';

const WAVE_SECONDS = 12;

/** One stretch of a wave's crest: it swells, breaks, runs up the beach and drains. */
function createBreaker(random: Random): Signal {
  const breakTime = random.getUniform(2.6, 3.2);
  const level = createBreakpointCurve(
    [0, 0],
    [breakTime - 0.9, 0.3],
    [breakTime, 1],
    [breakTime + 1.8, 0.55],
    [breakTime + 4.5, 0.17],
    [WAVE_SECONDS, 0],
  );
  const surges = createRandomCurve(random, WAVE_SECONDS, 1.8, [0.6, 1]);
  const splashes = createRandomCurve(random, WAVE_SECONDS, 11, [0.75, 1]);
  return createTurbulence(random, WAVE_SECONDS, {
    lowHz: createBreakpointCurve([breakTime, 90], [breakTime + 2, 260], [breakTime + 6, 900]),
    highHz: createBreakpointCurve(
      [0, 280],
      [breakTime - 0.8, 650],
      [breakTime + 0.3, random.getUniform(2000, 2800)],
      [breakTime + 3, 4800],
      [WAVE_SECONDS, 3000],
    ),
    envelope: (time) => level(time) * surges(time) * splashes(time),
  });
}

export function synthesizeOcean(random: Random, duration: number): StereoSignal {
  const breakers = createStereoSilence(duration);
  const bubbles = createStereoSilence(duration);
  const plungeGrains = createBubbleGrains(random, [250, 1800]);
  const foamGrains = createBubbleGrains(random, [2000, 9000]);
  for (const { time } of createCycles(random, duration, 8.2, 0.22)) {
    const gain = random.getUniform(0.78, 1);
    // The break travels along the beach.
    const travelSeconds = random.pickItem([-1, 1]) * random.getUniform(0.2, 0.7);
    for (const pan of [-1, 0, 1]) {
      addSource(breakers, createBreaker(random), { time: time + pan * travelSeconds, pan, gain });
    }
    addGrainCloud(random, bubbles, time + 2.2, 4, {
      grains: plungeGrains,
      rateHz: 350,
      gain: createSwell(4, 0.25),
    });
    addGrainCloud(random, bubbles, time + 3, 8, {
      grains: foamGrains,
      rateHz: 1200,
      gain: multiplyCurves(createSwell(8, 0.3), 0.8),
    });
  }
  const farSurf = createDiffuseTurbulence(random, duration, {
    lowHz: 70,
    highHz: 1400,
    envelope: createRandomCurve(random, duration, 0.35, [0.7, 1]),
  });
  return mixLayers([breakers, 0], [bubbles, -11], [farSurf, -10]);
}

/** Water that tumbles over one stone and traps air in spurts. */
function addRiffle(random: Random, target: StereoSignal, frequencyHz: Range, pan: number): void {
  const duration = target[0].length / SAMPLE_RATE;
  const flow = createRandomCurve(random, duration, random.getUniform(6, 11), [0.1, 1]);
  addGrainCloud(random, target, 0, duration, {
    grains: createBubbleGrains(random, frequencyHz, 0.14),
    rateHz: (time) => 0.45 * frequencyHz[0] * flow(time) ** 3,
    pan: [pan - 0.2, pan + 0.2],
    distanceRatio: 7,
  });
}

export function synthesizeStream(random: Random, duration: number): StereoSignal {
  const riffles = createStereoSilence(duration);
  addRiffle(random, riffles, [340, 1100], -0.2);
  addRiffle(random, riffles, [450, 1600], 0.6);
  addRiffle(random, riffles, [600, 2400], -0.7);
  addRiffle(random, riffles, [900, 3600], 0.2);
  addRiffle(random, riffles, [1400, 6000], 0.8);
  addRiffle(random, riffles, [1600, 7000], -0.6);
  const spray = createGrainLoop(random, duration, {
    grains: createBubbleGrains(random, [2500, 11_000]),
    rateHz: createRandomCurve(random, duration, 8, [200, 1400]),
  });
  const rapids = createDiffuseTurbulence(random, duration, {
    lowHz: 420,
    highHz: 6000,
    envelope: createRandomCurve(random, duration, 13, [0.65, 1]),
  });
  return mixLayers([applyReverb(random, riffles, ROOM, -10), 0], [spray, -8], [rapids, -5]);
}

export function synthesizeCaveDrips(random: Random, duration: number): StereoSignal {
  const drips = createStereoSilence(duration);
  for (const [frequencyHz, period, pan, gain] of [
    [620, 3.7, -0.3, 0.7],
    [840, 2.3, 0.6, 0.8],
    [1100, 1.7, -0.7, 1],
    [1380, 2.9, 0.2, 0.9],
    [1750, 1.3, 0.9, 0.45],
    [2300, 1.9, -0.9, 0.45],
    [2900, 0.9, 0, 0.2],
  ] as const) {
    for (const { time } of createCycles(random, duration, period, 0.25)) {
      // The drop hits the pool, and the cavity that it leaves then closes into a bubble.
      const impact = createImpact(random, { frequencyHz: 3800, q: 1, decaySeconds: 0.001 });
      addSource(drips, impact, { time, pan, gain: 0.2 * gain });
      const bubble = createBubble(
        random.varyValue(frequencyHz, 0.14),
        random.getUniform(0.08, 0.2),
      );
      addSource(drips, bubble, { time: time + 0.018, pan, gain: random.varyValue(gain, 0.3) });
    }
  }
  const trickle = createGrainLoop(random, duration, {
    grains: createBubbleGrains(random, [700, 3500]),
    rateHz: createRandomCurve(random, duration, 5, [10, 90]),
  });
  return mixLayers(
    [applyReverb(random, mixLayers([drips, 0], [trickle, -12]), HALL, 2), 0],
    [createRoomTone(random, duration), -24],
  );
}

export function synthesizeBoatTrip(random: Random, duration: number): StereoSignal {
  const water = createStereoSilence(duration);
  const oarlocks = createStereoSilence(duration);
  const eddyGrains = createBubbleGrains(random, [170, 900]);
  const splashGrains = createBubbleGrains(random, [700, 6000]);
  for (const { time: strokeTime } of createCycles(random, duration, 3.6, 0.08)) {
    for (const side of [-1, 1]) {
      const time = strokeTime + random.getUniform(0, 0.12);
      const pan: Range = [0.75 * side - 0.25, 0.75 * side + 0.25];
      // The blade enters, pulls, and drips on its way back.
      for (const [delay, seconds, grains, rateHz, gain] of [
        [0, 0.55, splashGrains, 900, 0.55],
        [0.1, 1.5, eddyGrains, 110, 0.5],
        [0.4, 1.2, splashGrains, 350, 0.3],
        [1.5, 1.7, splashGrains, 22, 0.9],
      ] as const) {
        const envelope = multiplyCurves(createSwell(seconds, 0.2), gain);
        addGrainCloud(random, water, time + delay, seconds, {
          grains,
          rateHz,
          gain: envelope,
          pan,
        });
      }
      const churn = createRandomCurve(random, 1.5, 16, [0.3, 1]);
      const wash = {
        lowHz: 450,
        highHz: 4500,
        envelope: multiplyCurves(createSwell(1.5, 0.15), churn),
      };
      addSource(water, createTurbulence(random, 1.5, wash), { time, pan: 0.75 * side, gain: 0.22 });
      const seconds = random.getUniform(0.45, 0.8);
      const slipRate = createGlide(random.getUniform(28, 45), random.getUniform(55, 95), seconds);
      const creak = applyResonances(createPulseTrain(random, seconds, slipRate, 0.12), [
        { frequencyHz: 310 + 20 * side, q: 9, gain: 1 },
        { frequencyHz: 590 + 40 * side, q: 12, gain: 0.8 },
        { frequencyHz: 1130, q: 14, gain: 0.3 },
      ]);
      applyEnvelope(creak, createSwell(seconds));
      addSource(oarlocks, creak, { time: time + 0.35, pan: 0.6 * side });
    }
  }
  const ripples = createRandomCurve(random, duration, 2.2, [0.2, 1]);
  const hullLapping = createGrainLoop(random, duration, {
    grains: createBubbleGrains(random, [220, 1500]),
    rateHz: (time) => 110 * ripples(time) ** 3,
  });
  const boat = mixLayers([water, 0], [oarlocks, -12], [hullLapping, -8]);
  return mixLayers(
    [applyReverb(random, boat, ROOM, -11), 0],
    [createBreeze(random, duration), -18],
  );
}
