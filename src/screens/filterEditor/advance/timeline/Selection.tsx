import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Span, SpanEdge } from '@/domain/segment';
import { formatTimecode } from '@/domain/timecode';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { getSpanExtent } from './paths';
import { convertTimeToX, WAVEFORM_HEIGHT, type TimeScale } from './viewport';

const HANDLE_WIDTH = 14;
const HANDLE_HEIGHT = 40;
const HANDLE_LABELS = { startMs: 'Start handle', endMs: 'End handle' };
const ACCESSIBILITY_STEP_MS = 1000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SelectionProps {
  selection: SharedValue<Span | null>;
  /** The selection as of the end of the last drag. */
  span: Span | null;
  scale: Readonly<SharedValue<TimeScale>>;
  color: string;
  onStepEdge(edge: SpanEdge, offsetMs: number): void;
}

function Handle({
  edge,
  selection,
  span,
  scale,
  color,
  onStepEdge,
}: SelectionProps & { edge: SpanEdge }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const timeMs = selection.get()?.[edge];
    const x = convertTimeToX(timeMs ?? 0, scale.get());
    const isVisible =
      timeMs !== undefined && x > -HANDLE_WIDTH && x < scale.get().width + HANDLE_WIDTH;
    return { opacity: isVisible ? 1 : 0, transform: [{ translateX: isVisible ? x : 0 }] };
  });
  const accessibilityProps = span && {
    accessible: true,
    accessibilityRole: 'adjustable' as const,
    'aria-label': HANDLE_LABELS[edge],
    'aria-valuetext': formatTimecode(span[edge]),
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onStepEdge(edge, (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS),
  };

  return (
    <Animated.View style={[styles.handleAnchor, positionStyle]}>
      <View {...accessibilityProps} style={[styles.handle, { backgroundColor: color }]}>
        <View style={styles.grip} />
      </View>
    </Animated.View>
  );
}

/** The outline and the two handles of the draft. The timeline's gestures take the touches. */
export function Selection(props: SelectionProps) {
  const styles = useStyles();
  const { selection, scale, color } = props;
  const outlineStyle = useAnimatedStyle(() => {
    const span = selection.get();
    const extent = span && getSpanExtent(span, scale.get());
    return extent?.isVisible
      ? { opacity: 1, left: extent.left, width: extent.width }
      : { opacity: 0, left: 0, width: 0 };
  });

  return (
    <>
      <Animated.View style={[styles.outline, { borderColor: color }, outlineStyle]} />
      <Handle {...props} edge="startMs" />
      <Handle {...props} edge="endMs" />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    position: 'absolute',
    top: 0,
    height: WAVEFORM_HEIGHT,
    borderWidth: 1.5,
    borderRadius: RADII.cover,
  },
  handleAnchor: {
    position: 'absolute',
    top: (WAVEFORM_HEIGHT - HANDLE_HEIGHT) / 2,
    left: -HANDLE_WIDTH / 2,
  },
  handle: {
    width: HANDLE_WIDTH,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: RADII.pill,
  },
  grip: { width: 2, height: 16, borderRadius: RADII.pill, backgroundColor: colors.card },
}));
