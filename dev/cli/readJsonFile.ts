import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { AppError, getErrorDetail } from '@/domain/errors';
import { mapFileErrors } from '../node/fileErrors';

/** Rejects with INVALID_ARGUMENT, naming each field that does not match `schema`. */
export async function readJsonFile<Input>(
  filePath: string,
  schema: z.ZodType<Input>,
): Promise<Input> {
  const bytes = await mapFileErrors(() => readFile(filePath))();
  try {
    // TextDecoder drops the byte order mark that some editors write.
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : getErrorDetail(error);
    throw new AppError('INVALID_ARGUMENT', `${filePath} is invalid: ${detail}`);
  }
}
