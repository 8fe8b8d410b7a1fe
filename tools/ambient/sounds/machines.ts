import { createOscillation, createRandomCurve, multiplyCurves } from '../kit/curves';
import { applyResonances } from '../kit/filters';
import { createContact, createImpact, createTone, type Mode, varyModes } from '../kit/generators';
import { createGrainLoop, createImpactGrains } from '../kit/grains';
import { addSource, mixLayers } from '../kit/mixing';
import { createDiffuseTurbulence, createTurbulence } from '../kit/noise';
import type { Random } from '../kit/random';
import { applyReverb, ROOM } from '../kit/reverb';
import { addSignal, createStereo, createStereoSilence, type StereoSignal } from '../kit/signal';
import { createCycles } from '../kit/timing';
import { createRoomTone } from './backgrounds';

const CLOCK_CASE_MODES: Mode[] = [
  [215, 0.022, 0.3],
  [470, 0.016, 0.5],
  [790, 0.012, 0.8],
  [1240, 0.01, 1],
  [1930, 0.008, 0.8],
  [2870, 0.009, 0.6],
  [4350, 0.008, 0.25],
];

const KEYCAP_MODES: Mode[] = [
  [190, 0.01, 0.5],
  [410, 0.006, 0.9],
  [870, 0.004, 0.8],
  [1520, 0.003, 0.7],
  [2650, 0.003, 0.45],
];

export function synthesizeClock(random: Random, duration: number): StereoSignal {
  const ticks = createStereoSilence(duration);
  for (const { time, index } of createCycles(random, duration, 0.8, 0.004)) {
    const [pitchRatio, pan] = index % 2 === 0 ? [1.1, -0.25] : [0.88, 0.25];
    // The escapement unlocks, drops onto the other pallet and rebounds.
    for (const [delay, gain] of [
      [0, 0.25],
      [0.022, 1],
      [0.047, 0.35],
    ] as const) {
      const contact = createContact(random, varyModes(random, CLOCK_CASE_MODES, pitchRatio), 0.5);
      addSource(ticks, contact, { time: time + random.varyValue(delay, 0.1), pan, gain });
    }
  }
  return mixLayers(
    [applyReverb(random, ticks, ROOM, -4), 0],
    [createRoomTone(random, duration), -22],
  );
}

export function synthesizeTyping(random: Random, duration: number): StereoSignal {
  const letterKeys = Array.from({ length: 26 }, () => ({
    pitchRatio: random.getUniform(0.88, 1.25),
    pan: random.getUniform(-0.7, 0.7),
  }));
  const spaceBar = { pitchRatio: 0.66, pan: 0 };
  const keystrokes = createStereoSilence(duration);
  for (const word of createCycles(random, duration, 1.1, 0.55)) {
    const letterCount = Math.floor((word.duration * random.getUniform(0.65, 0.9)) / 0.15);
    const keys = Array.from({ length: letterCount }, () => random.pickItem(letterKeys));
    let time = word.time;
    for (const { pitchRatio, pan } of [...keys, spaceBar]) {
      const force = random.getUniform(0.6, 1);
      // The finger touches the key, the key bottoms out, and it springs back.
      for (const [delay, pitchShift, gain] of [
        [0, 1.7, 0.2],
        [0.014, 1, 1],
        [random.getUniform(0.07, 0.11), 1.35, 0.45],
      ] as const) {
        const modes = varyModes(random, KEYCAP_MODES, pitchRatio * pitchShift);
        addSource(keystrokes, createContact(random, modes, 0.7), {
          time: time + delay,
          pan,
          gain: gain * force,
        });
      }
      time += random.getLogUniform(0.085, 0.22);
    }
  }
  return mixLayers(
    [applyReverb(random, keystrokes, ROOM, -9), 0],
    [createRoomTone(random, duration), -20],
  );
}

export function synthesizeFan(random: Random, duration: number): StereoSignal {
  // Every rate is a whole number of cycles a loop.
  const rotationHz = 19;
  const bladePassHz = 3 * rotationHz;
  const sweepHz = Math.round(duration / 12) / duration;
  const bladeChop = multiplyCurves(
    createOscillation(bladePassHz, 0.22),
    createOscillation(rotationHz, 0.12),
  );
  const airflow = createStereo((side) => {
    const facing = createOscillation(sweepHz, 0.17 * side);
    const air = createTurbulence(random, duration, {
      lowHz: 90,
      highHz: multiplyCurves(facing, 1900),
      envelope: multiplyCurves(facing, bladeChop),
    });
    const housing = applyResonances(air, [
      { frequencyHz: 340, q: 6, gain: 1.2 },
      { frequencyHz: 760, q: 8, gain: 0.9 },
    ]);
    return addSignal(air, housing);
  });
  const hum = createStereoSilence(duration);
  for (const [frequencyHz, harmonics, pan] of [
    [bladePassHz, [0.5, 1, 0.7, 0.45, 0.25, 0.2, 0.1], -0.2],
    [100, [0.4, 0.2, 0.1], 0.2],
  ] as const) {
    const envelope = createRandomCurve(random, duration, 1.5, [0.8, 1]);
    addSource(hum, createTone(duration, { frequencyHz, harmonics, envelope }), { pan });
  }
  return mixLayers([airflow, 0], [hum, -3]);
}

export function synthesizeVinyl(random: Random, duration: number): StereoSignal {
  const revolutions = createCycles(random, duration, 1.8, 0);
  const warp = createOscillation(revolutions.length / duration, 0.25);
  const dust = createGrainLoop(random, duration, {
    grains: createImpactGrains(random, {
      frequencyHz: [1200, 7000],
      q: [0.6, 1.2],
      decaySeconds: [0.0001, 0.0005],
    }),
    rateHz: multiplyCurves(warp, 45),
    distanceRatio: 14,
  });
  // A scratch crosses several grooves, so its pop returns on consecutive revolutions.
  const scratches = createStereoSilence(duration);
  for (const revolution of revolutions) {
    const time = revolution.time + random.getUniform(0, revolution.duration);
    const frequencyHz = random.getLogUniform(350, 1400);
    const pop = createImpact(random, { frequencyHz, q: 0.9, decaySeconds: 0.0012 });
    const pan = random.getUniform(-0.8, 0.8);
    [0.4, 0.8, 1, 0.7, 0.3].forEach((gain, index) => {
      addSource(scratches, pop, { time: time + index * revolution.duration, pan, gain });
    });
  }
  const groove = { lowHz: 400, highHz: 5000, envelope: warp };
  const rumble = { lowHz: 40, highHz: 190, envelope: warp };
  return mixLayers(
    [dust, 0],
    [scratches, -6],
    [createDiffuseTurbulence(random, duration, groove), -3],
    [createDiffuseTurbulence(random, duration, rumble), 5],
  );
}
