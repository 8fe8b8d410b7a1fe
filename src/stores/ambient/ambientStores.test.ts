import { addSounds, getEngineLayerIds, getStatus } from '@test/support/ambientMix';
import { flushPromises, restartStores, startPlaying, startStores } from '@test/support/testStores';

import { acquireCurrentMix } from './ambientStores';

let app;
const getMix = () => app.stores.ambientMix.getState();

async function sendCommand(command) {
  app.services.mediaSession.emitCommand(command);
  await flushPromises();
}

beforeEach(async () => {
  app = await startStores();
});

describe('acquireCurrentMix', () => {
  it('applies the perceptual curve and the master volume', async () => {
    await addSounds(app, ['rain']);
    getMix().setLayerVolume('rain', 0.5);
    getMix().setMasterVolume(0.5);
    expect(await acquireCurrentMix(app.stores)).toMatchObject({
      names: ['Rain'],
      layers: [{ path: '/app/bundle/rain.opus', volume: 0.0625 }],
    });
  });

  it('keeps the files from eviction until they are released', async () => {
    await addSounds(app, ['thunder']);
    const { releaseFiles } = await acquireCurrentMix(app.stores);
    getMix().removeSound('thunder');
    await app.stores.ambientSounds.getState().clearCache();
    expect(getStatus(app, 'thunder')).toBe('ready');

    releaseFiles();
    await app.stores.ambientSounds.getState().clearCache();
    expect(getStatus(app, 'thunder')).toBe('remote');
  });
});

describe('getAmbientPlayback', () => {
  beforeEach(() => addSounds(app, ['rain', 'wind']));

  it('shows the mix in the notification', () => {
    expect(app.services.mediaSession.state).toMatchObject({ title: 'Rain, Wind', isPlaying: true });
  });

  it('removes the notification when the mix stops', () => {
    getMix().stopMix();
    expect(app.services.mediaSession.state).toBeNull();
  });

  it('pauses the mix when headphones are unplugged', async () => {
    await sendCommand({ type: 'outputDisconnected' });
    expect(getEngineLayerIds(app)).toEqual([]);
  });

  it('resumes the mix after a call', async () => {
    await sendCommand({ type: 'interruptionBegan', isPermanent: false });
    await sendCommand({ type: 'interruptionEnded' });
    expect(getEngineLayerIds(app)).toEqual(['rain', 'wind']);
  });

  it('pauses the mix when the sleep timer expires', () => {
    app.services.audioEngine.emitSleepTimerExpired();
    expect(getMix().status).toBe('paused');
  });

  it('removes only the layer that fails while it plays', () => {
    app.services.audioEngine.emitError({ code: 'IO_FAILED', layerId: 'rain' });
    expect(getMix().layers.map(({ soundId }) => soundId)).toEqual(['wind']);
  });

  it('pauses the mix when the output fails', () => {
    app.services.audioEngine.emitError({ code: 'OUTPUT_FAILED', message: '', playbackId: null });
    expect(getMix().status).toBe('paused');
  });
});

describe('savedMixes', () => {
  const layers = [{ soundId: 'rain', volume: 0.4 }];
  const getSavedMixes = () => app.stores.savedMixes.getState();

  it('keeps saved mixes across a restart, newest first', async () => {
    await getSavedMixes().saveMix('First', layers);
    await getSavedMixes().saveMix(' "Émile’s" 100% ', layers);
    app = await restartStores(app);
    expect(getSavedMixes().mixes).toMatchObject([
      { name: '"Émile’s" 100%', layers },
      { name: 'First', layers },
    ]);
  });

  it('deletes a mix permanently', async () => {
    await getSavedMixes().saveMix('First', layers);
    await getSavedMixes().deleteMix(getSavedMixes().mixes[0].id);
    app = await restartStores(app);
    expect(getSavedMixes().mixes).toEqual([]);
  });
});

describe('sleepTimer', () => {
  const getSleepTimer = () => app.stores.sleepTimer.getState();

  it('is cleared by its expiry', () => {
    getSleepTimer().startTimer({ mode: 'duration', durationMs: 60_000 });
    app.services.audioEngine.emitSleepTimerExpired();
    expect(getSleepTimer().timer).toBeNull();
  });

  it('cancels an end-of-track timer when the queue empties', async () => {
    app = await startPlaying(['A']);
    getSleepTimer().startTimer({ mode: 'endOfTrack' });
    await app.stores.playerActions.removeFromQueue(app.tracks[0].id);
    expect(app.services.audioEngine.getCalls('setSleepTimer').at(-1)).toEqual([null]);
  });
});
