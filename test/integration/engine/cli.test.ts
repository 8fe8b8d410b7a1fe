import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createAudioFile, createImageFile } from '@test/fixtures/audioFiles';
import { measureDominantFrequency, measureRms } from '@test/fixtures/audioMeasures';
import {
  decodeAudioFile,
  getDurationMs,
  probeAudioFile,
  sliceAudio,
} from '@test/fixtures/stereoAudio';
import { buildEngineOrThrow } from '../../../dev/engine/buildEngine';

const BUILD_TIMEOUT_MS = 900_000;
const TONE_RMS = 0.5 * Math.SQRT1_2;
const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

let directory;

const resolvePath = (name) => path.join(directory, name);

/** Runs in `directory`, to which every path of these tests is relative. */
function runCli(...args) {
  const npmArgs = ['run', '-s', '--prefix', PROJECT_DIRECTORY, 'cli', '--', ...args];
  const { status, stdout, stderr } = spawnSync('npm', npmArgs, {
    cwd: directory,
    encoding: 'utf8',
  });
  return { status, stdout, result: JSON.parse(status === 0 ? stdout : stderr) };
}

function runWithJson(command, input) {
  fs.writeFileSync(resolvePath('input.json'), JSON.stringify(input));
  return runCli(command, 'input.json');
}

beforeAll(async () => {
  await buildEngineOrThrow();
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'undertone-cli-'));
  await createAudioFile(resolvePath('tone.flac'), { durationMs: 4000, tags: { artist: 'AC/DC' } });
  await createAudioFile(resolvePath('short.wav'), { durationMs: 500 });
}, BUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(directory, { recursive: true }));

describe('main', () => {
  it('exits with 1 and prints only the error for an unknown command', () => {
    expect(runCli('play')).toEqual({
      status: 1,
      stdout: '',
      result: { code: 'INVALID_ARGUMENT', message: expect.stringContaining('probe-tracks') },
    });
  });
});

describe('probe-tracks', () => {
  it('gives one entry per file, also for an unreadable one', () => {
    expect(runCli('probe-tracks', 'gone.mp3', 'tone.flac').result).toMatchObject([
      { error: { code: 'FILE_NOT_FOUND' } },
      {
        title: null,
        artist: 'AC/DC',
        album: null,
        comment: null,
        hasCover: false,
        lyrics: null,
        durationMs: 4000,
      },
    ]);
  });
});

describe('record-playback', () => {
  const startPlayback = { timeMs: 0, method: 'startPlayback', args: [] };
  const recordPlayback = (fields) =>
    runWithJson('record-playback', {
      trackPaths: ['tone.flac'],
      outputPath: 'recording.wav',
      durationMs: 2000,
      commands: [startPlayback],
      ...fields,
    });

  it('records exactly durationMs', () => {
    recordPlayback({ durationMs: 105 });

    expect(getDurationMs(decodeAudioFile(resolvePath('recording.wav')))).toBeCloseTo(105);
  });

  it('applies a command at its time', () => {
    recordPlayback({
      commands: [startPlayback, { timeMs: 1000, method: 'setBalance', args: [0, 1] }],
    });

    const audio = decodeAudioFile(resolvePath('recording.wav'));
    expect(measureRms(sliceAudio(audio, 900, 1000)).left).toBeCloseTo(TONE_RMS, 1);
    expect(measureRms(sliceAudio(audio, 1900, 2000)).left).toBe(0);
  });

  it('plays the tracks in order', () => {
    const { result } = recordPlayback({
      trackPaths: ['short.wav', 'short.wav', 'short.wav'],
      durationMs: 2500,
    });

    expect(result.events.filter(({ name }) => name === 'onEnded')).toMatchObject([
      { playbackId: 0, nextPlaybackId: 1 },
      { playbackId: 1, nextPlaybackId: 2 },
      { playbackId: 2, nextPlaybackId: null },
    ]);
  });

  it('names an invalid argument of a command', () => {
    const commands = [{ timeMs: 0, method: 'setEffect', args: [{ speed: 3 }, 80] }];

    expect(recordPlayback({ commands }).result).toEqual({
      code: 'INVALID_ARGUMENT',
      message: expect.stringContaining('commands[0].args[0].speed'),
    });
  });

  it('refuses to overwrite an input', () => {
    const { result } = recordPlayback({ trackPaths: ['short.wav'], outputPath: './short.wav' });

    expect(result.code).toBe('INVALID_ARGUMENT');
  });
});

