import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import * as repository from '@/database/trackRepository';
import { AppError, getErrorCode } from '@/domain/errors';
import type { Track } from '@/domain/track';
import { sortTracks } from '@/domain/trackSearch';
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
  /** Records whether the track's file is missing. Does nothing when called again for a track. */
  checkTrackFile(trackId: string): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

export async function loadLibraryStore(
  { database, services, trackFiles }: StoreContext,
  settings: SettingsStore,
): Promise<LibraryStore> {
  const getSortOrder = () => settings.getState().trackSortOrder;
  const firstPage = await repository.selectTracks(database, getSortOrder(), FIRST_PAGE_ROW_COUNT);
  const limitFileChecks = pLimit(FILE_CHECK_CONCURRENCY);
  const checkedTrackIds = new Set<string>();
  let completion: Promise<void> | null = null;

  function indexTracks(tracks: Track[]) {
    const sortedTracks = sortTracks(tracks, getSortOrder());
    return { tracks: sortedTracks, tracksById: new Map(tracks.map((track) => [track.id, track])) };
  }

  function publishTracks(update: (tracks: Track[]) => Track[]) {
    store.setState((state) => indexTracks(update(state.tracks)));
  }

  async function loadAllTracks() {
    if (!store.getState().isComplete) {
      const tracks = await repository.selectTracks(database, getSortOrder());
      store.setState({ ...indexTracks(tracks), isComplete: true });
    }
  }

  function waitUntilComplete() {
    completion ??= loadAllTracks();
    return completion;
  }

  function getTrack(trackId: string): Track | undefined {
    return store.getState().tracksById.get(trackId);
  }

  async function releaseUnusedFiles({ uri, coverUri }: Track) {
    const { tracks } = store.getState();
    if (!tracks.some((track) => track.uri === uri)) {
      const remainingUris = tracks.map((track) => track.uri);
      await trackFiles.releaseFile(uri, remainingUris);
    }
    if (coverUri !== null && !tracks.some((track) => track.coverUri === coverUri)) {
      await deleteCover(services.fileSystem, coverUri);
    }
  }

  /** Persists a change of one track, publishes it, then releases what the old version used. */
  async function changeTrack(
    trackId: string,
    persist: () => Promise<void>,
    update: (track: Track) => Track[],
  ) {
    await waitUntilComplete();
    await persist();
    const previousTrack = getTrack(trackId);
    if (previousTrack) {
      publishTracks((tracks) => [
        ...tracks.slice(0, tracks.indexOf(previousTrack)),
        ...update(previousTrack),
        ...tracks.slice(tracks.indexOf(previousTrack) + 1),
      ]);
      // The change is saved, so a file that cannot be cleaned up must not report it as failed.
      await releaseUnusedFiles(previousTrack).catch(console.warn);
    }
  }

  function updateTrack(trackId: string, changes: Partial<Track>) {
    return changeTrack(
      trackId,
      () => repository.updateTrack(database, trackId, changes),
      (track) => [{ ...track, ...changes }],
    );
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
      publishTracks((tracks) => [...tracks, ...importedTracks.map(({ track }) => track)]);
    },

    deleteTrack: (trackId) =>
      changeTrack(
        trackId,
        () => repository.deleteTrack(database, trackId),
        () => [],
      ),

    clearEffectReferences: (effectId) =>
      publishTracks((tracks) =>
        tracks.map((track) =>
          track.activeEffectId === effectId ? { ...track, activeEffectId: null } : track,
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
      if (track && !checkedTrackIds.has(trackId)) {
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
