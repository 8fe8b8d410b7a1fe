import catalogue from '@/assets/ambientCatalogue.json';

import { AppError } from './errors';

export const AMBIENT_CATEGORIES = [
  'nature',
  'human',
  'animal',
  'objects',
  'events',
  'whiteNoise',
  'asmr',
] as const;

export type AmbientCategory = (typeof AMBIENT_CATEGORIES)[number];

export type SoundStatus = 'remote' | 'downloading' | 'ready' | 'failed';

export interface AmbientSound {
  id: string;
  category: AmbientCategory;
  name: string;
  remoteKey: string;
  sizeBytes: number;
  durationMs: number;
  /** Ships inside the app, so it is always ready and never evicted. */
  isBundled: boolean;
}

export const AMBIENT_SOUNDS = catalogue as AmbientSound[];

const SOUNDS_BY_ID = new Map(AMBIENT_SOUNDS.map((sound) => [sound.id, sound]));

/** False for a stored id whose sound an update has removed from the catalogue. */
export function isKnownSound(soundId: string): boolean {
  return SOUNDS_BY_ID.has(soundId);
}

export function getSound(soundId: string): AmbientSound {
  const sound = SOUNDS_BY_ID.get(soundId);
  if (!sound) {
    throw new AppError('INVALID_ARGUMENT', `soundId "${soundId}" is not in the catalogue`);
  }
  return sound;
}
