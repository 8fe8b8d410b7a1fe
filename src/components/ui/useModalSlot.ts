import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** In request order. The first one holds the slot. */
const useRequestIds = create<string[]>(() => []);

/**
 * Returns true when the caller may present its modal. iOS refuses a modal while another one is
 * presented, and React Native never retries it.
 */
export function useModalSlot(isRequested: boolean): boolean {
  const requestId = useId();

  useEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    useRequestIds.setState((ids) => [...ids, requestId], true);
    return () => useRequestIds.setState((ids) => ids.filter((id) => id !== requestId), true);
  }, [isRequested, requestId]);

  return useRequestIds((ids) => ids[0] === requestId) && isRequested;
}
