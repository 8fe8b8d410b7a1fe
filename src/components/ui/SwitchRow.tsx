import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/theme';
import { EXIT_DURATION_MS, RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

const KNOB_TRAVEL = 18;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A labelled switch; the whole row toggles it. The parent supplies the horizontal padding. */
export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps) {
  const styles = useStyles();
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? KNOB_TRAVEL : 0, { duration: EXIT_DURATION_MS }) },
    ],
  }));

  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText weight={500}>{label}</AppText>
        {description ? (
          <AppText size={12} color="secondaryText" numberOfLines={2}>
            {description}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.knob, knobStyle]} />
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  text: { flex: 1, gap: 2 },
  track: { width: 46, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.placeholder },
  activeTrack: { backgroundColor: colors.accent },
  knob: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)',
  },
}));
