import { EFFECT_RANGES } from './effect';

// Speed and cutoff are heard as ratios, so their sliders are positioned in octaves.

const SPEED_SNAP_OCTAVES = 0.035;
const CUTOFF_SNAP_OCTAVES = 0.2;
const PITCH_SNAP_SEMITONES = 0.25;

function getOctaveRange({ min, max }: { min: number; max: number }) {
  return { min: Math.log2(min), max: Math.log2(max) };
}

export const SPEED_OCTAVE_RANGE = getOctaveRange(EFFECT_RANGES.speed);
export const CUTOFF_OCTAVE_RANGE = getOctaveRange(EFFECT_RANGES.lowpassHz);

export function convertOctavesToSpeed(octaves: number): number {
  return Math.abs(octaves) < SPEED_SNAP_OCTAVES ? 1 : Number((2 ** octaves).toFixed(2));
}

/** The top of the range bypasses the filter. */
export function convertOctavesToCutoff(octaves: number): number | null {
  const isBypassed = octaves > CUTOFF_OCTAVE_RANGE.max - CUTOFF_SNAP_OCTAVES;
  return isBypassed ? null : Number((2 ** octaves).toPrecision(2));
}

export function convertCutoffToOctaves(lowpassHz: number | null): number {
  return lowpassHz === null ? CUTOFF_OCTAVE_RANGE.max : Math.log2(lowpassHz);
}

/** Snaps to a nearby whole semitone, and otherwise rounds to a tenth. */
export function snapPitch(semitones: number): number {
  const wholeSemitones = Math.round(semitones);
  const isNearWhole = Math.abs(semitones - wholeSemitones) < PITCH_SNAP_SEMITONES;
  // Adding 0 turns -0 into 0.
  return isNearWhole ? wholeSemitones + 0 : Number(semitones.toFixed(1));
}
