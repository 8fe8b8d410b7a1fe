import type { Segment } from '@/domain/segment';

import type { Database } from './database';
import { defineTable } from './table';

const segments = defineTable<Segment>({
  name: 'segments',
  primaryKey: 'id',
  booleanColumns: ['isSkip'],
});

/** Returns the segments of all tracks in time order. */
export async function selectSegments(database: Database): Promise<Segment[]> {
  const rows = await database.query('SELECT * FROM segments ORDER BY startMs');
  return rows.map(segments.parseRow);
}

export function replaceSegment(database: Database, segment: Segment): Promise<void> {
  return database.write([segments.createReplace(segment)]);
}

export function deleteSegment(database: Database, segmentId: string): Promise<void> {
  return database.write([segments.createDelete(segmentId)]);
}
