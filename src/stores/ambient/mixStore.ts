import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { saveCurrentMix, selectCurrentMix } from '@/database/ambientMixRepository';
import {
  DEFAULT_LAYER_VOLUME,
  findLayer,
  replaceLayers,
  type AmbientLayer,
  type Mix,
} from '@/domain/ambientMix';
import { AppError } from '@/domain/errors';
import { MAX_ACTIVE_LAYER_COUNT } from '@/domain/limits';
import type { StoreContext } from '@/stores/storeContext';

import { getSoundStatus, type SoundStore } from './soundStore';

export interface MixState extends Mix {
  /** A paused mix stays in the mini player and the notification; a stopped one does not. */
  status: 'stopped' | 'playing' | 'paused';
  /** Adds the sound and plays the mix, after downloading the sound if needed. */
  addSound(soundId: string): Promise<void>;
  removeSound(soundId: string): void;
  /** Replaces the active layers and plays them. */
  applyLayers(layers: AmbientLayer[]): void;
  /** Applied immediately; call `commitVolumes` when the gesture ends. */
  setLayerVolume(soundId: string, volume: number): void;
  setMasterVolume(volume: number): void;
  commitVolumes(): void;
  playMix(): void;
  pauseMix(): void;
  stopMix(): void;
}

export type MixStore = StoreApi<MixState>;

/**
 * Like the play queue, the mix is playback state: a change is published first and saved after, so
 * that no tap waits for the database.
 */
export async function loadMixStore(
  { database, toasts }: StoreContext,
  sounds: SoundStore,
): Promise<MixStore> {
  const storedMix = await selectCurrentMix(database);
  const runExclusive = pLimit(1);
  /** The sounds that join the mix when their download completes. */
  const pendingSounds = new Map<string, { shouldPlay: boolean }>();

  return createStore<MixState>((set, get) => {
    function saveMix() {
      runExclusive(() => saveCurrentMix(database, get())).catch(toasts.getState().showError);
    }

    function setLayers(layers: AmbientLayer[], status = get().status) {
      set({ ...replaceLayers(get(), layers), status: layers.length > 0 ? status : 'stopped' });
      saveMix();
    }

    function appendLayer(soundId: string, shouldPlay: boolean) {
      const { layers, inactiveLayers, status } = get();
      const layer = findLayer(inactiveLayers, soundId) ?? { soundId, volume: DEFAULT_LAYER_VOLUME };
      setLayers([...layers, layer], shouldPlay ? 'playing' : status);
    }

    async function appendAfterDownload(soundId: string) {
      const pendingSound = { shouldPlay: true };
      const isPending = () => pendingSounds.get(soundId) === pendingSound;
      const releaseSound = sounds.getState().retainSounds([soundId]);
      pendingSounds.set(soundId, pendingSound);
      try {
        await sounds.getState().prepareSound(soundId);
        if (isPending()) {
          appendLayer(soundId, pendingSound.shouldPlay);
        }
      } finally {
        if (isPending()) {
          pendingSounds.delete(soundId);
        }
        releaseSound();
      }
    }

    /** A download that completes during a call or after the sleep timer must not start the mix. */
    function suspendMix(status: 'paused' | 'stopped') {
      pendingSounds.forEach((pendingSound) => (pendingSound.shouldPlay = false));
      if (get().status !== 'stopped') {
        set({ status });
      }
    }

    return {
      ...storedMix,
      status: 'stopped',

      async addSound(soundId) {
        const { layers } = get();
        if (findLayer(layers, soundId) || pendingSounds.has(soundId)) {
          return;
        }
        if (layers.length + pendingSounds.size >= MAX_ACTIVE_LAYER_COUNT) {
          throw new AppError('TOO_MANY_LAYERS', `The mix has ${MAX_ACTIVE_LAYER_COUNT} layers`);
        }
        if (getSoundStatus(sounds.getState(), soundId) === 'ready') {
          appendLayer(soundId, true);
        } else {
          await appendAfterDownload(soundId);
        }
      },

      removeSound: (soundId) =>
        setLayers(get().layers.filter((layer) => layer.soundId !== soundId)),

      applyLayers(layers) {
        pendingSounds.clear();
        setLayers(layers, 'playing');
      },

      setLayerVolume: (soundId, volume) =>
        set({
          layers: get().layers.map((layer) =>
            layer.soundId === soundId ? { soundId, volume } : layer,
          ),
        }),
      setMasterVolume: (masterVolume) => set({ masterVolume }),
      commitVolumes: saveMix,

      playMix: () => set({ status: get().layers.length > 0 ? 'playing' : 'stopped' }),
      pauseMix: () => suspendMix('paused'),
      stopMix: () => suspendMix('stopped'),
    };
  });
}
