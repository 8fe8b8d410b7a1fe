import type { ZodType } from 'zod';

import type { Database } from './database';
import { parseJsonColumn } from './parseJsonColumn';
import { defineTable } from './table';

const preferences = defineTable<{ id: string; json: string }>({
  name: 'preferences',
  primaryKey: 'id',
});

/** Resolves to null when the value has never been saved or does not match `schema`. */
export async function selectPreference<Value>(
  database: Database,
  id: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const [row] = await database.query('SELECT * FROM preferences WHERE id = ?', [id]);
  return row ? parseJsonColumn(preferences.parseRow(row).json, schema) : null;
}

export function savePreference(database: Database, id: string, value: unknown): Promise<void> {
  return database.write([preferences.createReplace({ id, json: JSON.stringify(value) })]);
}
