export const SONG_SAMPLE_RATE = 44_100;

const RELEASE_SECONDS = 0.06;

/** Returns a note's amplitude at `time` seconds. `phase` is that of its fundamental, in radians. */
type Voice = (time: number, phase: number) => number;

/** Returns a seeded generator of numbers from 0 to 1. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

const getNoise = createRandom(1);
const getAttack = (time: number, attackSeconds: number) => Math.min(time / attackSeconds, 1);

const VOICES = {
  pad: (time, phase) =>
    getAttack(time, 0.5) *
    (Math.sin(phase * 0.998 + 0.8 * Math.sin(phase * 0.998)) + Math.sin(phase * 1.003)),
  electricPiano: (time, phase) =>
    getAttack(time, 0.004) *
    Math.exp(-time * 3) *
    Math.sin(phase + 1.6 * Math.exp(-time * 5) * Math.sin(phase)),
  lead: (time, phase) =>
    getAttack(time, 0.01) *
    Math.exp(-time * 1.8) *
    Math.sin(phase + 1.2 * Math.exp(-time * 3) * Math.sin(2 * phase) + time * Math.sin(time * 32)),
  bass: (time, phase) =>
    getAttack(time, 0.006) *
    Math.exp(-time * 1.6) *
    (Math.sin(phase) + 0.4 * Math.exp(-time * 4) * Math.sin(2 * phase)),
  kick: (time, phase) => Math.exp(-time * 12) * Math.sin(phase + 20 * (1 - Math.exp(-time * 40))),
  snare: (time, phase) =>
    Math.exp(-time * 22) * (getNoise() * 2 - 1) + 0.6 * Math.exp(-time * 35) * Math.sin(phase),
  // Ring modulation of the noise with a high carrier adds a metallic partial.
  hiHat: (time, phase) => Math.exp(-time * 70) * (getNoise() - 0.35) * Math.sin(phase),
} satisfies Record<string, Voice>;

export type Instrument = keyof typeof VOICES;

/** Returns one note in mono. `pitch` is a MIDI note number. */
export function renderNote(instrument: Instrument, pitch: number, seconds: number): Float32Array {
  const angularFrequency = 2 * Math.PI * 440 * 2 ** ((pitch - 69) / 12);
  const samples = new Float32Array(Math.round((seconds + RELEASE_SECONDS) * SONG_SAMPLE_RATE));
  for (let index = 0; index < samples.length; index++) {
    const time = index / SONG_SAMPLE_RATE;
    const release = Math.min(1 + (seconds - time) / RELEASE_SECONDS, 1);
    samples[index] = release * VOICES[instrument](time, angularFrequency * time);
  }
  return samples;
}
