import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { describeSpan, formatSpan, getSegmentName, type Segment } from '@/domain/segment';
import { useStores } from '@/hooks/useStores';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { ActionTile } from '../ActionTile';

interface SegmentRowProps {
  segment: Segment;
  /** The rows of the virtualized list draw one card between them. */
  isFirst: boolean;
  isLast: boolean;
  onEdit(segment: Segment): void;
  onDelete(segment: Segment): void;
}

export const SegmentRow = memo(function SegmentRow({
  segment,
  isFirst,
  isLast,
  onEdit,
  onDelete,
}: SegmentRowProps) {
  const styles = useStyles();
  const name = useStore(useStores().effects, ({ effects }) => getSegmentName(segment, effects));
  const label = `${name}, ${formatSpan(segment)}`;
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      <ListRow
        aria-label={`Edit ${label}`}
        title={name}
        subtitle={describeSpan(segment)}
        leading={<ActionTile effectId={segment.effectId} isSkip={segment.isSkip} />}
        trailing={<Icon icon={Pencil} size={18} color="secondaryText" />}
        actions={
          <IconButton
            icon={Trash}
            label={`Delete ${label}`}
            color="secondaryText"
            onPress={() => onDelete(segment)}
          />
        }
        onPress={() => onEdit(segment)}
      />
    </View>
  );
});

export function NoSegments() {
  const styles = useStyles();
  return (
    <Card style={styles.emptyCard}>
      <View style={styles.examples}>
        <ActionTile effectId="underwater" isSkip={false} />
        <ActionTile effectId={null} isSkip />
        <ActionTile effectId="8d" isSkip={false} />
      </View>
      <AppText role="heading" weight={600} align="center">
        No segments yet
      </AppText>
      <AppText size={13} color="secondaryText" align="center">
        Drag across the waveform to mark a part, then add an effect or a skip. Your file never
        changes.
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  // The margin keeps every row at one height, which spares the list a seam between rows.
  lastRow: {
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  emptyCard: { alignItems: 'center', gap: 4, padding: 20 },
  examples: { flexDirection: 'row', gap: 6, marginBottom: 8 },
}));
