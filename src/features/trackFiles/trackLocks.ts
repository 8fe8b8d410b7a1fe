/** A readers-writer lock per track. Tasks start in call order. */
export interface TrackLocks {
  /** For an export or a waveform: `task` opens the track's file and reads it to the end. */
  runRead<Result>(trackId: string, task: () => Promise<Result>): Promise<Result>;
  runWrite<Result>(trackId: string, task: () => Promise<Result>): Promise<Result>;
  /** Resolves when the writes that have been requested so far have settled. */
  waitForWrites(trackId: string): Promise<void>;
}

interface LockState {
  lastWrite?: Promise<unknown>;
  allTasks: Promise<unknown>;
}

export function createTrackLocks(): TrackLocks {
  const states = new Map<string, LockState>();

  function runTask<Result>(trackId: string, isWrite: boolean, task: () => Promise<Result>) {
    const previous = states.get(trackId);
    const precondition = isWrite ? previous?.allTasks : previous?.lastWrite;
    const result = precondition ? precondition.then(task) : task();
    const allTasks = Promise.allSettled([previous?.allTasks, result]);
    const state = { allTasks, lastWrite: isWrite ? allTasks : previous?.lastWrite };
    states.set(trackId, state);
    allTasks.then(() => states.get(trackId) === state && states.delete(trackId));
    return result;
  }

  return {
    runRead: (trackId, task) => runTask(trackId, false, task),
    runWrite: (trackId, task) => runTask(trackId, true, task),
    async waitForWrites(trackId) {
      await states.get(trackId)?.lastWrite;
    },
  };
}
