import type { LucideIcon } from 'lucide-react-native';
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PAGE_PADDING } from '@/theme/tokens';

import { Button } from './Button';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChipRowProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

/** A row of chips that spans the screen, scrolls, and keeps the selected chip in view. */
export function ChipRow<Value extends string | number | null>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipRowProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const chipLayouts = useRef(new Map<Value | undefined, LayoutRectangle>());
  const viewportWidth = useRef(0);
  const isMotionReduced = useReducedMotion();

  const centerSelection = useCallback(
    (animated: boolean) => {
      const layout = chipLayouts.current.get(selectedValue);
      if (layout && viewportWidth.current > 0) {
        const x = Math.max(0, layout.x - (viewportWidth.current - layout.width) / 2);
        scrollRef.current?.scrollTo({ x, animated });
      }
    },
    [selectedValue],
  );

  useEffect(() => centerSelection(!isMotionReduced), [centerSelection, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      onLayout={(event) => {
        viewportWidth.current = event.nativeEvent.layout.width;
        centerSelection(false);
      }}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <View
            key={String(option.value)}
            onLayout={(event) => {
              chipLayouts.current.set(option.value, event.nativeEvent.layout);
              if (isSelected) {
                centerSelection(false);
              }
            }}
            style={styles.chipSlot}
          >
            <Button
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              icon={option.icon}
              size="small"
              variant={isSelected ? 'solid' : 'neutral'}
              onPress={() => onSelect(option.value)}
              style={styles.chip}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: PAGE_PADDING },
  chipSlot: { paddingVertical: 6 },
  chip: { maxWidth: 240, paddingHorizontal: 15 },
});
