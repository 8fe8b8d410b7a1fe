import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import * as repository from '@/database/trackRepository';
import { AppError, getErrorCode } from '@/domain/errors';
import type { Track } from '@/domain/track';
import { insertSortedTracks, replaceSortedTrack, sortTracks } from '@/domain/trackSearch';
import { deleteCover } from '@/features/covers/coverFiles';
import type { FileSource } from '@/services/audioEngine/audioEngine';

import type { SettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';

/** Enough rows to fill the first screen while the rest of a large library loads. */
const FIRST_PAGE_ROW_COUNT = 40;
const FILE_CHECK_CONCURRENCY = 2;

export interface LibraryState {
  /** In the sort order of the settings. */
  tracks: Track[];
  tracksById: Map<string, Track>;
  /** False while `tracks` holds only the first page. */
  isComplete: boolean;
  /** Resolves when `tracks` holds the whole library. */
  waitUntilComplete(): Promise<void>;
  insertTracks(importedTracks: repository.ImportedTrack[]): Promise<void>;
  /** Also releases a file and deletes a cover that the changes leave unused. */
  updateTrack(trackId: string, changes: Partial<Track>): Promise<void>;
  /** Never deletes a file that the user owns. */
  deleteTrack(trackId: string): Promise<void>;
  /** Mirrors what the foreign key has done in the database after an effect's deletion. */
  clearEffectReferences(effectId: string): void;
  /** Opens the track's file for the engine, and records whether it is missing. */
  openTrackFile(trackId: string): Promise<FileSource>;
  /** Records whether the track's file is missing. A file that was found is not checked again. */
  checkTrackFile(trackId: string): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

function indexTracks(tracks: Track[]) {
  return { tracks, tracksById: new Map(tracks.map((track) => [track.id, track])) };
}

export async function loadLibraryStore(
  { database, services, trackFiles }: StoreContext,
  settings: SettingsStore,
): Promise<LibraryStore> {
  const getSortOrder = () => settings.getState().trackSortOrder;
  const firstPage = await repository.selectTracks(database, getSortOrder(), FIRST_PAGE_ROW_COUNT);
  const limitFileChecks = pLimit(FILE_CHECK_CONCURRENCY);
  const checkedTrackIds = new Set<string>();
  let completion: Promise<void> | null = null;

  async function loadAllTracks() {
    if (!store.getState().isComplete) {
      const order = getSortOrder();
      const tracks = await repository.selectTracks(database, order);
      const sortedTracks = order === getSortOrder() ? tracks : sortTracks(tracks, getSortOrder());
      store.setState({ ...indexTracks(sortedTracks), isComplete: true });
    }
  }

  function waitUntilComplete() {
    completion ??= loadAllTracks().catch((error: unknown) => {
      completion = null;
      throw error;
    });
    return completion;
  }

  function getTrack(trackId: string): Track | undefined {
    return store.getState().tracksById.get(trackId);
  }

  /** The change is already saved, so a file that cannot be cleaned up must not fail it. */
  async function releaseUnusedFiles({ uri, coverUri }: Track) {
    const { tracks } = store.getState();
    if (!tracks.some((track) => track.uri === uri)) {
      const remainingUris = tracks.map((track) => track.uri);
      await trackFiles.releaseFile(uri, remainingUris).catch(console.warn);
    }
    if (coverUri !== null && !tracks.some((track) => track.coverUri === coverUri)) {
      await deleteCover(services.fileSystem, coverUri).catch(console.warn);
    }
  }

  /** Runs on every tap of an effect chip, so it copies the collections without visiting tracks. */
  async function updateTrack(trackId: string, changes: Partial<Track>) {
    await waitUntilComplete();
    await repository.updateTrack(database, trackId, changes);
    const oldTrack = getTrack(trackId);
    if (!oldTrack) {
      return;
    }
    const newTrack = { ...oldTrack, ...changes };
    store.setState(({ tracks, tracksById }) => ({
      tracks: replaceSortedTrack(tracks, oldTrack, newTrack, getSortOrder()),
      tracksById: new Map(tracksById).set(trackId, newTrack),
    }));
    if (newTrack.uri !== oldTrack.uri || newTrack.coverUri !== oldTrack.coverUri) {
      await releaseUnusedFiles(oldTrack);
    }
  }

  /** The flag is only a hint for lists, so a failure to store it must not stop playback. */
  async function recordMissing({ id, uri }: Track, isMissing: boolean) {
    const track = getTrack(id);
    if (track?.uri === uri && track.isMissing !== isMissing) {
      await updateTrack(id, { isMissing }).catch(console.warn);
    }
  }

  const store: LibraryStore = createStore<LibraryState>(() => ({
    ...indexTracks(firstPage),
    isComplete: firstPage.length < FIRST_PAGE_ROW_COUNT,
    waitUntilComplete,
    updateTrack,

    async insertTracks(importedTracks) {
      await waitUntilComplete();
      await repository.insertTracks(database, importedTracks);
      const newTracks = importedTracks.map(({ track }) => track);
      const tracksById = new Map(store.getState().tracksById);
      newTracks.forEach((track) => tracksById.set(track.id, track));
      const tracks = insertSortedTracks(store.getState().tracks, newTracks, getSortOrder());
      store.setState({ tracks, tracksById });
    },

    async deleteTrack(trackId) {
      await waitUntilComplete();
      await repository.deleteTrack(database, trackId);
      const oldTrack = getTrack(trackId);
      if (oldTrack) {
        store.setState(({ tracks }) => indexTracks(tracks.filter((track) => track !== oldTrack)));
        await releaseUnusedFiles(oldTrack);
      }
    },

    clearEffectReferences: (effectId) =>
      store.setState(({ tracks }) =>
        indexTracks(
          tracks.map((track) =>
            track.activeEffectId === effectId ? { ...track, activeEffectId: null } : track,
          ),
        ),
      ),

    async openTrackFile(trackId) {
      const track = getTrack(trackId);
      if (!track) {
        throw new AppError('FILE_NOT_FOUND', `No track has the id ${trackId}`);
      }
      try {
        const source = await trackFiles.openFile(track.uri);
        await recordMissing(track, false);
        return source;
      } catch (error) {
        await recordMissing(track, getErrorCode(error) === 'FILE_NOT_FOUND');
        throw error;
      }
    },

    async checkTrackFile(trackId) {
      const track = getTrack(trackId);
      if (track && (track.isMissing || !checkedTrackIds.has(trackId))) {
        checkedTrackIds.add(trackId);
        await recordMissing(track, !(await limitFileChecks(() => trackFiles.hasFile(track.uri))));
      }
    },
  }));

  settings.subscribe((state, previousState) => {
    if (state.trackSortOrder !== previousState.trackSortOrder) {
      store.setState(({ tracks }) => ({ tracks: sortTracks(tracks, state.trackSortOrder) }));
    }
  });

  return store;
}
