import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { getSound } from '@/domain/ambientSound';
import { createSoundFiles } from '@/features/ambient/soundFiles';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  measureDiscontinuity,
  measureLongestSilenceMs,
  measurePeak,
  measureRms,
} from '@test/fixtures/audioMeasures';
import { decodeAudioFile, deinterleaveAudio, sliceAudio } from '@test/fixtures/stereoAudio';
import { startStores } from '@test/support/testStores';

import { buildEngineOrThrow } from '../../../dev/engine/buildEngine';
import { createNodeEngine, SAMPLE_RATE } from '../../../dev/engine/createNodeEngine';
import { BUNDLED_SOUND_DIRECTORY, createNodeFileSystem } from '../../../dev/node/nodeFileSystem';

const BUILD_TIMEOUT_MS = 900_000;
const RENDER_TIMEOUT_MS = 300_000;
const BLOCK_MS = 100;
const RAIN = getSound('rain');
const RAIN_PATH = path.join(BUNDLED_SOUND_DIRECTORY, RAIN.remoteKey);

let directory;
let engine;
let services;

async function renderAudio(durationMs) {
  const blocks = [];
  for (let timeMs = 0; timeMs < durationMs; timeMs += BLOCK_MS) {
    engine.waitUntilIdle();
    blocks.push(Buffer.from(engine.renderFrames((SAMPLE_RATE * BLOCK_MS) / 1000).buffer));
    await setImmediate();
  }
  return deinterleaveAudio(Buffer.concat(blocks), SAMPLE_RATE);
}

/** Plays rain at full volume through the app's stores, and renders until it has faded in. */
async function playRain() {
  const { stores } = await startStores(services);
  stores.ambientMix.getState().applyLayers([{ soundId: 'rain', volume: 1 }]);
  while (measurePeak(await renderAudio(BLOCK_MS)) === 0) {
    // The layer is still loading.
  }
  await renderAudio(2000);
  return stores;
}

beforeAll(buildEngineOrThrow, BUILD_TIMEOUT_MS);

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'undertone-ambient-'));
  engine = createNodeEngine();
  const fileSystem = createNodeFileSystem(directory);
  services = { ...createFakeServices(), audioEngine: engine.audioEngine, fileSystem };
});

afterEach(() => {
  engine.dispose();
  fs.rmSync(directory, { recursive: true });
});

describe('the bundled rain', () => {
  it(
    'loops for five minutes without a gap or a click',
    async () => {
      await playRain();
      const source = decodeAudioFile(RAIN_PATH);

      const audio = await renderAudio(300_000);

      expect(engine.getUnderrunCount()).toBe(0);
      expect(measureLongestSilenceMs(audio)).toBeLessThan(1);
      // The file's own interior is the reference, so a step at the loop point would exceed it.
      expect(measureDiscontinuity(audio)).toBeLessThan(measureDiscontinuity(source) * 1.01);
      // A dropped or inserted frame would shift one period against the one before it.
      const loopFrameCount = (SAMPLE_RATE * RAIN.durationMs) / 1000;
      const subtractPreviousLoop = (samples) =>
        samples.subarray(loopFrameCount).map((sample, index) => sample - samples[index]);
      const [left, right] = [audio.left, audio.right].map(subtractPreviousLoop);
      expect(measurePeak({ ...audio, left, right })).toBeLessThan(0.0001);
    },
    RENDER_TIMEOUT_MS,
  );
});

describe('the sleep timer', () => {
  it('fades the mix out over its last 30 seconds, then pauses it', async () => {
    const stores = await playRain();
    stores.sleepTimer.getState().startTimer({ mode: 'duration', durationMs: 60_000 });

    const audio = await renderAudio(62_000);

    const measureLevel = (startMs) => measureRms(sliceAudio(audio, startMs, startMs + 2000)).left;
    expect(measureLevel(27_000) / measureLevel(0)).toBeGreaterThan(0.7);
    expect(measureLevel(44_000) / measureLevel(0)).toBeCloseTo(0.25, 1);
    expect(measurePeak(sliceAudio(audio, 61_000))).toBe(0);
    expect(stores.ambientMix.getState().status).toBe('paused');
  });
});

describe('downloadFile', () => {
  const rainBytes = fs.readFileSync(RAIN_PATH);

  function downloadBytes(bytes) {
    const temporaryPath = path.join(directory, 'download');
    fs.writeFileSync(temporaryPath, bytes);
    const ambientFetcher = { download: async () => temporaryPath };
    return createSoundFiles({ ...services, ambientFetcher }).downloadFile(RAIN, () => undefined);
  }

  it('accepts a complete loop', async () => {
    await expect(downloadBytes(rainBytes)).resolves.toBe(RAIN.sizeBytes);
  });

  it.each([
    ['a truncated loop', rainBytes.subarray(0, rainBytes.length * 0.98)],
    ['a loop with a zeroed middle', Buffer.from(rainBytes).fill(0, 300_000, 301_000)],
    ['a web page', '<html>Sign in to this network</html>'],
    ['an empty file', ''],
  ])('refuses %s', async (_description, bytes) => {
    await expect(downloadBytes(bytes)).rejects.toMatchObject({ code: 'INVALID_RESPONSE' });
  });
});
