import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorRole } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import {
  FONT_FAMILIES,
  LINE_HEIGHTS,
  MAX_FONT_SCALE,
  type FontSize,
  type FontWeight,
} from '@/theme/tokens';

export interface AppTextProps extends TextProps {
  size?: FontSize;
  weight?: FontWeight;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
  /** Gives digits one width, for times and values that change. */
  isTabular?: boolean;
}

export function AppText({
  size = 15,
  weight = 400,
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight],
    fontSize: size,
    lineHeight: LINE_HEIGHTS[size],
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    textAlign: align,
  };
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} style={[textStyle, style]} />;
}
