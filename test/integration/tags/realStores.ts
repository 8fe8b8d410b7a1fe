import { closeSync, openSync, readFileSync, writeSync } from 'node:fs';
import path from 'node:path';

import type { AudioEngine, FileSource, TagChanges } from '@/services/audioEngine/audioEngine';
import { loadCoreStores } from '@/stores/coreStores';
import { loadTagStore } from '@/stores/tagStore';
import { createFakeServices } from '@test/fakes/createFakeServices';

import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import { createNodeMediaFiles } from '../../../dev/node/nodeMediaFiles';
import { createNodeSqlite } from '../../../dev/node/nodeSqlite';

export type SaveMode = 'rename' | 'overwrite' | 'copy';

/** A call of a service that changes the disk. */
export interface WriteStep {
  method: string;
  args: unknown[];
}

const WRITE_METHODS = [
  'copyFile',
  'writeTags',
  'readTags',
  'replaceFile',
  'moveFile',
  'deleteFile',
  'executeBatch',
];

function observeWrites<Service extends object>(
  service: Service,
  onStep: (step: WriteStep) => void,
) {
  const observedMethods = Object.entries(service)
    .filter(([method]) => WRITE_METHODS.includes(method))
    .map(([method, callMethod]) => [
      method,
      async (...args: unknown[]) => {
        // `readTags` writes only when it has a cover directory.
        if (method !== 'readTags' || args[1] !== null) {
          onStep({ method, args });
        }
        return callMethod(...args);
      },
    ]);
  return { ...service, ...Object.fromEntries(observedMethods) } as Service;
}

function openDescriptor(source: FileSource, flags: string): number {
  return 'path' in source ? openSync(source.path, flags) : source.fileDescriptor;
}

/** Performs the first half of a `copyFile` step, as an interrupted copy leaves it. */
export function copyFirstHalf({ args }: WriteStep): void {
  const source = openDescriptor(args[0] as FileSource, 'r');
  const destination = openDescriptor(args[1] as FileSource, 'w');
  const content = readFileSync(source);
  writeSync(destination, content, 0, Math.floor(content.length / 2), 0);
  [source, destination].forEach(closeSync);
}

/** Launches the stores on the real engine, with files and a database in `directory`. */
export async function launchStores(audioEngine: AudioEngine, directory: string, mode: SaveMode) {
  let stepListener: (step: WriteStep) => void = () => {};
  const onStep = (step: WriteStep) => stepListener(step);
  const mediaFiles = createNodeMediaFiles({ hasAtomicRename: mode === 'rename' });
  const core = await loadCoreStores({
    ...createFakeServices(),
    audioEngine: observeWrites(audioEngine, onStep),
    fileSystem: observeWrites(createNodeFileSystem(directory), onStep),
    mediaFiles: observeWrites(mediaFiles, onStep),
    sqlite: observeWrites(createNodeSqlite(path.join(directory, 'library.db')), onStep),
  });
  const tags = await loadTagStore(core);
  return {
    ...core,
    /** Saves the library's only track. `listener` runs before each step, and may throw. */
    async saveTrack(changes: TagChanges, listener = stepListener) {
      const trackId = core.library.getState().tracks[0]?.id ?? '';
      stepListener = listener;
      await (mode === 'copy' ? tags.saveEditedCopy : tags.saveTags)(trackId, changes);
    },
  };
}
