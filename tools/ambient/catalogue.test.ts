import { readdirSync, statSync } from 'node:fs';

import { MAX_NAME_LENGTH } from './addRecording';
import { CATEGORIES, mergeEntries, readCatalogue } from './catalogue';
import { applyFilter } from './kit/filters';
import { addSignal, countFrames, mapChannels, measurePeak, measureRms } from './kit/signal';
import { decodeFile, measureLoudness } from './mastering/ffmpeg';
import { TARGET_LOUDNESS_LUFS } from './mastering/masterLoop';
import { BUNDLE_DIRECTORY, CATALOGUE_PATH } from './paths';
import { getSoundFile } from './soundCache';
import { SOUND_DEFINITIONS } from './soundDefinitions';
import {
  convertGainToDecibels,
  measureBoundaryClick,
  measureBoundaryLevelExcess,
  measureLandmarkProminence,
} from './testing/measurements';

const catalogue = readCatalogue(CATALOGUE_PATH);
const bundledEntries = catalogue.filter((entry) => entry.isBundled);

describe('mergeEntries', () => {
  it('replaces an entry in place and appends a new one', () => {
    const entries = [{ id: 'a', name: 'Old' }, { id: 'b' }];
    expect(mergeEntries(entries, [{ id: 'c' }, { id: 'a', name: 'New' }])).toEqual([
      { id: 'a', name: 'New' },
      { id: 'b' },
      { id: 'c' },
    ]);
  });
});

describe('ambientCatalogue.json', () => {
  it('has at least 35 distinct sounds', () => {
    expect(new Set(catalogue.map((entry) => entry.id)).size).toBe(catalogue.length);
    expect(catalogue.length).toBeGreaterThanOrEqual(35);
  });

  it.each(CATEGORIES)('has at least four sounds in %s', (category) => {
    expect(catalogue.filter((entry) => entry.category === category).length).toBeGreaterThanOrEqual(
      4,
    );
  });

  it('lists every synthesized sound', () => {
    expect(catalogue.map((entry) => entry.id)).toEqual(
      expect.arrayContaining(SOUND_DEFINITIONS.map((definition) => definition.id)),
    );
  });

  it('has names that fit a tile', () => {
    expect(catalogue.filter((entry) => entry.name.length > MAX_NAME_LENGTH)).toEqual([]);
  });

  it('bundles rain and at least five others', () => {
    expect(bundledEntries.map((entry) => entry.id)).toContain('rain');
    expect(bundledEntries.length).toBeGreaterThanOrEqual(6);
  });

  it('matches the files of the bundle directory', () => {
    expect(readdirSync(BUNDLE_DIRECTORY).sort()).toEqual(
      bundledEntries.map((entry) => entry.remoteKey).sort(),
    );
  });

  it('bundles at most 5 MB', () => {
    expect(bundledEntries.reduce((sum, entry) => sum + entry.sizeBytes, 0)).toBeLessThanOrEqual(
      5_000_000,
    );
  });
});

describe.each(catalogue)('$remoteKey', (entry) => {
  let filePath;
  let loop;

  beforeAll(async () => {
    filePath = await getSoundFile(entry.remoteKey);
    loop = decodeFile(filePath, 100);
  });

  afterAll(() => {
    loop = undefined;
  });

  it('has the listed size', () => {
    expect(statSync(filePath).size).toBe(entry.sizeBytes);
  });

  it('decodes to exactly the listed duration, from 30 to 90 s', () => {
    expect(loop[0].length).toBe(countFrames(entry.durationMs / 1000));
    expect(entry.durationMs).toBeGreaterThanOrEqual(30_000);
    expect(entry.durationMs).toBeLessThanOrEqual(90_000);
  });

  it('has two different channels', () => {
    const difference = addSignal(loop[0].slice(), loop[1], 0, -1);
    expect(measureRms(difference) / measureRms(...loop)).toBeGreaterThan(0.2);
  });

  it('is balanced within 2 dB', () => {
    expect(Math.abs(convertGainToDecibels(measureRms(loop[0]) / measureRms(loop[1])))).toBeLessThan(
      2,
    );
  });

  it('is within 1 LU of the target loudness', () => {
    expect(Math.abs(measureLoudness(loop) - TARGET_LOUDNESS_LUFS)).toBeLessThanOrEqual(1);
  });

  it('peaks below -1.5 dBFS', () => {
    expect(convertGainToDecibels(measurePeak(...loop))).toBeLessThan(-1.5);
  });

  it('is audible in its first 60 ms', () => {
    const start = mapChannels(loop, (channel) => channel.subarray(0, countFrames(0.06)));
    expect(convertGainToDecibels(measureRms(...start))).toBeGreaterThan(-40);
  });

  it('has no click at the loop point', () => {
    expect(Math.max(...loop.map(measureBoundaryClick))).toBeLessThan(1.2);
  });

  it.each([0.005, 0.25])(
    'has no level jump at the loop point in blocks of %d s',
    (blockSeconds) => {
      expect(measureBoundaryLevelExcess(loop, blockSeconds)).toBeLessThan(1);
    },
  );

  it('has no landmark', () => {
    expect(measureLandmarkProminence(loop)).toBeLessThan(3);
  });

  it('has no landmark in the treble', () => {
    const treble = mapChannels(loop, (channel) => applyFilter(channel.slice(), 'highpass', 1500));
    expect(measureLandmarkProminence(treble)).toBeLessThan(3);
  });
});
