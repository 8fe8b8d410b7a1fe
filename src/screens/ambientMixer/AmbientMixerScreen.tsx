import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SleepTimerButton } from '@/components/ambient/SleepTimerButton';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { AMBIENT_CATEGORIES, AMBIENT_SOUNDS, type AmbientCategory } from '@/domain/ambientSound';
import { useStores } from '@/hooks/useStores';
import { PAGE_PADDING } from '@/theme/tokens';

import { MixDock } from './MixDock';
import { SoundTile } from './SoundTile';

const TILE_MARGIN = 5;

const CATEGORY_LABELS: Record<AmbientCategory, string> = {
  nature: 'Nature',
  human: 'Human',
  animal: 'Animal',
  objects: 'Objects',
  events: 'Events',
  whiteNoise: 'White noise',
  asmr: 'ASMR',
};

const CATEGORY_OPTIONS = AMBIENT_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

export function AmbientMixerScreen() {
  const [category, setCategory] = useState<AmbientCategory>('nature');
  const isOnline = useStore(useStores().connectivity, (state) => state.isOnline);

  return (
    <Screen>
      <ScreenHeader title="Ambient Mixer" action={<SleepTimerButton variant="ghost" />} />
      <ChipRow<AmbientCategory>
        label="Categories"
        options={CATEGORY_OPTIONS}
        selectedValue={category}
        onSelect={setCategory}
      />
      {/* The key scrolls each category to its top. */}
      <ScrollView key={category} contentContainerStyle={styles.content}>
        {!isOnline && (
          <Notice icon={WifiOff} message="You’re offline. Sounds on this device still play." />
        )}
        <View style={styles.grid}>
          {AMBIENT_SOUNDS.filter((sound) => sound.category === category).map((sound) => (
            <View key={sound.id} style={styles.cell}>
              <SoundTile sound={sound} />
            </View>
          ))}
        </View>
      </ScrollView>
      <MixDock />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: PAGE_PADDING, paddingTop: 8, paddingBottom: 16 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  cell: { width: '33.33%', padding: TILE_MARGIN },
});
