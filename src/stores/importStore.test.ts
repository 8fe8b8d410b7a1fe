import { addTracks, restartStores, startStores } from '@test/support/testStores';

const getTracks = (app) => app.stores.library.getState().tracks;

function importFiles(app, files) {
  app.services.mediaFiles.pickedAudioFiles = files;
  return app.stores.imports.getState().pickAndImport('files');
}

function importDirectory(app, files) {
  app.services.mediaFiles.pickedDirectory = files;
  return app.stores.imports.getState().pickAndImport('directory');
}

const selectLyrics = (app) => app.stores.database.query('SELECT text FROM lyrics');

describe('pickAndImport with files', () => {
  let app, mediaFiles;
  beforeEach(async () => {
    app = await startStores();
    mediaFiles = app.services.mediaFiles;
  });

  it('stores tags as text across a restart', async () => {
    const title = "'); DROP TABLE tracks; --";
    await importFiles(app, [mediaFiles.addAudioFile('a.mp3', { title, artist: 'AC/DC' })]);
    expect(getTracks(await restartStores(app))).toMatchObject([{ title, artist: 'AC/DC' }]);
  });

  it('truncates a tag that would make the row unreadable on Android', async () => {
    await importFiles(app, [mediaFiles.addAudioFile('a.mp3', { comment: 'x'.repeat(100_000) })]);
    expect(getTracks(app)[0].comment).toHaveLength(32_768);
  });

  it('leaves no descriptor open when the directory for a copy cannot be created', async () => {
    mediaFiles.canRetainFiles = false;
    const createDirectory = jest.spyOn(app.services.fileSystem, 'createDirectory');
    createDirectory.mockResolvedValueOnce().mockRejectedValueOnce(new Error('ENOSPC'));
    const result = await importFiles(app, [mediaFiles.addAudioFile('a.mp3')]);
    expect([result.failures.length, app.services.disk.getOpenDescriptorCount()]).toEqual([1, 0]);
  });

  it('imports the other files when the check of a known file fails', async () => {
    const knownFile = { ...mediaFiles.addAudioFile('a.mp3'), versionKey: 'a' };
    await importFiles(app, [knownFile]);
    jest.spyOn(mediaFiles, 'hasFile').mockRejectedValueOnce(new Error('provider crashed'));
    const result = await importFiles(app, [knownFile, mediaFiles.addAudioFile('b.mp3')]);
    expect(result).toMatchObject({ addedCount: 1, duplicateCount: 1 });
  });

  it('uses the file name without its extension for a missing title', async () => {
    await importFiles(app, [mediaFiles.addAudioFile('Take 1.5.MP3')]);
    expect(getTracks(app)[0].title).toBe('Take 1.5');
  });

  it('imports the readable files and names the cause for each other one', async () => {
    const result = await importFiles(app, [
      mediaFiles.addFile('empty.mp3', ''),
      mediaFiles.addAudioFile('good.mp3'),
      mediaFiles.addAudioFile('protected.m4p', { errorCode: 'DRM_PROTECTED' }),
    ]);
    expect(result).toMatchObject({
      addedCount: 1,
      failures: [
        { fileName: 'empty.mp3', code: 'FILE_EMPTY' },
        { fileName: 'protected.m4p', code: 'DRM_PROTECTED' },
      ],
    });
  });

  it('keeps one track for a file that is picked twice', async () => {
    const file = mediaFiles.addAudioFile('a.mp3');
    await importFiles(app, [file, file]);
    await importFiles(app, [file]);
    expect(getTracks(app)).toHaveLength(1);
  });

  it('keeps two tracks for equal audio in differently named files', async () => {
    const audio = { audioFingerprint: 'same' };
    await importFiles(app, [
      mediaFiles.addAudioFile('a.mp3', audio),
      mediaFiles.addAudioFile('b.mp3', audio),
    ]);
    expect(getTracks(app)).toHaveLength(2);
  });

  it('restores a moved and renamed file to its track, with its effect and lyrics', async () => {
    const [track] = await addTracks(app, [{ title: 'A', audioFingerprint: 'x', lyrics: 'Words' }]);
    await app.stores.library.getState().updateTrack(track.id, { activeEffectId: 'radio' });
    mediaFiles.makeMissing(track.uri);
    const movedFile = mediaFiles.addAudioFile('moved/b.mp3', { audioFingerprint: 'x' });

    expect(await importFiles(app, [movedFile])).toMatchObject({ addedCount: 0, restoredCount: 1 });
    expect(getTracks(app)).toMatchObject([
      { id: track.id, uri: movedFile.uri, activeEffectId: 'radio', isMissing: false },
    ]);
    expect(await selectLyrics(app)).toEqual([{ text: 'Words' }]);
  });

  it('plays from a copy when the system cannot retain access', async () => {
    mediaFiles.canRetainFiles = false;
    const file = mediaFiles.addAudioFile('a.mp3');
    await importFiles(app, [file]);
    mediaFiles.makeMissing(file.uri);
    const [{ id }] = getTracks(app);
    await app.stores.playerActions.playTrack(id, [id]);
    expect(app.services.audioEngine.state.isPlaying).toBe(true);
  });

  it('publishes and retains nothing when the database write fails', async () => {
    app.services.sqlite.shouldFailWrites = true;
    const { failures } = await importFiles(app, [mediaFiles.addAudioFile('a.mp3')]);
    expect(failures).toEqual([{ fileName: 'a.mp3', code: 'DATABASE_WRITE_FAILED' }]);
    expect([getTracks(app).length, mediaFiles.retainedUris.size]).toEqual([0, 0]);
  });

  it('opens one picker for a double tap', async () => {
    await Promise.all([importFiles(app, []), importFiles(app, [])]);
    expect(app.services.mediaPermission.requestCount).toBe(1);
  });
});

