import {
  applyEnvelope,
  createBreakpointCurve,
  createGlide,
  createOscillation,
  createPlateau,
  createRandomCurve,
  createSwell,
  type Curve,
  multiplyCurves,
} from '../kit/curves';
import { applyResonances } from '../kit/filters';
import { createStrike, createTone, type Mode, varyModes } from '../kit/generators';
import { addGrainCloud, createImpactGrains } from '../kit/grains';
import { addSource, mixLayers } from '../kit/mixing';
import { createTurbulence } from '../kit/noise';
import type { Random, Range } from '../kit/random';
import { applyReverb, HALL, ROOM } from '../kit/reverb';
import { createStereoSilence, normalizePeak, type Signal, type StereoSignal } from '../kit/signal';
import { createCycles } from '../kit/timing';
import { createBreeze, createRoomTone } from './backgrounds';

const MITRAL_VALVE_MODES: Mode[] = [
  [52, 0.035, 0.5],
  [74, 0.032, 1],
  [118, 0.026, 0.95],
  [190, 0.018, 0.6],
  [310, 0.011, 0.28],
];

export function synthesizeHeartbeat(random: Random, duration: number): StereoSignal {
  const valves = createStereoSilence(duration);
  const bloodFlow = createStereoSilence(duration);
  // The heart rate rises and falls with each breath.
  const respiration = createOscillation(Math.round(duration / 5) / duration, 0.04);
  for (const cycle of createCycles(random, duration, 1, 0.015)) {
    const time = cycle.time + respiration(cycle.time);
    // Each of the two heart sounds is a pair of valves that close a moment apart.
    for (const [delay, pitchRatio, gain, pan] of [
      [0, 1, 1, -0.25],
      [0.028, 0.92, 0.5, 0.25],
      [0.33, 1.35, 0.7, 0.2],
      [0.352, 1.25, 0.3, -0.2],
    ] as const) {
      const modes = varyModes(random, MITRAL_VALVE_MODES, random.varyValue(pitchRatio, 0.03));
      const closure = normalizePeak(createStrike(modes, 0.012));
      addSource(valves, closure, { time: time + delay, pan, gain });
    }
    for (const pan of [-1, 1]) {
      const flow = { lowHz: 70, highHz: 330, envelope: createSwell(0.8, 0.2) };
      addSource(bloodFlow, createTurbulence(random, 0.8, flow), { time, pan });
    }
  }
  return mixLayers([valves, 0], [bloodFlow, -17], [createRoomTone(random, duration), -29]);
}

/** Turbulent air, coloured by the airway's resonances, which rise a little with the flow. */
function createBreath(random: Random, duration: number, flow: Curve, formants: number[]): Signal {
  const tension = random.varyValue(1, 0.04);
  const resonances = formants.map((frequencyHz, index) => ({
    frequencyHz: (time: number) => frequencyHz * tension * (0.92 + 0.08 * flow(time)),
    q: 3.5 + 1.5 * index,
    gain: 0.8 ** index,
  }));
  const air = createTurbulence(random, duration, { lowHz: 220, highHz: 5000 });
  const unevenness = createRandomCurve(random, duration, 9, [0.88, 1]);
  return applyEnvelope(applyResonances(air, resonances), multiplyCurves(flow, unevenness));
}

export function synthesizeBreathing(random: Random, duration: number): StereoSignal {
  const breaths = createStereoSilence(duration);
  for (const cycle of createCycles(random, duration, 5.5, 0.07)) {
    const inhaleSeconds = 0.38 * cycle.duration;
    const exhaleSeconds = 0.55 * cycle.duration;
    const inflow = createSwell(inhaleSeconds, 0.62);
    const outflow = createSwell(exhaleSeconds, 0.16);
    addSource(breaths, createBreath(random, inhaleSeconds, inflow, [900, 1750, 2750, 4300]), {
      time: cycle.time,
      pan: -0.1,
      gain: random.varyValue(0.7, 0.1),
    });
    addSource(breaths, createBreath(random, exhaleSeconds, outflow, [480, 1100, 2300]), {
      time: cycle.time + inhaleSeconds + 0.08,
      pan: 0.1,
      gain: random.varyValue(1, 0.1),
    });
  }
  return mixLayers(
    [applyReverb(random, breaths, ROOM, -7), 0],
    [createRoomTone(random, duration), -21],
  );
}

