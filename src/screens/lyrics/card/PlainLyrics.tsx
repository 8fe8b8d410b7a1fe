import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getPlainLines } from '@/domain/lyricsParser';
import { PAGE_PADDING } from '@/theme/tokens';

import { FadingList } from './FadingList';

const FADE_HEIGHT = 40;
const MIN_LINE_HEIGHT = 28;
/** Puts the first and last lines just outside the fade. */
const PADDING = FADE_HEIGHT - MIN_LINE_HEIGHT / 2;

function renderLine({ item }: { item: string }) {
  return (
    <AppText size={17} weight={500} align="center" style={styles.line}>
      {item}
    </AppText>
  );
}

export function PlainLyrics({ text, height }: { text: string; height: number }) {
  const lines = useMemo(() => getPlainLines(text), [text]);
  return (
    <FadingList
      data={lines}
      renderItem={renderLine}
      height={height}
      fadeHeight={FADE_HEIGHT}
      paddingTop={PADDING}
      paddingBottom={PADDING}
    />
  );
}

const styles = StyleSheet.create({
  line: { minHeight: MIN_LINE_HEIGHT, paddingHorizontal: PAGE_PADDING, paddingVertical: 5 },
});
