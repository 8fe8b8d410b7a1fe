import { View } from 'react-native';

import { clamp } from '@/domain/math';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.placeholder },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
