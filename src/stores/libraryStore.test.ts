import { getCoverPath } from '@/features/covers/coverFiles';
import { addTracks, restartStores, startStores } from '@test/support/testStores';

import { loadLibraryStore } from './libraryStore';

describe('loadLibraryStore', () => {
  it('loads every track of a library that exceeds the first page', async () => {
    const app = await startStores();
    await addTracks(
      app,
      Array.from({ length: 100 }, (_, index) => `Track ${index}`),
    );
    const { tracks, isComplete } = (await restartStores(app)).stores.library.getState();
    expect([tracks.length, isComplete]).toEqual([100, true]);
  });
});

describe('waitUntilComplete', () => {
  it('queries again after a failure', async () => {
    const app = await startStores();
    await addTracks(
      app,
      Array.from({ length: 50 }, (_, index) => `Track ${index}`),
    );
    const library = await loadLibraryStore(app.stores, app.stores.settings);
    jest.spyOn(app.services.sqlite, 'query').mockRejectedValueOnce(new Error('database is locked'));
    await expect(library.getState().waitUntilComplete()).rejects.toThrow();
    await library.getState().waitUntilComplete();
    expect(library.getState().tracks).toHaveLength(50);
  });
});

describe('deleteTrack', () => {
  it('releases the file without deleting it', async () => {
    const app = await startStores();
    const [track] = await addTracks(app, ['A']);
    await app.stores.library.getState().deleteTrack(track.id);
    expect(app.services.disk.hasFile(track.uri)).toBe(true);
    expect(app.services.mediaFiles.retainedUris.size).toBe(0);
  });

  it('names the files that still need access when it releases one', async () => {
    const app = await startStores();
    const [track, otherTrack] = await addTracks(app, ['A', 'B']);
    const releaseFile = jest.spyOn(app.services.mediaFiles, 'releaseFile');
    await app.stores.library.getState().deleteTrack(track.id);
    expect(releaseFile).toHaveBeenCalledWith(track.uri, [otherTrack.uri]);
  });

  it('deletes a shared cover only with its last track', async () => {
    const app = await startStores();
    const tracks = await addTracks(app, [
      { title: 'A', cover: 'shared' },
      { title: 'B', cover: 'shared' },
    ]);
    const coverPath = getCoverPath(app.services.fileSystem, tracks[0].coverUri, 'large');
    await app.stores.library.getState().deleteTrack(tracks[0].id);
    expect(app.services.disk.hasFile(coverPath)).toBe(true);
    await app.stores.library.getState().deleteTrack(tracks[1].id);
    expect(app.services.disk.hasFile(coverPath)).toBe(false);
  });

  it('keeps the track when the database write fails', async () => {
    const app = await startStores();
    const tracks = await addTracks(app, ['A']);
    app.services.sqlite.shouldFailWrites = true;
    await expect(app.stores.library.getState().deleteTrack(tracks[0].id)).rejects.toThrow();
    expect(app.stores.library.getState().tracks).toEqual(tracks);
  });
});

describe('checkTrackFile', () => {
  it('marks a track whose file is gone', async () => {
    const app = await startStores();
    const [track] = await addTracks(app, ['A']);
    app.services.mediaFiles.makeMissing(track.uri);
    await app.stores.library.getState().checkTrackFile(track.id);
    expect(app.stores.library.getState().tracks[0].isMissing).toBe(true);
  });

  it('clears the mark when access to the file is restored', async () => {
    const app = await startStores();
    const [track] = await addTracks(app, ['A']);
    jest.spyOn(app.services.mediaFiles, 'hasFile').mockResolvedValueOnce(false);
    await app.stores.library.getState().checkTrackFile(track.id);
    await app.stores.library.getState().checkTrackFile(track.id);
    expect(app.stores.library.getState().tracks[0].isMissing).toBe(false);
  });
});
