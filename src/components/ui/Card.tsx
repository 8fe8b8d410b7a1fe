import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { AppText } from './AppText';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

interface SectionProps {
  label: string;
  /** Shown at the end of the label's row. */
  action?: ReactNode;
  children: ReactNode;
  style?: ViewProps['style'];
}

/** A group of content under a small capitalized label. */
export function Section({ label, action, children, style }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.labelRow}>
        <AppText role="heading" size={11} weight={700} color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  section: { gap: 8 },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  label: { flexShrink: 1, letterSpacing: 0.6, textTransform: 'uppercase' },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
