import Music from 'lucide-react-native/icons/music';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import type { LyricsRow } from '@/domain/lyricsRows';
import { ENTER_DURATION_MS, PAGE_PADDING } from '@/theme/tokens';

/** Rows are scaled rather than set in a smaller font, so that the highlight moves no other row. */
const INACTIVE_SCALE = 0.87;

interface SyncedRowProps {
  row: LyricsRow;
  isActive: boolean;
  hasTranslation: boolean;
  isCompact: boolean;
  onPress(row: LyricsRow): void;
}

export const SyncedRow = memo(function SyncedRow({
  row,
  isActive,
  hasTranslation,
  isCompact,
  onPress,
}: SyncedRowProps) {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(isActive ? 1 : INACTIVE_SCALE, { duration: ENTER_DURATION_MS }) },
    ],
  }));
  const color = isActive ? 'accentText' : 'secondaryText';
  const spacing = isCompact ? 11 : 14;
  const lineSize = isCompact ? 17 : 20;
  const padding = {
    paddingTop: row.kind === 'translation' ? 0 : spacing,
    paddingBottom: hasTranslation ? 2 : spacing,
  };

  return (
    <Tappable
      testID="lyrics-row"
      aria-label={row.kind === 'gap' ? 'Instrumental' : row.text}
      aria-selected={isActive}
      accessibilityHint="Plays from this line"
      onPress={() => onPress(row)}
      style={padding}
    >
      <Animated.View style={[styles.content, scaleStyle]}>
        {row.kind === 'gap' ? (
          <Icon icon={Music} size={22} color={color} />
        ) : (
          <AppText
            size={row.kind === 'translation' ? 15 : lineSize}
            weight={isActive ? 700 : 600}
            color={color}
            align="center"
          >
            {row.text}
          </AppText>
        )}
      </Animated.View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingHorizontal: PAGE_PADDING / 2 },
});
