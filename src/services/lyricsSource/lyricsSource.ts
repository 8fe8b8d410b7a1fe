export interface LyricsSearchResult {
  id: string;
  preview: string;
  text: string;
}

export interface LyricsSource {
  search(artist: string, title: string): Promise<LyricsSearchResult[]>;
}
