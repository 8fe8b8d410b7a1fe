export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** A connection to the app's database. SQL must be valid in SQLite 3.22 (Android API 28). */
export interface Sqlite {
  /** Opens or creates the database with foreign keys on. Never deletes a damaged file. */
  open(): Promise<void>;
  /** Android binds the parameters of a query as text, hence the type. */
  query(sql: string, parameters?: string[]): Promise<SqlRow[]>;
  /**
   * Runs the statements in one transaction, and rolls all of them back when one fails. One with
   * parameters must start with INSERT, UPDATE or DELETE: for any other, Android binds null as ''.
   */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
