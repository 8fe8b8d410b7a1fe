import type { ErrorCode } from './errors';

export const EXPORT_FORMATS = ['mp3', 'm4a', 'wav', 'flac'] as const;
export const EXPORT_BITRATES_KBPS = [128, 192, 320] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type ExportStatus = 'queued' | 'rendering' | 'done' | 'failed' | 'cancelled';

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  wav: 'audio/x-wav',
  flac: 'audio/flac',
};

/** What the user chooses on the Export screen. */
export interface ExportOptions {
  /** Replaces the track's own effect. Null is "None". */
  effectId: string | null;
  format: ExportFormat;
  /** Ignored for a lossless format. */
  bitrateKbps: number;
  includeAmbient: boolean;
  includeBalance: boolean;
}

export interface ExportJob extends Omit<ExportOptions, 'bitrateKbps'> {
  id: string;
  /** A job outlives its track and its effect, so neither id is certain to resolve. */
  trackId: string | null;
  /** Null for a lossless format. */
  bitrateKbps: number | null;
  status: ExportStatus;
  /** 0 to 1, as of the last change of `status`. */
  progress: number;
  /** The name under which the file is shared, saved and imported. */
  fileName: string;
  /** The `app:` URI of the file; null unless `status` is 'done'. */
  outputUri: string | null;
  error: ErrorCode | null;
  /** This and `sizeBytes` are estimates until `status` is 'done'. */
  durationMs: number;
  sizeBytes: number;
  createdAt: number;
}

const DEFAULT_FORMAT = 'm4a';
const DEFAULT_BITRATE_KBPS = 192;

export function isLossless(format: ExportFormat): boolean {
  return format === 'wav' || format === 'flac';
}

export function isJobActive({ status }: ExportJob): boolean {
  return status === 'queued' || status === 'rendering';
}

export function isJobDone({ status }: ExportJob): boolean {
  return status === 'done';
}

/** Returns the format and the bit rate that were used last. `jobs` has the newest job first. */
export function getLastEncoding(jobs: ExportJob[]): Pick<ExportOptions, 'format' | 'bitrateKbps'> {
  return {
    format: jobs[0]?.format ?? DEFAULT_FORMAT,
    bitrateKbps: jobs.find((job) => job.bitrateKbps !== null)?.bitrateKbps ?? DEFAULT_BITRATE_KBPS,
  };
}

export function getJobOptions(job: ExportJob): ExportOptions {
  const { effectId, includeAmbient, includeBalance } = job;
  return { effectId, includeAmbient, includeBalance, ...getLastEncoding([job]) };
}
