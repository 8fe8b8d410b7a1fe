import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import X from 'lucide-react-native/icons/x';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TrackSummary } from '@/components/TrackSummary';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useTrack } from '@/hooks/useTrack';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { getRowShift, getTargetIndex, ROW_HEIGHT, type RowDrag } from './rowDrag';

const MOVE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface QueueRowProps {
  trackId: string;
  index: number;
  rowCount: number;
  isCurrent: boolean;
  drag: SharedValue<RowDrag | null>;
}

export function QueueRow({ trackId, index, rowCount, isCurrent, drag }: QueueRowProps) {
  const styles = useStyles();
  const track = useTrack(trackId);
  const { playerActions } = useStores();
  const { showError } = useToasts();

  function moveRow(targetIndex: number) {
    playerActions
      .moveInQueue(trackId, targetIndex)
      .catch(showError)
      .finally(() => drag.set(null));
  }

  function handleMoveAction({ nativeEvent }: AccessibilityActionEvent) {
    const translation = nativeEvent.actionName === 'increment' ? ROW_HEIGHT : -ROW_HEIGHT;
    moveRow(getTargetIndex({ index, translation }, rowCount));
  }

  const gesture = usePanGesture({
    minDistance: 2,
    onUpdate: (event) => {
      drag.set({ index, translation: event.translationY });
    },
    onDeactivate: (event) => {
      const translation = event.canceled ? 0 : event.translationY;
      scheduleOnRN(moveRow, getTargetIndex({ index, translation }, rowCount));
    },
  });

  const shiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: getRowShift(index, drag.get(), rowCount) }],
  }));

  if (!track) {
    return <View style={styles.row} />;
  }
  return (
    <Animated.View style={[styles.row, isCurrent && styles.currentRow, shiftStyle]}>
      <Tappable
        aria-label={`Play ${track.title}`}
        aria-selected={isCurrent}
        onPress={() => playerActions.playQueuedTrack(trackId).catch(showError)}
        style={styles.body}
      >
        <TrackSummary
          track={track}
          coverSize={44}
          subtitle={track.isMissing ? 'File not found' : undefined}
          titleColor={isCurrent ? 'accentText' : 'text'}
        />
      </Tappable>
      <IconButton
        icon={X}
        label={`Remove ${track.title} from the queue`}
        color="secondaryText"
        onPress={() => playerActions.removeFromQueue(trackId).catch(showError)}
      />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={`Reorder ${track.title}`}
          aria-valuetext={`${index + 1} of ${rowCount}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={handleMoveAction}
          style={styles.handle}
        >
          <Icon icon={GripHorizontal} color="secondaryText" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  currentRow: { backgroundColor: colors.inset },
  body: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', paddingLeft: 8 },
  handle: { width: 44, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
