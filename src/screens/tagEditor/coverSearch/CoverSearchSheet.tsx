import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { QueryField } from '@/components/QueryField';
import { QuerySubmitButton } from '@/components/QuerySubmitButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { PAGE_PADDING } from '@/theme/tokens';

import { CoverResults, type CoverQuery, type CoverResultsActions } from './CoverResults';

export type { CoverQuery };

interface CoverSearchProps extends CoverResultsActions {
  initialQuery: CoverQuery;
}

/** Mounted only while the sheet is open, so nothing is requested until the user asks. */
function CoverSearch({ initialQuery, ...actions }: CoverSearchProps) {
  const [artist, setArtist] = useState(initialQuery.artist);
  const [album, setAlbum] = useState(initialQuery.album);
  const [query, setQuery] = useState(initialQuery);

  function submitQuery() {
    Keyboard.dismiss();
    setQuery({ artist: artist.trim(), album: album.trim() });
  }

  return (
    <>
      <View style={styles.form}>
        <View style={styles.field}>
          <QueryField
            label="Artist"
            value={artist}
            onChangeText={setArtist}
            onSubmitEditing={submitQuery}
          />
        </View>
        <View style={styles.field}>
          <QueryField
            label="Album"
            value={album}
            onChangeText={setAlbum}
            onSubmitEditing={submitQuery}
          />
        </View>
        <QuerySubmitButton onPress={submitQuery} />
      </View>
      {query.artist === '' && query.album === '' ? (
        <EmptyState
          icon={Search}
          title="Search for a cover"
          message="Enter an artist, an album or both."
        />
      ) : (
        <CoverResults query={query} onRetry={submitQuery} {...actions} />
      )}
    </>
  );
}

export function CoverSearchSheet({
  isOpen,
  ...searchProps
}: CoverSearchProps & { isOpen: boolean }) {
  return (
    <Sheet isTall title="Find a cover" isOpen={isOpen} onClose={searchProps.onClose}>
      <CoverSearch {...searchProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: 16,
  },
  field: { flex: 1 },
});
