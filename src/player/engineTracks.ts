import type { AudioEngine, FileSource, TrackSettings } from '@/services/audioEngine/audioEngine';

/** The engine may start a next track that has just been replaced, so a few are remembered. */
const REMEMBERED_TRACK_COUNT = 8;

export interface LoadedTrack {
  playbackId: number;
  trackId: string;
  settings: TrackSettings;
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export type EngineTracks = ReturnType<typeof createEngineTracks>;

/** Mirrors the current and next track that the engine holds, and sends it only what changed. */
export function createEngineTracks(engine: AudioEngine) {
  let current: LoadedTrack | null = null;
  let next: LoadedTrack | null = null;
  let recentTracks: LoadedTrack[] = [];
  let lastPlaybackId = 0;

  function registerTrack(trackId: string, settings: TrackSettings): LoadedTrack {
    lastPlaybackId += 1;
    const track = { playbackId: lastPlaybackId, trackId, settings };
    recentTracks = [...recentTracks, track].slice(-REMEMBERED_TRACK_COUNT);
    return track;
  }

  function unloadTracks() {
    current = null;
    next = null;
    engine.unloadTrack();
  }

  return {
    getCurrent: () => current,
    unloadTracks,

    isNext(trackId: string, settings: TrackSettings): boolean {
      return next?.trackId === trackId && isEqual(next.settings, settings);
    },

    async loadCurrent(
      trackId: string,
      source: FileSource,
      settings: TrackSettings,
      positionMs: number,
    ) {
      const track = registerTrack(trackId, settings);
      current = track;
      next = null;
      try {
        await engine.loadTrack({ playbackId: track.playbackId, source, ...settings }, positionMs);
      } catch (error) {
        if (current === track) {
          unloadTracks();
        }
        throw error;
      }
    },

    async loadNext(trackId: string, source: FileSource, settings: TrackSettings) {
      const track = registerTrack(trackId, settings);
      next = track;
      try {
        await engine.setNextTrack({ playbackId: track.playbackId, source, ...settings });
      } catch (error) {
        next = next === track ? null : next;
        throw error;
      }
    },

    async clearNext() {
      if (next) {
        next = null;
        await engine.setNextTrack(null);
      }
    },

    /** Records that the engine has continued with `playbackId`. */
    advanceTo(playbackId: number): LoadedTrack | null {
      current = recentTracks.find((track) => track.playbackId === playbackId) ?? null;
      next = next === current ? null : next;
      return current;
    },

    applySettings(settings: TrackSettings, fadeMs: number) {
      if (!current) {
        return;
      }
      const previous = current.settings;
      current.settings = settings;
      if (!isEqual(previous.effect, settings.effect)) {
        engine.setEffect(settings.effect, fadeMs);
      }
      if (previous.balanceL !== settings.balanceL || previous.balanceR !== settings.balanceR) {
        engine.setBalance(settings.balanceL, settings.balanceR);
      }
      if (!isEqual(previous.segments, settings.segments)) {
        engine.setSegments(settings.segments);
      }
    },

    async replaceSources(trackId: string, openSource: () => Promise<FileSource>) {
      for (const track of [current, next]) {
        if (track?.trackId === trackId) {
          await engine.replaceTrackSource(track.playbackId, await openSource());
        }
      }
    },
  };
}
