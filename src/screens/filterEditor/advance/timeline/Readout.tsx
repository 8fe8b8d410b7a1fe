import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { describeSpan, type Span } from '@/domain/segment';
import { formatTimecode } from '@/domain/timecode';
import { usePosition } from '@/hooks/usePosition';

import { useMirroredValue } from './useMirroredValue';
import type { ViewportControls } from './useViewport';
import { EDGE_PADDING } from './viewport';

function PlayheadTime() {
  const tenths = usePosition((positionMs) => Math.floor(positionMs / 100));
  return (
    <AppText testID="playhead-time" size={13} weight={600} isTabular>
      {formatTimecode(tenths * 100)}
    </AppText>
  );
}

interface ReadoutProps {
  durationMs: number;
  isCurrent: boolean;
  isLoading: boolean;
  viewport: ViewportControls;
  selection: SharedValue<Span | null>;
  selectionColor: string;
}

/** The playhead's time, beside the times under the finger or else a hint. */
export function Readout({
  durationMs,
  isCurrent,
  isLoading,
  viewport,
  selection,
  selectionColor,
}: ReadoutProps) {
  const { current } = viewport;
  const { span, isZoomed } = useMirroredValue(
    () => {
      'worklet';
      return { span: selection.get(), isZoomed: current.get().lengthMs < durationMs };
    },
    { span: null, isZoomed: false },
  );
  const gestureHint = isZoomed ? 'Hold, then drag to mark' : 'Drag to mark · tap to seek';
  const hint = isLoading ? 'Drawing the waveform…' : gestureHint;
  const hasSpan = span !== null && span.endMs >= span.startMs;

  return (
    <View style={styles.row}>
      {isCurrent && <PlayheadTime />}
      <AppText
        size={12}
        weight={hasSpan ? 600 : 400}
        color="secondaryText"
        align="right"
        isTabular={hasSpan}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.detail, hasSpan && { color: selectionColor }]}
      >
        {hasSpan ? describeSpan(span) : hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 10,
    paddingHorizontal: EDGE_PADDING - 2,
  },
  detail: { flex: 1 },
});
