import type { ExportJob } from '@/domain/exportJob';

import type { Database } from './database';
import { defineTable } from './table';

const exportJobs = defineTable<ExportJob>({
  name: 'exportJobs',
  primaryKey: 'id',
  booleanColumns: ['includeAmbient', 'includeBalance'],
});

/** Returns the newest job first. */
export async function selectJobs(database: Database): Promise<ExportJob[]> {
  const rows = await database.query('SELECT * FROM exportJobs ORDER BY rowid DESC');
  return rows.map(exportJobs.parseRow);
}

export function insertJob(database: Database, job: ExportJob): Promise<void> {
  return database.write([exportJobs.createInsert(job)]);
}

export function updateJob(
  database: Database,
  jobId: string,
  changes: Partial<ExportJob>,
): Promise<void> {
  return database.write([exportJobs.createUpdate(jobId, changes)]);
}

export function deleteJob(database: Database, jobId: string): Promise<void> {
  return database.write([exportJobs.createDelete(jobId)]);
}
