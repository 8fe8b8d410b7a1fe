import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PickedFile } from '@/services/mediaFiles/mediaFiles';
import { createEmitter } from '@/services/subscription';
import {
  createFakeConnectivity,
  createFakeFileSharing,
  createFakeMediaPermission,
  createFakeMediaSession,
} from '@test/fakes/fakeDevice';
import {
  createFakeAmbientFetcher,
  createFakeCoverSource,
  createFakeLyricsSource,
  createFakeNetwork,
} from '@test/fakes/fakeNetwork';

import { getSoundFile } from '../../tools/ambient/soundCache';
import type { ControlFunctions, HostState, StandInModes } from '../rpc/protocol';
import { COVER_NAMES, drawCover, type CoverName } from '../samples/covers';
import { getSampleTrackPaths } from '../samples/sampleLibrary';
import { storeUpload } from './uploads';

export type StandIns = ReturnType<typeof createStandIns>;

/** The stand-ins for the phone and the endpoint. They outlive a launch of the app. */
export function createStandIns(dataDirectory: string, engineNotice: string | null) {
  const network = createFakeNetwork();
  const stateChanges = createEmitter<HostState>();
  const modes: StandInModes = {
    isPermissionGranted: true,
    networkMode: network.mode,
    networkDelayMs: network.delayMs,
    hasAtomicRename: true,
  };

  async function writeDownload(content: Uint8Array): Promise<string> {
    const filePath = path.join(dataDirectory, 'cache', `download-${randomUUID()}`);
    await writeFile(filePath, content);
    return filePath;
  }

  async function getSampleFiles(): Promise<PickedFile[]> {
    const uploads = (await getSampleTrackPaths()).map(async (trackPath) =>
      storeUpload(dataDirectory, path.basename(trackPath), await readFile(trackPath)),
    );
    return Promise.all(uploads);
  }

  const coverUrls = COVER_NAMES.map((name) => `https://endpoint.test/covers/${name}`);
  const services = {
    ambientFetcher: createFakeAmbientFetcher(network, async (remoteKey) =>
      writeDownload(await readFile(await getSoundFile(remoteKey))),
    ),
    connectivity: createFakeConnectivity(),
    coverSource: createFakeCoverSource(network, coverUrls, (url) =>
      writeDownload(drawCover(path.basename(url) as CoverName)),
    ),
    fileSharing: createFakeFileSharing(),
    lyricsSource: createFakeLyricsSource(network),
    mediaPermission: createFakeMediaPermission(),
    mediaSession: createFakeMediaSession(),
    preview: { dataDirectory, getSampleFiles },
  };

  const controls: ControlFunctions = {
    getState: () => ({ engineNotice, modes, mediaSession: services.mediaSession.state }),
    getRequests: () => ({
      sharedFiles: services.fileSharing.sharedFiles,
      savedFiles: services.fileSharing.savedFiles,
      lyricsQueries: services.lyricsSource.queries,
      coverQueries: services.coverSource.queries,
      ambientKeys: services.ambientFetcher.requestedKeys,
      openSettingsCount: services.mediaPermission.openSettingsCount,
    }),
    setModes(changes) {
      Object.assign(modes, changes);
      network.mode = modes.networkMode;
      network.delayMs = modes.networkDelayMs;
      services.connectivity.setOnline(modes.networkMode !== 'offline');
      services.mediaPermission.isGranted = modes.isPermissionGranted;
      stateChanges.emit(controls.getState());
    },
    sendMediaCommand: services.mediaSession.emitCommand,
  };
  services.mediaSession.onStateChange(() => stateChanges.emit(controls.getState()));

  return { services, controls, modes, onStateChange: stateChanges.subscribe };
}
