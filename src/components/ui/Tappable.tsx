import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/theme';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme/tokens';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Rows are washed with the accent while pressed; other controls fade. */
  feedback?: 'fade' | 'wash';
}

/** The base of every control: a button role, with the app's pressed and disabled looks. */
export function Tappable({ style, feedback = 'fade', disabled, ...pressableProps }: TappableProps) {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'wash' ? { backgroundColor: colors.accentWash } : { opacity: PRESSED_OPACITY };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
