import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { IconButton } from '@/components/ui/IconButton';
import { useIsMixPlaying } from '@/hooks/useAmbientMix';
import { useStores } from '@/hooks/useStores';

export function MixPlayPauseButton({ size }: { size: 'small' | 'medium' }) {
  const { playMix, pauseMix } = useStores().ambientMix.getState();
  const isPlaying = useIsMixPlaying();
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause mix' : 'Play mix'}
      size={size}
      variant="solid"
      isFilled
      onPress={isPlaying ? pauseMix : playMix}
    />
  );
}
