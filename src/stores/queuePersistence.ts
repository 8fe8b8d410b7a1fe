import { z } from 'zod';

import { savePreference, selectPreference } from '@/database/preferenceRepository';
import { filterQueue, REPEAT_MODES, type Queue } from '@/domain/queue';

import type { CoreStores } from './coreStores';

/** While playing, the position is saved each time that it has moved this far. */
const POSITION_SAVE_DISTANCE_MS = 5000;

// Two preferences, so that the frequent save of the position does not rewrite a long queue.
const ORDER_ID = 'queueOrder';
const POSITION_ID = 'queuePosition';

const orderSchema = z.object({
  trackIds: z.array(z.string()),
  unshuffledIds: z.array(z.string()).nullable(),
  repeatMode: z.enum(REPEAT_MODES),
});
const positionSchema = z.object({ currentId: z.string().nullable(), positionMs: z.number() });

async function loadSavedQueue({ database, library }: CoreStores) {
  const [order, position] = await Promise.all([
    selectPreference(database, ORDER_ID, orderSchema),
    selectPreference(database, POSITION_ID, positionSchema),
    library.getState().waitUntilComplete(),
  ]);
  if (!order || !position) {
    return null;
  }
  const { tracksById } = library.getState();
  const savedQueue: Queue = { ...order, currentId: position.currentId };
  const queue = filterQueue(savedQueue, (id) => tracksById.has(id));
  return { queue, positionMs: position.positionMs };
}

/**
 * Saves the queue and the position from now on. Returns a function that restores the saved ones,
 * paused, unless the user has already chosen a track.
 */
export function persistQueue(core: CoreStores): () => Promise<void> {
  const { database, player, toasts } = core;
  let isRestoring = false;
  let savedPositionMs = 0;
  let hasReportedFailure = false;

  function saveValue(id: string, value: unknown) {
    if (isRestoring) {
      return;
    }
    savePreference(database, id, value).catch((error: unknown) => {
      // A full disk would otherwise raise a toast every few seconds.
      if (!hasReportedFailure) {
        hasReportedFailure = true;
        toasts.getState().showError(error);
      }
    });
  }

  function savePosition() {
    savedPositionMs = player.position.getState().positionMs;
    const { currentId } = player.playback.getState().queue;
    saveValue(POSITION_ID, { currentId, positionMs: savedPositionMs });
  }

  player.playback.subscribe(({ queue, isPlaying }, previous) => {
    const { trackIds, unshuffledIds, repeatMode, currentId } = queue;
    if (trackIds !== previous.queue.trackIds || repeatMode !== previous.queue.repeatMode) {
      saveValue(ORDER_ID, { trackIds, unshuffledIds, repeatMode });
    }
    if (currentId !== previous.queue.currentId || isPlaying !== previous.isPlaying) {
      savePosition();
    }
  });

  player.position.subscribe(({ positionMs }) => {
    const isPaused = !player.playback.getState().isPlaying;
    if (isPaused || Math.abs(positionMs - savedPositionMs) >= POSITION_SAVE_DISTANCE_MS) {
      savePosition();
    }
  });

  return async function restoreQueue() {
    const saved = await loadSavedQueue(core);
    if (saved) {
      isRestoring = true;
      try {
        player.restoreQueue(saved.queue, saved.positionMs);
      } finally {
        isRestoring = false;
      }
    }
  };
}
