import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readFakeAudio } from '@test/fakes/fakeAudioFile';
import { pressControl, renderApp, runAndFlush } from '@test/support/renderApp';
import { startStores } from '@test/support/testStores';

const AUDIO = { title: 'Tide', artist: 'A; B', album: 'Low Sun', cover: 'old image' };

let services, stores, file;

async function openEditor(audio = AUDIO) {
  const app = await startStores();
  ({ services, stores } = app);
  file = services.mediaFiles.addAudioFile('Tide.mp3', audio);
  await stores.imports.getState().importCandidates([{ file }]);
  await renderApp(app);
  await pressControl('More for Tide');
  await pressControl('Edit tags');
  await screen.findByLabelText('Comments');
}

const typeText = (label, text) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
const getSentChanges = () => services.audioEngine.getCalls('writeTags').map((call) => call[1]);
const readFile = () => readFakeAudio(services.disk, file.uri);
const listCachePaths = () => services.disk.listPaths().filter((path) => path.includes('/cache/'));
const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Comments').length).toBe(0));

/** Does not wait for the save, which may be held or may be waiting for an answer. */
function pressSave() {
  return runAndFlush(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });
}

async function saveArtist() {
  typeText('Artist', 'Harbor Lights');
  await pressSave();
}

async function pickGalleryImage() {
  services.imagePicker.pickedPath = '/app/cache/cropped.jpg';
  services.disk.writeFile(services.imagePicker.pickedPath, 'gallery image');
  await pressControl('From gallery');
}

