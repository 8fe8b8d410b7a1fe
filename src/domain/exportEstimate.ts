import { isLossless, type ExportOptions } from './exportJob';
import type { Track } from './track';

type SourceProperties = Pick<Track, 'sampleRate' | 'bitsPerSample'>;

const OUTPUT_CHANNEL_COUNT = 2;
/** Typical for music. The lowest bits of 24-bit audio are noise, which does not compress. */
const FLAC_SIZE_RATIOS = { 16: 0.62, 24: 0.72 };
/** Equals kMaxWavAudioBytes in engine/src/export/Exporter.cpp. */
export const MAX_WAV_AUDIO_BYTES = 2 ** 32 - 34 * 2 ** 20;

/** Few enough that a suspension of the app soon stops affecting the estimate. */
const MAX_PROGRESS_SAMPLE_COUNT = 40;
const MIN_PROGRESS_SAMPLE_COUNT = 5;

export interface ProgressSample {
  timeMs: number;
  /** 0 to 1. */
  progress: number;
}

/** Returns the bit depth that the engine gives a lossless export of `source`. */
export function getLosslessBitDepth(source: SourceProperties): 16 | 24 {
  return (source.bitsPerSample ?? 0) > 16 ? 24 : 16;
}

/** Returns the size of the audio, without tags and cover. It is exact for WAV. */
export function estimateSizeBytes(
  source: SourceProperties,
  { format, bitrateKbps }: Pick<ExportOptions, 'format' | 'bitrateKbps'>,
  durationMs: number,
): number {
  if (!isLossless(format)) {
    return Math.round((bitrateKbps * durationMs) / 8);
  }
  const bitDepth = getLosslessBitDepth(source);
  const frameCount = Math.round((source.sampleRate * durationMs) / 1000);
  const pcmBytes = (frameCount * OUTPUT_CHANNEL_COUNT * bitDepth) / 8;
  return format === 'wav' ? pcmBytes : Math.round(pcmBytes * FLAC_SIZE_RATIOS[bitDepth]);
}

/** Extrapolates from the latest `samples`, whose progress increases. Null while there are too few. */
export function estimateRemainingMs(samples: ProgressSample[]): number | null {
  const recentSamples = samples.slice(-MAX_PROGRESS_SAMPLE_COUNT);
  const [first, last] = [recentSamples[0], recentSamples.at(-1)];
  if (!first || !last || recentSamples.length < MIN_PROGRESS_SAMPLE_COUNT) {
    return null;
  }
  const totalMs = (last.timeMs - first.timeMs) / (last.progress - first.progress);
  return totalMs * (1 - last.progress);
}
