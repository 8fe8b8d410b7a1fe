import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrackSummary } from '@/components/TrackSummary';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmationProvider';
import { HeaderSaveButton, ScreenHeader } from '@/components/ui/Screen';
import { formatCount, joinDetails } from '@/domain/format';
import { applyTaps, getSyncLines } from '@/domain/lyricsSync';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/routes';
import { SeekBar } from '@/screens/nowPlaying/SeekBar';
import { PAGE_PADDING } from '@/theme/tokens';

import { LyricsLoader, type LoadedLyricsProps } from './LyricsLoader';
import { SyncControls } from './sync/SyncControls';
import { SyncLineList } from './sync/SyncLineList';
import { useTapSync } from './sync/useTapSync';

const TITLE = 'Sync by tapping';

function LyricsSync({ track, lyrics }: LoadedLyricsProps) {
  const { saveLyrics } = useStores().lyrics.getState();
  const { showToast, showError } = useToasts();
  const confirm = useConfirm();
  const bottomInset = useSafeAreaInsets().bottom;
  const [isSaving, setIsSaving] = useState(false);
  const text = lyrics?.text ?? '';
  const lines = useMemo(() => getSyncLines(text), [text]);
  const sync = useTapSync(track.id);
  const timesMs = sync.taps.filter((tap) => !tap.isGap).map((tap) => tap.timeMs);
  const remainingCount = lines.length - timesMs.length;
  const isComplete = remainingCount <= 0;
  const closeScreen = useUnsavedChangesGuard(
    sync.taps.length > 0,
    'The times that you tapped will be lost. The lyrics stay as they were.',
  );

  function confirmPartialSave(): Promise<boolean> {
    return confirm({
      title: 'Save before the end?',
      message: `${formatCount(remainingCount, 'line')} will stay in the lyrics without a time.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep tapping',
    });
  }

  async function saveTaps() {
    if (!isComplete && !(await confirmPartialSave())) {
      return;
    }
    setIsSaving(true);
    try {
      const syncedText = applyTaps(text, sync.taps);
      await saveLyrics({ trackId: track.id, text: syncedText, source: 'manual', offsetMs: 0 });
      showToast('Lyrics synced');
      closeScreen();
    } catch (error) {
      setIsSaving(false);
      showError(error);
    }
  }

  const progressText = joinDetails(
    `${timesMs.length} of ${formatCount(lines.length, 'line')}`,
    sync.taps.at(-1)?.isGap && 'Break marked',
  );
  return (
    <>
      <ScreenHeader
        title={TITLE}
        action={
          <HeaderSaveButton
            disabled={sync.taps.length === 0}
            isBusy={isSaving}
            onPress={saveTaps}
          />
        }
      />
      <View style={[styles.body, { paddingBottom: bottomInset + 12 }]}>
        <View style={styles.summary}>
          <TrackSummary track={track} coverSize={40} subtitle={progressText} />
        </View>
        <Card style={styles.list}>
          <SyncLineList lines={lines} timesMs={timesMs} />
        </Card>
        {sync.isCurrent && (
          <View style={styles.seekBar}>
            <SeekBar track={track} />
          </View>
        )}
        <SyncControls sync={sync} isComplete={isComplete} />
      </View>
    </>
  );
}

export function LyricsSyncScreen({ route }: ScreenProps<'LyricsSync'>) {
  return <LyricsLoader trackId={route.params.trackId} title={TITLE} content={LyricsSync} />;
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 10, paddingHorizontal: PAGE_PADDING },
  summary: { flexDirection: 'row' },
  list: { flex: 1 },
  seekBar: { marginTop: -10 },
});
