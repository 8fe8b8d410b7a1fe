import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';

dayjs.extend(durationPlugin);

// Hermes builds a native formatter for every `toLocaleString` call.
const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Formats as "3:07", or as "1:03:07" from one hour. Fractions of a second are dropped. */
export function formatDuration(durationMs: number): string {
  const duration = dayjs.duration(Math.floor(durationMs));
  const hourCount = Math.floor(duration.asHours());
  return hourCount > 0 ? `${hourCount}:${duration.format('mm:ss')}` : duration.format('m:ss');
}

/** Formats as "1 track" or "1,200 tracks". */
export function formatCount(count: number, singularNoun: string): string {
  return `${COUNT_FORMAT.format(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatSpeed(speed: number): string {
  return `${speed.toFixed(2)}×`;
}

/** Uses decimal units, as both phone platforms do. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 1e9) {
    return `${Number((sizeBytes / 1e9).toFixed(2))} GB`;
  }
  if (sizeBytes >= 1e6) {
    return `${Number((sizeBytes / 1e6).toFixed(1))} MB`;
  }
  return `${Math.ceil(sizeBytes / 1e3)} KB`;
}

/** Joins the parts that are present, as in "Artist · Album". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
