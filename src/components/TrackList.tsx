import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

import { TrackRow } from './TrackRow';
import { EmptyState } from './ui/EmptyState';

interface TrackListProps {
  /** The tracks that match `query`. */
  tracks: Track[];
  query: string;
  /** The list returns to its top when this or `query` changes. */
  scrollResetKey?: string;
  bottomSpace?: number;
  onPress(track: Track): void;
  onOpenMenu?(track: Track): void;
}

/** A virtualized list of tracks. It checks that a track's file exists when its row is first seen. */
export function TrackList({
  tracks,
  query,
  scrollResetKey,
  bottomSpace,
  onPress,
  onOpenMenu,
}: TrackListProps) {
  const { library, player } = useStores();
  const { showError } = useToasts();
  const currentId = useStore(player.playback, (state) => state.queue.currentId);
  const listRef = useRef<FlashListRef<Track>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, scrollResetKey]);

  if (tracks.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matches"
        message={`Nothing in your library matches “${query.trim()}”. Try another search.`}
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={tracks}
      extraData={currentId}
      keyExtractor={(track) => track.id}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomSpace }}
      onViewableItemsChanged={({ viewableItems }) => {
        for (const { key } of viewableItems) {
          library.getState().checkTrackFile(key).catch(showError);
        }
      }}
      renderItem={({ item }) => (
        <TrackRow
          track={item}
          isCurrent={item.id === currentId}
          onPress={onPress}
          onOpenMenu={onOpenMenu}
        />
      )}
    />
  );
}
