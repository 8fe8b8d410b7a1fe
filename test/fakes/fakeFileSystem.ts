import type { FileSystem } from '@/services/fileSystem/fileSystem';

import { encodeFakeAudio } from './fakeAudioFile';
import type { FakeDisk } from './fakeDisk';

export const FAKE_CACHE_DIRECTORY = '/app/cache';

export function createFakeFileSystem(disk: FakeDisk): FileSystem {
  return {
    documentDirectory: '/app/documents',
    cacheDirectory: FAKE_CACHE_DIRECTORY,
    getFileUri: (path) => `file://${path}`,
    hasFile: async (path) => disk.hasFile(path),
    listFiles: async (directory) =>
      disk
        .listPaths()
        .filter((path) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map((path) => ({
          name: path.slice(directory.length + 1),
          sizeBytes: disk.readFile(path).length,
        })),
    // The fake disk has no directory entries.
    createDirectory: async () => {},
    readTextFile: async (path) => disk.readText(path),
    writeTextFile: async (path, text) => disk.writeFile(path, text),
    moveFile: async (sourcePath, destinationPath) => disk.moveFile(sourcePath, destinationPath),
    deleteFile: async (path) => disk.deleteFile(path),
    async getBundledSoundPath(fileName) {
      const path = `/app/bundle/${fileName}`;
      if (!disk.hasFile(path)) {
        disk.writeFile(path, encodeFakeAudio({ fileFormat: 'opus', audioFingerprint: fileName }));
      }
      return path;
    },
  };
}
