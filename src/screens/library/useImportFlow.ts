import { useState } from 'react';

import { formatCount, joinDetails } from '@/domain/format';
import type { ImportResult } from '@/features/import/importTracks';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

export function describeImport({
  addedCount,
  restoredCount,
  duplicateCount,
}: ImportResult): string {
  return joinDetails(
    addedCount > 0 && `Added ${formatCount(addedCount, 'track')}`,
    restoredCount > 0 && `Restored ${formatCount(restoredCount, 'track')}`,
    duplicateCount > 0 && `${formatCount(duplicateCount, 'track')} already in your library`,
  );
}

/** Runs an import, and reports it with a toast, or with a report when some files failed. */
export function useImportFlow() {
  const { imports } = useStores();
  const { showToast, showError } = useToasts();
  const [report, setReport] = useState<ImportResult | null>(null);

  function reportResult(result: ImportResult | null) {
    if (result && result.failures.length > 0) {
      setReport(result);
    } else if (result) {
      showToast(describeImport(result) || 'No music found in that folder');
    }
  }

  function startImport(kind: 'files' | 'directory') {
    imports.getState().pickAndImport(kind).then(reportResult, showError);
  }

  return { startImport, report, clearReport: () => setReport(null) };
}
