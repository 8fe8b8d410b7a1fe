import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Player } from '@/player/player';

import { useStores } from './useStores';

/**
 * Calls `listener` for each position change in the foreground, and on return to the foreground.
 * Rendering 20 times a second through hours of background playback would drain the battery.
 */
export function subscribeToPosition({ position }: Player, listener: () => void): () => void {
  function notifyInForeground() {
    if (AppState.currentState !== 'background') {
      listener();
    }
  }

  const unsubscribe = position.subscribe(notifyInForeground);
  const appStateSubscription = AppState.addEventListener('change', notifyInForeground);
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

/** Renders again when `selectValue` returns another value. Call it in leaf components only. */
export function usePosition<Value extends number | boolean | null>(
  selectValue: (positionMs: number) => Value,
): Value {
  const { player } = useStores();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToPosition(player, listener),
    [player],
  );
  return useSyncExternalStore(subscribe, () => selectValue(player.position.getState().positionMs));
}
