import type { PendingSave } from '@/database/tagSaveJournal';

import { getSaveDirectory, type SaveContext } from './saveContext';
import { commitSave } from './saveTags';
import { settleSave, type TargetState } from './settleSave';

export interface RecoveredSave {
  save: PendingSave;
  /** 'pending' means that the next launch, or the next save of the track, tries again. */
  state: TargetState | 'pending';
}

async function deleteOtherFiles({ services: { fileSystem } }: SaveContext, keptIds: string[]) {
  const directory = getSaveDirectory(fileSystem);
  for (const { name } of await fileSystem.listFiles(directory)) {
    if (!keptIds.some((id) => name.startsWith(id))) {
      await fileSystem.deleteFile(`${directory}/${name}`);
    }
  }
}

/**
 * Settles the saves that an earlier process left, and deletes their files. The edited file of a
 * save whose state is 'original' stays until the next launch, for `saveRecoveredCopy`.
 */
export async function recoverSaves(context: SaveContext): Promise<RecoveredSave[]> {
  const results: RecoveredSave[] = [];
  for (const save of context.journal.getSaves()) {
    results.push({ save, state: await settleSave(context, save).catch(() => 'pending' as const) });
  }
  const keptIds = results
    .filter(({ state }) => state === 'pending' || state === 'original')
    .map(({ save }) => save.id);
  await deleteOtherFiles(context, keptIds).catch(console.warn);
  return results;
}

/** Points the track at the edited file of an interrupted save. */
export async function saveRecoveredCopy(
  context: SaveContext,
  save: PendingSave,
  fileFormat: string,
): Promise<void> {
  const targetUri = await context.trackFiles.createCopyUri(fileFormat);
  await commitSave(context, { ...save, targetUri, hasBackup: false });
}
