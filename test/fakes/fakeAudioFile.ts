import { AppError, type ErrorCode } from '@/domain/errors';
import type { TrackMetadata } from '@/services/audioEngine/audioEngine';

import type { FakeDisk } from './fakeDisk';

/** A fake audio file is this object as JSON, so a byte copy of it keeps its tags. */
export interface FakeAudio extends Omit<TrackMetadata, 'hasCover' | 'coverFileName' | 'sizeBytes'> {
  /** The content of the embedded image; any text stands for one. */
  cover: string | null;
  /** The error with which the engine refuses the file, such as DRM_PROTECTED. */
  errorCode?: ErrorCode;
}

const DEFAULT_AUDIO: FakeAudio = {
  title: null,
  artist: null,
  album: null,
  comment: null,
  lyrics: null,
  cover: null,
  durationMs: 180_000,
  fileFormat: 'mp3',
  sampleRate: 44_100,
  channelCount: 2,
  bitsPerSample: null,
  audioFingerprint: 'fingerprint',
};

export function encodeFakeAudio(audio: Partial<FakeAudio> = {}): string {
  return JSON.stringify({ ...DEFAULT_AUDIO, ...audio });
}

export function readFakeAudio(disk: FakeDisk, path: string): FakeAudio {
  const text = disk.readText(path);
  if (text === '') {
    throw new AppError('FILE_EMPTY', `${path} is empty`);
  }
  if (!text.startsWith('{')) {
    throw new AppError('UNSUPPORTED_FORMAT', `${path} is not a fake audio file`);
  }
  const audio: FakeAudio = JSON.parse(text);
  if (audio.errorCode) {
    throw new AppError(audio.errorCode, `${path} is scripted to fail with ${audio.errorCode}`);
  }
  return audio;
}
