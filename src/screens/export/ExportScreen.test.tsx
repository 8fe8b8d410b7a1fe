import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { fireEvent, screen } from '@testing-library/react-native';

import { getJobs } from '@test/support/exportData';
import { addSegment } from '@test/support/filterEditorData';
import { pressControl, renderApp, runAndFlush } from '@test/support/renderApp';
import { addTracks, startStores } from '@test/support/testStores';

import { DOUBLE_TAP_INTERVAL_MS } from './DoubleTapGuard';

async function openExport(title = 'A') {
  await pressControl(`More for ${title}`);
  await pressControl('Export');
  await screen.findByRole('heading', { name: 'Export' });
}

/** Opens the screen for a 3:00 track named "A", after `prepare` has run. */
async function renderExport({ audio = {}, trackChanges = null, prepare = async () => {} } = {}) {
  const app = await startStores();
  const [track] = await addTracks(app, [{ title: 'A', ...audio }, 'B']);
  if (trackChanges) {
    await app.stores.library.getState().updateTrack(track.id, trackChanges);
  }
  await prepare(app, track);
  await renderApp(app);
  await openExport();
  return { ...app, track, engine: app.services.audioEngine };
}

async function renderRunningExport() {
  const app = await renderExport();
  const releaseExport = app.engine.holdNextCall('export');
  await pressControl('MP3', 'radio');
  await pressControl('Export');
  const emitProgress = (progress) =>
    runAndFlush(() => app.engine.emitExportProgress({ jobId: getJobs(app)[0].id, progress }));
  return { ...app, releaseExport, emitProgress };
}

async function renderFinishedExport() {
  const app = await renderExport();
  await pressControl('Export');
  await runAndFlush(app.stores.toasts.getState().dismissToast);
  return app;
}

const getRadio = (name) => screen.getByRole('radio', { name });
const getExportButton = () => screen.getByRole('button', { name: 'Export' });

