import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AmbientStores } from './ambient/ambientStores';
import type { CoreStores } from './coreStores';

export type ExportStore = StoreApi<object>;

export async function loadExportStore(_stores: CoreStores & AmbientStores): Promise<ExportStore> {
  return createStore(() => ({}));
}
