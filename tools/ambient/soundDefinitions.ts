import { CATEGORIES, type Category } from './catalogue';
import type { Random } from './kit/random';
import type { StereoSignal } from './kit/signal';
import { DEFAULT_BITRATE_KBPS } from './mastering/encodeLoop';
import { synthesizeCatPurr, synthesizeFrogs } from './sounds/animals';
import {
  synthesizeBrushing,
  synthesizeCrinkling,
  synthesizeFizz,
  synthesizePencil,
  synthesizeTapping,
} from './sounds/asmr';
import { synthesizeSingingBowl, synthesizeTempleBells, synthesizeWindChimes } from './sounds/bells';
import { synthesizeOwls, synthesizeSongbirds } from './sounds/birds';
import {
  synthesizeBreathing,
  synthesizeHeartbeat,
  synthesizeHumming,
  synthesizeSnowSteps,
} from './sounds/body';
import {
  synthesizeBrownNoise,
  synthesizeGreyNoise,
  synthesizePinkNoise,
  synthesizeWhiteNoise,
} from './sounds/colouredNoise';
import { synthesizeCampfire } from './sounds/fire';
import { synthesizeFireworks } from './sounds/fireworks';
import { synthesizeCicadas, synthesizeCrickets } from './sounds/insects';
import {
  synthesizeClock,
  synthesizeFan,
  synthesizeTyping,
  synthesizeVinyl,
} from './sounds/machines';
import { synthesizeRainyDrive, synthesizeTrainRide } from './sounds/travel';
import {
  synthesizeBoatTrip,
  synthesizeCaveDrips,
  synthesizeOcean,
  synthesizeStream,
} from './sounds/water';
import { synthesizeRain, synthesizeThunder, synthesizeWind } from './sounds/weather';

type Synthesizer = (random: Random, duration: number) => StereoSignal;
type SoundRow = [id: string, name: string, duration: number, synthesize: Synthesizer];

/** Durations are whole seconds, and differ so that a mix repeats much later than its layers. */
const SOUNDS_BY_CATEGORY: Record<Category, SoundRow[]> = {
  nature: [
    ['rain', 'Rain', 45, synthesizeRain],
    ['campfire', 'Campfire', 44, synthesizeCampfire],
    ['ocean', 'Ocean', 66, synthesizeOcean],
    ['wind', 'Wind', 52, synthesizeWind],
    ['stream', 'Stream', 37, synthesizeStream],
    ['thunder', 'Thunder', 88, synthesizeThunder],
    ['cave-drips', 'Cave Drips', 53, synthesizeCaveDrips],
  ],
  human: [
    ['heartbeat', 'Heartbeat', 40, synthesizeHeartbeat],
    ['breathing', 'Breathing', 50, synthesizeBreathing],
    ['typing', 'Typing', 47, synthesizeTyping],
    ['snow-steps', 'Snow Steps', 42, synthesizeSnowSteps],
    ['humming', 'Humming', 56, synthesizeHumming],
  ],
  animal: [
    ['crickets', 'Crickets', 38, synthesizeCrickets],
    ['songbirds', 'Songbirds', 71, synthesizeSongbirds],
    ['frogs', 'Frogs', 49, synthesizeFrogs],
    ['cat-purr', 'Cat Purr', 39, synthesizeCatPurr],
    ['cicadas', 'Cicadas', 46, synthesizeCicadas],
    ['owls', 'Owls', 68, synthesizeOwls],
  ],
  objects: [
    ['singing-bowl', 'Singing Bowl', 60, synthesizeSingingBowl],
    ['wind-chimes', 'Wind Chimes', 59, synthesizeWindChimes],
    ['clock', 'Clock', 32, synthesizeClock],
    ['fan', 'Fan', 36, synthesizeFan],
    ['vinyl', 'Vinyl', 36, synthesizeVinyl],
  ],
  events: [
    ['train-ride', 'Train Ride', 48, synthesizeTrainRide],
    ['rainy-drive', 'Rainy Drive', 43, synthesizeRainyDrive],
    ['boat-trip', 'Boat Trip', 51, synthesizeBoatTrip],
    ['fireworks', 'Fireworks', 61, synthesizeFireworks],
    ['temple-bells', 'Temple Bells', 64, synthesizeTempleBells],
  ],
  whiteNoise: [
    ['white-noise', 'White Noise', 30, synthesizeWhiteNoise],
    ['pink-noise', 'Pink Noise', 30, synthesizePinkNoise],
    ['brown-noise', 'Brown Noise', 30, synthesizeBrownNoise],
    ['grey-noise', 'Grey Noise', 30, synthesizeGreyNoise],
  ],
  asmr: [
    ['tapping', 'Tapping', 41, synthesizeTapping],
    ['crinkling', 'Crinkling', 40, synthesizeCrinkling],
    ['brushing', 'Brushing', 42, synthesizeBrushing],
    ['fizz', 'Fizz', 34, synthesizeFizz],
    ['pencil', 'Pencil', 44, synthesizePencil],
  ],
};

/** The sounds that ship in the app, with bit rates in kbit/s that keep their total under 5 MB. */
const BUNDLED_BITRATES = new Map([
  ['rain', 128],
  ['campfire', 128],
  ['ocean', 96],
  ['wind', 80],
  ['stream', 128],
  ['crickets', 96],
  ['singing-bowl', 96],
  ['brown-noise', 80],
]);

export interface SoundDefinition {
  id: string;
  category: Category;
  name: string;
  duration: number;
  synthesize: Synthesizer;
  isBundled: boolean;
  bitrateKbps: number;
}

export const SOUND_DEFINITIONS: readonly SoundDefinition[] = CATEGORIES.flatMap((category) =>
  SOUNDS_BY_CATEGORY[category].map(([id, name, duration, synthesize]) => ({
    id,
    category,
    name,
    duration,
    synthesize,
    isBundled: BUNDLED_BITRATES.has(id),
    bitrateKbps: BUNDLED_BITRATES.get(id) ?? DEFAULT_BITRATE_KBPS,
  })),
);
