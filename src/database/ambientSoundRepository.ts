import type { CacheEntry } from '@/domain/ambientCache';

import type { Database } from './database';
import { defineTable } from './table';

/** Only a complete download has a row; the rest of a sound's fields are in the catalogue. */
const ambientSounds = defineTable<CacheEntry>({ name: 'ambientSounds', primaryKey: 'soundId' });

export async function selectCacheEntries(database: Database): Promise<CacheEntry[]> {
  const rows = await database.query('SELECT * FROM ambientSounds');
  return rows.map(ambientSounds.parseRow);
}

export function saveCacheEntry(database: Database, entry: CacheEntry): Promise<void> {
  return database.write([ambientSounds.createReplace(entry)]);
}

export function deleteCacheEntries(database: Database, soundIds: string[]): Promise<void> {
  return database.write(soundIds.map(ambientSounds.createDelete));
}
