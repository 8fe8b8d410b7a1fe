import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const PAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/build/page');
const STAMP_PATH = path.join(PAGE_DIRECTORY, 'sources.stamp');

function createSourceStamp(): string {
  const sourcePaths = ['src', 'dev'].flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((name) => !/^build\b|\.test\./.test(name) && path.extname(name) !== '')
      .map((name) => path.join(directory, name)),
  );
  return ['package-lock.json', ...sourcePaths]
    .map((name) => `${name} ${statSync(path.join(ROOT_DIRECTORY, name)).mtimeMs}`)
    .join('\n');
}

/** Bundles the preview into `PAGE_DIRECTORY`, unless no source has changed since the last time. */
export async function buildPage(): Promise<void> {
  const sourceStamp = createSourceStamp();
  if (existsSync(STAMP_PATH) && readFileSync(STAMP_PATH, 'utf8') === sourceStamp) {
    return;
  }
  const { build } = await import('vite');
  await build({ configFile: path.join(ROOT_DIRECTORY, 'dev/vite.config.mts'), logLevel: 'error' });
  writeFileSync(STAMP_PATH, sourceStamp);
}
