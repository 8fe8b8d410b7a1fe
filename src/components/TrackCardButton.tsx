import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import type { Track } from '@/domain/track';

import { TrackSummary } from './TrackSummary';
import { Card } from './ui/Card';
import { Icon } from './ui/Icon';
import { Tappable, type TappableProps } from './ui/Tappable';

interface TrackCardButtonProps extends Omit<TappableProps, 'children' | 'style'> {
  track: Track;
  subtitle: string;
}

/** A card that names the track which a screen works on, and opens a choice. */
export function TrackCardButton({ track, subtitle, ...tappableProps }: TrackCardButtonProps) {
  return (
    <Card>
      <Tappable feedback="wash" {...tappableProps} style={styles.row}>
        <TrackSummary track={track} subtitle={subtitle} />
        <Icon icon={ChevronRight} size={18} color="secondaryText" />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 10, paddingRight: 14 },
});
