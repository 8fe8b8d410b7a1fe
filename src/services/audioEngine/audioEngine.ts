import type { EffectParameters } from '@/domain/effect';
import type { ErrorCode } from '@/domain/errors';
import type { ExportFormat } from '@/domain/exportJob';
import type { Subscribe } from '@/services/subscription';

/** The engine takes ownership of a file descriptor and closes it, also when the call fails. */
export type FileSource = { path: string } | { fileDescriptor: number };

export interface PlaybackSegment {
  startMs: number;
  endMs: number;
  isSkip: boolean;
  /** Replaces the track's effect inside the segment. Ignored for a skip. */
  effect: EffectParameters;
}

export interface TrackSettings {
  effect: EffectParameters;
  segments: PlaybackSegment[];
  balanceL: number;
  balanceR: number;
}

export interface PlaybackTrack extends TrackSettings {
  /** Unique per load. Events carry it, so that a listener can discard those of an earlier load. */
  playbackId: number;
  source: FileSource;
}

export type SleepTimer = { mode: 'duration'; durationMs: number } | { mode: 'endOfTrack' };

export interface TrackMetadata {
  title: string | null;
  /** Several artist values are joined with "; ". */
  artist: string | null;
  album: string | null;
  comment: string | null;
  /** Embedded lyrics; synchronized frames are converted to LRC text. */
  lyrics: string | null;
  hasCover: boolean;
  /** Null without a decodable cover or without a cover directory; see `storeCover`. */
  coverFileName: string | null;
  durationMs: number;
  /** Detected from the content: mp3, m4a, aac, flac, wav, aiff, ogg or opus. */
  fileFormat: string;
  sampleRate: number;
  channelCount: number;
  /** Null for lossy formats. */
  bitsPerSample: number | null;
  sizeBytes: number;
  /** A quick hash of the audio content that does not depend on the tags. */
  audioFingerprint: string;
}

/** An omitted field stays as it is; an empty string removes the field or the front cover. */
export interface TagChanges {
  title?: string;
  artist?: string;
  album?: string;
  comment?: string;
  coverPath?: string;
}

export interface ExportRequest extends TrackSettings {
  jobId: string;
  source: FileSource;
  /** Must not exist. Deleted when the export fails or is cancelled. */
  outputPath: string;
  format: ExportFormat;
  /** Null for a lossless format. */
  bitrateKbps: number | null;
  crossfadeMs: number;
  /** `volume` is a linear gain that includes the master ambient volume. */
  layers: { path: string; volume: number }[];
  /** Applied on top of the tags and cover that the output inherits from `source`. */
  tags: TagChanges;
}

export interface PositionEvent {
  playbackId: number;
  /** Source time. */
  positionMs: number;
}

export interface EndedEvent {
  playbackId: number;
  /** The track that the engine continued with, or null when playback stopped. */
  nextPlaybackId: number | null;
}

export interface EngineErrorEvent {
  code: ErrorCode;
  message: string;
  /** The track that failed and stopped, or null for an error of the output or of a layer. */
  playbackId: number | null;
  /** The layer that failed after it was loaded, or null. */
  layerId: string | null;
}

export interface WaveformProgressEvent {
  requestId: number;
  startIndex: number;
  peaks: number[];
}

export interface ExportProgressEvent {
  jobId: string;
  /** 0 to 1. */
  progress: number;
}

/**
 * The native audio engine. Playback calls take effect in call order, also when an earlier promise
 * is still pending. Promises reject with an `AppError`. Volumes are linear gains from 0 to 1.
 */
export interface AudioEngine {
  /** Replaces the current track, paused at `positionMs`, and clears the next track. */
  loadTrack(track: PlaybackTrack, positionMs: number): Promise<void>;
  /** Sets the track that follows the current one without a gap. */
  setNextTrack(track: PlaybackTrack | null): Promise<void>;
  /** Continues a loaded track from a file with the same audio; resolves when the old one is closed. */
  replaceTrackSource(playbackId: number, source: FileSource): Promise<void>;
  unloadTrack(): void;
  startPlayback(): void;
  /** Pauses the track; ambient layers keep playing. */
  pausePlayback(): void;
  /** Also valid after the track has ended. A position inside a skip lands at the skip's end. */
  seek(positionMs: number): void;
  setEffect(effect: EffectParameters, fadeMs: number): void;
  setBalance(left: number, right: number): void;
  setSegments(segments: PlaybackSegment[]): void;
  /** Sets the crossfade at segment boundaries. */
  setCrossfade(fadeMs: number): void;

  /** Prepares a loop, inactive, for `setLayer`. */
  loadLayer(id: string, path: string): Promise<void>;
  /** Fades the layer out, then frees it. */
  unloadLayer(id: string): void;
  setLayer(id: string, volume: number, active: boolean): void;
  setMasterAmbientVolume(volume: number): void;
  /** At expiry the mix has faded out, the track is paused and every layer is inactive. */
  setSleepTimer(timer: SleepTimer | null): void;

  /** Reads tags and audio properties, and stores the cover in `coverDirectory` when it is set. */
  readTags(source: FileSource, coverDirectory: string | null): Promise<TrackMetadata>;
  /** Edits the file at `path` in place, so callers pass a temporary copy. */
  writeTags(path: string, changes: TagChanges): Promise<void>;
  /**
   * Writes two downscaled JPEG files named after the image's hash, `<hash>.jpg` and
   * `<hash>-small.jpg`, and resolves to the first name.
   */
  storeCover(image: FileSource, coverDirectory: string): Promise<string>;
  /** Hashes all of the audio in the file; equal hashes mean equal decoded audio. */
  getAudioChecksum(source: FileSource): Promise<string>;
  /** Hashes every byte of the file. */
  getFileChecksum(source: FileSource): Promise<string>;
  /** Decodes the whole file, and resolves to the milliseconds of audio that are not damaged. */
  measureIntactDuration(source: FileSource): Promise<number>;
  /** Replaces the content of `destination` with that of `source`, and flushes it to storage. */
  copyFile(source: FileSource, destination: FileSource): Promise<void>;
  /** True when `source` holds only what interrupted copies of the two files over it can leave. */
  isPartialOverwrite(
    source: FileSource,
    originalPath: string,
    replacementPath: string,
  ): Promise<boolean>;

  /** Resolves to one peak (0 to 255) per bucket, and reports them progressively meanwhile. */
  getWaveform(requestId: number, source: FileSource, bucketDurationMs: number): Promise<number[]>;
  cancelWaveform(requestId: number): void;

  export(request: ExportRequest): Promise<{ durationMs: number; sizeBytes: number }>;
  cancelExport(jobId: string): void;

  /** Emitted every 50 ms while the track plays, and after a load, a seek and a pause. */
  onPosition: Subscribe<PositionEvent>;
  onEnded: Subscribe<EndedEvent>;
  onSleepTimerExpired: Subscribe<void>;
  onWaveformProgress: Subscribe<WaveformProgressEvent>;
  onExportProgress: Subscribe<ExportProgressEvent>;
  onError: Subscribe<EngineErrorEvent>;
}
