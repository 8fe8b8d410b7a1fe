export interface PickedFile {
  /** Readable until the app exits; `retainFile` gives a reference that outlives it. */
  uri: string;
  name: string;
  /** Stays equal while the file is neither changed nor moved. Absent when that cannot be told. */
  versionKey?: string;
}

export interface PickedDirectoryFile extends PickedFile {
  /** The file's directory relative to the picked one; empty for the picked directory itself. */
  directoryPath: string;
}

/** The user's own files. Promises reject with an `AppError`. */
export interface MediaFiles {
  /** Opens the system picker. Resolves to an empty list when the user cancels. */
  pickAudioFiles(): Promise<PickedFile[]>;
  /** Resolves to every file in the picked tree, or to null when the user cancels. */
  pickDirectory(): Promise<PickedDirectoryFile[] | null>;
  pickTextFile(): Promise<PickedFile | null>;
  /**
   * Resolves to a URI that stays readable after a restart, or to null when the system cannot
   * provide one, in which case the caller keeps a copy of the file.
   */
  retainFile(uri: string): Promise<string | null>;
  /**
   * Releases the access that `retainFile` obtained. Never deletes the file. Access that covers a
   * whole directory is released only when `remainingUris` is passed and has no file below it.
   */
  releaseFile(uri: string, remainingUris?: string[]): Promise<void>;
  /**
   * Resolves to a file descriptor for the engine. 'write' does not truncate. Rejects with
   * FILE_NOT_FOUND (also for revoked access) or FILE_READ_ONLY.
   */
  openFile(uri: string, mode: 'read' | 'write'): Promise<number>;
  hasFile(uri: string): Promise<boolean>;
  /** Resolves to the file's first `maxByteCount` bytes, or to all of a shorter file. */
  readBytes(uri: string, maxByteCount: number): Promise<Uint8Array>;
  /**
   * Atomically replaces the file with a copy of `replacementPath`. Resolves to false, having
   * changed nothing, when the location has no atomic rename. Rejects with FILE_READ_ONLY.
   */
  replaceFile(uri: string, replacementPath: string): Promise<boolean>;
}
