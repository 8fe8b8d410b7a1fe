import type { StoredLyrics } from '@/domain/lyrics';
import type { SqlStatement } from '@/services/sqlite/sqlite';

import type { Database } from './database';
import { defineTable } from './table';

const lyrics = defineTable<StoredLyrics>({ name: 'lyrics', primaryKey: 'trackId' });
const drafts = defineTable<{ trackId: string; text: string }>({
  name: 'lyricsDrafts',
  primaryKey: 'trackId',
});

export function createImportedLyricsInsert(trackId: string, text: string): SqlStatement {
  return lyrics.createInsert({ trackId, text, source: 'file', offsetMs: 0, updatedAt: Date.now() });
}

export async function selectLyrics(
  database: Database,
  trackId: string,
): Promise<StoredLyrics | null> {
  const [row] = await database.query('SELECT * FROM lyrics WHERE trackId = ?', [trackId]);
  return row ? lyrics.parseRow(row) : null;
}

export function replaceLyrics(database: Database, storedLyrics: StoredLyrics): Promise<void> {
  return database.write([lyrics.createReplace(storedLyrics)]);
}

export function updateOffset(database: Database, trackId: string, offsetMs: number): Promise<void> {
  return database.write([lyrics.createUpdate(trackId, { offsetMs })]);
}

export function deleteLyrics(database: Database, trackId: string): Promise<void> {
  return database.write([lyrics.createDelete(trackId)]);
}

export async function selectDraft(database: Database, trackId: string): Promise<string | null> {
  const [row] = await database.query('SELECT * FROM lyricsDrafts WHERE trackId = ?', [trackId]);
  return row ? drafts.parseRow(row).text : null;
}

export function replaceDraft(database: Database, trackId: string, text: string): Promise<void> {
  return database.write([drafts.createReplace({ trackId, text })]);
}

export function deleteDraft(database: Database, trackId: string): Promise<void> {
  return database.write([drafts.createDelete(trackId)]);
}
