import type { LucideIcon } from 'lucide-react-native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import FastForward from 'lucide-react-native/icons/fast-forward';
import { StyleSheet, View } from 'react-native';

import { getEffectIcon } from '@/components/effectIcons';
import type { SegmentAction } from '@/domain/segment';
import { getActionColor, getWashColor } from '@/theme/effectColors';
import { useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

export function getActionIcon({ effectId, isSkip }: SegmentAction): LucideIcon {
  if (effectId === null) {
    return isSkip ? FastForward : CircleOff;
  }
  return getEffectIcon(effectId);
}

function Tile({ icon: Glyph, color }: { icon: LucideIcon; color: string }) {
  return (
    <View style={[styles.tile, { backgroundColor: getWashColor(color) }]}>
      <Glyph size={18} color={color} />
    </View>
  );
}

/** The icon of an effect, a skip or "None", in the colour that it has on the waveform. */
export function ActionTile(action: SegmentAction) {
  return <Tile icon={getActionIcon(action)} color={getActionColor(action, useTheme())} />;
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});
