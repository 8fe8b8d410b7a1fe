import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores } from './coreStores';

export type LyricsStore = StoreApi<object>;

export function createLyricsStore(_stores: CoreStores): LyricsStore {
  return createStore(() => ({}));
}
