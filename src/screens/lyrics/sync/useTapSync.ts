import { useState } from 'react';
import { useStore } from 'zustand';

import { appendTap, type SyncTap } from '@/domain/lyricsSync';
import { usePosition } from '@/hooks/usePosition';
import { useStores } from '@/hooks/useStores';

const UNDO_REWIND_MS = 3000;
/** A position further than this before the last tap means that the track has started over. */
const POSITION_TOLERANCE_MS = 500;

/** Records taps in the source time of `trackId`, and drives its playback for that. */
export function useTapSync(trackId: string) {
  const { player, playerActions } = useStores();
  const [taps, setTaps] = useState<SyncTap[]>([]);
  const [hasStarted, setHasStarted] = useState(false);
  const lastTapMs = taps.at(-1)?.timeMs ?? 0;
  const isCurrent = useStore(player.playback, ({ queue }) => queue.currentId === trackId);
  const isPlaying = useStore(player.playback, (state) => state.isPlaying);
  const isPastLastTap = usePosition(
    (positionMs) => positionMs >= lastTapMs - POSITION_TOLERANCE_MS,
  );
  const isPositioned = hasStarted && isCurrent && isPastLastTap;

  return {
    taps,
    hasStarted,
    isCurrent,
    canTap: isPositioned && isPlaying,

    /** Plays from the beginning at first, and later from no earlier than the last tap. */
    async startPlayback() {
      if (!isPositioned) {
        await playerActions.cueTrack(trackId);
        player.seekTo(lastTapMs);
      }
      await player.startPlayback();
      setHasStarted(true);
    },

    addTap(isGap: boolean) {
      const timeMs = player.position.getState().positionMs;
      setTaps((currentTaps) => appendTap(currentTaps, { timeMs, isGap }));
    },

    undoTap() {
      const remainingTaps = taps.slice(0, -1);
      setTaps(remainingTaps);
      if (isCurrent) {
        player.seekTo(Math.max(lastTapMs - UNDO_REWIND_MS, remainingTaps.at(-1)?.timeMs ?? 0));
      }
    },
  };
}
