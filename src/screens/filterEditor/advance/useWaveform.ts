import { useEffect, useState } from 'react';

import type { Track } from '@/domain/track';
import type { Waveform } from '@/domain/waveform';
import { loadWaveform, type WaveformRequest } from '@/features/waveform/loadWaveform';
import { useStores } from '@/hooks/useStores';

interface WaveformState {
  waveform: Waveform | null;
  isComplete: boolean;
  error?: unknown;
}

const INITIAL_STATE: WaveformState = { waveform: null, isComplete: false };

/** Loads the waveform progressively, and cancels the work on unmount. */
export function useWaveform({ id, audioFingerprint, durationMs }: Track) {
  const { services, library, trackFiles } = useStores();
  const [state, setState] = useState(INITIAL_STATE);
  const hasFailed = state.error !== undefined;

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    const controller = new AbortController();
    const publishState = (newState: WaveformState) => {
      if (!controller.signal.aborted) {
        setState(newState);
      }
    };
    const request: WaveformRequest = {
      audioFingerprint,
      durationMs,
      signal: controller.signal,
      openFile: () => library.getState().openTrackFile(id),
      onProgress: (waveform) => publishState({ waveform, isComplete: false }),
    };
    trackFiles.locks
      .runRead(id, () => loadWaveform(services, request))
      .then(
        (waveform) => publishState({ waveform, isComplete: true }),
        (error: unknown) => publishState({ ...INITIAL_STATE, error }),
      );
    return () => controller.abort();
  }, [services, library, trackFiles, id, audioFingerprint, durationMs, hasFailed]);

  return { ...state, hasFailed, retryLoading: () => setState(INITIAL_STATE) };
}
