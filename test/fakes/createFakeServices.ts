import type { Services } from '@/services/services';

import { createFakeAudioEngine } from './fakeAudioEngine';
import { encodeFakeAudio } from './fakeAudioFile';
import {
  createFakeConnectivity,
  createFakeFileSharing,
  createFakeImagePicker,
  createFakeMediaPermission,
  createFakeMediaSession,
} from './fakeDevice';
import { createFakeDisk } from './fakeDisk';
import { createFakeFileSystem, FAKE_CACHE_DIRECTORY } from './fakeFileSystem';
import { createFakeMediaFiles } from './fakeMediaFiles';
import {
  createFakeAmbientFetcher,
  createFakeCoverSource,
  createFakeLyricsSource,
  createFakeNetwork,
} from './fakeNetwork';
import { createFakeSqlite } from './fakeSqlite';

const COVER_URLS = [1, 2, 3].map((number) => `https://endpoint.test/covers/${number}.jpg`);

export type FakeServices = ReturnType<typeof createFakeServices>;

/**
 * Creates a fake for every service, plus the `disk` and `network` that they share. Starting the
 * app again with the same object is a restart: the files and the database are kept.
 */
export function createFakeServices() {
  const disk = createFakeDisk();
  const network = createFakeNetwork();
  let downloadCount = 0;

  async function writeDownload(content: string): Promise<string> {
    const path = `${FAKE_CACHE_DIRECTORY}/downloads/${++downloadCount}`;
    disk.writeFile(path, content);
    return path;
  }

  const services = {
    ambientFetcher: createFakeAmbientFetcher(network, (remoteKey) =>
      writeDownload(encodeFakeAudio({ fileFormat: 'opus', audioFingerprint: remoteKey })),
    ),
    audioEngine: createFakeAudioEngine(disk),
    backgroundTask: { runTask: <Result>(task: () => Promise<Result>) => task() },
    connectivity: createFakeConnectivity(),
    coverSource: createFakeCoverSource(network, COVER_URLS, writeDownload),
    fileSharing: createFakeFileSharing(),
    fileSystem: createFakeFileSystem(disk),
    imagePicker: createFakeImagePicker(),
    lyricsSource: createFakeLyricsSource(network),
    mediaFiles: createFakeMediaFiles(disk),
    mediaPermission: createFakeMediaPermission(),
    mediaSession: createFakeMediaSession(),
    sqlite: createFakeSqlite(),
  } satisfies Services;

  return { ...services, disk, network };
}
