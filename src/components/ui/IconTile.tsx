import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorRole } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  backgroundColor?: ColorRole;
  isRound?: boolean;
}

/** An icon on a small background, as rows, menus and empty states show it. */
export function IconTile({
  icon,
  size = 32,
  color = 'accentText',
  backgroundColor = 'inset',
  isRound = false,
}: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? RADII.pill : RADII.field,
        backgroundColor: colors[backgroundColor],
      }}
    >
      <Icon icon={icon} size={Math.max(17, Math.round(size * 0.46))} color={color} />
    </View>
  );
}
