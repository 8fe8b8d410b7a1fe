import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { NEUTRAL_EFFECT } from '@/domain/effect';
import { AppError } from '@/domain/errors';
import { createAudioFile } from '@test/fixtures/audioFiles';
import { measureRms } from '@test/fixtures/audioMeasures';
import { deinterleaveAudio, sliceAudio } from '@test/fixtures/stereoAudio';
import { buildEngineOrThrow } from '../../../dev/engine/buildEngine';
import { createNodeEngine } from '../../../dev/engine/createNodeEngine';

const BUILD_TIMEOUT_MS = 900_000;
const TONE_RMS = 0.5 * Math.SQRT1_2;
const SETTINGS = { effect: NEUTRAL_EFFECT, segments: [], balanceL: 1, balanceR: 1 };
const TITLE = 'Émile 夜 🌙';

let directory;
let tonePath;
let engine;
let audioEngine;

const createTrack = (fields = {}) => ({
  ...SETTINGS,
  playbackId: 1,
  source: { path: tonePath },
  ...fields,
});

const createExportRequest = (outputName, fields = {}) => ({
  ...SETTINGS,
  jobId: outputName,
  source: { path: tonePath },
  outputPath: path.join(directory, outputName),
  format: 'wav',
  bitrateKbps: null,
  crossfadeMs: 80,
  layers: [],
  tags: {},
  ...fields,
});

/** Also true when the number has been reused for another file. */
function isToneClosed(fileDescriptor) {
  try {
    return fs.fstatSync(fileDescriptor).ino !== fs.statSync(tonePath).ino;
  } catch (error) {
    return error.code === 'EBADF';
  }
}

async function renderAudio(durationMs) {
  const samples = new Float32Array(durationMs * 96);
  for (let offset = 0; offset < samples.length; offset += 960) {
    engine.waitUntilIdle();
    samples.set(engine.renderFrames(480), offset);
    await setImmediate();
  }
  return deinterleaveAudio(new Uint8Array(samples.buffer), 48000);
}

const waitForEvent = (name) => new Promise((resolve) => audioEngine[name](resolve));

beforeAll(async () => {
  await buildEngineOrThrow();
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'undertone-binding-'));
  tonePath = await createAudioFile(path.join(directory, 'tone ♪.flac'), {
    durationMs: 2000,
    sampleRate: 48000,
    tags: { title: TITLE },
  });
}, BUILD_TIMEOUT_MS);

beforeEach(() => {
  engine = createNodeEngine();
  audioEngine = engine.audioEngine;
});

afterEach(() => engine.dispose());
afterAll(() => fs.rmSync(directory, { recursive: true }));

describe('renderFrames', () => {
  it('gives silence while nothing plays', () => {
    expect(engine.renderFrames(480)).toEqual(new Float32Array(960));
  });

  it('gives the playing track with its settings', async () => {
    await audioEngine.loadTrack(createTrack({ balanceL: 0 }), 0);
    audioEngine.startPlayback();

    const audio = await renderAudio(600);

    expect(measureRms(sliceAudio(audio, 100, 600)).left).toBe(0);
    expect(measureRms(sliceAudio(audio, 100, 600)).right).toBeCloseTo(TONE_RMS, 2);
  });

  it('gives an active layer at its volume', async () => {
    await audioEngine.loadLayer('tone', tonePath);
    audioEngine.setMasterAmbientVolume(1);
    audioEngine.setLayer('tone', 0.5, true);

    const audio = await renderAudio(3000);

    expect(measureRms(sliceAudio(audio, 2500, 3000)).left).toBeCloseTo(TONE_RMS / 2, 2);
  });
});

