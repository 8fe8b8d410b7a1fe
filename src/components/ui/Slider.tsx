import NativeSlider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { clamp } from '@/domain/math';
import { createThemedStyles } from '@/theme/theme';
import { DISABLED_OPACITY, RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

const TOUCH_HEIGHT = 44;
const TRACK_HEIGHT = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps {
  label: string;
  /** The value as the user reads it, with its unit. */
  valueText: string;
  value: number;
  min?: number;
  max?: number;
  step?: number;
  /** The change per increment or decrement action; a twentieth of the range by default. */
  accessibilityStep?: number;
  /** The value from which the track is filled; `min` by default. */
  origin?: number;
  thumbSize?: number;
  disabled?: boolean;
  /** Called while dragging. The thumb follows `value`, so the parent may snap it. */
  onChange(value: number): void;
  /** Called once on release. */
  onCommit?(value: number): void;
  /** Drawn over the track and under the thumb, in a box as wide as the track. */
  trackOverlay?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The platform's slider takes the touches, invisibly; the look is drawn here, alike everywhere. */
export function Slider({
  label,
  valueText,
  value,
  min = 0,
  max = 1,
  step = (max - min) / 100,
  accessibilityStep = (max - min) / 20,
  origin = min,
  thumbSize = 20,
  disabled = false,
  onChange,
  onCommit,
  trackOverlay,
  style,
}: SliderProps) {
  const styles = useStyles();
  // Held while dragging, so that a snapped `value` does not pull the native slider back.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const getPercent = (point: number) => clamp(((point - min) / (max - min || 1)) * 100, 0, 100);
  const valuePercent = getPercent(value);
  const originPercent = getPercent(origin);

  function commitValue(newValue: number) {
    setDragStartValue(null);
    onChange(newValue);
    onCommit?.(newValue);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    commitValue(clamp(value + direction * accessibilityStep, min, max));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={disabled}
      accessibilityActions={disabled ? undefined : ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.container, disabled && styles.disabled, style]}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            {
              left: `${Math.min(valuePercent, originPercent)}%`,
              width: `${Math.abs(valuePercent - originPercent)}%`,
            },
          ]}
        />
        {trackOverlay}
      </View>
      <View style={[styles.thumbLane, { right: thumbSize }]}>
        <View
          style={[
            styles.thumb,
            { left: `${valuePercent}%`, width: thumbSize, height: thumbSize },
            dragStartValue !== null && styles.draggedThumb,
          ]}
        />
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <NativeSlider
          tapToSeek
          value={dragStartValue ?? value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          disabled={disabled}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          onSlidingStart={() => setDragStartValue(value)}
          onValueChange={onChange}
          onSlidingComplete={commitValue}
          style={styles.input}
        />
      </View>
    </View>
  );
}

/** A slider under its label and value. Tapping the value resets it. */
export function LabelledSlider({ onReset, ...sliderProps }: SliderProps & { onReset(): void }) {
  const styles = useStyles();
  const { label, valueText, disabled } = sliderProps;
  return (
    <View>
      <View style={styles.labelRow}>
        <AppText weight={500} style={styles.label}>
          {label}
        </AppText>
        <Tappable
          aria-label={`Reset ${label}`}
          disabled={disabled}
          hitSlop={14}
          onPress={onReset}
          style={styles.value}
        >
          <AppText size={13} weight={600} color="accentText" isTabular>
            {valueText}
          </AppText>
        </Tappable>
      </View>
      <Slider {...sliderProps} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { height: TOUCH_HEIGHT, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: { height: TRACK_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.placeholder },
  fill: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  thumbLane: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },
  thumb: {
    borderRadius: RADII.pill,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
  draggedThumb: { transform: [{ scale: 1.2 }] },
  input: { height: TOUCH_HEIGHT },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: -4 },
  label: { flex: 1 },
  value: { minWidth: 20, alignItems: 'flex-end' },
}));
