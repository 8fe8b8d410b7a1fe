import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { useConfirm } from '@/components/ui/ConfirmationProvider';
import { isJobDone, type ExportJob } from '@/domain/exportJob';
import { describeJobResult } from '@/domain/exportText';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useTrack } from '@/hooks/useTrack';

import { JobThumbnail } from './JobRow';
import { useFileActions } from './useFileActions';

interface JobMenuProps {
  job: ExportJob;
  isOpen: boolean;
  onClose(): void;
}

function JobMenuHeader({ job }: { job: ExportJob }) {
  return (
    <>
      <JobThumbnail job={job} />
      <View style={styles.headerText}>
        <AppText weight={600} numberOfLines={2}>
          {job.fileName}
        </AppText>
        <AppText size={12} color="secondaryText">
          {describeJobResult(job)}
        </AppText>
      </View>
    </>
  );
}

export function JobMenu({ job, isOpen, onClose }: JobMenuProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { deleteJob, setCurrentJob } = useStores().exports.getState();
  const { showToast, showError } = useToasts();
  const track = useTrack(job.trackId);
  const { share, save, add } = useFileActions(job);

  async function deleteFile() {
    const isConfirmed = await confirm({
      title: 'Delete this export?',
      message: `“${job.fileName}” is deleted from Undertone. The original track stays, and so do the copies that you saved, shared or added to your library.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteJob(job);
      showToast('Export deleted');
    }
  }

  function retryJob(trackId: string) {
    setCurrentJob(trackId, job.id);
    navigation.navigate('Export', { trackId });
  }

  const actions: MenuAction[] = isJobDone(job) ? [share, save, add] : [];
  if (!isJobDone(job) && track) {
    actions.push({ label: 'Try again', icon: RotateCw, onPress: () => retryJob(track.id) });
  }
  actions.push({
    label: 'Delete',
    icon: Trash,
    isDestructive: true,
    onPress: () => (isJobDone(job) ? deleteFile() : deleteJob(job)).catch(showError),
  });

  return (
    <ActionMenu
      isOpen={isOpen}
      onClose={onClose}
      header={<JobMenuHeader job={job} />}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({ headerText: { flex: 1, gap: 2 } });
