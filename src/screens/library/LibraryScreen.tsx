import CloudRain from 'lucide-react-native/icons/cloud-rain';
import FileMusic from 'lucide-react-native/icons/file-music';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { MiniPlayer } from '@/components/MiniPlayer';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';

import { EmptyLibrary } from './EmptyLibrary';
import { ImportProgress } from './ImportProgress';
import { ImportReportSheet } from './ImportReportSheet';
import { LibraryHeader } from './LibraryHeader';
import { PermissionDialog } from './PermissionDialog';
import { TrackBrowser } from './TrackBrowser';
import { useImportFlow } from './useImportFlow';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const hasTracks = useStore(useStores().library, (state) => state.tracks.length > 0);
  const { startImport, report, clearReport } = useImportFlow();
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);

  return (
    <Screen>
      <LibraryHeader>
        <IconButton
          icon={SlidersHorizontal}
          label="Filter Editor"
          onPress={() => navigation.navigate('FilterEditor')}
        />
        <IconButton
          icon={CloudRain}
          label="Ambient Mixer"
          onPress={() => navigation.navigate('AmbientMixer')}
        />
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={!hasTracks && styles.lastGhostButton}
        />
        {hasTracks && (
          <IconButton
            icon={Plus}
            label="Add to library"
            size="small"
            variant="solid"
            onPress={() => setIsAddMenuOpen(true)}
            style={styles.addButton}
          />
        )}
      </LibraryHeader>
      <ImportProgress />
      {hasTracks ? (
        <>
          <TrackBrowser onLocateFile={() => startImport('files')} />
          <PermissionDialog />
        </>
      ) : (
        <EmptyLibrary onImport={startImport} />
      )}
      <MiniPlayer />
      <ActionMenu
        title="Add to library"
        isOpen={isAddMenuOpen}
        onClose={() => setIsAddMenuOpen(false)}
        actions={[
          { label: 'Add music', icon: FileMusic, onPress: () => startImport('files') },
          { label: 'Add folder', icon: FolderPlus, onPress: () => startImport('directory') },
        ]}
      />
      {report && <ImportReportSheet report={report} onClosed={clearReport} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { marginLeft: 6 },
  lastGhostButton: { marginRight: -12 },
});
