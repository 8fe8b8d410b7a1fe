import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { savePreference, selectPreference } from '@/database/preferenceRepository';
import { settingsSchema, type Settings } from '@/domain/settings';

import type { StoreContext } from './storeContext';

const PREFERENCE_ID = 'settings';

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore({ database }: StoreContext): Promise<SettingsStore> {
  const storedSettings = await selectPreference(database, PREFERENCE_ID, settingsSchema);
  const runExclusive = pLimit(1);

  return createStore<SettingsState>((set, get) => ({
    ...(storedSettings ?? settingsSchema.parse({})),
    updateSettings: (changes) =>
      runExclusive(async () => {
        const settings = settingsSchema.parse({ ...get(), ...changes });
        await savePreference(database, PREFERENCE_ID, settings);
        set(settings);
      }),
  }));
}
