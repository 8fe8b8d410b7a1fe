import { setPlatform } from '@test/fakes/phone/setPlatform';
import NativeMediaFiles from '../../../specs/NativeMediaFiles';
import { createPhoneFileGrants } from './phoneFileGrants';

jest.mock('../../../specs/NativeMediaFiles', () => ({}));

const FILE_URI = 'content://cloud/document/song';
const TREE_URI = 'content://storage/tree/primary%3AMusic';
const MEDIA_URI = 'content://media/external/audio/media/7';

/** Returns the system's grants, of which it drops the oldest past `grantLimit`, as Android does. */
function installAndroid(apiLevel = 36, grantLimit = 512) {
  setPlatform('android', apiLevel);
  const grantUris = new Set();
  Object.assign(NativeMediaFiles, {
    getPermanentUri: async () => null,
    isStreamOnly: async () => false,
    listPersistedGrants: async () => [...grantUris],
    releaseGrant: async (uri) => grantUris.delete(uri),
    async persistGrant(uri) {
      grantUris.add(uri);
      if (grantUris.size > grantLimit) {
        grantUris.delete([...grantUris][0]);
      }
      return true;
    },
  });
  return grantUris;
}

function retainFiles(grants, count, prefix = FILE_URI) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => grants.retainFile(prefix + index)),
  );
}

describe('retainFile', () => {
  it('prefers the MediaStore URI to a grant', async () => {
    const grantUris = installAndroid();
    NativeMediaFiles.getPermanentUri = async () => MEDIA_URI;

    await expect(createPhoneFileGrants().retainFile(FILE_URI)).resolves.toBe(MEDIA_URI);

    expect([...grantUris]).toEqual([]);
  });

  it('persists one grant for all files of a directory', async () => {
    const grantUris = installAndroid();

    const uris = await retainFiles(createPhoneFileGrants(), 600, `${TREE_URI}/document/song`);

    expect(uris).not.toContain(null);
    expect([...grantUris]).toEqual([TREE_URI]);
  });

  it.each([
    [29, 128, 96],
    [30, 512, 480],
  ])('on API %i returns no URI whose grant the system drops', async (apiLevel, limit, count) => {
    const grantUris = installAndroid(apiLevel, limit);

    const retainedUris = (await retainFiles(createPhoneFileGrants(), 600)).filter(Boolean);

    expect(retainedUris).toHaveLength(count);
    expect([...grantUris]).toEqual(retainedUris);
  });

  it('counts the grants of an earlier launch', async () => {
    installAndroid();
    await retainFiles(createPhoneFileGrants(), 600);

    await expect(createPhoneFileGrants().retainFile(FILE_URI)).resolves.toBeNull();
  });

  it('reserves a grant for a directory after single files have reached their limit', async () => {
    installAndroid();
    const grants = createPhoneFileGrants();
    await retainFiles(grants, 600);

    await expect(grants.retainFile(`${TREE_URI}/document/a`)).resolves.toBe(
      `${TREE_URI}/document/a`,
    );
  });

  it('restores a revoked grant when the file is picked again', async () => {
    const grantUris = installAndroid();
    const grants = createPhoneFileGrants();
    await grants.retainFile(FILE_URI);
    grantUris.clear();

    await grants.retainFile(FILE_URI);

    expect([...grantUris]).toEqual([FILE_URI]);
  });

  it('resolves to null when the provider offers no persistable grant', async () => {
    installAndroid();
    NativeMediaFiles.persistGrant = async () => false;

    await expect(createPhoneFileGrants().retainFile(FILE_URI)).resolves.toBeNull();
  });

  it('resolves to null for a file that its provider only streams', async () => {
    installAndroid();
    NativeMediaFiles.isStreamOnly = async () => true;

    await expect(createPhoneFileGrants().retainFile(FILE_URI)).resolves.toBeNull();
  });

  it('resolves to a bookmark on iOS', async () => {
    setPlatform('ios');
    NativeMediaFiles.isStreamOnly = async () => false;
    NativeMediaFiles.getPermanentUri = async () => 'bookmark:Ym9vaw==';

    await expect(createPhoneFileGrants().retainFile('file:///a.mp3')).resolves.toBe(
      'bookmark:Ym9vaw==',
    );
  });
});

describe('releaseFile', () => {
  it('frees the grant for another file', async () => {
    installAndroid();
    const grants = createPhoneFileGrants();
    const [firstUri] = await retainFiles(grants, 600);

    await grants.releaseFile(firstUri);

    await expect(grants.retainFile(FILE_URI)).resolves.toBe(FILE_URI);
  });

  it('releases a directory grant with its last file', async () => {
    const grantUris = installAndroid();
    const grants = createPhoneFileGrants();
    const uri = await grants.retainFile(`${TREE_URI}/document/a`);

    await grants.releaseFile(uri, [MEDIA_URI, `${TREE_URI}2/document/b`]);

    expect([...grantUris]).toEqual([]);
  });

  it('keeps a directory grant that a remaining file needs', async () => {
    const grantUris = installAndroid();
    const grants = createPhoneFileGrants();
    const uri = await grants.retainFile(`${TREE_URI}/document/a`);

    await grants.releaseFile(uri, [`${TREE_URI}/document/b`]);

    expect([...grantUris]).toEqual([TREE_URI]);
  });

  it('keeps a directory grant that a running import needs', async () => {
    const grantUris = installAndroid();
    const grants = createPhoneFileGrants();
    const [uri] = await retainFiles(grants, 2, `${TREE_URI}/document/song`);

    await grants.releaseFile(uri, []);

    expect([...grantUris]).toEqual([TREE_URI]);
  });

  it('keeps a directory grant when remainingUris is omitted', async () => {
    const grantUris = installAndroid();
    const grants = createPhoneFileGrants();
    const uri = await grants.retainFile(`${TREE_URI}/document/a`);

    await grants.releaseFile(uri);

    expect([...grantUris]).toEqual([TREE_URI]);
  });
});
