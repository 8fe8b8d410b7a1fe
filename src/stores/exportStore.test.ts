import { selectJobs } from '@/database/exportJobRepository';
import { NEUTRAL_EFFECT } from '@/domain/effect';
import { readFakeAudio } from '@test/fakes/fakeAudioFile';
import { getJobs, listExportPaths, startExport } from '@test/support/exportData';
import { addSegment } from '@test/support/filterEditorData';
import { addTracks, flushPromises, restartStores, startStores } from '@test/support/testStores';

async function startApp(entries = ['A', 'B']) {
  const app = await startStores();
  const tracks = await addTracks(app, entries);
  const { audioEngine: engine, disk } = app.services;
  return { ...app, tracks, track: tracks[0], engine, disk, actions: app.stores.exports.getState() };
}

/** Starts with the first track's export held in the engine. */
async function startRendering(options = {}) {
  const app = await startApp();
  const releaseExport = app.engine.holdNextCall('export');
  const job = await startExport(app, app.track, options);
  async function finishRendering() {
    releaseExport();
    await flushPromises();
  }
  return { ...app, job, finishRendering };
}

async function startWithFile() {
  const app = await startApp();
  return { ...app, job: await startExport(app, app.track, { effectId: 'nightcore' }) };
}

/** Imports a file without tags, beside a cover image. */
async function addUntaggedTrack({ services, stores }) {
  const file = services.mediaFiles.addAudioFile('Demo.mp3', {});
  const coverFile = services.mediaFiles.addFile('cover.jpg', 'directory cover');
  await stores.imports.getState().importCandidates([{ file, coverFile }]);
  return stores.library.getState().tracks.find((track) => track.title === 'Demo');
}

const getStatuses = (app) => getJobs(app).map((job) => job.status);
const getToast = (app) => app.stores.toasts.getState().toast;
const getRequest = (app) => app.engine.getCalls('export').at(-1)[0];
const readOutput = (app) => readFakeAudio(app.disk, listExportPaths(app)[0]);

