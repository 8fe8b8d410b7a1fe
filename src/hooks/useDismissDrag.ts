import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ENTER_DURATION_MS } from '@/theme/tokens';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

/** A downward drag that follows the finger, and dismisses when it is long or fast enough. */
export function useDismissDrag(onDismiss: () => void) {
  const dragOffset = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetY: 10,
    failOffsetX: [-20, 20],
    onUpdate: (event) => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      const isDismissed =
        !event.canceled &&
        (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY);
      // It returns in either case, since `onDismiss` may ask first and be refused.
      const duration = isDismissed ? 3 * ENTER_DURATION_MS : ENTER_DURATION_MS;
      dragOffset.set(withTiming(0, { duration }));
      if (isDismissed) {
        scheduleOnRN(onDismiss);
      }
    },
  });
  return { gesture, dragOffset };
}
