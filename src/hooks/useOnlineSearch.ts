import { useEffect, useState } from 'react';

import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { Services } from '@/services/services';

import { useStores } from './useStores';

export type SearchState<Result> =
  | { status: 'loading' }
  | { status: 'done'; results: Result[] }
  | { status: 'failed'; errorCode: ErrorCode };

/**
 * Searches whenever `query` is a new object, and ignores a response to an earlier one. While the
 * device is offline, it fails without a request. `fetchResults` must keep its identity.
 */
export function useOnlineSearch<Query extends object, Result>(
  query: Query,
  fetchResults: (services: Services, query: Query) => Promise<Result[]>,
): SearchState<Result> {
  const { connectivity, services } = useStores();
  const [response, setResponse] = useState<{ query: Query; state: SearchState<Result> }>();

  useEffect(() => {
    let isLatest = true;
    async function runSearch(): Promise<SearchState<Result>> {
      if (!connectivity.getState().isOnline) {
        return { status: 'failed', errorCode: 'NO_CONNECTION' };
      }
      try {
        return { status: 'done', results: await fetchResults(services, query) };
      } catch (error) {
        return { status: 'failed', errorCode: getErrorCode(error) };
      }
    }
    runSearch().then((state) => isLatest && setResponse({ query, state }));
    return () => {
      isLatest = false;
    };
  }, [connectivity, services, query, fetchResults]);

  return response?.query === query ? response.state : { status: 'loading' };
}
