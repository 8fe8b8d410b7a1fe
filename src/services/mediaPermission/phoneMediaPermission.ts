import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { MediaPermission } from './mediaPermission';

function getAndroidPermissions(apiLevel: number): Permission[] {
  const { READ_MEDIA_AUDIO, READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PERMISSIONS.ANDROID;
  if (apiLevel >= 33) {
    return [READ_MEDIA_AUDIO];
  }
  // From API 29 the system asks per file before a write. Both permissions share one prompt.
  return apiLevel >= 29 ? [READ_EXTERNAL_STORAGE] : [READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE];
}

export const phoneMediaPermission: MediaPermission = {
  async requestAccess() {
    if (Platform.OS !== 'android') {
      // The iOS document picker grants access to what the user picks.
      return true;
    }
    const statuses = await requestMultiple(getAndroidPermissions(Platform.Version));
    return Object.values(statuses).every((status) => status === RESULTS.GRANTED);
  },
  openSettings: () => openSettings('application'),
};
