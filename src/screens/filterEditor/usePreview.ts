import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useMemo } from 'react';

import { getEffectParameters, NEUTRAL_EFFECT, type EffectParameters } from '@/domain/effect';
import { useSegments } from '@/hooks/useSegments';
import { useStores } from '@/hooks/useStores';
import { useCurrentTrack } from '@/hooks/useTrack';
import type { TrackSettings } from '@/services/audioEngine/audioEngine';

/** Makes memoized `settings` audible while the screen is in front, on one track or on any. */
export function usePreview(settings: Partial<TrackSettings> | null, trackId?: string) {
  const { player } = useStores();
  const previewId = useId();
  const audibleSettings = useIsFocused() ? settings : null;

  // Two effects, so that the saved settings are not heard between two previews.
  useEffect(() => {
    player.setPreview(previewId, audibleSettings, trackId);
  }, [player, previewId, audibleSettings, trackId]);
  useEffect(() => () => player.setPreview(previewId, null), [player, previewId]);
}

/** Makes `effect` audible throughout the current track, also inside its effect segments. */
export function useEffectPreview(effect: EffectParameters | null) {
  const trackId = useCurrentTrack()?.id ?? '';
  const segments = useSegments(trackId);
  const effectSettings = useMemo(() => effect && { effect: getEffectParameters(effect) }, [effect]);
  const skipSettings = useMemo(
    () => ({
      segments: segments
        .filter(({ isSkip }) => isSkip)
        .map(({ startMs, endMs, isSkip }) => ({ startMs, endMs, isSkip, effect: NEUTRAL_EFFECT })),
    }),
    [segments],
  );
  usePreview(effectSettings);
  usePreview(effect && skipSettings, trackId);
}
