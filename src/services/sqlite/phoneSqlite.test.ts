import { NativeModules } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import initSqlJs from 'sql.js';
import { createPhoneSqlite } from './phoneSqlite';

// The library's own JavaScript runs, on a native module that speaks its protocol to sql.js.

function executeStatement(database, { sql, params }) {
  try {
    const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, params);
    const rows = values.map((row) =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  }
}

async function installNativeModule() {
  const database = new (await initSqlJs()).Database();
  NativeModules.SQLite = {
    open: jest.fn((_options, succeed) => setImmediate(succeed)),
    close: (_options, succeed) => succeed(),
    delete: (_options, succeed) => succeed(),
    // Like the native code, it goes on with a batch after a statement has failed.
    backgroundExecuteSqlBatch: ({ executes }, succeed) =>
      succeed(executes.map((statement) => executeStatement(database, statement))),
  };
}

async function openWithTables() {
  const sqlite = createPhoneSqlite();
  await sqlite.open();
  await sqlite.executeBatch([
    { sql: 'CREATE TABLE track (id TEXT PRIMARY KEY, speed REAL, artist TEXT)' },
    { sql: 'CREATE TABLE segment (track_id TEXT REFERENCES track (id))' },
  ]);
  return sqlite;
}

const INSERT_TRACK = { sql: 'INSERT INTO track VALUES (?, ?, ?)', parameters: ["a'b", 0.8, null] };

describe('createPhoneSqlite', () => {
  beforeEach(installNativeModule);
  // The library keeps a registry of open databases.
  afterEach(() => SQLite.deleteDatabase({ name: 'undertone.db', location: 'default' }));

  it('reads the typed values that it wrote', async () => {
    const sqlite = await openWithTables();

    await sqlite.executeBatch([INSERT_TRACK]);

    await expect(sqlite.query('SELECT * FROM track WHERE id = ?', ["a'b"])).resolves.toEqual([
      { id: "a'b", speed: 0.8, artist: null },
    ]);
  });

  it('rolls a batch back when one statement fails', async () => {
    const sqlite = await openWithTables();

    await expect(sqlite.executeBatch([INSERT_TRACK, INSERT_TRACK])).rejects.toMatchObject({
      code: 'DATABASE_WRITE_FAILED',
    });

    await expect(sqlite.query('SELECT * FROM track')).resolves.toEqual([]);
  });

  it('enforces foreign keys', async () => {
    const sqlite = await openWithTables();

    await expect(
      sqlite.executeBatch([{ sql: "INSERT INTO segment VALUES ('missing')" }]),
    ).rejects.toThrow('FOREIGN KEY');
  });

  it('rejects an invalid query', async () => {
    const sqlite = await openWithTables();

    await expect(sqlite.query('SELECT * FROM missing')).rejects.toThrow('no such table');
  });

  it('rejects a failed open, and can try again', async () => {
    NativeModules.SQLite.open.mockImplementationOnce((_options, _succeed, fail) =>
      setImmediate(fail, 'damaged'),
    );
    const sqlite = createPhoneSqlite();

    await expect(sqlite.open()).rejects.toMatchObject({ code: 'DATABASE_OPEN_FAILED' });

    await sqlite.open();
    await expect(sqlite.query('SELECT 1 AS one')).resolves.toEqual([{ one: 1 }]);
  });
});
