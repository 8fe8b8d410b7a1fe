import { createFakeServices } from '@test/fakes/createFakeServices';

import { createCoverDrafts } from './coverDrafts';

const URL = 'https://endpoint.test/covers/1.jpg';
const { signal } = new AbortController();

let services, drafts;

beforeEach(() => {
  services = createFakeServices();
  drafts = createCoverDrafts(services);
});

describe('downloadCover', () => {
  it('reuses an image that it has downloaded', async () => {
    const draft = await drafts.downloadCover(URL, signal);
    expect(await drafts.downloadCover(URL, signal)).toBe(draft);
  });

  it('makes no request after an abort', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(drafts.downloadCover(URL, controller.signal)).rejects.toMatchObject({
      code: 'CANCELLED',
    });
    expect(services.disk.listPaths()).toEqual([]);
  });
});

describe('deleteFiles', () => {
  it('deletes the files of a download that was still running', async () => {
    const download = drafts.downloadCover(URL, signal);
    await drafts.deleteFiles();
    await download;
    expect(services.disk.listPaths()).toEqual([]);
  });

  it('deletes a picked image that was invalid', async () => {
    services.disk.writeFile('/app/cache/picked.jpg', 'damaged');
    services.imagePicker.pickedPath = '/app/cache/picked.jpg';
    services.audioEngine.failNextCall('storeCover', 'INVALID_IMAGE');
    await expect(drafts.pickFromGallery()).rejects.toMatchObject({ code: 'INVALID_IMAGE' });
    await drafts.deleteFiles();
    expect(services.disk.listPaths()).toEqual([]);
  });
});
