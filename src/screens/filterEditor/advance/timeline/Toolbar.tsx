import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SegmentMarks } from '@/components/SegmentMarks';
import { IconButton } from '@/components/ui/IconButton';
import type { Segment } from '@/domain/segment';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import type { TrackTransport } from '../useTrackTransport';
import { useMirroredValue } from './useMirroredValue';
import type { ViewportControls } from './useViewport';
import { MIN_VIEWPORT_LENGTH_MS, alignViewport } from './viewport';

const ZOOM_FACTOR = 3;
const BUTTON_SIZE = 44;
const SIDE_PADDING = 4;
const WINDOW_HEIGHT = 20;
const MIN_WINDOW_WIDTH = 14;

interface ToolbarProps {
  width: number;
  durationMs: number;
  segments: Segment[];
  viewport: ViewportControls;
  transport: TrackTransport;
  /** Returns the time that zooming centres on. */
  getFocusMs(): number | null;
}

/** Play, and the one-thumb way to zoom and scroll: two buttons around an overview of the track. */
export function Toolbar({
  width,
  durationMs,
  segments,
  viewport,
  transport,
  getFocusMs,
}: ToolbarProps) {
  const styles = useStyles();
  const { current } = viewport;
  const overviewWidth = width - 3 * BUTTON_SIZE - 2 * SIDE_PADDING;
  const { canZoomIn, canZoomOut } = useMirroredValue(
    () => {
      'worklet';
      const { lengthMs } = current.get();
      return { canZoomIn: lengthMs > MIN_VIEWPORT_LENGTH_MS, canZoomOut: lengthMs < durationMs };
    },
    { canZoomIn: true, canZoomOut: false },
  );

  function centerOnTouch({ x }: { x: number }) {
    'worklet';
    const timeMs = (x / overviewWidth) * durationMs;
    current.set(alignViewport(timeMs, 0.5, current.get().lengthMs, durationMs));
  }

  const gesture = useCompetingGestures(
    usePanGesture({ activeOffsetX: [-4, 4], failOffsetY: [-12, 12], onUpdate: centerOnTouch }),
    useTapGesture({ onActivate: centerOnTouch }),
  );
  const windowStyle = useAnimatedStyle(() => {
    const { startMs, lengthMs } = current.get();
    const windowWidth = Math.max((lengthMs / durationMs) * overviewWidth, MIN_WINDOW_WIDTH);
    const scrolledFraction = startMs / Math.max(durationMs - lengthMs, 1);
    return {
      opacity: lengthMs < durationMs ? 1 : 0,
      left: scrolledFraction * (overviewWidth - windowWidth),
      width: windowWidth,
    };
  });

  return (
    <View style={styles.bar}>
      <IconButton
        icon={transport.isPlaying ? Pause : Play}
        label={transport.isPlaying ? 'Pause this track' : 'Play this track'}
        color="accentText"
        isFilled
        onPress={transport.togglePlayback}
      />
      <IconButton
        icon={ZoomOut}
        label="Zoom out"
        disabled={!canZoomOut}
        onPress={() => viewport.zoomBy(1 / ZOOM_FACTOR, getFocusMs())}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.overview}>
          <View style={styles.track}>
            <SegmentMarks segments={segments} durationMs={durationMs} height={6} />
          </View>
          <Animated.View style={[styles.window, windowStyle]} />
        </View>
      </GestureDetector>
      <IconButton
        icon={ZoomIn}
        label="Zoom in"
        disabled={!canZoomIn}
        onPress={() => viewport.zoomBy(ZOOM_FACTOR, getFocusMs())}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', paddingHorizontal: SIDE_PADDING },
  overview: { flex: 1, justifyContent: 'center' },
  track: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.placeholder },
  window: {
    position: 'absolute',
    top: (BUTTON_SIZE - WINDOW_HEIGHT) / 2,
    height: WINDOW_HEIGHT,
    borderWidth: 1.5,
    borderColor: colors.text,
    borderRadius: RADII.tag,
  },
}));
