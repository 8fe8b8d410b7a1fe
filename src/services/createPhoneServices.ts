import { ENDPOINT_URL } from '@/config';
import { createPhoneAudioEngine } from './audioEngine/phoneAudioEngine';
import { createPhoneBackgroundTask } from './backgroundTask/phoneBackgroundTask';
import { createPhoneConnectivity } from './connectivity/phoneConnectivity';
import { createPhoneFileSharing } from './fileSharing/phoneFileSharing';
import { createPhoneFileSystem } from './fileSystem/phoneFileSystem';
import { phoneImagePicker } from './imagePicker/phoneImagePicker';
import { createPhoneMediaFiles } from './mediaFiles/phoneMediaFiles';
import { phoneMediaPermission } from './mediaPermission/phoneMediaPermission';
import { createPhoneMediaSession } from './mediaSession/phoneMediaSession';
import { createOnlineServices } from './online/createOnlineServices';
import { phoneHttpTransport } from './online/phoneHttpTransport';
import type { Services } from './services';
import { createPhoneSqlite } from './sqlite/phoneSqlite';

export function createPhoneServices(): Services {
  const fileSystem = createPhoneFileSystem();
  return {
    ...createOnlineServices({
      endpointUrl: ENDPOINT_URL,
      transport: phoneHttpTransport,
      fileSystem,
    }),
    audioEngine: createPhoneAudioEngine(),
    backgroundTask: createPhoneBackgroundTask(),
    connectivity: createPhoneConnectivity(),
    fileSharing: createPhoneFileSharing(fileSystem),
    fileSystem,
    imagePicker: phoneImagePicker,
    mediaFiles: createPhoneMediaFiles(),
    mediaPermission: phoneMediaPermission,
    mediaSession: createPhoneMediaSession(fileSystem),
    sqlite: createPhoneSqlite(),
  };
}
