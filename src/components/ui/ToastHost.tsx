import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create, useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import type { Toast } from '@/stores/toastStore';
import { createThemedStyles } from '@/theme/theme';
import { ENTER_DURATION_MS, HEADER_HEIGHT, PAGE_PADDING, RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

// A modal covers the app's own host, so each has one, and only the newest host shows the toast.
const useHostIds = create<string[]>(() => []);

function getDurationMs({ action, isError }: Toast): number {
  if (action) {
    return 5000;
  }
  return isError ? 3800 : 2400;
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss(): void }) {
  const styles = useStyles();
  const { message, isError, action } = toast;
  const visibility = useSharedValue(0);
  const appearStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (visibility.get() - 1) * 12 }],
  }));

  useEffect(() => {
    visibility.set(withTiming(1, { duration: ENTER_DURATION_MS }));
  }, [visibility]);

  return (
    <Animated.View role="status" style={[styles.toast, appearStyle]}>
      {isError && (
        <View style={styles.icon}>
          <Icon icon={CircleAlert} size={16} color="page" />
        </View>
      )}
      <AppText size={13} weight={500} color="page" numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText size={13} weight={700} color="page" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Animated.View>
  );
}

/** Toasts appear below the header, so that its title and buttons stay visible and usable. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, dismissToast } = useStore(useStores().toasts);
  const hostId = useId();
  const isNewestHost = useHostIds((hostIds) => hostIds.at(-1) === hostId);
  const isRootHost = useHostIds((hostIds) => hostIds[0] === hostId);

  useEffect(() => {
    useHostIds.setState((hostIds) => [...hostIds, hostId], true);
    return () => useHostIds.setState((hostIds) => hostIds.filter((id) => id !== hostId), true);
  }, [hostId]);

  // The root host keeps the time, so that opening or closing a modal does not restart it.
  useEffect(() => {
    if (!toast || !isRootHost) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, getDurationMs(toast));
    return () => clearTimeout(timeout);
  }, [toast, isRootHost, dismissToast]);

  return (
    <View style={[styles.host, { top: insets.top + HEADER_HEIGHT }]}>
      {toast && isNewestHost && <ToastView key={toast.id} toast={toast} onDismiss={dismissToast} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: PAGE_PADDING,
    right: PAGE_PADDING,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    // The border separates a dark toast from Now Playing, which is dark in both themes.
    borderWidth: 1,
    borderColor: colors.secondaryText,
    backgroundColor: colors.text,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.2)',
    pointerEvents: 'box-none',
  },
  icon: { pointerEvents: 'none' },
  message: { flex: 1, pointerEvents: 'none', paddingVertical: 13 },
  action: { alignSelf: 'stretch', justifyContent: 'center', marginRight: -16, paddingRight: 16 },
  actionLabel: { marginLeft: 6, textDecorationLine: 'underline' },
}));
