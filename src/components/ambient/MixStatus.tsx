import { AppText } from '@/components/ui/AppText';
import { formatCount, joinDetails } from '@/domain/format';
import { useIsMixPlaying, useLayerCount } from '@/hooks/useAmbientMix';
import { useSleepTimerSummary } from '@/hooks/useSleepTimer';

/** One line of detail, as in "2 sounds · stops in 28 min". */
export function MixStatus({ numberOfLines }: { numberOfLines?: number }) {
  const layerCount = useLayerCount();
  const isPlaying = useIsMixPlaying();
  // Non-breaking spaces move the summary to a second line as a whole.
  const timerSummary = useSleepTimerSummary()?.replace(/ /g, '\u00a0');
  return (
    <AppText size={12} color="secondaryText" isTabular numberOfLines={numberOfLines}>
      {joinDetails(formatCount(layerCount, 'sound'), isPlaying ? timerSummary : 'paused')}
    </AppText>
  );
}
