import type { ZodType } from 'zod';

/** Returns null unless `json` is valid and matches `schema`, so that a bad row cannot block a launch. */
export function parseJsonColumn<Value>(json: string, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
