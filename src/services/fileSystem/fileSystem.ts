export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** Files that the app owns, by absolute path. Promises reject with an `AppError`. */
export interface FileSystem {
  /** Persistent. The path may differ between launches, so it is never stored. */
  readonly documentDirectory: string;
  /** The system may purge it at any time. */
  readonly cacheDirectory: string;
  /** Returns the URI with which an `<Image>` or the media notification loads `path`. */
  getFileUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Lists the files directly inside `directory`; a missing directory has none. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Creates missing parents too, and succeeds when the directory exists. */
  createDirectory(directory: string): Promise<void>;
  readTextFile(path: string): Promise<string>;
  writeTextFile(path: string, text: string): Promise<void>;
  /** Renames atomically within one volume, replacing `destinationPath` when it exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Resolves to a readable path for a file of src/assets/sounds. */
  getBundledSoundPath(fileName: string): Promise<string>;
}
