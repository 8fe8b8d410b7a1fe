import { existsSync, mkdirSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileEntry, FileSystem } from '@/services/fileSystem/fileSystem';

import { mapFileErrors } from './fileErrors';

export const BUNDLED_SOUND_DIRECTORY = path.resolve(__dirname, '../../src/assets/sounds');

async function listFiles(directory: string): Promise<FileEntry[]> {
  if (!existsSync(directory)) {
    return [];
  }
  const entries = await readdir(directory, { withFileTypes: true });
  return Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map(async ({ name }) => ({
        name,
        sizeBytes: (await stat(path.join(directory, name))).size,
      })),
  );
}

/** Creates `documents` and `cache` in `rootDirectory` for the files that the app owns. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const documentDirectory = path.resolve(rootDirectory, 'documents');
  const cacheDirectory = path.resolve(rootDirectory, 'cache');
  mkdirSync(documentDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  return {
    documentDirectory,
    cacheDirectory,
    getFileUri: (filePath) => pathToFileURL(filePath).href,
    hasFile: async (filePath) => existsSync(filePath),
    listFiles: mapFileErrors(listFiles),
    createDirectory: mapFileErrors(async (directory) => {
      await mkdir(directory, { recursive: true });
    }),
    readTextFile: mapFileErrors((filePath) => readFile(filePath, 'utf8')),
    writeTextFile: mapFileErrors((filePath, text) => writeFile(filePath, text)),
    moveFile: mapFileErrors(rename),
    deleteFile: mapFileErrors((filePath) => rm(filePath, { force: true })),
    getBundledSoundPath: async (fileName) => path.join(BUNDLED_SOUND_DIRECTORY, fileName),
  };
}
