export const ERROR_CODES = [
  // Files
  'FILE_NOT_FOUND',
  'FILE_READ_ONLY',
  'FILE_EMPTY',
  'DISK_FULL',
  'IO_FAILED',
  // Audio and images
  'UNSUPPORTED_FORMAT',
  'DRM_PROTECTED',
  'DECODE_FAILED',
  'INVALID_IMAGE',
  'OUTPUT_FAILED',
  // Limits
  'TRACK_TOO_LONG',
  'TOO_MANY_CHANNELS',
  'SAMPLE_RATE_TOO_HIGH',
  'COVER_TOO_LARGE',
  'LYRICS_TOO_LARGE',
  'TOO_MANY_SEGMENTS',
  'TOO_MANY_LAYERS',
  'RESPONSE_TOO_LARGE',
  'DOWNLOAD_TOO_LARGE',
  'WAV_TOO_LARGE',
  // Tags, lyrics and export
  'TAGS_UNSUPPORTED',
  'TAG_WRITE_FAILED',
  'UNSUPPORTED_TEXT_ENCODING',
  'NOTHING_TO_EXPORT',
  'ENCODE_FAILED',
  'EXPORT_INTERRUPTED',
  // Network
  'NO_CONNECTION',
  'ENDPOINT_NOT_CONFIGURED',
  'INSECURE_URL',
  'INVALID_RESPONSE',
  // General
  'DATABASE_OPEN_FAILED',
  'DATABASE_TOO_NEW',
  'DATABASE_WRITE_FAILED',
  'INVALID_ARGUMENT',
  'CANCELLED',
  'INTERNAL',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure. `message` is for developers; `getErrorMessage` gives the user's text. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'INTERNAL';
}

/** Returns the developer-facing message of any thrown value. */
export function getErrorDetail(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
