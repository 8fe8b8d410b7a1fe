import { parseLyrics } from '@/domain/lyricsParser';
import { readLyricsFile } from '@/features/lyrics/readLyricsFile';
import { createNodeMediaFiles, createPickedFile } from '../../node/nodeMediaFiles';
import { getArguments, type RunCommand } from '../command';

export const runCommand: RunCommand = async (args) => {
  const [path] = getArguments(args, ['FILE']);
  const text = await readLyricsFile(createNodeMediaFiles(), createPickedFile(path).uri);
  const { synced, lines } = parseLyrics(text);
  return { synced, text, lines };
};
