import type { Effect } from '@/domain/effect';

import type { Database } from './database';
import { defineTable } from './table';

const effects = defineTable<Effect>({
  name: 'effects',
  primaryKey: 'id',
  booleanColumns: ['isTemplate', 'radio'],
});

/** Returns the oldest effect first. */
export async function selectEffects(database: Database): Promise<Effect[]> {
  const rows = await database.query('SELECT * FROM effects ORDER BY createdAt, rowid');
  return rows.map(effects.parseRow);
}

export function insertEffects(database: Database, newEffects: Effect[]): Promise<void> {
  return database.write(newEffects.map(effects.createInsert));
}

export function updateEffect(
  database: Database,
  effectId: string,
  changes: Partial<Effect>,
): Promise<void> {
  return database.write([effects.createUpdate(effectId, changes)]);
}

/** The foreign keys clear the effect from tracks and segments in the same transaction. */
export function deleteEffect(database: Database, effectId: string): Promise<void> {
  return database.write([effects.createDelete(effectId)]);
}
