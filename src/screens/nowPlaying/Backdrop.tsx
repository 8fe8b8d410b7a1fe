import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useCoverUri } from '@/hooks/useCoverUri';
import { BACKDROP_SCRIM_OPACITY } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';

/** The blurred cover, or soft accent glows when there is none. */
export function Backdrop({ coverFileName }: { coverFileName: string | null }) {
  const { colors } = useTheme();
  const uri = useCoverUri(coverFileName, 'small');
  return (
    <View aria-hidden style={styles.backdrop}>
      {uri !== null && <Image source={{ uri }} blurRadius={40} style={styles.image} />}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="backdropScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.4" stopColor={colors.page} stopOpacity={BACKDROP_SCRIM_OPACITY} />
            <Stop offset="0.85" stopColor={colors.page} stopOpacity={0.96} />
          </LinearGradient>
          <RadialGradient id="backdropGlow" cx="0.2" cy="0.1" r="0.75">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.32} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect
          width="100%"
          height="100%"
          fill={uri === null ? 'url(#backdropGlow)' : 'url(#backdropScrim)'}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  // Enlarged, so that the blur's transparent edge lies outside the screen.
  image: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.4 }] },
});
