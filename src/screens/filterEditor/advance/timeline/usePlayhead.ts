import { useEffect } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';

import { subscribeToPosition } from '@/hooks/usePosition';
import { useStores } from '@/hooks/useStores';
import { ENTER_DURATION_MS } from '@/theme/tokens';

import type { ViewportControls } from './useViewport';
import { isTimeVisible, alignViewport } from './viewport';

/** Interpolates between the engine's position events, which come every 50 ms. */
const GLIDE_TIMING = { duration: 60, easing: Easing.linear };
/** A larger change is a seek or a skip, which the playhead jumps over. */
const MAX_GLIDE_DISTANCE_MS = 300;
/** Where the playhead is in a viewport that has just followed it. */
const FOLLOW_FRACTION = 0.1;

interface PlayheadOptions {
  durationMs: number;
  viewport: ViewportControls;
  /** Whether the player's position belongs to this track. */
  isCurrent: boolean;
  /** Whether the viewport follows a playhead that runs out of it. */
  shouldFollow: boolean;
}

/** Returns the playback position as a shared value, which updates without a render. */
export function usePlayhead({ durationMs, viewport, isCurrent, shouldFollow }: PlayheadOptions) {
  const { player } = useStores();
  const { current: currentViewport } = viewport;
  const playheadMs = useSharedValue(0);

  useEffect(() => {
    if (!isCurrent) {
      return undefined;
    }
    let previousMs = player.position.getState().positionMs;
    playheadMs.set(previousMs);
    return subscribeToPosition(player, () => {
      const { positionMs } = player.position.getState();
      const isJump = Math.abs(positionMs - previousMs) > MAX_GLIDE_DISTANCE_MS;
      previousMs = positionMs;
      playheadMs.set(isJump ? positionMs : withTiming(positionMs, GLIDE_TIMING));
    });
  }, [player, playheadMs, isCurrent]);

  useAnimatedReaction(
    () => playheadMs.get(),
    (timeMs, previousMs) => {
      const view = currentViewport.get();
      const hasLeftView = isTimeVisible(previousMs ?? timeMs, view) && !isTimeVisible(timeMs, view);
      if (shouldFollow && hasLeftView) {
        const nextView = alignViewport(timeMs, FOLLOW_FRACTION, view.lengthMs, durationMs);
        currentViewport.set(withTiming(nextView, { duration: ENTER_DURATION_MS }));
      }
    },
  );

  return playheadMs;
}