describe('TagEditorScreen', () => {
  it('shows the tags and the file facts, with Save disabled', async () => {
    await openEditor();
    expect(screen.getByLabelText('Artist')).toHaveDisplayValue('A; B');
    expect(screen.getByText('MP3 · 44.1 kHz · 1 KB')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('sends neither unedited fields nor a title from the file name', async () => {
    await openEditor({ ...AUDIO, title: null });
    await saveArtist();
    expect(getSentChanges()).toEqual([{ artist: 'Harbor Lights' }]);
  });

  it('returns to an updated library after a save', async () => {
    await openEditor();
    await saveArtist();
    await waitUntilClosed();
    expect(screen.getByText('Harbor Lights · Low Sun')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    await openEditor();
    typeText('Artist', 'Harbor Lights');
    const button = screen.getByRole('button', { name: 'Save' });
    await runAndFlush(() => [fireEvent.press(button), fireEvent.press(button)]);
    expect(getSentChanges()).toHaveLength(1);
  });

  it('asks before it discards edits', async () => {
    await openEditor();
    typeText('Comments', 'Recorded at the pier');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Comments')).toHaveDisplayValue('Recorded at the pier');
  });

  it('saves a gallery image and deletes its temporary files', async () => {
    await openEditor();
    await pickGalleryImage();
    await pressSave();
    await waitUntilClosed();
    expect(readFile().cover).toBe('gallery image');
    await waitFor(() => expect(listCachePaths()).toEqual([]));
  });

  it('keeps the image for a save that outlives the screen', async () => {
    await openEditor();
    await pickGalleryImage();
    const releaseCall = services.audioEngine.holdNextCall('writeTags');
    await pressSave();
    await pressControl('Back');
    await pressControl('Discard');
    await waitUntilClosed();
    await runAndFlush(releaseCall);
    expect(readFile().cover).toBe('gallery image');
  });

  it('reports an invalid image when it is picked', async () => {
    await openEditor();
    services.audioEngine.failNextCall('storeCover', 'INVALID_IMAGE');
    await pickGalleryImage();
    expect(screen.getByText(/This picture couldn’t be opened/)).toBeOnTheScreen();
  });

  it('removes the cover', async () => {
    await openEditor();
    await pressControl('Remove cover');
    await pressSave();
    expect(readFile().cover).toBeNull();
  });

  it('has nothing to save after a cover change is undone', async () => {
    await openEditor();
    await pressControl('Remove cover');
    await pressControl('Undo change');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each([
    ['FILE_READ_ONLY', /read-only/],
    ['DRM_PROTECTED', /copy-protected/],
    ['IO_FAILED', /couldn’t be written/],
  ])('offers an edited copy after %s', async (code, cause) => {
    await openEditor();
    services.audioEngine.failNextCall('writeTags', code);
    await saveArtist();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    await pressControl('Save a copy');
    await waitUntilClosed();
    expect(stores.library.getState().tracks).toMatchObject([
      { artist: 'Harbor Lights', uri: expect.stringMatching(/^app:/) },
    ]);
  });

  it('keeps the edits when the copy is declined', async () => {
    await openEditor();
    services.mediaFiles.makeReadOnly(file.uri);
    await saveArtist();
    await pressControl('Cancel');
    expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Harbor Lights');
  });

  it('saves after a running export, and shows a notice meanwhile', async () => {
    await openEditor();
    const [track] = stores.library.getState().tracks;
    const finishExport = services.audioEngine.holdNextCall('export');
    const options = { effectId: null, format: 'wav', includeAmbient: false, includeBalance: false };
    await runAndFlush(() => stores.exports.getState().startExport(track, options));
    await saveArtist();
    expect(screen.getByText(/as soon as this track’s export has finished/)).toBeOnTheScreen();
    expect(getSentChanges()).toEqual([]);
    await runAndFlush(finishExport);
    expect(readFile().artist).toBe('Harbor Lights');
  });

  it('reports that a format cannot hold tags', async () => {
    await openEditor();
    services.audioEngine.failNextCall('writeTags', 'TAGS_UNSUPPORTED');
    await saveArtist();
    expect(screen.getByText('This kind of file can’t hold tags.')).toBeOnTheScreen();
  });
});

describe('CoverSearchSheet', () => {
  it('searches for the edited artist and album, only when asked', async () => {
    await openEditor();
    typeText('Artist', 'Harbor Lights');
    expect(services.coverSource.queries).toEqual([]);
    await pressControl('Find online');
    expect(services.coverSource.queries).toEqual([{ artist: 'Harbor Lights', album: 'Low Sun' }]);
  });

  it('asks for a query when the track has no artist or album', async () => {
    await openEditor({ title: 'Tide' });
    await pressControl('Find online');
    expect(screen.getByText('Search for a cover')).toBeOnTheScreen();
    expect(services.coverSource.queries).toEqual([]);
  });

  it('saves the chosen result and deletes every download', async () => {
    await openEditor();
    await pressControl('Find online');
    await pressControl('Cover 2 of 3');
    await pressSave();
    expect(readFile().cover).toBe(services.coverSource.results[1]);
    await waitFor(() => expect(listCachePaths()).toEqual([]));
  });

  it('ignores a late response to an earlier query', async () => {
    await openEditor();
    let respondLate;
    jest
      .spyOn(services.coverSource, 'search')
      .mockReturnValueOnce(new Promise((resolve) => (respondLate = resolve)))
      .mockResolvedValueOnce([]);
    await pressControl('Find online');
    expect(screen.getByRole('progressbar', { name: 'Searching' })).toBeOnTheScreen();
    typeText('Album', 'High Sun');
    await pressControl('Search');
    await runAndFlush(() => respondLate(services.coverSource.results));
    expect(screen.getByText('No covers found')).toBeOnTheScreen();
  });

  it('retries after "No connection"', async () => {
    await openEditor();
    services.network.mode = 'offline';
    await pressControl('Find online');
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    services.network.mode = 'success';
    await pressControl('Retry');
    expect(await screen.findByRole('button', { name: 'Cover 1 of 3' })).toBeOnTheScreen();
  });

  it('retries a picture that did not load', async () => {
    await openEditor();
    jest.spyOn(services.coverSource, 'download').mockRejectedValueOnce(new Error('Timeout'));
    await pressControl('Find online');
    await pressControl('Cover 1 of 3 didn’t load. Retry');
    expect(await screen.findByRole('button', { name: 'Cover 1 of 3' })).toBeOnTheScreen();
  });

  it('reports when the build has no endpoint', async () => {
    await openEditor();
    services.network.mode = 'notConfigured';
    await pressControl('Find online');
    expect(screen.getByText('Online features are not set up in this build.')).toBeOnTheScreen();
  });
});
