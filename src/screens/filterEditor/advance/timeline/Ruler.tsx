import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { formatTimecode } from '@/domain/timecode';
import { createThemedStyles } from '@/theme/theme';

import { useMirroredValue } from './useMirroredValue';
import { convertTimeToX, getTickStepMs, MIN_TICK_SPACING, type TimeScale } from './viewport';

const LABEL_WIDTH = 96;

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
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertTimeToX(timeMs, scale.get()) }],
  }));
  return (
    <Animated.View style={[styles.tick, positionStyle]}>
      <View style={styles.mark} />
      <AppText size={11} color="secondaryText" isTabular maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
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
  tick: { position: 'absolute', left: -LABEL_WIDTH / 2, width: LABEL_WIDTH, alignItems: 'center' },
  mark: { width: 1, height: 4, marginBottom: 1, backgroundColor: colors.secondaryText },
}));
