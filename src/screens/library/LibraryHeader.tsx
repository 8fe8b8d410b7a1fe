import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PAGE_PADDING } from '@/theme/tokens';

export function LibraryHeader({ children }: { children?: ReactNode }) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        size={28}
        weight={700}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.title}
      >
        Library
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PAGE_PADDING,
  },
  title: { flex: 1, letterSpacing: -0.6 },
});
