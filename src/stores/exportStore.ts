import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import * as repository from '@/database/exportJobRepository';
import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import { isJobActive, isJobDone, type ExportJob, type ExportOptions } from '@/domain/exportJob';
import { getExportErrorMessage } from '@/domain/exportText';
import { splitFileName } from '@/domain/fileName';
import type { Track } from '@/domain/track';
import {
  deletePartialFiles,
  getOutputPath,
  getOutputUri,
  getSharedFile,
} from '@/features/export/exportFiles';

import { acquireCurrentMix, type AmbientStores } from './ambient/ambientStores';
import type { CoreStores } from './coreStores';
import { createExportJob, createExportPlan } from './exportPlan';
import { createExportRunner, type RenderProgress } from './exportRunner';
import type { TagStore } from './tagStore';

export interface ExportState {
  /** The newest job first. */
  jobs: ExportJob[];
  /** Per track, the job that its Export screen shows. It starts as the latest of this launch. */
  currentJobIds: Map<string, string | null>;
  /** The latest report from the engine. It is apart from `jobs` because it changes often. */
  renderProgress: RenderProgress | null;
  /**
   * Queues a job with the track's settings and the ambient mix as they are now; a toast reports
   * its result. Does nothing while the track has an active job.
   */
  startExport(track: Track, options: ExportOptions): Promise<void>;
  cancelJob(jobId: string): Promise<void>;
  /** Does nothing while the track has an active job, which stays the current one. */
  setCurrentJob(trackId: string, jobId: string | null): void;
  /** Names the track whose Export screen is in view. Its results need no toast. */
  setVisibleTrack(trackId: string | null): void;
  /** Deletes a job that is not active, with its file. */
  deleteJob(job: ExportJob): Promise<void>;
  shareFile(job: ExportJob): Promise<void>;
  /** Resolves to false when the user cancels. */
  saveFile(job: ExportJob): Promise<boolean>;
  /** Imports a copy, titled after its file name. Resolves to false when the library has it. */
  addFileToLibrary(job: ExportJob): Promise<boolean>;
}

export type ExportStore = StoreApi<ExportState>;

export function findCurrentJob(state: ExportState, trackId: string): ExportJob | null {
  const jobId = state.currentJobIds.get(trackId);
  return state.jobs.find((job) => job.id === jobId) ?? null;
}

