import ListMusic from 'lucide-react-native/icons/list-music';
import Repeat from 'lucide-react-native/icons/repeat';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PlayPauseButton } from '@/components/PlayPauseButton';
import { IconButton } from '@/components/ui/IconButton';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

import { QueueSheet } from './queue/QueueSheet';

const REPEAT_LABELS = { off: 'Repeat off', all: 'Repeat all', one: 'Repeat one' };

function RepeatButton() {
  const { player, playerActions } = useStores();
  const { showError } = useToasts();
  const repeatMode = useStore(player.playback, (state) => state.queue.repeatMode);
  return (
    <IconButton
      icon={repeatMode === 'one' ? Repeat1 : Repeat}
      label={REPEAT_LABELS[repeatMode]}
      variant={repeatMode === 'off' ? 'ghost' : 'outlined'}
      color={repeatMode === 'off' ? 'secondaryText' : 'accentText'}
      onPress={() => playerActions.cycleRepeatMode().catch(showError)}
    />
  );
}

function QueueButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <IconButton
        icon={ListMusic}
        label="Queue"
        color="secondaryText"
        onPress={() => setIsOpen(true)}
      />
      <QueueSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

export function Transport() {
  const { player } = useStores();
  const { showError } = useToasts();
  return (
    <View style={styles.row}>
      <RepeatButton />
      <IconButton
        icon={SkipBack}
        label="Previous"
        size="transport"
        isFilled
        onPress={() => player.skipToPrevious().catch(showError)}
      />
      <PlayPauseButton size="play" />
      <IconButton
        icon={SkipForward}
        label="Next"
        size="transport"
        isFilled
        onPress={() => player.skipToNext().catch(showError)}
      />
      <QueueButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -8,
  },
});
