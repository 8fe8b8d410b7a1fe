import { z } from 'zod';
import { EFFECT_RANGES, getEffectParameters, NEUTRAL_EFFECT } from '@/domain/effect';

function createRangeSchema(name: keyof typeof EFFECT_RANGES) {
  return z.number().min(EFFECT_RANGES[name].min).max(EFFECT_RANGES[name].max);
}

export const pathSchema = z.string().min(1);
export const gainSchema = z.number().min(0).max(1);
export const timeMsSchema = z.number().nonnegative();

/** An omitted field is neutral. The identifying fields of a saved effect or template are ignored. */
export const effectSchema = z
  .strictObject({
    speed: createRangeSchema('speed').default(NEUTRAL_EFFECT.speed),
    pitchSemitones: createRangeSchema('pitchSemitones').default(NEUTRAL_EFFECT.pitchSemitones),
    reverbMix: createRangeSchema('reverbMix').default(NEUTRAL_EFFECT.reverbMix),
    reverbRoom: createRangeSchema('reverbRoom').default(NEUTRAL_EFFECT.reverbRoom),
    lowpassHz: createRangeSchema('lowpassHz').nullable().default(NEUTRAL_EFFECT.lowpassHz),
    radio: z.boolean().default(NEUTRAL_EFFECT.radio),
    rotationHz: createRangeSchema('rotationHz').default(NEUTRAL_EFFECT.rotationHz),
    id: z.unknown().optional(),
    name: z.unknown().optional(),
    isTemplate: z.unknown().optional(),
    createdAt: z.unknown().optional(),
    updatedAt: z.unknown().optional(),
  })
  .nullish()
  .transform(getEffectParameters);

export const segmentsSchema = z.array(
  z.strictObject({
    startMs: timeMsSchema,
    endMs: timeMsSchema,
    isSkip: z.boolean().default(false),
    effect: effectSchema,
  }),
);
