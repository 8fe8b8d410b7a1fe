import { convertVolumeToGain, findLayer, type AmbientLayer } from '@/domain/ambientMix';
import type { AudioEngine } from '@/services/audioEngine/audioEngine';

interface LayerPlayerOptions {
  audioEngine: Pick<AudioEngine, 'loadLayer' | 'unloadLayer' | 'setLayer'>;
  resolveSoundPath(soundId: string): Promise<string>;
  onLoadError(soundId: string, error: unknown): void;
}

interface EngineLayer {
  volume: number;
  isLoaded: boolean;
}

/** Keeps the engine's layers equal to the latest `setLayers` call, whatever is still loading. */
export function createLayerPlayer(options: LayerPlayerOptions) {
  const { audioEngine, resolveSoundPath, onLoadError } = options;
  const engineLayers = new Map<string, EngineLayer>();

  function applyVolume(soundId: string, { volume, isLoaded }: EngineLayer) {
    if (isLoaded) {
      audioEngine.setLayer(soundId, convertVolumeToGain(volume), true);
    }
  }

  async function startLayer({ soundId, volume }: AmbientLayer) {
    const engineLayer = { volume, isLoaded: false };
    const isCurrent = () => engineLayers.get(soundId) === engineLayer;
    engineLayers.set(soundId, engineLayer);
    try {
      const path = await resolveSoundPath(soundId);
      if (isCurrent()) {
        await audioEngine.loadLayer(soundId, path);
        engineLayer.isLoaded = isCurrent();
        applyVolume(soundId, engineLayer);
      }
    } catch (error) {
      if (isCurrent()) {
        onLoadError(soundId, error);
      }
    }
  }

  return {
    setLayers(layers: AmbientLayer[]) {
      // Removals come first, so that a change of mix stays within the engine's layer limit.
      for (const soundId of engineLayers.keys()) {
        if (!findLayer(layers, soundId)) {
          engineLayers.delete(soundId);
          audioEngine.unloadLayer(soundId);
        }
      }
      for (const layer of layers) {
        const engineLayer = engineLayers.get(layer.soundId);
        if (!engineLayer) {
          void startLayer(layer);
        } else if (engineLayer.volume !== layer.volume) {
          engineLayer.volume = layer.volume;
          applyVolume(layer.soundId, engineLayer);
        }
      }
    },
  };
}
