import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet, View } from 'react-native';

import { PlayPauseButton } from '@/components/PlayPauseButton';
import { IconButton } from '@/components/ui/IconButton';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

export function Transport() {
  const { player } = useStores();
  const { showError } = useToasts();
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