describe('startExport', () => {
  it('takes a job through queued, rendering and done', async () => {
    const app = await startApp();
    const statuses = new Set();
    app.stores.exports.subscribe(({ jobs }) => statuses.add(jobs[0].status));

    await startExport(app, app.track);

    expect([...statuses]).toEqual(['queued', 'rendering', 'done']);
  });

  it('stores the file by a relative URI, outside the cache', async () => {
    const app = await startWithFile();

    expect(app.job.outputUri).toBe(`app:exports/${app.job.id}.m4a`);
    expect(listExportPaths(app)).toEqual([app.stores.trackFiles.getAppPath(app.job.outputUri)]);
  });

  it("renders the chosen effect and leaves the track's own unchanged", async () => {
    const app = await startWithFile();

    expect(getRequest(app).effect.speed).toBeGreaterThan(1);
    expect(app.stores.library.getState().tracksById.get(app.track.id).activeEffectId).toBeNull();
  });

  it('renders the segments with the crossfade of playback', async () => {
    const app = await startApp();
    await addSegment(app, app.track);
    await app.stores.settings.getState().updateSettings({ crossfadeMs: 200 });

    await startExport(app, app.track);

    expect(getRequest(app)).toMatchObject({
      crossfadeMs: 200,
      segments: [{ startMs: 10_000, endMs: 30_000, isSkip: true, effect: NEUTRAL_EFFECT }],
    });
  });

  it.each([
    [true, 0.4],
    [false, 1],
  ])('with includeBalance %p renders the left ear at %p', async (includeBalance, expectedGain) => {
    const app = await startApp();
    await app.stores.library.getState().updateTrack(app.track.id, { balanceL: 0.4 });

    await startExport(app, app.track, { includeBalance });

    expect(getRequest(app).balanceL).toBe(expectedGain);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with includeAmbient %p renders %p layers', async (includeAmbient, expectedCount) => {
    const app = await startApp();
    await app.stores.ambientMix.getState().addSound('rain');

    await startExport(app, app.track, { includeAmbient });

    expect(getRequest(app).layers).toHaveLength(expectedCount);
  });

  it('passes no bit rate for a lossless format', async () => {
    const app = await startApp();

    await startExport(app, app.track, { format: 'flac' });

    expect(getRequest(app).bitrateKbps).toBeNull();
  });

  it('leaves the tags that the file has to the engine', async () => {
    const app = await startApp([{ title: 'A', artist: 'X; Y', album: 'Z', cover: 'image' }]);

    await startExport(app, app.track);

    expect(getRequest(app).tags).toEqual({});
  });

  it("supplies the library's title and cover for a file without them", async () => {
    const app = await startApp();

    await startExport(app, await addUntaggedTrack(app));

    expect(readOutput(app)).toMatchObject({ title: 'Demo', cover: 'directory cover' });
    expect(listExportPaths(app)).toHaveLength(1);
  });

  it('numbers the name of a second file', async () => {
    const app = await startWithFile();

    await startExport(app, app.track, { effectId: 'nightcore' });

    const fileNames = getJobs(app).map((job) => job.fileName);
    expect(fileNames).toEqual(['A (Nightcore) (2).m4a', 'A (Nightcore).m4a']);
  });

  it('creates one job for a double tap', async () => {
    const app = await startApp();

    await Promise.all([startExport(app, app.track), startExport(app, app.track)]);

    expect(getJobs(app)).toHaveLength(1);
  });

  it('renders one job at a time', async () => {
    const app = await startRendering();

    await startExport(app, app.tracks[1]);
    expect(getStatuses(app)).toEqual(['queued', 'rendering']);

    await app.finishRendering();
    expect(getStatuses(app)).toEqual(['done', 'done']);
  });

  it('renders a queued job with the settings of its start', async () => {
    const app = await startRendering();
    await startExport(app, app.tracks[1]);
    await addSegment(app, app.tracks[1]);

    await app.finishRendering();

    expect(getRequest(app).segments).toEqual([]);
  });

  it('holds a background task until the job is done', async () => {
    const app = await startApp();
    let statusesAtTaskEnd;
    app.services.backgroundTask.runTask = (task) =>
      task().then(() => (statusesAtTaskEnd = getStatuses(app)));

    await startExport(app, app.track);

    expect(statusesAtTaskEnd).toEqual(['done']);
  });

  it('delays a tag save until the render has ended', async () => {
    const app = await startRendering();
    const writeTags = jest.fn(async () => {});

    app.stores.trackFiles.locks.runWrite(app.track.id, writeTags);
    await flushPromises();
    expect(writeTags).not.toHaveBeenCalled();

    await app.finishRendering();
    expect(writeTags).toHaveBeenCalled();
  });

  it('finishes when the track and its cover are removed during the render', async () => {
    const app = await startApp();
    const track = await addUntaggedTrack(app);
    const releaseExport = app.engine.holdNextCall('export');
    await startExport(app, track);

    await app.stores.library.getState().deleteTrack(track.id);
    releaseExport();
    await flushPromises();

    expect(readOutput(app).cover).toBe('directory cover');
  });

  it('fails a queued job whose track is removed', async () => {
    const app = await startRendering();
    await startExport(app, app.tracks[1]);

    await app.stores.library.getState().deleteTrack(app.tracks[1].id);
    await app.finishRendering();

    expect(getJobs(app)[0]).toMatchObject({ status: 'failed', error: 'FILE_NOT_FOUND' });
  });

  it('offers Share in the toast of a finished job', async () => {
    const app = await startWithFile();

    getToast(app).action.onPress();

    expect(app.services.fileSharing.sharedFiles).toMatchObject([{ name: 'A (Nightcore).m4a' }]);
  });

  it.each([
    ['DISK_FULL', /enough storage/],
    ['FILE_NOT_FOUND', /wasn’t found/],
    ['NOTHING_TO_EXPORT', /whole track is skipped/],
    ['WAV_TOO_LARGE', /4 GB/],
  ])('stores and reports %s', async (code, expectedMessage) => {
    const app = await startApp();
    app.engine.failNextCall('export', code);

    await startExport(app, app.track);

    expect(await selectJobs(app.stores.database)).toMatchObject([
      { status: 'failed', error: code },
    ]);
    expect(getToast(app).message).toMatch(expectedMessage);
  });

  it('runs the next job after a failed one', async () => {
    const app = await startApp();
    app.engine.failNextCall('export', 'DISK_FULL');

    await Promise.all(app.tracks.map((track) => startExport(app, track)));

    expect(getStatuses(app)).toEqual(['done', 'failed']);
  });

  it('rejects without a job when the row cannot be inserted', async () => {
    const app = await startApp();
    app.services.sqlite.shouldFailWrites = true;

    await expect(startExport(app, app.track)).rejects.toMatchObject({
      code: 'DATABASE_WRITE_FAILED',
    });
    expect(getJobs(app)).toEqual([]);
  });

  it('fails the job and deletes its file when the result cannot be stored', async () => {
    const app = await startRendering();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    app.services.sqlite.shouldFailWrites = true;

    await app.finishRendering();
    warn.mockRestore();

    expect(getJobs(app)).toMatchObject([{ status: 'failed', error: 'DATABASE_WRITE_FAILED' }]);
    expect(listExportPaths(app)).toEqual([]);
  });
});

