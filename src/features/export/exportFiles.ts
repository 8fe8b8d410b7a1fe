import { EXPORT_MIME_TYPES, type ExportJob } from '@/domain/exportJob';
import type { SharedFile } from '@/services/fileSharing/fileSharing';
import type { FileSystem } from '@/services/fileSystem/fileSystem';

const EXPORT_DIRECTORY_NAME = 'exports';

/** Derived from the job id, so that no title can make a path invalid or two paths equal. */
function getStoredName({ id, format }: ExportJob): string {
  return `${id}.${format}`;
}

export function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/${EXPORT_DIRECTORY_NAME}`;
}

export function getOutputPath(fileSystem: FileSystem, job: ExportJob): string {
  return `${getExportDirectory(fileSystem)}/${getStoredName(job)}`;
}

/** Returns the `app:` URI that `TrackFiles` resolves to the job's output path. */
export function getOutputUri(job: ExportJob): string {
  return `app:${EXPORT_DIRECTORY_NAME}/${getStoredName(job)}`;
}

export function getSharedFile(fileSystem: FileSystem, job: ExportJob): SharedFile {
  return {
    path: getOutputPath(fileSystem, job),
    name: job.fileName,
    mimeType: EXPORT_MIME_TYPES[job.format],
  };
}

/** Deletes every file of the export directory that is not the output of one of `doneJobs`. */
export async function deletePartialFiles(
  fileSystem: FileSystem,
  doneJobs: ExportJob[],
): Promise<void> {
  const directory = getExportDirectory(fileSystem);
  const outputNames = new Set(doneJobs.map(getStoredName));
  for (const { name } of await fileSystem.listFiles(directory)) {
    if (!outputNames.has(name)) {
      await fileSystem.deleteFile(`${directory}/${name}`);
    }
  }
}
