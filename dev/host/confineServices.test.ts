import { createFakeServices } from '@test/fakes/createFakeServices';

import { confineServices } from './confineServices';

const REFUSAL = { code: 'INVALID_ARGUMENT' };

function createConfinedServices() {
  return confineServices(createFakeServices(), '/data');
}

describe('confineServices', () => {
  it('allows a path inside the data directory', async () => {
    const { fileSystem } = createConfinedServices();

    await fileSystem.writeTextFile('/data/note.txt', 'text');

    expect(await fileSystem.readTextFile('/data/note.txt')).toBe('text');
  });

  it.each(['/other/a', '/data/../a', '/data-sibling/a'])('refuses the path %s', async (path) => {
    const { fileSystem } = createConfinedServices();

    await expect(fileSystem.writeTextFile(path, 'text')).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a URI outside the data directory', async () => {
    const { mediaFiles } = createConfinedServices();

    await expect(mediaFiles.openFile('file:///other/a', 'read')).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a descriptor that openFile did not return', async () => {
    const { audioEngine } = createConfinedServices();

    await expect(audioEngine.readTags({ fileDescriptor: 9 }, null)).rejects.toMatchObject(REFUSAL);
  });
});
