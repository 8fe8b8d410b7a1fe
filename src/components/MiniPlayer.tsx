import { useNavigation } from '@react-navigation/native';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { getSoundNames } from '@/domain/ambientMix';
import { getSound } from '@/domain/ambientSound';
import { formatCount, joinDetails } from '@/domain/format';
import type { Track } from '@/domain/track';
import { useIsMixPlaying, useLayerCount, useMixLayers } from '@/hooks/useAmbientMix';
import { usePosition } from '@/hooks/usePosition';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useCurrentTrack, useEffectById } from '@/hooks/useTrack';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { getSoundIcon } from './ambient/ambientIcons';
import { MixPlayPauseButton } from './ambient/MixPlayPauseButton';
import { MixStatus } from './ambient/MixStatus';
import { PlayPauseButton } from './PlayPauseButton';
import { TrackSummary, UNKNOWN_ARTIST } from './TrackSummary';
import { AppText } from './ui/AppText';
import { BottomFade } from './ui/BottomFade';
import { IconButton } from './ui/IconButton';
import { IconTile } from './ui/IconTile';
import { Tappable } from './ui/Tappable';

const HEIGHT = 64;
const MARGIN = 12;
const FADE_HEIGHT = 20;

function useIsVisible(): boolean {
  const isMixStopped = useStore(useStores().ambientMix, (state) => state.status === 'stopped');
  return useCurrentTrack() !== null || !isMixStopped;
}

/** Returns the padding that a list needs under its last row, above the safe area. */
export function useMiniPlayerSpace(): number {
  return useIsVisible() ? HEIGHT + MARGIN : 0;
}

function ProgressLine({ durationMs }: { durationMs: number }) {
  const styles = useStyles();
  const percent = usePosition((positionMs) => Math.round((positionMs / durationMs) * 400) / 4);
  return (
    <View style={styles.progressTrack}>
      <View style={[styles.progressLine, { width: `${percent}%` }]} />
    </View>
  );
}

function TrackControls({ track }: { track: Track }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { player } = useStores();
  const { showError } = useToasts();
  const effect = useEffectById(track.activeEffectId);
  const layerCount = useLayerCount();
  const isMixPlaying = useIsMixPlaying();
  const subtitle = joinDetails(
    effect?.name ?? track.artist ?? UNKNOWN_ARTIST,
    isMixPlaying && formatCount(layerCount, 'sound'),
  );
  return (
    <>
      <ProgressLine durationMs={track.durationMs} />
      <Tappable
        aria-label={`Now playing: ${track.title}`}
        onPress={() => navigation.navigate('NowPlaying', undefined, { pop: true })}
        style={styles.summary}
      >
        <TrackSummary track={track} coverSize={40} subtitle={subtitle} />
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

function MixControls() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { stopMix } = useStores().ambientMix.getState();
  const layers = useMixLayers();
  const title = getSoundNames(layers).join(', ');
  return (
    <>
      <Tappable
        aria-label={`Ambient mix: ${title}`}
        onPress={() => navigation.navigate('AmbientMixer', undefined, { pop: true })}
        style={[styles.summary, styles.mixSummary]}
      >
        {layers[0] && (
          <IconTile
            icon={getSoundIcon(getSound(layers[0].soundId))}
            size={40}
            backgroundColor="accentWash"
          />
        )}
        <View style={styles.mixText}>
          <AppText weight={600} numberOfLines={1}>
            {title}
          </AppText>
          <MixStatus numberOfLines={1} />
        </View>
      </Tappable>
      <MixPlayPauseButton size="small" />
      <IconButton icon={X} label="Stop mix" onPress={stopMix} />
    </>
  );
}

/** Floats over the bottom of a `Screen`. */
export function MiniPlayer() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const track = useCurrentTrack();
  const isVisible = useIsVisible();
  if (!isVisible) {
    return null;
  }
  const bottom = Math.max(insets.bottom, MARGIN);
  return (
    <>
      <BottomFade color="page" fadeHeight={FADE_HEIGHT} opaqueHeight={bottom + HEIGHT} />
      <View style={[styles.shadow, { bottom }]}>
        <View style={styles.card}>{track ? <TrackControls track={track} /> : <MixControls />}</View>
      </View>
    </>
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
  mixSummary: { alignItems: 'center', gap: 12 },
  mixText: { flex: 1 },
  // The insets keep the line out of the rounded corners.
  progressTrack: { position: 'absolute', top: 0, left: RADII.sheet, right: RADII.sheet },
  progressLine: { height: 2, borderRadius: 1, backgroundColor: colors.accent },
}));
