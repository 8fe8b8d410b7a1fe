import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { AppError, getErrorDetail } from '@/domain/errors';
import { ADDON_PATH, BUILD_DIRECTORY, ENGINE_DIRECTORY } from './enginePaths';
import { findMissingPrerequisites } from './prerequisites';

export type BuildResult =
  | { status: 'ready' }
  | { status: 'missingPrerequisites'; missingPrerequisites: string[]; message: string }
  | { status: 'failed'; message: string };

const SOURCE_DIRECTORIES = ['src', 'bindings/node'];
const STAMP_PATH = path.join(BUILD_DIRECTORY, 'sources.stamp');

/** Lists the modification time of every source, so that a current build needs no CMake process. */
function createSourceStamp(): string {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ENGINE_DIRECTORY, directory), { recursive: true, encoding: 'utf8' }).map(
      (name) => path.join(directory, name),
    ),
  );
  return ['CMakeLists.txt', ...sourcePaths]
    .map((name) => `${name} ${statSync(path.join(ENGINE_DIRECTORY, name)).mtimeMs}`)
    .join('\n');
}

function isBuildCurrent(sourceStamp: string): boolean {
  return (
    existsSync(ADDON_PATH) &&
    existsSync(STAMP_PATH) &&
    readFileSync(STAMP_PATH, 'utf8') === sourceStamp
  );
}

async function runCmake(): Promise<void> {
  const args = [
    `-DENGINE_DIRECTORY=${ENGINE_DIRECTORY}`,
    `-DBUILD_DIRECTORY=${BUILD_DIRECTORY}`,
    '-P',
    path.join(__dirname, 'build.cmake'),
  ];
  await promisify(execFile)('cmake', args, { maxBuffer: Infinity });
}

/** Builds the Node binding incrementally and prints nothing. Concurrent callers take turns. */
export async function buildEngine(): Promise<BuildResult> {
  const sourceStamp = createSourceStamp();
  if (isBuildCurrent(sourceStamp)) {
    return { status: 'ready' };
  }

  const missingPrerequisites = findMissingPrerequisites();
  if (missingPrerequisites.length > 0) {
    const message = `Cannot build the audio engine. Missing: ${missingPrerequisites.join(', ')}.`;
    return { status: 'missingPrerequisites', missingPrerequisites, message };
  }

  try {
    await runCmake();
  } catch (error) {
    // Ninja writes compiler diagnostics to stdout; the error's message has only stderr.
    const { stdout = '' } = error as { stdout?: string };
    return { status: 'failed', message: `${stdout}\n${getErrorDetail(error)}` };
  }
  writeFileSync(STAMP_PATH, sourceStamp);
  return { status: 'ready' };
}

/** Like `buildEngine`, for callers that cannot continue without the engine. */
export async function buildEngineOrThrow(): Promise<void> {
  const result = await buildEngine();
  if (result.status !== 'ready') {
    throw new AppError('INTERNAL', result.message);
  }
}
