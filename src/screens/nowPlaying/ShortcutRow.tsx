import { useNavigation } from '@react-navigation/native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useWindowDimensions, View } from 'react-native';

import { SleepTimerButton } from '@/components/ambient/SleepTimerButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/format';
import { useIsMixPlaying, useLayerCount } from '@/hooks/useAmbientMix';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

/** Below this window width, divided by the font scale, the labels need the icons' width. */
const MIN_WIDTH_FOR_ICONS = 350;

function LayerCountBadge({ layerCount }: { layerCount: number }) {
  const styles = useStyles();
  const isPlaying = useIsMixPlaying();
  return (
    <View style={[styles.badge, isPlaying && styles.playingBadge]}>
      <AppText size={11} weight={700} color="onAccent" align="center" isTabular>
        {layerCount}
      </AppText>
    </View>
  );
}

export function ShortcutRow() {
  const styles = useStyles();
  const navigation = useNavigation();
  const layerCount = useLayerCount();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <View style={styles.row}>
      <Button
        label="Filter Editor"
        icon={hasIcons ? SlidersHorizontal : undefined}
        size="small"
        variant="neutral"
        onPress={() => navigation.navigate('FilterEditor')}
        style={styles.button}
      />
      <Button
        label="Ambient"
        aria-label={layerCount > 0 ? `Ambient, ${formatCount(layerCount, 'sound')}` : 'Ambient'}
        icon={hasIcons ? CloudRain : undefined}
        size="small"
        variant="neutral"
        trailing={layerCount > 0 && <LayerCountBadge layerCount={layerCount} />}
        onPress={() => navigation.navigate('AmbientMixer')}
        style={styles.button}
      />
      <SleepTimerButton variant="outlined" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 8, marginTop: 2 },
  button: { flexGrow: 1, flexShrink: 1, minHeight: 44, paddingHorizontal: 6 },
  badge: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.raised,
  },
  playingBadge: { backgroundColor: colors.accentFill },
}));
