import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getPlainLines } from '@/domain/lyricsParser';
import { PAGE_PADDING } from '@/theme/tokens';

import { FadingList, getFadeHeight } from './FadingList';

function renderLine({ item }: { item: string }) {
  return (
    <AppText size={17} weight={500} align="center" style={styles.line}>
      {item}
    </AppText>
  );
}

export function PlainLyrics({ text, height }: { text: string; height: number }) {
  const lines = useMemo(() => getPlainLines(text), [text]);
  const padding = getFadeHeight(height) - 12;
  return (
    <FadingList
      data={lines}
      renderItem={renderLine}
      height={height}
      paddingTop={padding}
      paddingBottom={padding}
    />
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 28, paddingHorizontal: PAGE_PADDING, paddingVertical: 5 },
});
