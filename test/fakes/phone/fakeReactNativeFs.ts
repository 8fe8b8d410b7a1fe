import fs from 'node:fs';
import os from 'node:os';
import { Platform } from 'react-native';
import { createNativeError } from './nativeError';

// Stands in for react-native-fs on a temporary directory, with the quirks of each platform.

export const rootDirectory = fs.mkdtempSync(`${os.tmpdir()}/undertone-phone-`);
export const DocumentDirectoryPath = `${rootDirectory}/documents`;
export const CachesDirectoryPath = `${rootDirectory}/cache`;
export const MainBundlePath = `${rootDirectory}/bundle`;

export function deleteRootDirectory(): void {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}

export function resetRootDirectory(): void {
  deleteRootDirectory();
  for (const directory of [DocumentDirectoryPath, CachesDirectoryPath, MainBundlePath]) {
    fs.mkdirSync(directory, { recursive: true });
  }
}

/** Android opens content through `Uri.parse("file://" + path)`. */
function parseContentPath(path: string): string {
  return Platform.OS === 'android' ? decodeURIComponent(path.replace(/[?#].*/, '')) : path;
}

export async function exists(path: string) {
  return fs.existsSync(path);
}

export async function mkdir(path: string) {
  fs.mkdirSync(path, { recursive: true });
}

export async function unlink(path: string) {
  fs.rmSync(path, { recursive: true });
}

export async function readDir(directory: string) {
  return fs.readdirSync(directory).map((name) => {
    const stats = fs.statSync(`${directory}/${name}`);
    return { name, size: stats.size, isFile: () => stats.isFile() };
  });
}

export async function readFile(path: string) {
  return fs.readFileSync(parseContentPath(path), 'utf8');
}

export async function writeFile(path: string, text: string) {
  fs.writeFileSync(parseContentPath(path), text);
}

export async function write(path: string, content: string, position: number, encoding: 'base64') {
  const descriptor = fs.openSync(path, fs.constants.O_WRONLY | fs.constants.O_CREAT);
  fs.writeSync(descriptor, content, position, encoding);
  fs.closeSync(descriptor);
}

function rejectExistingDestinationOnIos(path: string): void {
  if (Platform.OS === 'ios' && fs.existsSync(path)) {
    throw createNativeError('ENSCOCOAERRORDOMAIN516', `${path} already exists`);
  }
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  rejectExistingDestinationOnIos(destinationPath);
  fs.renameSync(sourcePath, destinationPath);
}

export async function copyFile(sourcePath: string, destinationPath: string) {
  rejectExistingDestinationOnIos(destinationPath);
  fs.copyFileSync(parseContentPath(sourcePath), parseContentPath(destinationPath));
}

export async function copyFileAssets(assetPath: string, destinationPath: string) {
  fs.copyFileSync(`${MainBundlePath}/${assetPath}`, parseContentPath(destinationPath));
}
