import { formatDuration } from './format';

const TIMECODE_PATTERN = /^(\d+(?::[0-5]?\d){0,2})(?:[.,](\d{0,3}))?$/;

/** Formats as "1:03.5", with `minDigitCount` to 3 decimals: as many as the time needs. */
export function formatTimecode(timeMs: number, minDigitCount = 1): string {
  const decimals = String(Math.floor(timeMs) % 1000)
    .padStart(3, '0')
    .replace(/0+$/, '')
    .padEnd(minDigitCount, '0');
  return decimals === '' ? formatDuration(timeMs) : `${formatDuration(timeMs)}.${decimals}`;
}

/** Formats as "52.5 s", or as "2:30" from one minute. */
export function formatLength(lengthMs: number): string {
  return lengthMs < 60_000 ? `${lengthMs / 1000} s` : formatTimecode(lengthMs, 0);
}

/** Parses seconds, "m:ss" or "h:mm:ss", each with up to 3 decimals. Returns null for other text. */
export function parseTimecode(text: string): number | null {
  const [, clockText, decimals = ''] = TIMECODE_PATTERN.exec(text.trim()) ?? [];
  if (clockText === undefined) {
    return null;
  }
  const seconds = clockText.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  const timeMs = seconds * 1000 + Number(decimals.padEnd(3, '0'));
  return Number.isSafeInteger(timeMs) ? timeMs : null;
}
