import { useState } from 'react';

import {
  getJobOptions,
  getLastEncoding,
  isJobDone,
  type ExportJob,
  type ExportOptions,
} from '@/domain/exportJob';
import type { Track } from '@/domain/track';
import { useIsMixPlaying } from '@/hooks/useAmbientMix';
import { useStores } from '@/hooks/useStores';

/** Starts from the options of an unfinished `currentJob`, or else from how the track plays. */
export function useExportOptions(track: Track, currentJob: ExportJob | null) {
  const { exports } = useStores();
  const isMixPlaying = useIsMixPlaying();
  const [options, setOptions] = useState<ExportOptions>(() => {
    if (currentJob && !isJobDone(currentJob)) {
      return getJobOptions(currentJob);
    }
    return {
      ...getLastEncoding(exports.getState().jobs),
      effectId: track.activeEffectId,
      includeAmbient: isMixPlaying,
      includeBalance: true,
    };
  });

  function changeOptions(changes: Partial<ExportOptions>) {
    setOptions((previousOptions) => ({ ...previousOptions, ...changes }));
  }

  return { options, changeOptions };
}
