import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '@/domain/errors';
import { getEngineGains, getEngineLayerIds } from '@test/support/ambientMix';
import { dragSlider, pressControl, renderApp, runAndFlush } from '@test/support/renderApp';
import { startStores } from '@test/support/testStores';

let app;
const pressTile = (name) => pressControl(name, 'checkbox');
const getTile = (name) => screen.getByRole('checkbox', { name });
const getLastSleepTimer = () => app.services.audioEngine.getCalls('setSleepTimer').at(-1)?.[0];

async function saveMixAs(name) {
  await pressControl('Mixes');
  await pressControl('Save this mix');
  fireEvent.changeText(screen.getByLabelText('Mix name'), name);
  await pressControl('Save');
}

async function startCustomTimer(text) {
  await pressControl('Sleep timer');
  await pressControl(/Custom time/);
  fireEvent.changeText(screen.getByLabelText('Minutes'), text);
  await pressControl('Start timer');
}

beforeEach(async () => {
  app = await startStores();
  await renderApp(app);
  await pressControl('Ambient Mixer');
});

describe('AmbientMixerScreen', () => {
  it('shows the sounds of the selected category only', async () => {
    await pressControl('White noise', 'radio');
    expect(getTile('Brown Noise')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Rain' })).toBeNull();
  });

  it('toggles a layer with its tile', async () => {
    await pressTile('Rain');
    expect(getTile('Rain')).toBeChecked();
    await pressTile('Rain');
    expect(getEngineLayerIds(app)).toEqual([]);
  });

  it('changes a volume while its slider is dragged', async () => {
    await pressTile('Rain');
    await dragSlider('Rain volume', 0.5, false);
    expect(getEngineGains(app)).toEqual({ rain: 0.25 });
  });

  it('pauses the mix without emptying it', async () => {
    await pressTile('Rain');
    await pressControl('Pause mix');
    expect(getEngineLayerIds(app)).toEqual([]);
    expect(getTile('Rain')).toBeChecked();
  });

  it('shows the progress of a download', async () => {
    app.services.ambientFetcher.download = (_remoteKey, onProgress) =>
      new Promise(() => onProgress(0.42));
    await runAndFlush(() => void fireEvent.press(getTile('Thunder, not downloaded')));
    expect(getTile('Thunder, downloading')).toHaveTextContent(/42%/);
  });

  it('shows "No connection" for a download while offline', async () => {
    await runAndFlush(() => app.services.connectivity.setOnline(false));
    await pressTile(/^Thunder/);
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('shows a message when the endpoint is not configured', async () => {
    app.services.ambientFetcher.download = () =>
      Promise.reject(new AppError('ENDPOINT_NOT_CONFIGURED', 'ENDPOINT_URL is null'));
    await pressTile(/^Thunder/);
    expect(screen.getByText(/not set up in this build/)).toBeOnTheScreen();
  });

  it.each([
    ['its tile', /^Thunder, download failed/, 'checkbox'],
    ['the message', 'Retry', 'button'],
  ])('retries a failed download from %s', async (_source, name, role) => {
    app.services.network.mode = 'httpError';
    await pressTile(/^Thunder/);
    app.services.network.mode = 'success';
    await pressControl(name, role);
    expect(getTile('Thunder')).toBeChecked();
  });
});

describe('MixesButton', () => {
  it('plays a built-in mix', async () => {
    await pressControl('Mixes');
    await pressControl(/^Calm/, 'radio');
    expect(getEngineLayerIds(app)).toEqual(['campfire', 'crickets', 'stream']);
  });

  it('lists a saved mix as the current one', async () => {
    await pressTile('Rain');
    await saveMixAs('Cabin');
    expect(screen.getByRole('radio', { name: /^Cabin/ })).toBeChecked();
  });

  it('keeps the typed name when the save fails', async () => {
    await pressTile('Rain');
    app.services.sqlite.shouldFailWrites = true;
    await saveMixAs('Cabin');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mix name')).toHaveDisplayValue('Cabin');
  });

  it('restores a deleted mix on Undo', async () => {
    await pressTile('Rain');
    await saveMixAs('Cabin');
    await pressControl('Delete Cabin');
    expect(screen.queryByRole('radio', { name: /^Cabin/ })).toBeNull();
    await pressControl('Undo');
    expect(screen.getByRole('radio', { name: /^Cabin/ })).toBeOnTheScreen();
  });

  it('clears the mix', async () => {
    await pressControl('Sleep');
    await pressControl('Mixes');
    await pressControl('Clear mix');
    expect(getEngineLayerIds(app)).toEqual([]);
  });
});

describe('SleepTimerSheet', () => {
  it('shows the remaining time with the mix', async () => {
    await pressTile('Rain');
    await pressControl('Sleep timer');
    await pressControl('30 minutes', 'radio');
    expect(await screen.findByText('1 sound · stops in 30 min')).toBeOnTheScreen();
  });

  it('starts a custom time', async () => {
    await startCustomTimer('95');
    expect(getLastSleepTimer()).toEqual({ mode: 'duration', durationMs: 5_700_000 });
  });

  it('refuses a custom time of 0', async () => {
    await startCustomTimer('0');
    expect(screen.getByText(/from 1 to 720/)).toBeOnTheScreen();
    expect(getLastSleepTimer()).toBeUndefined();
  });

  it('disables "End of track" without a track', async () => {
    await pressControl('Sleep timer');
    expect(screen.getByRole('radio', { name: /^End of track/ })).toBeDisabled();
  });

  it('cancels a running timer', async () => {
    await runAndFlush(() =>
      app.stores.sleepTimer.getState().startTimer({ mode: 'duration', durationMs: 900_000 }),
    );
    await pressControl('Sleep timer, stops in 15 min');
    await pressControl('Turn off');
    expect(getLastSleepTimer()).toBeNull();
  });
});
