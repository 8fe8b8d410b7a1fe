import { fireEvent, screen } from '@testing-library/react-native';

import { downloadSounds, getStatus } from '@test/support/ambientMix';
import { dragSlider, pressControl, renderApp } from '@test/support/renderApp';
import { startStores } from '@test/support/testStores';

async function renderSettings(downloadedIds = []) {
  const app = await startStores();
  await downloadSounds(app, downloadedIds);
  await renderApp(app);
  await pressControl('Settings');
  return app;
}

describe('SettingsScreen', () => {
  it('sends a new crossfade to the engine', async () => {
    const { services } = await renderSettings();
    await dragSlider('Crossfade between effects', 200);
    expect(services.audioEngine.getCalls('setCrossfade').at(-1)).toEqual([200]);
  });

  it('reverts a crossfade that could not be saved', async () => {
    const { services } = await renderSettings();
    services.sqlite.shouldFailWrites = true;
    await dragSlider('Crossfade between effects', 200);
    expect(screen.getByText('80 ms')).toBeOnTheScreen();
  });

  it('saves the theme', async () => {
    const { stores } = await renderSettings();
    await pressControl('Dark', 'radio');
    expect(stores.settings.getState().themeMode).toBe('dark');
  });

  it('shows the cache use against the chosen limit', async () => {
    await renderSettings(['thunder', 'owls']);
    await pressControl('25 MB', 'radio');
    expect(screen.getByText('1 KB of 25 MB · 2 sounds')).toBeOnTheScreen();
  });

  it('clears the cache after confirmation', async () => {
    const app = await renderSettings(['thunder']);
    fireEvent.press(screen.getByRole('button', { name: 'Clear cache' }));
    await pressControl('Clear');
    await screen.findByText('No sounds downloaded', {}, { timeout: 20_000 });
    expect(getStatus(app, 'thunder')).toBe('remote');
  });

  it('disables Clear cache while the cache is empty', async () => {
    await renderSettings();
    expect(screen.getByRole('button', { name: 'Clear cache' })).toBeDisabled();
  });
});

describe('LicensesScreen', () => {
  it('shows the licence of a tapped library', async () => {
    await renderSettings();
    await pressControl('Open-source licences');
    await pressControl(/^FFmpeg/);
    expect(screen.getByText(/^GNU LESSER GENERAL PUBLIC LICENSE Version/)).toBeOnTheScreen();
  });
});
