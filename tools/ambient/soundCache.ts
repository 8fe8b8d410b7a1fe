import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { getRemoteKey, readCatalogue } from './catalogue';
import {
  BUNDLE_DIRECTORY,
  CACHE_DIRECTORY,
  CATALOGUE_PATH,
  RECORDING_DIRECTORY,
  TOOL_DIRECTORY,
} from './paths';

/** A digest of the TypeScript files below `directory`, tests aside. */
export function hashSources(directory: string): string {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
    if (fileName.endsWith('.ts') && !fileName.endsWith('.test.ts')) {
      hash.update(readFileSync(path.join(directory, fileName)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

/**
 * Resolves to the path of the synthesized sound `id`, which is cached until the tool's sources
 * change. Synthesis runs in a child process, so it does not block the caller's event loop.
 */
export async function getSynthesizedFile(id: string): Promise<string> {
  const filePath = path.join(CACHE_DIRECTORY, hashSources(TOOL_DIRECTORY), getRemoteKey(id));
  if (!existsSync(filePath)) {
    await mkdir(path.dirname(filePath), { recursive: true });
    // The rename keeps concurrent callers from reading a partial file.
    const temporaryPath = `${filePath}.${randomUUID()}`;
    const args = ['--import', 'tsx', 'synthesisWorker.ts', id, temporaryPath];
    await promisify(execFile)(process.execPath, args, { cwd: TOOL_DIRECTORY });
    await rename(temporaryPath, filePath);
  }
  return filePath;
}

/** Resolves to the path of a catalogue entry's file, and synthesizes that file if necessary. */
export async function getSoundFile(remoteKey: string): Promise<string> {
  const entry = readCatalogue(CATALOGUE_PATH).find((entry) => entry.remoteKey === remoteKey);
  if (!entry) {
    throw new RangeError(`remoteKey "${remoteKey}" is not in the ambient catalogue.`);
  }
  const committedPath = path.join(
    entry.isBundled ? BUNDLE_DIRECTORY : RECORDING_DIRECTORY,
    remoteKey,
  );
  return existsSync(committedPath) ? committedPath : getSynthesizedFile(entry.id);
}