describe('loadTrack', () => {
  it('reports the start position', async () => {
    const position = waitForEvent('onPosition');

    await audioEngine.loadTrack(createTrack({ playbackId: 7 }), 500);

    expect(await position).toEqual({ playbackId: 7, positionMs: 500 });
  });

  it('rejects with an AppError that carries the code', async () => {
    const load = audioEngine.loadTrack(createTrack({ source: { path: `${tonePath}.gone` } }), 0);

    await expect(load).rejects.toBeInstanceOf(AppError);
    await expect(load).rejects.toMatchObject({ code: 'FILE_NOT_FOUND' });
  });

  it('names the invalid field', async () => {
    const segments = [{ startMs: 0, endMs: NaN, isSkip: true }];

    await expect(audioEngine.loadTrack(createTrack({ segments }), 0)).rejects.toMatchObject({
      code: 'INVALID_ARGUMENT',
      message: expect.stringContaining('track.segments[0].endMs'),
    });
  });

  it('closes the descriptor of a refused call', async () => {
    const source = { fileDescriptor: fs.openSync(tonePath, 'r') };

    await expect(audioEngine.loadTrack(createTrack({ source }), NaN)).rejects.toThrow();

    expect(isToneClosed(source.fileDescriptor)).toBe(true);
  });
});

describe('setNextTrack', () => {
  it('reports the transition', async () => {
    const ended = waitForEvent('onEnded');
    await audioEngine.loadTrack(createTrack(), 1900);
    await audioEngine.setNextTrack(createTrack({ playbackId: 2 }));
    audioEngine.startPlayback();

    await renderAudio(500);

    expect(await ended).toEqual({ playbackId: 1, nextPlaybackId: 2 });
  });
});

describe('a method without a result', () => {
  it('throws for a cyclic object', () => {
    const effect = {};
    effect.speed = effect;

    expect(() => audioEngine.setEffect(effect, 80)).toThrow('effect.speed must be a number');
  });

  it.each([
    ['seek', [NaN]],
    ['seek', ['5']],
    ['seek', []],
    ['setBalance', [Infinity, 1]],
    ['setEffect', [null, 80]],
    ['setSleepTimer', [{ mode: 'never' }]],
  ])('%s throws for %j', (method, args) => {
    expect(() => audioEngine[method](...args)).toThrow(
      expect.objectContaining({ code: 'INVALID_ARGUMENT' }),
    );
  });

  it.each([
    ['setBalance', [2, 1]],
    ['setEffect', [{ ...NEUTRAL_EFFECT, speed: 0 }, 80]],
    ['setSegments', [[{ startMs: 500, endMs: 100, isSkip: true }]]],
    ['setLayer', ['rain', -1, true]],
  ])('%s emits onError for the out-of-range %j', async (method, args) => {
    const error = waitForEvent('onError');

    audioEngine[method](...args);

    expect(await error).toMatchObject({ code: 'INVALID_ARGUMENT', playbackId: null });
  });
});

describe('readTags', () => {
  it('converts text, numbers and absent values', async () => {
    expect(await audioEngine.readTags({ path: tonePath }, null)).toMatchObject({
      title: TITLE,
      artist: null,
      hasCover: false,
      durationMs: 2000,
      fileFormat: 'flac',
      sampleRate: 48000,
    });
  });

  it('closes the descriptor before it resolves', async () => {
    const fileDescriptor = fs.openSync(tonePath, 'r');

    await audioEngine.readTags({ fileDescriptor }, null);

    expect(isToneClosed(fileDescriptor)).toBe(true);
  });

  it.each([{ fileDescriptor: -1 }, { fileDescriptor: 0.5 }, { path: 'a\0b' }, {}])(
    'refuses the source %j',
    async (source) => {
      await expect(audioEngine.readTags(source, null)).rejects.toMatchObject({
        code: 'INVALID_ARGUMENT',
      });
    },
  );
});

describe('writeTags', () => {
  it('changes only the given fields', async () => {
    const copyPath = path.join(directory, 'tagged.flac');
    fs.copyFileSync(tonePath, copyPath);

    await audioEngine.writeTags(copyPath, { artist: 'AC/DC', title: undefined });

    expect(await audioEngine.readTags({ path: copyPath }, null)).toMatchObject({
      title: TITLE,
      artist: 'AC/DC',
    });
  });
});

