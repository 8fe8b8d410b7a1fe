import { createContext, useContext } from 'react';

import type { Stores } from '@/stores/stores';

export const StoresContext = createContext<Stores | null>(null);

/** Does not subscribe; pass one of the stores to zustand's `useStore` for that. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores was called outside a StoresContext provider');
  }
  return stores;
}
