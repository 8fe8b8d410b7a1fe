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
