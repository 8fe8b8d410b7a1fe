import type { TagSaveJournal } from '@/database/tagSaveJournal';
import type { Track } from '@/domain/track';
import { createAppUri, type TrackFiles } from '@/features/trackFiles/trackFiles';
import type { FileSystem } from '@/services/fileSystem/fileSystem';
import type { Services } from '@/services/services';

/** What a save and its recovery need from the rest of the app. */
export interface SaveContext {
  services: Pick<Services, 'audioEngine' | 'fileSystem' | 'mediaFiles'>;
  trackFiles: TrackFiles;
  journal: TagSaveJournal;
  /** Resolves to the whole library. */
  getTracks(): Promise<Track[]>;
  updateTrack(trackId: string, changes: Partial<Track>): Promise<void>;
  /** Resolves when the player has closed the file from which it was reading the track. */
  reopenTrack(trackId: string): Promise<void>;
  /** Adds a copy of the file at an `app:` URI to the library. */
  importBackup(uri: string, fileName: string): Promise<void>;
}

/** Outside the cache, which the system may purge while a backup is the only whole copy. */
const SAVE_DIRECTORY = 'tag-saves';

export function getSaveDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/${SAVE_DIRECTORY}`;
}

export function getSaveFiles(fileSystem: FileSystem, saveId: string) {
  const directory = getSaveDirectory(fileSystem);
  return {
    editedPath: `${directory}/${saveId}.edited`,
    backupPath: `${directory}/${saveId}.backup`,
    backupUri: createAppUri(`${SAVE_DIRECTORY}/${saveId}.backup`),
  };
}

export async function findTrack(context: SaveContext, trackId: string) {
  return (await context.getTracks()).find((track) => track.id === trackId);
}

/** Releases a file that no track points at, as after a removal during the save. */
export async function releaseUnusedFile(context: SaveContext, uri: string): Promise<void> {
  const trackUris = (await context.getTracks()).map((track) => track.uri);
  if (!trackUris.includes(uri)) {
    await context.trackFiles.releaseFile(uri, trackUris);
  }
}
