import type { Subscribe } from '@/services/subscription';

export interface MediaSessionState {
  title: string;
  subtitle: string;
  coverUri: string | null;
  /** Null when only ambient sound is shown, which has no seek bar, next or previous. */
  timeline: { durationMs: number; positionMs: number; speed: number } | null;
  isPlaying: boolean;
}

export type MediaCommand =
  | { type: 'play' | 'pause' | 'next' | 'previous' }
  | { type: 'seek'; positionMs: number }
  | { type: 'interruptionBegan'; isPermanent: boolean }
  | { type: 'interruptionEnded' }
  | { type: 'outputDisconnected' };

/** The media notification, lock-screen controls, audio focus and foreground service. */
export interface MediaSession {
  /** Call on every change but the steady advance of the position. Null removes the session. */
  setState(state: MediaSessionState | null): Promise<void>;
  onCommand: Subscribe<MediaCommand>;
}
