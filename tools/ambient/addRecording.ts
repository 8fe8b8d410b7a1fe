import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import {
  type CatalogueEntry,
  CATEGORIES,
  getRemoteKey,
  mergeEntries,
  readCatalogue,
  writeCatalogue,
} from './catalogue';
import { SAMPLE_RATE } from './kit/signal';
import { createRecordingLoop, MAX_RECORDING_SECONDS } from './mastering/createRecordingLoop';
import { encodeLoop } from './mastering/encodeLoop';
import { decodeFile } from './mastering/ffmpeg';
import { masterLoop } from './mastering/masterLoop';

/** Longer names do not fit a tile of the mixer. */
export const MAX_NAME_LENGTH = 14;

const optionsSchema = z.object({
  recording: z.string(),
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected lowercase words joined by hyphens'),
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  category: z.enum(CATEGORIES),
});

/**
 * Masters the file `options.recording` into `recordingDirectory` and writes its catalogue entry.
 * A recording that has the id of an existing sound replaces that sound.
 */
export function addRecording(
  options: unknown,
  recordingDirectory: string,
  cataloguePath: string,
): CatalogueEntry {
  const result = optionsSchema.safeParse(options);
  if (!result.success) {
    throw new TypeError(z.prettifyError(result.error));
  }
  const { recording, id, name, category } = result.data;
  const loop = masterLoop(createRecordingLoop(decodeFile(recording, MAX_RECORDING_SECONDS)));
  const file = encodeLoop(loop);

  const entries = readCatalogue(cataloguePath);
  const entry = {
    id,
    category,
    name,
    remoteKey: getRemoteKey(id),
    sizeBytes: file.length,
    durationMs: (1000 * loop[0].length) / SAMPLE_RATE,
    isBundled: entries.some((existingEntry) => existingEntry.id === id && existingEntry.isBundled),
  };
  mkdirSync(recordingDirectory, { recursive: true });
  writeFileSync(path.join(recordingDirectory, entry.remoteKey), file);
  writeCatalogue(cataloguePath, mergeEntries(entries, [entry]));
  return entry;
}
