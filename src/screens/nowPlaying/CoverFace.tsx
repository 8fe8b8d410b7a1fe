import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Cover } from '@/components/Cover';
import { UNKNOWN_ARTIST } from '@/components/TrackSummary';
import { AppText } from '@/components/ui/AppText';
import type { Track } from '@/domain/track';
import { RADII } from '@/theme/tokens';

const GAP = 14;
/** Below this height, the titles move from under the cover to its side. */
const MIN_STACKED_HEIGHT = 250;
const MAX_SIDE_COVER_FRACTION = 0.48;

/** The cover, title and artist, fitted into whatever height the controls leave. */
export function CoverFace({ track }: { track: Track }) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [titlesHeight, setTitlesHeight] = useState(0);
  const isStacked = area.height >= MIN_STACKED_HEIGHT;
  const coverSize = isStacked
    ? Math.min(area.width, area.height - titlesHeight - GAP)
    : Math.min(area.width * MAX_SIDE_COVER_FRACTION, area.height);

  return (
    <View style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      <View style={[styles.content, !isStacked && styles.sideBySide]}>
        <View style={styles.coverShadow}>
          <Cover track={track} size={coverSize} radius={RADII.card} />
        </View>
        <View
          onLayout={(event) => setTitlesHeight(event.nativeEvent.layout.height)}
          style={isStacked ? { width: coverSize } : styles.sideTitles}
        >
          <AppText role="heading" size={20} weight={700} numberOfLines={isStacked ? 1 : 3}>
            {track.title}
          </AppText>
          <AppText color="secondaryText" numberOfLines={isStacked ? 1 : 2}>
            {track.artist ?? UNKNOWN_ARTIST}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', gap: GAP },
  sideBySide: { flexDirection: 'row' },
  sideTitles: { flex: 1 },
  coverShadow: { borderRadius: RADII.card, boxShadow: '0 10px 24px rgba(0, 0, 0, 0.35)' },
});
