import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { clamp } from '@/domain/math';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { convertTimeToX, WAVEFORM_HEIGHT, type TimeScale } from './viewport';

const HEAD_SIZE = 8;

interface PlayheadProps {
  playheadMs: SharedValue<number>;
  scale: Readonly<SharedValue<TimeScale>>;
}

export function Playhead({ playheadMs, scale }: PlayheadProps) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const x = convertTimeToX(playheadMs.get(), scale.get());
    return { transform: [{ translateX: clamp(x, -HEAD_SIZE, scale.get().width + HEAD_SIZE) }] };
  });
  return (
    <Animated.View style={[styles.playhead, positionStyle]}>
      <View style={styles.head} />
      <View style={styles.line} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  playhead: { position: 'absolute', top: -6, left: -HEAD_SIZE / 2, alignItems: 'center' },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
  line: {
    width: 2,
    height: WAVEFORM_HEIGHT + 2,
    marginTop: -1,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
}));
