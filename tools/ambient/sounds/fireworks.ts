import { createSwell, multiplyCurves } from '../kit/curves';
import { applyFilter } from '../kit/filters';
import { createImpact, createShockWave } from '../kit/generators';
import { addGrainCloud, createImpactGrains } from '../kit/grains';
import { addSource, mixLayers } from '../kit/mixing';
import type { Random } from '../kit/random';
import { applyReverb, VALLEY } from '../kit/reverb';
import {
  addSignal,
  applyGain,
  countFrames,
  createSilence,
  createStereoSilence,
  measureRms,
  type Signal,
  type StereoSignal,
} from '../kit/signal';
import { createCycles, createRandomTimes } from '../kit/timing';
import { createBreeze } from './backgrounds';

/** The shell's shock wave, followed by its reflections from the ground and from buildings. */
function createBoom(random: Random): Signal {
  const boom = createSilence(2);
  addSignal(boom, createShockWave(random.getUniform(0.005, 0.011)));
  for (const time of createRandomTimes(random, 1.8, 130)) {
    const echo = createShockWave(random.getLogUniform(0.002, 0.014));
    addSignal(boom, echo, countFrames(time), random.getUniform(-0.4, 0.4) * Math.exp(-time / 0.28));
  }
  const bandwidthHz = random.getLogUniform(700, 2000);
  applyFilter(boom, 'highpass', 60);
  applyFilter(boom, 'lowpass', (time) => 300 + bandwidthHz * Math.exp(-time / 0.2));
  return applyGain(boom, 1 / measureRms(boom));
}

export function synthesizeFireworks(random: Random, duration: number): StereoSignal {
  const booms = createStereoSilence(duration);
  const stars = createStereoSilence(duration);
  const grains = createImpactGrains(random, {
    frequencyHz: [900, 4200],
    q: [0.7, 1.6],
    decaySeconds: [0.0005, 0.002],
  });
  for (const { time } of createCycles(random, duration, 1.5, 0.8)) {
    const pan = random.getUniform(-0.7, 0.7);
    const launch = createImpact(random, { frequencyHz: 140, q: 1.5, decaySeconds: 0.03 });
    addSource(booms, launch, { time: time - 1.7, pan: pan / 2, gain: 2.5 });
    addSource(booms, createBoom(random), { time, pan, gain: random.getUniform(0.5, 1) });
    if (random.getUniform() < 0.55) {
      const seconds = random.getUniform(1.4, 2.6);
      addGrainCloud(random, stars, time + 0.5, seconds, {
        grains,
        rateHz: multiplyCurves(createSwell(seconds, 0.3), random.getUniform(70, 160)),
        pan: [pan - 0.3, pan + 0.3],
        distanceRatio: 3,
      });
    }
  }
  return mixLayers(
    [applyReverb(random, mixLayers([booms, 0], [stars, -12]), VALLEY, -3), 0],
    [createBreeze(random, duration), -21],
  );
}
