import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';
import { AppError, type ErrorCode } from '@/domain/errors';
import { convertNativeError } from '../phoneErrors';
import type { Sqlite, SqlValue } from './sqlite';

/** The library's type declarations omit `sqlBatch`. */
interface BatchDatabase extends SQLiteDatabase {
  sqlBatch(statements: [sql: string, parameters: SqlValue[]][]): Promise<unknown>;
}

function createErrorHandler(code: ErrorCode): (error: unknown) => never {
  return (error) => {
    throw convertNativeError(error, code);
  };
}

async function openDatabase(): Promise<BatchDatabase> {
  SQLite.enablePromise(true);
  // The library's own promise resolves at once; only the callbacks report how the open ended.
  const database = await new Promise<SQLiteDatabase>((resolve, reject) => {
    // On iOS the 'default' location is excluded from backups.
    SQLite.openDatabase({ name: 'undertone.db', location: 'default' }, resolve, reject);
  });
  await database.executeSql('PRAGMA foreign_keys = ON');
  return database as BatchDatabase;
}

export function createPhoneSqlite(): Sqlite {
  let database: BatchDatabase | null = null;

  function getDatabase(): BatchDatabase {
    if (database === null) {
      throw new AppError('INTERNAL', 'The database is used before open() has resolved.');
    }
    return database;
  }

  return {
    async open() {
      database ??= await openDatabase().catch(createErrorHandler('DATABASE_OPEN_FAILED'));
    },
    async query(sql, parameters = []) {
      const [result] = await getDatabase()
        .executeSql(sql, parameters)
        .catch(createErrorHandler('IO_FAILED'));
      return result.rows.raw();
    },
    async executeBatch(statements) {
      await getDatabase()
        .sqlBatch(statements.map(({ sql, parameters = [] }) => [sql, parameters]))
        .catch(createErrorHandler('DATABASE_WRITE_FAILED'));
    },
  };
}
