import { joinDetails } from '@/domain/format';
import { getCoverPath } from '@/features/covers/coverFiles';
import { connectMediaSession, type AmbientPlayback } from '@/player/mediaSessionController';

import type { CoreStores } from './coreStores';
import { findEffect } from './effectStore';

export interface ObservableAmbientPlayback extends AmbientPlayback {
  subscribe(listener: () => void): void;
}

/** Keeps the media notification synchronized with the player, the library and the ambient mix. */
export function connectSession(core: CoreStores, ambient: ObservableAmbientPlayback) {
  const { services, library, effects, player, toasts } = core;
  const { fileSystem, mediaSession, audioEngine } = services;

  function getTrackItem(trackId: string) {
    const track = library.getState().tracksById.get(trackId);
    if (!track) {
      return null;
    }
    const { title, artist, coverUri, durationMs, activeEffectId } = track;
    return {
      title,
      subtitle: joinDetails(artist, findEffect(effects.getState(), activeEffectId)?.name),
      coverUri: coverUri && fileSystem.getFileUri(getCoverPath(fileSystem, coverUri, 'large')),
      durationMs,
    };
  }

  const reportError = toasts.getState().showError;
  const updateSession = connectMediaSession({
    mediaSession,
    audioEngine,
    player,
    ambient,
    getTrackItem,
    reportError,
  });
  // A change of the library or of an effect reaches the session through the player's state.
  ambient.subscribe(updateSession);
}
