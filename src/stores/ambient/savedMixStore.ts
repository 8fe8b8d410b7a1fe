import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteSavedMix, insertSavedMix, selectSavedMixes } from '@/database/ambientMixRepository';
import type { AmbientLayer, SavedMix } from '@/domain/ambientMix';
import { createId } from '@/domain/id';
import type { StoreContext } from '@/stores/storeContext';

export interface SavedMixState {
  /** The user's own mixes, newest first. */
  mixes: SavedMix[];
  saveMix(name: string, layers: AmbientLayer[]): Promise<void>;
  deleteMix(mixId: string): Promise<void>;
}

export type SavedMixStore = StoreApi<SavedMixState>;

export async function loadSavedMixStore({ database }: StoreContext): Promise<SavedMixStore> {
  const storedMixes = await selectSavedMixes(database);
  return createStore<SavedMixState>((set, get) => ({
    mixes: storedMixes,
    async saveMix(name, layers) {
      const mix = { id: createId(), name: name.trim(), layers };
      await insertSavedMix(database, mix);
      set({ mixes: [mix, ...get().mixes] });
    },
    async deleteMix(mixId) {
      await deleteSavedMix(database, mixId);
      set({ mixes: get().mixes.filter((mix) => mix.id !== mixId) });
    },
  }));
}
