import { FlashList } from '@shopify/flash-list';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { isJobActive, type ExportJob } from '@/domain/exportJob';
import { formatExportStorage } from '@/domain/exportText';
import { useStores } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';
import { PAGE_PADDING } from '@/theme/tokens';

import { JobMenu } from './JobMenu';
import { JobProgress } from './JobProgress';
import { JobRow } from './JobRow';

/** The active jobs in the order in which they run, then the space that the files use. */
function ListHeader({ jobs }: { jobs: ExportJob[] }) {
  const activeJobs = jobs.filter(isJobActive).reverse();
  return (
    <View style={styles.header}>
      {activeJobs.map((job) => (
        <Card key={job.id} style={styles.progressCard}>
          <JobProgress job={job} title={job.fileName} />
        </Card>
      ))}
      {activeJobs.length < jobs.length && (
        <AppText size={13} color="secondaryText">
          {formatExportStorage(jobs)}
        </AppText>
      )}
    </View>
  );
}

export function ExportsScreen({ navigation }: ScreenProps<'Exports'>) {
  const insets = useSafeAreaInsets();
  const jobs = useStore(useStores().exports, (state) => state.jobs);
  const [menu, setMenu] = useState<{ job: ExportJob; isOpen: boolean } | null>(null);

  return (
    <Screen>
      <ScreenHeader title="Exports" />
      {jobs.length === 0 ? (
        <EmptyState
          icon={Download}
          title="No exports yet"
          message="Choose Export in a track’s menu to make a file with its effects. It stays here until you delete it."
        >
          <Button label="Go to Library" onPress={() => navigation.popToTop()} />
        </EmptyState>
      ) : (
        <FlashList
          data={jobs.filter((job) => !isJobActive(job))}
          keyExtractor={(job) => job.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: insets.bottom + PAGE_PADDING }}
          ListHeaderComponent={<ListHeader jobs={jobs} />}
          renderItem={({ item }) => (
            <JobRow job={item} onPress={() => setMenu({ job: item, isOpen: true })} />
          )}
        />
      )}
      {menu && <JobMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: PAGE_PADDING, paddingVertical: 8 },
  progressCard: { padding: 14 },
});
