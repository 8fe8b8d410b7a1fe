import type { SqlStatement } from '@/services/sqlite/sqlite';

import { defineTable } from './table';

interface LyricsRow {
  trackId: string;
  text: string;
  source: 'manual' | 'online' | 'file';
  offsetMs: number;
  updatedAt: number;
}

const lyrics = defineTable<LyricsRow>({ name: 'lyrics', primaryKey: 'trackId' });

export function createImportedLyricsInsert(trackId: string, text: string): SqlStatement {
  return lyrics.createInsert({ trackId, text, source: 'file', offsetMs: 0, updatedAt: Date.now() });
}
