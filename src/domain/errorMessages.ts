import { getErrorCode, type ErrorCode } from './errors';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  FILE_NOT_FOUND: 'File not found. It may have been moved or deleted.',
  FILE_READ_ONLY: 'This file is read-only.',
  FILE_EMPTY: 'This file is empty.',
  DISK_FULL: 'Your device is out of storage. Free up some space and try again.',
  IO_FAILED: 'The file couldn’t be read or saved. Please try again.',
  UNSUPPORTED_FORMAT: 'This isn’t an audio file that Undertone can play.',
  DRM_PROTECTED: 'This file is copy-protected (DRM).',
  DECODE_FAILED: 'The audio in this file is damaged.',
  INVALID_IMAGE: 'This picture couldn’t be opened. Try a JPEG or PNG.',
  OUTPUT_FAILED: 'Sound couldn’t be played on this output. Check it and press play again.',
  TRACK_TOO_LONG: 'This track is longer than the 24-hour limit.',
  TOO_MANY_CHANNELS: 'This file has more than the limit of 8 channels.',
  SAMPLE_RATE_TOO_HIGH: 'This file’s sample rate is above the 384 kHz limit.',
  COVER_TOO_LARGE: 'This picture is larger than the 32 MB limit.',
  LYRICS_TOO_LARGE: 'These lyrics are larger than the 1 MB limit.',
  TOO_MANY_SEGMENTS: 'A track can have up to 500 segments.',
  TOO_MANY_LAYERS: 'You can mix up to 12 sounds at once.',
  RESPONSE_TOO_LARGE: 'The search results were larger than the 5 MB limit.',
  DOWNLOAD_TOO_LARGE: 'This download is larger than the 50 MB limit.',
  WAV_TOO_LARGE: 'A WAV file can’t be larger than 4 GB. Choose FLAC instead.',
  TAGS_UNSUPPORTED: 'This kind of file can’t hold tags.',
  TAG_WRITE_FAILED: 'The tags couldn’t be saved. Your file is unchanged.',
  UNSUPPORTED_TEXT_ENCODING:
    'This file uses a text encoding that Undertone can’t read. Save it as UTF-8 and try again.',
  NOTHING_TO_EXPORT: 'The whole track is skipped, so there is nothing to export.',
  ENCODE_FAILED: 'The file couldn’t be created in this format. Try another one.',
  EXPORT_INTERRUPTED: 'The export stopped because Undertone was closed.',
  NO_CONNECTION: 'No connection',
  ENDPOINT_NOT_CONFIGURED: 'Online features are not set up in this build.',
  INSECURE_URL: 'The connection wasn’t secure, so Undertone stopped it.',
  INVALID_RESPONSE: 'The server sent something unexpected. Please try again later.',
  DATABASE_OPEN_FAILED:
    'Nothing has been deleted. Check that your device has free storage, then try again.',
  DATABASE_TOO_NEW: 'It was saved by a newer version of Undertone. Update the app to open it.',
  DATABASE_WRITE_FAILED: 'Your change couldn’t be saved. Check your free storage and try again.',
  INVALID_ARGUMENT: 'That setting couldn’t be applied.',
  CANCELLED: 'Cancelled.',
  INTERNAL: 'Something went wrong. Please try again.',
};

export function getErrorCodeMessage(code: ErrorCode): string {
  return ERROR_MESSAGES[code];
}

/** Returns the text that the user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
