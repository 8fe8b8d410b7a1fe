import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { AppError } from '@/domain/errors';
import { MAX_LYRICS_BYTES } from '@/domain/limits';
import { assertLyricsSize } from '@/domain/lyrics';
import { normalizeLineEnds } from '@/domain/lyricsParser';
import type { MediaFiles } from '@/services/mediaFiles/mediaFiles';

/** Reads a UTF-8 file, or a UTF-16 file with a byte order mark. */
export async function readLyricsFile(
  mediaFiles: Pick<MediaFiles, 'readBytes'>,
  uri: string,
): Promise<string> {
  const bytes = await mediaFiles.readBytes(uri, MAX_LYRICS_BYTES + 1);
  if (bytes.length > MAX_LYRICS_BYTES) {
    throw new AppError('LYRICS_TOO_LARGE', `The file exceeds ${MAX_LYRICS_BYTES} bytes`);
  }
  const text = normalizeLineEnds(legacyHookDecode(bytes));
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new AppError(
      'UNSUPPORTED_TEXT_ENCODING',
      'The file encoding is neither UTF-8 nor UTF-16 with a byte order mark',
    );
  }
  if (text.trim() === '') {
    throw new AppError('FILE_EMPTY', 'The file holds no text');
  }
  assertLyricsSize(text);
  return text;
}
