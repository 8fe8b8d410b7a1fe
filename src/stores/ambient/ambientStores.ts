import { convertVolumeToGain, getSoundNames } from '@/domain/ambientMix';
import type { ExportRequest } from '@/services/audioEngine/audioEngine';
import type { ObservableAmbientPlayback } from '@/stores/connectSession';
import type { CoreStores } from '@/stores/coreStores';

import { connectMixToEngine, retainMixSounds } from './connectMix';
import { loadMixStore, type MixStore } from './mixStore';
import { loadSavedMixStore, type SavedMixStore } from './savedMixStore';
import { createSleepTimerStore, type SleepTimerStore } from './sleepTimerStore';
import { loadSoundStore, type SoundStore } from './soundStore';

export interface AmbientStores {
  ambientMix: MixStore;
  ambientSounds: SoundStore;
  savedMixes: SavedMixStore;
  sleepTimer: SleepTimerStore;
}

export interface AcquiredMix {
  names: string[];
  /** Each `volume` is a linear gain that includes the master volume. */
  layers: ExportRequest['layers'];
  /** Lets the cache evict the files again. */
  releaseFiles(): void;
}

export async function loadAmbientStores(core: CoreStores): Promise<AmbientStores> {
  const [ambientSounds, savedMixes] = await Promise.all([
    loadSoundStore(core),
    loadSavedMixStore(core),
  ]);
  const ambientMix = await loadMixStore(core, ambientSounds);
  connectMixToEngine(core, ambientMix, ambientSounds);
  retainMixSounds(ambientMix, ambientSounds);
  ambientSounds.getState().reconcileCache().catch(core.toasts.getState().showError);
  return { ambientMix, ambientSounds, savedMixes, sleepTimer: createSleepTimerStore(core) };
}

/**
 * Resolves to the mix as it is at the call, playing or not, with its files kept from eviction.
 * A file that the system has purged is downloaded again, which may reject.
 */
export async function acquireCurrentMix(stores: AmbientStores): Promise<AcquiredMix> {
  const { layers, masterVolume } = stores.ambientMix.getState();
  const { retainSounds, prepareSound } = stores.ambientSounds.getState();
  const releaseFiles = retainSounds(layers.map((layer) => layer.soundId));
  try {
    const fileLayers = layers.map(async ({ soundId, volume }) => ({
      path: await prepareSound(soundId),
      volume: convertVolumeToGain(volume) * convertVolumeToGain(masterVolume),
    }));
    return { names: getSoundNames(layers), layers: await Promise.all(fileLayers), releaseFiles };
  } catch (error) {
    releaseFiles();
    throw error;
  }
}

export function getAmbientPlayback({ ambientMix }: AmbientStores): ObservableAmbientPlayback {
  return {
    isPlaying: () => ambientMix.getState().status === 'playing',
    getItem() {
      const { layers, status } = ambientMix.getState();
      const title = getSoundNames(layers).join(', ');
      return status === 'stopped' ? null : { title, subtitle: 'Ambient mix', coverUri: null };
    },
    pauseMix: ambientMix.getState().pauseMix,
    playMix: async () => ambientMix.getState().playMix(),
    subscribe: ambientMix.subscribe,
  };
}
