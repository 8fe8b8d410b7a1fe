import type { MediaFiles, PickedDirectoryFile, PickedFile } from '@/services/mediaFiles/mediaFiles';

import { encodeFakeAudio, type FakeAudio } from './fakeAudioFile';
import type { FakeDisk } from './fakeDisk';

/** The user's files. Each is stored on `disk` under its URI. */
export function createFakeMediaFiles(disk: FakeDisk) {
  const controls = {
    /** What each picker resolves to. The initial values mean that the user cancels. */
    pickedAudioFiles: [] as PickedFile[],
    pickedDirectory: null as PickedDirectoryFile[] | null,
    pickedTextFile: null as PickedFile | null,
    canRetainFiles: true,
    /** False makes `replaceFile` resolve to false, as it does for a content URI. */
    hasAtomicRename: true,
    retainedUris: new Set<string>(),
  };

  /** `relativePath` may have directories, as in "Album/cover.jpg". */
  function addFile(relativePath: string, content: Uint8Array | string): PickedDirectoryFile {
    const uri = `content://media/${relativePath}`;
    const separatorIndex = relativePath.lastIndexOf('/');
    disk.writeFile(uri, content);
    return {
      uri,
      name: relativePath.slice(separatorIndex + 1),
      directoryPath: relativePath.slice(0, Math.max(separatorIndex, 0)),
    };
  }

  const service: MediaFiles = {
    pickAudioFiles: async () => controls.pickedAudioFiles,
    pickDirectory: async () => controls.pickedDirectory,
    pickTextFile: async () => controls.pickedTextFile,
    async retainFile(uri) {
      if (!controls.canRetainFiles) {
        return null;
      }
      controls.retainedUris.add(uri);
      return uri;
    },
    async releaseFile(uri) {
      controls.retainedUris.delete(uri);
    },
    async openFile(uri, mode) {
      if (mode === 'write') {
        disk.assertWritable(uri);
      }
      return disk.openDescriptor(uri);
    },
    hasFile: async (uri) => disk.hasFile(uri),
    readBytes: async (uri, maxByteCount) => disk.readFile(uri).slice(0, maxByteCount),
    async replaceFile(uri, replacementPath) {
      disk.assertWritable(uri);
      if (controls.hasAtomicRename) {
        disk.writeFile(uri, disk.readFile(replacementPath));
      }
      return controls.hasAtomicRename;
    },
  };

  return Object.assign(controls, service, {
    addFile,
    /** Files with different paths have different audio, unless `audioFingerprint` is given. */
    addAudioFile: (relativePath: string, audio: Partial<FakeAudio> = {}) =>
      addFile(relativePath, encodeFakeAudio({ audioFingerprint: relativePath, ...audio })),
    makeMissing: disk.deleteFile,
    makeReadOnly: disk.makeReadOnly,
  });
}
