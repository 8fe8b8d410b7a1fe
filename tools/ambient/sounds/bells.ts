import { createStrike, type Mode, varyModes } from '../kit/generators';
import { addSource, mixLayers } from '../kit/mixing';
import type { Random } from '../kit/random';
import { applyReverb, FOREST, HALL, VALLEY } from '../kit/reverb';
import { createStereoSilence, normalizePeak, type Signal, type StereoSignal } from '../kit/signal';
import { createCycles } from '../kit/timing';
import { createBreeze } from './backgrounds';

/** Modes as multiples of a body's pitch and of its longest decay. */
type ModeRatios = readonly (readonly [pitchRatio: number, decayRatio: number, gain: number])[];

const BOWL_MODES: ModeRatios = [
  [1, 1, 1],
  [2.77, 0.7, 0.55],
  [5.18, 0.4, 0.2],
  [8.16, 0.2, 0.07],
  [11.66, 0.1, 0.025],
];

/** A tube that is free at both ends. */
const TUBE_MODES: ModeRatios = [
  [1, 1, 1],
  [2.756, 0.5, 0.5],
  [5.404, 0.2, 0.2],
  [8.933, 0.08, 0.08],
];

/** Hum, prime, tierce, quint, nominal and the upper partials of a cast bell. */
const BELL_MODES: ModeRatios = [
  [0.5, 1, 0.4],
  [1, 0.6, 0.8],
  [1.19, 0.45, 0.55],
  [1.5, 0.3, 0.2],
  [2, 0.3, 0.7],
  [2.52, 0.15, 0.16],
  [2.67, 0.14, 0.13],
  [3.01, 0.14, 0.28],
  [4.17, 0.08, 0.15],
  [5.43, 0.05, 0.07],
];

interface MetalBody {
  modes: ModeRatios;
  pitchHz: number;
  decaySeconds: number;
  contactSeconds: number;
}

/** No real body is quite round, so each mode splits into two close frequencies that beat. */
function createRinging(random: Random, body: MetalBody): Signal {
  const modes = body.modes.flatMap(([pitchRatio, decayRatio, gain]): Mode[] => {
    const frequencyHz = body.pitchHz * pitchRatio;
    const decaySeconds = body.decaySeconds * decayRatio;
    const beatHz = 0.08 * Math.sqrt(frequencyHz);
    return [
      [frequencyHz, decaySeconds, gain],
      [frequencyHz + beatHz, decaySeconds, 0.4 * gain],
    ];
  });
  return normalizePeak(createStrike(varyModes(random, modes), body.contactSeconds));
}

export function synthesizeSingingBowl(random: Random, duration: number): StereoSignal {
  const bowls = createStereoSilence(duration);
  for (const cycle of createCycles(random, duration, 20, 0.08)) {
    for (const [pitchHz, phase, pan] of [
      [174.6, 0, -0.1],
      [261.6, 0.34, 0.6],
      [220, 0.67, -0.6],
    ] as const) {
      const bowl = { modes: BOWL_MODES, pitchHz, decaySeconds: 5.5, contactSeconds: 0.012 };
      addSource(bowls, createRinging(random, bowl), {
        time: cycle.time + phase * cycle.duration + random.getUniform(-0.5, 0.5),
        pan,
        gain: random.varyValue(1, 0.08),
      });
    }
  }
  return applyReverb(random, bowls, HALL, -8);
}

export function synthesizeWindChimes(random: Random, duration: number): StereoSignal {
  const tubes = [523.3, 587.3, 659.3, 784, 880, 1046.5].map((pitchHz, index) => {
    const tube = { modes: TUBE_MODES, pitchHz, decaySeconds: 1.3, contactSeconds: 0.001 };
    return {
      pan: (index % 2 === 0 ? -1 : 1) * (0.3 + 0.1 * index),
      strikes: Array.from({ length: 3 }, () => createRinging(random, tube)),
    };
  });
  const chimes = createStereoSilence(duration);
  // Each gust swings the clapper against a few tubes, with less force every time.
  for (const gust of createCycles(random, duration, 2.6, 0.55)) {
    let time = gust.time;
    const strikeCount = random.getInteger(2, 6);
    for (let index = 0; index < strikeCount; index++) {
      const { pan, strikes } = random.pickItem(tubes);
      const gain = random.getUniform(0.6, 1) * 0.84 ** index;
      addSource(chimes, random.pickItem(strikes), { time, pan, gain });
      time += random.getLogUniform(0.12, 0.7);
    }
  }
  return mixLayers(
    [applyReverb(random, chimes, FOREST, -10), 0],
    [createBreeze(random, duration), -23],
  );
}

export function synthesizeTempleBells(random: Random, duration: number): StereoSignal {
  const bells = createStereoSilence(duration);
  for (const [pitchHz, period, decaySeconds, pan, gain] of [
    [261.6, 8, 4, -0.2, 1],
    [392, 6.4, 2.6, 0.7, 0.5],
    [523.3, 4.9, 1.8, -0.8, 0.25],
  ] as const) {
    const bell = { modes: BELL_MODES, pitchHz, decaySeconds, contactSeconds: 0.002 };
    const strikes = Array.from({ length: 2 }, () => createRinging(random, bell));
    for (const { time } of createCycles(random, duration, period, 0.1)) {
      addSource(bells, random.pickItem(strikes), { time, pan, gain: random.varyValue(gain, 0.1) });
    }
  }
  return mixLayers(
    [applyReverb(random, bells, VALLEY, -4), 0],
    [createBreeze(random, duration), -26],
  );
}