describe('ExportScreen', () => {
  it("starts from the track's effect", async () => {
    await renderExport({ trackChanges: { activeEffectId: 'nightcore' } });
    expect(getRadio('Nightcore')).toBeChecked();
  });

  it('shows the length and the size that the options give', async () => {
    await renderExport({ prepare: addSegment });
    await pressControl('Slowed + Reverb', 'radio');
    await pressControl('320 kbps', 'radio');
    expect(screen.getByText('3:20')).toBeOnTheScreen();
    expect(screen.getByText('8 MB')).toBeOnTheScreen();
  });

  it("shows the source's depth and rate for a lossless format", async () => {
    await renderExport({ audio: { sampleRate: 96_000, bitsPerSample: 24 } });
    await pressControl('FLAC', 'radio');
    expect(getRadio('Lossless · 24-bit · 96 kHz')).toBeChecked();
    expect(screen.queryByText('192 kbps')).toBeNull();
  });

  it('navigates to the mixer for an empty mix, and includes what is chosen there', async () => {
    const { stores } = await renderExport();
    await pressControl(/^Include ambient sounds/);
    await screen.findByRole('heading', { name: 'Ambient Mixer' });
    await runAndFlush(() => stores.ambientMix.getState().addSound('rain'));
    await pressControl('Back');
    expect(screen.getByRole('switch', { name: 'Include ambient sounds' })).toBeChecked();
  });

  it('includes a mix that is playing', async () => {
    await renderExport({ prepare: (app) => app.stores.ambientMix.getState().addSound('rain') });
    expect(screen.getByRole('switch', { name: 'Include ambient sounds' })).toBeChecked();
  });

  it('has no balance switch at 100/100', async () => {
    await renderExport();
    expect(screen.queryByRole('switch', { name: 'Apply ear balance' })).toBeNull();
  });

  it('shows another balance with its switch on', async () => {
    await renderExport({ trackChanges: { balanceR: 0.7 } });
    expect(screen.getByRole('switch', { name: 'Apply ear balance' })).toBeChecked();
    expect(screen.getByText('Left 100% · Right 70%')).toBeOnTheScreen();
  });

  it('refuses a silent balance until it is switched off', async () => {
    await renderExport({ trackChanges: { balanceL: 0, balanceR: 0 } });
    expect(getExportButton()).toBeDisabled();
    await pressControl('Apply ear balance', 'switch');
    expect(getExportButton()).toBeEnabled();
  });

  it('refuses a wholly skipped track', async () => {
    const prepare = (app, track) => addSegment(app, track, { startMs: 0, endMs: 180_000 });
    await renderExport({ prepare });
    expect(screen.getByText(/whole track is skipped/)).toBeOnTheScreen();
    expect(getExportButton()).toBeDisabled();
  });

  it('refuses a WAV past 4 GB', async () => {
    await renderExport({ audio: { durationMs: 7 * 3_600_000 } });
    await pressControl('WAV', 'radio');
    expect(screen.getByText(/larger than 4 GB/)).toBeOnTheScreen();
    expect(getExportButton()).toBeDisabled();
  });

  it('refuses a track whose file is missing', async () => {
    const { services, track } = await renderExport();
    services.mediaFiles.makeMissing(track.uri);
    await pressControl('Export');
    expect(screen.getByText(/^The track wasn’t found/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  });

  it('shows the progress with the time remaining', async () => {
    const { emitProgress } = await renderRunningExport();
    for (const progress of [0.2, 0.3, 0.4, 0.5, 0.62]) {
      await emitProgress(progress);
    }
    expect(screen.getByText('62%')).toBeOnTheScreen();
    expect(screen.getByText(/^3:00 · about 4.3 MB · \d+ s left$/)).toBeOnTheScreen();
  });

  it('returns to the same options after Cancel', async () => {
    await renderRunningExport();
    await runAndFlush(() => waitForTimeout(DOUBLE_TAP_INTERVAL_MS + 1));
    await pressControl('Cancel');
    expect(getRadio('MP3')).toBeChecked();
    expect(getExportButton()).toBeEnabled();
  });

  it('shows the running job on return', async () => {
    const { emitProgress } = await renderRunningExport();
    await pressControl('Back');
    await emitProgress(0.3);
    await openExport();
    expect(screen.getByText('30%')).toBeOnTheScreen();
  });

  it('shows no toast for a job that finishes in view', async () => {
    const { releaseExport } = await renderRunningExport();
    await runAndFlush(releaseExport);
    expect(screen.getByText('Your file is ready')).toBeOnTheScreen();
    expect(screen.queryByText('Export finished')).toBeNull();
  });

  it('reports a job that finishes elsewhere, and shows it on return', async () => {
    const { releaseExport } = await renderRunningExport();
    await pressControl('Back');
    await runAndFlush(releaseExport);
    expect(screen.getByText('Export finished')).toBeOnTheScreen();
    await openExport();
    expect(screen.getByText('A.mp3')).toBeOnTheScreen();
  });

  it("shows another track's job as queued", async () => {
    await renderRunningExport();
    await pressControl('Back');
    await openExport('B');
    await pressControl('Export');
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  it('offers to try again after a failure', async () => {
    const { engine } = await renderExport();
    engine.failNextCall('export', 'DISK_FULL');
    await pressControl('Export');
    expect(screen.getByText(/^There isn’t enough storage/)).toBeOnTheScreen();
    await pressControl('Try again');
    expect(screen.getByText('Your file is ready')).toBeOnTheScreen();
  });

  it('shows why a job could not be created', async () => {
    const { services } = await renderExport();
    services.sqlite.shouldFailWrites = true;
    await pressControl('Export');
    expect(screen.getByText(/^The export couldn’t be saved/)).toBeOnTheScreen();
  });

  it('opens one share sheet for a double tap', async () => {
    const { services } = await renderFinishedExport();
    const button = screen.getByRole('button', { name: 'Share' });
    await runAndFlush(() => [fireEvent.press(button), fireEvent.press(button)]);
    expect(services.fileSharing.sharedFiles).toMatchObject([
      { name: 'A.m4a', mimeType: 'audio/mp4' },
    ]);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with shouldCancelSave %p confirms a save %p times', async (shouldCancelSave, count) => {
    const { services } = await renderFinishedExport();
    services.fileSharing.shouldCancelSave = shouldCancelSave;
    await pressControl('Save to device');
    expect(screen.queryAllByText('Saved to your device')).toHaveLength(count);
  });

  it('starts from the last format for another track', async () => {
    const { releaseExport } = await renderRunningExport();
    await runAndFlush(releaseExport);
    await pressControl('Back');
    await openExport('B');
    expect(getRadio('MP3')).toBeChecked();
  });

  it('returns to the options for another version', async () => {
    await renderFinishedExport();
    await pressControl('Export another version');
    expect(getExportButton()).toBeEnabled();
  });

  it('shows a message when the track has been removed', async () => {
    const { stores, track } = await renderExport();
    await runAndFlush(() => stores.library.getState().deleteTrack(track.id));
    expect(screen.getByText('Track not in your library')).toBeOnTheScreen();
  });
});
