import { AppError } from '@/domain/errors';
import { encodeFakeAudio, readFakeAudio } from '@test/fakes/fakeAudioFile';
import { addTracks, flushPromises, restartStores, startStores } from '@test/support/testStores';

const CHANGES = { artist: 'New Artist' };
const IMAGE_PATH = '/app/cache/image.jpg';

let app, services, disk, track, originalText;

const getTrack = () => app.stores.library.getState().tracksById.get(track.id);
const listPathsIn = (directory) => disk.listPaths().filter((path) => path.includes(directory));
const listSaveFiles = () => listPathsIn('/tag-saves/');
const saveTags = (changes = CHANGES, signal?) =>
  app.stores.tags.saveTags(track.id, changes, signal);
const saveEditedCopy = (changes = CHANGES) => app.stores.tags.saveEditedCopy(track.id, changes);
const readCopy = () => readFakeAudio(disk, app.stores.trackFiles.getAppPath(getTrack().uri));
const playTrack = () => app.stores.playerActions.playTrack(track.id, [track.id]);

beforeEach(async () => {
  app = await startStores();
  ({ services } = app);
  ({ disk } = services);
  [track] = await addTracks(app, [{ title: 'Tide', artist: 'Old Artist', cover: 'old image' }]);
  originalText = disk.readText(track.uri);
  disk.writeFile(IMAGE_PATH, 'new image');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

/** Makes the next overwrite of the user's file stop halfway, then continue as `finish` does. */
function interruptOverwrite(finish) {
  const { copyFile } = services.audioEngine;
  services.mediaFiles.hasAtomicRename = false;
  const spy = jest.spyOn(services.audioEngine, 'copyFile').mockImplementation((source, target) => {
    if ('path' in target) {
      return copyFile(source, target);
    }
    spy.mockRestore();
    const editedText = disk.readText(source.path);
    const offset = editedText.indexOf('Artist') - 3;
    disk.writeFile(track.uri, editedText.slice(0, offset) + originalText.slice(offset));
    return finish(() => copyFile(source, target));
  });
}

/** Leaves the files and the database as a kill in the middle of the overwrite does. */
async function abandonOverwrite() {
  interruptOverwrite(() => new Promise(() => {}));
  saveTags();
  await flushPromises();
}

/** Starts a save, and resolves to a function that lets its overwrite finish. */
async function pauseOverwrite() {
  let resumeCopy;
  interruptOverwrite((copyFile) => new Promise((resolve) => (resumeCopy = resolve)).then(copyFile));
  const save = saveTags();
  await flushPromises();
  return () => {
    resumeCopy();
    return save;
  };
}

/** Runs `save` with a database that refuses to update the track's row. */
async function failRowUpdate(save) {
  const { executeBatch } = services.sqlite;
  const spy = jest
    .spyOn(services.sqlite, 'executeBatch')
    .mockImplementation((statements) =>
      statements[0].sql.startsWith('UPDATE tracks') ? Promise.reject() : executeBatch(statements),
    );
  await expect(save()).rejects.toMatchObject({ code: 'DATABASE_WRITE_FAILED' });
  spy.mockRestore();
}

describe('saveTags', () => {
  it.each([true, false])('updates the file and the row (atomic rename: %s)', async (isAtomic) => {
    services.mediaFiles.hasAtomicRename = isAtomic;
    await saveTags();
    expect(readFakeAudio(disk, track.uri)).toMatchObject({ title: 'Tide', ...CHANGES });
    expect(getTrack()).toMatchObject({ ...CHANGES, searchKey: expect.stringContaining('new') });
    expect(listSaveFiles()).toEqual([]);
    expect(disk.getOpenDescriptorCount()).toBe(0);
  });

  it('runs inside a background task', async () => {
    jest.spyOn(services.backgroundTask, 'runTask').mockResolvedValue(undefined);
    await saveTags();
    expect(services.audioEngine.getCalls('writeTags')).toEqual([]);
  });

  it('updates the notification of the playing track', async () => {
    await playTrack();
    await saveTags({ title: 'Ebb' });
    await flushPromises();
    expect(JSON.stringify(services.mediaSession.state)).toContain('"title":"Ebb"');
  });

  it('falls back to the file name for a cleared title', async () => {
    await saveTags({ title: 'Ebb' });
    await saveTags({ title: '' });
    expect(getTrack().title).toBe('Tide');
  });

  it('replaces the stored cover', async () => {
    await saveTags({ coverPath: IMAGE_PATH });
    expect(listPathsIn('/covers/').map(disk.readText)).toEqual(['new image', 'new image']);
  });

  it('keeps a cover that the file does not embed', async () => {
    disk.writeFile(track.uri, encodeFakeAudio({ title: 'Tide' }));
    await saveTags();
    expect(getTrack().coverUri).toBe(track.coverUri);
  });

  it('removes a cover that the file does not embed', async () => {
    disk.writeFile(track.uri, encodeFakeAudio({ title: 'Tide' }));
    await saveTags({ coverPath: '' });
    expect(getTrack().coverUri).toBeNull();
  });

  it.each([
    ['changes the audio', { ...CHANGES, audioFingerprint: 'damaged' }],
    ['does not store the tags', { audioFingerprint: 'Tide.mp3' }],
  ])('keeps the original when the write %s', async (_name, audio) => {
    jest
      .spyOn(services.audioEngine, 'writeTags')
      .mockImplementation(async (path) => disk.writeFile(path, encodeFakeAudio(audio)));
    await expect(saveTags()).rejects.toMatchObject({ code: 'TAG_WRITE_FAILED' });
    expect(disk.readText(track.uri)).toBe(originalText);
    expect(listSaveFiles()).toEqual([]);
  });

  it('rejects a read-only file and changes nothing', async () => {
    disk.makeReadOnly(track.uri);
    await expect(saveTags()).rejects.toMatchObject({ code: 'FILE_READ_ONLY' });
    expect(getTrack()).toEqual(track);
    expect(listSaveFiles()).toEqual([]);
  });

  it('deletes the backup when write access is refused', async () => {
    jest.spyOn(services.mediaFiles, 'replaceFile').mockResolvedValue(false);
    disk.makeReadOnly(track.uri);
    await expect(saveTags()).rejects.toMatchObject({ code: 'FILE_READ_ONLY' });
    expect(listSaveFiles()).toEqual([]);
  });

  it('restores the original after a failed overwrite', async () => {
    interruptOverwrite(() => Promise.reject(new AppError('DISK_FULL', 'No space')));
    await expect(saveTags()).rejects.toMatchObject({ code: 'DISK_FULL' });
    expect(disk.readText(track.uri)).toBe(originalText);
    expect(listSaveFiles()).toEqual([]);
  });

  it('restores the original after an overwrite that silently lost data', async () => {
    interruptOverwrite(async () => disk.writeFile(track.uri, 'garbage'));
    await expect(saveTags()).rejects.toMatchObject({ code: 'IO_FAILED' });
    expect(disk.readText(track.uri)).toBe(originalText);
  });

  it('plays from the backup during the overwrite, and from the file afterwards', async () => {
    const getSources = () => services.audioEngine.getCalls('replaceTrackSource').map((c) => c[1]);
    await playTrack();
    const finishSave = await pauseOverwrite();
    expect(disk.readText(getSources()[0].path)).toBe(originalText);
    await finishSave();
    expect(getSources()[1]).toHaveProperty('fileDescriptor');
    expect(services.audioEngine.state.isPlaying).toBe(true);
  });

  it('waits for a running read of the track', async () => {
    app.stores.trackFiles.locks.runRead(track.id, () => new Promise(() => {}));
    saveTags();
    await flushPromises();
    expect(disk.readText(track.uri)).toBe(originalText);
  });

  it('writes nothing when it is aborted while it waits', async () => {
    const controller = new AbortController();
    app.stores.trackFiles.locks.runRead(track.id, async () => {
      await flushPromises();
      controller.abort();
    });
    await expect(saveTags(CHANGES, controller.signal)).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(disk.readText(track.uri)).toBe(originalText);
  });

  it('applies both of two simultaneous saves', async () => {
    await Promise.all([saveTags(), saveTags({ album: 'Low Sun' })]);
    expect(readFakeAudio(disk, track.uri)).toMatchObject({ ...CHANGES, album: 'Low Sun' });
  });

  it('keeps access to the file of a removed track until the overwrite has ended', async () => {
    const finishSave = await pauseOverwrite();
    await app.stores.library.getState().deleteTrack(track.id);
    expect(services.mediaFiles.retainedUris.has(track.uri)).toBe(true);
    await finishSave();
    expect(services.mediaFiles.retainedUris.has(track.uri)).toBe(false);
    expect(readFakeAudio(disk, track.uri)).toMatchObject(CHANGES);
  });
});

describe('saveEditedCopy', () => {
  it('points the track at the copy and keeps its settings', async () => {
    const [effect] = app.stores.effects.getState().effects;
    const settings = { activeEffectId: effect.id, balanceL: 0.5 };
    await app.stores.library.getState().updateTrack(track.id, settings);
    await saveEditedCopy();
    expect(getTrack()).toMatchObject({ ...CHANGES, ...settings, fileName: 'Tide.mp3' });
    expect(readCopy()).toMatchObject(CHANGES);
    expect(disk.readText(track.uri)).toBe(originalText);
  });

  it('keeps the segments and lyrics', async () => {
    const trackId = track.id;
    const segment = { id: 'skip', trackId, effectId: null, isSkip: true, startMs: 0, endMs: 500 };
    await app.stores.segments.getState().saveSegment(segment, track.durationMs);
    await app.stores.lyrics
      .getState()
      .saveLyrics({ trackId, text: 'Low sun', source: 'manual', offsetMs: 0 });
    await saveEditedCopy();
    const { segments, lyrics } = (await restartStores(app)).stores;
    await lyrics.getState().loadLyrics(trackId);
    expect(segments.getState().segmentsByTrackId.get(trackId)).toEqual([segment]);
    expect(lyrics.getState().entriesByTrackId.get(trackId).lyrics.text).toBe('Low sun');
  });

  it('lets later saves edit the copy', async () => {
    await saveEditedCopy();
    await saveTags({ album: 'Low Sun' });
    expect(readCopy()).toMatchObject({ ...CHANGES, album: 'Low Sun' });
    expect(listPathsIn('/tracks/')).toHaveLength(1);
  });

  it('keeps the changes in the library when the content refuses tags', async () => {
    services.audioEngine.failNextCall('writeTags', 'DRM_PROTECTED');
    expect(await saveEditedCopy()).toEqual({ hasTags: false });
    expect(getTrack()).toMatchObject({ ...CHANGES, title: 'Tide', coverUri: track.coverUri });
    expect(readCopy().artist).toBe('Old Artist');
  });

  it('leaves no copy of a track that was removed meanwhile', async () => {
    const releaseCall = services.audioEngine.holdNextCall('writeTags');
    const save = saveEditedCopy();
    await flushPromises();
    await app.stores.library.getState().deleteTrack(track.id);
    releaseCall();
    await save;
    expect(listPathsIn('/app/documents/')).toEqual([]);
  });
});

describe('loadTagStore', () => {
  const restartApp = async () => (app = await restartStores(app));

  it('restores a half-written file', async () => {
    await abandonOverwrite();
    await restartApp();
    expect(disk.readText(track.uri)).toBe(originalText);
    expect(getTrack()).toEqual(track);
  });

  it('offers the interrupted edit as a copy', async () => {
    await abandonOverwrite();
    await restartApp();
    await app.stores.toasts.getState().toast.action.onPress();
    expect(readCopy()).toMatchObject(CHANGES);
    expect(listSaveFiles()).toEqual([]);
  });

  it('updates the row after a failed database write', async () => {
    await failRowUpdate(saveTags);
    await restartApp();
    expect(getTrack()).toMatchObject(CHANGES);
  });

  it('does not prefer an unfinished copy to a later save', async () => {
    await failRowUpdate(saveEditedCopy);
    await saveTags({ artist: 'Later Artist' });
    await restartApp();
    expect(getTrack()).toMatchObject({ uri: track.uri, artist: 'Later Artist' });
    expect(listPathsIn('/tracks/')).toEqual([]);
  });

  it('keeps a file that the user replaced with the same audio', async () => {
    await abandonOverwrite();
    services.mediaFiles.addAudioFile('Tide.mp3', { title: 'Retagged' });
    await restartApp();
    expect(readFakeAudio(disk, track.uri).title).toBe('Retagged');
    expect(app.stores.library.getState().tracks).toMatchObject([{ title: 'Retagged' }]);
    expect(listSaveFiles()).toEqual([]);
  });

  it('keeps both versions when the user replaced the file with other audio', async () => {
    await abandonOverwrite();
    services.mediaFiles.addAudioFile('Tide.mp3', { title: 'Other', audioFingerprint: 'other' });
    await restartApp();
    const titles = app.stores.library.getState().tracks.map(({ title }) => title);
    expect(readFakeAudio(disk, track.uri).title).toBe('Other');
    expect(titles.sort()).toEqual(['Other', 'Tide']);
  });

  it.each(['makeMissing', 'makeReadOnly'])('reads from the backup after %s', async (method) => {
    await abandonOverwrite();
    services.mediaFiles[method](track.uri);
    await restartApp();
    const source = await app.stores.library.getState().openTrackFile(track.id);
    expect(disk.readText(source.path)).toBe(originalText);
  });

  it('restores a file whose storage is available again at a later launch', async () => {
    await abandonOverwrite();
    const partialText = disk.readText(track.uri);
    services.mediaFiles.makeMissing(track.uri);
    await restartApp();
    disk.writeFile(track.uri, partialText);
    await restartApp();
    expect(disk.readText(track.uri)).toBe(originalText);
  });

  it('reports a pending repair of a track beyond the first page of the library', async () => {
    await abandonOverwrite();
    await addTracks(
      app,
      Array.from({ length: 50 }, (_, index) => `0${index}`),
    );
    services.mediaFiles.makeMissing(track.uri);
    await restartApp();
    expect(app.stores.toasts.getState().toast.message).toContain('didn’t finish');
  });

  it('makes an edited copy from the backup of a file that cannot be restored', async () => {
    await abandonOverwrite();
    services.mediaFiles.makeReadOnly(track.uri);
    await restartApp();
    await expect(saveTags({ album: 'Low Sun' })).rejects.toMatchObject({ code: 'FILE_READ_ONLY' });
    await saveEditedCopy({ album: 'Low Sun' });
    expect(readCopy()).toMatchObject({ artist: 'Old Artist', album: 'Low Sun' });
  });
});
