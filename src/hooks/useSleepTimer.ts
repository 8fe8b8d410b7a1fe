import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { formatRemainingTime, type RunningSleepTimer } from '@/domain/sleepTimer';

import { useStores } from './useStores';

const SECOND_MS = 1000;

function subscribeToClock(onTick: () => void) {
  const interval = setInterval(onTick, SECOND_MS);
  return () => clearInterval(interval);
}

function subscribeToNothing() {
  return () => undefined;
}

export function useSleepTimer(): RunningSleepTimer | null {
  return useStore(useStores().sleepTimer, (state) => state.timer);
}

/** Returns the formatted time until a duration timer expires, and re-renders when that changes. */
export function useRemainingTime(formatTime: (remainingMs: number) => string): string | null {
  const timer = useSleepTimer();
  const expiresAt = timer?.mode === 'duration' ? timer.expiresAt : null;
  return useSyncExternalStore(expiresAt === null ? subscribeToNothing : subscribeToClock, () =>
    expiresAt === null ? null : formatTime(Math.max(0, expiresAt - Date.now())),
  );
}

/** Returns "stops in 28 min" or "stops after this track", or null without a timer. */
export function useSleepTimerSummary(): string | null {
  const timer = useSleepTimer();
  const remainingTime = useRemainingTime(formatRemainingTime);
  return timer && (remainingTime ? `stops in ${remainingTime}` : 'stops after this track');
}
