import Shuffle from 'lucide-react-native/icons/shuffle';
import { createContext, useContext, useState } from 'react';
import { FlatList, type CellRendererProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { formatCount } from '@/domain/format';
import type { Queue } from '@/domain/queue';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

import { QueueRow } from './QueueRow';
import { ROW_HEIGHT, type RowDrag } from './rowDrag';

/** Rows shown above the current track when the sheet opens. A short queue starts at its top. */
const LEADING_ROW_COUNT = 2;
const SHORT_QUEUE_LENGTH = 8;

const DragContext = createContext<SharedValue<RowDrag | null> | null>(null);

/** Raises the dragged row over its neighbours; only the list's own cells are siblings. */
function QueueCell({ index, style, onLayout, children }: CellRendererProps<string>) {
  const drag = useContext(DragContext);
  const layerStyle = useAnimatedStyle(() => ({ zIndex: drag?.get()?.index === index ? 1 : 0 }));
  return (
    <Animated.View onLayout={onLayout} style={[style, layerStyle]}>
      {children}
    </Animated.View>
  );
}

function getInitialIndex({ trackIds, currentId }: Queue): number {
  const currentIndex = trackIds.findIndex((id) => id === currentId);
  const lastUsefulIndex = trackIds.length - SHORT_QUEUE_LENGTH;
  return Math.max(0, Math.min(currentIndex - LEADING_ROW_COUNT, lastUsefulIndex));
}

function QueueList({ queue }: { queue: Queue }) {
  const drag = useSharedValue<RowDrag | null>(null);
  const [initialIndex] = useState(() => getInitialIndex(queue));
  return (
    <DragContext value={drag}>
      <FlatList
        data={queue.trackIds}
        extraData={queue.currentId}
        keyExtractor={(trackId) => trackId}
        initialScrollIndex={initialIndex}
        windowSize={5}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
        CellRendererComponent={QueueCell}
        renderItem={({ item, index }) => (
          <QueueRow
            trackId={item}
            index={index}
            rowCount={queue.trackIds.length}
            isCurrent={item === queue.currentId}
            drag={drag}
          />
        )}
      />
    </DragContext>
  );
}

export function QueueSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { player, playerActions } = useStores();
  const { showError } = useToasts();
  const queue = useStore(player.playback, (state) => state.queue);
  const isShuffled = queue.unshuffledIds !== null;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isTall={queue.trackIds.length > SHORT_QUEUE_LENGTH}
      title={`Queue · ${formatCount(queue.trackIds.length, 'track')}`}
      header={
        <Button
          role="switch"
          aria-checked={isShuffled}
          label="Shuffle"
          icon={Shuffle}
          size="small"
          variant={isShuffled ? 'solid' : 'neutral'}
          onPress={() => playerActions.toggleShuffle().catch(showError)}
        />
      }
    >
      <QueueList queue={queue} />
    </Sheet>
  );
}
