import { AppError, getErrorDetail, type ErrorCode } from '@/domain/errors';

const ERROR_CODES_BY_ERRNO: Record<string, ErrorCode> = {
  ENOENT: 'FILE_NOT_FOUND',
  ENOTDIR: 'FILE_NOT_FOUND',
  EACCES: 'FILE_READ_ONLY',
  EPERM: 'FILE_READ_ONLY',
  EROFS: 'FILE_READ_ONLY',
  ENOSPC: 'DISK_FULL',
  EDQUOT: 'DISK_FULL',
};

/** Returns `operation` with Node's file system errors converted to `AppError`. */
export function mapFileErrors<Args extends unknown[], Result>(
  operation: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  return async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      if (error instanceof AppError) {
        throw error;
      }
      const { code = '' } = error as NodeJS.ErrnoException;
      throw new AppError(ERROR_CODES_BY_ERRNO[code] ?? 'IO_FAILED', getErrorDetail(error));
    }
  };
}
