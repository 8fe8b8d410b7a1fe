import { createRandom, renderNote, SONG_SAMPLE_RATE, type Instrument } from './instruments';

export interface Song {
  seconds: number;
  beatsPerMinute: number;
  /** The MIDI note number of the major scale's tonic. */
  tonic: number;
  /** The zero-based scale degree of each bar's chord. */
  progression: [number, number, number, number];
  /** The steps, of a bar's 8, on which the kick drum and the bass play. */
  kickSteps: number[];
}

interface Note {
  instrument: Instrument;
  pitch: number;
  step: number;
  stepCount: number;
  gain: number;
  /** -1 (left) to 1 (right). */
  pan?: number;
}

const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const STEPS_PER_BAR = 8;
const BARS_PER_LOOP = 8;
const MELODY_RHYTHMS = [
  [0, 3, 4, 6],
  [0, 2, 3, 6],
  [1, 2, 4, 5],
  [0, 3, 6],
];
/** The gain of the rhythm and melody stems in consecutive sections of four bars. */
const ARRANGEMENT = [
  { rhythm: 0.6, melody: 0 },
  { rhythm: 1, melody: 0.8 },
  { rhythm: 1.15, melody: 1 },
  { rhythm: 1.15, melody: 1 },
  { rhythm: 0, melody: 0.7 },
  { rhythm: 1, melody: 0 },
  { rhythm: 1.2, melody: 1.1 },
] as const;
const FADE_OUT_SECONDS = 4;

function getPitch(song: Song, degree: number): number {
  return song.tonic + 12 * Math.floor(degree / 7) + (MAJOR_SCALE[degree % 7] ?? 0);
}

function addEcho(note: Note): Note[] {
  return [
    note,
    { ...note, step: note.step + 1.5, gain: note.gain * 0.3, pan: -0.8 },
    { ...note, step: note.step + 3, gain: note.gain * 0.15, pan: 0.8 },
  ];
}

function composeHarmony(song: Song, root: number): Note[] {
  const pad = [0, 2, 4, 6].map((interval, index): Note => {
    const pitch = getPitch(song, (root + interval) % 7);
    return { instrument: 'pad', pitch, step: 0, stepCount: 8, gain: 0.035, pan: index / 2 - 0.75 };
  });
  const arpeggio = [0, 4, 7, 9, 2, 4, 7, 4].map((interval, step): Note => {
    const pitch = getPitch(song, root + interval) - (root > 2 ? 12 : 0);
    return { instrument: 'electricPiano', pitch, step, stepCount: 3, gain: 0.1, pan: 0.3 };
  });
  return [...pad, ...arpeggio.flatMap(addEcho)];
}

function composeRhythm(song: Song, root: number): Note[] {
  const bassPitch = 33 + ((getPitch(song, root) - 33) % 12);
  const lowNotes = song.kickSteps.flatMap((step, index): Note[] => {
    const stepCount = (song.kickSteps[index + 1] ?? STEPS_PER_BAR) - step - 0.3;
    return [
      { instrument: 'kick', pitch: 31, step, stepCount: 1, gain: 0.4 },
      { instrument: 'bass', pitch: bassPitch, step, stepCount, gain: 0.22 },
    ];
  });
  const snares = [2, 6].map((step): Note => ({
    instrument: 'snare',
    pitch: 54,
    step,
    stepCount: 1,
    gain: 0.16,
  }));
  const hiHats = Array.from({ length: STEPS_PER_BAR }, (_, step): Note => {
    const gain = step % 2 === 1 ? 0.16 : 0.09;
    return { instrument: 'hiHat', pitch: 120, step, stepCount: 0.3, gain, pan: -0.4 };
  });
  return [...lowNotes, ...snares, ...hiHats];
}

/** Alternate bars repeat one motif over their chord; every fourth bar holds a chord tone. */
function composeMelody(song: Song, root: number, barIndex: number): Note[] {
  const motifIndex = barIndex % 2 === 0 ? 0 : barIndex;
  const getRandom = createRandom((song.beatsPerMinute + motifIndex) * 2_654_435_761);
  const choose = <Item>(items: Item[]) => items[Math.floor(getRandom() * items.length)] as Item;
  const steps = barIndex % 4 === 3 ? [0, 2] : choose(MELODY_RHYTHMS);
  return steps.flatMap((step, index) => {
    const stepCount = (steps[index + 1] ?? STEPS_PER_BAR) - step;
    const interval = choose(stepCount > 1 ? [0, 2, 4] : [1, 2, 4]);
    const pitch = getPitch(song, 7 + ((root + interval) % 7));
    return addEcho({ instrument: 'lead', pitch, step, stepCount, gain: 0.17 });
  });
}

/** Returns an interleaved stereo loop; notes that pass its end continue at its start. */
function renderStem(song: Song, composeBar: typeof composeMelody): Float32Array {
  const stepSeconds = 30 / song.beatsPerMinute;
  const framesPerStep = Math.round(stepSeconds * SONG_SAMPLE_RATE);
  const stem = new Float32Array(BARS_PER_LOOP * STEPS_PER_BAR * framesPerStep * 2);
  const renderedNotes = new Map<string, Float32Array>();

  for (let barIndex = 0; barIndex < BARS_PER_LOOP; barIndex++) {
    const notes = composeBar(song, song.progression[barIndex % 4] ?? 0, barIndex);
    for (const { instrument, pitch, step, stepCount, gain, pan = 0 } of notes) {
      const key = `${instrument} ${pitch} ${stepCount}`;
      const note = renderedNotes.get(key) ?? renderNote(instrument, pitch, stepCount * stepSeconds);
      renderedNotes.set(key, note);
      const startFrame = Math.round((barIndex * STEPS_PER_BAR + step) * framesPerStep);
      for (let frame = 0; frame < note.length; frame++) {
        const index = ((startFrame + frame) * 2) % stem.length;
        const sample = (note[frame] ?? 0) * gain;
        stem[index] = (stem[index] ?? 0) + sample * (1 - pan) * 0.7;
        stem[index + 1] = (stem[index + 1] ?? 0) + sample * (1 + pan) * 0.7;
      }
    }
  }
  return stem;
}

/** Returns interleaved stereo at `SONG_SAMPLE_RATE`. */
export function synthesizeSong(song: Song): Float32Array {
  const harmony = renderStem(song, composeHarmony);
  const rhythm = renderStem(song, composeRhythm);
  const melody = renderStem(song, composeMelody);
  const samplesPerSecond = SONG_SAMPLE_RATE * 2;
  const samples = new Float32Array(song.seconds * samplesPerSecond);
  let rhythmGain = 0;
  let melodyGain = 0;

  for (let index = 0; index < samples.length; index++) {
    const sectionIndex = Math.floor((index * 2) / harmony.length);
    const section = ARRANGEMENT[sectionIndex % ARRANGEMENT.length] ?? ARRANGEMENT[0];
    rhythmGain += (section.rhythm - rhythmGain) * 0.002;
    melodyGain += (section.melody - melodyGain) * 0.002;
    const loopIndex = index % harmony.length;
    const mix =
      (harmony[loopIndex] ?? 0) +
      (rhythm[loopIndex] ?? 0) * rhythmGain +
      (melody[loopIndex] ?? 0) * melodyGain;
    const fadeIn = index / (0.02 * samplesPerSecond);
    const fadeOut = (samples.length - index) / (FADE_OUT_SECONDS * samplesPerSecond);
    // Soft saturation keeps every sample below full scale.
    samples[index] = (mix / Math.sqrt(1 + mix * mix)) * Math.min(fadeIn, fadeOut, 1);
  }
  return samples;
}
