import { createStore, type StoreApi } from 'zustand/vanilla';

import bundledTemplates from '@/assets/effectTemplates.json';
import * as repository from '@/database/effectRepository';
import type { Effect } from '@/domain/effect';

import type { StoreContext } from './storeContext';

const TEMPLATES: Effect[] = bundledTemplates.map((template) => ({
  ...template,
  isTemplate: true,
  createdAt: 0,
  updatedAt: 0,
}));

export interface EffectState {
  /** The user's own effects, then the templates. */
  effects: Effect[];
}

export type EffectStore = StoreApi<EffectState>;

export function findEffect({ effects }: EffectState, effectId: string | null | undefined) {
  return effects.find((effect) => effect.id === effectId) ?? null;
}

export async function loadEffectStore({ database }: StoreContext): Promise<EffectStore> {
  const storedEffects = await repository.selectEffects(database);
  // Templates have rows so that foreign keys can refer to them; the bundled values are the ones used.
  const storedIds = new Set(storedEffects.map((effect) => effect.id));
  await repository.insertEffects(
    database,
    TEMPLATES.filter((template) => !storedIds.has(template.id)),
  );

  return createStore<EffectState>(() => ({
    effects: [...storedEffects.filter((effect) => !effect.isTemplate), ...TEMPLATES],
  }));
}
