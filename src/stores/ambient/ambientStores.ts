import type { ObservableAmbientPlayback } from '@/stores/connectSession';
import type { CoreStores } from '@/stores/coreStores';

export type AmbientStores = object;

export async function loadAmbientStores(_stores: CoreStores): Promise<AmbientStores> {
  return {};
}

export function getAmbientPlayback(_stores: AmbientStores): ObservableAmbientPlayback {
  return {
    isPlaying: () => false,
    getItem: () => null,
    pauseMix: () => undefined,
    playMix: () => Promise.resolve(),
    subscribe: () => undefined,
  };
}
