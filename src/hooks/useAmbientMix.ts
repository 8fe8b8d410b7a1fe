import { useStore } from 'zustand';

import type { AmbientLayer } from '@/domain/ambientMix';

import { useStores } from './useStores';

export function useMixLayers(): AmbientLayer[] {
  return useStore(useStores().ambientMix, (state) => state.layers);
}

export function useLayerCount(): number {
  return useStore(useStores().ambientMix, (state) => state.layers.length);
}

export function useIsMixPlaying(): boolean {
  return useStore(useStores().ambientMix, (state) => state.status === 'playing');
}
