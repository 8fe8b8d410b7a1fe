import { AppError } from '@/domain/errors';
import { createId } from '@/domain/id';
import type { FileSource } from '@/services/audioEngine/audioEngine';
import type { Services } from '@/services/services';

const APP_URI_PREFIX = 'app:';
const COPY_DIRECTORY = 'tracks';

/** Reaches a track's file, whether the user or the app owns it. */
export interface TrackFiles {
  /** Returns the path behind an `app:` URI, or null for a file that the user owns. */
  getAppPath(uri: string): string | null;
  /** Rejects with FILE_NOT_FOUND. */
  openFile(uri: string): Promise<FileSource>;
  hasFile(uri: string): Promise<boolean>;
  /** Copies `source` into the app's storage and resolves to the copy's `app:` URI. */
  storeCopy(source: FileSource, fileFormat: string): Promise<string>;
  /** Gives up access to a user's file, or deletes the app's own copy. */
  releaseFile(uri: string): Promise<void>;
}

export function isAppUri(uri: string): boolean {
  return uri.startsWith(APP_URI_PREFIX);
}

export function createTrackFiles({
  audioEngine,
  fileSystem,
  mediaFiles,
}: Pick<Services, 'audioEngine' | 'fileSystem' | 'mediaFiles'>): TrackFiles {
  // An `app:` URI is relative, because the iOS container moves between launches.
  function getAppPath(uri: string): string | null {
    const relativePath = uri.slice(APP_URI_PREFIX.length);
    return isAppUri(uri) ? `${fileSystem.documentDirectory}/${relativePath}` : null;
  }

  return {
    getAppPath,

    async openFile(uri) {
      const path = getAppPath(uri);
      if (path === null) {
        return { fileDescriptor: await mediaFiles.openFile(uri, 'read') };
      }
      if (!(await fileSystem.hasFile(path))) {
        throw new AppError('FILE_NOT_FOUND', `No file exists at path ${path}`);
      }
      return { path };
    },

    hasFile(uri) {
      const path = getAppPath(uri);
      return path === null ? mediaFiles.hasFile(uri) : fileSystem.hasFile(path);
    },

    async storeCopy(source, fileFormat) {
      const relativePath = `${COPY_DIRECTORY}/${createId()}.${fileFormat}`;
      const path = `${fileSystem.documentDirectory}/${relativePath}`;
      await fileSystem.createDirectory(`${fileSystem.documentDirectory}/${COPY_DIRECTORY}`);
      try {
        await audioEngine.copyFile(source, { path });
      } catch (error) {
        await fileSystem.deleteFile(path);
        throw error;
      }
      return APP_URI_PREFIX + relativePath;
    },

    releaseFile(uri) {
      const path = getAppPath(uri);
      return path === null ? mediaFiles.releaseFile(uri) : fileSystem.deleteFile(path);
    },
  };
}
