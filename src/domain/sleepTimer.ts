export const MINUTE_MS = 60_000;
export const SLEEP_PRESET_MINUTES = [15, 30, 45, 60];
export const MAX_SLEEP_MINUTES = 720;

export type RunningSleepTimer =
  { mode: 'duration'; durationMs: number; expiresAt: number } | { mode: 'endOfTrack' };

/** Returns null unless `text` is a whole number from 1 to `MAX_SLEEP_MINUTES`. */
export function parseSleepMinutes(text: string): number | null {
  const minutes = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return minutes >= 1 && minutes <= MAX_SLEEP_MINUTES ? minutes : null;
}

/** Formats as "28 min", "2 h" or "1 h 5 min", rounded up so that a running timer never reads 0. */
export function formatRemainingTime(remainingMs: number): string {
  const totalMinutes = Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
