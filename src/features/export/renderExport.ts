import type { ExportJob } from '@/domain/exportJob';
import type { Track } from '@/domain/track';
import { getCoverPath } from '@/features/covers/coverFiles';
import type {
  ExportRequest,
  FileSource,
  TagChanges,
  TrackSettings,
} from '@/services/audioEngine/audioEngine';
import type { Services } from '@/services/services';

import { getExportDirectory, getOutputPath } from './exportFiles';

type RenderServices = Pick<Services, 'audioEngine' | 'fileSystem'>;

/** Everything that shapes the audio of an export. */
export type RenderSettings = TrackSettings & Pick<ExportRequest, 'crossfadeMs' | 'layers'>;

export interface RenderTask {
  job: ExportJob;
  track: Track;
  settings: RenderSettings;
  openSource(): Promise<FileSource>;
  isCancelled(): boolean;
  onProgress(progress: number): void;
}

/** Resolves to what the library shows for the track but the output would not inherit. */
async function prepareMissingTags(
  { audioEngine, fileSystem }: RenderServices,
  { track, openSource }: RenderTask,
  coverCopyPath: string,
): Promise<TagChanges> {
  const metadata = await audioEngine.readTags(await openSource(), null);
  const tags: TagChanges = {};
  for (const field of ['title', 'artist', 'album'] as const) {
    const value = track[field];
    if (metadata[field] === null && value !== null) {
      tags[field] = value;
    }
  }
  if (!metadata.hasCover && track.coverUri !== null) {
    // The engine reads the cover last, when the track and its cover may have been removed.
    const coverPath = getCoverPath(fileSystem, track.coverUri, 'large');
    await audioEngine.copyFile({ path: coverPath }, { path: coverCopyPath });
    tags.coverPath = coverCopyPath;
  }
  return tags;
}

/** Writes the job's output file. Once the engine runs, `AudioEngine.cancelExport` stops it. */
export async function renderExport(
  services: RenderServices,
  task: RenderTask,
): Promise<{ durationMs: number; sizeBytes: number }> {
  const { audioEngine, fileSystem } = services;
  const { job } = task;
  const outputPath = getOutputPath(fileSystem, job);
  const coverCopyPath = `${outputPath}.jpg`;
  await fileSystem.createDirectory(getExportDirectory(fileSystem));

  const subscription = audioEngine.onExportProgress(({ jobId, progress }) => {
    if (jobId === job.id) {
      task.onProgress(progress);
    }
  });
  try {
    const tags = await prepareMissingTags(services, task, coverCopyPath);
    const pendingResult = audioEngine.export({
      ...task.settings,
      jobId: job.id,
      source: await task.openSource(),
      outputPath,
      format: job.format,
      bitrateKbps: job.bitrateKbps,
      tags,
    });
    // The engine ignores a cancellation that precedes the job, and only it can close the source.
    if (task.isCancelled()) {
      audioEngine.cancelExport(job.id);
    }
    return await pendingResult;
  } finally {
    subscription.remove();
    await fileSystem.deleteFile(coverCopyPath).catch(console.warn);
  }
}
