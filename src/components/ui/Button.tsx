import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const SIZES = {
  small: { height: 36, padding: 12, fontSize: 13 },
  medium: { height: 44, padding: 16, fontSize: 15 },
  large: { height: 52, padding: 20, fontSize: 17 },
} as const;

interface VariantColors {
  content: ColorRole;
  background?: ColorRole;
  border?: ColorRole;
}

const VARIANTS = {
  solid: { content: 'onAccent', background: 'accentFill' },
  default: { content: 'accentText', background: 'card', border: 'border' },
  neutral: { content: 'text', background: 'card', border: 'border' },
  ghost: { content: 'accentText' },
  danger: { content: 'dangerText', background: 'dangerWash' },
  dangerGhost: { content: 'dangerText' },
} satisfies Record<string, VariantColors>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  isBusy?: boolean;
  trailing?: ReactNode;
}

export function Button({
  label,
  icon,
  variant = 'default',
  size = 'medium',
  isBusy = false,
  trailing,
  style,
  onPress,
  ...tappableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { height, padding, fontSize } = SIZES[size];
  const { content, background, border }: VariantColors = VARIANTS[variant];
  const variantStyle = {
    minHeight: height,
    paddingHorizontal: padding,
    backgroundColor: background && colors[background],
    borderColor: border ? colors[border] : 'transparent',
  };

  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - height) / 2)}
      onPress={isBusy ? undefined : onPress}
      {...tappableProps}
      style={[styles.button, variantStyle, style]}
    >
      {/* The label stays in the layout while busy, so that the width does not change. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} size={fontSize + 2} color={content} />}
        <AppText
          size={fontSize}
          weight={600}
          color={content}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailing}
      </View>
      {isBusy && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: RADII.pill, borderWidth: 1 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
