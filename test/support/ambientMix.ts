import { getSoundStatus } from '@/stores/ambient/soundStore';

import { flushPromises, type TestApp } from './testStores';

/** Adds the sounds to the mix in order, downloading those that are not bundled. */
export async function addSounds({ stores }: TestApp, soundIds: string[]): Promise<void> {
  for (const soundId of soundIds) {
    await stores.ambientMix.getState().addSound(soundId);
    await flushPromises();
  }
}

/** Leaves the sounds in the cache, least recently used first, and the mix empty. */
export async function downloadSounds(app: TestApp, soundIds: string[]): Promise<void> {
  await addSounds(app, soundIds);
  app.stores.ambientMix.getState().applyLayers([]);
  await flushPromises();
}

export function getStatus({ stores }: TestApp, soundId: string) {
  return getSoundStatus(stores.ambientSounds.getState(), soundId);
}

export function getMixIds({ stores }: TestApp): string[] {
  return stores.ambientMix.getState().layers.map((layer) => layer.soundId);
}

/** Replays the fake engine's calls, and returns the gain of each active layer by its id. */
export function getEngineGains({ services }: TestApp): Record<string, unknown> {
  const gains = new Map<unknown, unknown>();
  for (const { method, args } of services.audioEngine.calls) {
    const [id, gain, isActive] = args;
    if (method === 'setLayer' && isActive) {
      gains.set(id, gain);
    } else if (method === 'setLayer' || method === 'unloadLayer') {
      gains.delete(id);
    }
  }
  return Object.fromEntries(gains);
}

export function getEngineLayerIds(app: TestApp): string[] {
  return Object.keys(getEngineGains(app));
}
