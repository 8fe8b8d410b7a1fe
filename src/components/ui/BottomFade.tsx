import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { ColorRole } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';

interface BottomFadeProps {
  color: ColorRole;
  /** The height of the transition from transparent to `color`. */
  fadeHeight: number;
  /** The height of the opaque area under the transition. */
  opaqueHeight?: number;
}

/** Fades scrolling content into the background at the bottom of the parent view. */
export function BottomFade({ color, fadeHeight, opaqueHeight = 0 }: BottomFadeProps) {
  const gradientId = useId();
  const stopColor = useTheme().colors[color];
  const height = fadeHeight + opaqueHeight;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={stopColor} stopOpacity={0} />
            <Stop offset={fadeHeight / height} stopColor={stopColor} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
