import type { Track } from '@/domain/track';
import type { TrackSortOrder } from '@/domain/trackSearch';

import type { Database } from './database';
import { createImportedLyricsInsert } from './lyricsRepository';
import { defineTable } from './table';

export interface ImportedTrack {
  track: Track;
  lyricsText: string | null;
}

const tracks = defineTable<Track>({
  name: 'tracks',
  primaryKey: 'id',
  booleanColumns: ['isMissing'],
});

/** Matches the comparators of `sortTracks`. */
const ORDER_CLAUSES: Record<TrackSortOrder, string> = {
  recent: 'addedAt DESC, titleKey',
  title: 'titleKey',
  artist: 'artistKey, albumKey, titleKey',
  album: 'albumKey, titleKey',
  duration: 'durationMs, titleKey',
};

export async function selectTracks(
  database: Database,
  order: TrackSortOrder,
  maxRowCount?: number,
): Promise<Track[]> {
  const limitClause = maxRowCount === undefined ? '' : `LIMIT ${maxRowCount}`;
  const rows = await database.query(
    `SELECT * FROM tracks ORDER BY ${ORDER_CLAUSES[order]} ${limitClause}`,
  );
  return rows.map(tracks.parseRow);
}

export function insertTracks(database: Database, importedTracks: ImportedTrack[]): Promise<void> {
  return database.write(
    importedTracks.flatMap(({ track, lyricsText }) => [
      tracks.createInsert(track),
      ...(lyricsText === null ? [] : [createImportedLyricsInsert(track.id, lyricsText)]),
    ]),
  );
}

export function updateTrack(
  database: Database,
  trackId: string,
  changes: Partial<Track>,
): Promise<void> {
  return database.write([tracks.createUpdate(trackId, changes)]);
}

/** Also deletes the track's segments and lyrics. */
export function deleteTrack(database: Database, trackId: string): Promise<void> {
  return database.write([tracks.createDelete(trackId)]);
}
