import { useCallback, useMemo } from 'react';

import type { Lyrics } from '@/domain/lyrics';
import {
  createLyricsRows,
  findActiveTimeMs,
  isRowActive,
  type LyricsRow,
} from '@/domain/lyricsRows';
import { clamp } from '@/domain/math';
import { usePosition } from '@/hooks/usePosition';
import { useStores } from '@/hooks/useStores';

import { FadingList } from './FadingList';
import { SyncedRow } from './SyncedRow';
import { ACTIVE_ROW_POSITION, useRowFollowing } from './useRowFollowing';

const MIN_ROW_HEIGHT = 44;
const FADE_FRACTION = 0.32;

interface SyncedLyricsProps {
  lyrics: Lyrics;
  durationMs: number;
  height: number;
  isCompact: boolean;
}

export function SyncedLyrics({ lyrics, durationMs, height, isCompact }: SyncedLyricsProps) {
  const { player } = useStores();
  const { lines, offsetMs } = lyrics;
  const rows = useMemo(() => createLyricsRows(lines), [lines]);
  const activeTimeMs = usePosition((positionMs) => findActiveTimeMs(rows, positionMs - offsetMs));
  const activeIndex = rows.findIndex((row) => isRowActive(row, activeTimeMs));
  const { listProps, resumeFollowing } = useRowFollowing<LyricsRow>(
    Math.max(activeIndex, 0),
    height,
  );

  const seekToRow = useCallback(
    (row: LyricsRow) => {
      player.seekTo(clamp(row.timeMs + offsetMs, 0, durationMs));
      resumeFollowing();
    },
    [player, offsetMs, durationMs, resumeFollowing],
  );

  const freeHeight = height - MIN_ROW_HEIGHT;
  return (
    <FadingList
      {...listProps}
      data={rows}
      height={height}
      fadeHeight={height * FADE_FRACTION}
      paddingTop={freeHeight * ACTIVE_ROW_POSITION}
      paddingBottom={freeHeight * (1 - ACTIVE_ROW_POSITION)}
      getItemType={(row) => row.kind}
      renderItem={({ item, index }) => (
        <SyncedRow
          row={item}
          isActive={isRowActive(item, activeTimeMs)}
          hasTranslation={rows[index + 1]?.kind === 'translation'}
          isCompact={isCompact}
          onPress={seekToRow}
        />
      )}
    />
  );
}
