export interface CoverSource {
  /** Resolves to image URLs on the endpoint's origin. */
  search(artist: string, album: string): Promise<string[]>;
  /** Resolves to the path of a temporary file that holds the image at a URL from `search`. */
  download(url: string): Promise<string>;
}
