import Music from 'lucide-react-native/icons/music';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TrackList } from '@/components/TrackList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { SearchField } from '@/components/ui/TextField';
import type { Track } from '@/domain/track';
import { searchTracks } from '@/domain/trackSearch';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { PAGE_PADDING } from '@/theme/tokens';

interface TrackPickerSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** The sheet stays open when this rejects, so that another track can be picked. */
  onPick(track: Track): Promise<void>;
}

function TrackSearch({ onPress }: { onPress(track: Track): void }) {
  const allTracks = useStore(useStores().library, (state) => state.tracks);
  const [query, setQuery] = useState('');
  const tracks = useMemo(() => searchTracks(allTracks, query), [allTracks, query]);

  if (allTracks.length === 0) {
    return (
      <EmptyState
        icon={Music}
        title="No music yet"
        message="Add music in your Library, then pick a track here."
      />
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder="Search your music" value={query} onChangeText={setQuery} />
      </View>
      <TrackList tracks={tracks} query={query} onPress={onPress} />
    </>
  );
}

export function TrackPickerSheet({ onPick, ...sheetProps }: TrackPickerSheetProps) {
  const { showError } = useToasts();
  const hasTracks = useStore(useStores().library, (state) => state.tracks.length > 0);
  return (
    <Sheet {...sheetProps} isTall={hasTracks}>
      <TrackSearch onPress={(track) => onPick(track).then(sheetProps.onClose).catch(showError)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_PADDING, paddingBottom: 8 },
});
