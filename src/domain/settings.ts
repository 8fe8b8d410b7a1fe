import { z } from 'zod';

import { TRACK_SORT_ORDERS } from './trackSearch';

const THEME_MODES = ['system', 'light', 'dark'] as const;
export const CROSSFADE_RANGE_MS = { min: 0, max: 300, default: 80 } as const;

export const settingsSchema = z.object({
  themeMode: z.enum(THEME_MODES).default('system'),
  crossfadeMs: z
    .number()
    .min(CROSSFADE_RANGE_MS.min)
    .max(CROSSFADE_RANGE_MS.max)
    .default(CROSSFADE_RANGE_MS.default),
  ambientCacheLimitBytes: z.number().positive().default(100e6),
  trackSortOrder: z.enum(TRACK_SORT_ORDERS).default('recent'),
});

export type Settings = z.infer<typeof settingsSchema>;
