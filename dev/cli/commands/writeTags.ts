import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { getEditedTexts, getTagTexts } from '@/domain/tagTexts';
import { writeEditedFile } from '@/features/tags/editedFile';
import type { AudioEngine, TagChanges } from '@/services/audioEngine/audioEngine';
import { withNodeEngine } from '../../engine/withNodeEngine';
import { createNodeMediaFiles, createPickedFile } from '../../node/nodeMediaFiles';
import { getArguments, type RunCommand } from '../command';
import { readJsonFile } from '../readJsonFile';

const textSchema = z
  .string()
  .nullable()
  .transform((text) => text ?? '')
  .optional();

const tagsSchema = z.strictObject({
  title: textSchema,
  artist: textSchema,
  album: textSchema,
  comment: textSchema,
  coverPath: textSchema,
});

/** Node renames atomically and has no library row to update, so this needs no journal or backup. */
async function saveChanges(audioEngine: AudioEngine, filePath: string, changes: TagChanges) {
  const directory = await mkdtemp(path.join(tmpdir(), 'undertone-tags-'));
  const editedPath = path.join(directory, 'edited');
  // Ctrl+C during the replacement would leave a temporary file beside the user's file.
  const ignoreSignal = () => {};
  process.on('SIGINT', ignoreSignal);
  try {
    await writeEditedFile(audioEngine, async () => ({ path: filePath }), editedPath, changes);
    await createNodeMediaFiles().replaceFile(createPickedFile(filePath).uri, editedPath);
  } finally {
    await rm(directory, { recursive: true });
    process.off('SIGINT', ignoreSignal);
  }
}

export const runCommand: RunCommand = async (args) => {
  const [filePath, tagsPath] = getArguments(args, ['FILE', 'TAGS.json']);
  const { coverPath, ...texts } = await readJsonFile(tagsPath, tagsSchema);
  return withNodeEngine(async ({ audioEngine }) => {
    const readMetadata = () => audioEngine.readTags({ path: filePath }, null);
    const editedTexts = getEditedTexts(getTagTexts(await readMetadata()), texts);
    if (coverPath !== undefined || Object.keys(editedTexts).length > 0) {
      await saveChanges(audioEngine, filePath, { ...editedTexts, coverPath });
    }
    return readMetadata();
  });
};
