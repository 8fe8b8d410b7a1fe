import { splitFileName } from '@/domain/fileName';
import { createId } from '@/domain/id';
import type { Track } from '@/domain/track';
import { createTrackKeys } from '@/domain/trackSearch';
import type { TrackMetadata } from '@/services/audioEngine/audioEngine';

type FileFields = Omit<
  Track,
  'id' | 'versionKey' | 'addedAt' | 'activeEffectId' | 'balanceL' | 'balanceR'
>;

/** Returns the fields of a track that describe its file, as opposed to the user's settings. */
export function getFileFields(uri: string, fileName: string, metadata: TrackMetadata): FileFields {
  const tags = {
    title: metadata.title ?? splitFileName(fileName).baseName,
    artist: metadata.artist,
    album: metadata.album,
  };
  return {
    uri,
    fileName,
    ...tags,
    ...createTrackKeys(tags),
    comment: metadata.comment,
    coverUri: metadata.coverFileName,
    durationMs: Math.round(metadata.durationMs),
    fileFormat: metadata.fileFormat,
    sampleRate: metadata.sampleRate,
    bitsPerSample: metadata.bitsPerSample,
    sizeBytes: metadata.sizeBytes,
    audioFingerprint: metadata.audioFingerprint,
    isMissing: false,
  };
}

export function createTrack(
  fileFields: FileFields & Pick<Track, 'versionKey'>,
  addedAt: number,
): Track {
  return { id: createId(), ...fileFields, addedAt, activeEffectId: null, balanceL: 1, balanceR: 1 };
}
