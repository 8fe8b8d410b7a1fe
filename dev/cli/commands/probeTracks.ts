import { AppError, getErrorCode, getErrorDetail } from '@/domain/errors';
import type { AudioEngine } from '@/services/audioEngine/audioEngine';
import { withNodeEngine } from '../../engine/withNodeEngine';
import type { RunCommand } from '../command';

async function probeTrack(audioEngine: AudioEngine, path: string) {
  try {
    return await audioEngine.readTags({ path }, null);
  } catch (error) {
    return { error: { code: getErrorCode(error), message: getErrorDetail(error) } };
  }
}

export const runCommand: RunCommand = async (paths) => {
  if (paths.length === 0) {
    throw new AppError('INVALID_ARGUMENT', 'Expected the arguments FILE..., got none');
  }
  return withNodeEngine(({ audioEngine }) =>
    Promise.all(paths.map((path) => probeTrack(audioEngine, path))),
  );
};
