// Usage: npm run -s cli -- COMMAND [ARGUMENT...]; see docs/cli.md.
import { AppError, getErrorCode, getErrorDetail } from '@/domain/errors';
import type { RunCommand } from './command';

// Loaded on demand, so that a command does not pay for the imports of the others.
const COMMANDS = new Map<string, () => Promise<{ runCommand: RunCommand }>>([
  ['export-track', () => import('./commands/exportTrack')],
  ['parse-lyrics', () => import('./commands/parseLyrics')],
  ['probe-tracks', () => import('./commands/probeTracks')],
  ['record-playback', () => import('./commands/recordPlayback')],
  ['write-tags', () => import('./commands/writeTags')],
]);

async function main([name = '', ...args]: string[]): Promise<void> {
  const loadCommand = COMMANDS.get(name);
  if (!loadCommand) {
    const names = [...COMMANDS.keys()].join(', ');
    throw new AppError('INVALID_ARGUMENT', `Unknown command "${name}". Expected one of: ${names}.`);
  }
  const { runCommand } = await loadCommand();
  // npm runs a script in the project's root, but paths are relative to the caller's directory.
  if (process.env.npm_lifecycle_event === 'cli' && process.env.INIT_CWD) {
    process.chdir(process.env.INIT_CWD);
  }
  console.log(JSON.stringify(await runCommand(args)));
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(JSON.stringify({ code: getErrorCode(error), message: getErrorDetail(error) }));
  process.exitCode = 1;
});
