import type { ExportJob, ExportOptions } from '@/domain/exportJob';
import type { Track } from '@/domain/track';
import { getExportDirectory } from '@/features/export/exportFiles';

import { flushPromises, type TestApp } from './testStores';

const DEFAULT_OPTIONS: ExportOptions = {
  effectId: null,
  format: 'm4a',
  bitrateKbps: 192,
  includeAmbient: false,
  includeBalance: true,
};

/** Returns the newest job first. */
export function getJobs({ stores }: TestApp): ExportJob[] {
  return stores.exports.getState().jobs;
}

/** Resolves to the newest job once it has run as far as it can. */
export async function startExport(
  app: TestApp,
  track: Track,
  options: Partial<ExportOptions> = {},
): Promise<ExportJob | undefined> {
  await app.stores.exports.getState().startExport(track, { ...DEFAULT_OPTIONS, ...options });
  await flushPromises();
  return getJobs(app)[0];
}

export function listExportPaths({ services }: TestApp): string[] {
  const directory = getExportDirectory(services.fileSystem);
  return services.disk.listPaths().filter((path) => path.startsWith(directory));
}