describe('export-track', () => {
  const exportTrack = (fields) =>
    runWithJson('export-track', { inputPath: 'tone.flac', format: 'wav', ...fields });

  it('applies the effect', () => {
    exportTrack({ outputPath: 'octave.wav', effect: { pitchSemitones: 12 } });

    const audio = decodeAudioFile(resolvePath('octave.wav'));
    expect(measureDominantFrequency(sliceAudio(audio, 1000, 2000))).toBeCloseTo(880, -1);
  });

  it('reports the length without the skipped time', () => {
    const segments = [{ startMs: 1000, endMs: 2500, isSkip: true }];

    const { result } = exportTrack({ outputPath: 'skipped.wav', segments });

    expect(result).toMatchObject({ durationMs: 2500, elapsedMs: expect.any(Number) });
  });

  it.each([
    ['a segment under 200 ms', [{ startMs: 0, endMs: 199 }], '200 ms'],
    ['a segment past the end', [{ startMs: 3000, endMs: 4001 }], '4000 ms'],
    [
      'an overlap',
      [
        { startMs: 500, endMs: 900 },
        { startMs: 0, endMs: 501 },
      ],
      'overlaps segments[0]',
    ],
  ])('refuses %s', (_description, segments, expectedCause) => {
    expect(exportTrack({ outputPath: 'unused.wav', segments }).result).toEqual({
      code: 'INVALID_ARGUMENT',
      message: expect.stringContaining(expectedCause),
    });
  });

  it('encodes at 192 kbps by default', () => {
    exportTrack({ outputPath: 'default.mp3', format: 'mp3' });

    expect(probeAudioFile(resolvePath('default.mp3')).bitrateKbps).toBe(192);
  });

  it('never overwrites a file', () => {
    fs.writeFileSync(resolvePath('existing.wav'), 'earlier content');

    expect(exportTrack({ outputPath: 'existing.wav' }).status).toBe(1);
    expect(fs.readFileSync(resolvePath('existing.wav'), 'utf8')).toBe('earlier content');
  });

  it('names a misspelled field', () => {
    const { result } = exportTrack({ outputPath: 'unused.wav', effect: { sped: 2 } });

    expect(result).toEqual({ code: 'INVALID_ARGUMENT', message: expect.stringContaining('sped') });
  });
});

describe('write-tags', () => {
  /** Copies the tone into a directory of its own, and runs the command on the copy. */
  function writeTags(tags, fileMode = 0o644) {
    const musicDirectory = fs.mkdtempSync(resolvePath('music-'));
    const filePath = path.join(musicDirectory, 'tone.flac');
    fs.writeFileSync(filePath, fs.readFileSync(resolvePath('tone.flac')), { mode: fileMode });
    fs.writeFileSync(resolvePath('tags.json'), JSON.stringify(tags));
    const { result } = runCli('write-tags', filePath, 'tags.json');
    expect(fs.readdirSync(musicDirectory)).toEqual(['tone.flac']);
    const isUnchanged = fs.readFileSync(filePath).equals(fs.readFileSync(resolvePath('tone.flac')));
    return { result, filePath, isUnchanged };
  }

  it('writes the given fields and keeps the others', async () => {
    await createImageFile(resolvePath('cover.png'));
    const { result, filePath } = writeTags({ title: 'Tide', coverPath: 'cover.png' });
    const tags = { title: 'Tide', artist: 'AC/DC' };
    expect(result).toMatchObject({ ...tags, hasCover: true });
    expect(probeAudioFile(filePath)).toMatchObject({ tags, hasCover: true });
  });

  it('fails with FILE_READ_ONLY and leaves a read-only file unchanged', () => {
    expect(writeTags({ title: 'Tide' }, 0o444)).toMatchObject({
      result: { code: 'FILE_READ_ONLY' },
      isUnchanged: true,
    });
  });

  it('writes nothing when the cover is not an image', () => {
    expect(writeTags({ title: 'Tide', coverPath: 'tags.json' })).toMatchObject({
      result: { code: 'INVALID_IMAGE' },
      isUnchanged: true,
    });
  });
});
