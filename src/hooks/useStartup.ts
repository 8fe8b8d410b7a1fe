import { useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { getSharedStores, type Stores } from '@/stores/stores';

interface StartupState {
  stores?: Stores;
  error?: unknown;
}

export function useStartup(services: Services): StartupState & { retryStartup(): void } {
  const [state, setState] = useState<StartupState>({});
  const isLoading = !state.stores && !state.error;

  useEffect(() => {
    if (isLoading) {
      getSharedStores(services).then(
        (stores) => setState({ stores }),
        (error: unknown) => setState({ error }),
      );
    }
  }, [services, isLoading]);

  return { ...state, retryStartup: () => setState({}) };
}
