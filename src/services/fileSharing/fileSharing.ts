export interface SharedFile {
  path: string;
  name: string;
  mimeType: string;
}

export interface FileSharing {
  /** Opens the system share sheet. Resolves also when the user dismisses it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Saves a copy where the user chooses. Resolves to false when the user cancels. */
  saveFile(file: SharedFile): Promise<boolean>;
}
