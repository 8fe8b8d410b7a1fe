import { z } from 'zod';
import { CROSSFADE_RANGE_MS } from '@/domain/settings';
import type { AudioEngine } from '@/services/audioEngine/audioEngine';
import { effectSchema, gainSchema, pathSchema, segmentsSchema, timeMsSchema } from '../schemas';

/** Keeps the recording below the 4 GB limit of a WAV file. */
const MAX_DURATION_MS = 3 * 60 * 60 * 1000;

const fadeMsSchema = z
  .number()
  .min(CROSSFADE_RANGE_MS.min)
  .max(CROSSFADE_RANGE_MS.max)
  .default(CROSSFADE_RANGE_MS.default);

function createCommandSchema<Method extends keyof AudioEngine, Args extends z.ZodType>(
  method: Method,
  args: Args,
) {
  return z.strictObject({ timeMs: timeMsSchema, method: z.literal(method), args });
}

const commandSchema = z.discriminatedUnion('method', [
  createCommandSchema('startPlayback', z.tuple([]).default([])),
  createCommandSchema('pausePlayback', z.tuple([]).default([])),
  createCommandSchema('seek', z.tuple([timeMsSchema])),
  createCommandSchema('setEffect', z.tuple([effectSchema, fadeMsSchema])),
  createCommandSchema('setBalance', z.tuple([gainSchema, gainSchema])),
  createCommandSchema('setSegments', z.tuple([segmentsSchema])),
  createCommandSchema('setLayer', z.tuple([z.string(), gainSchema, z.boolean()])),
]);

export const scriptSchema = z
  .strictObject({
    trackPaths: z.array(pathSchema).default([]),
    layerPaths: z.record(z.string(), pathSchema).default({}),
    outputPath: pathSchema,
    durationMs: timeMsSchema.max(MAX_DURATION_MS),
    commands: z.array(commandSchema).default([]),
  })
  .refine(
    ({ commands, layerPaths }) =>
      commands.every(({ method, args }) => method !== 'setLayer' || args[0] in layerPaths),
    'The id of every setLayer command must be a key of layerPaths',
  );

export type Script = z.infer<typeof scriptSchema>;
export type ScriptCommand = z.infer<typeof commandSchema>;

export function applyCommand(audioEngine: AudioEngine, { method, args }: ScriptCommand): void {
  // `commandSchema` pairs each method with its arguments, which TypeScript cannot follow.
  Reflect.apply(audioEngine[method], audioEngine, args);
}
