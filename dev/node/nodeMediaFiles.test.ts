import {
  chmodSync,
  lstatSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeMediaFiles, createPickedFile } from './nodeMediaFiles';

const mediaFiles = createNodeMediaFiles();
let directory;
let filePath;
let replacementPath;
let uri;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'undertone-'));
  filePath = path.join(directory, '100% #1.mp3');
  replacementPath = path.join(directory, 'replacement');
  uri = createPickedFile(filePath).uri;
  writeFileSync(filePath, 'original');
  writeFileSync(replacementPath, 'new');
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('replaceFile', () => {
  it('replaces the content and keeps the mode', async () => {
    chmodSync(filePath, 0o662);

    expect(await mediaFiles.replaceFile(uri, replacementPath)).toBe(true);

    expect(readFileSync(filePath, 'utf8')).toBe('new');
    expect(statSync(filePath).mode & 0o777).toBe(0o662);
  });

  it('replaces the target of a symbolic link', async () => {
    const linkPath = path.join(directory, 'link');
    symlinkSync(filePath, linkPath);

    await mediaFiles.replaceFile(createPickedFile(linkPath).uri, replacementPath);

    expect(lstatSync(linkPath).isSymbolicLink()).toBe(true);
    expect(readFileSync(filePath, 'utf8')).toBe('new');
  });

  it('rejects a read-only file', async () => {
    chmodSync(filePath, 0o444);

    await expect(mediaFiles.replaceFile(uri, replacementPath)).rejects.toMatchObject({
      code: 'FILE_READ_ONLY',
    });
  });

  it('leaves only the original when the copy fails', async () => {
    rmSync(replacementPath);

    await expect(mediaFiles.replaceFile(uri, replacementPath)).rejects.toThrow();

    expect(readdirSync(directory)).toEqual(['100% #1.mp3']);
    expect(readFileSync(filePath, 'utf8')).toBe('original');
  });

  it('changes nothing without an atomic rename', async () => {
    const contentFiles = createNodeMediaFiles({ hasAtomicRename: false });

    expect(await contentFiles.replaceFile(uri, replacementPath)).toBe(false);

    expect(readFileSync(filePath, 'utf8')).toBe('original');
  });
});

describe('openFile', () => {
  it('rejects a missing file', async () => {
    rmSync(filePath);

    await expect(mediaFiles.openFile(uri, 'read')).rejects.toMatchObject({
      code: 'FILE_NOT_FOUND',
    });
  });
});

describe('readBytes', () => {
  it('reads at most maxByteCount bytes', async () => {
    expect(Buffer.from(await mediaFiles.readBytes(uri, 4)).toString()).toBe('orig');
  });
});
