import type { PendingSave } from '@/database/tagSaveJournal';
import { getErrorCode } from '@/domain/errors';
import { getCoverDirectory } from '@/features/covers/coverFiles';
import { getFileFields } from '@/features/import/trackFromMetadata';

import { restoreBackup } from './overwriteFile';
import { findTrack, getSaveFiles, releaseUnusedFile, type SaveContext } from './saveContext';

/** What a save's target holds. 'foreign' is content that the save did not write. */
export type TargetState = 'original' | 'edited' | 'foreign' | 'missing';

async function identifyTarget(
  { services, trackFiles }: SaveContext,
  save: PendingSave,
): Promise<TargetState> {
  try {
    const target = await trackFiles.openDirectly(save.targetUri);
    const checksum = await services.audioEngine.getFileChecksum(target);
    if (checksum === save.editedChecksum) {
      return 'edited';
    }
    return checksum === save.originalChecksum ? 'original' : 'foreign';
  } catch (error) {
    // With a backup, a missing target stays pending: its storage may be mounted again.
    if (getErrorCode(error) === 'FILE_NOT_FOUND' && !save.hasBackup) {
      return 'missing';
    }
    throw error;
  }
}

/** Restores a half-written target. Other content is the user's, so it is never overwritten. */
async function repairTarget(context: SaveContext, save: PendingSave): Promise<TargetState> {
  const state = await identifyTarget(context, save);
  if (state !== 'foreign' || !save.hasBackup) {
    return state;
  }
  const { audioEngine, fileSystem } = context.services;
  const { editedPath, backupPath, backupUri } = getSaveFiles(fileSystem, save.id);
  const openTarget = () => context.trackFiles.openDirectly(save.targetUri);

  if (await audioEngine.isPartialOverwrite(await openTarget(), backupPath, editedPath)) {
    await restoreBackup(context, save);
    return 'original';
  }
  // Another app may have edited the half-written file, which leaves the backup as the only whole one.
  const audioChecksum = await audioEngine.getAudioChecksum(await openTarget()).catch(() => null);
  if (audioChecksum !== (await audioEngine.getAudioChecksum({ path: backupPath }))) {
    await context.importBackup(backupUri, save.fileName);
  }
  return 'foreign';
}

async function updateTrackFromTarget(
  context: SaveContext,
  save: PendingSave,
  isCoverRemoved: boolean,
) {
  const { audioEngine, fileSystem } = context.services;
  const track = await findTrack(context, save.trackId);
  if (track?.uri !== save.sourceUri) {
    return;
  }
  const coverDirectory = getCoverDirectory(fileSystem);
  await fileSystem.createDirectory(coverDirectory);
  const target = await context.trackFiles.openDirectly(save.targetUri);
  const metadata = await audioEngine.readTags(target, coverDirectory);
  await context.updateTrack(track.id, {
    ...getFileFields(save.targetUri, track.fileName, metadata),
    // A cover that the file does not embed came from an image in its directory.
    coverUri: metadata.coverFileName ?? (isCoverRemoved ? null : track.coverUri),
  });
}

/** Makes the track read from the backup of `save`, if it has one, until the save is settled. */
async function redirectToBackup(context: SaveContext, save: PendingSave): Promise<boolean> {
  const { fileSystem } = context.services;
  const { backupPath } = getSaveFiles(fileSystem, save.id);
  const hasBackup = save.hasBackup && (await fileSystem.hasFile(backupPath));
  if (hasBackup) {
    context.trackFiles.setRedirect(save.targetUri, backupPath);
  }
  return hasBackup;
}

/**
 * Ends a journaled save, whether it succeeded, failed or was interrupted: makes the target whole,
 * deletes the backup and updates the library row. Safe to repeat after a failure or a kill. When
 * the target cannot be made whole, the backup stays and the track keeps reading from it.
 */
export async function settleSave(context: SaveContext, entry: PendingSave): Promise<TargetState> {
  const { services, trackFiles, journal } = context;
  const save = { ...entry, hasBackup: await redirectToBackup(context, entry) };
  const state = await repairTarget(context, save);

  if (save.hasBackup) {
    trackFiles.setRedirect(save.targetUri, null);
    // On failure the player keeps its descriptor, which outlives the backup's deletion.
    await context.reopenTrack(save.trackId).catch(console.warn);
  }
  await services.fileSystem.deleteFile(getSaveFiles(services.fileSystem, save.id).backupPath);

  if (state === 'edited') {
    await updateTrackFromTarget(context, save, save.isCoverRemoved);
  } else if (state === 'foreign') {
    // A replacement that is not audio must not keep the save pending.
    await updateTrackFromTarget(context, save, false).catch(console.warn);
  }
  await releaseUnusedFile(context, save.targetUri);
  await journal.deleteSave(save.id);
  return state;
}
