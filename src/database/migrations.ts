import { AppError } from '@/domain/errors';
import type { Sqlite } from '@/services/sqlite/sqlite';

/**
 * Entry N upgrades the schema from version N to N + 1. A released entry never changes: append one.
 * Dates are Unix times in milliseconds, and booleans are 0 or 1.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE effects (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      isTemplate INTEGER NOT NULL,
      speed REAL NOT NULL,
      pitchSemitones REAL NOT NULL,
      reverbMix INTEGER NOT NULL,
      reverbRoom INTEGER NOT NULL,
      lowpassHz INTEGER,
      radio INTEGER NOT NULL,
      rotationHz REAL NOT NULL,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE tracks (
      id TEXT PRIMARY KEY,
      uri TEXT NOT NULL,
      fileName TEXT NOT NULL,
      title TEXT NOT NULL,
      artist TEXT,
      album TEXT,
      comment TEXT,
      coverUri TEXT,
      durationMs INTEGER NOT NULL,
      fileFormat TEXT NOT NULL,
      sampleRate INTEGER NOT NULL,
      bitsPerSample INTEGER,
      sizeBytes INTEGER NOT NULL,
      audioFingerprint TEXT NOT NULL,
      versionKey TEXT,
      addedAt INTEGER NOT NULL,
      activeEffectId TEXT REFERENCES effects (id) ON DELETE SET NULL,
      balanceL REAL NOT NULL,
      balanceR REAL NOT NULL,
      isMissing INTEGER NOT NULL,
      titleKey TEXT NOT NULL,
      artistKey TEXT NOT NULL,
      albumKey TEXT NOT NULL,
      searchKey TEXT NOT NULL
    )`,
    `CREATE TABLE segments (
      id TEXT PRIMARY KEY,
      trackId TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
      effectId TEXT REFERENCES effects (id) ON DELETE SET NULL,
      isSkip INTEGER NOT NULL,
      startMs INTEGER NOT NULL,
      endMs INTEGER NOT NULL
    )`,
    'CREATE INDEX segmentsByTrack ON segments (trackId)',
    `CREATE TABLE lyrics (
      trackId TEXT PRIMARY KEY REFERENCES tracks (id) ON DELETE CASCADE,
      text TEXT NOT NULL,
      source TEXT NOT NULL,
      offsetMs INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE lyricsDrafts (
      trackId TEXT PRIMARY KEY REFERENCES tracks (id) ON DELETE CASCADE,
      text TEXT NOT NULL
    )`,
    `CREATE TABLE ambientSounds (
      soundId TEXT PRIMARY KEY,
      sizeBytes INTEGER NOT NULL,
      lastUsedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE ambientLayers (
      soundId TEXT PRIMARY KEY,
      volume REAL NOT NULL,
      active INTEGER NOT NULL
    )`,
    `CREATE TABLE ambientMixes (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      layersJson TEXT NOT NULL
    )`,
    `CREATE TABLE exportJobs (
      id TEXT PRIMARY KEY,
      trackId TEXT REFERENCES tracks (id) ON DELETE SET NULL,
      effectId TEXT REFERENCES effects (id) ON DELETE SET NULL,
      format TEXT NOT NULL,
      bitrateKbps INTEGER,
      includeAmbient INTEGER NOT NULL,
      includeBalance INTEGER NOT NULL,
      status TEXT NOT NULL,
      progress REAL NOT NULL,
      fileName TEXT NOT NULL,
      outputUri TEXT,
      error TEXT,
      durationMs INTEGER NOT NULL,
      sizeBytes INTEGER NOT NULL,
      createdAt INTEGER NOT NULL
    )`,
    'CREATE TABLE preferences (id TEXT PRIMARY KEY, json TEXT NOT NULL)',
  ],
];

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(sqlite: Sqlite, migrations = MIGRATIONS): Promise<void> {
  const [row] = await sqlite.query('PRAGMA user_version');
  const storedVersion = Number(row?.user_version);
  const latestVersion = migrations.length;
  if (storedVersion > latestVersion) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `Schema version ${storedVersion} exceeds the latest known version ${latestVersion}`,
    );
  }
  if (storedVersion < latestVersion) {
    const statements = migrations.slice(storedVersion).flat();
    statements.push(`PRAGMA user_version = ${latestVersion}`);
    await sqlite.executeBatch(statements.map((sql) => ({ sql })));
  }
}
