import type { FileSystem } from '@/services/fileSystem/fileSystem';

export type CoverSize = 'small' | 'large';

export function getCoverDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/covers`;
}

export function getSmallCoverName(coverFileName: string): string {
  return coverFileName.replace('.jpg', '-small.jpg');
}

/** `coverFileName` is a name from `AudioEngine.storeCover`, as kept in `Track.coverUri`. */
export function getCoverPath(
  fileSystem: FileSystem,
  coverFileName: string,
  size: CoverSize,
): string {
  const fileName = size === 'small' ? getSmallCoverName(coverFileName) : coverFileName;
  return `${getCoverDirectory(fileSystem)}/${fileName}`;
}

export async function deleteCover(fileSystem: FileSystem, coverFileName: string): Promise<void> {
  await fileSystem.deleteFile(getCoverPath(fileSystem, coverFileName, 'large'));
  await fileSystem.deleteFile(getCoverPath(fileSystem, coverFileName, 'small'));
}
