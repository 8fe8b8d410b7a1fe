import type { SqlRow, SqlStatement, SqlValue } from '@/services/sqlite/sqlite';

type Column<Entity> = keyof Entity & string;

interface TableDefinition<Entity> {
  name: string;
  primaryKey: Column<Entity>;
  booleanColumns?: Column<Entity>[];
}

/** Builds the statements for a table whose columns are named after the entity's properties. */
export interface Table<Entity> {
  parseRow(row: SqlRow): Entity;
  createInsert(entity: Entity): SqlStatement;
  /** Only for tables that no foreign key refers to, since REPLACE deletes the old row. */
  createReplace(entity: Entity): SqlStatement;
  createUpdate(key: string, changes: Partial<Entity>): SqlStatement;
  createDelete(key: string): SqlStatement;
}

function getParameters(values: object): SqlValue[] {
  return Object.values(values).map((value: SqlValue | boolean) =>
    typeof value === 'boolean' ? Number(value) : value,
  );
}

export function defineTable<Entity extends object>({
  name,
  primaryKey,
  booleanColumns = [],
}: TableDefinition<Entity>): Table<Entity> {
  function createRowStatement(command: string, entity: Entity): SqlStatement {
    const columns = Object.keys(entity);
    const placeholders = columns.map(() => '?');
    return {
      sql: `${command} INTO ${name} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
      parameters: getParameters(entity),
    };
  }

  return {
    parseRow(row) {
      const entity: Record<string, SqlValue | boolean> = { ...row };
      for (const column of booleanColumns) {
        entity[column] = row[column] === 1;
      }
      return entity as Entity;
    },
    createInsert: (entity) => createRowStatement('INSERT', entity),
    createReplace: (entity) => createRowStatement('INSERT OR REPLACE', entity),
    createUpdate(key, changes) {
      const assignments = Object.keys(changes).map((column) => `${column} = ?`);
      return {
        sql: `UPDATE ${name} SET ${assignments.join(', ')} WHERE ${primaryKey} = ?`,
        parameters: [...getParameters(changes), key],
      };
    },
    createDelete: (key) => ({
      sql: `DELETE FROM ${name} WHERE ${primaryKey} = ?`,
      parameters: [key],
    }),
  };
}
