import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMiniPlayerSpace } from '@/components/MiniPlayer';
import { TrackCardButton } from '@/components/TrackCardButton';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { AppError } from '@/domain/errors';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import { describePlayLength, getPlayLengthMs } from '@/domain/playLength';
import { findFreeSpan, type Segment } from '@/domain/segment';
import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { PAGE_PADDING } from '@/theme/tokens';

import { usePreview } from '../usePreview';
import { createEdgeActions } from './createEdgeActions';
import { DraftDock } from './DraftDock';
import { NoSegments, SegmentRow } from './SegmentRow';
import { TimeControls } from './TimeControls';
import { Timeline } from './timeline/Timeline';
import { useViewport } from './timeline/useViewport';
import { useDraftSettings } from './useDraftSettings';
import type { SegmentEditor } from './useSegmentDraft';
import { useTrackTransport } from './useTrackTransport';

/** A new segment starts at the playhead's time as the readout shows it. */
const START_STEP_MS = 100;

interface ArrangementProps {
  track: Track;
  editor: SegmentEditor;
  onChangeTrack(): void;
}

/** One track's waveform, over either its segments or the controls of the open draft. */
export function Arrangement({ track, editor, onChangeTrack }: ArrangementProps) {
  const { durationMs } = track;
  const { draft, otherSegments, editSegment } = editor;
  const { saveSegment, deleteSegment } = useStores().segments.getState();
  const { showToast, showError } = useToasts();
  const transport = useTrackTransport(track);
  const viewport = useViewport(durationMs);
  const { revealSpan, restoreViewport } = viewport;
  const edgeActions = createEdgeActions(editor, viewport, durationMs);
  const listRef = useRef<FlashListRef<Segment>>(null);
  const timelineOffset = useRef(0);
  /** The scroll offset at which a segment's row was opened. */
  const returnOffset = useRef<number | null>(null);
  const miniPlayerSpace = useSafeAreaInsets().bottom + useMiniPlayerSpace();
  const settings = useDraftSettings(track, editor);
  const isEditing = draft !== null;
  usePreview(isEditing ? settings : null, track.id);

  useEffect(() => {
    if (!isEditing) {
      restoreViewport();
    }
    const frameId = requestAnimationFrame(() => {
      if (isEditing) {
        // On a small screen, this scrolls the time controls into view.
        listRef.current?.scrollToOffset({ offset: timelineOffset.current, animated: true });
      } else if (returnOffset.current !== null) {
        listRef.current?.scrollToOffset({ offset: returnOffset.current, animated: false });
        returnOffset.current = null;
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isEditing, restoreViewport]);

  function addSegment() {
    const startMs = Math.floor(transport.getPositionMs() / START_STEP_MS) * START_STEP_MS;
    const span = findFreeSpan(otherSegments, durationMs, startMs);
    if (otherSegments.length >= MAX_SEGMENT_COUNT) {
      showError(new AppError('TOO_MANY_SEGMENTS', `Track ${track.id} is at the segment limit`));
    } else if (span) {
      editor.setSpan(span);
      revealSpan(span);
    } else {
      showToast('Segments cover the whole track. Shorten or delete one first.');
    }
  }

  const openSegment = useCallback(
    (segment: Segment) => {
      returnOffset.current = listRef.current?.getAbsoluteLastScrollOffset() ?? null;
      editSegment(segment);
      revealSpan(segment);
    },
    [editSegment, revealSpan],
  );

  const deleteWithUndo = useCallback(
    (segment: Segment) => {
      const restoreSegment = () => saveSegment(segment, durationMs).catch(showError);
      deleteSegment(segment).then(
        () => showToast('Segment deleted', { label: 'Undo', onPress: restoreSegment }),
        showError,
      );
    },
    [deleteSegment, saveSegment, durationMs, showError, showToast],
  );

  const header = (
    <View style={styles.header}>
      <Section label="Apply to">
        <TrackCardButton
          aria-label={`Apply to: ${track.title}`}
          track={track}
          subtitle={describePlayLength(durationMs, getPlayLengthMs(durationMs, settings))}
          onPress={onChangeTrack}
        />
      </Section>
      <View onLayout={({ nativeEvent }) => (timelineOffset.current = nativeEvent.layout.y)}>
        <Timeline
          track={track}
          editor={editor}
          transport={transport}
          viewport={viewport}
          onStepEdge={edgeActions.onStepEdge}
        />
      </View>
      {draft ? (
        <TimeControls span={draft.span} transport={transport} {...edgeActions} />
      ) : (
        <Section
          label="Segments"
          action={<Button label="Add segment" icon={Plus} size="small" onPress={addSegment} />}
        >
          {otherSegments.length === 0 && <NoSegments />}
        </Section>
      )}
    </View>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={isEditing ? [] : otherSegments}
        keyExtractor={(segment) => segment.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: PAGE_PADDING,
          paddingBottom: isEditing ? 4 : miniPlayerSpace + PAGE_PADDING,
        }}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <SegmentRow
            segment={item}
            isFirst={index === 0}
            isLast={index === otherSegments.length - 1}
            onEdit={openSegment}
            onDelete={deleteWithUndo}
          />
        )}
      />
      {draft && (
        <DraftDock draft={draft} editor={editor} durationMs={durationMs} transport={transport} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingVertical: 8 },
});
