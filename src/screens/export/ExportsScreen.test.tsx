import { screen } from '@testing-library/react-native';

import { getJobs, listExportPaths, startExport } from '@test/support/exportData';
import { pressControl, renderApp, runAndFlush } from '@test/support/renderApp';
import { addTracks, startStores } from '@test/support/testStores';

/** Opens the screen through Settings, after `prepare` has run with a track named "A". */
async function renderExports(prepare = async () => {}) {
  const app = await startStores();
  const [track] = await addTracks(app, ['A']);
  await prepare(app, track);
  app.stores.toasts.getState().dismissToast();
  await renderApp(app);
  await pressControl('Settings');
  await pressControl(/^Exports/);
  // FlashList updates once more after its first frame.
  await runAndFlush();
  return { ...app, track };
}

const exportTrack = (app, track) => startExport(app, track, { effectId: 'nightcore' });

async function chooseAction(label) {
  await pressControl(/^A \(Nightcore\)/);
  await pressControl(label);
}

describe('ExportsScreen', () => {
  it('has an empty state', async () => {
    await renderExports();
    expect(screen.getByText('No exports yet')).toBeOnTheScreen();
  });

  it('shows the space that the files use', async () => {
    await renderExports(exportTrack);
    expect(screen.getByText('1 file · 1 KB')).toBeOnTheScreen();
  });

  it('adds a file to the library', async () => {
    const { stores } = await renderExports(exportTrack);
    await chooseAction('Add to library');
    await screen.findByText('Added to your library');
    expect(stores.library.getState().tracks).toHaveLength(2);
  });

  it('keeps a file whose track has been removed', async () => {
    const { stores, services, track } = await renderExports(exportTrack);
    await runAndFlush(() => stores.library.getState().deleteTrack(track.id));
    await chooseAction('Save to device');
    await screen.findByText('Saved to your device');
    expect(services.fileSharing.savedFiles).toMatchObject([{ name: 'A (Nightcore).m4a' }]);
  });

  it('deletes a file only after a confirmation', async () => {
    const app = await renderExports(exportTrack);
    await chooseAction('Delete');
    await screen.findByText('Delete this export?');
    expect(listExportPaths(app)).toHaveLength(1);
    await pressControl('Delete');
    await screen.findByText('No exports yet');
    expect(listExportPaths(app)).toEqual([]);
  });

  it('cancels a running job', async () => {
    const app = await renderExports((app, track) => {
      app.services.audioEngine.holdNextCall('export');
      return exportTrack(app, track);
    });
    await pressControl('Cancel');
    expect(getJobs(app)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('reopens a failed job with its options', async () => {
    await renderExports((app, track) => {
      app.services.audioEngine.failNextCall('export', 'DISK_FULL');
      return exportTrack(app, track);
    });
    await chooseAction('Try again');
    expect(await screen.findByRole('radio', { name: 'Nightcore' })).toBeChecked();
  });
});
