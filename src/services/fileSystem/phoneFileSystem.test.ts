import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  CachesDirectoryPath as cacheDirectory,
  deleteRootDirectory,
  MainBundlePath as bundleDirectory,
  resetRootDirectory,
} from '@test/fakes/phone/fakeReactNativeFs';
import { setPlatform } from '@test/fakes/phone/setPlatform';
import NativeMediaFiles from '../../../specs/NativeMediaFiles';
import { createPhoneFileSystem } from './phoneFileSystem';

jest.mock('react-native-fs', () => require('@test/fakes/phone/fakeReactNativeFs'));
jest.mock('../../../specs/NativeMediaFiles', () => ({ replaceFile: jest.fn() }));

const UNUSUAL_PATH = `${cacheDirectory}/100% #1? AC:DC é.txt`;

afterAll(deleteRootDirectory);

describe.each(['android', 'ios'])('createPhoneFileSystem on %s', (platform) => {
  let fileSystem;

  beforeEach(() => {
    setPlatform(platform);
    resetRootDirectory();
    fs.mkdirSync(`${bundleDirectory}/sounds`);
    fs.writeFileSync(`${bundleDirectory}/sounds/rain.opus`, 'rain');
    NativeMediaFiles.replaceFile.mockImplementation(async (uri, replacementPath) => {
      if (platform === 'ios') {
        fs.copyFileSync(replacementPath, fileURLToPath(uri));
      }
      return platform === 'ios';
    });
    fileSystem = createPhoneFileSystem();
  });

  it('writes a file whose name has URI syntax', async () => {
    await fileSystem.writeTextFile(UNUSUAL_PATH, 'text');

    expect(fs.readFileSync(UNUSUAL_PATH, 'utf8')).toBe('text');
  });

  it('reads a file whose name has URI syntax', async () => {
    fs.writeFileSync(UNUSUAL_PATH, 'text');

    await expect(fileSystem.readTextFile(UNUSUAL_PATH)).resolves.toBe('text');
  });

  it('returns a URI that decodes to the path', () => {
    expect(fileURLToPath(fileSystem.getFileUri(UNUSUAL_PATH))).toBe(UNUSUAL_PATH);
  });

  it('rejects reading a missing file with FILE_NOT_FOUND', async () => {
    await expect(fileSystem.readTextFile(`${cacheDirectory}/missing`)).rejects.toMatchObject({
      code: 'FILE_NOT_FOUND',
    });
  });

  it('lists files but not directories', async () => {
    fs.writeFileSync(`${cacheDirectory}/a.txt`, 'abc');
    await fileSystem.createDirectory(`${cacheDirectory}/parent/child`);

    await expect(fileSystem.listFiles(cacheDirectory)).resolves.toEqual([
      { name: 'a.txt', sizeBytes: 3 },
    ]);
  });

  it('lists no files in a missing directory', async () => {
    await expect(fileSystem.listFiles(`${cacheDirectory}/missing`)).resolves.toEqual([]);
  });

  it.each([
    ['a new path', 'new.txt'],
    ['an existing file', 'old.txt'],
  ])('moves a file onto %s', async (_description, destinationName) => {
    fs.writeFileSync(`${cacheDirectory}/old.txt`, 'old');
    fs.writeFileSync(UNUSUAL_PATH, 'moved');

    await fileSystem.moveFile(UNUSUAL_PATH, `${cacheDirectory}/${destinationName}`);

    expect(fs.readFileSync(`${cacheDirectory}/${destinationName}`, 'utf8')).toBe('moved');
    await expect(fileSystem.hasFile(UNUSUAL_PATH)).resolves.toBe(false);
  });

  it('deletes a file, and succeeds when it is already gone', async () => {
    fs.writeFileSync(UNUSUAL_PATH, 'text');

    await fileSystem.deleteFile(UNUSUAL_PATH);
    await fileSystem.deleteFile(UNUSUAL_PATH);

    expect(fs.existsSync(UNUSUAL_PATH)).toBe(false);
  });

  it('provides a bundled sound, also after the cache was purged', async () => {
    await fileSystem.getBundledSoundPath('rain.opus');
    fs.rmSync(cacheDirectory, { recursive: true });

    expect(fs.readFileSync(await fileSystem.getBundledSoundPath('rain.opus'), 'utf8')).toBe('rain');
  });

  it('provides the new version of a bundled sound after an update', async () => {
    await fileSystem.getBundledSoundPath('rain.opus');
    fs.writeFileSync(`${bundleDirectory}/sounds/rain.opus`, 'new rain');

    const path = await createPhoneFileSystem().getBundledSoundPath('rain.opus');

    expect(fs.readFileSync(path, 'utf8')).toBe('new rain');
  });
});
