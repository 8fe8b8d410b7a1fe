import { findSpanAt } from '@/domain/segment';
import type { AudioEngine } from '@/services/audioEngine/audioEngine';
import type {
  MediaCommand,
  MediaSession,
  MediaSessionState,
} from '@/services/mediaSession/mediaSession';

import type { Player } from './player';

/** A position further than this from where the system extrapolates it is a seek or a skip. */
const MAX_POSITION_DRIFT_MS = 750;

export type SessionItem = Pick<MediaSessionState, 'title' | 'subtitle' | 'coverUri'>;

export interface AmbientPlayback {
  isPlaying(): boolean;
  /** Null while the mix is empty. */
  getItem(): SessionItem | null;
  pauseMix(): void;
  playMix(): Promise<void>;
}

interface ControllerOptions {
  mediaSession: MediaSession;
  audioEngine: Pick<AudioEngine, 'onSleepTimerExpired'>;
  player: Player;
  ambient: AmbientPlayback;
  getTrackItem(trackId: string): (SessionItem & { durationMs: number }) | null;
  reportError(error: unknown): void;
}

/**
 * Shows what is audible in the media session, and decides what the session's commands,
 * interruptions and the sleep timer pause and resume. Returns the function to call after a change
 * of the ambient mix.
 */
export function connectMediaSession(options: ControllerOptions): () => void {
  const { mediaSession, audioEngine, player, ambient, getTrackItem, reportError } = options;
  /** What was audible last, and so what Play resumes. */
  let lastAudible = { track: false, ambient: false };
  let isPausingAll = false;
  let shouldResumeAfterInterruption = false;
  let published: { state: MediaSessionState | null; timeMs: number } = { state: null, timeMs: 0 };

  const isAudible = () => player.playback.getState().isPlaying || ambient.isPlaying();

  function getTrackState(): MediaSessionState | null {
    const { queue, isPlaying, settings } = player.playback.getState();
    const item = queue.currentId === null ? null : getTrackItem(queue.currentId);
    if (!item || !settings) {
      return null;
    }
    const { durationMs, ...labels } = item;
    const { positionMs } = player.position.getState();
    const { speed } = (findSpanAt(settings.segments, positionMs) ?? settings).effect;
    return { ...labels, timeline: { durationMs, positionMs, speed }, isPlaying };
  }

  function getSessionState(): MediaSessionState | null {
    const ambientItem = lastAudible.ambient ? ambient.getItem() : null;
    const ambientState = ambientItem && {
      ...ambientItem,
      timeline: null,
      isPlaying: ambient.isPlaying(),
    };
    return (lastAudible.track ? getTrackState() : null) ?? ambientState;
  }

  function isPublished(state: MediaSessionState | null): boolean {
    const omitPosition = (key: string, value: unknown) => (key === 'positionMs' ? 0 : value);
    if (JSON.stringify(state, omitPosition) !== JSON.stringify(published.state, omitPosition)) {
      return false;
    }
    const timeline = published.state?.timeline;
    if (!state?.timeline || !timeline) {
      return true;
    }
    const elapsedMs = state.isPlaying ? Date.now() - published.timeMs : 0;
    const expectedPositionMs = timeline.positionMs + elapsedMs * timeline.speed;
    return Math.abs(state.timeline.positionMs - expectedPositionMs) <= MAX_POSITION_DRIFT_MS;
  }

  function updateSession() {
    if (isPausingAll) {
      return;
    }
    if (isAudible()) {
      lastAudible = { track: player.playback.getState().isPlaying, ambient: ambient.isPlaying() };
      shouldResumeAfterInterruption = false;
    }
    const state = getSessionState();
    if (!isPublished(state)) {
      published = { state, timeMs: Date.now() };
      mediaSession.setState(state).catch(reportError);
    }
  }

  function pauseAll() {
    // Both stop as one step, so that `lastAudible` does not record the moment between them.
    isPausingAll = true;
    player.pausePlayback();
    ambient.pauseMix();
    isPausingAll = false;
    shouldResumeAfterInterruption = false;
    updateSession();
  }

  async function resumeLastAudible() {
    const { track, ambient: hadAmbient } = lastAudible;
    await Promise.all([track && player.startPlayback(), hadAmbient && ambient.playMix()]);
  }

  async function handleCommand(command: MediaCommand) {
    switch (command.type) {
      case 'play':
        return resumeLastAudible();
      case 'pause':
      case 'outputDisconnected':
        return pauseAll();
      case 'next':
        return lastAudible.track ? player.skipToNext() : undefined;
      case 'previous':
        return lastAudible.track ? player.skipToPrevious() : undefined;
      case 'seek':
        return player.seekTo(command.positionMs);
      case 'interruptionBegan': {
        const wasInterrupted = isAudible() || shouldResumeAfterInterruption;
        pauseAll();
        shouldResumeAfterInterruption = wasInterrupted && !command.isPermanent;
        return undefined;
      }
      case 'interruptionEnded':
        return shouldResumeAfterInterruption ? resumeLastAudible() : undefined;
    }
  }

  mediaSession.onCommand((command) => handleCommand(command).catch(reportError));
  audioEngine.onSleepTimerExpired(pauseAll);
  player.playback.subscribe(updateSession);
  player.position.subscribe(updateSession);
  return updateSession;
}
