import { screen } from '@testing-library/react-native';

import { addSounds, getEngineLayerIds } from '@test/support/ambientMix';
import { pressControl, renderApp } from '@test/support/renderApp';
import { restartStores, startPlaying, startStores } from '@test/support/testStores';

const queryMixSummary = () => screen.queryByRole('button', { name: 'Ambient mix: Rain, Wind' });

async function renderWithMix(app) {
  await addSounds(app, ['rain', 'wind']);
  await renderApp(app);
  return app;
}

describe('MiniPlayer', () => {
  it('shows the effect and the layer count of a track', async () => {
    const app = await startPlaying(['A']);
    await app.stores.playerActions.selectEffect('nightcore');
    await renderWithMix(app);
    expect(screen.getByText('Nightcore · 2 sounds')).toBeOnTheScreen();
  });

  it('navigates to Now Playing, which shows the layer count', async () => {
    await renderWithMix(await startPlaying(['A']));
    await pressControl('Now playing: A');
    expect(screen.getByRole('button', { name: 'Ambient, 2 sounds' })).toHaveTextContent('Ambient2');
  });

  it('stays visible, and resumes a mix that was paused from it', async () => {
    const app = await renderWithMix(await startStores());
    await pressControl('Pause mix');
    await pressControl('Play mix');
    expect(getEngineLayerIds(app)).toEqual(['rain', 'wind']);
  });

  it('is hidden when the mix is stopped', async () => {
    await renderWithMix(await startStores());
    expect(queryMixSummary()).toBeOnTheScreen();
    await pressControl('Stop mix');
    expect(queryMixSummary()).toBeNull();
  });

  it('is absent for a remembered mix after a launch', async () => {
    const app = await startStores();
    await addSounds(app, ['rain', 'wind']);
    await renderApp(await restartStores(app));
    expect(queryMixSummary()).toBeNull();
  });
});
