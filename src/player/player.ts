import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { AppError, getErrorCode } from '@/domain/errors';
import {
  EMPTY_QUEUE,
  getAutomaticFollowingIds,
  getFollowingIds,
  getPrecedingIds,
  type Queue,
} from '@/domain/queue';
import type { AudioEngine, EndedEvent, TrackSettings } from '@/services/audioEngine/audioEngine';
import { createEmitter } from '@/services/subscription';

import { createEngineTracks } from './engineTracks';
import { createPreloader } from './preloader';
import type { TrackCatalog } from './trackCatalog';

/** Past this position, Previous restarts the track. */
const RESTART_THRESHOLD_MS = 3000;

export interface PlaybackState {
  queue: Queue;
  isPlaying: boolean;
  /** The current track's settings as they are heard, previews included. */
  settings: TrackSettings | null;
}

export type Player = ReturnType<typeof createPlayer>;

/** Plays a queue on the engine, and keeps the next track loaded for a gapless transition. */
export function createPlayer(engine: AudioEngine, catalog: TrackCatalog) {
  const playback = createStore<PlaybackState>(() => ({
    queue: EMPTY_QUEUE,
    isPlaying: false,
    settings: null,
  }));
  // A store of its own, so that a position event reaches only the components that show it.
  const position = createStore(() => ({ positionMs: 0 }));
  const errors = createEmitter<unknown>();
  const engineTracks = createEngineTracks(engine);
  const previews = new Map<string, { settings: Partial<TrackSettings>; trackId?: string }>();
  // Loads run one at a time, so that each sees the queue that the previous one left.
  const runExclusive = pLimit(1);

  const getQueue = () => playback.getState().queue;
  const requestPreload = createPreloader({ engineTracks, catalog, getQueue, runExclusive });

  function getAudibleSettings(trackId: string): TrackSettings {
    const previewSettings = [...previews.values()]
      .filter((preview) => (preview.trackId ?? trackId) === trackId)
      .map((preview) => preview.settings);
    return Object.assign({}, catalog.getTrackSettings(trackId), ...previewSettings);
  }

  function applyCurrentSettings() {
    const { currentId } = getQueue();
    const settings = currentId === null ? null : getAudibleSettings(currentId);
    if (settings && engineTracks.getCurrent()?.trackId === currentId) {
      engineTracks.applySettings(settings, catalog.getCrossfadeMs());
    }
    playback.setState({ settings });
  }

  /** Updates the engine after a change of the queue or of anything in the catalog. */
  function synchronizeEngine() {
    applyCurrentSettings();
    requestPreload().catch(errors.emit);
  }

  /** A file that cannot be opened leaves the playing track and the queue as they are. */
  async function loadTrack(trackId: string, createQueue: () => Queue, positionMs = 0) {
    const source = await catalog.openTrackFile(trackId);
    const settings = getAudibleSettings(trackId);
    position.setState({ positionMs });
    playback.setState({ queue: { ...createQueue(), currentId: trackId }, settings });
    await engineTracks.loadCurrent(trackId, source, settings, positionMs);
    if (playback.getState().isPlaying) {
      engine.startPlayback();
    }
    synchronizeEngine();
  }

  /** Resolves to false when none of `trackIds` could be loaded. */
  async function loadFirstPlayable(trackIds: string[]): Promise<boolean> {
    for (const trackId of trackIds) {
      try {
        if (catalog.isTrackPlayable(trackId)) {
          await loadTrack(trackId, getQueue);
          return true;
        }
      } catch (error) {
        if (getErrorCode(error) !== 'FILE_NOT_FOUND') {
          errors.emit(error);
        }
      }
    }
    return false;
  }

  function pausePlayback() {
    playback.setState({ isPlaying: false });
    engine.pausePlayback();
  }

  function seekTo(positionMs: number) {
    position.setState({ positionMs });
    if (engineTracks.getCurrent()) {
      engine.seek(positionMs);
    }
  }

  async function advanceOrStop(trackIds: string[]) {
    if (!(await loadFirstPlayable(trackIds))) {
      pausePlayback();
      seekTo(0);
    }
  }

  /** Runs `load` with playback requested, and restores the previous state when it fails. */
  async function loadPlaying(load: () => Promise<void>) {
    const wasPlaying = playback.getState().isPlaying;
    playback.setState({ isPlaying: true });
    try {
      await runExclusive(load);
    } catch (error) {
      if (!wasPlaying || !engineTracks.getCurrent()) {
        pausePlayback();
      }
      throw error;
    }
  }

  function handleEnded({ playbackId, nextPlaybackId }: EndedEvent) {
    if (playbackId !== engineTracks.getCurrent()?.playbackId) {
      return;
    }
    const nextId = nextPlaybackId === null ? null : engineTracks.advanceTo(nextPlaybackId)?.trackId;
    // The engine may have continued with a track that has just left the queue.
    if (nextId && getQueue().trackIds.includes(nextId)) {
      position.setState({ positionMs: 0 });
      playback.setState({ queue: { ...getQueue(), currentId: nextId } });
      synchronizeEngine();
      return;
    }
    if (nextPlaybackId !== null) {
      engineTracks.unloadTracks();
    }
    const endedTrack = engineTracks.getCurrent();
    runExclusive(async () => {
      if (engineTracks.getCurrent() === endedTrack) {
        await advanceOrStop(getAutomaticFollowingIds(getQueue()));
      }
    }).catch(errors.emit);
  }

  /** Replaces the queue with one that lacks the current track. */
  async function removeCurrentTrack(queue: Queue) {
    const remainingIds = new Set(queue.trackIds);
    const followingIds = getFollowingIds(getQueue()).filter((id) => remainingIds.has(id));
    let isLoaded = await loadFirstPlayable(followingIds);
    if (!isLoaded) {
      pausePlayback();
      isLoaded = await loadFirstPlayable(queue.trackIds);
    }
    if (isLoaded) {
      playback.setState({ queue: { ...queue, currentId: getQueue().currentId } });
    } else {
      engineTracks.unloadTracks();
      playback.setState({ queue: { ...EMPTY_QUEUE, repeatMode: queue.repeatMode } });
    }
  }

  /** Loads the queue's current track where it was, unless an earlier command has loaded one. */
  async function loadCurrentTrack() {
    const { currentId } = getQueue();
    if (currentId !== null && !engineTracks.getCurrent()) {
      await loadTrack(currentId, getQueue, position.getState().positionMs);
    }
  }

  engine.onEnded(handleEnded);
  engine.onPosition(({ playbackId, positionMs }) => {
    if (playbackId === engineTracks.getCurrent()?.playbackId) {
      position.setState({ positionMs });
    }
  });
  engine.onError(({ code, message, playbackId }) => {
    if (playbackId === engineTracks.getCurrent()?.playbackId) {
      pausePlayback();
      engineTracks.unloadTracks();
    } else if (code === 'OUTPUT_FAILED') {
      pausePlayback();
    }
    errors.emit(new AppError(code, message));
  });

  return {
    playback,
    position,
    /** Failures that no caller awaits. */
    onError: errors.subscribe,
    synchronizeEngine,
    pausePlayback,
    seekTo,

    /** Replaces the queue and plays `trackId` from its start. */
    playTrack: (trackId: string, queue: Queue) =>
      loadPlaying(() => loadTrack(trackId, () => queue)),

    /** Replaces the queue and loads `trackId`, paused. */
    async cueTrack(trackId: string, queue: Queue) {
      pausePlayback();
      await runExclusive(() => loadTrack(trackId, () => queue));
    },

    /** Fills an idle player. The file is opened only when playback starts. */
    restoreQueue(queue: Queue, positionMs: number) {
      if (getQueue().currentId === null && !playback.getState().isPlaying) {
        position.setState({ positionMs });
        playback.setState({ queue });
        applyCurrentSettings();
      }
    },

    async startPlayback() {
      if (engineTracks.getCurrent()) {
        playback.setState({ isPlaying: true });
        engine.startPlayback();
      } else if (getQueue().currentId !== null) {
        await loadPlaying(loadCurrentTrack);
      }
    },

    skipToNext: () => runExclusive(() => advanceOrStop(getFollowingIds(getQueue()))),

    skipToPrevious: () =>
      runExclusive(async () => {
        const shouldRestart = position.getState().positionMs > RESTART_THRESHOLD_MS;
        if (shouldRestart || !(await loadFirstPlayable(getPrecedingIds(getQueue())))) {
          seekTo(0);
        }
      }),

    /**
     * When `update` removes the current track, playback moves on to the one that followed it, or
     * else pauses at the start of the queue.
     */
    updateQueue: (update: (queue: Queue) => Queue) =>
      runExclusive(async () => {
        const queue = update(getQueue());
        if (queue.currentId === null && getQueue().currentId !== null) {
          await removeCurrentTrack(queue);
        } else {
          playback.setState({ queue });
        }
        synchronizeEngine();
      }),

    /**
     * Makes the current track sound with unsaved `settings`, until called again with null. With a
     * `trackId`, the preview does not carry over to other tracks.
     */
    setPreview(previewId: string, settings: Partial<TrackSettings> | null, trackId?: string) {
      if (settings) {
        previews.set(previewId, { settings, trackId });
      } else {
        previews.delete(previewId);
      }
      applyCurrentSettings();
    },

    /** Continues, without interruption, from the same audio in the file that the catalog now opens. */
    reopenTrack: (trackId: string) =>
      runExclusive(() =>
        engineTracks.replaceSources(trackId, () => catalog.openTrackFile(trackId)),
      ),
  };
}
