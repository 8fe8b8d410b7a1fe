import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addRecording } from './addRecording';
import { readCatalogue, writeCatalogue } from './catalogue';
import { decodeFile, measureLoudness } from './mastering/ffmpeg';
import { TARGET_LOUDNESS_LUFS } from './mastering/masterLoop';
import { measureBoundaryClick } from './testing/measurements';

describe('addRecording', () => {
  const bundledEntry = { id: 'rain', name: 'Rain', isBundled: true };
  let directory;
  let cataloguePath;
  let outputDirectory;

  /** Writes a mono 44.1 kHz WAV file from an FFmpeg source filter. */
  function createOptions(sourceFilter, overrides = {}) {
    const recording = path.join(directory, 'field recording: 1.wav');
    execFileSync('ffmpeg', [
      '-v',
      'error',
      '-f',
      'lavfi',
      '-i',
      sourceFilter,
      '-ac',
      '1',
      '-ar',
      '44100',
      recording,
    ]);
    return { recording, id: 'waterfall', name: 'Waterfall', category: 'nature', ...overrides };
  }

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'ambient-recording-'));
    cataloguePath = path.join(directory, 'catalogue.json');
    outputDirectory = path.join(directory, 'recordings');
    writeCatalogue(cataloguePath, [bundledEntry]);
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  it('appends an entry that describes the mastered file', () => {
    addRecording(createOptions('anoisesrc=d=34.5:seed=1'), outputDirectory, cataloguePath);
    expect(readCatalogue(cataloguePath)).toEqual([
      bundledEntry,
      {
        id: 'waterfall',
        category: 'nature',
        name: 'Waterfall',
        remoteKey: 'waterfall.opus',
        sizeBytes: statSync(path.join(outputDirectory, 'waterfall.opus')).size,
        durationMs: 31_000,
        isBundled: false,
      },
    ]);
  });

  it('writes a seamless loop at the target loudness', () => {
    addRecording(createOptions('sine=f=200.37:d=33.5'), outputDirectory, cataloguePath);
    const loop = decodeFile(path.join(outputDirectory, 'waterfall.opus'), 100);
    expect(measureBoundaryClick(loop[0])).toBeLessThan(1.2);
    expect(measureLoudness(loop)).toBeCloseTo(TARGET_LOUDNESS_LUFS, 0);
  });

  it('replaces a bundled sound that has the same id', () => {
    const options = createOptions('anoisesrc=d=33.5:seed=1', { id: 'rain', name: 'Real Rain' });
    addRecording(options, outputDirectory, cataloguePath);
    expect(readCatalogue(cataloguePath)).toMatchObject([{ name: 'Real Rain', isBundled: true }]);
  });

  it.each([
    ['a short recording', 'anoisesrc=d=10', {}, 'the minimum is 33 s'],
    ['a silent recording', 'anullsrc=d=34', {}, 'silent'],
    ['an id with a path', 'anoisesrc=d=1', { id: '../rain' }, 'at id'],
    ['an unknown category', 'anoisesrc=d=1', { category: 'music' }, 'at category'],
    ['a missing name', 'anoisesrc=d=1', { name: undefined }, 'at name'],
  ])('rejects %s and writes nothing', (_description, sourceFilter, overrides, message) => {
    const options = createOptions(sourceFilter, overrides);
    expect(() => addRecording(options, outputDirectory, cataloguePath)).toThrow(message);
    expect(readCatalogue(cataloguePath)).toEqual([bundledEntry]);
    expect(existsSync(outputDirectory)).toBe(false);
  });

  it('rejects a file that is not audio', () => {
    const options = createOptions('anoisesrc=d=1');
    writeFileSync(options.recording, 'not audio');
    expect(() => addRecording(options, outputDirectory, cataloguePath)).toThrow('Invalid data');
  });
});
