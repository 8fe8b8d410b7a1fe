import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogContentProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** In reading order, with the main action last. */
  buttons: ButtonProps[];
}

function DialogPanel({
  title,
  message,
  children,
  buttons,
  visibility,
}: DialogContentProps & { visibility: SharedValue<number> }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const appearStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ scale: 0.96 + 0.04 * visibility.get() }],
  }));

  return (
    <View style={[styles.anchor, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <Animated.View role="alertdialog" aria-label={title} style={[styles.panel, appearStyle]}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <AppText role="heading" size={17} weight={700}>
            {title}
          </AppText>
          {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <Button key={button.label} {...button} style={styles.button} />
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

export function Dialog({
  isOpen,
  onClose,
  onClosed,
  ...content
}: DialogContentProps & OverlayProps) {
  return (
    <Overlay
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
      renderContent={(visibility) => <DialogPanel {...content} visibility={visibility} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    gap: 20,
    padding: 20,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%' },
}));
