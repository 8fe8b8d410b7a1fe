import { z } from 'zod';

import {
  DEFAULT_MASTER_VOLUME,
  type AmbientLayer,
  type Mix,
  type SavedMix,
} from '@/domain/ambientMix';
import { isKnownSound } from '@/domain/ambientSound';

import type { Database } from './database';
import { parseJsonColumn } from './parseJsonColumn';
import { savePreference, selectPreference } from './preferenceRepository';
import { defineTable } from './table';

const MASTER_VOLUME_ID = 'ambientMasterVolume';

const volumeSchema = z.number().min(0).max(1);
const layersSchema = z.array(z.object({ soundId: z.string(), volume: volumeSchema }));

const ambientLayers = defineTable<AmbientLayer & { active: boolean }>({
  name: 'ambientLayers',
  primaryKey: 'soundId',
  booleanColumns: ['active'],
});

const ambientMixes = defineTable<{ id: string; name: string; layersJson: string }>({
  name: 'ambientMixes',
  primaryKey: 'id',
});

function parseLayers(storedLayers: AmbientLayer[]): AmbientLayer[] {
  return storedLayers
    .filter(({ soundId }) => isKnownSound(soundId))
    .map(({ soundId, volume }) => ({ soundId, volume }));
}

export async function selectCurrentMix(database: Database): Promise<Mix> {
  const [rows, masterVolume] = await Promise.all([
    database.query('SELECT * FROM ambientLayers ORDER BY rowid'),
    selectPreference(database, MASTER_VOLUME_ID, volumeSchema),
  ]);
  const storedLayers = rows.map(ambientLayers.parseRow);
  return {
    layers: parseLayers(storedLayers.filter((layer) => layer.active)),
    inactiveLayers: parseLayers(storedLayers.filter((layer) => !layer.active)),
    masterVolume: masterVolume ?? DEFAULT_MASTER_VOLUME,
  };
}

export async function saveCurrentMix(database: Database, mix: Mix): Promise<void> {
  await database.write([
    { sql: 'DELETE FROM ambientLayers' },
    ...mix.layers.map((layer) => ambientLayers.createInsert({ ...layer, active: true })),
    ...mix.inactiveLayers.map((layer) => ambientLayers.createInsert({ ...layer, active: false })),
  ]);
  await savePreference(database, MASTER_VOLUME_ID, mix.masterVolume);
}

/** Returns the newest mix first. */
export async function selectSavedMixes(database: Database): Promise<SavedMix[]> {
  const rows = await database.query('SELECT * FROM ambientMixes ORDER BY rowid DESC');
  return rows.map(ambientMixes.parseRow).map(({ id, name, layersJson }) => ({
    id,
    name,
    layers: parseLayers(parseJsonColumn(layersJson, layersSchema) ?? []),
  }));
}

export function insertSavedMix(database: Database, { id, name, layers }: SavedMix): Promise<void> {
  const layersJson = JSON.stringify(layers);
  return database.write([ambientMixes.createInsert({ id, name, layersJson })]);
}

export function deleteSavedMix(database: Database, mixId: string): Promise<void> {
  return database.write([ambientMixes.createDelete(mixId)]);
}
