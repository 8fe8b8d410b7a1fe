import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import {
  CachesDirectoryPath as cacheDirectory,
  deleteRootDirectory,
  DocumentDirectoryPath as documentDirectory,
  resetRootDirectory,
} from '@test/fakes/phone/fakeReactNativeFs';
import { createNativeError } from '@test/fakes/phone/nativeError';
import { setPlatform } from '@test/fakes/phone/setPlatform';
import { createPhoneFileSystem } from '../fileSystem/phoneFileSystem';
import { createPhoneFileSharing } from './phoneFileSharing';

jest.mock('react-native-fs', () => require('@test/fakes/phone/fakeReactNativeFs'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({ saveDocuments: jest.fn() }));
jest.mock('../../../specs/NativeMediaFiles', () => ({}));

const FILE = { path: `${documentDirectory}/job.m4a`, name: 'Song #1.m4a', mimeType: 'audio/mp4' };
const fileSharing = createPhoneFileSharing(createPhoneFileSystem());

function getSharedPath() {
  return fileURLToPath(Share.open.mock.lastCall[0].url);
}

beforeEach(() => {
  resetRootDirectory();
  fs.writeFileSync(FILE.path, 'audio');
  Share.open.mockResolvedValue({ success: true });
  saveDocuments.mockResolvedValue([{ uri: 'content://saved', name: FILE.name, error: null }]);
});
afterAll(deleteRootDirectory);

describe.each(['android', 'ios'])('shareFile on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  it('shares a copy in the cache under the given name', async () => {
    await fileSharing.shareFile(FILE);

    expect(getSharedPath()).toBe(`${cacheDirectory}/shared/Song #1.m4a`);
    expect(fs.readFileSync(getSharedPath(), 'utf8')).toBe('audio');
  });

  it('does not copy a cached file that has the given name', async () => {
    const cachedPath = `${cacheDirectory}/${FILE.name}`;

    await fileSharing.shareFile({ ...FILE, path: cachedPath });

    expect(getSharedPath()).toBe(cachedPath);
  });

  it('keeps only the latest copy', async () => {
    await fileSharing.shareFile(FILE);
    await fileSharing.shareFile(FILE);
    await fileSharing.shareFile({ ...FILE, name: 'Other.m4a' });

    expect(fs.readdirSync(path.dirname(getSharedPath()))).toEqual(['Other.m4a']);
  });

  it('does not treat a dismissed sheet as a failure', async () => {
    await fileSharing.shareFile(FILE);

    expect(Share.open.mock.lastCall[0]).toMatchObject({ failOnCancel: false });
  });
});

describe('saveFile', () => {
  it('saves a copy under the given name', async () => {
    await expect(fileSharing.saveFile(FILE)).resolves.toBe(true);

    expect(saveDocuments.mock.lastCall[0]).toMatchObject({
      fileName: FILE.name,
      mimeType: 'audio/mp4',
      copy: true,
    });
  });

  it('resolves to false when the user cancels', async () => {
    saveDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    await expect(fileSharing.saveFile(FILE)).resolves.toBe(false);
  });

  it('rejects when the response carries an error', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://saved', error: 'No data was copied' }]);

    await expect(fileSharing.saveFile(FILE)).rejects.toMatchObject({ code: 'IO_FAILED' });
  });
});
