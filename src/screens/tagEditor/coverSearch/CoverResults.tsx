import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SearchFailure } from '@/components/SearchFailure';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { CoverDraft, CoverDrafts } from '@/features/covers/coverDrafts';
import { useOnlineSearch } from '@/hooks/useOnlineSearch';
import type { Services } from '@/services/services';
import { PAGE_PADDING } from '@/theme/tokens';

import { CoverTile, SkeletonTile, TILE_PADDING } from './CoverTile';

/** Each result is downloaded whole, so this bounds the data that one search uses. */
const MAX_RESULT_COUNT = 18;
const SKELETON_TILE_COUNT = 9;

export interface CoverQuery {
  artist: string;
  album: string;
}

export interface CoverResultsActions {
  drafts: CoverDrafts;
  onChoose(draft: CoverDraft): void;
  onClose(): void;
}

interface CoverResultsProps extends CoverResultsActions {
  query: CoverQuery;
  onRetry(): void;
}

async function fetchCoverUrls({ coverSource }: Services, { artist, album }: CoverQuery) {
  return (await coverSource.search(artist, album)).slice(0, MAX_RESULT_COUNT);
}

export function CoverResults({ query, drafts, onChoose, onClose, onRetry }: CoverResultsProps) {
  const state = useOnlineSearch(query, fetchCoverUrls);

  if (state.status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Searching"
        style={[styles.grid, styles.clipped]}
      >
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <SkeletonTile key={index} opacity={1 - index / (SKELETON_TILE_COUNT + 1)} />
        ))}
      </View>
    );
  }
  if (state.status === 'failed') {
    return (
      <SearchFailure
        errorCode={state.errorCode}
        onRetry={onRetry}
        fallbackAction={<Button label="Close" onPress={onClose} />}
      />
    );
  }
  if (state.results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No covers found"
        message="Check the spelling, or search for only the artist."
      />
    );
  }
  return (
    <ScrollView
      contentContainerStyle={styles.grid}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {state.results.map((url, index) => (
        <CoverTile
          key={url}
          url={url}
          label={`Cover ${index + 1} of ${state.results.length}`}
          drafts={drafts}
          onChoose={onChoose}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: PAGE_PADDING - TILE_PADDING },
  clipped: { flexShrink: 1, overflow: 'hidden' },
});
