import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import bundledTemplates from '@/assets/effectTemplates.json';
import * as repository from '@/database/effectRepository';
import {
  getEffectNameError,
  getEffectParameters,
  type Effect,
  type EffectParameters,
} from '@/domain/effect';
import { AppError } from '@/domain/errors';
import { createId } from '@/domain/id';
import type { Segment } from '@/domain/segment';
import type { PlaybackSegment } from '@/services/audioEngine/audioEngine';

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
  /** Rejects an empty or duplicate name, as `updateEffect` does. */
  createEffect(name: string, parameters: EffectParameters): Promise<Effect>;
  /** Rejects for a template. */
  updateEffect(effectId: string, name: string, parameters: EffectParameters): Promise<Effect>;
  /** Rejects for a template. Screens call `deleteEffectEverywhere`, which updates the other stores. */
  deleteEffect(effectId: string): Promise<void>;
}

export type EffectStore = StoreApi<EffectState>;

export function findEffect({ effects }: EffectState, effectId: string | null | undefined) {
  return effects.find((effect) => effect.id === effectId) ?? null;
}

/** Replaces each segment's effect id with the parameters that the engine takes. */
export function resolveSegments(state: EffectState, segments: Segment[]): PlaybackSegment[] {
  return segments.map(({ startMs, endMs, isSkip, effectId }) => ({
    startMs,
    endMs,
    isSkip,
    effect: getEffectParameters(findEffect(state, effectId)),
  }));
}

export async function loadEffectStore({ database }: StoreContext): Promise<EffectStore> {
  const storedEffects = await repository.selectEffects(database);
  // Templates have rows so that foreign keys can refer to them; the bundled values are the ones used.
  const storedIds = new Set(storedEffects.map((effect) => effect.id));
  await repository.insertEffects(
    database,
    TEMPLATES.filter((template) => !storedIds.has(template.id)),
  );

  // Writes run one at a time, so that each name is validated against the previous write.
  const runExclusive = pLimit(1);

  return createStore<EffectState>((set, get) => {
    function getOtherEffects(effectId: string): Effect[] {
      return get().effects.filter((effect) => effect.id !== effectId);
    }

    function getCustomEffect(effectId: string): Effect {
      const effect = findEffect(get(), effectId);
      if (!effect || effect.isTemplate) {
        throw new AppError('INVALID_ARGUMENT', `No custom effect has the id ${effectId}`);
      }
      return effect;
    }

    /** Returns the validated columns that a save writes. */
    function createChanges(effectId: string, name: string, parameters: EffectParameters) {
      if (getEffectNameError(name, getOtherEffects(effectId)) !== null) {
        throw new AppError(
          'INVALID_ARGUMENT',
          `Effect name "${name}" is empty, too long or in use`,
        );
      }
      return { ...getEffectParameters(parameters), name: name.trim(), updatedAt: Date.now() };
    }

    return {
      effects: [...storedEffects.filter((effect) => !effect.isTemplate), ...TEMPLATES],

      createEffect: (name, parameters) =>
        runExclusive(async () => {
          const id = createId();
          const changes = createChanges(id, name, parameters);
          const effect = { ...changes, id, isTemplate: false, createdAt: changes.updatedAt };
          await repository.insertEffects(database, [effect]);
          const customEffects = get().effects.filter(({ isTemplate }) => !isTemplate);
          set({ effects: [...customEffects, effect, ...TEMPLATES] });
          return effect;
        }),

      updateEffect: (effectId, name, parameters) =>
        runExclusive(async () => {
          const changes = createChanges(effectId, name, parameters);
          const effect = { ...getCustomEffect(effectId), ...changes };
          await repository.updateEffect(database, effectId, changes);
          set({ effects: get().effects.map((other) => (other.id === effectId ? effect : other)) });
          return effect;
        }),

      deleteEffect: (effectId) =>
        runExclusive(async () => {
          await repository.deleteEffect(database, getCustomEffect(effectId).id);
          set({ effects: getOtherEffects(effectId) });
        }),
    };
  });
}
