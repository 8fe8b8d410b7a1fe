import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import type { Lyrics } from '@/domain/lyrics';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

const STEP_MS = 250;

function formatOffset(offsetMs: number): string {
  if (offsetMs === 0) {
    return 'As written';
  }
  return `${(Math.abs(offsetMs) / 1000).toFixed(2)} s ${offsetMs > 0 ? 'later' : 'earlier'}`;
}

/** Replaces the card's header, so that the lines stay visible while they are shifted. */
export function OffsetControl({ lyrics, onDone }: { lyrics: Lyrics; onDone(): void }) {
  const store = useStores().lyrics;
  const { showError } = useToasts();
  const offsetText = formatOffset(lyrics.offsetMs);

  function updateOffset(getOffsetMs: (currentOffsetMs: number) => number) {
    store.getState().updateOffset(lyrics.trackId, getOffsetMs).catch(showError);
  }

  return (
    <>
      <IconButton
        icon={Minus}
        label="Show lyrics earlier"
        variant="outlined"
        onPress={() => updateOffset((offsetMs) => offsetMs - STEP_MS)}
      />
      <Tappable
        aria-label={`Reset lyrics timing, ${offsetText}`}
        onPress={() => updateOffset(() => 0)}
        style={styles.value}
      >
        <AppText aria-live="polite" weight={600} isTabular numberOfLines={1}>
          {offsetText}
        </AppText>
        <AppText size={12} color="secondaryText" numberOfLines={1}>
          {lyrics.offsetMs === 0 ? 'Lyrics timing' : 'Tap to reset'}
        </AppText>
      </Tappable>
      <IconButton
        icon={Plus}
        label="Show lyrics later"
        variant="outlined"
        onPress={() => updateOffset((offsetMs) => offsetMs + STEP_MS)}
      />
      <IconButton icon={Check} label="Done" color="accentText" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
});
