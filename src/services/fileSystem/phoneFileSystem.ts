import { Platform } from 'react-native';
import * as RNFS from 'react-native-fs';
import pLimit from 'p-limit';
import NativeMediaFiles from '../../../specs/NativeMediaFiles';
import { throwFileError } from '../phoneErrors';
import type { FileEntry, FileSystem } from './fileSystem';
import { encodePath, getContentPath } from './phonePaths';

/** The directory of the sounds in Android's assets and in the iOS bundle. */
const SOUND_DIRECTORY_NAME = 'sounds';

function getFileUri(path: string): string {
  return `file://${encodePath(path)}`;
}

async function listFiles(directory: string): Promise<FileEntry[]> {
  const items = (await RNFS.exists(directory)) ? await RNFS.readDir(directory) : [];
  return items.filter((item) => item.isFile()).map(({ name, size }) => ({ name, sizeBytes: size }));
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  // RNFS.moveFile replaces an existing destination on Android, but rejects it on iOS.
  const isReplaced =
    (await RNFS.exists(destinationPath)) &&
    (await NativeMediaFiles.replaceFile(getFileUri(destinationPath), sourcePath));
  await (isReplaced ? RNFS.unlink(sourcePath) : RNFS.moveFile(sourcePath, destinationPath));
}

async function deleteFile(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

export function createPhoneFileSystem(): FileSystem {
  const extractedFileNames = new Set<string>();
  const runExclusive = pLimit(1);

  /** An Android asset has no path. It is extracted once per launch, as an update may change it. */
  async function extractSound(fileName: string): Promise<string> {
    const directory = `${RNFS.CachesDirectoryPath}/bundled-sounds`;
    const path = `${directory}/${fileName}`;
    if (!extractedFileNames.has(fileName) || !(await RNFS.exists(path))) {
      await RNFS.mkdir(directory);
      await RNFS.copyFileAssets(`${SOUND_DIRECTORY_NAME}/${fileName}`, getContentPath(path));
      extractedFileNames.add(fileName);
    }
    return path;
  }

  return {
    documentDirectory: RNFS.DocumentDirectoryPath,
    cacheDirectory: RNFS.CachesDirectoryPath,
    getFileUri,
    hasFile: (path) => RNFS.exists(path).catch(throwFileError),
    listFiles: (directory) => listFiles(directory).catch(throwFileError),
    createDirectory: (directory) => RNFS.mkdir(directory).catch(throwFileError),
    readTextFile: (path) => RNFS.readFile(getContentPath(path)).catch(throwFileError),
    writeTextFile: (path, text) => RNFS.writeFile(getContentPath(path), text).catch(throwFileError),
    moveFile: (sourcePath, destinationPath) =>
      moveFile(sourcePath, destinationPath).catch(throwFileError),
    deleteFile: (path) => deleteFile(path).catch(throwFileError),
    async getBundledSoundPath(fileName) {
      return Platform.OS === 'android'
        ? runExclusive(extractSound, fileName).catch(throwFileError)
        : `${RNFS.MainBundlePath}/${SOUND_DIRECTORY_NAME}/${fileName}`;
    },
  };
}