describe('pickAndImport with a directory', () => {
  let app, mediaFiles;
  beforeEach(async () => {
    app = await startStores();
    mediaFiles = app.services.mediaFiles;
  });

  it('ignores hidden and non-audio files', async () => {
    const result = await importDirectory(app, [
      mediaFiles.addAudioFile('Album/One.FLAC'),
      mediaFiles.addFile('Album/._One.FLAC', 'metadata'),
      mediaFiles.addFile('Album/notes.txt', 'notes'),
    ]);
    expect(result).toMatchObject({ addedCount: 1, failures: [] });
  });

  it('reads the same-name .lrc file', async () => {
    await importDirectory(app, [
      mediaFiles.addAudioFile('Album/One.mp3'),
      mediaFiles.addFile('Album/one.LRC', '[00:01.00]Line'),
      mediaFiles.addFile('Other/One.lrc', 'Other lyrics'),
    ]);
    expect(await selectLyrics(app)).toEqual([{ text: '[00:01.00]Line' }]);
  });

  it('uses the directory image only for a file without an embedded cover', async () => {
    const [reference] = await addTracks(app, [{ title: 'Reference', cover: 'embedded' }]);
    await importDirectory(app, [
      mediaFiles.addAudioFile('Album/Bare.mp3'),
      mediaFiles.addAudioFile('Album/Embedded.mp3', { cover: 'embedded' }),
      mediaFiles.addFile('Album/Folder.jpg', 'directory image'),
    ]);
    const getCover = (title) => getTracks(app).find((track) => track.title === title).coverUri;
    expect(getCover('Embedded')).toBe(reference.coverUri);
    expect([null, reference.coverUri]).not.toContain(getCover('Bare'));
  });

  it('does not read a file again while its versionKey is unchanged', async () => {
    const file = { ...mediaFiles.addAudioFile('a.mp3'), versionKey: '1' };
    await importDirectory(app, [file]);
    const restartedApp = await restartStores(app);
    const readTags = jest.spyOn(restartedApp.services.audioEngine, 'readTags').mockClear();

    expect(await importDirectory(restartedApp, [file])).toMatchObject({ duplicateCount: 1 });
    expect(readTags).not.toHaveBeenCalled();
  });

  it('reads a file again when its versionKey has changed', async () => {
    await importDirectory(app, [{ ...mediaFiles.addAudioFile('a.mp3'), versionKey: '1' }]);
    const file = mediaFiles.addAudioFile('a.mp3', { title: 'New', audioFingerprint: 'new' });

    await importDirectory(app, [{ ...file, versionKey: '2' }]);
    expect(getTracks(app)).toMatchObject([{ title: 'New', versionKey: '2' }]);
  });

  it('restores a missing track whose versionKey is unchanged', async () => {
    const file = { ...mediaFiles.addAudioFile('a.mp3'), versionKey: '1' };
    await importDirectory(app, [file]);
    await app.stores.library.getState().updateTrack(getTracks(app)[0].id, { isMissing: true });

    expect(await importDirectory(app, [file])).toMatchObject({ restoredCount: 1 });
  });

  it('adds only the new files the second time', async () => {
    const firstFile = mediaFiles.addAudioFile('One.mp3');
    await importDirectory(app, [firstFile]);
    const result = await importDirectory(app, [firstFile, mediaFiles.addAudioFile('Two.mp3')]);
    expect(result).toMatchObject({ addedCount: 1, duplicateCount: 1 });
  });
});
