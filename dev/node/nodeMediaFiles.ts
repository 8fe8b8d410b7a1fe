import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync, openSync } from 'node:fs';
import { chmod, realpath, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { AppError } from '@/domain/errors';
import type { MediaFiles, PickedFile } from '@/services/mediaFiles/mediaFiles';

import { mapFileErrors } from './fileErrors';

export interface NodeMediaFilesOptions {
  /** False makes `replaceFile` resolve to false, as it does for a content URI. Default: true. */
  hasAtomicRename?: boolean;
}

const WRITE_PERMISSION_BITS = 0o222;

/** Returns `filePath` as a picker would deliver it. */
export function createPickedFile(filePath: string): PickedFile {
  return { uri: pathToFileURL(filePath).href, name: path.basename(filePath) };
}

/** Checks the permission bits explicitly, because the system ignores them for root. */
async function assertWritable(filePath: string): Promise<void> {
  if (((await stat(filePath)).mode & WRITE_PERMISSION_BITS) === 0) {
    throw new AppError('FILE_READ_ONLY', `${filePath} has no write permission`);
  }
}

async function replaceAtomically(filePath: string, replacementPath: string): Promise<void> {
  const targetPath = await realpath(filePath);
  const temporaryPath = path.join(path.dirname(targetPath), `.${randomUUID()}.tmp`);
  const { mode } = await stat(targetPath);
  try {
    const content = createReadStream('', { fd: openSync(replacementPath, 'r') });
    await writeFile(temporaryPath, content, { mode, flush: true });
    // The umask may have cleared some of the bits.
    await chmod(temporaryPath, mode);
    await rename(temporaryPath, targetPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** The user's files, by `file:` URI. Node has no picker, so each one reports a cancellation. */
export function createNodeMediaFiles(options: NodeMediaFilesOptions = {}): MediaFiles {
  return {
    pickAudioFiles: async () => [],
    pickDirectory: async () => null,
    pickTextFile: async () => null,
    retainFile: async (uri) => uri,
    releaseFile: async () => {},
    hasFile: async (uri) => existsSync(fileURLToPath(uri)),
    openFile: mapFileErrors(async (uri, mode) => {
      const filePath = fileURLToPath(uri);
      if (mode === 'write') {
        await assertWritable(filePath);
      }
      return openSync(filePath, mode === 'write' ? 'r+' : 'r');
    }),
    readBytes: mapFileErrors(async (uri, maxByteCount) => {
      const stream = createReadStream(fileURLToPath(uri), { end: maxByteCount - 1 });
      return new Uint8Array(await buffer(stream));
    }),
    replaceFile: mapFileErrors(async (uri, replacementPath) => {
      const filePath = fileURLToPath(uri);
      await assertWritable(filePath);
      if (options.hasAtomicRename === false) {
        return false;
      }
      await replaceAtomically(filePath, replacementPath);
      return true;
    }),
  };
}
