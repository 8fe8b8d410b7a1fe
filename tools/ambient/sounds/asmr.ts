import {
  applyEnvelope,
  createPeriodicCurve,
  createRandomCurve,
  createSwell,
  type Curve,
  multiplyCurves,
} from '../kit/curves';
import { applyFilter, applyResonances } from '../kit/filters';
import { createContact, type Mode, varyModes } from '../kit/generators';
import {
  addGrainCloud,
  createBubbleGrains,
  createGrainLoop,
  createImpactGrains,
} from '../kit/grains';
import { addMovingSource, addSource, mixLayers } from '../kit/mixing';
import type { Random } from '../kit/random';
import { applyReverb, ROOM } from '../kit/reverb';
import {
  createSilence,
  createStereoSilence,
  SAMPLE_RATE,
  type Signal,
  type StereoSignal,
} from '../kit/signal';
import { createCycles, createRandomTimes } from '../kit/timing';
import { createRoomTone } from './backgrounds';

const WOODEN_BOX_MODES: Mode[] = [
  [185, 0.018, 0.8],
  [342, 0.013, 1],
  [560, 0.009, 0.75],
  [905, 0.007, 0.5],
  [1430, 0.005, 0.35],
  [2260, 0.005, 0.2],
];

export function synthesizeTapping(random: Random, duration: number): StereoSignal {
  const taps = createStereoSilence(duration);
  const position = createRandomCurve(random, duration, 0.35, [-1, 1]);
  const stiffness = createRandomCurve(random, duration, 0.3, [0.85, 1.4]);
  // The fingers land one after another, each on its own spot of the lid.
  for (const roll of createCycles(random, duration, 0.62, 0.3)) {
    const fingerCount = random.getInteger(2, 4);
    const interval = random.getUniform(0.07, 0.13);
    for (let index = 0; index < fingerCount; index++) {
      const time = roll.time + index * interval + random.getUniform(0, 0.015);
      const modes = varyModes(random, WOODEN_BOX_MODES, stiffness(time) * (1 + 0.025 * index));
      addSource(taps, createContact(random, modes, random.getUniform(0.2, 0.5)), {
        time,
        pan: 0.85 * position(time) + 0.05 * index,
        gain: random.getUniform(0.55, 1),
      });
    }
  }
  return mixLayers(
    [applyReverb(random, taps, ROOM, -13), 0],
    [createRoomTone(random, duration), -27],
  );
}

/** Creases in a squeezed sheet buckle in avalanches, with clicks of very unequal energy. */
export function synthesizeCrinkling(random: Random, duration: number): StereoSignal {
  const creases = createStereoSilence(duration);
  const creaseGrains = createImpactGrains(random, {
    frequencyHz: [1400, 9000],
    q: [1.2, 5],
    decaySeconds: [0.0002, 0.0015],
  });
  const sheetGrains = createImpactGrains(random, {
    frequencyHz: [300, 1400],
    q: [1.5, 4],
    decaySeconds: [0.001, 0.004],
  });
  for (const squeeze of createCycles(random, duration, 1.5, 0.4)) {
    const seconds = 1.2 * squeeze.duration;
    const pressure = createSwell(seconds, random.getUniform(0.3, 0.6));
    const avalanches = createRandomCurve(random, seconds, 22, [0.15, 1]);
    const pan = (squeeze.index % 2 === 0 ? 1 : -1) * random.getUniform(0.2, 0.7);
    for (const [grains, rateHz, gain] of [
      [creaseGrains, 1100, 1],
      [sheetGrains, 110, 0.6],
    ] as const) {
      addGrainCloud(random, creases, squeeze.time, seconds, {
        grains,
        rateHz: (time) => rateHz * pressure(time) * avalanches(time) ** 3,
        gain,
        pan: [pan - 0.3, pan + 0.3],
        distanceRatio: 8,
      });
    }
  }
  return mixLayers(
    [applyReverb(random, creases, ROOM, -13), 0],
    [createRoomTone(random, duration), -22],
  );
}

/** A tip that slides over a rough surface: it meets more asperities a second as it speeds up. */
function createFriction(random: Random, duration: number, speed: Curve, grainHz: number): Signal {
  const friction = createSilence(duration);
  for (const time of createRandomTimes(random, duration, multiplyCurves(speed, grainHz))) {
    const height = random.getUniform(-1, 1) ** 3;
    friction[Math.floor(time * SAMPLE_RATE)] = height * Math.sqrt(speed(time));
  }
  return friction;
}

