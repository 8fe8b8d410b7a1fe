import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SegmentMarks } from '@/components/SegmentMarks';
import { AppText } from '@/components/ui/AppText';
import { Slider } from '@/components/ui/Slider';
import { formatCount, formatDuration, formatSpeed, joinDetails } from '@/domain/format';
import { findSpanAt, getSegmentName, type Segment } from '@/domain/segment';
import type { Track } from '@/domain/track';
import { usePosition } from '@/hooks/usePosition';
import { useSegments } from '@/hooks/useSegments';
import { useStores } from '@/hooks/useStores';
import { getActionColor } from '@/theme/effectColors';
import { useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

const STEP_COUNT = 1000;
const ACCESSIBILITY_STEP_MS = 10_000;
const THUMB_SIZE = 14;
const MARK_HEIGHT = 3;

/** Names the segment that replaces the track's effect at the shown position. */
function SegmentBadge({ segment }: { segment: Segment }) {
  const theme = useTheme();
  const name = useStore(useStores().effects, ({ effects }) => getSegmentName(segment, effects));
  const color = getActionColor(segment, theme);
  const endText = `until ${formatDuration(segment.endMs)}`;
  return (
    <View accessible aria-label={`Segment: ${name} ${endText}`} style={styles.badge}>
      <View style={[styles.badgeDot, { backgroundColor: color }]} />
      <AppText size={12} weight={600} numberOfLines={1} style={styles.badgeName}>
        {name}
      </AppText>
      <AppText size={12} color="secondaryText" isTabular>
        {endText}
      </AppText>
    </View>
  );
}

export function SeekBar({ track }: { track: Track }) {
  const { player } = useStores();
  const playedMs = usePosition((positionMs) => positionMs);
  const speed = useStore(player.playback, (state) => state.settings?.effect.speed ?? 1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const positionMs = draggedMs ?? playedMs;
  const segments = useSegments(track.id);
  const currentSegment = findSpanAt(segments, positionMs);

  return (
    <View>
      <Slider
        label="Position"
        valueText={joinDetails(
          `${formatDuration(positionMs)} of ${formatDuration(track.durationMs)}`,
          segments.length > 0 && formatCount(segments.length, 'segment'),
        )}
        value={positionMs}
        max={track.durationMs}
        step={Math.ceil(track.durationMs / STEP_COUNT)}
        accessibilityStep={ACCESSIBILITY_STEP_MS}
        thumbSize={THUMB_SIZE}
        trackOverlay={
          <View style={styles.marks}>
            <SegmentMarks segments={segments} durationMs={track.durationMs} height={MARK_HEIGHT} />
          </View>
        }
        onChange={setDraggedMs}
        onCommit={(targetMs) => {
          player.seekTo(targetMs);
          setDraggedMs(null);
        }}
      />
      <View style={styles.labels}>
        <AppText testID="elapsed-time" size={12} color="secondaryText" isTabular>
          {formatDuration(positionMs)}
        </AppText>
        {currentSegment ? (
          <SegmentBadge segment={currentSegment} />
        ) : (
          <AppText size={12} weight={500} color="accentText" isTabular>
            {speed === 1 ? '' : formatSpeed(speed)}
          </AppText>
        )}
        <AppText size={12} color="secondaryText" isTabular>
          {formatDuration(track.durationMs)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 12,
    marginTop: -12,
    pointerEvents: 'none',
  },
  // The inset is half the thumb, whose centre shows the position.
  marks: { position: 'absolute', bottom: 7, left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  badgeDot: { width: 8, height: 8, marginRight: 2, borderRadius: RADII.pill },
  badgeName: { flexShrink: 1 },
});
