import type { LucideIcon } from 'lucide-react-native';

import type { ColorRole } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';

const ICON_STYLE = { flexShrink: 0 };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      style={ICON_STYLE}
    />
  );
}
