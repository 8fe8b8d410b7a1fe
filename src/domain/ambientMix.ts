import { getSound } from './ambientSound';

export const DEFAULT_LAYER_VOLUME = 0.8;
export const DEFAULT_MASTER_VOLUME = 1;
export const MAX_MIX_NAME_LENGTH = 40;

export interface AmbientLayer {
  soundId: string;
  /** The slider's position, from 0 to 1; see `convertVolumeToGain`. */
  volume: number;
}

export interface Mix {
  /** The active layers, in the order in which they were added. */
  layers: AmbientLayer[];
  /** Removed layers, kept so that a sound returns at its last volume. */
  inactiveLayers: AmbientLayer[];
  masterVolume: number;
}

export interface SavedMix {
  id: string;
  name: string;
  layers: AmbientLayer[];
}

function defineMix(id: string, name: string, volumes: Record<string, number>): SavedMix {
  const layers = Object.entries(volumes).map(([soundId, volume]) => ({ soundId, volume }));
  return { id, name, layers };
}

/** Made of bundled sounds only, so that they play offline on the first launch. */
export const BUILT_IN_MIXES = [
  defineMix('studying', 'Studying', { rain: 0.75, 'brown-noise': 0.6, campfire: 0.45 }),
  defineMix('meditation', 'Meditation', { 'singing-bowl': 0.85, stream: 0.5, wind: 0.35 }),
  defineMix('sleep', 'Sleep', { ocean: 0.8, rain: 0.5, 'brown-noise': 0.4 }),
  defineMix('calm', 'Calm', { campfire: 0.8, crickets: 0.5, stream: 0.45 }),
];

/** Loudness follows the squared curve evenly, where a linear gain changes mostly near 0. */
export function convertVolumeToGain(volume: number): number {
  return volume ** 2;
}

export function findLayer(layers: AmbientLayer[], soundId: string): AmbientLayer | undefined {
  return layers.find((layer) => layer.soundId === soundId);
}

export function getSoundNames(layers: AmbientLayer[]): string[] {
  return layers.map((layer) => getSound(layer.soundId).name);
}

/** Makes `layers` the active ones, and keeps the volumes of those that they displace. */
export function replaceLayers(mix: Mix, layers: AmbientLayer[]): Mix {
  const inactiveLayers = [...mix.inactiveLayers, ...mix.layers].filter(
    ({ soundId }) => !findLayer(layers, soundId),
  );
  return { layers, inactiveLayers, masterVolume: mix.masterVolume };
}

/** Compares sounds and volumes, in any order. */
export function hasSameLayers(first: AmbientLayer[], second: AmbientLayer[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ soundId, volume }) => findLayer(second, soundId)?.volume === volume)
  );
}

/** Returns the user's text for what is wrong with `name`, or null when it is valid. */
export function validateMixName(name: string, existingMixes: SavedMix[]): string | null {
  const key = name.trim().toLowerCase();
  if (key === '') {
    return 'Enter a name for this mix.';
  }
  const isDuplicate = existingMixes.some((mix) => mix.name.toLowerCase() === key);
  return isDuplicate ? 'You already have a mix with this name.' : null;
}
