import { fireEvent, screen } from '@testing-library/react-native';

import { dragSlider, pressControl, renderApp, runAndFlush } from '@test/support/renderApp';
import { getCurrentTitle, startPlaying } from '@test/support/testStores';

async function renderNowPlaying(titles = ['A']) {
  const app = await startPlaying(titles);
  await renderApp(app);
  await pressControl('Now playing: A');
  return { ...app, engine: app.services.audioEngine };
}

const getQueueIds = (app) => app.stores.player.playback.getState().queue.trackIds;

describe('NowPlayingScreen', () => {
  it('shows "None" as the first, selected chip', async () => {
    await renderNowPlaying();
    const [firstChip] = screen.getAllByRole('radio');
    expect(firstChip).toHaveAccessibleName('None');
    expect(firstChip).toBeChecked();
  });

  it('saves a tapped effect for the current track only', async () => {
    await renderNowPlaying(['A', 'B']);
    await pressControl('Nightcore', 'radio');
    await pressControl('Next');
    expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
    await pressControl('Previous');
    expect(screen.getByRole('radio', { name: 'Nightcore' })).toBeChecked();
  });

  it('reports an effect that could not be saved', async () => {
    const { services } = await renderNowPlaying();
    services.sqlite.shouldFailWrites = true;
    await pressControl('Nightcore', 'radio');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
  });

  it('pauses the engine', async () => {
    const { engine } = await renderNowPlaying();
    await pressControl('Pause');
    expect(engine.state.isPlaying).toBe(false);
  });

  it('shows the elapsed time', async () => {
    const { engine } = await renderNowPlaying();
    await runAndFlush(() => engine.emitPosition(84_000));
    expect(screen.getByTestId('elapsed-time')).toHaveTextContent('1:24');
  });

  it('seeks once, on release', async () => {
    const { engine } = await renderNowPlaying();
    await dragSlider('Position', 30_000, false);
    await dragSlider('Position', 60_000);
    expect(engine.getCalls('seek')).toEqual([[60_000]]);
  });

  it('applies the balance while dragging', async () => {
    const { engine } = await renderNowPlaying();
    await dragSlider('Left ear', 0.3, false);
    expect(engine.getCalls('setBalance')).toEqual([[0.3, 1]]);
  });

  it('shows a hint only when both ears are at zero', async () => {
    await renderNowPlaying();
    await dragSlider('Left ear', 0);
    expect(screen.queryByText(/Both ears/)).toBeNull();
    await dragSlider('Right ear', 0);
    expect(screen.getByText(/Both ears/)).toBeOnTheScreen();
  });

  it('closes when its only track is removed', async () => {
    const { stores, tracks } = await renderNowPlaying();
    await runAndFlush(() => stores.library.getState().deleteTrack(tracks[0].id));
    expect(await screen.findByText('No music yet')).toBeOnTheScreen();
  });
});

describe('QueueSheet', () => {
  let app;
  beforeEach(async () => {
    app = await renderNowPlaying(['A', 'B', 'C']);
    await pressControl('Queue');
  });

  it('plays a tapped track', async () => {
    await pressControl('Play C');
    expect(getCurrentTitle(app)).toBe('C');
  });

  it('removes a track', async () => {
    await pressControl('Remove B from the queue');
    expect(getQueueIds(app)).toEqual([app.tracks[0].id, app.tracks[2].id]);
  });

  it('moves a track with the accessibility action', async () => {
    const handle = screen.getByRole('adjustable', { name: 'Reorder C' });
    const event = { nativeEvent: { actionName: 'decrement' } };
    await runAndFlush(() => fireEvent(handle, 'accessibilityAction', event));
    expect(getQueueIds(app)).toEqual([0, 2, 1].map((index) => app.tracks[index].id));
  });
});
