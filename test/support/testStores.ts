import type { Track } from '@/domain/track';
import { getSharedStores, type Stores } from '@/stores/stores';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeAudioEngine } from '../fakes/fakeAudioEngine';
import type { FakeAudio } from '../fakes/fakeAudioFile';
import { createFakeMediaSession } from '../fakes/fakeDevice';

export interface TestApp {
  services: FakeServices;
  stores: Stores;
}

/** Resolves after the promise chains that are already running on the fakes have finished. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function startStores(services = createFakeServices()): Promise<TestApp> {
  const stores = await getSharedStores(services);
  await flushPromises();
  return { services, stores };
}

/** Starts again on the same files and database, with a new engine and media session. */
export async function restartStores({ services }: TestApp): Promise<TestApp> {
  await flushPromises();
  const audioEngine = createFakeAudioEngine(services.disk);
  return startStores({ ...services, audioEngine, mediaSession: createFakeMediaSession() });
}

/** Imports one fake file per entry, named "<title>.mp3", and returns the tracks in that order. */
export async function addTracks(
  { services, stores }: TestApp,
  entries: (string | (Partial<FakeAudio> & { title: string }))[],
): Promise<Track[]> {
  const files = entries
    .map((entry) => (typeof entry === 'string' ? { title: entry } : entry))
    .map((audio) => services.mediaFiles.addAudioFile(`${audio.title}.mp3`, audio));
  await stores.imports.getState().importCandidates(files.map((file) => ({ file })));
  const { tracks } = stores.library.getState();
  return files.flatMap((file) => tracks.filter((track) => track.fileName === file.name));
}

/** Starts the stores with one track per title, and plays the first with all of them queued. */
export async function startPlaying(titles: string[]): Promise<TestApp & { tracks: Track[] }> {
  const app = await startStores();
  const tracks = await addTracks(app, titles);
  const trackIds = tracks.map((track) => track.id);
  await app.stores.playerActions.playTrack(trackIds[0] ?? '', trackIds);
  await flushPromises();
  return { ...app, tracks };
}

export function getCurrentTitle({ stores }: TestApp): string | undefined {
  const { currentId } = stores.player.playback.getState().queue;
  return stores.library.getState().tracksById.get(currentId ?? '')?.title;
}
