import { splitFileName } from '@/domain/fileName';
import type { PickedDirectoryFile } from '@/services/mediaFiles/mediaFiles';

import type { ImportCandidate } from './readCandidate';

const AUDIO_EXTENSIONS = new Set(
  'aac aif aifc aiff flac m4a m4b m4p mp3 oga ogg opus wav wave'.split(' '),
);
/** In order of preference. */
const COVER_FILE_NAMES = ['cover', 'folder'].flatMap((baseName) =>
  ['jpg', 'jpeg', 'png', 'webp'].map((extension) => `${baseName}.${extension}`),
);

function getLookupKey(directoryPath: string, fileName: string): string {
  return `${directoryPath}/${fileName.normalize().toLowerCase()}`;
}

function isAudioFile({ name }: PickedDirectoryFile): boolean {
  // Hidden files include the "._name.mp3" metadata that macOS writes to memory cards.
  return !name.startsWith('.') && AUDIO_EXTENSIONS.has(splitFileName(name).extension);
}

/** Pairs each audio file with its same-name .lrc file and its directory's cover image. */
export function getDirectoryCandidates(files: PickedDirectoryFile[]): ImportCandidate[] {
  const filesByKey = new Map(
    files.map((file) => [getLookupKey(file.directoryPath, file.name), file]),
  );

  return files.filter(isAudioFile).map((file) => {
    const findSibling = (name: string) => filesByKey.get(getLookupKey(file.directoryPath, name));
    return {
      file,
      lyricsFile: findSibling(`${splitFileName(file.name).baseName}.lrc`),
      coverFile: COVER_FILE_NAMES.map(findSibling).find(Boolean),
    };
  });
}
