import { Platform } from 'react-native';
import TrackPlayer, { Event, type RemoteDuckEvent } from 'react-native-track-player';
import pLimit from 'p-limit';
import type { FileSystem } from '../fileSystem/fileSystem';
import { convertNativeError } from '../phoneErrors';
import { createEmitter } from '../subscription';
import type { MediaCommand, MediaSession } from './mediaSession';
import { createPlaceholderPlayer } from './phonePlaceholderPlayer';

/** How long after pausing the placeholder iOS may still report an interruption as the cause. */
const INTERRUPTION_NOTICE_TIMEOUT_MS = 1000;

function forwardRemoteControls(emit: (command: MediaCommand) => void): void {
  TrackPlayer.addEventListener(Event.RemotePlay, () => emit({ type: 'play' }));
  TrackPlayer.addEventListener(Event.RemotePause, () => emit({ type: 'pause' }));
  TrackPlayer.addEventListener(Event.RemoteNext, () => emit({ type: 'next' }));
  TrackPlayer.addEventListener(Event.RemotePrevious, () => emit({ type: 'previous' }));
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    emit({ type: 'seek', positionMs: Math.round(position * 1000) }),
  );
}

/** Call once per JavaScript runtime: the library has one player, and its listeners stay. */
export function createPhoneMediaSession(fileSystem: FileSystem): MediaSession {
  const commands = createEmitter<MediaCommand>();
  const player = createPlaceholderPlayer(fileSystem);
  const runExclusive = pLimit(1);
  let isPlayRequested = false;
  let isInterrupted = false;
  let noticeTimer: ReturnType<typeof setTimeout> | undefined;

  function beginInterruption(isPermanent: boolean): void {
    if (isPermanent || !isInterrupted) {
      isInterrupted = true;
      commands.emit({ type: 'interruptionBegan', isPermanent });
    }
  }

  function handleDuck({ paused, permanent = false }: RemoteDuckEvent): void {
    clearTimeout(noticeTimer);
    if (permanent) {
      player.markFocusLost();
    }
    if (paused) {
      beginInterruption(permanent);
    } else {
      isInterrupted = false;
      commands.emit({ type: 'interruptionEnded' });
    }
  }

  /** A disconnected output has no event; the library only pauses its player. */
  async function checkForSystemPause(): Promise<void> {
    // The event may stem from an earlier pause() of ours, so the player's current value decides.
    if (!isPlayRequested || (await TrackPlayer.getPlayWhenReady())) {
      return;
    }
    isPlayRequested = false;
    if (Platform.OS === 'android') {
      commands.emit({ type: 'outputDisconnected' });
    } else if (!isInterrupted) {
      // iOS also pauses the player for a call, and may report the call only afterwards. Both causes
      // must silence the engine at once; only the one that forbids resuming can wait.
      beginInterruption(false);
      noticeTimer = setTimeout(
        () => commands.emit({ type: 'outputDisconnected' }),
        INTERRUPTION_NOTICE_TIMEOUT_MS,
      );
    }
  }

  // Android runs JavaScript timers in the background only while this promise is pending.
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => {}));
  forwardRemoteControls(commands.emit);
  TrackPlayer.addEventListener(Event.RemoteDuck, handleDuck);
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
    if (!playWhenReady) {
      void runExclusive(checkForSystemPause);
    }
  });
  // On iOS the setup deactivates the audio session, so it must precede the engine's first sound.
  // A failure is reported by the first setState that needs the player.
  runExclusive(player.setUpPlayer).catch(() => {});

  return {
    onCommand: commands.subscribe,
    setState: (state) =>
      runExclusive(async () => {
        const wasPlayRequested = isPlayRequested;
        isPlayRequested = false;
        if (state?.isPlaying && !wasPlayRequested) {
          clearTimeout(noticeTimer);
          isInterrupted = false;
        }
        await (state ? player.showState(state, isInterrupted) : player.removeSession());
        isPlayRequested = state?.isPlaying ?? false;
      }).catch((error: unknown) => {
        throw convertNativeError(error, 'INTERNAL');
      }),
  };
}
