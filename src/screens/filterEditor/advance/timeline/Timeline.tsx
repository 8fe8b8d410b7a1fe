import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/domain/errorMessages';
import type { Span, SpanEdge } from '@/domain/segment';
import type { Track } from '@/domain/track';
import { getActionColor } from '@/theme/effectColors';
import { useTheme, type Theme } from '@/theme/theme';

import type { SegmentEditor } from '../useSegmentDraft';
import type { TrackTransport } from '../useTrackTransport';
import { useWaveform } from '../useWaveform';
import { Playhead } from './Playhead';
import { Readout } from './Readout';
import { Ruler } from './Ruler';
import { Selection } from './Selection';
import { Toolbar } from './Toolbar';
import { usePlayhead } from './usePlayhead';
import { useTimelineGestures } from './useTimelineGestures';
import type { ViewportControls } from './useViewport';
import { createTimeScale } from './viewport';
import { WaveformCanvas } from './WaveformCanvas';

/** The width until the first layout. */
const INITIAL_WIDTH = 320;

interface TimelineProps {
  track: Track;
  editor: SegmentEditor;
  transport: TrackTransport;
  viewport: ViewportControls;
  onStepEdge(edge: SpanEdge, offsetMs: number): void;
}

function getSelectionColor({ draft, error }: SegmentEditor, theme: Theme): string {
  if (error) {
    return theme.colors.dangerText;
  }
  return draft?.action ? getActionColor(draft.action, theme) : theme.colors.accentText;
}

/** The waveform with its segments, the draft's selection, the playhead and the zoom controls. */
export function Timeline({ track, editor, transport, viewport, onStepEdge }: TimelineProps) {
  const { durationMs } = track;
  const { draft, otherSegments: segments } = editor;
  const { isCurrent, isPlaying } = transport;
  const { current: currentViewport } = viewport;
  const span = draft?.span ?? null;
  const color = getSelectionColor(editor, useTheme());
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const { waveform, isComplete, hasFailed, error, retryLoading } = useWaveform(track);

  const scale = useDerivedValue(() => createTimeScale(currentViewport.get(), width));
  const selection = useSharedValue<Span | null>(span);
  useEffect(() => selection.set(span), [selection, span]);
  const playheadMs = usePlayhead({
    durationMs,
    viewport,
    isCurrent,
    shouldFollow: isPlaying && !draft,
  });
  const gesture = useTimelineGestures({
    durationMs,
    viewport,
    scale,
    selection,
    edgeTimesMs: useDerivedValue(() => segments.flatMap(({ startMs, endMs }) => [startMs, endMs])),
    restingPlayheadMs: useDerivedValue(() =>
      isCurrent && !isPlaying ? Math.round(playheadMs.get()) : null,
    ),
    onSelect: editor.setSpan,
    onSeek: transport.seekTo,
  });

  return (
    <Card>
      <Readout
        durationMs={durationMs}
        isCurrent={isCurrent}
        isLoading={!isComplete && !hasFailed}
        viewport={viewport}
        selection={selection}
        selectionColor={color}
      />
      <GestureDetector gesture={gesture}>
        <View
          testID="timeline"
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
          style={styles.touchArea}
        >
          <View>
            <WaveformCanvas
              width={width}
              durationMs={durationMs}
              waveform={waveform}
              segments={segments}
              scale={scale}
              selection={selection}
              selectionColor={color}
              isSelectionSkip={Boolean(draft?.action?.isSkip && !editor.error)}
            />
            {isCurrent && <Playhead playheadMs={playheadMs} scale={scale} />}
            <Selection
              selection={selection}
              span={span}
              scale={scale}
              color={color}
              onStepEdge={onStepEdge}
            />
            <Ruler width={width} durationMs={durationMs} scale={scale} />
          </View>
        </View>
      </GestureDetector>
      <Toolbar
        transport={transport}
        width={width}
        durationMs={durationMs}
        segments={segments}
        viewport={viewport}
        getFocusMs={() => (draft ? viewport.focusMs.get() : transport.getPositionMs())}
      />
      {hasFailed && (
        <View style={styles.failure}>
          <Notice isError message={`The waveform couldn’t be drawn. ${getErrorMessage(error)}`} />
          <Button label="Try again" size="small" onPress={retryLoading} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  touchArea: { paddingTop: 12, marginBottom: -4 },
  failure: { gap: 8, padding: 14, paddingTop: 0 },
});
