import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsScreenCovered } from '@/hooks/useIsScreenCovered';
import { DARK_THEME, IMMERSIVE_THEME, ThemeContext, useTheme } from '@/theme/theme';
import { ENTER_DURATION_MS, EXIT_DURATION_MS } from '@/theme/tokens';

import { ToastHost } from './ToastHost';
import { useModalSlot } from './useModalSlot';

export interface OverlayProps {
  isOpen: boolean;
  /** The user asked to close it: by the scrim, the back button or a drag. */
  onClose(): void;
  /** The overlay is gone. iOS can present another modal only from here on. */
  onClosed?(): void;
}

interface OverlayContentProps extends OverlayProps {
  /** `visibility` runs from 0 to 1 while entering, and back while leaving. */
  renderContent(visibility: SharedValue<number>): ReactNode;
}

/**
 * The modal layer under sheets and dialogs. It stays mounted until it has animated out. An overlay
 * waits for an earlier one to close, so one must not be nested in another.
 */
export function Overlay({ isOpen, onClose, onClosed, renderContent }: OverlayContentProps) {
  const screenTheme = useTheme();
  const theme = screenTheme === IMMERSIVE_THEME ? DARK_THEME : screenTheme;
  const visibility = useSharedValue(0);
  const [phase, setPhase] = useState<'closed' | 'open' | 'dismissing'>('closed');
  const hasSlot = useModalSlot(phase !== 'closed');
  // iOS does not present the modal of a covered screen, which would hold the slot unseen.
  const isScreenCovered = useIsScreenCovered();
  if (isOpen && phase === 'closed' && !isScreenCovered) {
    setPhase('open');
  }

  function finishClosing() {
    setPhase('closed');
    if (!isOpen) {
      onClosed?.();
    }
  }

  // iOS dismisses asynchronously, and is the only platform that calls `onDismiss`.
  const dismissModal = useEffectEvent(() =>
    hasSlot && Platform.OS === 'ios' ? setPhase('dismissing') : finishClosing(),
  );

  const isShown = isOpen && hasSlot;
  useEffect(() => {
    const duration = isShown ? ENTER_DURATION_MS : EXIT_DURATION_MS;
    visibility.set(withTiming(isShown ? 1 : 0, { duration }));
  }, [isShown, visibility]);

  useEffect(() => {
    if (isOpen || phase !== 'open') {
      return undefined;
    }
    const timeout = setTimeout(() => dismissModal(), EXIT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isOpen, phase]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));

  if (!hasSlot) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={phase === 'open'}
      onRequestClose={onClose}
      onDismiss={finishClosing}
    >
      <ThemeContext value={theme}>
        <GestureHandlerRootView style={styles.fill}>
          <Animated.View
            style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.scrim }, scrimStyle]}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={[styles.fill, !isOpen && styles.leaving]}>
              <Pressable
                role="button"
                aria-label="Dismiss"
                onPress={onClose}
                style={StyleSheet.absoluteFill}
              />
              {renderContent(visibility)}
            </View>
          </KeyboardAvoidingView>
          <ToastHost />
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  leaving: { pointerEvents: 'none' },
});
