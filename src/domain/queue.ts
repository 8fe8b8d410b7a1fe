export const REPEAT_MODES = ['off', 'all', 'one'] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

/** A track appears in the queue at most once. */
export interface Queue {
  /** In play order. */
  trackIds: string[];
  currentId: string | null;
  /** The order to restore when shuffle is turned off; null while it is off. */
  unshuffledIds: string[] | null;
  repeatMode: RepeatMode;
}

export const EMPTY_QUEUE: Queue = {
  trackIds: [],
  currentId: null,
  unshuffledIds: null,
  repeatMode: 'off',
};

function getCurrentIndex(queue: Queue): number {
  return queue.currentId === null ? -1 : queue.trackIds.indexOf(queue.currentId);
}

/** The inside-out Fisher-Yates shuffle. */
function shuffleIds(trackIds: string[]): string[] {
  const shuffledIds: string[] = [];
  trackIds.forEach((trackId, index) => {
    const randomIndex = Math.floor(Math.random() * (index + 1));
    shuffledIds.push(shuffledIds[randomIndex] ?? trackId);
    shuffledIds[randomIndex] = trackId;
  });
  return shuffledIds;
}

/** Turning shuffle on puts the current track first, so that every other track is still to come. */
export function setQueueShuffle(queue: Queue, isShuffled: boolean): Queue {
  const orderedIds = queue.unshuffledIds ?? queue.trackIds;
  if (!isShuffled) {
    return { ...queue, trackIds: orderedIds, unshuffledIds: null };
  }
  const currentIds = orderedIds.filter((id) => id === queue.currentId);
  const otherIds = orderedIds.filter((id) => id !== queue.currentId);
  return {
    ...queue,
    trackIds: [...currentIds, ...shuffleIds(otherIds)],
    unshuffledIds: orderedIds,
  };
}

/** Lists, in order, the tracks that Next would try. With repeat on, the list wraps around once. */
export function getFollowingIds(queue: Queue): string[] {
  const splitIndex = getCurrentIndex(queue) + 1;
  const wrappedIds = queue.repeatMode === 'off' ? [] : queue.trackIds.slice(0, splitIndex);
  return [...queue.trackIds.slice(splitIndex), ...wrappedIds];
}

/** Lists, in order, the tracks that Previous would try. */
export function getPrecedingIds(queue: Queue): string[] {
  return getFollowingIds({ ...queue, trackIds: [...queue.trackIds].reverse() });
}

/** Lists, in order, the tracks to try when the current one plays to its end. */
export function getAutomaticFollowingIds(queue: Queue): string[] {
  const { repeatMode, currentId } = queue;
  return repeatMode === 'one' && currentId !== null ? [currentId] : getFollowingIds(queue);
}

function updateOrders(queue: Queue, updateIds: (trackIds: string[]) => string[]): Queue {
  return {
    ...queue,
    trackIds: updateIds(queue.trackIds),
    unshuffledIds: queue.unshuffledIds && updateIds(queue.unshuffledIds),
  };
}

/** Adds or moves `trackId` to just after the current track. */
export function insertAfterCurrent(queue: Queue, trackId: string): Queue {
  if (trackId === queue.currentId) {
    return queue;
  }
  return updateOrders(queue, (trackIds) =>
    trackIds
      .filter((id) => id !== trackId)
      .flatMap((id) => (id === queue.currentId ? [id, trackId] : [id])),
  );
}

export function filterQueue(queue: Queue, shouldKeep: (trackId: string) => boolean): Queue {
  const currentId =
    queue.currentId !== null && shouldKeep(queue.currentId) ? queue.currentId : null;
  return { ...updateOrders(queue, (trackIds) => trackIds.filter(shouldKeep)), currentId };
}

export function moveQueueTrack(queue: Queue, trackId: string, targetIndex: number): Queue {
  if (!queue.trackIds.includes(trackId)) {
    return queue;
  }
  const trackIds = queue.trackIds.filter((id) => id !== trackId);
  trackIds.splice(targetIndex, 0, trackId);
  return { ...queue, trackIds };
}
