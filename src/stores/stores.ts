import type { Services } from '@/services/services';

import { getAmbientPlayback, loadAmbientStores, type AmbientStores } from './ambient/ambientStores';
import { connectSession } from './connectSession';
import { loadCoreStores, type CoreStores } from './coreStores';
import { loadExportStore, type ExportStore } from './exportStore';
import { createLyricsStore, type LyricsStore } from './lyricsStore';
import { persistQueue } from './queuePersistence';
import { loadTagStore, type TagStore } from './tagStore';

export interface Stores extends CoreStores, AmbientStores {
  exports: ExportStore;
  lyrics: LyricsStore;
  tags: TagStore;
}

/** Resolves as soon as the first screen can be drawn; the rest of the library and the queue follow. */
export async function loadStores(services: Services): Promise<Stores> {
  const core = await loadCoreStores(services);
  const [ambientStores, tags] = await Promise.all([loadAmbientStores(core), loadTagStore(core)]);
  const exports = await loadExportStore({ ...core, ...ambientStores, tags });

  connectSession(core, getAmbientPlayback(ambientStores));
  const restoreQueue = persistQueue(core);
  // It loads the whole library, which must not delay the first screen.
  setTimeout(() => restoreQueue().catch(core.toasts.getState().showError), 0);
  return { ...core, ...ambientStores, exports, lyrics: createLyricsStore(core), tags };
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
