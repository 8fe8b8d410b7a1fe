import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { QueryField } from '@/components/QueryField';
import { QuerySubmitButton } from '@/components/QuerySubmitButton';
import { useConfirm } from '@/components/ui/ConfirmationProvider';
import { ScreenContent, ScreenHeader } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import type { ScreenProps } from '@/navigation/routes';

import { LyricsLoader, type LoadedLyricsProps } from './LyricsLoader';
import type { LyricsQuery, SummarizedResult } from './search/fetchLyricsResults';
import { SearchResults } from './search/SearchResults';

const TITLE = 'Search lyrics';
const REPLACEMENT_MESSAGES = {
  manual: 'The lyrics that you wrote for this track will be lost.',
  file: 'They take the place of the lyrics that came with this track. The music file isn’t changed.',
};

interface QueryFormProps {
  initialQuery: LyricsQuery;
  onSubmit(query: LyricsQuery): void;
}

function QueryForm({ initialQuery, onSubmit }: QueryFormProps) {
  const [title, setTitle] = useState(initialQuery.title);
  const [artist, setArtist] = useState(initialQuery.artist);
  const [isTitleMissing, setIsTitleMissing] = useState(false);

  function submitQuery() {
    const hasTitle = title.trim() !== '';
    setIsTitleMissing(!hasTitle);
    if (hasTitle) {
      Keyboard.dismiss();
      onSubmit({ artist: artist.trim(), title: title.trim() });
    }
  }

  return (
    <>
      <QueryField
        label="Title"
        value={title}
        error={isTitleMissing ? 'Enter a title to search for.' : null}
        onChangeText={setTitle}
        onSubmitEditing={submitQuery}
      />
      <View style={styles.row}>
        <View style={styles.artistField}>
          <QueryField
            label="Artist"
            value={artist}
            onChangeText={setArtist}
            onSubmitEditing={submitQuery}
          />
        </View>
        <QuerySubmitButton onPress={submitQuery} />
      </View>
    </>
  );
}

function LyricsSearch({ track, lyrics }: LoadedLyricsProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { saveLyrics } = useStores().lyrics.getState();
  const { showToast, showError } = useToasts();
  const [query, setQuery] = useState({ artist: track.artist ?? '', title: track.title });
  const isSaving = useRef(false);

  async function confirmReplacement(): Promise<boolean> {
    if (!lyrics || lyrics.source === 'online') {
      return true;
    }
    return confirm({
      title: 'Replace your lyrics?',
      message: REPLACEMENT_MESSAGES[lyrics.source],
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function saveResult({ text }: SummarizedResult) {
    if (!(await confirmReplacement()) || isSaving.current) {
      return;
    }
    isSaving.current = true;
    try {
      await saveLyrics({ trackId: track.id, text, source: 'online', offsetMs: 0 });
      showToast('Lyrics saved');
      navigation.goBack();
    } catch (error) {
      isSaving.current = false;
      showError(error);
    }
  }

  function openEditor() {
    navigation.dispatch(StackActions.replace('LyricsEditor', { trackId: track.id }));
  }

  return (
    <>
      <ScreenHeader title={TITLE} />
      <ScreenContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <QueryForm initialQuery={query} onSubmit={setQuery} />
        <SearchResults
          query={query}
          onChoose={saveResult}
          onRetry={() => setQuery({ ...query })}
          onWrite={openEditor}
        />
      </ScreenContent>
    </>
  );
}

export function LyricsSearchScreen({ route }: ScreenProps<'LyricsSearch'>) {
  return <LyricsLoader trackId={route.params.trackId} title={TITLE} content={LyricsSearch} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  artistField: { flex: 1 },
});
