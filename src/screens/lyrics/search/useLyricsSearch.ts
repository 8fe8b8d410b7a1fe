import { useEffect, useState } from 'react';

import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import { summarizeLyrics, type LyricsSummary } from '@/domain/lyrics';
import { useStores } from '@/hooks/useStores';
import type { LyricsSearchResult } from '@/services/lyricsSource/lyricsSource';
import type { Stores } from '@/stores/stores';

const MAX_RESULT_COUNT = 30;

export interface LyricsQuery {
  artist: string;
  title: string;
}

export type SummarizedResult = LyricsSearchResult & LyricsSummary;

export type SearchState =
  | { status: 'loading' }
  | { status: 'done'; results: SummarizedResult[] }
  | { status: 'failed'; errorCode: ErrorCode };

async function fetchResults(stores: Stores, query: LyricsQuery): Promise<SummarizedResult[]> {
  if (!stores.connectivity.getState().isOnline) {
    throw new AppError('NO_CONNECTION', 'The device is offline');
  }
  const results = await stores.services.lyricsSource.search(query.artist, query.title);
  return results
    .slice(0, MAX_RESULT_COUNT)
    .map((result) => ({ ...result, ...summarizeLyrics(result.text) }))
    .filter(({ textLines }) => textLines.length > 0);
}

/** Searches whenever `query` is a new object. A response to an earlier query is ignored. */
export function useLyricsSearch(query: LyricsQuery): SearchState {
  const stores = useStores();
  const [response, setResponse] = useState<{ query: LyricsQuery; state: SearchState }>();

  useEffect(() => {
    let isLatest = true;
    const publishState = (state: SearchState) => isLatest && setResponse({ query, state });
    fetchResults(stores, query).then(
      (results) => publishState({ status: 'done', results }),
      (error: unknown) => publishState({ status: 'failed', errorCode: getErrorCode(error) }),
    );
    return () => {
      isLatest = false;
    };
  }, [stores, query]);

  return response?.query === query ? response.state : { status: 'loading' };
}
