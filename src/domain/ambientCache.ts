export const CACHE_LIMITS_BYTES = [10e6, 25e6, 50e6, 100e6];

/** A downloaded sound. */
export interface CacheEntry {
  soundId: string;
  sizeBytes: number;
  lastUsedAt: number;
}

export function getTotalBytes(entries: CacheEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
}

/**
 * Returns the entries to delete, least recently used first, for the rest to fit in `limitBytes`.
 * Retained sounds stay even when they alone exceed the limit.
 */
export function selectEvictions(
  entries: CacheEntry[],
  limitBytes: number,
  retainedIds: ReadonlySet<string>,
): CacheEntry[] {
  const candidates = entries
    .filter((entry) => !retainedIds.has(entry.soundId))
    .sort((first, second) => first.lastUsedAt - second.lastUsedAt);
  const evictions: CacheEntry[] = [];
  let totalBytes = getTotalBytes(entries);
  for (const entry of candidates) {
    if (totalBytes <= limitBytes) {
      break;
    }
    evictions.push(entry);
    totalBytes -= entry.sizeBytes;
  }
  return evictions;
}
