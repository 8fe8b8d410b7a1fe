import { useRef } from 'react';
import type {
  LayoutChangeEvent,
  LayoutRectangle,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

const FIELD_MARGIN = 12;

/**
 * Keeps a form's focused field visible when the keyboard shrinks the scroll view, which iOS does
 * not do by itself. Each field reports the layout of a direct child of the scroll view.
 */
export function useFocusedFieldScroll<Field extends string>() {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const layouts = useRef(new Map<Field, LayoutRectangle>());
  const focusedField = useRef<Field | null>(null);

  function revealFocusedField() {
    const layout = focusedField.current && layouts.current.get(focusedField.current);
    if (!layout) {
      return;
    }
    const { offset, height } = viewport.current;
    const minOffset = layout.y + layout.height + FIELD_MARGIN - height;
    // The end of a field that does not fit takes priority, because typing continues there.
    const y = Math.max(minOffset, Math.min(offset, layout.y - FIELD_MARGIN), 0);
    if (y !== offset) {
      scrollViewRef.current?.scrollTo({ y });
    }
  }

  return {
    scrollProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        viewport.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }: LayoutChangeEvent) {
        viewport.current.height = nativeEvent.layout.height;
        revealFocusedField();
      },
    },
    setFieldLayout(field: Field, layout: LayoutRectangle) {
      layouts.current.set(field, layout);
      revealFocusedField();
    },
    setFocusedField(field: Field | null) {
      focusedField.current = field;
      revealFocusedField();
    },
  };
}
