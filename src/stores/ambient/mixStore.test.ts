import { BUILT_IN_MIXES } from '@/domain/ambientMix';
import { AMBIENT_SOUNDS } from '@/domain/ambientSound';
import { addSounds, getEngineGains, getEngineLayerIds, getMixIds } from '@test/support/ambientMix';
import { flushPromises, restartStores, startStores } from '@test/support/testStores';

const SOUND_IDS = AMBIENT_SOUNDS.map((sound) => sound.id);

let app;
const getMix = () => app.stores.ambientMix.getState();

beforeEach(async () => {
  app = await startStores();
});

/** Starts adding a sound, and holds its download until the returned function is called. */
async function startHeldDownload(soundId) {
  const releaseCall = app.services.audioEngine.holdNextCall('readTags');
  const addition = getMix().addSound(soundId);
  await flushPromises();
  return async () => {
    releaseCall();
    await addition;
    await flushPromises();
  };
}

describe('addSound', () => {
  it('plays a bundled sound while offline', async () => {
    app.services.connectivity.setOnline(false);
    await addSounds(app, ['rain']);
    expect(getEngineGains(app)).toEqual({ rain: expect.closeTo(0.64) });
  });

  it('adds a downloaded sound only when it is ready', async () => {
    const finishDownload = await startHeldDownload('thunder');
    expect(getMixIds(app)).toEqual([]);
    await finishDownload();
    expect(getEngineLayerIds(app)).toEqual(['thunder']);
  });

  it('downloads and adds a sound once on a double tap', async () => {
    await Promise.all([getMix().addSound('thunder'), getMix().addSound('thunder')]);
    expect(app.services.ambientFetcher.requestedKeys).toEqual(['thunder.opus']);
    expect(getMixIds(app)).toEqual(['thunder']);
  });

  it('does not start a mix that was paused during the download', async () => {
    const finishDownload = await startHeldDownload('thunder');
    getMix().pauseMix();
    await finishDownload();
    expect(getMixIds(app)).toEqual(['thunder']);
    expect(getEngineLayerIds(app)).toEqual([]);
  });

  it('refuses a thirteenth layer', async () => {
    await addSounds(app, SOUND_IDS.slice(0, 12));
    await expect(getMix().addSound('crickets')).rejects.toMatchObject({ code: 'TOO_MANY_LAYERS' });
  });

  it('counts a running download towards the layer limit', async () => {
    await addSounds(app, SOUND_IDS.slice(0, 11));
    await startHeldDownload('owls');
    await expect(getMix().addSound('crickets')).rejects.toMatchObject({ code: 'TOO_MANY_LAYERS' });
  });

  it('restores the volume that the sound last had', async () => {
    await addSounds(app, ['rain']);
    getMix().setLayerVolume('rain', 0.5);
    getMix().removeSound('rain');
    await addSounds(app, ['rain']);
    expect(getEngineGains(app)).toEqual({ rain: 0.25 });
  });

  it('removes and reports a layer that the engine cannot open', async () => {
    app.services.audioEngine.failNextCall('loadLayer', 'DECODE_FAILED');
    await addSounds(app, ['rain']);
    expect(getMixIds(app)).toEqual([]);
    expect(app.stores.toasts.getState().toast.message).toMatch(/damaged/);
  });

  it('keeps playing and reports a mix that cannot be saved', async () => {
    app.services.sqlite.shouldFailWrites = true;
    await addSounds(app, ['rain']);
    expect(getEngineLayerIds(app)).toEqual(['rain']);
    expect(app.stores.toasts.getState().toast.message).toMatch(/couldn’t be saved/);
  });
});

describe('removeSound', () => {
  it('leaves the other layers playing', async () => {
    await addSounds(app, ['rain', 'wind']);
    getMix().removeSound('rain');
    expect(getEngineLayerIds(app)).toEqual(['wind']);
  });

  it('stops the mix with its last layer', async () => {
    await addSounds(app, ['rain']);
    getMix().removeSound('rain');
    expect(getMix().status).toBe('stopped');
  });

  it('keeps a layer silent that was still loading', async () => {
    const releaseCall = app.services.audioEngine.holdNextCall('loadLayer');
    await addSounds(app, ['rain']);
    getMix().removeSound('rain');
    releaseCall();
    await flushPromises();
    expect(getEngineLayerIds(app)).toEqual([]);
  });
});

describe('applyLayers', () => {
  const { layers } = BUILT_IN_MIXES[0];

  it('replaces the playing layers', async () => {
    await addSounds(app, ['wind', 'rain']);
    getMix().applyLayers(layers);
    await flushPromises();
    expect(getEngineLayerIds(app).sort()).toEqual(['brown-noise', 'campfire', 'rain']);
  });

  it('does not restart a sound that both mixes have', async () => {
    await addSounds(app, ['rain']);
    getMix().applyLayers(layers);
    await flushPromises();
    const loadedIds = app.services.audioEngine.getCalls('loadLayer').map(([id]) => id);
    expect(loadedIds).toEqual(['rain', 'brown-noise', 'campfire']);
  });

  it('downloads a sound that is not in the cache', async () => {
    getMix().applyLayers([{ soundId: 'thunder', volume: 1 }]);
    await flushPromises();
    expect(getEngineGains(app)).toEqual({ thunder: 1 });
  });

  it('keeps an earlier download out of the new mix', async () => {
    const finishDownload = await startHeldDownload('thunder');
    getMix().applyLayers(layers);
    await finishDownload();
    expect(getMix().layers).toEqual(layers);
  });
});

describe('setMasterVolume', () => {
  it('sends the perceptual gain to the engine', () => {
    getMix().setMasterVolume(0.5);
    expect(app.services.audioEngine.getCalls('setMasterAmbientVolume').at(-1)).toEqual([0.25]);
  });
});

describe('loadMixStore', () => {
  it('restores the layers in order, with their volumes', async () => {
    await addSounds(app, ['wind', 'rain']);
    getMix().setLayerVolume('wind', 0.3);
    getMix().setMasterVolume(0.6);
    getMix().commitVolumes();
    app = await restartStores(app);
    expect(getMix()).toMatchObject({
      layers: [
        { soundId: 'wind', volume: 0.3 },
        { soundId: 'rain', volume: 0.8 },
      ],
      masterVolume: 0.6,
    });
  });

  it('does not start the mix', async () => {
    await addSounds(app, ['rain']);
    app = await restartStores(app);
    expect(getEngineLayerIds(app)).toEqual([]);
  });

  it('drops a stored layer whose sound has left the catalogue', async () => {
    await app.stores.database.write([{ sql: "INSERT INTO ambientLayers VALUES ('gone', 1, 1)" }]);
    app = await restartStores(app);
    expect(getMixIds(app)).toEqual([]);
  });
});
