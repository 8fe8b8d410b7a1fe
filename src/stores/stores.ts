import type { Services } from '@/services/services';

import { loadCoreStores, type CoreStores } from './coreStores';

export type Stores = CoreStores;

/** Resolves as soon as the first screen can be drawn; the rest of the library follows. */
export async function loadStores(services: Services): Promise<Stores> {
  const core = await loadCoreStores(services);
  core.library.getState().waitUntilComplete().catch(core.toasts.getState().showError);
  return core;
}

const storesByServices = new WeakMap<Services, Promise<Stores>>();

/** Loads the stores once: Android may mount the app again while playback goes on. */
export function getSharedStores(services: Services): Promise<Stores> {
  let stores = storesByServices.get(services);
  if (!stores) {
    stores = loadStores(services);
    storesByServices.set(services, stores);
    stores.catch(() => storesByServices.delete(services));
  }
  return stores;
}
