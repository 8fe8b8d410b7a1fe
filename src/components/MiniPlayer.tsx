import { useNavigation } from '@react-navigation/native';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useCurrentTrack, useEffectById } from '@/hooks/useTrack';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { PlayPauseButton } from './PlayPauseButton';
import { TrackSummary } from './TrackSummary';
import { IconButton } from './ui/IconButton';
import { Tappable } from './ui/Tappable';

const HEIGHT = 64;
const MARGIN = 12;

/** Returns the room that a list leaves under its last row, above the safe area. */
export function useMiniPlayerSpace(): number {
  return useCurrentTrack() ? HEIGHT + MARGIN : 0;
}

function ProgressLine({ durationMs }: { durationMs: number }) {
  const styles = useStyles();
  const percent = useStore(
    useStores().player.position,
    ({ positionMs }) => Math.round((positionMs / durationMs) * 400) / 4,
  );
  return <View style={[styles.progressLine, { width: `${percent}%` }]} />;
}

function TrackControls({ track }: { track: Track }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { player } = useStores();
  const { showError } = useToasts();
  const effect = useEffectById(track.activeEffectId);
  return (
    <>
      <ProgressLine durationMs={track.durationMs} />
      <Tappable
        aria-label={`Now playing: ${track.title}`}
        onPress={() => navigation.navigate('NowPlaying', undefined, { pop: true })}
        style={styles.summary}
      >
        <TrackSummary track={track} coverSize={40} subtitle={effect?.name} />
      </Tappable>
      <PlayPauseButton size="small" />
      <IconButton
        icon={SkipForward}
        label="Next"
        isFilled
        onPress={() => player.skipToNext().catch(showError)}
      />
    </>
  );
}

/** Floats over the bottom of a `Screen`. */
export function MiniPlayer() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const track = useCurrentTrack();
  if (!track) {
    return null;
  }
  return (
    <View style={[styles.shadow, { bottom: Math.max(insets.bottom, MARGIN) }]}>
      <View style={styles.card}>
        <TrackControls track={track} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shadow: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    borderRadius: RADII.sheet,
    boxShadow: '0 6px 16px rgba(16, 22, 20, 0.14)',
  },
  card: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 6,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  summary: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', paddingLeft: 12 },
  progressLine: { position: 'absolute', top: 0, height: 2, backgroundColor: colors.accent },
}));
