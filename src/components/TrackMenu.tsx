import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileSearch from 'lucide-react-native/icons/file-search';
import ListStart from 'lucide-react-native/icons/list-start';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';

import type { Track } from '@/domain/track';
import { isAppUri } from '@/features/trackFiles/trackFiles';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useCurrentTrack } from '@/hooks/useTrack';

import { TrackSummary } from './TrackSummary';
import { ActionMenu, type MenuAction } from './ui/ActionMenu';
import { useConfirm } from './ui/ConfirmationProvider';

interface TrackMenuProps {
  track: Track;
  isOpen: boolean;
  onClose(): void;
  /** Offered for a missing file. */
  onLocateFile?(): void;
}

function getRemovalMessage({ title, uri }: Track): string {
  const fileNote = isAppUri(uri)
    ? 'Undertone’s own copy of it goes too; your original file is not touched.'
    : 'The file itself is not deleted.';
  return `“${title}” leaves your library, with its effect, segments and lyrics. ${fileNote}`;
}

export function TrackMenu({ track, isOpen, onClose, onLocateFile }: TrackMenuProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { library, playerActions } = useStores();
  const { showToast, showError } = useToasts();
  const isCurrent = useCurrentTrack()?.id === track.id;

  async function playNext() {
    await playerActions.playNext(track.id);
    showToast('Added to the queue');
  }

  async function removeTrack() {
    const isConfirmed = await confirm({
      title: 'Remove from library?',
      message: getRemovalMessage(track),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await library.getState().deleteTrack(track.id);
      showToast('Removed from library');
    }
  }

  const actions: MenuAction[] = [];
  if (track.isMissing && onLocateFile) {
    actions.push({ label: 'Locate file', icon: FileSearch, onPress: onLocateFile });
  }
  if (!track.isMissing && !isCurrent) {
    actions.push({
      label: 'Play next',
      icon: ListStart,
      onPress: () => playNext().catch(showError),
    });
  }
  if (!track.isMissing) {
    const params = { trackId: track.id };
    actions.push(
      { label: 'Edit tags', icon: Tag, onPress: () => navigation.navigate('TagEditor', params) },
      { label: 'Export', icon: Download, onPress: () => navigation.navigate('Export', params) },
    );
  }
  actions.push({
    label: 'Remove from library',
    icon: Trash,
    isDestructive: true,
    onPress: () => removeTrack().catch(showError),
  });

  const subtitle = track.isMissing ? 'File not found: moved or deleted' : undefined;
  return (
    <ActionMenu
      isOpen={isOpen}
      onClose={onClose}
      header={<TrackSummary track={track} subtitle={subtitle} />}
      actions={actions}
    />
  );
}
