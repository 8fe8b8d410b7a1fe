import pLimit from 'p-limit';
import { z } from 'zod';

import type { Database } from './database';
import { savePreference, selectPreference } from './preferenceRepository';

const PREFERENCE_ID = 'pendingTagSaves';

const pendingSaveSchema = z.object({
  /** Names the edited file and the backup. */
  id: z.string(),
  trackId: z.string(),
  fileName: z.string(),
  /** The track's URI when the save began. */
  sourceUri: z.string(),
  /** The file that is written: `sourceUri`, or a new `app:` URI for an edited copy. */
  targetUri: z.string(),
  originalChecksum: z.string(),
  editedChecksum: z.string(),
  isCoverRemoved: z.boolean(),
  /** True from the moment when the backup is verified, after which the target may be incomplete. */
  hasBackup: z.boolean(),
});

export type PendingSave = z.infer<typeof pendingSaveSchema>;

/** The saves whose file or library row may be incomplete. A commit survives a power loss. */
export interface TagSaveJournal {
  getSaves(): PendingSave[];
  /** Replaces the entry with the same id. */
  putSave(save: PendingSave): Promise<void>;
  deleteSave(id: string): Promise<void>;
}

export async function loadTagSaveJournal(database: Database): Promise<TagSaveJournal> {
  let saves = (await selectPreference(database, PREFERENCE_ID, pendingSaveSchema.array())) ?? [];
  const runExclusive = pLimit(1);

  function replaceEntry(id: string, newEntries: PendingSave[]) {
    return runExclusive(async () => {
      const changedSaves = [...saves.filter((save) => save.id !== id), ...newEntries];
      await savePreference(database, PREFERENCE_ID, changedSaves);
      saves = changedSaves;
    });
  }

  return {
    getSaves: () => saves,
    putSave: (save) => replaceEntry(save.id, [save]),
    deleteSave: (id) => replaceEntry(id, []),
  };
}
