import pLimit from 'p-limit';

import { AppError } from '@/domain/errors';
import { estimateRemainingMs, type ProgressSample } from '@/domain/exportEstimate';
import type { ExportJob } from '@/domain/exportJob';
import { getOutputPath, getOutputUri } from '@/features/export/exportFiles';
import { renderExport, type RenderSettings } from '@/features/export/renderExport';

import type { CoreStores } from './coreStores';

export interface RenderProgress {
  jobId: string;
  /** 0 to 1. */
  progress: number;
  remainingMs: number | null;
}

export interface JobListener {
  /** Persists and publishes `changes`. A rejection fails the job. */
  saveChanges(job: ExportJob, changes: Partial<ExportJob>): Promise<void>;
  onProgress(progress: RenderProgress): void;
}

export interface ExportRunner {
  /**
   * Renders `job` after the earlier ones, and saves it as rendering, then as done. Rejects, having
   * deleted the output, when the job fails or has been cancelled.
   */
  runJob(job: ExportJob, trackId: string, settings: RenderSettings): Promise<void>;
  /** Returns false when it is too late, since the job has already failed or been rendered. */
  cancelJob(jobId: string): boolean;
}

export function createExportRunner(
  { services, library, trackFiles }: CoreStores,
  listener: JobListener,
): ExportRunner {
  const runExclusive = pLimit(1);
  const cancellableJobIds = new Set<string>();

  function throwIfCancelled({ id }: ExportJob) {
    if (!cancellableJobIds.has(id)) {
      throw new AppError('CANCELLED', `Export job ${id} was cancelled`);
    }
  }

  function renderTrack(job: ExportJob, trackId: string, settings: RenderSettings) {
    const { tracksById, openTrackFile } = library.getState();
    const track = tracksById.get(trackId);
    if (!track) {
      throw new AppError('FILE_NOT_FOUND', `Track ${trackId} was removed before its export`);
    }
    const samples: ProgressSample[] = [];
    return renderExport(services, {
      job,
      track,
      settings,
      openSource: () => openTrackFile(trackId),
      isCancelled: () => !cancellableJobIds.has(job.id),
      onProgress(progress) {
        samples.push({ timeMs: Date.now(), progress });
        listener.onProgress({ jobId: job.id, progress, remainingMs: estimateRemainingMs(samples) });
      },
    });
  }

  async function completeJob(job: ExportJob, trackId: string, settings: RenderSettings) {
    throwIfCancelled(job);
    await listener.saveChanges(job, { status: 'rendering' });
    const { durationMs, sizeBytes } = await trackFiles.locks.runRead(trackId, async () =>
      renderTrack(job, trackId, settings),
    );
    throwIfCancelled(job);
    cancellableJobIds.delete(job.id);
    await listener.saveChanges(job, {
      status: 'done',
      progress: 1,
      outputUri: getOutputUri(job),
      durationMs: Math.round(durationMs),
      sizeBytes,
    });
  }

  return {
    async runJob(job, trackId, settings) {
      cancellableJobIds.add(job.id);
      try {
        // The task includes the wait, so that the app is not suspended between two jobs.
        await services.backgroundTask.runTask(() =>
          runExclusive(completeJob, job, trackId, settings),
        );
      } catch (error) {
        cancellableJobIds.delete(job.id);
        const { fileSystem } = services;
        await fileSystem.deleteFile(getOutputPath(fileSystem, job)).catch(console.warn);
        throw error;
      }
    },

    cancelJob(jobId) {
      services.audioEngine.cancelExport(jobId);
      return cancellableJobIds.delete(jobId);
    },
  };
}
