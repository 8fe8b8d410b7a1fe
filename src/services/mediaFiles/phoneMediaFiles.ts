import { Platform } from 'react-native';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { pick, pickDirectory } from '@react-native-documents/picker';
import { AppError } from '@/domain/errors';
import NativeMediaFiles, { type DirectoryEntry } from '../../../specs/NativeMediaFiles';
import { catchPickerCancellation, hasNativeCode, throwFileError } from '../phoneErrors';
import type { MediaFiles, PickedDirectoryFile, PickedFile } from './mediaFiles';
import { createPhoneFileGrants } from './phoneFileGrants';

/**
 * The systems derive a type from the extension, and have none for .lrc, for Ogg on older versions
 * or for a missing extension. The generic types keep such files selectable.
 */
function getPickerTypes(category: 'audio' | 'text'): string[] {
  if (Platform.OS !== 'android') {
    return ['public.data'];
  }
  return category === 'audio'
    ? ['audio/*', 'application/ogg', 'application/octet-stream']
    : ['*/*'];
}

/** Requests no long-term access: the library would persist a grant per file and evict older ones. */
async function pickFiles(type: string[], allowMultiSelection: boolean): Promise<PickedFile[]> {
  const documents = await catchPickerCancellation(
    pick({ mode: 'open', type, allowMultiSelection }),
  );
  return (documents ?? []).map(({ uri, name }) => ({ uri, name: name ?? getLastSegment(uri) }));
}

function getLastSegment(uri: string): string {
  return decodeURIComponent(uri).replace(/^.*\//, '');
}

function getVersionKey({ uri, sizeBytes, modifiedAtMs }: DirectoryEntry): string | undefined {
  return modifiedAtMs === 0 ? undefined : `${uri} ${sizeBytes} ${modifiedAtMs}`;
}

async function listTree(uri: string, directoryPath: string): Promise<PickedDirectoryFile[]> {
  const entries = await NativeMediaFiles.listDirectory(uri);
  const fileGroups: PickedDirectoryFile[][] = [];
  // Hidden entries hold trashed files, thumbnails and macOS resource forks such as "._song.mp3".
  for (const entry of entries.filter(({ name }) => !name.startsWith('.'))) {
    const entryPath = directoryPath === '' ? entry.name : `${directoryPath}/${entry.name}`;
    fileGroups.push(
      entry.isDirectory
        ? await listTree(entry.uri, entryPath)
        : [{ uri: entry.uri, name: entry.name, versionKey: getVersionKey(entry), directoryPath }],
    );
  }
  return fileGroups.flat();
}

async function openFile(uri: string, mode: 'read' | 'write'): Promise<number> {
  try {
    return await NativeMediaFiles.openFile(uri, mode === 'write');
  } catch (error) {
    // Providers refuse a write in the same way as they report a missing file.
    const isRefusedWrite = mode === 'write' && hasNativeCode(error, 'FILE_NOT_FOUND');
    if (isRefusedWrite && (await NativeMediaFiles.hasFile(uri))) {
      throw new AppError('FILE_READ_ONLY', `${uri} is readable but not writable.`);
    }
    return throwFileError(error);
  }
}

export function createPhoneMediaFiles(): MediaFiles {
  return {
    ...createPhoneFileGrants(),
    pickAudioFiles: () => pickFiles(getPickerTypes('audio'), true),
    async pickTextFile() {
      const [file] = await pickFiles(getPickerTypes('text'), false);
      return file ?? null;
    },
    async pickDirectory() {
      const directory = await catchPickerCancellation(
        pickDirectory({ requestLongTermAccess: false }),
      );
      return directory && listTree(directory.uri, '').catch(throwFileError);
    },
    openFile,
    hasFile: (uri) => NativeMediaFiles.hasFile(uri).catch(throwFileError),
    async readBytes(uri, maxByteCount) {
      return fromBase64(await NativeMediaFiles.readBase64(uri, maxByteCount).catch(throwFileError));
    },
    replaceFile: (uri, replacementPath) =>
      NativeMediaFiles.replaceFile(uri, replacementPath).catch(throwFileError),
  };
}
