import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Segment } from '@/domain/segment';
import { groupByColor } from '@/theme/effectColors';
import { useTheme } from '@/theme/theme';

const VIEW_BOX_WIDTH = 1000;
/** In view box units; keeps a short segment of a long track visible. */
const MIN_MARK_WIDTH = 7;

interface SegmentMarksProps {
  segments: Segment[];
  durationMs: number;
  height: number;
}

/** A strip that spans a whole track: a solid mark per effect segment and a dashed one per skip. */
export const SegmentMarks = memo(function SegmentMarks({
  segments,
  durationMs,
  height,
}: SegmentMarksProps) {
  const theme = useTheme();

  function createMarkPath({ startMs, endMs }: Segment): string {
    const width = Math.max(((endMs - startMs) / durationMs) * VIEW_BOX_WIDTH, MIN_MARK_WIDTH);
    const x = Math.min((startMs / durationMs) * VIEW_BOX_WIDTH, VIEW_BOX_WIDTH - width);
    return `M${x.toFixed(1)} ${height / 2}h${width.toFixed(1)}`;
  }

  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}
      preserveAspectRatio="none"
    >
      {groupByColor(segments, theme).map((group) => (
        <Path
          key={group.color}
          d={group.segments.map(createMarkPath).join('')}
          stroke={group.color}
          strokeWidth={height}
          strokeDasharray={group.isSkip ? [MIN_MARK_WIDTH, MIN_MARK_WIDTH] : undefined}
        />
      ))}
    </Svg>
  );
});
