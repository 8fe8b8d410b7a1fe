import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

const STROKE_WIDTH = 3;
/** Shown before the first bytes arrive, so that the ring never looks idle. */
const MIN_PROGRESS = 0.04;

export function ProgressRing({ size, progress }: { size: number; progress: number }) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <Svg width={size} height={size}>
      <Circle {...circle} stroke={colors.placeholder} />
      <Circle
        {...circle}
        stroke={colors.accent}
        strokeLinecap="round"
        strokeDasharray={[circumference * Math.max(progress, MIN_PROGRESS), circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
