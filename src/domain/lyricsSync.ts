import { formatLyrics, LRC_RESOLUTION_MS } from './lyricsFormatter';
import { getPlainLines, parseLyrics, type LyricsLine } from './lyricsParser';
import { createLyricsRows } from './lyricsRows';

const SECTION_LABEL = /^\[[^[\]]*\]$/;

/** A line that takes one tap. */
export interface SyncLine {
  text: string;
  /** They get the same time. */
  translations: string[];
  /** The blank lines and section labels above it, which get no time. */
  precedingLines: string[];
}

export interface SyncTap {
  timeMs: number;
  /** Starts an instrumental gap instead of the next line. */
  isGap: boolean;
}

function splitSyncLines(text: string): { syncLines: SyncLine[]; trailingLines: string[] } {
  const { synced, lines } = parseLyrics(text);
  const rows = synced
    ? createLyricsRows(lines).filter(({ kind }) => kind !== 'gap')
    : getPlainLines(text).map((line) => ({ text: line, kind: 'line' }));
  const syncLines: SyncLine[] = [];
  let precedingLines: string[] = [];
  for (const row of rows) {
    const previousLine = syncLines.at(-1);
    if (row.text.trim() === '' || SECTION_LABEL.test(row.text.trim())) {
      precedingLines.push(row.text);
    } else if (row.kind === 'translation' && previousLine && precedingLines.length === 0) {
      previousLine.translations.push(row.text);
    } else {
      syncLines.push({ text: row.text, translations: [], precedingLines });
      precedingLines = [];
    }
  }
  return { syncLines, trailingLines: precedingLines };
}

export function getSyncLines(text: string): SyncLine[] {
  return splitSyncLines(text).syncLines;
}

/** Keeps times strictly increasing, because lines with one time would be translations. */
export function appendTap(taps: SyncTap[], { timeMs, isGap }: SyncTap): SyncTap[] {
  const lastTap = taps.at(-1);
  const minTimeMs = lastTap ? lastTap.timeMs + LRC_RESOLUTION_MS : 0;
  return [...taps, { timeMs: Math.max(timeMs, minTimeMs), isGap }];
}

function createUntimedLines(texts: string[]): LyricsLine[] {
  return texts.map((text) => ({ timeMs: 0, text, isUntimed: true }));
}

/** Returns `text` as LRC with the times of `taps`. Lines past the last tap are kept, untimed. */
export function applyTaps(text: string, taps: SyncTap[]): string {
  const { syncLines, trailingLines } = splitSyncLines(text);
  const lineGroups: LyricsLine[][] = [];
  let tappedCount = 0;
  for (const { timeMs, isGap } of taps) {
    const syncLine = syncLines[tappedCount];
    if (isGap || !syncLine) {
      lineGroups.push([{ timeMs, text: '' }]);
    } else {
      lineGroups.push(
        createUntimedLines(syncLine.precedingLines),
        [syncLine.text, ...syncLine.translations].map((line) => ({ timeMs, text: line })),
      );
      tappedCount += 1;
    }
  }
  const remainingLines = syncLines
    .slice(tappedCount)
    .flatMap((line) => [...line.precedingLines, line.text, ...line.translations]);
  lineGroups.push(createUntimedLines([...remainingLines, ...trailingLines]));
  return formatLyrics(lineGroups.flat(), parseLyrics(text).headers);
}
