import Download from 'lucide-react-native/icons/download';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ErrorCode } from '@/domain/errors';
import { getExportErrorMessage } from '@/domain/exportText';
import { formatDuration, formatFileSize } from '@/domain/format';
import { validatePlan, type ExportPlan } from '@/stores/exportPlan';

interface StartPanelProps {
  plan: ExportPlan;
  /** Why the previous attempt failed. */
  errorCode: ErrorCode | null;
  isStarting: boolean;
  onStart(): void;
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.figure}>
      <AppText size={12} color="secondaryText">
        {label}
      </AppText>
      <AppText weight={600} isTabular>
        {value}
      </AppText>
    </View>
  );
}

/** Shows what the export will give, or why it is invalid, above the button that starts it. */
export function StartPanel({ plan, errorCode, isStarting, onStart }: StartPanelProps) {
  const validationMessage = validatePlan(plan);
  const message = validationMessage ?? (errorCode && getExportErrorMessage(errorCode));
  return (
    <View style={styles.panel}>
      {message ? (
        <Notice isError message={message} />
      ) : (
        <View style={styles.figures}>
          <Figure label="Length" value={formatDuration(plan.durationMs)} />
          <Figure label="Estimated size" value={formatFileSize(plan.sizeBytes)} />
        </View>
      )}
      <Button
        label={errorCode ? 'Try again' : 'Export'}
        icon={Download}
        variant="solid"
        size="large"
        isBusy={isStarting}
        disabled={validationMessage !== null}
        onPress={onStart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12 },
  figures: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center', gap: 2 },
});