export async function loadExportStore(
  stores: CoreStores & AmbientStores & { tags: TagStore },
): Promise<ExportStore> {
  const { database, services } = stores;
  const { fileSystem, fileSharing } = services;
  const { showToast, showError, showErrorMessage } = stores.toasts.getState();
  const storedJobs = await repository.selectJobs(database);
  const runExclusive = pLimit(1);
  let visibleTrackId: string | null = null;
  const runner = createExportRunner(stores, {
    async saveChanges(job, changes) {
      await repository.updateJob(database, job.id, changes);
      publishChanges(job.id, changes);
    },
    onProgress: (renderProgress) => store.setState({ renderProgress }),
  });

  function isActive(jobId: string): boolean {
    return store.getState().jobs.some((job) => job.id === jobId && isJobActive(job));
  }

  function hasActiveJob(trackId: string): boolean {
    return store.getState().jobs.some((job) => job.trackId === trackId && isJobActive(job));
  }

  /** Changes only an active job: a cancelled one stays cancelled while its render stops. */
  function publishChanges(jobId: string, changes: Partial<ExportJob>) {
    store.setState(({ jobs }) => ({
      jobs: jobs.map((job) =>
        job.id === jobId && isJobActive(job) ? { ...job, ...changes } : job,
      ),
    }));
  }

  /** Publishes even when the write fails, in which case the next launch fails the job. */
  async function endJob(jobId: string, status: 'failed' | 'cancelled', error: ErrorCode | null) {
    const { renderProgress } = store.getState();
    const progress = renderProgress?.jobId === jobId ? renderProgress.progress : 0;
    publishChanges(jobId, { status, error, progress });
    await repository.updateJob(database, jobId, { status, error, progress }).catch(console.warn);
  }

  function isVisible(jobId: string): boolean {
    return visibleTrackId !== null && store.getState().currentJobIds.get(visibleTrackId) === jobId;
  }

  async function failJob(jobId: string, code: ErrorCode) {
    if (isActive(jobId)) {
      if (!isVisible(jobId)) {
        showErrorMessage(`Export failed. ${getExportErrorMessage(code)}`);
      }
      await endJob(jobId, 'failed', code);
    }
  }

  function announceFile(job: ExportJob) {
    const shareFile = () => store.getState().shareFile(job).catch(showError);
    if (!isVisible(job.id)) {
      showToast('Export finished', { label: 'Share', onPress: shareFile });
    }
  }

  async function queueJob(track: Track, options: ExportOptions) {
    if (hasActiveJob(track.id)) {
      return;
    }
    const plan = createExportPlan(stores, track, options);
    const job = createExportJob(plan, store.getState().jobs);
    const mix = options.includeAmbient ? await acquireCurrentMix(stores) : null;
    try {
      await repository.insertJob(database, job);
    } catch (error) {
      mix?.releaseFiles();
      throw error;
    }
    store.setState(({ jobs, currentJobIds }) => ({
      jobs: [job, ...jobs],
      currentJobIds: new Map(currentJobIds).set(track.id, job.id),
    }));

    const { crossfadeMs } = stores.settings.getState();
    runner
      .runJob(job, track.id, { ...plan.settings, crossfadeMs, layers: mix?.layers ?? [] })
      .then(() => announceFile(job))
      .catch((error) => failJob(job.id, getErrorCode(error)))
      .finally(mix?.releaseFiles);
  }

  async function recoverInterruptedJobs() {
    for (const job of storedJobs.filter(isJobActive)) {
      await failJob(job.id, 'EXPORT_INTERRUPTED');
    }
    await deletePartialFiles(fileSystem, storedJobs.filter(isJobDone));
  }

  const store: ExportStore = createStore<ExportState>((set, get) => ({
    jobs: storedJobs,
    currentJobIds: new Map(),
    renderProgress: null,
    startExport: (track, options) => runExclusive(queueJob, track, options),
    shareFile: (job) => fileSharing.shareFile(getSharedFile(fileSystem, job)),
    saveFile: (job) => fileSharing.saveFile(getSharedFile(fileSystem, job)),

    async cancelJob(jobId) {
      if (runner.cancelJob(jobId)) {
        const otherEntries = [...get().currentJobIds].filter(([, id]) => id !== jobId);
        set({ currentJobIds: new Map(otherEntries) });
        showToast('Export cancelled');
        await endJob(jobId, 'cancelled', null);
      }
    },

    setCurrentJob(trackId, jobId) {
      if (!hasActiveJob(trackId)) {
        set({ currentJobIds: new Map(get().currentJobIds).set(trackId, jobId) });
      }
    },

    setVisibleTrack(trackId) {
      visibleTrackId = trackId;
    },

    async deleteJob(job) {
      // The file goes first, since a full disk may have no room for the database's journal.
      await fileSystem.deleteFile(getOutputPath(fileSystem, job));
      await repository.deleteJob(database, job.id);
      set(({ jobs }) => ({ jobs: jobs.filter(({ id }) => id !== job.id) }));
    },

    async addFileToLibrary(job) {
      const startTime = Date.now();
      const file = { uri: getOutputUri(job), name: job.fileName };
      const result = await stores.imports.getState().importCandidates([{ file }]);
      const [failure] = result.failures;
      if (failure) {
        throw new AppError(failure.code, `Importing the output of job ${job.id} failed`);
      }
      const { tracks } = stores.library.getState();
      const copy = tracks.find(
        (track) => track.fileName === file.name && track.addedAt >= startTime,
      );
      if (copy) {
        await stores.tags.saveTags(copy.id, { title: splitFileName(file.name).baseName });
      }
      return result.duplicateCount === 0;
    },
  }));

  // New jobs wait for this, so that it never takes their files for partial ones.
  runExclusive(recoverInterruptedJobs).catch(console.warn);
  return store;
}
