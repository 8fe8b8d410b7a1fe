import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl, renderApp, runAndFlush } from '@test/support/renderApp';
import { addTracks, startStores } from '@test/support/testStores';

const getListedTitles = () =>
  screen
    .queryAllByRole('button', { name: /^More for / })
    .map((button) => button.props.accessibilityLabel.replace('More for ', ''));

async function renderLibrary(entries = []) {
  const app = await startStores();
  const tracks = await addTracks(app, entries);
  await renderApp(app);
  return { ...app, tracks };
}

describe('LibraryScreen', () => {
  it('lists the files picked from the empty state', async () => {
    const { mediaFiles } = (await renderLibrary()).services;
    expect(screen.getByText('No music yet')).toBeOnTheScreen();
    mediaFiles.pickedAudioFiles = ['A.mp3', 'B.mp3'].map((name) => mediaFiles.addAudioFile(name));
    await pressControl('Add music');
    expect(getListedTitles()).toEqual(['A', 'B']);
  });

  it('offers the system settings when permission is denied', async () => {
    const { mediaPermission } = (await renderLibrary()).services;
    mediaPermission.isGranted = false;
    await pressControl('Add music');
    await pressControl('Open settings');
    expect(mediaPermission.openSettingsCount).toBe(1);
  });

  it('shows the progress of an import', async () => {
    const { mediaFiles, audioEngine } = (await renderLibrary()).services;
    mediaFiles.pickedAudioFiles = [mediaFiles.addAudioFile('A.mp3')];
    audioEngine.holdNextCall('readTags');
    await pressControl('Add music');
    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  it('names each file that failed and its cause', async () => {
    const { mediaFiles } = (await renderLibrary()).services;
    mediaFiles.pickedAudioFiles = [mediaFiles.addFile('blank.mp3', '')];
    await pressControl('Add music');
    expect(screen.getByText('blank.mp3')).toBeOnTheScreen();
    expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
  });

  it('filters by the search text', async () => {
    await renderLibrary([{ title: 'A', artist: 'Émile' }, 'B']);
    await runAndFlush(() => fireEvent.changeText(screen.getByRole('searchbox'), 'emile'));
    expect(getListedTitles()).toEqual(['A']);
  });

  it('sorts by the chosen order', async () => {
    const { stores } = await renderLibrary([{ title: 'A', durationMs: 900_000 }, 'B']);
    await pressControl('Sort by: Recent');
    await pressControl('Length', 'radio');
    await screen.findByRole('button', { name: 'Sort by: Length' });
    expect(stores.library.getState().tracks.map((track) => track.title)).toEqual(['B', 'A']);
  });

  it('mounts only the rows near the screen', async () => {
    await renderLibrary(Array.from({ length: 500 }, (_, index) => `Track ${index}`));
    expect(getListedTitles().length).toBeGreaterThan(0);
    expect(getListedTitles().length).toBeLessThan(40);
  });

  it('plays a tapped track and opens Now Playing', async () => {
    const { services } = await renderLibrary(['A']);
    await pressControl('A, Unknown artist');
    expect(screen.getByText('Now Playing')).toBeOnTheScreen();
    expect(services.audioEngine.state.isPlaying).toBe(true);
  });

  it('removes a track from its long-press menu after confirmation', async () => {
    await renderLibrary(['A']);
    await runAndFlush(() => fireEvent(screen.getByLabelText('A, Unknown artist'), 'longPress'));
    await pressControl('Remove from library');
    await pressControl('Remove');
    expect(await screen.findByText('No music yet')).toBeOnTheScreen();
  });

  it('offers to locate or remove a track whose file is missing', async () => {
    const { services, tracks } = await renderLibrary(['A']);
    services.mediaFiles.makeMissing(tracks[0].uri);
    await pressControl(/^A, /);
    expect(screen.getByText('File not found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Locate file' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove from library' })).toBeOnTheScreen();
  });

  it('opens on retry after the database failed to open', async () => {
    const services = createFakeServices();
    services.sqlite.shouldFailOpen = true;
    await renderApp({ services });
    expect(await screen.findByText('Your library couldn’t be opened')).toBeOnTheScreen();
    services.sqlite.shouldFailOpen = false;
    await pressControl('Try again');
    expect(await screen.findByText('No music yet')).toBeOnTheScreen();
  });
});
