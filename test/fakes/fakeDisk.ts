import { AppError } from '@/domain/errors';
import type { FileSource } from '@/services/audioEngine/audioEngine';

export type FakeDisk = ReturnType<typeof createFakeDisk>;

/** The in-memory storage that the fake engine, `FileSystem` and `MediaFiles` share. */
export function createFakeDisk() {
  const files = new Map<string, Uint8Array>();
  const readOnlyPaths = new Set<string>();
  const descriptorPaths = new Map<number, string>();
  let nextDescriptor = 3;

  const disk = {
    /** Makes every write fail with DISK_FULL. */
    isFull: false,

    hasFile: (path: string) => files.has(path),
    listPaths: () => [...files.keys()],
    /** The number of descriptors that were opened and not yet handed to the engine. */
    getOpenDescriptorCount: () => descriptorPaths.size,

    readFile(path: string): Uint8Array {
      const content = files.get(path);
      if (!content) {
        throw new AppError('FILE_NOT_FOUND', `No file at ${path}`);
      }
      return content;
    },

    readText: (path: string): string => new TextDecoder().decode(disk.readFile(path)),

    writeFile(path: string, content: Uint8Array | string): void {
      disk.assertWritable(path);
      if (disk.isFull) {
        throw new AppError('DISK_FULL', `No space left to write ${path}`);
      }
      files.set(path, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    },

    moveFile(sourcePath: string, destinationPath: string): void {
      const content = disk.readFile(sourcePath);
      files.delete(sourcePath);
      files.set(destinationPath, content);
    },

    deleteFile(path: string): void {
      files.delete(path);
    },

    makeReadOnly(path: string): void {
      readOnlyPaths.add(path);
    },

    assertWritable(path: string): void {
      if (readOnlyPaths.has(path)) {
        throw new AppError('FILE_READ_ONLY', `${path} is read-only`);
      }
    },

    openDescriptor(path: string): number {
      disk.readFile(path);
      descriptorPaths.set(nextDescriptor, path);
      return nextDescriptor++;
    },

    /** Returns the path of `source` and closes its descriptor, as the engine does. */
    consumeSource(source: FileSource): string {
      if ('path' in source) {
        return source.path;
      }
      const path = descriptorPaths.get(source.fileDescriptor);
      if (path === undefined) {
        throw new AppError('IO_FAILED', `File descriptor ${source.fileDescriptor} is not open`);
      }
      descriptorPaths.delete(source.fileDescriptor);
      return path;
    },
  };
  return disk;
}
