import { countLeadingItems } from './binarySearch';
import type { LyricsLine } from './lyricsParser';

/** One interval between position events, so that a line is never highlighted late. */
const LOOKAHEAD_MS = 50;

export interface LyricsRow {
  timeMs: number;
  text: string;
  /** A translation shares its time with the row above it. */
  kind: 'line' | 'translation' | 'gap' | 'untimed';
}

/** Returns what the Lyrics card shows: `lines` without the gaps that have no effect. */
export function createLyricsRows(lines: LyricsLine[]): LyricsRow[] {
  const rows: LyricsRow[] = [];
  for (const { timeMs, text, isUntimed } of lines) {
    const previousRow = rows.at(-1);
    const hasSameTime = previousRow?.timeMs === timeMs && previousRow.kind !== 'untimed';
    if (isUntimed) {
      rows.push({ timeMs, text, kind: 'untimed' });
    } else if (text === '') {
      if (!hasSameTime && previousRow?.kind !== 'gap') {
        rows.push({ timeMs, text, kind: 'gap' });
      }
    } else if (hasSameTime && previousRow.kind === 'gap') {
      rows[rows.length - 1] = { timeMs, text, kind: 'line' };
    } else {
      rows.push({ timeMs, text, kind: hasSameTime ? 'translation' : 'line' });
    }
  }
  return rows;
}

/** Returns the time of the rows that are current at `positionMs`, or null before the first. */
export function findActiveTimeMs(rows: LyricsRow[], positionMs: number): number | null {
  const startedCount = countLeadingItems(rows, (row) => row.timeMs <= positionMs + LOOKAHEAD_MS);
  return rows[startedCount - 1]?.timeMs ?? null;
}

export function isRowActive(row: LyricsRow, activeTimeMs: number | null): boolean {
  return row.timeMs === activeTimeMs && row.kind !== 'untimed';
}
