import { getCoverPath, type CoverSize } from '@/features/covers/coverFiles';

import { useStores } from './useStores';

/** Returns the URI with which an `<Image>` loads a stored cover. */
export function useCoverUri(coverFileName: string | null, size: CoverSize): string | null {
  const { fileSystem } = useStores().services;
  return coverFileName && fileSystem.getFileUri(getCoverPath(fileSystem, coverFileName, size));
}
