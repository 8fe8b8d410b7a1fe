import { pick, pickDirectory } from '@react-native-documents/picker';
import { createNativeError } from '@test/fakes/phone/nativeError';
import NativeMediaFiles from '../../../specs/NativeMediaFiles';
import { createPhoneMediaFiles } from './phoneMediaFiles';

jest.mock('@react-native-documents/picker', () => ({ pick: jest.fn(), pickDirectory: jest.fn() }));
jest.mock('../../../specs/NativeMediaFiles', () => ({
  listDirectory: jest.fn(),
  openFile: jest.fn(),
  hasFile: jest.fn(),
  readBase64: jest.fn(),
  replaceFile: jest.fn(),
}));

const URI = 'content://storage/document/Music%2FLow%20Sun.mp3';
const CANCELLATION = createNativeError('OPERATION_CANCELED');
const mediaFiles = createPhoneMediaFiles();

/** A name that ends with a slash is a directory. */
function setPickedTree(namesByDirectory) {
  pickDirectory.mockResolvedValue({ uri: '/' });
  NativeMediaFiles.listDirectory.mockImplementation(async (uri) =>
    namesByDirectory[uri].map((name) => ({
      uri: uri + name,
      name: name.replace('/', ''),
      isDirectory: name.endsWith('/'),
      sizeBytes: 1,
      modifiedAtMs: 0,
    })),
  );
}

describe('pickAudioFiles', () => {
  it('opens the files in place without persisting grants', async () => {
    pick.mockResolvedValue([{ uri: URI, name: 'Song.mp3', size: 1 }]);

    await expect(mediaFiles.pickAudioFiles()).resolves.toEqual([{ uri: URI, name: 'Song.mp3' }]);

    expect(pick).toHaveBeenLastCalledWith({
      mode: 'open',
      type: expect.any(Array),
      allowMultiSelection: true,
    });
  });

  it('takes a missing name from the URI', async () => {
    pick.mockResolvedValue([{ uri: URI, name: null }]);

    await expect(mediaFiles.pickAudioFiles()).resolves.toEqual([{ uri: URI, name: 'Low Sun.mp3' }]);
  });

  it('resolves to an empty list when the user cancels', async () => {
    pick.mockRejectedValue(CANCELLATION);

    await expect(mediaFiles.pickAudioFiles()).resolves.toEqual([]);
  });

  it('rejects when the picker cannot open', async () => {
    pick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

    await expect(mediaFiles.pickAudioFiles()).rejects.toMatchObject({ code: 'IO_FAILED' });
  });
});

describe('pickTextFile', () => {
  it('resolves to the picked file', async () => {
    pick.mockResolvedValue([{ uri: URI, name: 'Song.lrc' }]);

    await expect(mediaFiles.pickTextFile()).resolves.toEqual({ uri: URI, name: 'Song.lrc' });
  });

  it('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue(CANCELLATION);

    await expect(mediaFiles.pickTextFile()).resolves.toBeNull();
  });
});

describe('pickDirectory', () => {
  it('lists the whole tree with relative directories', async () => {
    setPickedTree({ '/': ['a.mp3', 'Live/'], '/Live/': ['CD1/'], '/Live/CD1/': ['b.lrc'] });

    await expect(mediaFiles.pickDirectory()).resolves.toEqual([
      { uri: '/a.mp3', name: 'a.mp3', directoryPath: '' },
      { uri: '/Live/CD1/b.lrc', name: 'b.lrc', directoryPath: 'Live/CD1' },
    ]);
  });

  it.each([{ uri: '/b.mp3' }, { sizeBytes: 2 }, { modifiedAtMs: 2000 }])(
    'gives a file another versionKey after the change %j',
    async (change) => {
      const entry = { uri: '/a.mp3', name: 'a.mp3', sizeBytes: 1, modifiedAtMs: 1000 };
      pickDirectory.mockResolvedValue({ uri: '/' });
      NativeMediaFiles.listDirectory.mockResolvedValue([entry, { ...entry, ...change }]);

      const [file, changedFile] = await mediaFiles.pickDirectory();

      expect(changedFile.versionKey).not.toBe(file.versionKey);
    },
  );

  it('gives no versionKey to a file without a modification time', async () => {
    setPickedTree({ '/': ['a.mp3'] });

    const [file] = await mediaFiles.pickDirectory();

    expect(file.versionKey).toBeUndefined();
  });

  it('omits hidden files and directories', async () => {
    setPickedTree({ '/': ['._a.mp3', '.Trash/'], '/.Trash/': ['b.mp3'] });

    await expect(mediaFiles.pickDirectory()).resolves.toEqual([]);
  });

  it('resolves to null when the user cancels', async () => {
    pickDirectory.mockRejectedValue(CANCELLATION);

    await expect(mediaFiles.pickDirectory()).resolves.toBeNull();
  });
});

describe('openFile', () => {
  it.each([
    ['read', false],
    ['write', true],
  ])('resolves to a descriptor in %s mode', async (mode, isWritable) => {
    NativeMediaFiles.openFile.mockResolvedValue(42);

    await expect(mediaFiles.openFile(URI, mode)).resolves.toBe(42);

    expect(NativeMediaFiles.openFile).toHaveBeenLastCalledWith(URI, isWritable);
  });

  it.each([
    ['read', false, 'FILE_NOT_FOUND'],
    ['write', false, 'FILE_NOT_FOUND'],
    ['write', true, 'FILE_READ_ONLY'],
  ])('rejects a refused %s, when hasFile is %s, with %s', async (mode, hasFile, code) => {
    NativeMediaFiles.openFile.mockRejectedValue(createNativeError('FILE_NOT_FOUND'));
    NativeMediaFiles.hasFile.mockResolvedValue(hasFile);

    await expect(mediaFiles.openFile(URI, mode)).rejects.toMatchObject({ name: 'AppError', code });
  });
});

describe('readBytes', () => {
  it('decodes the bytes', async () => {
    NativeMediaFiles.readBase64.mockResolvedValue('//4AQQ==');

    expect([...(await mediaFiles.readBytes(URI, 4))]).toEqual([0xff, 0xfe, 0x00, 0x41]);
  });
});

describe('replaceFile', () => {
  it('rejects a read-only file with an AppError', async () => {
    NativeMediaFiles.replaceFile.mockRejectedValue(createNativeError('FILE_READ_ONLY'));

    await expect(mediaFiles.replaceFile(URI, '/cache/edited.mp3')).rejects.toMatchObject({
      name: 'AppError',
      code: 'FILE_READ_ONLY',
    });
  });
});
