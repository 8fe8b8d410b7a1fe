import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  message: string;
  isError?: boolean;
  icon?: LucideIcon;
}

/** An inline hint or error that stays for as long as it applies. */
export function Notice({ message, isError = false, icon }: NoticeProps) {
  const styles = useStyles();
  const color = isError ? 'dangerText' : 'secondaryText';
  return (
    <View accessible role="alert" style={[styles.notice, isError && styles.errorNotice]}>
      <Icon icon={icon ?? (isError ? CircleAlert : Info)} size={16} color={color} />
      <AppText size={13} weight={500} color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.inset,
  },
  errorNotice: { backgroundColor: colors.dangerWash },
  message: { flex: 1 },
}));
