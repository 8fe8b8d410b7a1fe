import { AppError } from '@/domain/errors';
import type { SqlStatement } from '@/services/sqlite/sqlite';

import { createSqlJsSqlite } from './sqlJsSqlite';

/** A real SQLite in memory that can be made to fail. Its data survives another `open`. */
export function createFakeSqlite() {
  const sqlite = createSqlJsSqlite();
  const fake = {
    shouldFailOpen: false,
    shouldFailWrites: false,
    query: sqlite.query,
    async open(): Promise<void> {
      if (fake.shouldFailOpen) {
        throw new AppError('DATABASE_OPEN_FAILED', 'shouldFailOpen is set');
      }
      await sqlite.open();
    },
    async executeBatch(statements: SqlStatement[]): Promise<void> {
      if (fake.shouldFailWrites) {
        throw new AppError('DATABASE_WRITE_FAILED', 'shouldFailWrites is set');
      }
      await sqlite.executeBatch(statements);
    },
  };
  return fake;
}
