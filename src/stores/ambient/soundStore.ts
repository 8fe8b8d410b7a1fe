import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  deleteCacheEntries,
  saveCacheEntry,
  selectCacheEntries,
} from '@/database/ambientSoundRepository';
import { selectEvictions, type CacheEntry } from '@/domain/ambientCache';
import { getSound, type SoundStatus } from '@/domain/ambientSound';
import { AppError, getErrorCode } from '@/domain/errors';
import { createSoundFiles } from '@/features/ambient/soundFiles';
import type { CoreStores } from '@/stores/coreStores';

type Download = { status: 'downloading'; progress: number } | { status: 'failed' };

export interface SoundState {
  cacheEntries: CacheEntry[];
  /** The running and failed downloads, by sound id. */
  downloads: Record<string, Download | undefined>;
  /** Resolves to the sound's path, after downloading it if needed. Retain the sound first. */
  prepareSound(soundId: string): Promise<string>;
  /** Keeps the sounds from eviction until the returned function is called. */
  retainSounds(soundIds: string[]): () => void;
  /** Deletes a download that the engine could not open. */
  discardSound(soundId: string): Promise<void>;
  /** Deletes every download that is not retained, and resolves to the deleted entries. */
  clearCache(): Promise<CacheEntry[]>;
  /** Drops entries whose file is gone and files that have no entry, then applies the limit. */
  reconcileCache(): Promise<void>;
}

export type SoundStore = StoreApi<SoundState>;

function findEntry({ cacheEntries }: SoundState, soundId: string): CacheEntry | undefined {
  return cacheEntries.find((entry) => entry.soundId === soundId);
}

export function getSoundStatus(state: SoundState, soundId: string): SoundStatus {
  if (getSound(soundId).isBundled || findEntry(state, soundId)) {
    return 'ready';
  }
  return state.downloads[soundId]?.status ?? 'remote';
}

export async function loadSoundStore(core: CoreStores): Promise<SoundStore> {
  const { services, database, settings, connectivity, toasts } = core;
  const storedEntries = await selectCacheEntries(database);
  const files = createSoundFiles(services);
  const retentions = new Set<string[]>();
  const pathPromises = new Map<string, Promise<string>>();
  // Changes of the cache run one at a time; the downloads themselves run concurrently.
  const runExclusive = pLimit(1);

  return createStore<SoundState>((set, get) => {
    const omitEntries = (soundIds: string[]) =>
      get().cacheEntries.filter((entry) => !soundIds.includes(entry.soundId));

    function setDownload(soundId: string, download: Download | undefined) {
      set({ downloads: { ...get().downloads, [soundId]: download } });
    }

    async function saveEntry(soundId: string, sizeBytes: number) {
      const entry = { soundId, sizeBytes, lastUsedAt: Date.now() };
      await saveCacheEntry(database, entry);
      set({ cacheEntries: [...omitEntries([soundId]), entry] });
    }

    /** Files go first: deleting them makes room for the database write on a full disk. */
    async function deleteSounds(soundIds: string[]) {
      await Promise.all(soundIds.map(files.deleteFile));
      await deleteCacheEntries(database, soundIds);
      set({ cacheEntries: omitEntries(soundIds) });
    }

    async function evictSounds(limitBytes: number): Promise<CacheEntry[]> {
      const retainedIds = new Set([...retentions].flat());
      const evictions = selectEvictions(get().cacheEntries, limitBytes, retainedIds);
      if (evictions.length > 0) {
        await deleteSounds(evictions.map((entry) => entry.soundId));
      }
      return evictions;
    }

    function applyCacheLimit() {
      runExclusive(() => evictSounds(settings.getState().ambientCacheLimitBytes)).catch(
        toasts.getState().showError,
      );
    }

    /** Marks a cached sound as used. Resolves to false when it is absent or has been purged. */
    async function reuseCachedFile(soundId: string): Promise<boolean> {
      const entry = findEntry(get(), soundId);
      if (!entry) {
        return false;
      }
      if (!(await files.hasFile(soundId))) {
        await deleteSounds([soundId]);
        return false;
      }
      // A stale `lastUsedAt` only affects the eviction order, so it must not stop playback.
      await saveEntry(soundId, entry.sizeBytes).catch(() => undefined);
      return true;
    }

    async function downloadSound(soundId: string) {
      if (!connectivity.getState().isOnline) {
        throw new AppError('NO_CONNECTION', `Cannot download "${soundId}" while offline`);
      }
      const setProgress = (progress: number) =>
        setDownload(soundId, { status: 'downloading', progress });
      setProgress(0);
      try {
        const sizeBytes = await files.downloadFile(getSound(soundId), setProgress);
        await runExclusive(saveEntry, soundId, sizeBytes);
        setDownload(soundId, undefined);
      } catch (error) {
        const isRetryable = getErrorCode(error) !== 'ENDPOINT_NOT_CONFIGURED';
        setDownload(soundId, isRetryable ? { status: 'failed' } : undefined);
        throw error;
      }
      applyCacheLimit();
    }

    async function resolveCachedPath(soundId: string): Promise<string> {
      if (!(await runExclusive(reuseCachedFile, soundId))) {
        await downloadSound(soundId);
      }
      return files.getPath(soundId);
    }

    settings.subscribe(applyCacheLimit);

    return {
      cacheEntries: storedEntries,
      downloads: {},

      prepareSound(soundId) {
        const { isBundled, remoteKey } = getSound(soundId);
        if (isBundled) {
          return services.fileSystem.getBundledSoundPath(remoteKey);
        }
        const pathPromise =
          pathPromises.get(soundId) ??
          resolveCachedPath(soundId).finally(() => pathPromises.delete(soundId));
        pathPromises.set(soundId, pathPromise);
        return pathPromise;
      },

      retainSounds(soundIds) {
        const retention = [...soundIds];
        retentions.add(retention);
        return () => {
          retentions.delete(retention);
          applyCacheLimit();
        };
      },

      discardSound: (soundId) =>
        runExclusive(async () => {
          if (findEntry(get(), soundId)) {
            await deleteSounds([soundId]);
            setDownload(soundId, { status: 'failed' });
          }
        }),

      clearCache: () => runExclusive(evictSounds, 0),

      async reconcileCache() {
        await runExclusive(async () =>
          deleteSounds(await files.findInvalidIds(get().cacheEntries)),
        );
        applyCacheLimit();
      },
    };
  });
}
