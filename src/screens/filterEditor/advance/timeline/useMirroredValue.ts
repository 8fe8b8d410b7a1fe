import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Renders with the small JSON value that the worklet `getValue` computes, whenever it changes. */
export function useMirroredValue<Value>(getValue: () => Value, initialValue: Value): Value {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(getValue, (newValue, previousValue) => {
    if (JSON.stringify(newValue) !== JSON.stringify(previousValue)) {
      scheduleOnRN(setValue, newValue);
    }
  });
  return value;
}