export function synthesizeBrushing(random: Random, duration: number): StereoSignal {
  const strokes = createStereoSilence(duration);
  for (const stroke of createCycles(random, duration, 1.75, 0.25)) {
    const seconds = 1.05 * stroke.duration;
    const speed = createSwell(seconds, random.getUniform(0.3, 0.55));
    const direction = stroke.index % 2 === 0 ? 1 : -1;
    // Two tufts of bristles cross the microphone's cover, one behind the other.
    for (const delay of [0, 0.09]) {
      const bristles = applyResonances(createFriction(random, seconds, speed, 5000), [
        { frequencyHz: 170, q: 1.2, gain: 2.6 },
        { frequencyHz: (time) => 1100 + 250 * direction + 900 * speed(time), q: 1.1, gain: 0.7 },
        { frequencyHz: (time) => 4200 + 1600 * speed(time), q: 1.4, gain: 0.55 },
      ]);
      applyFilter(bristles, 'lowpass', 9000);
      applyEnvelope(bristles, createRandomCurve(random, seconds, 24, [0.65, 1]));
      const endPan = delay === 0 ? direction : 0.4 * direction;
      addMovingSource(strokes, bristles, stroke.time + delay, [endPan - 1.4 * direction, endPan]);
    }
  }
  return mixLayers(
    [applyReverb(random, strokes, ROOM, -13), 0],
    [createRoomTone(random, duration), -24],
  );
}

export function synthesizeFizz(random: Random, duration: number): StereoSignal {
  const microbubbles = createGrainLoop(random, duration, {
    grains: createBubbleGrains(random, [2800, 14_000]),
    rateHz: createRandomCurve(random, duration, 0.7, [500, 1000]),
    distanceRatio: 12,
  });
  const surfacePops = createGrainLoop(random, duration, {
    grains: createBubbleGrains(random, [1000, 5000], 0.2),
    rateHz: createRandomCurve(random, duration, 3, [8, 60]),
  });
  const largeBubbles = createGrainLoop(random, duration, {
    grains: createBubbleGrains(random, [480, 1200], 0.16),
    rateHz: 3.5,
    distanceRatio: 2.5,
  });
  const fizz = mixLayers([microbubbles, 0], [surfacePops, -4], [largeBubbles, -10]);
  return applyReverb(random, fizz, ROOM, -11);
}

export function synthesizePencil(random: Random, duration: number): StereoSignal {
  const strokes = createStereoSilence(duration);
  const touches = createStereoSilence(duration);
  const linePosition = createPeriodicCurve([-0.6, -0.3, 0, 0.3, 0.6], duration / 4);
  for (const word of createCycles(random, duration, 1.35, 0.5)) {
    const pan = linePosition(word.time);
    const touch = createContact(random, varyModes(random, WOODEN_BOX_MODES, 1.2), 0.6);
    addSource(touches, touch, { time: word.time, pan, gain: random.getUniform(0.5, 1) });
    // The tip stops at each turn of a letter, so a word is a run of short strokes.
    for (let offset = 0; offset < word.duration - 0.35;) {
      const seconds = random.getLogUniform(0.06, 0.22);
      const speed = createSwell(seconds, random.getUniform(0.25, 0.6));
      const graphiteHz = random.getUniform(2000, 3400);
      const stroke = applyResonances(createFriction(random, seconds, speed, 9000), [
        { frequencyHz: 410, q: 3, gain: 1.1 },
        { frequencyHz: 1050, q: 4, gain: 0.7 },
        { frequencyHz: (time) => graphiteHz * (0.8 + 0.3 * speed(time)), q: 2, gain: 0.9 },
        { frequencyHz: 6200, q: 2.5, gain: 0.4 },
      ]);
      addSource(strokes, stroke, {
        time: word.time + offset,
        pan,
        gain: random.getUniform(0.45, 1),
      });
      offset += seconds + random.pickItem([0, 0, 0.05]);
    }
  }
  return mixLayers(
    [applyReverb(random, mixLayers([strokes, 0], [touches, -15]), ROOM, -10), 0],
    [createRoomTone(random, duration), -21],
  );
}
