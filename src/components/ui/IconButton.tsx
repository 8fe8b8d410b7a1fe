import type { LucideIcon } from 'lucide-react-native';

import type { ColorRole } from '@/theme/palettes';
import { createThemedStyles } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const SIZES = {
  small: { box: 36, icon: 18 },
  medium: { box: 44, icon: 20 },
  transport: { box: 48, icon: 26 },
  large: { box: 56, icon: 26 },
  play: { box: 66, icon: 28 },
} as const;

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  size?: keyof typeof SIZES;
  variant?: 'ghost' | 'solid' | 'outlined';
  color?: ColorRole;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  size = 'medium',
  variant = 'ghost',
  color = variant === 'solid' ? 'onAccent' : 'text',
  isFilled,
  style,
  ...tappableProps
}: IconButtonProps) {
  const styles = useStyles();
  const { box, icon: iconSize } = SIZES[size];
  return (
    <Tappable
      aria-label={label}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - box) / 2)}
      {...tappableProps}
      style={[styles.button, styles[variant], { width: box, height: box }, style]}
    >
      <Icon icon={icon} size={iconSize} color={color} isFilled={isFilled} />
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  ghost: {},
  solid: { backgroundColor: colors.accentFill },
  outlined: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
}));
