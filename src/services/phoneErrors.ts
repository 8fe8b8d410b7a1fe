import { AppError, type ErrorCode } from '@/domain/errors';

const CODES_BY_NATIVE_CODE: Record<string, ErrorCode> = {
  // NativeMediaFiles
  FILE_NOT_FOUND: 'FILE_NOT_FOUND',
  FILE_READ_ONLY: 'FILE_READ_ONLY',
  DISK_FULL: 'DISK_FULL',
  // react-native-fs, which passes Cocoa's error numbers through on iOS
  ENOENT: 'FILE_NOT_FOUND',
  ENSCOCOAERRORDOMAIN4: 'FILE_NOT_FOUND',
  ENSCOCOAERRORDOMAIN640: 'DISK_FULL',
};

/** Android and SQLite name a full disk only in the message. */
const DISK_FULL_PATTERN = /ENOSPC|database or disk is full/;

/** Some libraries reject with a plain object instead of an `Error`. */
function getErrorField(error: unknown, field: 'code' | 'message'): string {
  return String(typeof error === 'object' && error !== null ? Reflect.get(error, field) : error);
}

export function hasNativeCode(error: unknown, code: string): boolean {
  return getErrorField(error, 'code') === code;
}

/** Converts the rejection of a native module; an unknown cause gets `defaultCode`. */
export function convertNativeError(error: unknown, defaultCode: ErrorCode): AppError {
  const message = getErrorField(error, 'message');
  const code = DISK_FULL_PATTERN.test(message)
    ? 'DISK_FULL'
    : CODES_BY_NATIVE_CODE[getErrorField(error, 'code')];
  return new AppError(code ?? defaultCode, message);
}

export function throwFileError(error: unknown): never {
  throw convertNativeError(error, 'IO_FAILED');
}

/** Resolves to null when the user dismisses the document picker. */
export function catchPickerCancellation<Result>(picking: Promise<Result>): Promise<Result | null> {
  return picking.catch((error: unknown) =>
    hasNativeCode(error, 'OPERATION_CANCELED') ? null : throwFileError(error),
  );
}
