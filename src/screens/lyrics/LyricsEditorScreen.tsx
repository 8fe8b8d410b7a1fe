import FileInput from 'lucide-react-native/icons/file-input';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrackSummary } from '@/components/TrackSummary';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { HeaderSaveButton, ScreenHeader } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { formatLyricsSummary, summarizeLyrics } from '@/domain/lyrics';
import type { ScreenProps } from '@/navigation/routes';
import { PAGE_PADDING } from '@/theme/tokens';

import { useKeyboardVisibility } from './editor/useKeyboardVisibility';
import { useLyricsEditor } from './editor/useLyricsEditor';
import { LyricsLoader, type LoadedLyricsProps } from './LyricsLoader';

const TITLE = 'Edit lyrics';
const PLACEHOLDER =
  'Type or paste the lyrics.\n\nTo make a line follow the music, start it with its time:\n[00:12.50] First line';

const TextStatus = memo(function TextStatus({ text }: { text: string }) {
  return (
    <AppText size={12} color="secondaryText" numberOfLines={2} isTabular style={styles.status}>
      {text.trim() === '' ? '.lrc or .txt' : formatLyricsSummary(summarizeLyrics(text))}
    </AppText>
  );
});

function LyricsEditor(props: LoadedLyricsProps) {
  const editor = useLyricsEditor(props);
  const deferredText = useDeferredValue(editor.text);
  const isKeyboardVisible = useKeyboardVisibility();
  const bottomInset = useSafeAreaInsets().bottom;

  return (
    <>
      <ScreenHeader
        title={TITLE}
        action={
          <HeaderSaveButton
            disabled={!editor.hasChanges}
            isBusy={editor.isSaving}
            onPress={editor.saveText}
          />
        }
      />
      <View style={[styles.body, { paddingBottom: 8 + (isKeyboardVisible ? 0 : bottomInset) }]}>
        {!isKeyboardVisible && (
          <View style={styles.row}>
            <TrackSummary track={props.track} />
          </View>
        )}
        {!isKeyboardVisible && editor.isDraftRestored && (
          <Notice message="Your unsaved text was restored." />
        )}
        <TextField
          label="Lyrics"
          placeholder={PLACEHOLDER}
          multiline
          isFlexible
          readOnly={editor.isSaving}
          value={editor.text}
          error={editor.errorMessage}
          onChangeText={editor.changeText}
          style={styles.input}
        />
        <View style={styles.row}>
          <Button label="Import file" icon={FileInput} size="small" onPress={editor.importFile} />
          <TextStatus text={deferredText} />
          {props.lyrics && (
            <IconButton
              icon={Trash}
              label="Delete lyrics"
              color="dangerText"
              onPress={editor.deleteText}
            />
          )}
        </View>
      </View>
    </>
  );
}

export function LyricsEditorScreen({ route }: ScreenProps<'LyricsEditor'>) {
  return <LyricsLoader trackId={route.params.trackId} title={TITLE} content={LyricsEditor} />;
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 12, paddingHorizontal: PAGE_PADDING, paddingTop: 4 },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: { lineHeight: 22 },
  status: { flex: 1 },
});
