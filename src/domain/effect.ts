export interface EffectParameters {
  /** 0.5 to 2. */
  speed: number;
  /** -12 to 12, independent of `speed`. */
  pitchSemitones: number;
  /** 0 to 100. */
  reverbMix: number;
  /** 0 to 100. */
  reverbRoom: number;
  /** Null bypasses the filter. */
  lowpassHz: number | null;
  radio: boolean;
  /** 0 to 1; 0 bypasses the rotation. */
  rotationHz: number;
}

export interface Effect extends EffectParameters {
  id: string;
  name: string;
  isTemplate: boolean;
  /** Unix time in milliseconds, like every other date in the app. */
  createdAt: number;
  updatedAt: number;
}

export const NO_EFFECT_NAME = 'None';
export const SKIP_NAME = 'Skip';
export const MAX_EFFECT_NAME_LENGTH = 40;
/** In semitones; the templates store their pitch rounded. */
const PITCH_TOLERANCE = 0.01;

/** The parameters of "None". */
export const NEUTRAL_EFFECT: EffectParameters = {
  speed: 1,
  pitchSemitones: 0,
  reverbMix: 0,
  reverbRoom: 50,
  lowpassHz: null,
  radio: false,
  rotationHz: 0,
};

export const EFFECT_RANGES = {
  speed: { min: 0.5, max: 2 },
  pitchSemitones: { min: -12, max: 12 },
  reverbMix: { min: 0, max: 100 },
  reverbRoom: { min: 0, max: 100 },
  lowpassHz: { min: 100, max: 20_000 },
  rotationHz: { min: 0, max: 1 },
} as const;

/** Returns only the audio parameters of `effect`, or the neutral ones when there is no effect. */
export function getEffectParameters(effect: EffectParameters | null | undefined): EffectParameters {
  const { speed, pitchSemitones, reverbMix, reverbRoom, lowpassHz, radio, rotationHz } =
    effect ?? NEUTRAL_EFFECT;
  return { speed, pitchSemitones, reverbMix, reverbRoom, lowpassHz, radio, rotationHz };
}

export function areEffectParametersEqual(first: EffectParameters, second: EffectParameters) {
  const otherKeys = [
    'speed',
    'reverbMix',
    'reverbRoom',
    'lowpassHz',
    'radio',
    'rotationHz',
  ] as const;
  return (
    Math.abs(first.pitchSemitones - second.pitchSemitones) < PITCH_TOLERANCE &&
    otherKeys.every((key) => first[key] === second[key])
  );
}

/** Returns the pitch shift of a tape that runs at `speed`. */
export function getTapePitch(speed: number): number {
  return 12 * Math.log2(speed);
}

/** False at speed 1, where a pitch of 0 says nothing about the user's intent. */
export function hasTapePitch({ speed, pitchSemitones }: EffectParameters): boolean {
  return speed !== 1 && Math.abs(pitchSemitones - getTapePitch(speed)) < PITCH_TOLERANCE;
}

function getNameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the user's text for an invalid `name`, or null. `otherEffects` excludes the named one. */
export function getEffectNameError(name: string, otherEffects: Effect[]): string | null {
  const key = getNameKey(name);
  if (key === '') {
    return 'Give your effect a name.';
  }
  if (name.trim().length > MAX_EFFECT_NAME_LENGTH) {
    return `Use ${MAX_EFFECT_NAME_LENGTH} characters or fewer.`;
  }
  const usedNames = [NO_EFFECT_NAME, SKIP_NAME, ...otherEffects.map((effect) => effect.name)];
  const duplicateName = usedNames.find((usedName) => getNameKey(usedName) === key);
  return duplicateName ? `“${duplicateName}” is already taken. Try another name.` : null;
}

/** Returns the first unused name of "Name copy", "Name copy 2" and so on. */
export function createCopyName(name: string, effects: Effect[]): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = name.slice(0, MAX_EFFECT_NAME_LENGTH - suffix.length).trimEnd() + suffix;
    if (getEffectNameError(copyName, effects) === null) {
      return copyName;
    }
  }
}
