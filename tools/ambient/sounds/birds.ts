import {
  applyEnvelope,
  createBreakpointCurve,
  createOscillation,
  createPlateau,
  createRandomCurve,
  multiplyCurves,
} from '../kit/curves';
import { createTone } from '../kit/generators';
import { addSource, mixLayers } from '../kit/mixing';
import type { Random, Range } from '../kit/random';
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
import { createCricketChorus } from './insects';

/** One note of a song: the pitch passes through three frequencies. */
interface Note {
  duration: number;
  pitchesHz: readonly [start: number, middle: number, end: number];
  gapSeconds: number;
  gain: number;
  warbleHz?: number;
}

function createSong(notes: readonly Note[], harmonics: readonly number[]): Signal {
  const song = createSilence(notes.reduce((sum, note) => sum + note.duration + note.gapSeconds, 0));
  let time = 0;
  for (const { duration, pitchesHz, gapSeconds, gain, warbleHz = 0 } of notes) {
    const [startHz, middleHz, endHz] = pitchesHz;
    const contour = createBreakpointCurve(
      [0, startHz],
      [0.4 * duration, middleHz],
      [duration, endHz],
    );
    const tone = createTone(duration, {
      frequencyHz: multiplyCurves(contour, createOscillation(warbleHz, 0.035)),
      harmonics,
      envelope: multiplyCurves(
        createPlateau(duration, 0.3 * duration),
        createOscillation(warbleHz, 0.3),
      ),
    });
    addSignal(song, tone, countFrames(time), gain);
    time += duration + gapSeconds;
  }
  return song;
}

function createRandomNote(random: Random, centreHz: number, durationRange: Range): Note {
  const drawPitch = () => random.varyValue(centreHz, 0.22);
  const duration = random.getLogUniform(...durationRange);
  return {
    duration,
    pitchesHz: [drawPitch(), drawPitch(), drawPitch()],
    gapSeconds: duration * random.getUniform(0.25, 0.7),
    gain: random.getUniform(0.55, 1),
    warbleHz: random.pickItem([0, 0, random.getUniform(25, 70)]),
  };
}

/** A blackbird: mellow slurred notes, then a quiet high twitter. */
function composeCarol(random: Random): Note[] {
  const slurs = Array.from({ length: random.getInteger(4, 7) }, () =>
    createRandomNote(random, random.getUniform(1800, 2700), [0.09, 0.26]),
  );
  const twitter = Array.from({ length: random.getInteger(2, 5) }, () => ({
    ...createRandomNote(random, 5200, [0.04, 0.08]),
    gain: 0.25,
  }));
  return [...slurs, ...twitter];
}

/** A chaffinch: three runs of a repeated sweep, each lower than the last, and a flourish. */
function composeTrill(random: Random): Note[] {
  const runs = [5200, 4300, 3400].flatMap((centreHz, runIndex) =>
    Array<Note>(random.getInteger(4, 7)).fill({
      duration: random.getUniform(0.04, 0.065),
      pitchesHz: [1.25 * centreHz, random.varyValue(centreHz, 0.08), 0.75 * centreHz],
      gapSeconds: 0.035,
      gain: 0.5 + 0.25 * runIndex,
    }),
  );
  return [...runs, createRandomNote(random, 3800, [0.14, 0.2])];
}

/** A great tit: two alternating notes. */
function composeCouplets(random: Random): Note[] {
  const highHz = random.varyValue(4700, 0.03);
  const lowHz = 0.74 * highHz;
  return Array.from({ length: random.getInteger(3, 6) }, (): Note[] => [
    { duration: 0.08, pitchesHz: [1.1 * highHz, highHz, highHz], gapSeconds: 0.05, gain: 0.7 },
    { duration: 0.13, pitchesHz: [lowHz, lowHz, 0.97 * lowHz], gapSeconds: 0.11, gain: 1 },
  ]).flat();
}

/** A robin: quick phrases that leap between registers. */
function composeWarble(random: Random): Note[] {
  return Array.from({ length: random.getInteger(4, 6) }, () => {
    const note = createRandomNote(random, random.getLogUniform(2800, 6000), [0.035, 0.15]);
    return Array<Note>(random.getInteger(1, 4)).fill(note);
  }).flat();
}

export function synthesizeSongbirds(random: Random, duration: number): StereoSignal {
  const songs = createStereoSilence(duration);
  for (const [composeSong, period, pan, gain] of [
    [composeCarol, 5, -0.5, 1],
    [composeTrill, 8, 0.7, 0.55],
    [composeWarble, 5.5, 0.3, 0.5],
    [composeCouplets, 9, -0.9, 0.3],
    [composeCarol, 4, 0.9, 0.25],
    [composeWarble, 3.5, -0.7, 0.16],
    [composeTrill, 5, -0.1, 0.12],
    [composeCarol, 3, 0.1, 0.1],
  ] as const) {
    for (const { time } of createCycles(random, duration, period, 0.35)) {
      addSource(songs, createSong(composeSong(random), [1, 0.04]), { time, pan, gain });
    }
  }
  return mixLayers(
    [applyReverb(random, songs, FOREST, -5), 0],
    [createBreeze(random, duration), -21],
  );
}

/** A great horned owl: "hoo, h'hoo, hooo, hoo". */
function composeHoots(random: Random, pitchHz: number): Note[] {
  const rhythm = [
    [0.24, 0.16, 0.6],
    [0.1, 0.04, 0.6],
    [0.34, 0.36, 1],
    [0.46, 0.34, 0.9],
    [0.42, 0, 0.7],
  ] as const;
  return rhythm.slice(random.getInteger(0, 1)).map(([duration, gapSeconds, gain]) => {
    const peakHz = random.varyValue(pitchHz, 0.015);
    return {
      duration: random.varyValue(duration, 0.12),
      pitchesHz: [0.87 * peakHz, peakHz, 0.92 * peakHz],
      gapSeconds: random.varyValue(gapSeconds, 0.15),
      gain,
    };
  });
}

export function synthesizeOwls(random: Random, duration: number): StereoSignal {
  const hoots = createStereoSilence(duration);
  // A pair calls in turn, and a third owl answers from far away.
  for (const cycle of createCycles(random, duration, 9.7, 0.2)) {
    for (const [pitchHz, phase, pan, gain] of [
      [345, 0, -0.6, 1],
      [430, 0.36, 0.7, 0.6],
      [385, 0.7, 0.1, 0.22],
    ] as const) {
      const call = createSong(composeHoots(random, pitchHz), [1, 0.09, 0.03, 0.008]);
      applyEnvelope(call, createRandomCurve(random, cycle.duration, 45, [0.8, 1]));
      const time = cycle.time + random.varyValue(phase, 0.12) * cycle.duration;
      addSource(hoots, call, { time, pan, gain });
    }
  }
  const calls = mixLayers([hoots, 0], [createCricketChorus(random, duration, 10), -17]);
  return mixLayers(
    [applyReverb(random, calls, FOREST, -3), 0],
    [createBreeze(random, duration), -21],
  );
}
