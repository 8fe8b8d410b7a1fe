import { createFakeServices } from '@test/fakes/createFakeServices';
import { encodeFakeAudio } from '@test/fakes/fakeAudioFile';
import { flushPromises } from '@test/support/testStores';

import { loadWaveform } from './loadWaveform';

const DURATION_MS = 1000;

describe('loadWaveform', () => {
  let services, engine, controller, onProgress;

  beforeEach(() => {
    services = createFakeServices();
    services.disk.writeFile('/track.mp3', encodeFakeAudio({ durationMs: DURATION_MS }));
    engine = services.audioEngine;
    controller = new AbortController();
    onProgress = jest.fn();
  });

  function startLoading(audioFingerprint = 'first') {
    return loadWaveform(services, {
      audioFingerprint,
      durationMs: DURATION_MS,
      openFile: async () => ({ path: '/track.mp3' }),
      onProgress,
      signal: controller.signal,
    });
  }

  /** Resolves to the id of a request that stays pending. */
  async function startHeldRequest() {
    engine.holdNextCall('getWaveform');
    startLoading();
    await flushPromises();
    return engine.getCalls('getWaveform')[0][0];
  }

  it('reads the second load from the cache', async () => {
    const computedWaveform = await startLoading();
    expect(await startLoading()).toEqual(computedWaveform);
    expect(engine.getCalls('getWaveform')).toHaveLength(1);
  });

  it('keys the cache by fingerprint', async () => {
    await startLoading('first');
    await startLoading('second');
    expect(engine.getCalls('getWaveform')).toHaveLength(2);
  });

  it('recomputes a damaged cache file', async () => {
    const computedWaveform = await startLoading();
    const cachePath = services.disk.listPaths().find((path) => path.startsWith('/app/cache/'));
    services.disk.writeFile(cachePath, '%%%');
    expect(await startLoading()).toEqual(computedWaveform);
  });

  it('resolves when the cache cannot be written', async () => {
    services.disk.isFull = true;
    expect((await startLoading()).levelSums).toHaveLength(51);
  });

  it('accumulates the progress events of its own request', async () => {
    const requestId = await startHeldRequest();
    engine.emitWaveformProgress({ requestId, startIndex: 0, peaks: [1, 2] });
    engine.emitWaveformProgress({ requestId: requestId + 1, startIndex: 0, peaks: [9] });
    engine.emitWaveformProgress({ requestId, startIndex: 2, peaks: [3] });
    expect(onProgress.mock.calls.map(([{ levelSums }]) => [...levelSums])).toEqual([
      [0, 1, 3],
      [0, 1, 3, 6],
    ]);
  });

  it('cancels the engine request on abort', async () => {
    const requestId = await startHeldRequest();
    controller.abort();
    expect(engine.getCalls('cancelWaveform')).toEqual([[requestId]]);
  });

  it('cancels a request that was aborted while the file opened', async () => {
    controller.abort();
    const requestId = await startHeldRequest();
    expect(engine.getCalls('cancelWaveform')).toEqual([[requestId]]);
  });
});
