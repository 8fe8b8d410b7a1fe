import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useMemo, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { clamp } from '@/domain/math';

import { PullDownScrollView } from './PullDownScrollView';

/** A row is transparent when half of it is outside the viewport, but a very tall one only later. */
const MAX_HIDDEN_FRACTION = 0.35;

interface Viewport {
  scrollOffset: SharedValue<number>;
  paddingTop: number;
  height: number;
  fadeHeight: number;
}

const ViewportContext = createContext<Viewport | null>(null);

interface FadingCellProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  ref: Ref<View>;
  style: { top: number };
}

// Rows fade one by one: the card is translucent, so a gradient over its edges would show.
function FadingCell({ ref, style, onLayout, children }: FadingCellProps) {
  const viewport = useContext(ViewportContext);
  const rowHeight = useSharedValue(0);
  const { top } = style;
  const fadeStyle = useAnimatedStyle(() => {
    if (!viewport) {
      return {};
    }
    const rowTop = viewport.paddingTop + top - viewport.scrollOffset.get();
    const edgeDistance = Math.min(rowTop + rowHeight.get(), viewport.height - rowTop);
    const hiddenHeight = Math.min(rowHeight.get() / 2, viewport.height * MAX_HIDDEN_FRACTION);
    return { opacity: clamp((edgeDistance - hiddenHeight) / viewport.fadeHeight, 0, 1) };
  });

  return (
    <Animated.View
      ref={ref}
      style={[style, fadeStyle]}
      onLayout={(event) => {
        rowHeight.set(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
    >
      {children}
    </Animated.View>
  );
}

interface FadingListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  height: number;
  fadeHeight: number;
  paddingTop: number;
  paddingBottom: number;
}

/** The Lyrics card's virtualized list, whose rows fade out towards its top and bottom. */
export function FadingList<Item>({
  height,
  fadeHeight,
  paddingTop,
  paddingBottom,
  onScroll,
  ...listProps
}: FadingListProps<Item>) {
  const scrollOffset = useSharedValue(0);
  const viewport = useMemo(
    () => ({ scrollOffset, paddingTop, height, fadeHeight }),
    [scrollOffset, paddingTop, height, fadeHeight],
  );
  return (
    <ViewportContext value={viewport}>
      <FlashList
        {...listProps}
        CellRendererComponent={FadingCell}
        renderScrollComponent={PullDownScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop, paddingBottom }}
        onScroll={(event) => {
          scrollOffset.set(event.nativeEvent.contentOffset.y);
          onScroll?.(event);
        }}
      />
    </ViewportContext>
  );
}