/** With closed lips, the nasal resonance near 270 Hz passes little but the low harmonics. */
function createHummedNote(random: Random, duration: number, pitchHz: number): Signal {
  const harmonics = Array.from({ length: 9 }, (_, index) => {
    const frequencyHz = pitchHz * (index + 1);
    const nasalGain = 1 / Math.hypot(1, (frequencyHz - 270) / 130);
    const sinusGain = 0.22 / Math.hypot(1, (frequencyHz - 1150) / 160);
    return (nasalGain + sinusGain) / (index + 1);
  });
  const scoop = createGlide(0.975, 1, 0.3);
  const vibrato = createOscillation(random.getUniform(4.6, 5.6), 0.005);
  const drift = createRandomCurve(random, duration, 2, [0.996, 1.004]);
  const jitter = createRandomCurve(random, duration, 35, [0.996, 1.004]);
  const shimmer = createRandomCurve(random, duration, 6, [0.82, 1]);
  return createTone(duration, {
    frequencyHz: (time) => pitchHz * scoop(time) * vibrato(time) * drift(time) * jitter(time),
    harmonics,
    envelope: multiplyCurves(createPlateau(duration, 0.9), shimmer),
  });
}

export function synthesizeHumming(random: Random, duration: number): StereoSignal {
  const choir = createStereoSilence(duration);
  // Each singer moves among notes of D major pentatonic and breathes independently.
  for (const [pitches, pan, gain] of [
    [[110], -0.4, 1],
    [[146.8], 0.5, 0.9],
    [[146.8, 185], -0.8, 0.7],
    [[220, 185, 220], 0.8, 0.55],
    [[293.7, 246.9, 329.6], -0.1, 0.45],
  ] as const) {
    for (const cycle of createCycles(random, duration, 6.5, 0.25)) {
      const note = createHummedNote(random, cycle.duration - 0.2, random.pickItem(pitches));
      addSource(choir, note, { time: cycle.time, pan, gain });
    }
  }
  return applyReverb(random, choir, HALL, -2);
}

export function synthesizeSnowSteps(random: Random, duration: number): StereoSignal {
  const crunches = createStereoSilence(duration);
  const thuds = createStereoSilence(duration);
  const crustGrains = createImpactGrains(random, {
    frequencyHz: [1200, 6500],
    q: [1, 3],
    decaySeconds: [0.0003, 0.0012],
  });
  const packingGrains = createImpactGrains(random, {
    frequencyHz: [280, 1400],
    q: [3, 8],
    decaySeconds: [0.0005, 0.002],
  });
  for (const { time, index } of createCycles(random, duration, 0.75, 0.06)) {
    const side = index % 2 === 0 ? -0.3 : 0.3;
    const pan: Range = [side - 0.3, side + 0.3];
    // The heel lands, and the weight then rolls onto the ball of the foot.
    const load = createBreakpointCurve(
      [0, 0],
      [0.05, random.getUniform(0.7, 1)],
      [0.14, 0.4],
      [random.getUniform(0.22, 0.3), random.getUniform(0.7, 1)],
      [0.52, 0],
    );
    const collapses = multiplyCurves(load, createRandomCurve(random, 0.52, 60, [0.2, 1]));
    for (const [grains, rateHz, gain] of [
      [crustGrains, 1500, 0.55],
      [packingGrains, 420, 1],
    ] as const) {
      addGrainCloud(random, crunches, time, 0.52, {
        grains,
        rateHz: multiplyCurves(collapses, rateHz),
        gain: multiplyCurves(load, gain),
        pan,
      });
    }
    const thud = createTurbulence(random, 0.52, { lowHz: 60, highHz: 220, envelope: load });
    addSource(thuds, thud, { time, pan: side });
  }
  return mixLayers([crunches, 0], [thuds, -7], [createBreeze(random, duration), -17]);
}
