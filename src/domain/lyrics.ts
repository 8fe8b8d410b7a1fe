import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { AppError } from './errors';
import { formatCount, joinDetails } from './format';
import { MAX_LYRICS_BYTES } from './limits';
import { getPlainLines, parseLyrics, type ParsedLyrics } from './lyricsParser';

export interface StoredLyrics {
  trackId: string;
  text: string;
  /** 'file' is for lyrics that were imported with the track. */
  source: 'manual' | 'online' | 'file';
  /** Added to the time of every line: a positive offset highlights lines later. */
  offsetMs: number;
  updatedAt: number;
}

export type Lyrics = StoredLyrics & ParsedLyrics;

export function createLyrics(storedLyrics: StoredLyrics): Lyrics {
  return { ...storedLyrics, ...parseLyrics(storedLyrics.text) };
}

export function assertLyricsSize(text: string): void {
  if (utf8fromStringLoose(text).length > MAX_LYRICS_BYTES) {
    throw new AppError('LYRICS_TOO_LARGE', `The text exceeds ${MAX_LYRICS_BYTES} bytes as UTF-8`);
  }
}

export interface LyricsSummary {
  synced: boolean;
  /** The lines that have words, without tags. */
  textLines: string[];
}

export function summarizeLyrics(text: string): LyricsSummary {
  const { synced, lines } = parseLyrics(text);
  const allLines = synced ? lines.map((line) => line.text) : getPlainLines(text);
  return { synced, textLines: allLines.filter((line) => line.trim() !== '') };
}

/** Formats as "Synced · 12 lines". */
export function formatLyricsSummary({ synced, textLines }: LyricsSummary): string {
  return joinDetails(synced ? 'Synced' : 'Not synced', formatCount(textLines.length, 'line'));
}
