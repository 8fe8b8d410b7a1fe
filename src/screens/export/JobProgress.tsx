import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ExportJob } from '@/domain/exportJob';
import { formatEstimate, formatRemainingTime } from '@/domain/exportText';
import { formatPercent, joinDetails } from '@/domain/format';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

/** Shows how far an active job is, and lets the user cancel it. */
export function JobProgress({ job, title }: { job: ExportJob; title: string }) {
  const { exports } = useStores();
  const { showError } = useToasts();
  const report = useStore(exports, ({ renderProgress }) =>
    renderProgress?.jobId === job.id ? renderProgress : null,
  );
  const progress = report?.progress ?? 0;
  const remainingMs = report?.remainingMs ?? null;
  const details = joinDetails(
    formatEstimate(job),
    remainingMs !== null && formatRemainingTime(remainingMs),
  );

  return (
    <View style={styles.content}>
      <View style={styles.titleRow}>
        <AppText weight={600} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText weight={600} color="accentText" isTabular>
          {job.status === 'queued' ? 'Queued' : formatPercent(progress)}
        </AppText>
      </View>
      <ProgressBar label="Export progress" progress={progress} />
      <AppText size={12} color="secondaryText" isTabular>
        {details}
      </AppText>
      <Button
        label="Cancel"
        variant="neutral"
        onPress={() => exports.getState().cancelJob(job.id).catch(showError)}
        style={styles.cancelButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  titleRow: { flexDirection: 'row', gap: 12 },
  title: { flex: 1 },
  cancelButton: { marginTop: 4 },
});
