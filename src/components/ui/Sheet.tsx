import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDismissDrag } from '@/hooks/useDismissDrag';
import { createThemedStyles } from '@/theme/theme';
import { PAGE_PADDING, RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Overlay, type OverlayProps } from './Overlay';

const MAX_HEIGHT_FRACTION = 0.78;

interface SheetContentProps {
  title?: string;
  /** Shown beside the title, or instead of it. It is part of the area that drags the sheet. */
  header?: ReactNode;
  /** Takes the maximum height, which a virtualized list needs. */
  isTall?: boolean;
  /** Spans the full width. Content that may overflow needs its own ScrollView. */
  children: ReactNode;
}

function SheetPanel({
  title,
  header,
  isTall,
  children,
  visibility,
  onClose,
}: SheetContentProps & { visibility: SharedValue<number>; onClose(): void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const { gesture, dragOffset } = useDismissDrag(onClose);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - visibility.get()) * maxHeight + dragOffset.get() }],
  }));

  return (
    <View style={[styles.anchor, { paddingTop: insets.top }]}>
      <Animated.View
        aria-label={title}
        style={[
          styles.panel,
          { maxHeight, paddingBottom: insets.bottom + 8 },
          isTall && { height: maxHeight },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              {title !== undefined && (
                <AppText role="heading" size={17} weight={700} style={styles.title}>
                  {title}
                </AppText>
              )}
              {header}
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

export function Sheet({ isOpen, onClose, onClosed, ...content }: SheetContentProps & OverlayProps) {
  return (
    <Overlay
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
      renderContent={(visibility) => (
        <SheetPanel {...content} visibility={visibility} onClose={onClose} />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.placeholder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 12,
  },
  title: { flex: 1 },
}));
