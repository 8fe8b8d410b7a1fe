import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isError?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the space of content that is absent, or that failed to load. */
export function EmptyState({ icon, title, message, isError = false, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View style={[styles.halo, isError && styles.errorHalo]}>
        <IconTile
          icon={icon}
          size={56}
          isRound
          color={isError ? 'dangerText' : 'accentText'}
          backgroundColor="card"
        />
      </View>
      <AppText role="heading" size={17} weight={700} align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  halo: { padding: 10, borderRadius: RADII.pill, backgroundColor: colors.accentWash },
  errorHalo: { backgroundColor: colors.dangerWash },
  title: { marginTop: 12 },
  message: { maxWidth: 300, marginTop: 6 },
  actions: { marginTop: 20, gap: 8 },
}));
