import { useEffect, useState } from 'react';

import { createCoverDrafts, type CoverDrafts } from '@/features/covers/coverDrafts';
import { useStores } from '@/hooks/useStores';

/** Deletes the images when the screen closes. */
export function useCoverDrafts(trackId: string): CoverDrafts {
  const { services, trackFiles } = useStores();
  const [drafts] = useState(() => createCoverDrafts(services));

  useEffect(
    () => () => {
      // A save that outlives the screen still reads its image.
      trackFiles.locks.waitForWrites(trackId).then(drafts.deleteFiles).catch(console.warn);
    },
    [drafts, trackFiles, trackId],
  );
  return drafts;
}
