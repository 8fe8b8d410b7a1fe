import { useFocusEffect } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import History from 'lucide-react-native/icons/history';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { isJobDone } from '@/domain/exportJob';
import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/useStores';
import { useTrack } from '@/hooks/useTrack';
import type { ScreenProps } from '@/navigation/routes';
import { createExportPlan } from '@/stores/exportPlan';
import { findCurrentJob } from '@/stores/exportStore';

import { ExportResult } from './ExportResult';
import { ExportSetup } from './ExportSetup';
import { useExportOptions } from './useExportOptions';

function TrackExport({ track }: { track: Track }) {
  const stores = useStores();
  const currentJob = useStore(stores.exports, (state) => findCurrentJob(state, track.id));
  const { options, changeOptions } = useExportOptions(track, currentJob);
  // The plan reads these stores, which a screen above this one may change.
  useStore(stores.effects);
  useStore(stores.segments);

  const { setVisibleTrack } = stores.exports.getState();
  useFocusEffect(
    useCallback(() => {
      setVisibleTrack(track.id);
      return () => setVisibleTrack(null);
    }, [setVisibleTrack, track.id]),
  );

  if (currentJob && isJobDone(currentJob)) {
    const dismissJob = () => stores.exports.getState().setCurrentJob(track.id, null);
    return <ExportResult job={currentJob} track={track} onDismiss={dismissJob} />;
  }
  const plan = createExportPlan(stores, track, options);
  return <ExportSetup plan={plan} currentJob={currentJob} onChange={changeOptions} />;
}

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const track = useTrack(route.params.trackId);
  const openExports = () => navigation.navigate('Exports');
  return (
    <Screen>
      <ScreenHeader
        title="Export"
        action={<IconButton icon={History} label="All exports" onPress={openExports} />}
      />
      {track ? (
        <TrackExport key={track.id} track={track} />
      ) : (
        <EmptyState
          icon={FileX}
          title="Track not in your library"
          message="It has been removed. The files that you exported from it are kept."
        >
          <Button label="See your exports" onPress={openExports} />
        </EmptyState>
      )}
    </Screen>
  );
}
