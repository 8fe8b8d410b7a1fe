import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Pointer from 'lucide-react-native/icons/pointer';
import Search from 'lucide-react-native/icons/search';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { TrackSummary } from '@/components/TrackSummary';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import type { Lyrics } from '@/domain/lyrics';
import type { Track } from '@/domain/track';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { showFace, useCardSlide, useSlideGesture } from './cardSlide';
import { OffsetControl } from './OffsetControl';

function LyricsMenuButton({ track }: { track: Track }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  // The menu stays about this track when playback moves on under it.
  const [menuTrack, setMenuTrack] = useState(track);
  const params = { trackId: menuTrack.id };
  const actions: MenuAction[] = [
    {
      label: 'Edit text',
      icon: Pencil,
      onPress: () => navigation.navigate('LyricsEditor', params),
    },
    {
      label: 'Sync by tapping',
      icon: Pointer,
      onPress: () => navigation.navigate('LyricsSync', params),
    },
    {
      label: 'Search online',
      icon: Search,
      onPress: () => navigation.navigate('LyricsSearch', params),
    },
  ];

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit lyrics"
        color="secondaryText"
        onPress={() => {
          setMenuTrack(track);
          setIsOpen(true);
        }}
      />
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        header={<TrackSummary track={menuTrack} />}
        actions={actions}
      />
    </>
  );
}

export function LyricsHeader({ track, lyrics }: { track: Track; lyrics: Lyrics | null }) {
  const styles = useStyles();
  const slide = useCardSlide();
  const gesture = useSlideGesture(slide, 'cover');
  const [adjustedTrackId, setAdjustedTrackId] = useState<string | null>(null);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <View style={styles.handle} />
        <View style={styles.row}>
          {lyrics?.synced && adjustedTrackId === track.id ? (
            <OffsetControl lyrics={lyrics} onDone={() => setAdjustedTrackId(null)} />
          ) : (
            <>
              <Tappable
                aria-label="Hide lyrics"
                onPress={() => showFace(slide, 'cover')}
                style={styles.summary}
              >
                <TrackSummary track={track} coverSize={40} />
              </Tappable>
              {lyrics?.synced && (
                <IconButton
                  icon={Timer}
                  label="Adjust lyrics timing"
                  color={lyrics.offsetMs === 0 ? 'secondaryText' : 'accentText'}
                  onPress={() => setAdjustedTrackId(track.id)}
                />
              )}
              {lyrics && <LyricsMenuButton track={track} />}
            </>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    marginBottom: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.placeholder,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 18, paddingRight: 8 },
  summary: { flex: 1, minHeight: 44, flexDirection: 'row', paddingRight: 8 },
}));
