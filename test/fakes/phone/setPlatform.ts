import { Platform } from 'react-native';

export type PhonePlatform = 'android' | 'ios';

/** Overrides what `Platform` reports for the rest of the test file. */
export function setPlatform(platform: PhonePlatform, apiLevel = 36): void {
  Object.defineProperty(Platform, 'OS', { value: platform, configurable: true });
  Object.defineProperty(Platform, 'Version', {
    value: platform === 'android' ? apiLevel : '18.0',
    configurable: true,
  });
}
