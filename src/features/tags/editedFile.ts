import { AppError } from '@/domain/errors';
import { getEditedTexts, getTagTexts } from '@/domain/tagTexts';
import type { AudioEngine, FileSource, TagChanges } from '@/services/audioEngine/audioEngine';

/** The engine closes a descriptor after one call, so each call opens the file again. */
export type OpenFile = () => Promise<FileSource>;

export interface EditChecksums {
  originalChecksum: string;
  editedChecksum: string;
}

export async function assertChecksum(
  audioEngine: AudioEngine,
  source: FileSource,
  expectedChecksum: string,
): Promise<void> {
  const checksum = await audioEngine.getFileChecksum(source);
  if (checksum !== expectedChecksum) {
    throw new AppError('IO_FAILED', `File checksum is ${checksum}, expected ${expectedChecksum}`);
  }
}

async function assertTags(audioEngine: AudioEngine, path: string, changes: TagChanges) {
  const metadata = await audioEngine.readTags({ path }, null);
  const wrongFields = Object.keys(getEditedTexts(getTagTexts(metadata), changes));
  if (changes.coverPath && !metadata.hasCover) {
    wrongFields.push('cover');
  }
  if (wrongFields.length > 0) {
    throw new AppError('TAG_WRITE_FAILED', `Fields differ after saving: ${wrongFields.join(', ')}`);
  }
}

/**
 * Writes a copy of the original with `changes` to `editedPath`, and verifies its audio and tags.
 * The caller deletes `editedPath`, also after a failure.
 */
export async function writeEditedFile(
  audioEngine: AudioEngine,
  openOriginal: OpenFile,
  editedPath: string,
  changes: TagChanges,
): Promise<EditChecksums> {
  const editedFile = { path: editedPath };
  const originalChecksum = await audioEngine.getFileChecksum(await openOriginal());
  await audioEngine.copyFile(await openOriginal(), editedFile);
  await assertChecksum(audioEngine, editedFile, originalChecksum);

  const audioChecksum = await audioEngine.getAudioChecksum(editedFile);
  await audioEngine.writeTags(editedPath, changes);
  // TagLib damages some malformed files without reporting an error.
  if ((await audioEngine.getAudioChecksum(editedFile)) !== audioChecksum) {
    throw new AppError('TAG_WRITE_FAILED', 'Writing the tags would change the audio');
  }
  await assertTags(audioEngine, editedPath, changes);
  return { originalChecksum, editedChecksum: await audioEngine.getFileChecksum(editedFile) };
}
