import Music from 'lucide-react-native/icons/music';
import { useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Track } from '@/domain/track';
import { useCoverUri } from '@/hooks/useCoverUri';
import { COVER_GRADIENTS } from '@/theme/palettes';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { Icon } from './ui/Icon';

/** Up to this size, the small copy of a cover is sharp on a 3× display. */
const MAX_SMALL_SIZE = 64;

interface CoverProps {
  track: Pick<Track, 'id' | 'coverUri'>;
  size: number;
  radius?: number;
}

function CoverPlaceholder({ trackId, size }: { trackId: string; size: number }) {
  const gradientId = useId();
  const hash = [...trackId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const [startColor, endColor] =
    COVER_GRADIENTS[hash % COVER_GRADIENTS.length] ?? COVER_GRADIENTS[0];
  return (
    <>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={size} height={size} fill={`url(#${gradientId})`} />
      </Svg>
      <View>
        <Icon icon={Music} size={Math.min(size * 0.4, 84)} color="onAccent" />
      </View>
    </>
  );
}

export function Cover({ track, size, radius = RADII.cover }: CoverProps) {
  const styles = useStyles();
  const uri = useCoverUri(track.coverUri, size > MAX_SMALL_SIZE ? 'large' : 'small');
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.frame, dimensions, { borderRadius: radius }]}>
      {uri === null ? (
        <CoverPlaceholder trackId={track.id} size={size} />
      ) : (
        <Image testID="cover-image" source={{ uri }} fadeDuration={0} style={dimensions} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
}));
