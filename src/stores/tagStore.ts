import { loadTagSaveJournal } from '@/database/tagSaveJournal';
import { AppError } from '@/domain/errors';
import { splitFileName } from '@/domain/fileName';
import type { Track } from '@/domain/track';
import { recoverSaves, saveRecoveredCopy, type RecoveredSave } from '@/features/tags/recoverSaves';
import { findTrack, type SaveContext } from '@/features/tags/saveContext';
import { saveEditedCopy, saveTags } from '@/features/tags/saveTags';
import type { TagChanges } from '@/services/audioEngine/audioEngine';

import type { CoreStores } from './coreStores';

/**
 * The results appear in the library store. A save first waits for a running export, waveform or
 * save of its track, and rejects with CANCELLED when `signal` aborts meanwhile.
 */
export interface TagStore {
  saveTags(trackId: string, changes: TagChanges, signal?: AbortSignal): Promise<void>;
  saveEditedCopy(
    trackId: string,
    changes: TagChanges,
    signal?: AbortSignal,
  ): Promise<{ hasTags: boolean }>;
}

async function createSaveContext(stores: CoreStores): Promise<SaveContext> {
  const { services, trackFiles, database, library, imports, player, toasts } = stores;
  return {
    services,
    trackFiles,
    journal: await loadTagSaveJournal(database),
    updateTrack: library.getState().updateTrack,
    reopenTrack: player.reopenTrack,

    async getTracks() {
      await library.getState().waitUntilComplete();
      return library.getState().tracks;
    },

    async importBackup(uri, fileName) {
      // The suffix keeps the import from taking the backup for a duplicate of the track.
      const { baseName, extension } = splitFileName(fileName);
      const file = { uri, name: `${baseName} (recovered).${extension}` };
      const [failure] = (await imports.getState().importCandidates([{ file }])).failures;
      if (failure) {
        throw new AppError(failure.code, `Importing the backup ${uri} failed`);
      }
      toasts.getState().showToast(`An earlier version of “${fileName}” was added to your library.`);
    },
  };
}

/** Resolves after recovery, so that nothing plays or exports a half-written file. */
export async function loadTagStore(stores: CoreStores): Promise<TagStore> {
  const context = await createSaveContext(stores);
  const { showToast, showError } = stores.toasts.getState();

  function runSave<Result>(
    trackId: string,
    save: (track: Track) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return stores.services.backgroundTask.runTask(() =>
      stores.trackFiles.locks.runWrite(trackId, async () => {
        if (signal?.aborted) {
          throw new AppError('CANCELLED', `The save of track ${trackId} was aborted`);
        }
        const track = await findTrack(context, trackId);
        if (!track) {
          throw new AppError('FILE_NOT_FOUND', `No track has the id ${trackId}`);
        }
        return save(track);
      }),
    );
  }

  async function reportRecovery({ save, state }: RecoveredSave) {
    const saveCopy = () =>
      runSave(save.trackId, (track) => saveRecoveredCopy(context, save, track.fileFormat)).then(
        () => showToast('Saved as an edited copy'),
        showError,
      );
    if (!(await findTrack(context, save.trackId))) {
      return;
    }
    if (state === 'original') {
      showToast(`Saving “${save.fileName}” was interrupted. The file is unchanged.`, {
        label: 'Save a copy',
        onPress: saveCopy,
      });
    } else if (state === 'pending') {
      showToast(`Saving “${save.fileName}” didn’t finish. Undertone will try to repair it later.`);
    }
  }

  for (const recoveredSave of await recoverSaves(context)) {
    reportRecovery(recoveredSave).catch(showError);
  }

  return {
    saveTags: (trackId, changes, signal) =>
      runSave(trackId, (track) => saveTags(context, track, changes), signal),
    saveEditedCopy: (trackId, changes, signal) =>
      runSave(trackId, (track) => saveEditedCopy(context, track, changes), signal),
  };
}
