import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { Sqlite } from '@/services/sqlite/sqlite';
import { createSqlJsSqlite } from '@test/fakes/sqlJsSqlite';

/** A real SQLite that atomically rewrites the file at `databasePath` after each commit. */
export function createNodeSqlite(databasePath: string): Sqlite {
  return createSqlJsSqlite({
    load: () => (existsSync(databasePath) ? readFileSync(databasePath) : null),
    save(bytes) {
      writeFileSync(`${databasePath}.tmp`, bytes);
      renameSync(`${databasePath}.tmp`, databasePath);
    },
  });
}
