import { splitFileName } from '@/domain/fileName';
import { createId } from '@/domain/id';
import { getTagTexts, type TagTexts } from '@/domain/tagTexts';
import type { Track } from '@/domain/track';
import { createTrackKeys } from '@/domain/trackSearch';
import type { TrackMetadata } from '@/services/audioEngine/audioEngine';

type FileFields = Omit<
  Track,
  'id' | 'versionKey' | 'addedAt' | 'activeEffectId' | 'balanceL' | 'balanceR'
>;

/** Android cannot read a row above 2 MB, and one such row would fail the whole library's query. */
const MAX_TAG_LENGTH = 32_768;

/** Returns a track's tags with their keys. An empty text is an absent tag. */
export function getTagFields(fileName: string, texts: TagTexts) {
  const getTag = (text: string) => text.slice(0, MAX_TAG_LENGTH) || null;
  const tags = {
    title: getTag(texts.title) ?? splitFileName(fileName).baseName,
    artist: getTag(texts.artist),
    album: getTag(texts.album),
    comment: getTag(texts.comment),
  };
  return { ...tags, ...createTrackKeys(tags) };
}

/** Returns the fields of a track that describe its file, as opposed to the user's settings. */
export function getFileFields(uri: string, fileName: string, metadata: TrackMetadata): FileFields {
  return {
    uri,
    fileName,
    ...getTagFields(fileName, getTagTexts(metadata)),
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
