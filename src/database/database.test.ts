import { createFakeSqlite } from '@test/fakes/fakeSqlite';

import { openDatabase } from './database';
import { migrateDatabase, MIGRATIONS } from './migrations';

async function openSqlite() {
  const sqlite = createFakeSqlite();
  await sqlite.open();
  return sqlite;
}

describe('migrateDatabase', () => {
  const firstMigration = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('kept')"];

  it('applies only the pending migrations', async () => {
    const sqlite = await openSqlite();
    await migrateDatabase(sqlite, [firstMigration]);
    await migrateDatabase(sqlite, [firstMigration, ['ALTER TABLE items ADD rank INTEGER']]);
    expect(await sqlite.query('SELECT * FROM items')).toEqual([{ name: 'kept', rank: null }]);
  });

  it('rolls back the data and the version when a statement fails', async () => {
    const sqlite = await openSqlite();
    await migrateDatabase(sqlite, [firstMigration]);
    const failingMigration = ['DELETE FROM items', 'INVALID STATEMENT'];
    await expect(migrateDatabase(sqlite, [firstMigration, failingMigration])).rejects.toThrow();
    expect(await sqlite.query('SELECT * FROM items')).toEqual([{ name: 'kept' }]);
    expect(await sqlite.query('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  });
});

describe('openDatabase', () => {
  it('refuses a database from a newer version', async () => {
    const sqlite = await openSqlite();
    await sqlite.executeBatch([{ sql: `PRAGMA user_version = ${MIGRATIONS.length + 1}` }]);
    await expect(openDatabase(sqlite)).rejects.toMatchObject({ code: 'DATABASE_TOO_NEW' });
  });

  it('enforces foreign keys', async () => {
    const database = await openDatabase(createFakeSqlite());
    const sql = "INSERT INTO segments VALUES ('id', 'unknown-track', NULL, 1, 0, 1000)";
    await expect(database.write([{ sql }])).rejects.toMatchObject({
      code: 'DATABASE_WRITE_FAILED',
    });
  });
});
