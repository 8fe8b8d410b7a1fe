import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { formatLyricsSummary, summarizeLyrics } from '@/domain/lyrics';

import type { SummarizedResult } from './fetchLyricsResults';

const PREVIEW_LINE_COUNT = 3;

/** The endpoint's preview, continued from the text when it is only the text's beginning. */
function getPreviewText({ preview, textLines }: SummarizedResult): string {
  const previewText = summarizeLyrics(preview).textLines.join('\n');
  const openingText = textLines.slice(0, PREVIEW_LINE_COUNT).join('\n');
  return openingText.startsWith(previewText) ? openingText : previewText;
}

export function ResultCard({ result, onPress }: { result: SummarizedResult; onPress(): void }) {
  const color = result.synced ? 'accentText' : 'secondaryText';
  return (
    <Card>
      <Tappable
        feedback="wash"
        accessibilityHint="Saves these lyrics to the track"
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.heading}>
          <IconTile icon={result.synced ? Timer : TextAlignStart} color={color} />
          <AppText size={13} weight={600} color={color} style={styles.summary}>
            {formatLyricsSummary(result)}
          </AppText>
          <AppText weight={600} color="accentText">
            Use
          </AppText>
        </View>
        <AppText numberOfLines={PREVIEW_LINE_COUNT + 1} style={styles.preview}>
          {getPreviewText(result)}
        </AppText>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  summary: { flex: 1 },
  preview: { lineHeight: 22 },
});
