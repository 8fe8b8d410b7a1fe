import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import type { TrackLyrics } from '@/stores/lyricsStore';

export interface TrackLyricsState {
  /** Undefined until it has loaded. */
  entry: TrackLyrics | undefined;
  hasFailed: boolean;
  retryLoad(): void;
}

export function useTrackLyrics(trackId: string): TrackLyricsState {
  const store = useStores().lyrics;
  const entry = useStore(store, (state) => state.entriesByTrackId.get(trackId));
  const [failedTrackId, setFailedTrackId] = useState<string | null>(null);
  const hasFailed = !entry && failedTrackId === trackId;
  const shouldLoad = !entry && !hasFailed;

  useEffect(() => {
    if (shouldLoad) {
      const { loadLyrics } = store.getState();
      loadLyrics(trackId).catch(() => setFailedTrackId(trackId));
    }
  }, [store, trackId, shouldLoad]);

  return { entry, hasFailed, retryLoad: () => setFailedTrackId(null) };
}
