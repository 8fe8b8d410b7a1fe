import { memo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { clamp } from '@/domain/math';
import { formatTimecode } from '@/domain/timecode';
import { createThemedStyles } from '@/theme/theme';

import { useMirroredValue } from './useMirroredValue';
import {
  convertTimeToX,
  EDGE_PADDING,
  getTickStepMs,
  MIN_TICK_SPACING,
  type TimeScale,
} from './viewport';

const TICK_WIDTH = 96;
const LABEL_MARGIN = 6;

interface RulerProps {
  width: number;
  durationMs: number;
  scale: Readonly<SharedValue<TimeScale>>;
}

function Tick({
  timeMs,
  text,
  scale,
}: {
  timeMs: number;
  text: string;
  scale: RulerProps['scale'];
}) {
  const styles = useStyles();
  const labelWidth = useSharedValue(0);
  const tickStyle = useAnimatedStyle(() => {
    const x = convertTimeToX(timeMs, scale.get());
    const edgeDistance = Math.min(x, scale.get().width - x);
    return { opacity: clamp(edgeDistance / EDGE_PADDING, 0, 1), transform: [{ translateX: x }] };
  });
  // A label near either edge shifts inwards, so that it is never cut off.
  const labelStyle = useAnimatedStyle(() => {
    const x = convertTimeToX(timeMs, scale.get());
    const inset = labelWidth.get() / 2 + LABEL_MARGIN;
    return { transform: [{ translateX: clamp(x, inset, scale.get().width - inset) - x }] };
  });
  return (
    <Animated.View style={[styles.tick, tickStyle]}>
      <View style={styles.mark} />
      <Animated.View
        onLayout={({ nativeEvent }) => labelWidth.set(nativeEvent.layout.width)}
        style={labelStyle}
      >
        <AppText size={11} color="secondaryText" isTabular maxFontSizeMultiplier={1.2}>
          {text}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

/** React chooses the ticks, with one to spare on each side; the UI thread positions them. */
export const Ruler = memo(function Ruler({ width, durationMs, scale }: RulerProps) {
  const styles = useStyles();
  const { stepMs, firstIndex } = useMirroredValue(
    () => {
      'worklet';
      const tickStepMs = getTickStepMs(scale.get());
      return {
        stepMs: tickStepMs,
        firstIndex: Math.max(0, Math.floor(scale.get().originMs / tickStepMs)),
      };
    },
    { stepMs: 0, firstIndex: 0 },
  );
  const tickCount = stepMs === 0 ? 0 : Math.ceil(width / MIN_TICK_SPACING) + 2;
  const timesMs = Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * stepMs);

  return (
    <View aria-hidden style={styles.ruler}>
      {timesMs
        .filter((timeMs) => timeMs <= durationMs)
        .map((timeMs) => (
          <Tick
            key={timeMs}
            timeMs={timeMs}
            text={formatTimecode(timeMs, stepMs < 1000 ? 1 : 0)}
            scale={scale}
          />
        ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  ruler: { height: 24, marginTop: 4 },
  tick: { position: 'absolute', left: -TICK_WIDTH / 2, width: TICK_WIDTH, alignItems: 'center' },
  mark: { width: 1, height: 4, marginBottom: 1, backgroundColor: colors.secondaryText },
}));
