import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { getCoverDirectory } from '@/features/covers/coverFiles';
import { readLyricsFile } from '@/features/lyrics/readLyricsFile';
import type { TrackFiles } from '@/features/trackFiles/trackFiles';
import type { TrackMetadata } from '@/services/audioEngine/audioEngine';
import type { PickedFile } from '@/services/mediaFiles/mediaFiles';
import type { Services } from '@/services/services';

export interface ImportCandidate {
  file: PickedFile;
  /** Used when the audio file embeds no lyrics. */
  lyricsFile?: PickedFile;
  /** Used when the audio file embeds no cover. */
  coverFile?: PickedFile;
}

export interface ImportFailure {
  fileName: string;
  code: ErrorCode;
}

export interface CandidateReader {
  services: Pick<Services, 'audioEngine' | 'fileSystem' | 'mediaFiles'>;
  trackFiles: TrackFiles;
  reportFailure(failure: ImportFailure): void;
}

/** Resolves to null, having reported the failure, when `processFile` rejects. */
export async function tryProcessFile<Result>(
  reader: CandidateReader,
  file: PickedFile | undefined,
  processFile: (uri: string) => Promise<Result>,
): Promise<Result | null> {
  if (!file) {
    return null;
  }
  try {
    return await processFile(file.uri);
  } catch (error) {
    reader.reportFailure({ fileName: file.name, code: getErrorCode(error) });
    return null;
  }
}

/** Resolves to null for an unreadable audio file. A bad lyrics or cover file is only reported. */
export async function readCandidate(
  reader: CandidateReader,
  { file, lyricsFile, coverFile }: ImportCandidate,
): Promise<TrackMetadata | null> {
  const { audioEngine, fileSystem, mediaFiles } = reader.services;
  const { openFile } = reader.trackFiles;
  const coverDirectory = getCoverDirectory(fileSystem);

  const metadata = await tryProcessFile(reader, file, async (uri) =>
    audioEngine.readTags(await openFile(uri), coverDirectory),
  );
  if (!metadata) {
    return null;
  }
  const lyrics =
    metadata.lyrics ??
    (await tryProcessFile(reader, lyricsFile, (uri) => readLyricsFile(mediaFiles, uri)));
  const coverFileName =
    metadata.coverFileName ??
    (await tryProcessFile(reader, coverFile, async (uri) =>
      audioEngine.storeCover(await openFile(uri), coverDirectory),
    ));
  return { ...metadata, lyrics: lyrics?.trim() ? lyrics : null, coverFileName };
}
