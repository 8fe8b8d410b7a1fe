import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import { AppError, getErrorDetail } from '@/domain/errors';
import type { Sqlite, SqlRow, SqlStatement, SqlValue } from '@/services/sqlite/sqlite';

export interface DatabaseStorage {
  load(): Uint8Array | null;
  /** Called after each commit. */
  save(bytes: Uint8Array): void;
}

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

/** Like react-native-sqlite-storage on Android, which keeps types for only three commands. */
function getBoundValues({ sql, parameters = [] }: SqlStatement): SqlValue[] {
  const keepsTypes = /^\s*(insert|update|delete)\s/i.test(sql);
  return keepsTypes ? parameters : parameters.map((value) => String(value ?? ''));
}

/** A real SQLite in memory, which `storage` can persist. */
export function createSqlJsSqlite(storage?: DatabaseStorage): Sqlite {
  let database: Database | undefined;

  function getDatabase(): Database {
    if (!database) {
      throw new AppError('INTERNAL', 'The database is not open');
    }
    return database;
  }

  return {
    async open() {
      const sqlJs = await (sqlJsPromise ??= initSqlJs());
      database ??= new sqlJs.Database(storage?.load());
      try {
        // Reading the schema detects a damaged file.
        database.run('PRAGMA foreign_keys = ON; SELECT count(*) FROM sqlite_master');
      } catch (error) {
        throw new AppError('DATABASE_OPEN_FAILED', getErrorDetail(error));
      }
    },

    async query(sql, parameters) {
      const statement = getDatabase().prepare(sql, parameters);
      try {
        const rows: SqlRow[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as SqlRow);
        }
        return rows;
      } finally {
        statement.free();
      }
    },

    async executeBatch(statements) {
      const connection = getDatabase();
      connection.run('BEGIN');
      try {
        // With parameters, sql.js runs only the first statement of `sql`, as the phone does.
        statements.forEach((statement) => connection.run(statement.sql, getBoundValues(statement)));
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw new AppError('DATABASE_WRITE_FAILED', getErrorDetail(error));
      }
      if (storage) {
        storage.save(connection.export());
        // `export` reopens the connection, which resets its pragmas.
        connection.run('PRAGMA foreign_keys = ON');
      }
    },
  };
}
