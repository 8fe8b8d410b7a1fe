import { convertVolumeToGain } from '@/domain/ambientMix';
import { createLayerPlayer } from '@/features/ambient/layerPlayer';
import type { StoreContext } from '@/stores/storeContext';

import type { MixStore } from './mixStore';
import type { SoundStore } from './soundStore';

/** Makes the engine play what the mix store holds. */
export function connectMixToEngine(context: StoreContext, mix: MixStore, sounds: SoundStore) {
  const { audioEngine } = context.services;
  const { showError } = context.toasts.getState();
  const layerPlayer = createLayerPlayer({
    audioEngine,
    resolveSoundPath: sounds.getState().prepareSound,
    onLoadError(soundId, error) {
      mix.getState().removeSound(soundId);
      sounds.getState().discardSound(soundId).catch(showError);
      showError(error);
    },
  });

  const applyMasterVolume = () =>
    audioEngine.setMasterAmbientVolume(convertVolumeToGain(mix.getState().masterVolume));
  applyMasterVolume();

  mix.subscribe(({ layers, status, masterVolume }, previousState) => {
    if (masterVolume !== previousState.masterVolume) {
      applyMasterVolume();
    }
    layerPlayer.setLayers(status === 'playing' ? layers : []);
  });

  audioEngine.onError(({ code }) => {
    // The engine has deactivated every layer.
    if (code === 'OUTPUT_FAILED') {
      mix.getState().pauseMix();
    }
  });
}

/** Keeps the sounds of the mix from eviction, also while it is paused. */
export function retainMixSounds(mix: MixStore, sounds: SoundStore) {
  const retainLayers = () =>
    sounds.getState().retainSounds(mix.getState().layers.map((layer) => layer.soundId));
  let releaseSounds = retainLayers();

  mix.subscribe(({ layers }, previousState) => {
    if (layers !== previousState.layers) {
      const releasePreviousSounds = releaseSounds;
      releaseSounds = retainLayers();
      releasePreviousSounds();
    }
  });
}
