import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RunningSleepTimer } from '@/domain/sleepTimer';
import type { SleepTimer } from '@/services/audioEngine/audioEngine';
import type { CoreStores } from '@/stores/coreStores';

export interface SleepTimerState {
  timer: RunningSleepTimer | null;
  /** Replaces a running timer. */
  startTimer(timer: SleepTimer): void;
  cancelTimer(): void;
}

export type SleepTimerStore = StoreApi<SleepTimerState>;

/** Mirrors the engine's timer for display; the engine counts down and fades by itself. */
export function createSleepTimerStore({ services, player }: CoreStores): SleepTimerStore {
  const { audioEngine } = services;
  const store = createStore<SleepTimerState>((set) => ({
    timer: null,
    startTimer(timer) {
      audioEngine.setSleepTimer(timer);
      set({
        timer:
          timer.mode === 'duration'
            ? { ...timer, expiresAt: Date.now() + timer.durationMs }
            : timer,
      });
    },
    cancelTimer() {
      audioEngine.setSleepTimer(null);
      set({ timer: null });
    },
  }));

  audioEngine.onSleepTimerExpired(() => store.setState({ timer: null }));
  player.playback.subscribe(({ queue }) => {
    const { timer, cancelTimer } = store.getState();
    if (timer?.mode === 'endOfTrack' && queue.currentId === null) {
      cancelTimer();
    }
  });
  return store;
}
