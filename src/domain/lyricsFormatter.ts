import type { LrcHeader, LyricsLine } from './lyricsParser';

export const LRC_RESOLUTION_MS = 10;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as "[03:53.00]", rounded to `LRC_RESOLUTION_MS`. Minutes are unbounded. */
export function formatTimestamp(timeMs: number): string {
  const centiseconds = Math.round(timeMs / LRC_RESOLUTION_MS);
  const minutes = Math.floor(centiseconds / 6000);
  const seconds = Math.floor(centiseconds / 100) % 60;
  return `[${padNumber(minutes)}:${padNumber(seconds)}.${padNumber(centiseconds % 100)}]`;
}

/** Formats as LRC. An offset header is left out, because `timeMs` already includes it. */
export function formatLyrics(lines: LyricsLine[], headers: LrcHeader[] = []): string {
  return [
    ...headers.filter(({ key }) => key !== 'offset').map(({ key, value }) => `[${key}:${value}]`),
    ...lines.map((line) => (line.isUntimed ? line.text : formatTimestamp(line.timeMs) + line.text)),
  ].join('\n');
}
