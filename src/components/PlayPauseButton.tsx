import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

import { IconButton } from './ui/IconButton';

export function PlayPauseButton({ size }: { size: 'small' | 'medium' | 'play' }) {
  const { player, playerActions } = useStores();
  const { showError } = useToasts();
  const isPlaying = useStore(player.playback, (state) => state.isPlaying);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : 'Play'}
      size={size}
      variant="solid"
      isFilled
      onPress={() => playerActions.togglePlayback().catch(showError)}
    />
  );
}
