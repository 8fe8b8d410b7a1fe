import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDirectoryCandidates } from '@/features/import/directoryCandidates';
import { importTracks, type ImportResult } from '@/features/import/importTracks';
import type { ImportCandidate } from '@/features/import/readCandidate';

import type { LibraryStore } from './libraryStore';
import type { StoreContext } from './storeContext';

export interface ImportState {
  isPermissionDenied: boolean;
  progress: { processedCount: number; totalCount: number } | null;
  /** Asks for permission, then for files or a directory. Resolves to null when nothing is picked. */
  pickAndImport(kind: 'files' | 'directory'): Promise<ImportResult | null>;
  /** A file with an `app:` URI is copied, so that the track does not depend on it. */
  importCandidates(candidates: ImportCandidate[]): Promise<ImportResult>;
  openSystemSettings(): Promise<void>;
  dismissPermissionDenial(): void;
}

export type ImportStore = StoreApi<ImportState>;

export function createImportStore(
  { services, trackFiles }: StoreContext,
  library: LibraryStore,
): ImportStore {
  const { mediaFiles, mediaPermission } = services;
  const runExclusive = pLimit(1);
  let isPicking = false;

  async function pickCandidates(kind: 'files' | 'directory'): Promise<ImportCandidate[] | null> {
    if (kind === 'directory') {
      const files = await mediaFiles.pickDirectory();
      return files && getDirectoryCandidates(files);
    }
    const files = await mediaFiles.pickAudioFiles();
    return files.length > 0 ? files.map((file) => ({ file })) : null;
  }

  return createStore<ImportState>((set, get) => ({
    isPermissionDenied: false,
    progress: null,
    openSystemSettings: () => mediaPermission.openSettings(),
    dismissPermissionDenial: () => set({ isPermissionDenied: false }),

    async pickAndImport(kind) {
      if (isPicking) {
        return null;
      }
      isPicking = true;
      let candidates: ImportCandidate[] | null;
      try {
        const isGranted = await mediaPermission.requestAccess();
        set({ isPermissionDenied: !isGranted });
        candidates = isGranted ? await pickCandidates(kind) : null;
      } finally {
        isPicking = false;
      }
      return candidates && get().importCandidates(candidates);
    },

    importCandidates: (candidates) =>
      runExclusive(async () => {
        const reportProgress = (processedCount: number) =>
          set({ progress: { processedCount, totalCount: candidates.length } });
        reportProgress(0);
        try {
          await library.getState().waitUntilComplete();
          const { tracks: existingTracks, insertTracks, updateTrack } = library.getState();
          return await importTracks(
            { services, trackFiles, existingTracks, insertTracks, updateTrack, reportProgress },
            candidates,
          );
        } finally {
          set({ progress: null });
        }
      }),
  }));
}