describe('cancelJob', () => {
  async function cancelJob(app, job) {
    await app.actions.cancelJob(job.id);
    await flushPromises();
  }

  it('stops a render, and stores its progress', async () => {
    const app = await startRendering();
    app.engine.emitExportProgress({ jobId: app.job.id, progress: 0.4 });

    await cancelJob(app, app.job);

    expect(app.engine.getCalls('cancelExport')).toEqual([[app.job.id]]);
    expect(await selectJobs(app.stores.database)).toMatchObject([
      { status: 'cancelled', progress: 0.4, error: null },
    ]);
  });

  it('never renders a queued job', async () => {
    const app = await startRendering();

    await cancelJob(app, await startExport(app, app.tracks[1]));
    await app.finishRendering();

    expect(getStatuses(app)).toEqual(['cancelled', 'done']);
    expect(app.engine.getCalls('export')).toHaveLength(1);
  });

  it('reaches a render that starts after the cancellation', async () => {
    const app = await startApp();
    const releaseTagRead = app.engine.holdNextCall('readTags');
    await cancelJob(app, await startExport(app, app.track));

    releaseTagRead();
    await flushPromises();

    const lastMethods = app.engine.calls.slice(-2).map((call) => call.method);
    expect(lastMethods).toEqual(['export', 'cancelExport']);
    expect(app.disk.getOpenDescriptorCount()).toBe(0);
  });

  it('deletes a file that the engine completed despite the cancellation', async () => {
    const app = await startRendering();
    app.engine.cancelExport = () => {};

    await cancelJob(app, app.job);
    await app.finishRendering();

    expect(getStatuses(app)).toEqual(['cancelled']);
    expect(listExportPaths(app)).toEqual([]);
  });

  it('does not change a finished job', async () => {
    const app = await startWithFile();

    await cancelJob(app, app.job);

    expect(await selectJobs(app.stores.database)).toMatchObject([{ status: 'done' }]);
  });
});

describe('loadExportStore', () => {
  it('keeps finished jobs and their files', async () => {
    const app = await startWithFile();

    const restartedApp = await restartStores(app);

    expect(getJobs(restartedApp)).toEqual([app.job]);
    expect(listExportPaths(restartedApp)).toHaveLength(1);
  });

  it('fails the jobs that were queued or rendering', async () => {
    const app = await startRendering();
    await startExport(app, app.tracks[1]);

    const restartedApp = await restartStores(app);

    const interruptedJob = { status: 'failed', error: 'EXPORT_INTERRUPTED' };
    expect(await selectJobs(restartedApp.stores.database)).toMatchObject([
      interruptedJob,
      interruptedJob,
    ]);
  });

  it('deletes a partial file', async () => {
    const app = await startRendering();
    app.disk.writeFile(getRequest(app).outputPath, 'partial');

    expect(listExportPaths(await restartStores(app))).toEqual([]);
  });
});

describe('deleteJob', () => {
  it('deletes the row and the file', async () => {
    const app = await startWithFile();

    await app.actions.deleteJob(app.job);

    expect(await selectJobs(app.stores.database)).toEqual([]);
    expect(listExportPaths(app)).toEqual([]);
  });
});

describe('addFileToLibrary', () => {
  it('adds a copy that outlives the export', async () => {
    const app = await startWithFile();

    await app.actions.addFileToLibrary(app.job);
    await app.actions.deleteJob(app.job);

    const { tracks } = app.stores.library.getState();
    const addedTrack = tracks.find((track) => track.fileName === app.job.fileName);
    expect(await app.stores.trackFiles.hasFile(addedTrack.uri)).toBe(true);
  });

  it('titles the copy after its effect', async () => {
    const app = await startStores();
    const [track] = await addTracks(app, ['Tide']);
    const job = await startExport(app, track, { effectId: 'radio' });

    await app.stores.exports.getState().addFileToLibrary(job);

    const titles = app.stores.library.getState().tracks.map(({ title }) => title);
    expect(titles.sort()).toEqual(['Tide', 'Tide (Radio)']);
  });

  it('adds a file only once', async () => {
    const app = await startWithFile();

    expect(await app.actions.addFileToLibrary(app.job)).toBe(true);
    expect(await app.actions.addFileToLibrary(app.job)).toBe(false);
  });

  it('rejects with the cause of a failed import', async () => {
    const app = await startWithFile();
    app.disk.isFull = true;

    await expect(app.actions.addFileToLibrary(app.job)).rejects.toMatchObject({
      code: 'DISK_FULL',
    });
  });
});
