import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Slider } from '@/components/ui/Slider';
import { formatDuration, formatSpeed } from '@/domain/format';
import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/useStores';

const STEP_COUNT = 1000;
const ACCESSIBILITY_STEP_MS = 10_000;

export function SeekBar({ track }: { track: Track }) {
  const { player } = useStores();
  const playedMs = useStore(player.position, (state) => state.positionMs);
  const speed = useStore(player.playback, (state) => state.settings?.effect.speed ?? 1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const positionMs = draggedMs ?? playedMs;

  return (
    <View>
      <Slider
        label="Position"
        valueText={`${formatDuration(positionMs)} of ${formatDuration(track.durationMs)}`}
        value={positionMs}
        max={track.durationMs}
        step={Math.ceil(track.durationMs / STEP_COUNT)}
        accessibilityStep={ACCESSIBILITY_STEP_MS}
        thumbSize={14}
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
        <AppText size={12} weight={500} color="accentText" isTabular>
          {speed === 1 ? '' : formatSpeed(speed)}
        </AppText>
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
    marginTop: -12,
    pointerEvents: 'none',
  },
});
