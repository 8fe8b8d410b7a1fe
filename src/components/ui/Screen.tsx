import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/theme';
import { HEADER_HEIGHT, PAGE_PADDING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

/** The page background: below the status bar, and above the keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.page, { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function ScreenHeader({ title, action }: { title: string; action?: ReactNode }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.headerSide}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          size="transport"
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText role="heading" size={17} weight={700} numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.headerSide, styles.headerEnd]}>{action}</View>
    </View>
  );
}

/** The `action` of a `ScreenHeader` on a screen that edits something. */
export function HeaderSaveButton(buttonProps: Omit<ButtonProps, 'label' | 'variant'>) {
  return <Button label="Save" variant="ghost" {...buttonProps} />;
}

interface ScreenContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Extra padding for a view that floats over the bottom, such as the mini player. */
  bottomSpace?: number;
}

/** The scrolling body of a screen, with the page padding and the bottom safe area inset. */
export function ScreenContent({ bottomSpace = 0, ...scrollProps }: ScreenContentProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + bottomSpace + PAGE_PADDING;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, { paddingBottom }, scrollProps.contentContainerStyle]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  headerSide: { flex: 1, minWidth: 48, flexDirection: 'row', alignItems: 'center' },
  headerEnd: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  content: { gap: 16, paddingHorizontal: PAGE_PADDING, paddingTop: 8 },
}));
