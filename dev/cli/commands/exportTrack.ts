import { z } from 'zod';
import { CROSSFADE_RANGE_MS } from '@/domain/settings';
import type { ExportRequest } from '@/services/audioEngine/audioEngine';
import { withNodeEngine } from '../../engine/withNodeEngine';
import { checkSegments } from '../checkSegments';
import { getArguments, type RunCommand } from '../command';
import { readJsonFile } from '../readJsonFile';
import { effectSchema, gainSchema, pathSchema, segmentsSchema } from '../schemas';

const JOB_ID = 'cli';
const DEFAULT_BITRATE_KBPS = 192;

const jobSchema = z.strictObject({
  inputPath: pathSchema,
  outputPath: pathSchema,
  format: z.enum(['mp3', 'm4a', 'wav', 'flac']),
  bitrateKbps: z.int().positive().nullish(),
  effect: effectSchema,
  balanceL: gainSchema.default(1),
  balanceR: gainSchema.default(1),
  segments: segmentsSchema.default([]),
  layers: z.array(z.strictObject({ path: pathSchema, volume: gainSchema.default(1) })).default([]),
});

function createRequest({
  inputPath,
  bitrateKbps,
  ...job
}: z.infer<typeof jobSchema>): ExportRequest {
  const isLossless = job.format === 'wav' || job.format === 'flac';
  return {
    ...job,
    jobId: JOB_ID,
    source: { path: inputPath },
    bitrateKbps: isLossless ? null : (bitrateKbps ?? DEFAULT_BITRATE_KBPS),
    crossfadeMs: CROSSFADE_RANGE_MS.default,
    tags: {},
  };
}

export const runCommand: RunCommand = async (args) => {
  const [jobPath] = getArguments(args, ['JOB.json']);
  const request = createRequest(await readJsonFile(jobPath, jobSchema));
  return withNodeEngine(async ({ audioEngine }) => {
    // Cancelling, unlike the default of exiting, deletes the partial file.
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => audioEngine.cancelExport(JOB_ID));
    }
    if (request.segments.length > 0) {
      const { durationMs } = await audioEngine.readTags(request.source, null);
      checkSegments(request.segments, durationMs);
    }
    const startMs = performance.now();
    const result = await audioEngine.export(request);
    return { ...result, elapsedMs: Math.round(performance.now() - startMs) };
  });
};
