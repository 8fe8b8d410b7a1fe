import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type DirectoryEntry = {
  uri: string;
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  /** Unix time; 0 when the provider reports none. */
  modifiedAtMs: number;
};

/**
 * Access to content URIs on Android, and to file URLs and bookmarks on iOS. Promises reject with
 * the code FILE_NOT_FOUND (also for denied access), FILE_READ_ONLY, DISK_FULL or IO_FAILED.
 */
export interface Spec extends TurboModule {
  /** Lists the direct children of a picked directory or of a directory below it. */
  listDirectory(uri: string): Promise<DirectoryEntry[]>;
  /**
   * Resolves to a seekable file descriptor that the caller owns. Never truncates. A file that its
   * provider only streams is read through a temporary copy.
   */
  openFile(uri: string, isWritable: boolean): Promise<number>;
  hasFile(uri: string): Promise<boolean>;
  /** Resolves to true when the provider supplies a pipe in place of a file; never on iOS. */
  isStreamOnly(uri: string): Promise<boolean>;
  readBase64(uri: string, maxByteCount: number): Promise<string>;
  /** Resolves to false when the location has no atomic rename, which is always so on Android. */
  replaceFile(uri: string, replacementPath: string): Promise<boolean>;
  /** Resolves to a reference that needs no persisted grant: a MediaStore URI or a bookmark. */
  getPermanentUri(uri: string): Promise<string | null>;

  /** Only Android has persisted grants; on iOS the list is empty. */
  listPersistedGrants(): Promise<string[]>;
  /** Resolves to false when the provider offers no persistable grant, and on iOS. */
  persistGrant(uri: string): Promise<boolean>;
  releaseGrant(uri: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMediaFiles');
