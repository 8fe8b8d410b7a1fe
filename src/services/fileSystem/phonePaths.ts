import { Platform } from 'react-native';

export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

/**
 * Prepares a path for the react-native-fs calls that read or write content. On Android these parse
 * it as a URI, which would misread `#`, `?`, `%` and `:`.
 */
export function getContentPath(path: string): string {
  return Platform.OS === 'android' ? encodePath(path) : path;
}
