import { getEffectParameters } from '@/domain/effect';
import {
  filterQueue,
  insertAfterCurrent,
  moveQueueTrack,
  REPEAT_MODES,
  setQueueShuffle,
  type Queue,
} from '@/domain/queue';
import type { Track } from '@/domain/track';
import type { Player } from '@/player/player';
import type { TrackSettings } from '@/services/audioEngine/audioEngine';

import { findEffect } from './effectStore';
import type { CatalogStores } from './trackCatalog';

export type PlayerActions = ReturnType<typeof createPlayerActions>;

/** What screens do with the player, including the changes that are saved with the track. */
export function createPlayerActions(player: Player, { library, effects }: CatalogStores) {
  const getQueue = () => player.playback.getState().queue;
  let lastSaveId = 0;

  function createQueue(trackId: string, trackIds: string[], isShuffled: boolean): Queue {
    const { repeatMode } = getQueue();
    const queue = { trackIds, currentId: trackId, unshuffledIds: null, repeatMode };
    return setQueueShuffle(queue, isShuffled);
  }

  /** The change is applied immediately, and reverts when it cannot be saved. */
  async function saveCurrentTrack(changes: Partial<Track>, settings: Partial<TrackSettings>) {
    const { currentId } = getQueue();
    if (currentId === null) {
      return;
    }
    lastSaveId += 1;
    const previewId = `save-${lastSaveId}`;
    player.setPreview(previewId, settings, currentId);
    try {
      await library.getState().updateTrack(currentId, changes);
    } finally {
      player.setPreview(previewId, null);
    }
  }

  return {
    /** Plays `trackId` with `trackIds` as the queue. The current track continues where it is. */
    async playTrack(trackId: string, trackIds: string[]) {
      const queue = createQueue(trackId, trackIds, getQueue().unshuffledIds !== null);
      if (trackId === getQueue().currentId) {
        await player.updateQueue((latest) => (latest.currentId === trackId ? queue : latest));
        await player.startPlayback();
      } else {
        await player.playTrack(trackId, queue);
      }
    },

    /** Loads `trackId`, paused, unless it is the current track. A queue without it is replaced. */
    async cueTrack(trackId: string) {
      const queue = getQueue();
      if (trackId !== queue.currentId) {
        const isQueued = queue.trackIds.includes(trackId);
        await player.cueTrack(trackId, isQueued ? queue : createQueue(trackId, [trackId], false));
      }
    },

    async playShuffled(trackIds: string[]) {
      const { tracksById } = library.getState();
      const presentIds = trackIds.filter((id) => !tracksById.get(id)?.isMissing);
      const firstId = presentIds[Math.floor(Math.random() * presentIds.length)];
      if (firstId !== undefined) {
        await player.playTrack(firstId, createQueue(firstId, trackIds, true));
      }
    },

    playQueuedTrack: (trackId: string) => player.playTrack(trackId, getQueue()),

    playNext: (trackId: string) =>
      getQueue().currentId === null
        ? player.playTrack(trackId, createQueue(trackId, [trackId], false))
        : player.updateQueue((queue) => insertAfterCurrent(queue, trackId)),

    async togglePlayback() {
      if (player.playback.getState().isPlaying) {
        player.pausePlayback();
      } else {
        await player.startPlayback();
      }
    },

    toggleShuffle: () =>
      player.updateQueue((queue) => setQueueShuffle(queue, queue.unshuffledIds === null)),

    cycleRepeatMode: () =>
      player.updateQueue((queue) => ({
        ...queue,
        repeatMode: REPEAT_MODES[REPEAT_MODES.indexOf(queue.repeatMode) + 1] ?? 'off',
      })),

    moveInQueue: (trackId: string, targetIndex: number) =>
      player.updateQueue((queue) => moveQueueTrack(queue, trackId, targetIndex)),

    removeFromQueue: (trackId: string) =>
      player.updateQueue((queue) => filterQueue(queue, (id) => id !== trackId)),

    selectEffect: (effectId: string | null) =>
      saveCurrentTrack(
        { activeEffectId: effectId },
        { effect: getEffectParameters(findEffect(effects.getState(), effectId)) },
      ),

    saveBalance: (balance: Partial<Pick<Track, 'balanceL' | 'balanceR'>>) =>
      saveCurrentTrack(balance, balance),
  };
}
