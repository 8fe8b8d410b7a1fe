import { copyFileSync, existsSync, mkdirSync, rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import pLimit from 'p-limit';

import {
  type CatalogueEntry,
  getRemoteKey,
  mergeEntries,
  readCatalogue,
  writeCatalogue,
} from './catalogue';
import { BUNDLE_DIRECTORY, CATALOGUE_PATH, HOSTING_DIRECTORY, RECORDING_DIRECTORY } from './paths';
import { getSynthesizedFile } from './soundCache';
import { SOUND_DEFINITIONS, type SoundDefinition } from './soundDefinitions';

async function synthesizeEntry(definition: SoundDefinition): Promise<CatalogueEntry> {
  const { id, category, name, duration, isBundled } = definition;
  const sizeBytes = statSync(await getSynthesizedFile(id)).size;
  return {
    id,
    category,
    name,
    remoteKey: getRemoteKey(id),
    sizeBytes,
    durationMs: 1000 * duration,
    isBundled,
  };
}

function getRecordingPath({ remoteKey }: CatalogueEntry): string {
  return path.join(RECORDING_DIRECTORY, remoteKey);
}

/** Writes the catalogue, the bundled files and the files to host. */
export async function buildSounds(): Promise<CatalogueEntry[]> {
  const limitConcurrency = pLimit(availableParallelism());
  const synthesizedEntries = await Promise.all(
    SOUND_DEFINITIONS.map((definition) => limitConcurrency(synthesizeEntry, definition)),
  );
  const recordedEntries = readCatalogue(CATALOGUE_PATH).filter((entry) =>
    existsSync(getRecordingPath(entry)),
  );
  const entries = mergeEntries(synthesizedEntries, recordedEntries);

  for (const directory of [BUNDLE_DIRECTORY, HOSTING_DIRECTORY]) {
    rmSync(directory, { recursive: true, force: true });
    mkdirSync(directory, { recursive: true });
  }
  for (const entry of entries) {
    const sourcePath = recordedEntries.includes(entry)
      ? getRecordingPath(entry)
      : await getSynthesizedFile(entry.id);
    const outputDirectory = entry.isBundled ? BUNDLE_DIRECTORY : HOSTING_DIRECTORY;
    copyFileSync(sourcePath, path.join(outputDirectory, entry.remoteKey));
  }
  writeCatalogue(CATALOGUE_PATH, entries);
  return entries;
}
