import {
  applyEnvelope,
  createGlide,
  createPeriodicCurve,
  createRandomCurve,
  type Curve,
} from '../kit/curves';
import { applyFilter } from '../kit/filters';
import { createShockWave } from '../kit/generators';
import { createBubbleGrains, createGrainLoop, createImpactGrains } from '../kit/grains';
import { addSource, mixLayers } from '../kit/mixing';
import { createDiffuseTurbulence, createTurbulence, createWhiteNoise } from '../kit/noise';
import type { Random } from '../kit/random';
import { applyReverb, ROOM, VALLEY } from '../kit/reverb';
import {
  addSignal,
  applyGain,
  countFrames,
  createSilence,
  createStereo,
  createStereoSilence,
  measureRms,
  type Signal,
  type StereoSignal,
} from '../kit/signal';
import { createCycles, createRandomTimes } from '../kit/timing';
import { createRainfall } from './backgrounds';

export function synthesizeRain(random: Random, duration: number): StereoSignal {
  const leafDrops = createGrainLoop(random, duration, {
    grains: createImpactGrains(random, {
      frequencyHz: [380, 2200],
      q: [2, 5],
      decaySeconds: [0.001, 0.004],
    }),
    rateHz: createRandomCurve(random, duration, 0.8, [35, 75]),
  });
  const puddleBubbles = createGrainLoop(random, duration, {
    grains: createBubbleGrains(random, [1300, 4800]),
    rateHz: 18,
    distanceRatio: 4,
  });
  const roofWash = createDiffuseTurbulence(random, duration, { lowHz: 110, highHz: 600 });
  return mixLayers(
    [createRainfall(random, duration), 0],
    [applyReverb(random, mixLayers([leafDrops, 0], [puddleBubbles, -9]), ROOM, -7), -8],
    [roofWash, -14],
  );
}

/** Air that flows past a branch sheds vortices at a frequency proportional to its speed. */
function createAeolianTones(random: Random, duration: number, speed: Curve): StereoSignal {
  const tones = createStereoSilence(duration);
  for (const [frequencyHz, pan] of [
    [430, -0.8],
    [610, 0.7],
    [880, -0.1],
  ] as const) {
    const eddies = createRandomCurve(random, duration, 0.7, [0.92, 1.08]);
    const localSpeed: Curve = (time) => speed(time - pan) * eddies(time);
    const tone = createWhiteNoise(random, duration);
    applyFilter(tone, 'bandpass', (time) => frequencyHz * (0.35 + 0.65 * localSpeed(time)), 22);
    applyFilter(tone, 'lowpass', frequencyHz * 1.6);
    applyEnvelope(tone, (time) => localSpeed(time) ** 2.5);
    addSource(tones, tone, { pan, gain: 430 / frequencyHz });
  }
  return tones;
}

export function synthesizeWind(random: Random, duration: number): StereoSignal {
  const gustSpeeds = createCycles(random, duration, 7.5, 0).flatMap(() => [
    random.getUniform(0.42, 0.65),
    random.getUniform(0.9, 1),
  ]);
  const gusts = createPeriodicCurve(gustSpeeds, duration);
  const gustDelay = createRandomCurve(random, duration, 0.15, [-2.5, 2.5]);
  const flutter = createRandomCurve(random, duration, 1.3, [0.93, 1.07]);
  const speed: Curve = (time) => gusts(time + gustDelay(time)) * flutter(time);

  // Each gust reaches the left ear first.
  const airflow = createStereo((side) =>
    createTurbulence(random, duration, {
      lowHz: (time) => 60 + 150 * speed(time),
      highHz: (time) => 200 + 900 * speed(time - 0.3 * side) ** 2,
      envelope: (time) => speed(time - 0.3 * side) ** 1.3,
    }),
  );
  const leaves = createGrainLoop(random, duration, {
    grains: createImpactGrains(random, {
      frequencyHz: [1500, 6000],
      q: [0.8, 2],
      decaySeconds: [0.002, 0.006],
    }),
    rateHz: (time) => 900 * speed(time - 0.6) ** 2,
    gain: (time) => speed(time - 0.6) ** 2,
    distanceRatio: 3,
  });
  return mixLayers([airflow, 0], [createAeolianTones(random, duration, speed), -6], [leaves, -18]);
}

/**
 * Each segment of a lightning channel sends one shock wave. Segments at the same distance arrive
 * together as a clap, and later waves have lost more of their treble to the air.
 */
function createThunderRoll(random: Random, duration: number, claps: Curve): Signal {
  const roll = createSilence(duration);
  for (const time of createRandomTimes(random, duration, (time) => 40 + 260 * claps(time) ** 2)) {
    const wave = createShockWave(random.getLogUniform(0.001, 0.014));
    addSignal(roll, wave, countFrames(time), claps(time) ** 2 * random.getLogUniform(0.15, 1));
  }
  const bandwidthHz = random.getUniform(1000, 1400);
  applyFilter(roll, 'highpass', 55);
  applyFilter(roll, 'lowpass', (time) => 170 + bandwidthHz * claps(time) * Math.exp(-time / 3.5));
  const onset = createGlide(0, 1, random.getUniform(0.5, 1.3));
  const decay = createGlide(1, 0, duration);
  applyEnvelope(roll, (time) => onset(time) * decay(time) * Math.exp(-time / 7));
  return applyGain(roll, 1 / measureRms(roll));
}

export function synthesizeThunder(random: Random, duration: number): StereoSignal {
  const rolls = createStereoSilence(duration);
  for (const { time, index } of createCycles(random, duration, 12.5, 0.25)) {
    const rollDuration = random.getUniform(11, 14);
    const claps = createRandomCurve(random, rollDuration, 2.6, [0.4, 1]);
    const pan = (index % 2 === 0 ? 1 : -1) * random.getUniform(0.1, 0.6);
    for (const branch of [-1, 1]) {
      addSource(rolls, createThunderRoll(random, rollDuration, claps), {
        time: time + random.getUniform(0, 0.4),
        pan: pan + 0.4 * branch,
      });
    }
  }
  return mixLayers(
    [applyReverb(random, rolls, VALLEY, -3), 0],
    [createRainfall(random, duration), -17],
  );
}
