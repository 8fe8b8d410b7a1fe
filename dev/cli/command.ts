import { AppError } from '@/domain/errors';

/** The export of every file in commands/. Resolves to the JSON value that the CLI prints. */
export type RunCommand = (args: string[]) => Promise<unknown>;

/** Returns one argument for each of `names`, such as `['FILE', 'TAGS.json']`, or throws. */
export function getArguments<const Names extends string[]>(args: string[], names: Names) {
  if (args.length !== names.length) {
    throw new AppError(
      'INVALID_ARGUMENT',
      `Expected the arguments ${names.join(' ')}, got ${args.length} arguments`,
    );
  }
  return args as { [Index in keyof Names]: string };
}
