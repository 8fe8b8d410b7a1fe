import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** React Native and its libraries list these as dependencies, but run them only at build time. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/|@types\/|@jridgewell\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|babel-plugin-|(commander|convert-source-map|hermes-compiler|metro-source-map|react-devtools-core|tinyglobby|ws|yargs)$)/;

/** Babel inserts these helpers into the bundle. */
const IMPLICIT_PACKAGE_NAMES = ['@babel/runtime'];

interface Manifest {
  name: string;
  license?: string;
  /** The deprecated form of `license`. */
  licenses?: { type: string }[];
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

export interface RuntimePackage extends Manifest {
  directory: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Follows Node's lookup; `require.resolve` cannot, since `exports` may hide package.json. */
function findPackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) {
    return candidate;
  }
  if (directory === path.dirname(directory)) {
    throw new Error(`Package "${name}" is not installed`);
  }
  return findPackageDirectory(name, path.dirname(directory));
}

/** Returns the project's dependencies and theirs, without build tools, sorted by name. */
export function listRuntimePackages(projectDirectory: string): RuntimePackage[] {
  const packages = new Map<string, RuntimePackage>();
  const visitedDirectories = new Set<string>();

  function addPackage(name: string, dependentDirectory: string) {
    const directory = findPackageDirectory(name, dependentDirectory);
    if (!visitedDirectories.has(directory)) {
      visitedDirectories.add(directory);
      packages.set(name, { ...readManifest(directory), directory });
      addDependencies(directory);
    }
  }

  function addDependencies(directory: string) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !BUILD_TOOL_PATTERN.test(name))
      .forEach((name) => addPackage(name, directory));
  }

  addDependencies(projectDirectory);
  IMPLICIT_PACKAGE_NAMES.forEach((name) => addPackage(name, projectDirectory));
  return [...packages.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}
