import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { formatDuration } from '@/domain/format';
import type { SyncLine } from '@/domain/lyricsSync';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

interface SyncLineRowProps {
  line: SyncLine;
  timeMs: number | undefined;
  isNext: boolean;
}

function SyncLineRow({ line, timeMs, isNext }: SyncLineRowProps) {
  const styles = useStyles();
  const timeText = timeMs === undefined ? '' : formatDuration(timeMs);
  return (
    <View accessible style={[styles.row, isNext && styles.nextRow]}>
      <AppText
        weight={isNext ? 700 : 400}
        color={timeMs === undefined ? 'text' : 'secondaryText'}
        style={styles.text}
      >
        {[line.text.trim(), ...line.translations].join('\n')}
      </AppText>
      <AppText size={13} weight={600} color="accentText" isTabular>
        {isNext ? 'Next' : timeText}
      </AppText>
    </View>
  );
}

/** `timesMs` has the times of the first lines; the line after those is kept in view. */
export function SyncLineList({ lines, timesMs }: { lines: SyncLine[]; timesMs: number[] }) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<SyncLine>>(null);
  const animated = !useReducedMotion();
  const nextIndex = timesMs.length;

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: nextIndex, viewPosition: 0.5, animated });
  }, [nextIndex, animated]);

  return (
    <FlashList
      ref={listRef}
      data={lines}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <SyncLineRow line={item} timeMs={timesMs[index]} isNext={index === nextIndex} />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: RADII.field,
  },
  nextRow: { backgroundColor: colors.accentWash },
  text: { flex: 1 },
}));
