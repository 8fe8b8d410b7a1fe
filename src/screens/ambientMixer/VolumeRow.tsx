import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { Tappable } from '@/components/ui/Tappable';
import { formatPercent } from '@/domain/format';
import { useStores } from '@/hooks/useStores';
import type { ColorRole } from '@/theme/palettes';

export const VOLUME_ROW_HEIGHT = 44;

interface VolumeRowProps {
  name: string;
  icon: LucideIcon;
  iconColor: ColorRole;
  volume: number;
  defaultVolume: number;
  onChange(volume: number): void;
  onRemove?(): void;
}

export function VolumeRow(props: VolumeRowProps) {
  const { name, icon, iconColor, volume, defaultVolume, onChange, onRemove } = props;
  const { commitVolumes } = useStores().ambientMix.getState();
  const label = `${name} volume`;

  function resetVolume() {
    onChange(defaultVolume);
    commitVolumes();
  }

  return (
    <View style={styles.row}>
      <Icon icon={icon} size={18} color={iconColor} />
      <AppText size={13} weight={600} numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <Slider
        label={label}
        valueText={formatPercent(volume)}
        value={volume}
        onChange={(newVolume) => onChange(Math.round(newVolume * 100) / 100)}
        onCommit={commitVolumes}
        style={styles.slider}
      />
      <Tappable aria-label={`Reset ${label}`} onPress={resetVolume} style={styles.value}>
        <AppText size={12} color="secondaryText" align="right" isTabular>
          {formatPercent(volume)}
        </AppText>
      </Tappable>
      <View style={styles.removeSlot}>
        {onRemove && (
          <IconButton icon={X} label={`Remove ${name}`} color="secondaryText" onPress={onRemove} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { width: 88, marginLeft: 10, marginRight: 4 },
  slider: { flex: 1 },
  value: { minWidth: 52, height: VOLUME_ROW_HEIGHT, justifyContent: 'center' },
  removeSlot: { width: 44 },
});
