import { Platform } from 'react-native';
import type { NowPlayingMetadata, Track, UpdateOptions } from 'react-native-track-player';
import { createNativeError } from './nativeError';

// Stands in for react-native-track-player 4.1.2 and behaves as its sources do, with KotlinAudio
// 2.1.0 on Android and SwiftAudioEx 1.1.0 on iOS.

export const Capability = {
  Play: 'play',
  Pause: 'pause',
  SeekTo: 'seek',
  SkipToNext: 'next',
  SkipToPrevious: 'previous',
};
export const RepeatMode = { Off: 0, Track: 1, Queue: 2 };
export const Event = {
  RemotePlay: 'remote-play',
  RemotePause: 'remote-pause',
  RemoteNext: 'remote-next',
  RemotePrevious: 'remote-previous',
  RemoteSeek: 'remote-seek',
  RemoteDuck: 'remote-duck',
  PlaybackPlayWhenReadyChanged: 'playback-play-when-ready-changed',
};

function createInitialState() {
  return {
    listeners: new Map<string, (payload: unknown) => void>(),
    isAppInBackground: false,
    isSetUp: false,
    options: {} as UpdateOptions,
    repeatMode: RepeatMode.Off,
    track: null as Track | null,
    /** What the notification or the lock screen shows. */
    nowPlaying: null as NowPlayingMetadata | null,
    loadCount: 0,
    playWhenReady: false,
    hasEnded: false,
    positionSeconds: 0,
    rate: 1,
    hasAudioFocus: false,
  };
}

export const player = createInitialState();

export function resetPlayer(): void {
  Object.assign(player, createInitialState());
}

/** Events cross from native code asynchronously, so later calls can overtake them. */
export function emitEvent(event: string, payload?: unknown): void {
  const { listeners } = player;
  setTimeout(() => listeners.get(event)?.(payload), 0);
}

function setPlayWhenReady(playWhenReady: boolean): void {
  if (player.playWhenReady !== playWhenReady) {
    player.playWhenReady = playWhenReady;
    emitEvent(Event.PlaybackPlayWhenReadyChanged, { playWhenReady });
  }
}

/** What the operating system does to the player. */
export const system = {
  /** On a disconnected output; on iOS also on an interruption. */
  pausePlayer: () => setPlayWhenReady(false),
  beginCall: () => emitEvent(Event.RemoteDuck, { paused: true }),
  endCall: () => emitEvent(Event.RemoteDuck, { paused: false }),
  requestDucking() {
    const paused = player.options.android?.alwaysPauseOnInterruption ?? false;
    emitEvent(Event.RemoteDuck, { paused, permanent: false });
  },
  startOtherPlayer() {
    player.hasAudioFocus = false;
    emitEvent(Event.RemoteDuck, { paused: true, permanent: true });
  },
  reachEndOfTrack() {
    player.hasEnded = player.repeatMode === RepeatMode.Off;
    if (player.repeatMode === RepeatMode.Track && Platform.OS === 'ios') {
      setPlayWhenReady(false);
    }
  },
};

function defineMethod<Args extends unknown[], Result>(method: (...args: Args) => Result) {
  return async (...args: Args) => {
    if (!player.isSetUp) {
      throw createNativeError('player_not_initialized');
    }
    return method(...args);
  };
}

/** Android requests the audio focus on entering READY, which follows every load and seek. */
function seekTo(positionSeconds: number): void {
  Object.assign(player, { positionSeconds, hasAudioFocus: true });
}

export default {
  registerPlaybackService() {},
  addEventListener(event: string, listener: (payload: unknown) => void) {
    player.listeners.set(event, listener);
  },
  async setupPlayer() {
    if (player.isSetUp) {
      throw createNativeError('player_already_initialized');
    }
    if (player.isAppInBackground && Platform.OS === 'android') {
      throw createNativeError('android_cannot_setup_player_in_background');
    }
    player.isSetUp = true;
  },
  updateOptions: defineMethod((options: UpdateOptions) => (player.options = options)),
  setRepeatMode: defineMethod((repeatMode: number) => (player.repeatMode = repeatMode)),
  load: defineMethod((track: Track) => {
    Object.assign(player, { track, nowPlaying: track, loadCount: player.loadCount + 1 });
    seekTo(0);
  }),
  updateNowPlayingMetadata: defineMethod(
    (metadata: NowPlayingMetadata) => (player.nowPlaying = metadata),
  ),
  clearNowPlayingMetadata: defineMethod(() => (player.nowPlaying = null)),
  setRate: defineMethod((rate: number) => (player.rate = rate)),
  seekTo: defineMethod(seekTo),
  play: defineMethod(() => setPlayWhenReady(true)),
  pause: defineMethod(() => setPlayWhenReady(false)),
  stop: defineMethod(() => setPlayWhenReady(false)),
  getPlayWhenReady: defineMethod(() => player.playWhenReady),
};
