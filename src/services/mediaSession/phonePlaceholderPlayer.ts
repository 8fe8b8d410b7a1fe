import TrackPlayer, {
  Capability,
  RepeatMode,
  type NowPlayingMetadata,
} from 'react-native-track-player';
import type { FileSystem } from '../fileSystem/fileSystem';
import { hasNativeCode } from '../phoneErrors';
import type { MediaSessionState } from './mediaSession';
import { writeSilentFile } from './phoneSilentFile';

const AMBIENT_DURATION_MS = 12 * 60 * 60 * 1000;

// How long Android's service stays in the foreground after a pause. It may not return there from
// the background without a user action, so it has to outlast a call.
const PAUSE_GRACE_SECONDS = 5;
const INTERRUPTION_GRACE_SECONDS = 60 * 60;

/** Mirrors a session's state in the library's own player, which plays silence. Not reentrant. */
export interface PlaceholderPlayer {
  /** Android refuses this in the background; it is then tried again before the next load. */
  setUpPlayer(): Promise<void>;
  showState(state: MediaSessionState, isInterrupted: boolean): Promise<void>;
  removeSession(): Promise<void>;
  /** Android requests the audio focus only when a load or a seek completes. */
  markFocusLost(): void;
}

function getItemKey({ title, subtitle, coverUri, timeline }: MediaSessionState): string {
  return JSON.stringify([title, subtitle, coverUri, timeline?.durationMs]);
}

function updateOptions(hasTimeline: boolean, isResumeExpected: boolean): Promise<void> {
  const buttons = hasTimeline
    ? [Capability.SkipToPrevious, Capability.Play, Capability.Pause, Capability.SkipToNext]
    : [Capability.Play, Capability.Pause];
  return TrackPlayer.updateOptions({
    capabilities: hasTimeline ? [...buttons, Capability.SeekTo] : buttons,
    compactCapabilities: buttons,
    android: {
      // Otherwise the library ducks only its own, silent player, and the engine plays on.
      alwaysPauseOnInterruption: true,
      stopForegroundGracePeriod: isResumeExpected
        ? INTERRUPTION_GRACE_SECONDS
        : PAUSE_GRACE_SECONDS,
    },
  });
}

export function createPlaceholderPlayer(fileSystem: FileSystem): PlaceholderPlayer {
  let isSetUp = false;
  let loadedItemKey: string | null = null;
  let isFocusLost = false;

  async function setUpPlayer(): Promise<void> {
    if (isSetUp) {
      return;
    }
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: false }).catch((error: unknown) => {
      // The native player outlives a reload of the JavaScript bundle.
      if (!hasNativeCode(error, 'player_already_initialized')) {
        throw error;
      }
    });
    // The placeholder must not end before the engine does. RepeatMode.Track pauses between
    // repetitions on iOS, which would be taken for a disconnected output.
    await TrackPlayer.setRepeatMode(RepeatMode.Queue);
    isSetUp = true;
  }

  async function loadItem({ title, subtitle, coverUri, timeline }: MediaSessionState) {
    await setUpPlayer();
    await updateOptions(timeline !== null, false);
    const url = await writeSilentFile(fileSystem, timeline?.durationMs ?? AMBIENT_DURATION_MS);
    const metadata: NowPlayingMetadata = {
      title,
      artist: subtitle,
      artwork: coverUri ?? undefined,
      isLiveStream: timeline === null,
    };
    await TrackPlayer.load({ url, ...metadata });
    if (timeline === null) {
      // Android hides the seek bar only when the duration is overridden.
      await TrackPlayer.updateNowPlayingMetadata({ ...metadata, duration: 0 });
    }
  }

  return {
    setUpPlayer,
    async showState(state, isInterrupted) {
      if (!state.isPlaying) {
        // A paused app must not take the audio focus from another one, as a load or a seek would.
        if (loadedItemKey === null) {
          return;
        }
        await updateOptions(state.timeline !== null, isInterrupted && !isFocusLost);
        await TrackPlayer.pause();
        if (isFocusLost) {
          return;
        }
      }
      if (isFocusLost || loadedItemKey !== getItemKey(state)) {
        isFocusLost = false;
        await loadItem(state);
        loadedItemKey = getItemKey(state);
      }
      await TrackPlayer.setRate(state.timeline?.speed ?? 1);
      if (state.timeline) {
        await TrackPlayer.seekTo(state.timeline.positionMs / 1000);
      }
      if (state.isPlaying) {
        await TrackPlayer.play();
      }
    },
    async removeSession() {
      if (loadedItemKey === null) {
        return;
      }
      loadedItemKey = null;
      await updateOptions(false, false);
      // Android leaves the foreground only after it has posted a paused notification. reset() is
      // avoided because on iOS it deactivates the audio session that the engine shares.
      await TrackPlayer.pause();
      await TrackPlayer.stop();
      await TrackPlayer.clearNowPlayingMetadata();
    },
    markFocusLost() {
      isFocusLost = true;
    },
  };
}
