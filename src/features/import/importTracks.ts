import pLimit from 'p-limit';

import type { ImportedTrack } from '@/database/trackRepository';
import { getErrorCode } from '@/domain/errors';
import type { Track } from '@/domain/track';
import { getCoverDirectory } from '@/features/covers/coverFiles';
import { isAppUri } from '@/features/trackFiles/trackFiles';
import type { TrackMetadata } from '@/services/audioEngine/audioEngine';
import type { PickedFile } from '@/services/mediaFiles/mediaFiles';

import {
  readCandidate,
  tryProcessFile,
  type CandidateReader,
  type ImportCandidate,
  type ImportFailure,
} from './readCandidate';
import { createTrack, getFileFields } from './trackFromMetadata';

/** Files per transaction and per progress report. */
const BATCH_SIZE = 24;
const READ_CONCURRENCY = 4;

export interface ImportResult {
  addedCount: number;
  /** Tracks whose missing file was found again. */
  restoredCount: number;
  duplicateCount: number;
  failures: ImportFailure[];
}

export interface ImportTarget extends Omit<CandidateReader, 'reportFailure'> {
  existingTracks: Track[];
  insertTracks(importedTracks: ImportedTrack[]): Promise<void>;
  updateTrack(trackId: string, changes: Partial<Track>): Promise<void>;
  reportProgress(processedCount: number): void;
}

/** Adds the readable files to the library. A file that fails never stops the others. */
export async function importTracks(
  target: ImportTarget,
  candidates: ImportCandidate[],
): Promise<ImportResult> {
  const { services, trackFiles } = target;
  const result: ImportResult = { addedCount: 0, restoredCount: 0, duplicateCount: 0, failures: [] };
  const reader: CandidateReader = { services, trackFiles, reportFailure };
  const tracksByUri = new Map(target.existingTracks.map((track) => [track.uri, track]));
  const tracksByVersionKey = new Map(
    target.existingTracks.map((track) => [track.versionKey, track]),
  );
  const tracksByFingerprint = new Map<string, Track[]>();
  const addedAt = Date.now();

  function reportFailure(failure: ImportFailure) {
    result.failures.push(failure);
  }

  function indexTrack(track: Track) {
    const otherTracks = tracksByFingerprint.get(track.audioFingerprint) ?? [];
    const otherVersions = otherTracks.filter(({ id }) => id !== track.id);
    tracksByFingerprint.set(track.audioFingerprint, [...otherVersions, track]);
    tracksByUri.set(track.uri, track);
  }

  /** A failed check counts as a missing file, which the picked file then replaces. */
  async function isFileAvailable({ isMissing, uri }: Track): Promise<boolean> {
    return !isMissing && trackFiles.hasFile(uri).catch(() => false);
  }

  /** Resolves to null, without reading it, for a file that is unchanged since its import. */
  async function readChangedCandidate(candidate: ImportCandidate) {
    const { versionKey } = candidate.file;
    const track = versionKey === undefined ? undefined : tracksByVersionKey.get(versionKey);
    if (track && (await isFileAvailable(track))) {
      result.duplicateCount += 1;
      return null;
    }
    return readCandidate(reader, candidate);
  }

  // URIs cannot identify a file: bookmarks and copies differ each time that it is picked.
  async function findMatch(file: PickedFile, metadata: TrackMetadata) {
    const sameAudioTracks = tracksByFingerprint.get(metadata.audioFingerprint) ?? [];
    const sameFileTrack = sameAudioTracks.find(
      (track) => track.fileName === file.name && track.album === metadata.album,
    );
    for (const track of sameFileTrack ? [sameFileTrack] : sameAudioTracks) {
      if (!(await isFileAvailable(track))) {
        return { track, isMissing: true };
      }
    }
    return sameFileTrack && { track: sameFileTrack, isMissing: false };
  }

  async function retainFile(uri: string, fileFormat: string): Promise<string> {
    const retainedUri = isAppUri(uri) ? null : await services.mediaFiles.retainFile(uri);
    return retainedUri ?? trackFiles.storeCopy(uri, fileFormat);
  }

  /** Resolves to the track to insert, or to null when the library already has the file. */
  async function resolveFile(file: PickedFile, metadata: TrackMetadata) {
    const match = await findMatch(file, metadata);
    if (match && !match.isMissing) {
      result.duplicateCount += 1;
      return null;
    }
    const uri = await retainFile(file.uri, metadata.fileFormat);
    const fileFields = {
      ...getFileFields(uri, file.name, metadata),
      versionKey: file.versionKey ?? null,
    };
    const knownTrack = tracksByUri.get(uri) ?? match?.track;
    if (!knownTrack) {
      const track = createTrack(fileFields, addedAt);
      indexTrack(track);
      return { track, lyricsText: metadata.lyrics };
    }
    const changes = { ...fileFields, coverUri: fileFields.coverUri ?? knownTrack.coverUri };
    await target.updateTrack(knownTrack.id, changes);
    indexTrack({ ...knownTrack, ...changes });
    result[match?.track === knownTrack ? 'restoredCount' : 'duplicateCount'] += 1;
    return null;
  }

  async function saveTracks(importedTracks: ImportedTrack[]) {
    try {
      await target.insertTracks(importedTracks);
      result.addedCount += importedTracks.length;
    } catch (error) {
      for (const { track } of importedTracks) {
        reportFailure({ fileName: track.fileName, code: getErrorCode(error) });
        await trackFiles.releaseFile(track.uri).catch(console.warn);
      }
    }
  }

  target.existingTracks.forEach(indexTrack);
  await services.fileSystem.createDirectory(getCoverDirectory(services.fileSystem));

  // Files are read in parallel, ahead of the loop that resolves and saves them in order.
  const limitReads = pLimit(READ_CONCURRENCY);
  const reads = candidates.map((candidate) => ({
    file: candidate.file,
    pendingMetadata: limitReads(() => readChangedCandidate(candidate)),
  }));

  for (let startIndex = 0; startIndex < reads.length; startIndex += BATCH_SIZE) {
    const batch = reads.slice(startIndex, startIndex + BATCH_SIZE);
    const importedTracks: ImportedTrack[] = [];
    for (const { file, pendingMetadata } of batch) {
      const metadata = await pendingMetadata;
      const imported =
        metadata && (await tryProcessFile(reader, file, () => resolveFile(file, metadata)));
      if (imported) {
        importedTracks.push(imported);
      }
    }
    await saveTracks(importedTracks);
    target.reportProgress(startIndex + batch.length);
  }
  return result;
}
