import { AppError } from '@/domain/errors';
import { createId } from '@/domain/id';
import type { FileSource } from '@/services/audioEngine/audioEngine';
import type { Services } from '@/services/services';

import { createTrackLocks, type TrackLocks } from './trackLocks';

const APP_URI_PREFIX = 'app:';
const COPY_DIRECTORY = 'tracks';

/** Reaches a track's file, whether the user or the app owns it. */
export interface TrackFiles {
  locks: TrackLocks;
  /** Returns the path behind an `app:` URI, or null for a file that the user owns. */
  getAppPath(uri: string): string | null;
  /** Rejects with FILE_NOT_FOUND. */
  openFile(uri: string): Promise<FileSource>;
  /** Like `openFile`, but ignores a redirect. */
  openDirectly(uri: string): Promise<FileSource>;
  hasFile(uri: string): Promise<boolean>;
  /** Makes `openFile` open `backupPath` in place of `uri`, until called again with null. */
  setRedirect(uri: string, backupPath: string | null): void;
  /** Resolves to an unused `app:` URI in a directory that exists. */
  createCopyUri(fileFormat: string): Promise<string>;
  /** Copies a file into the app's storage and resolves to the copy's `app:` URI. */
  storeCopy(sourceUri: string, fileFormat: string): Promise<string>;
  /**
   * Releases access to a user's file, or deletes the app's own copy. Does nothing for a redirected
   * file, because restoring it needs that access. See `MediaFiles.releaseFile` for `remainingUris`.
   */
  releaseFile(uri: string, remainingUris?: string[]): Promise<void>;
}

export function isAppUri(uri: string): boolean {
  return uri.startsWith(APP_URI_PREFIX);
}

/** `relativePath` starts at the document directory. */
export function createAppUri(relativePath: string): string {
  return APP_URI_PREFIX + relativePath;
}

export function createTrackFiles({
  audioEngine,
  fileSystem,
  mediaFiles,
}: Pick<Services, 'audioEngine' | 'fileSystem' | 'mediaFiles'>): TrackFiles {
  const backupPathsByUri = new Map<string, string>();

  // An `app:` URI is relative, because the iOS container moves between launches.
  function resolveAppUri(uri: string): string {
    return `${fileSystem.documentDirectory}/${uri.slice(APP_URI_PREFIX.length)}`;
  }

  function getAppPath(uri: string): string | null {
    return isAppUri(uri) ? resolveAppUri(uri) : null;
  }

  async function openDirectly(uri: string): Promise<FileSource> {
    const path = getAppPath(uri);
    if (path === null) {
      return { fileDescriptor: await mediaFiles.openFile(uri, 'read') };
    }
    if (!(await fileSystem.hasFile(path))) {
      throw new AppError('FILE_NOT_FOUND', `No file exists at path ${path}`);
    }
    return { path };
  }

  async function openFile(uri: string): Promise<FileSource> {
    const backupPath = backupPathsByUri.get(uri);
    return backupPath === undefined ? openDirectly(uri) : { path: backupPath };
  }

  async function createCopyUri(fileFormat: string): Promise<string> {
    await fileSystem.createDirectory(`${fileSystem.documentDirectory}/${COPY_DIRECTORY}`);
    return createAppUri(`${COPY_DIRECTORY}/${createId()}.${fileFormat}`);
  }

  return {
    locks: createTrackLocks(),
    getAppPath,
    openFile,
    openDirectly,
    createCopyUri,

    hasFile(uri) {
      const path = backupPathsByUri.get(uri) ?? getAppPath(uri);
      return path === null ? mediaFiles.hasFile(uri) : fileSystem.hasFile(path);
    },

    setRedirect(uri, backupPath) {
      if (backupPath === null) {
        backupPathsByUri.delete(uri);
      } else {
        backupPathsByUri.set(uri, backupPath);
      }
    },

    async storeCopy(sourceUri, fileFormat) {
      const uri = await createCopyUri(fileFormat);
      const path = resolveAppUri(uri);
      try {
        await audioEngine.copyFile(await openFile(sourceUri), { path });
      } catch (error) {
        await fileSystem.deleteFile(path);
        throw error;
      }
      return uri;
    },

    async releaseFile(uri, remainingUris) {
      if (!backupPathsByUri.has(uri)) {
        const path = getAppPath(uri);
        const neededUris = remainingUris && [...remainingUris, ...backupPathsByUri.keys()];
        await (path === null
          ? mediaFiles.releaseFile(uri, neededUris)
          : fileSystem.deleteFile(path));
      }
    },
  };
}
