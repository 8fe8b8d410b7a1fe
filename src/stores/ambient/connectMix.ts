import { convertVolumeToGain } from '@/domain/ambientMix';
import { createLayerPlayer } from '@/features/ambient/layerPlayer';
import type { StoreContext } from '@/stores/storeContext';

import type { MixStore } from './mixStore';
import type { SoundStore } from './soundStore';

/** Makes the engine play what the mix store holds. */
export function connectMixToEngine(context: StoreContext, mix: MixStore, sounds: SoundStore) {
  const { audioEngine } = context.services;
  const { showError } = context.toasts.getState();

  function dropFailedSound(soundId: string) {
    mix.getState().removeSound(soundId);
    sounds.getState().discardSound(soundId).catch(showError);
  }

  const layerPlayer = createLayerPlayer({
    audioEngine,
    resolveSoundPath: sounds.getState().prepareSound,
    onLoadError(soundId, error) {
      dropFailedSound(soundId);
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

  // The player shows the message of every engine error.
  audioEngine.onError(({ code, layerId }) => {
    if (layerId !== null) {
      dropFailedSound(layerId);
    } else if (code === 'OUTPUT_FAILED') {
      // The engine has deactivated every layer.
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
