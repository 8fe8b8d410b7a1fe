import type { PendingSave } from '@/database/tagSaveJournal';
import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import { createId } from '@/domain/id';
import { getTagTexts } from '@/domain/tagTexts';
import type { Track } from '@/domain/track';
import { getCoverDirectory } from '@/features/covers/coverFiles';
import { getTagFields } from '@/features/import/trackFromMetadata';
import type { TagChanges } from '@/services/audioEngine/audioEngine';

import { writeEditedFile } from './editedFile';
import { overwriteFile } from './overwriteFile';
import { getSaveDirectory, getSaveFiles, releaseUnusedFile, type SaveContext } from './saveContext';
import { settleSave } from './settleSave';

/** Failures that come from the file's content, so that they recur in every copy of it. */
const CONTENT_ERROR_CODES: ErrorCode[] = ['DRM_PROTECTED', 'TAG_WRITE_FAILED'];

function findEntry({ journal }: SaveContext, saveId: string): PendingSave | undefined {
  return journal.getSaves().find((save) => save.id === saveId);
}

async function replaceTarget(context: SaveContext, save: PendingSave): Promise<void> {
  const { fileSystem, mediaFiles } = context.services;
  const { editedPath } = getSaveFiles(fileSystem, save.id);
  const appPath = context.trackFiles.getAppPath(save.targetUri);
  if (appPath !== null) {
    await fileSystem.moveFile(editedPath, appPath);
  } else if (!(await mediaFiles.replaceFile(save.targetUri, editedPath))) {
    await overwriteFile(context, save);
  }
}

/** Puts the verified edited file of `save` at its target, and updates the library row. */
export async function commitSave(context: SaveContext, save: PendingSave): Promise<void> {
  const settleEntry = () => settleSave(context, findEntry(context, save.id) ?? save);
  await context.journal.putSave(save);
  try {
    await replaceTarget(context, save);
  } catch (error) {
    await settleEntry().catch(console.warn);
    throw error;
  }
  const state = await settleEntry();
  if (state !== 'edited') {
    throw new AppError(
      'IO_FAILED',
      `${save.targetUri} is ${state} after the save, expected edited`,
    );
  }
}

async function saveToUri(
  context: SaveContext,
  track: Track,
  targetUri: string,
  changes: TagChanges,
) {
  const { audioEngine, fileSystem } = context.services;
  const id = createId();
  const { editedPath } = getSaveFiles(fileSystem, id);
  const openOriginal = () => context.trackFiles.openFile(track.uri);
  await fileSystem.createDirectory(getSaveDirectory(fileSystem));
  try {
    await commitSave(context, {
      id,
      trackId: track.id,
      fileName: track.fileName,
      sourceUri: track.uri,
      targetUri,
      ...(await writeEditedFile(audioEngine, openOriginal, editedPath, changes)),
      isCoverRemoved: changes.coverPath === '',
      hasBackup: false,
    });
  } finally {
    // Recovery compares the target with the edited file.
    if (!findEntry(context, id)?.hasBackup) {
      await fileSystem.deleteFile(editedPath).catch(console.warn);
    }
  }
}

/** Writes `changes` to the track's file. A failure leaves the file, or else its backup, whole. */
export async function saveTags(context: SaveContext, track: Track, changes: TagChanges) {
  const { fileSystem } = context.services;
  for (const save of context.journal.getSaves()) {
    if (save.targetUri === track.uri) {
      await settleSave(context, save);
      await fileSystem.deleteFile(getSaveFiles(fileSystem, save.id).editedPath);
    } else if (save.sourceUri === track.uri) {
      // The track never referenced this copy, and recovery must not prefer it to a later save.
      await context.trackFiles.releaseFile(save.targetUri);
      await context.journal.deleteSave(save.id);
    }
  }
  await saveToUri(context, track, track.uri, changes);
}

/** Points the track at an unchanged copy of its file, and keeps `changes` in the library row. */
async function saveUntaggedCopy(context: SaveContext, track: Track, changes: TagChanges) {
  const { services, trackFiles } = context;
  const { coverPath, ...editedTexts } = changes;
  const tagFields = getTagFields(track.fileName, { ...getTagTexts(track), ...editedTexts });
  let coverUri = coverPath === '' ? null : track.coverUri;
  if (coverPath) {
    const coverDirectory = getCoverDirectory(services.fileSystem);
    coverUri = await services.audioEngine.storeCover({ path: coverPath }, coverDirectory);
  }
  const uri = await trackFiles.storeCopy(track.uri, track.fileFormat);
  try {
    await context.updateTrack(track.id, { uri, coverUri, ...tagFields });
  } finally {
    await releaseUnusedFile(context, uri);
  }
}

/**
 * Points the track at an edited copy in the app's storage. `hasTags` is false when the file's
 * content refuses tags, so that only the library holds the changes.
 */
export async function saveEditedCopy(
  context: SaveContext,
  track: Track,
  changes: TagChanges,
): Promise<{ hasTags: boolean }> {
  try {
    const copyUri = await context.trackFiles.createCopyUri(track.fileFormat);
    await saveToUri(context, track, copyUri, changes);
    return { hasTags: true };
  } catch (error) {
    if (!CONTENT_ERROR_CODES.includes(getErrorCode(error))) {
      throw error;
    }
    await saveUntaggedCopy(context, track, changes);
    return { hasTags: false };
  }
}
