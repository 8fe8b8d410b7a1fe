import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { EffectChipRow } from '@/components/EffectChipRow';
import { TrackMenu } from '@/components/TrackMenu';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { Track } from '@/domain/track';
import { useDismissDrag } from '@/hooks/useDismissDrag';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useCurrentTrack } from '@/hooks/useTrack';
import type { ScreenProps } from '@/navigation/routes';
import { IMMERSIVE_THEME, ThemeContext } from '@/theme/theme';
import { PAGE_PADDING } from '@/theme/tokens';

import { Backdrop } from './Backdrop';
import { BalanceControl } from './BalanceControl';
import { SeekBar } from './SeekBar';
import { ShortcutRow } from './ShortcutRow';
import { TrackCard } from './TrackCard';
import { Transport } from './Transport';

/** From this window height, the gaps between the controls are larger. */
const MIN_TALL_HEIGHT = 720;

function Header({ track, onClose }: { track: Track; onClose(): void }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The menu stays about this track when playback moves on under it.
  const [menuTrack, setMenuTrack] = useState(track);
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronDown} label="Close Now Playing" size="transport" onPress={onClose} />
      <AppText role="heading" size={13} weight={600} color="secondaryText">
        Now Playing
      </AppText>
      <IconButton
        icon={Ellipsis}
        label="More"
        onPress={() => {
          setMenuTrack(track);
          setIsMenuOpen(true);
        }}
      />
      <TrackMenu track={menuTrack} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </View>
  );
}

function Controls({ track }: { track: Track }) {
  const { playerActions } = useStores();
  const { showError } = useToasts();
  const isTall = useWindowDimensions().height >= MIN_TALL_HEIGHT;
  return (
    <>
      <View style={[styles.transport, isTall && styles.tallTransport]}>
        <SeekBar track={track} />
        <Transport />
      </View>
      <EffectChipRow
        selectedId={track.activeEffectId}
        onSelect={(effectId) => playerActions.selectEffect(effectId).catch(showError)}
      />
      <View style={styles.padded}>
        <BalanceControl />
        <ShortcutRow />
      </View>
    </>
  );
}

export function NowPlayingScreen({ navigation }: ScreenProps<'NowPlaying'>) {
  const track = useCurrentTrack();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const closeScreen = useCallback(() => navigation.goBack(), [navigation]);
  // A gesture attaches to one detector, so the header and the cover each have their own.
  const { gesture: headerGesture, dragOffset: headerOffset } = useDismissDrag(closeScreen);
  const { gesture: coverGesture, dragOffset: coverOffset } = useDismissDrag(closeScreen);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: headerOffset.get() + coverOffset.get() }],
  }));
  const hasQueue = useStore(useStores().player.playback, ({ queue }) => queue.currentId !== null);

  useEffect(() => {
    if (isFocused && !hasQueue) {
      closeScreen();
    }
  }, [isFocused, hasQueue, closeScreen]);

  const safeArea = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 12) };
  return (
    <ThemeContext value={IMMERSIVE_THEME}>
      <View style={styles.page}>
        {isFocused && <StatusBar barStyle="light-content" />}
        <Backdrop coverFileName={track?.coverUri ?? null} />
        {track && (
          <Animated.View style={[styles.fill, safeArea, dragStyle]}>
            <GestureDetector gesture={headerGesture}>
              <View collapsable={false}>
                <Header track={track} onClose={closeScreen} />
              </View>
            </GestureDetector>
            <View style={[styles.fill, styles.padded]}>
              <TrackCard track={track} dismissGesture={coverGesture} />
            </View>
            <Controls track={track} />
          </Animated.View>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: IMMERSIVE_THEME.colors.page },
  fill: { flex: 1 },
  padded: { paddingHorizontal: PAGE_PADDING },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 6,
    paddingRight: 10,
  },
  transport: { gap: 4, paddingHorizontal: PAGE_PADDING, paddingBottom: 6 },
  tallTransport: { gap: 12, paddingTop: 4, paddingBottom: 12 },
});
