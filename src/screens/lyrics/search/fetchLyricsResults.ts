import { summarizeLyrics, type LyricsSummary } from '@/domain/lyrics';
import type { LyricsSearchResult } from '@/services/lyricsSource/lyricsSource';
import type { Services } from '@/services/services';

const MAX_RESULT_COUNT = 30;

export interface LyricsQuery {
  artist: string;
  title: string;
}

export type SummarizedResult = LyricsSearchResult & LyricsSummary;

/** Leaves out results without words. */
export async function fetchLyricsResults(
  { lyricsSource }: Services,
  { artist, title }: LyricsQuery,
): Promise<SummarizedResult[]> {
  const results = await lyricsSource.search(artist, title);
  return results
    .slice(0, MAX_RESULT_COUNT)
    .map((result) => ({ ...result, ...summarizeLyrics(result.text) }))
    .filter(({ textLines }) => textLines.length > 0);
}