describe('copyFile', () => {
  it('gives the destination the checksum of the source', async () => {
    const source = { path: tonePath };
    const destination = { path: path.join(directory, 'copy.flac') };

    await audioEngine.copyFile(source, destination);

    expect(await audioEngine.getFileChecksum(destination)).toBe(
      await audioEngine.getFileChecksum(source),
    );
  });

  it('closes the destination when the source is refused', async () => {
    const fileDescriptor = fs.openSync(tonePath, 'r');

    await expect(audioEngine.copyFile({}, { fileDescriptor })).rejects.toThrow();

    expect(isToneClosed(fileDescriptor)).toBe(true);
  });
});

describe('getWaveform', () => {
  it('reports every peak before it resolves', async () => {
    const reportedPeaks = [];
    audioEngine.onWaveformProgress(({ peaks }) => reportedPeaks.push(...peaks));

    const peaks = await audioEngine.getWaveform(1, { path: tonePath }, 100);

    expect(peaks).toHaveLength(20);
    expect(reportedPeaks).toEqual([...peaks]);
  });
});

describe('export', () => {
  let longPath;

  beforeAll(() => {
    longPath = path.join(directory, 'hour.flac');
    const silence = ['-f', 'lavfi', '-i', 'anullsrc=r=8000:cl=mono:n=8000:d=3600'];
    execFileSync('ffmpeg', ['-v', 'error', ...silence, longPath]);
  });

  /** Renders two hours of audio, so it is still running when its test cancels it. */
  const createLongRequest = (outputName) =>
    createExportRequest(outputName, {
      source: { path: longPath },
      effect: { ...NEUTRAL_EFFECT, speed: 0.5, reverbMix: 50 },
    });

  it('resolves to the length and size of the output', async () => {
    const request = createExportRequest('fast.wav', { effect: { ...NEUTRAL_EFFECT, speed: 2 } });

    const result = await audioEngine.export(request);

    expect(result).toEqual({ durationMs: 1000, sizeBytes: fs.statSync(request.outputPath).size });
  });

  it('reports progress under its job id', async () => {
    const onProgress = jest.fn();
    audioEngine.onExportProgress(onProgress);

    await audioEngine.export(createExportRequest('progress.wav'));

    expect(onProgress).toHaveBeenLastCalledWith({ jobId: 'progress.wav', progress: 1 });
  });

  it('does not delay readTags', async () => {
    const exports = Array.from({ length: 8 }, (_, index) =>
      audioEngine.export(createLongRequest(`long${index}.wav`)),
    );

    const firstResult = await Promise.race([
      ...exports,
      audioEngine.readTags({ path: tonePath }, null),
    ]);

    expect(firstResult.title).toBe(TITLE);
  });

  it('rejects with CANCELLED and leaves no file after cancelExport', async () => {
    const request = createLongRequest('cancelled.wav');
    const result = audioEngine.export(request);
    await waitForEvent('onExportProgress');

    audioEngine.cancelExport(request.jobId);

    await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(fs.existsSync(request.outputPath)).toBe(false);
  });
});

describe('dispose', () => {
  it('settles every pending promise', async () => {
    const requests = [
      audioEngine.loadTrack(createTrack(), 0),
      audioEngine.loadLayer('tone', tonePath),
      ...Array.from({ length: 20 }, (_, id) => audioEngine.getWaveform(id, { path: tonePath }, 10)),
    ];

    engine.dispose();

    const outcomes = await Promise.allSettled(requests);
    expect(outcomes.filter(({ reason }) => reason && reason.code !== 'CANCELLED')).toEqual([]);
  });

  it('closes the descriptor of the loaded track', async () => {
    const source = { fileDescriptor: fs.openSync(tonePath, 'r') };
    await audioEngine.loadTrack(createTrack({ source }), 0);

    engine.dispose();

    expect(isToneClosed(source.fileDescriptor)).toBe(true);
  });

  it('makes later calls fail', () => {
    engine.dispose();

    expect(() => audioEngine.startPlayback()).toThrow('disposed');
  });
});
