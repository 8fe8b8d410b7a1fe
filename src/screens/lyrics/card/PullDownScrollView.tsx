import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, ScrollView } from 'react-native-gesture-handler';

import { useCardSlide, useSlideGesture } from './cardSlide';

/** A scroll view that, pulled down from its top, slides the card back to the cover. */
export function PullDownScrollView({ onScroll, ...props }: ComponentProps<typeof ScrollView>) {
  const [isAtTop, setIsAtTop] = useState(true);
  const gesture = useSlideGesture(useCardSlide(), 'cover', isAtTop);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <ScrollView
          scrollEventThrottle={16}
          {...props}
          bounces={false}
          overScrollMode="never"
          showsVerticalScrollIndicator={false}
          simultaneousWith={gesture}
          onScroll={(event) => {
            setIsAtTop(event.nativeEvent.contentOffset.y < 1);
            onScroll?.(event);
          }}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
