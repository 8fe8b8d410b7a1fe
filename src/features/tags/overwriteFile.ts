import type { PendingSave } from '@/database/tagSaveJournal';

import { assertChecksum } from './editedFile';
import { getSaveFiles, type SaveContext } from './saveContext';

async function copyToTarget(
  { services: { audioEngine }, trackFiles }: SaveContext,
  { targetUri }: PendingSave,
  copy: { path: string; fileDescriptor: number; checksum: string },
) {
  await audioEngine.copyFile({ path: copy.path }, { fileDescriptor: copy.fileDescriptor });
  await assertChecksum(audioEngine, await trackFiles.openDirectly(targetUri), copy.checksum);
}

export async function restoreBackup(context: SaveContext, save: PendingSave): Promise<void> {
  const { fileSystem, mediaFiles } = context.services;
  await copyToTarget(context, save, {
    path: getSaveFiles(fileSystem, save.id).backupPath,
    fileDescriptor: await mediaFiles.openFile(save.targetUri, 'write'),
    checksum: save.originalChecksum,
  });
}

/** Overwrites the user's file in place with the edited file, behind a verified backup. */
export async function overwriteFile(context: SaveContext, save: PendingSave): Promise<void> {
  const { services, trackFiles, journal } = context;
  const { audioEngine, fileSystem, mediaFiles } = services;
  const { editedPath, backupPath } = getSaveFiles(fileSystem, save.id);

  await audioEngine.copyFile(await trackFiles.openDirectly(save.targetUri), { path: backupPath });
  await assertChecksum(audioEngine, { path: backupPath }, save.originalChecksum);
  await journal.putSave({ ...save, hasBackup: true });

  trackFiles.setRedirect(save.targetUri, backupPath);
  await context.reopenTrack(save.trackId);

  const fileDescriptor = await mediaFiles.openFile(save.targetUri, 'write');
  try {
    const checksum = save.editedChecksum;
    await copyToTarget(context, save, { path: editedPath, fileDescriptor, checksum });
  } catch (error) {
    // After a failure here the backup stays, and `settleSave` tries again.
    await restoreBackup(context, save).catch(console.warn);
    throw error;
  }
}
