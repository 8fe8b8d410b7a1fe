import { StyleSheet, View } from 'react-native';

import type { Track } from '@/domain/track';
import type { ColorRole } from '@/theme/palettes';

import { Cover } from './Cover';
import { AppText } from './ui/AppText';

export const UNKNOWN_ARTIST = 'Unknown artist';

interface TrackSummaryProps {
  track: Track;
  coverSize?: number;
  /** The artist by default. */
  subtitle?: string;
  titleColor?: ColorRole;
}

/** A cover beside a title and one line of detail. It takes the free width of its row. */
export function TrackSummary({
  track,
  coverSize = 46,
  subtitle = track.artist ?? UNKNOWN_ARTIST,
  titleColor,
}: TrackSummaryProps) {
  return (
    <View style={styles.summary}>
      <Cover track={track} size={coverSize} />
      <View style={styles.text}>
        <AppText weight={600} color={titleColor} numberOfLines={1}>
          {track.title}
        </AppText>
        <AppText size={12} color="secondaryText" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
