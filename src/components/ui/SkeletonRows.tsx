import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { PAGE_PADDING, RADII } from '@/theme/tokens';

export function SkeletonRows({ rowCount = 7 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / rowCount }]}>
          <View style={styles.cover} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: index % 2 === 0 ? '62%' : '48%' }]} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: PAGE_PADDING },
  row: { height: 64, flexDirection: 'row', alignItems: 'center', gap: 12 },
  cover: { width: 52, height: 52, borderRadius: RADII.cover, backgroundColor: colors.placeholder },
  lines: { flex: 1, gap: 8 },
  line: { height: 12, borderRadius: RADII.tag, backgroundColor: colors.placeholder },
  shortLine: { width: '34%', height: 10 },
}));
