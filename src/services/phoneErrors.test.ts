import { createNativeError } from '@test/fakes/phone/nativeError';
import { convertNativeError } from './phoneErrors';

describe('convertNativeError', () => {
  it.each([
    [createNativeError('FILE_READ_ONLY'), 'FILE_READ_ONLY'],
    [createNativeError('ENOENT'), 'FILE_NOT_FOUND'],
    [createNativeError('ENSCOCOAERRORDOMAIN640'), 'DISK_FULL'],
    [createNativeError('EUNSPECIFIED', 'write failed: ENOSPC'), 'DISK_FULL'],
    [{ code: 0, message: 'database or disk is full (code 13)' }, 'DISK_FULL'],
    [createNativeError('EUNSPECIFIED'), 'IO_FAILED'],
    [undefined, 'IO_FAILED'],
  ])('converts %p to %s', (error, expectedCode) => {
    expect(convertNativeError(error, 'IO_FAILED').code).toBe(expectedCode);
  });

  it('keeps the message of a plain object', () => {
    expect(convertNativeError({ message: 'no such table' }, 'INTERNAL').message).toBe(
      'no such table',
    );
  });
});
