import { statSync } from 'node:fs';
import { AppError } from '@/domain/errors';
import { withNodeEngine } from '../../engine/withNodeEngine';
import { getArguments, type RunCommand } from '../command';
import { readJsonFile } from '../readJsonFile';
import { recordScript } from '../recording/recordScript';
import { type Script, scriptSchema } from '../recording/script';

/** Identifies a file whatever path leads to it; undefined when it does not exist. */
function getFileId(path: string): string | undefined {
  const stats = statSync(path, { throwIfNoEntry: false });
  return stats && `${stats.dev}:${stats.ino}`;
}

function checkOutputIsNoInput({ outputPath, trackPaths, layerPaths }: Script): void {
  const outputId = getFileId(outputPath);
  if (outputId && [...trackPaths, ...Object.values(layerPaths)].map(getFileId).includes(outputId)) {
    throw new AppError('INVALID_ARGUMENT', `outputPath ${outputPath} is one of the input files`);
  }
}

export const runCommand: RunCommand = async (args) => {
  const [scriptPath] = getArguments(args, ['SCRIPT.json']);
  const script = await readJsonFile(scriptPath, scriptSchema);
  checkOutputIsNoInput(script);
  return withNodeEngine((engine) => recordScript(engine, script));
};
