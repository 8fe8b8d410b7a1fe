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
