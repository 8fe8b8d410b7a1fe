import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { getErrorCodeMessage } from '@/domain/errorMessages';
import { formatCount } from '@/domain/format';
import type { ImportResult } from '@/features/import/importTracks';
import { PAGE_PADDING } from '@/theme/tokens';

import { describeImport } from './useImportFlow';

export function ImportReportSheet({
  report,
  onClosed,
}: {
  report: ImportResult;
  onClosed(): void;
}) {
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = () => setIsOpen(false);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      onClosed={onClosed}
      title={`${formatCount(report.failures.length, 'file')} couldn’t be added`}
    >
      <AppText color="secondaryText" style={styles.summary}>
        {describeImport(report) || 'No tracks were added'}
      </AppText>
      <FlatList
        data={report.failures}
        renderItem={({ item }) => (
          <ListRow
            title={item.fileName}
            subtitle={getErrorCodeMessage(item.code)}
            leading={
              <IconTile icon={FileX} size={34} color="dangerText" backgroundColor="dangerWash" />
            }
            style={styles.row}
          />
        )}
      />
      <Button label="Done" variant="solid" onPress={closeSheet} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -8, marginBottom: 8, paddingHorizontal: PAGE_PADDING },
  row: { paddingHorizontal: PAGE_PADDING },
  button: { marginHorizontal: PAGE_PADDING, marginVertical: 8 },
});
