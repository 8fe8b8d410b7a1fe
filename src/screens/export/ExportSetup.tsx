import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrackSummary } from '@/components/TrackSummary';
import { BottomFade } from '@/components/ui/BottomFade';
import { Card } from '@/components/ui/Card';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { isJobActive, type ExportJob, type ExportOptions } from '@/domain/exportJob';
import { formatCount, joinDetails } from '@/domain/format';
import { useStores } from '@/hooks/useStores';
import type { ExportPlan } from '@/stores/exportPlan';
import { PAGE_PADDING } from '@/theme/tokens';

import { DoubleTapGuard } from './DoubleTapGuard';
import { ExportForm } from './ExportForm';
import { JobProgress } from './JobProgress';
import { StartPanel } from './StartPanel';

const PANEL_MARGIN = 12;
const FADE_HEIGHT = 20;

interface ExportSetupProps {
  plan: ExportPlan;
  currentJob: ExportJob | null;
  onChange(changes: Partial<ExportOptions>): void;
}

function describePlan({ effectName, settings }: ExportPlan): string {
  const segmentCount = settings.segments.length;
  return joinDetails(
    effectName ?? 'No effect',
    segmentCount > 0 && formatCount(segmentCount, 'segment'),
  );
}

/** The options of an export, above a panel that starts it and then shows its progress. */
export function ExportSetup({ plan, currentJob, onChange }: ExportSetupProps) {
  const { track, options } = plan;
  const { startExport, setCurrentJob } = useStores().exports.getState();
  const insets = useSafeAreaInsets();
  const [isStarting, setIsStarting] = useState(false);
  const [startErrorCode, setStartErrorCode] = useState<ErrorCode | null>(null);
  const activeJob = currentJob && isJobActive(currentJob) ? currentJob : null;

  async function submitOptions() {
    setIsStarting(true);
    setStartErrorCode(null);
    await startExport(track, options).catch((error) => setStartErrorCode(getErrorCode(error)));
    setIsStarting(false);
  }

  function changeOptions(changes: Partial<ExportOptions>) {
    setCurrentJob(track.id, null);
    setStartErrorCode(null);
    onChange(changes);
  }

  return (
    <>
      <View style={styles.form}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          <Card style={styles.trackCard}>
            <TrackSummary track={track} subtitle={describePlan(plan)} />
          </Card>
          <ExportForm
            track={track}
            options={options}
            isLocked={!!activeJob}
            onChange={changeOptions}
          />
        </ScrollView>
        <BottomFade color="page" fadeHeight={FADE_HEIGHT} />
      </View>
      <View style={[styles.dock, { paddingBottom: insets.bottom + PANEL_MARGIN }]}>
        <DoubleTapGuard contentKey={activeJob ? 'progress' : 'start'}>
          <Card style={styles.panel}>
            {activeJob ? (
              <JobProgress
                job={activeJob}
                title={activeJob.status === 'queued' ? 'Waiting…' : 'Exporting…'}
              />
            ) : (
              <StartPanel
                plan={plan}
                errorCode={startErrorCode ?? currentJob?.error ?? null}
                isStarting={isStarting}
                onStart={submitOptions}
              />
            )}
          </Card>
        </DoubleTapGuard>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: 16, paddingHorizontal: PAGE_PADDING, paddingTop: 8, paddingBottom: FADE_HEIGHT },
  trackCard: { flexDirection: 'row', padding: 10 },
  dock: { paddingHorizontal: PAGE_PADDING },
  panel: { padding: 14 },
});
