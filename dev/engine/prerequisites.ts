import { spawnSync } from 'node:child_process';

const LIBRARY_PACKAGES = {
  libavformat: 'libavformat-dev',
  libswresample: 'libswresample-dev',
  libswscale: 'libswscale-dev',
  taglib: 'libtag1-dev',
};

const PREREQUISITES = [
  { name: 'CMake (cmake)', command: 'cmake', args: ['--version'] },
  { name: 'a C++20 compiler (g++)', command: process.env.CXX ?? 'c++', args: ['--version'] },
  { name: 'pkg-config (pkg-config)', command: 'pkg-config', args: ['--version'] },
  ...Object.entries(LIBRARY_PACKAGES).map(([library, debianPackage]) => ({
    name: `${library} (${debianPackage})`,
    command: 'pkg-config',
    args: ['--exists', library],
  })),
];

/** Names each missing tool or library, with its Debian package in parentheses. */
export function findMissingPrerequisites(): string[] {
  return PREREQUISITES.filter(({ command, args }) => spawnSync(command, args).status !== 0).map(
    ({ name }) => name,
  );
}
