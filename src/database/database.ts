import { AppError, getErrorCode, getErrorDetail } from '@/domain/errors';
import type { Sqlite, SqlStatement } from '@/services/sqlite/sqlite';

import { migrateDatabase } from './migrations';

export interface Database {
  query: Sqlite['query'];
  /** Runs the statements in one transaction. Rejects with DATABASE_WRITE_FAILED. */
  write(statements: SqlStatement[]): Promise<void>;
}

/** Opens and migrates the database. A failure leaves the file as it was. */
export async function openDatabase(sqlite: Sqlite): Promise<Database> {
  try {
    await sqlite.open();
    await migrateDatabase(sqlite);
  } catch (error) {
    const isTooNew = getErrorCode(error) === 'DATABASE_TOO_NEW';
    throw isTooNew ? error : new AppError('DATABASE_OPEN_FAILED', getErrorDetail(error));
  }

  return {
    query: (sql, parameters) => sqlite.query(sql, parameters),
    async write(statements) {
      if (statements.length === 0) {
        return;
      }
      try {
        await sqlite.executeBatch(statements);
      } catch (error) {
        throw new AppError('DATABASE_WRITE_FAILED', getErrorDetail(error));
      }
    },
  };
}
