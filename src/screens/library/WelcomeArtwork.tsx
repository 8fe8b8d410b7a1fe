import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getEffectIcon } from '@/components/effectIcons';
import { IconTile } from '@/components/ui/IconTile';
import { COVER_GRADIENTS } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

const WIDTH = 300;
const HEIGHT = 220;
const CENTER_X = WIDTH / 2;
const CENTER_Y = HEIGHT / 2;

/** From back to front. */
const COVERS = [
  { gradient: COVER_GRADIENTS[2], size: 108, offsetX: -62, rotation: -12 },
  { gradient: COVER_GRADIENTS[1], size: 108, offsetX: 62, rotation: 12 },
  { gradient: COVER_GRADIENTS[0], size: 140, offsetX: 0, rotation: 0 },
];

const BAR_HEIGHTS = [14, 32, 58, 40, 76, 50, 28, 42, 16];
const BAR_WIDTH = 6;
const BAR_SPACING = 11;
const FIRST_BAR_X = CENTER_X - ((BAR_HEIGHTS.length - 1) * BAR_SPACING + BAR_WIDTH) / 2;

const EFFECT_BADGES = [
  { effectId: 'underwater', position: { left: 36, top: 18 } },
  { effectId: 'nightcore', position: { right: 58, top: 10 } },
  { effectId: '8d', position: { right: 26, bottom: 22 } },
];

/** A fan of covers with a waveform, surrounded by effects. */
export function WelcomeArtwork() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          {COVERS.map(({ gradient: [startColor, endColor] }, index) => (
            <LinearGradient key={index} id={`welcomeCover${index}`} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          ))}
        </Defs>
        <Circle cx={CENTER_X} cy={CENTER_Y} r={CENTER_Y} fill={colors.accentWash} />
        {COVERS.map(({ size, offsetX, rotation }, index) => (
          <Rect
            key={index}
            x={-size / 2}
            y={-size / 2}
            width={size}
            height={size}
            rx={size * 0.17}
            fill={`url(#welcomeCover${index})`}
            stroke={colors.page}
            strokeWidth={3}
            transform={`translate(${CENTER_X + offsetX} ${CENTER_Y}) rotate(${rotation})`}
          />
        ))}
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={FIRST_BAR_X + index * BAR_SPACING}
            y={CENTER_Y - height / 2}
            width={BAR_WIDTH}
            height={height}
            rx={BAR_WIDTH / 2}
            fill={colors.onAccent}
          />
        ))}
      </Svg>
      {EFFECT_BADGES.map(({ effectId, position }) => (
        <View key={effectId} style={[styles.badge, position]}>
          <IconTile icon={getEffectIcon(effectId)} size={40} backgroundColor="raised" isRound />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    borderRadius: RADII.pill,
    boxShadow: '0 4px 12px rgba(16, 22, 20, 0.16)',
  },
});
