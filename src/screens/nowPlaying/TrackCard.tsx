import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  type PanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import type { Track } from '@/domain/track';
import {
  CardSlideContext,
  showFace,
  useCardSlideState,
  useSlideGesture,
} from '@/screens/lyrics/card/cardSlide';
import { LyricsFace } from '@/screens/lyrics/card/LyricsFace';
import { RADII } from '@/theme/tokens';

import { CoverFace } from './CoverFace';

interface TrackCardProps {
  track: Track;
  /** Attached to the cover only, so that scrolling the lyrics cannot activate it. */
  dismissGesture: PanGesture;
}

export function TrackCard({ track, dismissGesture }: TrackCardProps) {
  const { slide, isOpen, areLyricsMounted } = useCardSlideState();
  const { progress, height } = slide;
  const coverGesture = useCompetingGestures(useSlideGesture(slide, 'lyrics'), dismissGesture);
  const coverStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ translateY: -progress.get() * height.get() }],
  }));
  const lyricsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height.get() }],
  }));

  return (
    <Card style={styles.card} onLayout={(event) => height.set(event.nativeEvent.layout.height)}>
      <Animated.View aria-hidden={isOpen} style={[styles.fill, isOpen && styles.inert, coverStyle]}>
        <GestureDetector gesture={coverGesture}>
          <View collapsable={false} style={[styles.fill, styles.cover]}>
            <CoverFace track={track} />
            <Tappable
              aria-label="Show lyrics"
              onPress={() => showFace(slide, 'lyrics')}
              style={styles.lyricsButton}
            >
              <Icon icon={ChevronUp} size={16} color="secondaryText" />
              <AppText size={13} weight={500} color="secondaryText">
                Lyrics
              </AppText>
            </Tappable>
          </View>
        </GestureDetector>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, !isOpen && styles.inert, lyricsStyle]}>
        <CardSlideContext value={slide}>
          {areLyricsMounted && <LyricsFace track={track} />}
        </CardSlideContext>
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: RADII.hero },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  cover: { paddingHorizontal: 20, paddingTop: 20 },
  lyricsButton: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 4,
    paddingHorizontal: 24,
  },
});
