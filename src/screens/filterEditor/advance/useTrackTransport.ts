import { useStore } from 'zustand';

import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

export type TrackTransport = ReturnType<typeof useTrackTransport>;

/** Controls the "Apply to" track, and loads it again when playback has moved on to another. */
export function useTrackTransport({ id: trackId, durationMs }: Track) {
  const { player, playerActions } = useStores();
  const { showError } = useToasts();
  const isCurrent = useStore(player.playback, ({ queue }) => queue.currentId === trackId);
  const isPlaying = useStore(player.playback, (state) => state.isPlaying) && isCurrent;

  async function cueAtPosition(positionMs: number) {
    await playerActions.cueTrack(trackId);
    player.seekTo(positionMs);
  }

  return {
    isCurrent,
    isPlaying,
    getPositionMs: () =>
      isCurrent ? Math.min(Math.round(player.position.getState().positionMs), durationMs) : 0,
    seekTo: (positionMs: number) => cueAtPosition(positionMs).catch(showError),
    playFrom: (positionMs: number) =>
      cueAtPosition(positionMs).then(player.startPlayback).catch(showError),
    togglePlayback: () =>
      playerActions.cueTrack(trackId).then(playerActions.togglePlayback).catch(showError),
  };
}
