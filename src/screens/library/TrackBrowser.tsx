import { useNavigation } from '@react-navigation/native';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useMiniPlayerSpace } from '@/components/MiniPlayer';
import { TrackList } from '@/components/TrackList';
import { TrackMenu } from '@/components/TrackMenu';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/TextField';
import { formatCount } from '@/domain/format';
import type { Track } from '@/domain/track';
import { searchTracks } from '@/domain/trackSearch';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useTrack } from '@/hooks/useTrack';
import { PAGE_PADDING } from '@/theme/tokens';

import { SortButton } from './SortButton';

/** The library when it has tracks: search, sorting, the list and its one menu. */
export function TrackBrowser({ onLocateFile }: { onLocateFile(): void }) {
  const navigation = useNavigation();
  const { library, settings, playerActions } = useStores();
  const { showError } = useToasts();
  const allTracks = useStore(library, (state) => state.tracks);
  const isComplete = useStore(library, (state) => state.isComplete);
  const sortOrder = useStore(settings, (state) => state.trackSortOrder);
  const bottomSpace = useSafeAreaInsets().bottom + useMiniPlayerSpace() + 12;
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<{ trackId: string; isOpen: boolean } | null>(null);
  const menuTrack = useTrack(menu?.trackId ?? null);
  const tracks = useMemo(() => searchTracks(allTracks, query), [allTracks, query]);

  const openMenu = useCallback((track: Track) => setMenu({ trackId: track.id, isOpen: true }), []);

  const getListedIds = useCallback(async () => {
    await library.getState().waitUntilComplete();
    return searchTracks(library.getState().tracks, query).map(({ id }) => id);
  }, [library, query]);

  const playTrack = useCallback(
    async (track: Track) => {
      Keyboard.dismiss();
      try {
        await playerActions.playTrack(track.id, await getListedIds());
        navigation.navigate('NowPlaying');
      } catch (error) {
        if (library.getState().tracksById.get(track.id)?.isMissing) {
          openMenu(track);
        } else {
          showError(error);
        }
      }
    },
    [getListedIds, library, navigation, openMenu, playerActions, showError],
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder="Search title, artist or album"
          value={query}
          onChangeText={setQuery}
        />
        <View style={styles.toolbar}>
          <AppText size={13} color="secondaryText" numberOfLines={1} style={styles.count}>
            {isComplete ? formatCount(tracks.length, 'track') : 'Loading…'}
          </AppText>
          <SortButton />
          <Button
            label="Shuffle"
            icon={Shuffle}
            size="small"
            variant="neutral"
            disabled={tracks.every((track) => track.isMissing)}
            onPress={() => getListedIds().then(playerActions.playShuffled).catch(showError)}
          />
        </View>
      </View>
      <TrackList
        tracks={tracks}
        query={query}
        scrollResetKey={sortOrder}
        bottomSpace={bottomSpace}
        onPress={playTrack}
        onOpenMenu={openMenu}
      />
      {menu && menuTrack && (
        <TrackMenu
          track={menuTrack}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onLocateFile={onLocateFile}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingHorizontal: PAGE_PADDING, paddingBottom: 8 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  count: { flexGrow: 1, flexShrink: 0 },
});
