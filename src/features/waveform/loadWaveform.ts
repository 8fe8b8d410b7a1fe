import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { Track } from '@/domain/track';
import { createWaveform, getBucketDurationMs, type Waveform } from '@/domain/waveform';
import type { AudioEngine, FileSource } from '@/services/audioEngine/audioEngine';
import type { FileSystem } from '@/services/fileSystem/fileSystem';
import type { Services } from '@/services/services';

export interface WaveformRequest extends Pick<Track, 'audioFingerprint' | 'durationMs'> {
  openFile(): Promise<FileSource>;
  /** Receives the beginning of the waveform each time that it grows. */
  onProgress(waveform: Waveform): void;
  signal: AbortSignal;
}

let lastRequestId = 0;

async function readCachedLevels(fileSystem: FileSystem, path: string): Promise<Uint8Array | null> {
  try {
    const levels = fromBase64(await fileSystem.readTextFile(path));
    return levels.length > 0 ? levels : null;
  } catch {
    // The file is absent or damaged, and is computed again in either case.
    return null;
  }
}

async function computeLevels(
  audioEngine: AudioEngine,
  { openFile, onProgress, signal }: WaveformRequest,
  bucketDurationMs: number,
): Promise<Uint8Array> {
  const source = await openFile();
  const requestId = ++lastRequestId;
  let levels = new Uint8Array();
  const subscription = audioEngine.onWaveformProgress((event) => {
    if (event.requestId === requestId && !signal.aborted) {
      const earlierLevels = levels;
      levels = new Uint8Array(event.startIndex + event.peaks.length);
      levels.set(earlierLevels);
      levels.set(event.peaks, event.startIndex);
      onProgress(createWaveform(levels, bucketDurationMs));
    }
  });
  const cancelRequest = () => audioEngine.cancelWaveform(requestId);
  signal.addEventListener('abort', cancelRequest);
  try {
    // Started even when already aborted, because only the engine closes a file descriptor.
    const result = audioEngine.getWaveform(requestId, source, bucketDurationMs);
    if (signal.aborted) {
      cancelRequest();
    }
    return Uint8Array.from(await result);
  } finally {
    subscription.remove();
    signal.removeEventListener('abort', cancelRequest);
  }
}

/** Reads a track's waveform from the cache, or computes it. An abort rejects with CANCELLED. */
export async function loadWaveform(
  { audioEngine, fileSystem }: Pick<Services, 'audioEngine' | 'fileSystem'>,
  request: WaveformRequest,
): Promise<Waveform> {
  const bucketDurationMs = getBucketDurationMs(request.durationMs);
  const directory = `${fileSystem.cacheDirectory}/waveforms`;
  const path = `${directory}/${request.audioFingerprint}-${bucketDurationMs}ms.base64`;
  const cachedLevels = await readCachedLevels(fileSystem, path);
  if (cachedLevels) {
    return createWaveform(cachedLevels, bucketDurationMs);
  }

  const levels = await computeLevels(audioEngine, request, bucketDurationMs);
  try {
    await fileSystem.createDirectory(directory);
    await fileSystem.writeTextFile(`${path}.part`, toBase64(levels));
    await fileSystem.moveFile(`${path}.part`, path);
  } catch {
    // The waveform is shown without its cache file, such as when the disk is full.
  }
  return createWaveform(levels, bucketDurationMs);
}
