import Check from 'lucide-react-native/icons/check';
import Music from 'lucide-react-native/icons/music';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

import type { useTapSync } from './useTapSync';

interface SyncControlsProps {
  sync: ReturnType<typeof useTapSync>;
  isComplete: boolean;
}

export function SyncControls({ sync, isComplete }: SyncControlsProps) {
  const { player } = useStores();
  const { showError } = useToasts();
  const lastTap = sync.taps.at(-1);

  function getMainAction(): ButtonProps {
    // Disabled, so that one tap too many does nothing.
    if (isComplete) {
      return { label: 'All lines synced', icon: Check, disabled: true };
    }
    if (sync.canTap) {
      return { label: 'Tap as the line starts', icon: Pointer, onPress: () => sync.addTap(false) };
    }
    return {
      label: sync.hasStarted ? 'Resume' : 'Play from the start',
      icon: Play,
      onPress: () => sync.startPlayback().catch(showError),
    };
  }

  return (
    <>
      <Button
        {...getMainAction()}
        variant={isComplete ? 'neutral' : 'solid'}
        size="large"
        style={styles.mainButton}
      />
      <View style={styles.row}>
        <Button
          label="Undo"
          icon={Undo2}
          variant="neutral"
          disabled={!lastTap}
          onPress={sync.undoTap}
          style={styles.button}
        />
        <Button
          label="Break"
          icon={Music}
          variant="neutral"
          accessibilityHint="Marks the start of a part without words"
          disabled={!sync.canTap || lastTap?.isGap !== false}
          onPress={() => sync.addTap(true)}
          style={styles.button}
        />
        <IconButton
          icon={Pause}
          label="Pause"
          variant="outlined"
          isFilled
          disabled={!sync.canTap}
          onPress={player.pausePlayback}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  mainButton: { minHeight: 68 },
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
