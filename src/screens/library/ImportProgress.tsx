import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useStores } from '@/hooks/useStores';
import { PAGE_PADDING } from '@/theme/tokens';

export function ImportProgress() {
  const progress = useStore(useStores().imports, (state) => state.progress);
  if (!progress) {
    return null;
  }
  const { processedCount, totalCount } = progress;
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <AppText weight={600}>Adding music…</AppText>
        <AppText size={13} weight={600} color="accentText" isTabular>
          {processedCount} of {totalCount}
        </AppText>
      </View>
      <ProgressBar label="Adding music" progress={processedCount / Math.max(totalCount, 1)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginHorizontal: PAGE_PADDING, marginBottom: 12, padding: 14 },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
