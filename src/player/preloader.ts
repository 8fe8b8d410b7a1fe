import type { LimitFunction } from 'p-limit';

import { getAutomaticFollowingIds, type Queue } from '@/domain/queue';

import type { EngineTracks } from './engineTracks';
import type { TrackCatalog } from './trackCatalog';

interface PreloaderOptions {
  engineTracks: EngineTracks;
  catalog: TrackCatalog;
  getQueue(): Queue;
  /** Serializes a preload with the player's other loads. */
  runExclusive: LimitFunction;
}

/** Returns a function that loads the next track for a gapless transition. Calls are coalesced. */
export function createPreloader(options: PreloaderOptions): () => Promise<void> {
  const { engineTracks, catalog, getQueue, runExclusive } = options;
  let isQueued = false;

  async function preloadNextTrack() {
    isQueued = false;
    if (!engineTracks.getCurrent()) {
      return;
    }
    for (const trackId of getAutomaticFollowingIds(getQueue())) {
      if (!catalog.isTrackPlayable(trackId)) {
        continue;
      }
      const settings = catalog.getTrackSettings(trackId);
      try {
        if (!engineTracks.isNext(trackId, settings)) {
          await engineTracks.loadNext(trackId, await catalog.openTrackFile(trackId), settings);
        }
        return;
      } catch {
        // An unreadable track is omitted; tapping it reports the cause. Marking a track as missing
        // queues another preload, so a run of missing tracks yields to the user's commands.
        if (isQueued) {
          return;
        }
      }
    }
    await engineTracks.clearNext();
  }

  return async function requestPreload() {
    if (!isQueued) {
      isQueued = true;
      await runExclusive(preloadNextTrack);
    }
  };
}
