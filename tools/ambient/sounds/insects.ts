import {
  applyEnvelope,
  createGlide,
  createOscillation,
  createRandomCurve,
  createSwell,
  type Curve,
  multiplyCurves,
} from '../kit/curves';
import { applyFilter, applyResonances } from '../kit/filters';
import { createPulseTrain, createTone } from '../kit/generators';
import { addSource, mixLayers } from '../kit/mixing';
import type { Random } from '../kit/random';
import { applyReverb, FOREST } from '../kit/reverb';
import {
  addSignal,
  countFrames,
  createSilence,
  createStereoSilence,
  type Signal,
  type StereoSignal,
} from '../kit/signal';
import { createCycles } from '../kit/timing';
import { createBreeze } from './backgrounds';

interface Cricket {
  carrierHz: number;
  pulseRateHz: number;
  pulseCount: number;
  chirpPeriod: number;
}

/** Each closing stroke of the wings is one pulse, whose pitch sags as the stroke slows. */
function createChirp({ carrierHz, pulseRateHz, pulseCount }: Cricket): Signal {
  const pulseSeconds = 0.68 / pulseRateHz;
  const pulse = createTone(pulseSeconds, {
    frequencyHz: createGlide(1.015 * carrierHz, 0.97 * carrierHz, pulseSeconds),
    harmonics: [1, 0.025, 0.008],
    envelope: createSwell(pulseSeconds, 0.4),
  });
  const chirp = createSilence(pulseCount / pulseRateHz);
  for (let index = 0; index < pulseCount; index++) {
    addSignal(chirp, pulse, countFrames(index / pulseRateHz), Math.min(1, 0.55 + 0.25 * index));
  }
  return chirp;
}

function createFieldCricket(random: Random): Cricket {
  return {
    carrierHz: random.getUniform(3900, 4900),
    pulseRateHz: random.getUniform(25, 33),
    pulseCount: random.getInteger(3, 4),
    chirpPeriod: random.getUniform(0.38, 0.7),
  };
}

function createTreeCricket(random: Random): Cricket {
  return {
    carrierHz: random.getUniform(2250, 2850),
    pulseRateHz: random.getUniform(44, 54),
    pulseCount: random.getInteger(7, 12),
    chirpPeriod: random.getUniform(0.55, 0.8),
  };
}

export function createCricketChorus(random: Random, duration: number, count: number): StereoSignal {
  const chorus = createStereoSilence(duration);
  for (let index = 0; index < count; index++) {
    const cricket = index % 3 === 1 ? createTreeCricket(random) : createFieldCricket(random);
    const chirp = createChirp(cricket);
    const pan = (index % 2 === 0 ? 1 : -1) * random.getUniform(0.3, 1);
    const effort = createRandomCurve(random, duration, 0.3, [0.55, 1]);
    for (const { time } of createCycles(random, duration, cricket.chirpPeriod, 0.06)) {
      addSource(chorus, chirp, { time, pan, gain: effort(time) / (1 + 0.45 * index) });
    }
  }
  return chorus;
}

export function synthesizeCrickets(random: Random, duration: number): StereoSignal {
  return mixLayers(
    [applyReverb(random, createCricketChorus(random, duration, 22), FOREST, -4), 0],
    [createBreeze(random, duration), -14],
  );
}

/** The tymbals' ribs buckle hundreds of times a second and ring the hollow abdomen. */
function createCicadaSong(random: Random, duration: number, resonanceHz: number): Signal {
  const effort = createSwell(duration, 0.6);
  const clickRateHz = random.getUniform(190, 320);
  const clickRate: Curve = (time) => clickRateHz * (0.8 + 0.2 * effort(time));
  const song = applyResonances(createPulseTrain(random, duration, clickRate, 0.12), [
    { frequencyHz: (time) => resonanceHz * (0.93 + 0.07 * effort(time)), q: 11, gain: 1 },
    { frequencyHz: 1.4 * resonanceHz, q: 9, gain: 0.3 },
  ]);
  applyFilter(song, 'highpass', 2000);
  applyFilter(song, 'lowpass', 7000);
  const syllables = createOscillation(random.getUniform(5, 10), 0.65);
  return applyEnvelope(song, multiplyCurves(effort, syllables));
}

export function synthesizeCicadas(random: Random, duration: number): StereoSignal {
  const songs = createStereoSilence(duration);
  for (const [resonanceHz, pan, gain] of [
    [4300, -0.7, 1],
    [3700, 0.7, 1],
    [5000, 0.2, 0.6],
    [3300, -0.2, 0.5],
  ] as const) {
    for (const cycle of createCycles(random, duration, 9, 0.3)) {
      const song = createCicadaSong(random, 1.1 * cycle.duration, resonanceHz);
      addSource(songs, song, { time: cycle.time, pan, gain });
    }
  }
  return mixLayers(
    [applyReverb(random, songs, FOREST, -2), 0],
    [createBreeze(random, duration), -13],
  );
}
