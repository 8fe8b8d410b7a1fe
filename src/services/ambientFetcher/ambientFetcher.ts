export interface AmbientFetcher {
  /**
   * Resolves to the path of the complete file in a temporary directory of the cache; the caller
   * moves or deletes it. A failed download leaves no file. `onProgress` receives 0 to 1.
   */
  download(remoteKey: string, onProgress: (progress: number) => void): Promise<string>;
}
