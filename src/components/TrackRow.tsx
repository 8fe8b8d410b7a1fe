import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileX from 'lucide-react-native/icons/file-x';
import { memo } from 'react';
import { View } from 'react-native';

import { formatDuration, joinDetails } from '@/domain/format';
import type { Track } from '@/domain/track';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { Cover } from './Cover';
import { getEffectIcon } from './effectIcons';
import { PlayingIndicator } from './PlayingIndicator';
import { UNKNOWN_ARTIST } from './TrackSummary';
import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import { IconButton } from './ui/IconButton';
import { IconTile } from './ui/IconTile';
import { Tappable } from './ui/Tappable';

const COVER_SIZE = 52;

interface TrackRowProps {
  track: Track;
  isCurrent: boolean;
  onPress(track: Track): void;
  onOpenMenu?(track: Track): void;
}

function StatusIcon({ track, isCurrent }: Pick<TrackRowProps, 'track' | 'isCurrent'>) {
  if (isCurrent) {
    return <PlayingIndicator />;
  }
  if (track.activeEffectId !== null) {
    return <Icon icon={getEffectIcon(track.activeEffectId)} size={15} color="secondaryText" />;
  }
  return null;
}

export const TrackRow = memo(function TrackRow({
  track,
  isCurrent,
  onPress,
  onOpenMenu,
}: TrackRowProps) {
  const styles = useStyles();
  const openMenu = onOpenMenu && (() => onOpenMenu(track));
  const subtitle = track.isMissing
    ? 'File not found'
    : joinDetails(track.artist ?? UNKNOWN_ARTIST, track.album);

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Tappable
        feedback="wash"
        aria-label={`${track.title}, ${subtitle}`}
        aria-selected={isCurrent}
        onPress={() => onPress(track)}
        onLongPress={openMenu}
        style={[styles.body, !openMenu && styles.bodyWithoutMenu]}
      >
        {track.isMissing ? (
          <IconTile icon={FileX} size={COVER_SIZE} color="secondaryText" />
        ) : (
          <Cover track={track} size={COVER_SIZE} />
        )}
        <View style={styles.text}>
          <AppText weight={500} color={isCurrent ? 'accentText' : 'text'} numberOfLines={1}>
            {track.title}
          </AppText>
          <AppText
            size={12}
            color={track.isMissing ? 'dangerText' : 'secondaryText'}
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        </View>
        <StatusIcon track={track} isCurrent={isCurrent} />
        <AppText size={12} color="secondaryText" isTabular>
          {formatDuration(track.durationMs)}
        </AppText>
      </Tappable>
      {openMenu && (
        <IconButton
          icon={EllipsisVertical}
          label={`More for ${track.title}`}
          size="small"
          color="secondaryText"
          onPress={openMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    height: 64,
    flexDirection: 'row',
    marginHorizontal: 12,
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  currentRow: { backgroundColor: colors.accentWash },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 8 },
  bodyWithoutMenu: { paddingRight: 8 },
  text: { flex: 1, gap: 2 },
  menuButton: { width: 44, height: 64 },
}));
