import { getErrorCodeMessage } from './errorMessages';
import type { ErrorCode } from './errors';
import { isJobDone, type ExportJob } from './exportJob';
import { formatCount, formatDuration, formatFileSize, joinDetails } from './format';

/** For the codes whose general message would not say which file or step an export failed on. */
const EXPORT_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  FILE_NOT_FOUND: 'The track wasn’t found. It was moved, deleted or removed from your library.',
  DISK_FULL: 'There isn’t enough storage for this file. Free up space or choose a smaller format.',
  DATABASE_WRITE_FAILED: 'The export couldn’t be saved. Check your free storage and try again.',
  NO_CONNECTION: 'An ambient sound needs downloading again. Go online, or leave the sounds out.',
};

export function getExportErrorMessage(code: ErrorCode): string {
  return EXPORT_ERROR_MESSAGES[code] ?? getErrorCodeMessage(code);
}

export function formatRemainingTime(remainingMs: number): string {
  const secondCount = Math.max(1, Math.ceil(remainingMs / 1000));
  return secondCount < 60 ? `${secondCount} s left` : `${Math.round(secondCount / 60)} min left`;
}

/** Formats as "3:33 · about 5.1 MB". */
export function formatEstimate(estimate: { durationMs: number; sizeBytes: number }): string {
  return joinDetails(
    formatDuration(estimate.durationMs),
    `about ${formatFileSize(estimate.sizeBytes)}`,
  );
}

/** Formats as "M4A 192 kbps · 3:33 · 5.1 MB". */
export function formatExportedFile(job: ExportJob): string {
  const formatName = job.format.toUpperCase();
  return joinDetails(
    job.bitrateKbps === null ? formatName : `${formatName} ${job.bitrateKbps} kbps`,
    formatDuration(job.durationMs),
    formatFileSize(job.sizeBytes),
  );
}

/** Returns the details of a finished job's file, or the reason why there is none. */
export function describeJobResult(job: ExportJob): string {
  if (job.error !== null) {
    return getExportErrorMessage(job.error);
  }
  return job.status === 'cancelled' ? 'Cancelled' : formatExportedFile(job);
}

/** Formats the space that the finished exports use, as in "3 files · 24.1 MB". */
export function formatExportStorage(jobs: ExportJob[]): string {
  const doneJobs = jobs.filter(isJobDone);
  const totalBytes = doneJobs.reduce((sum, job) => sum + job.sizeBytes, 0);
  return doneJobs.length === 0
    ? 'No files'
    : joinDetails(formatCount(doneJobs.length, 'file'), formatFileSize(totalBytes));
}
