import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreStores } from './coreStores';

export type TagStore = StoreApi<object>;

export async function loadTagStore(_stores: CoreStores): Promise<TagStore> {
  return createStore(() => ({}));
}
