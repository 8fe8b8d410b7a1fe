import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { createThemedStyles } from '@/theme/theme';

const MIN_SCALE = 0.25;
/** The durations differ, so that the bars do not move in step. */
const BARS = [
  { restScale: 0.5, duration: 430 },
  { restScale: 1, duration: 340 },
  { restScale: 0.7, duration: 520 },
  { restScale: 0.35, duration: 380 },
];

interface BarProps {
  restScale: number;
  duration: number;
  isAnimated: boolean;
}

function Bar({ restScale, duration, isAnimated }: BarProps) {
  const styles = useStyles();
  const scale = useSharedValue(restScale);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    if (!isAnimated) {
      scale.set(restScale);
      return undefined;
    }
    const cycle = withSequence(
      withTiming(1, { duration }),
      withTiming(MIN_SCALE, { duration }),
      withTiming(restScale, { duration: duration / 2 }),
    );
    scale.set(withRepeat(cycle, -1));
    return () => cancelAnimation(scale);
  }, [isAnimated, restScale, duration, scale]);

  return <Animated.View style={[styles.bar, scaleStyle]} />;
}

/** Marks the current track with bars that move while it plays. */
export function PlayingIndicator() {
  const styles = useStyles();
  const isPlaying = useStore(useStores().player.playback, (state) => state.isPlaying);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isAnimated = isPlaying && isFocused && !isMotionReduced;
  return (
    <View aria-hidden style={styles.row}>
      {BARS.map((bar) => (
        <Bar key={bar.duration} {...bar} isAnimated={isAnimated} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 2 },
  bar: { width: 2.5, height: 15, borderRadius: 2, backgroundColor: colors.accentText },
}));
