import {
  applyEnvelope,
  createBreakpointCurve,
  createGlide,
  createPlateau,
  createRandomCurve,
  createSwell,
} from '../kit/curves';
import { applyFilter, applyResonances } from '../kit/filters';
import {
  createImpact,
  createPulseTrain,
  createStrike,
  createTone,
  type Mode,
  varyModes,
} from '../kit/generators';
import { addSource, mixLayers } from '../kit/mixing';
import type { Random } from '../kit/random';
import { applyReverb, FOREST, ROOM } from '../kit/reverb';
import {
  addSignal,
  countFrames,
  createSilence,
  createStereoSilence,
  normalizePeak,
  type Signal,
  type StereoSignal,
} from '../kit/signal';
import { createCycles } from '../kit/timing';
import { createBreeze } from './backgrounds';

/** Pulses from the larynx ring the vocal sac, whose resonance rises as it inflates. */
function createCroak(random: Random, duration: number, pulseRateHz: number, sacHz: number): Signal {
  const pulseRate = createGlide(pulseRateHz, 0.85 * pulseRateHz, duration);
  const croak = applyResonances(createPulseTrain(random, duration, pulseRate, 0.03), [
    { frequencyHz: createGlide(0.92 * sacHz, 1.04 * sacHz, duration), q: 12, gain: 1 },
    { frequencyHz: createGlide(1.9 * sacHz, 2.1 * sacHz, duration), q: 16, gain: 0.6 },
  ]);
  applyFilter(croak, 'lowpass', 2.6 * sacHz);
  return normalizePeak(applyEnvelope(croak, createPlateau(duration, 0.25 * duration)));
}

function createPeep(random: Random, pitchHz: number): Signal {
  const duration = random.getUniform(0.1, 0.14);
  return createTone(duration, {
    frequencyHz: createGlide(0.88 * pitchHz, pitchHz, duration),
    envelope: createSwell(duration, 0.7),
  });
}

export function synthesizeFrogs(random: Random, duration: number): StereoSignal {
  const calls = createStereoSilence(duration);
  for (const [sacHz, pulseRateHz, noteSeconds, period, pan, gain] of [
    [1120, 85, 0.17, 1.5, -0.6, 1],
    [980, 72, 0.2, 1.9, 0.7, 0.8],
    [1260, 95, 0.15, 1.2, 0.2, 0.4],
    [1050, 80, 0.18, 1.4, -0.95, 0.3],
    [720, 24, 0.5, 3.9, 0.4, 0.8],
    [300, 105, 0.36, 5.3, -0.2, 0.45],
  ] as const) {
    const effort = createRandomCurve(random, duration, 0.25, [0.35, 1]);
    for (const { time } of createCycles(random, duration, period, 0.25)) {
      const seconds = random.varyValue(noteSeconds, 0.12);
      // A call has two notes: the second is shorter, faster and higher.
      const placement = { time, pan, gain: gain * effort(time) };
      addSource(calls, createCroak(random, seconds, pulseRateHz, sacHz), placement);
      addSource(calls, createCroak(random, 0.55 * seconds, 1.3 * pulseRateHz, 1.1 * sacHz), {
        ...placement,
        time: time + seconds + 0.06,
      });
    }
  }
  for (let index = 0; index < 9; index++) {
    const pitchHz = random.getUniform(2600, 3150);
    const pan = random.getUniform(-1, 1);
    for (const { time } of createCycles(random, duration, random.getUniform(0.8, 1.4), 0.2)) {
      addSource(calls, createPeep(random, pitchHz), { time, pan, gain: 0.2 / (2 + index) });
    }
  }
  return mixLayers(
    [applyReverb(random, calls, FOREST, -5), 0],
    [createBreeze(random, duration), -21],
  );
}

/** The glottis snaps open about 25 times a second; each pulse is a thump and a puff of air. */
function createPurr(random: Random, duration: number, rateHz: number, pitchRatio: number): Signal {
  const chestModes: Mode[] = [
    [80, 0.012, 0.35],
    [150, 0.009, 1],
    [250, 0.007, 1],
  ];
  const purr = createSilence(duration + 0.15);
  for (let time = 0; time < duration; time += random.varyValue(1 / rateHz, 0.035)) {
    const thump = createStrike(varyModes(random, chestModes, pitchRatio), 0.003);
    addSignal(purr, thump, countFrames(time));
    for (const [frequencyHz, gain] of [
      [330, 0.9],
      [950, 0.16],
      [3400, 0.05],
    ] as const) {
      const puff = { frequencyHz: frequencyHz * pitchRatio, q: 3.5, decaySeconds: 0.007 };
      addSignal(purr, createImpact(random, puff), countFrames(time), gain);
    }
  }
  const airflow = createBreakpointCurve(
    [0, 0.1],
    [0.15, 1],
    [0.7 * duration, 0.8],
    [duration, 0.1],
  );
  return applyEnvelope(purr, airflow);
}

export function synthesizeCatPurr(random: Random, duration: number): StereoSignal {
  const purrs = createStereoSilence(duration);
  for (const cycle of createCycles(random, duration, 2.6, 0.1)) {
    const inhaleSeconds = 0.42 * cycle.duration;
    addSource(purrs, createPurr(random, inhaleSeconds - 0.05, 23.5, 1.18), {
      time: cycle.time,
      pan: -0.2,
      gain: random.varyValue(1, 0.1),
    });
    addSource(purrs, createPurr(random, cycle.duration - inhaleSeconds - 0.08, 26.5, 0.95), {
      time: cycle.time + inhaleSeconds,
      pan: 0.2,
      gain: random.varyValue(0.62, 0.1),
    });
  }
  return applyReverb(random, purrs, ROOM, -12);
}
