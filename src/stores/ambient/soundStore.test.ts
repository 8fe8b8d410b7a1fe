import { AppError } from '@/domain/errors';
import { encodeFakeAudio } from '@test/fakes/fakeAudioFile';
import { addSounds, downloadSounds, getEngineLayerIds, getStatus } from '@test/support/ambientMix';
import { flushPromises, restartStores, startStores } from '@test/support/testStores';

const THUNDER_PATH = '/app/cache/ambient/thunder';

let app;
const getSounds = () => app.stores.ambientSounds.getState();
const getCachedIds = () => getSounds().cacheEntries.map((entry) => entry.soundId);
const listCacheFiles = () =>
  app.services.disk.listPaths().filter((path) => path.startsWith('/app/cache/'));

async function setCacheLimit(ambientCacheLimitBytes) {
  await app.stores.settings.getState().updateSettings({ ambientCacheLimitBytes });
  await flushPromises();
}

beforeEach(async () => {
  app = await startStores();
});

describe('prepareSound', () => {
  it('moves a verified download into the cache', async () => {
    await expect(getSounds().prepareSound('thunder')).resolves.toBe(THUNDER_PATH);
    expect(listCacheFiles()).toEqual([THUNDER_PATH]);
    expect(getStatus(app, 'thunder')).toBe('ready');
  });

  it('reports the progress of a download', async () => {
    const progressValues = new Set();
    app.stores.ambientSounds.subscribe(({ downloads }) =>
      progressValues.add(downloads.thunder?.progress),
    );
    await getSounds().prepareSound('thunder');
    expect([...progressValues]).toEqual(expect.arrayContaining([0, 0.5, 1]));
  });

  it('shares one download between concurrent calls', async () => {
    await Promise.all([getSounds().prepareSound('thunder'), getSounds().prepareSound('thunder')]);
    expect(app.services.ambientFetcher.requestedKeys).toHaveLength(1);
  });

  it('makes no request while offline', async () => {
    app.services.connectivity.setOnline(false);
    await expect(getSounds().prepareSound('thunder')).rejects.toMatchObject({
      code: 'NO_CONNECTION',
    });
    expect(app.services.ambientFetcher.requestedKeys).toEqual([]);
  });

  it('uses the cache while offline', async () => {
    await downloadSounds(app, ['thunder']);
    app.services.connectivity.setOnline(false);
    await expect(getSounds().prepareSound('thunder')).resolves.toBe(THUNDER_PATH);
  });

  it('marks the sound as failed after an HTTP error', async () => {
    app.services.network.mode = 'httpError';
    await expect(getSounds().prepareSound('thunder')).rejects.toThrow();
    expect(getStatus(app, 'thunder')).toBe('failed');
  });

  it('offers no retry when the endpoint is not configured', async () => {
    app.services.ambientFetcher.download = () =>
      Promise.reject(new AppError('ENDPOINT_NOT_CONFIGURED', 'ENDPOINT_URL is null'));
    await expect(getSounds().prepareSound('thunder')).rejects.toThrow();
    expect(getStatus(app, 'thunder')).toBe('remote');
  });

  it.each([
    ['is not audio', '<html>'],
    ['is too short', encodeFakeAudio({ durationMs: 20_000 })],
  ])('deletes a download that %s', async (_description, content) => {
    app.services.disk.writeFile('/app/cache/downloads/bad', content);
    app.services.ambientFetcher.download = async () => '/app/cache/downloads/bad';
    await expect(getSounds().prepareSound('thunder')).rejects.toMatchObject({
      code: 'INVALID_RESPONSE',
    });
    expect(listCacheFiles()).toEqual([]);
  });

  it('downloads a sound again that the system purged while the app ran', async () => {
    await downloadSounds(app, ['thunder']);
    app.services.disk.deleteFile(THUNDER_PATH);
    await addSounds(app, ['thunder']);
    expect(getEngineLayerIds(app)).toEqual(['thunder']);
  });
});

describe('discardSound', () => {
  it('turns a cached file that no longer decodes into a failed download', async () => {
    await downloadSounds(app, ['thunder']);
    app.services.disk.writeFile(THUNDER_PATH, 'damaged');
    await addSounds(app, ['thunder']);
    expect(getStatus(app, 'thunder')).toBe('failed');
    expect(listCacheFiles()).toEqual([]);
  });
});

describe('the cache limit', () => {
  it('evicts the least recently played sound first', async () => {
    await downloadSounds(app, ['thunder', 'owls']);
    await downloadSounds(app, ['thunder']);
    await setCacheLimit(getSounds().cacheEntries[0].sizeBytes + 10);
    expect(listCacheFiles()).toEqual([THUNDER_PATH]);
  });

  it('keeps a new download that exceeds the limit while it plays', async () => {
    await setCacheLimit(1);
    await addSounds(app, ['thunder']);
    expect(getCachedIds()).toEqual(['thunder']);
  });

  it('evicts that download when it leaves the mix', async () => {
    await setCacheLimit(1);
    await downloadSounds(app, ['thunder']);
    expect(getCachedIds()).toEqual([]);
  });
});

describe('clearCache', () => {
  it('deletes every download except those of the mix', async () => {
    await downloadSounds(app, ['owls']);
    await addSounds(app, ['thunder']);
    await getSounds().clearCache();
    expect(listCacheFiles()).toEqual([THUNDER_PATH]);
    expect(getStatus(app, 'owls')).toBe('remote');
  });
});

describe('reconcileCache', () => {
  beforeEach(() => downloadSounds(app, ['thunder']));

  it('keeps an intact download', async () => {
    app = await restartStores(app);
    expect(getStatus(app, 'thunder')).toBe('ready');
  });

  it('forgets a purged file', async () => {
    app.services.disk.deleteFile(THUNDER_PATH);
    app = await restartStores(app);
    expect(getStatus(app, 'thunder')).toBe('remote');
  });

  it('deletes a file whose size has changed', async () => {
    app.services.disk.writeFile(THUNDER_PATH, '{');
    app = await restartStores(app);
    expect(listCacheFiles()).toEqual([]);
  });

  it('deletes a file that has no entry', async () => {
    app.services.disk.writeFile('/app/cache/ambient/owls', 'unrecorded');
    app = await restartStores(app);
    expect(listCacheFiles()).toEqual([THUNDER_PATH]);
  });

  it('offers a killed download again', async () => {
    app.services.audioEngine.holdNextCall('readTags');
    void getSounds().prepareSound('owls');
    app = await restartStores(app);
    expect(getStatus(app, 'owls')).toBe('remote');
  });
});
