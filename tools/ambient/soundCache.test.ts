import { mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BUNDLE_DIRECTORY } from './paths';
import { getSoundFile, getSynthesizedFile, hashSources } from './soundCache';

describe('hashSources', () => {
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'ambient-sources-'));
    mkdirSync(path.join(directory, 'kit'));
    writeFileSync(path.join(directory, 'kit/noise.ts'), 'original');
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  it('changes when a nested source changes', () => {
    const originalHash = hashSources(directory);
    writeFileSync(path.join(directory, 'kit/noise.ts'), 'edited');
    expect(hashSources(directory)).not.toBe(originalHash);
  });

  it('ignores tests', () => {
    const originalHash = hashSources(directory);
    writeFileSync(path.join(directory, 'kit/noise.test.ts'), 'test');
    expect(hashSources(directory)).toBe(originalHash);
  });
});

describe('getSynthesizedFile', () => {
  it('reuses the cached file', async () => {
    const firstFile = statSync(await getSynthesizedFile('brown-noise'));
    const secondFile = statSync(await getSynthesizedFile('brown-noise'));
    expect(secondFile.mtimeMs).toBe(firstFile.mtimeMs);
  });

  it('rejects an id that has no synthesizer', async () => {
    await expect(getSynthesizedFile('unknown')).rejects.toThrow('received "unknown"');
  });
});

describe('getSoundFile', () => {
  it('returns the committed file of a bundled sound', async () => {
    expect(await getSoundFile('rain.opus')).toBe(path.join(BUNDLE_DIRECTORY, 'rain.opus'));
  });

  it('rejects a remoteKey that is not in the catalogue', async () => {
    await expect(getSoundFile('../rain.opus')).rejects.toThrow('not in the ambient catalogue');
  });
});
