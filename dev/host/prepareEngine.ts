import { buildEngine } from '../engine/buildEngine';

/** Builds the real engine. Resolves to null, or to the reason for using the silent one instead. */
export async function prepareEngine(): Promise<string | null> {
  if (process.env.UNDERTONE_SILENT_ENGINE) {
    return 'UNDERTONE_SILENT_ENGINE is set.';
  }
  const result = await buildEngine();
  if (result.status === 'ready') {
    return null;
  }
  console.warn(result.message);
  return result.status === 'missingPrerequisites'
    ? result.message
    : 'The audio engine did not compile. The terminal shows the errors.';
}
