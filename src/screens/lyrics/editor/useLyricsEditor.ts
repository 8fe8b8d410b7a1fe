import { useEffect, useState } from 'react';

import { useConfirm } from '@/components/ui/ConfirmationProvider';
import { getErrorMessage } from '@/domain/errorMessages';
import { normalizeLineEnds } from '@/domain/lyricsParser';
import { readLyricsFile } from '@/features/lyrics/readLyricsFile';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

import type { LoadedLyricsProps } from '../LyricsLoader';

const DRAFT_DELAY_MS = 500;

export function useLyricsEditor({ track, lyrics, draftText }: LoadedLyricsProps) {
  const { lyrics: store, services } = useStores();
  const { saveLyrics, deleteLyrics, saveDraft } = store.getState();
  const { showToast } = useToasts();
  const confirm = useConfirm();
  // Fixed when the editor opens, so that a deletion does not turn the text into a draft.
  const [savedText] = useState(normalizeLineEnds(lyrics?.text ?? ''));
  const [text, setText] = useState(draftText ?? savedText);
  const [isDraftRestored] = useState(text !== savedText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const hasChanges = text !== savedText && (text.trim() !== '' || savedText !== '');

  const showFailure = (error: unknown) => setErrorMessage(getErrorMessage(error));
  // A draft that cannot be deleted is only offered once more.
  const discardDraft = () => saveDraft(track.id, null).catch(() => undefined);
  const closeScreen = useUnsavedChangesGuard(
    hasChanges,
    lyrics ? 'Your edits will be lost. The saved lyrics stay.' : 'What you wrote will be lost.',
    discardDraft,
  );

  useEffect(() => {
    if (isSaving) {
      return undefined;
    }
    const timeout = setTimeout(() => {
      saveDraft(track.id, hasChanges ? text : null).catch(showFailure);
    }, DRAFT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [saveDraft, track.id, text, hasChanges, isSaving]);

  async function commitChange(writeChange: () => Promise<void>, successMessage: string) {
    setIsSaving(true);
    try {
      await writeChange();
    } catch (error) {
      setIsSaving(false);
      showFailure(error);
      return;
    }
    await discardDraft();
    showToast(successMessage);
    closeScreen();
  }

  async function deleteText() {
    const isConfirmed = await confirm({
      title: 'Delete lyrics?',
      message: `The lyrics of “${track.title}” are removed from Undertone. The music file isn’t changed.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await commitChange(() => deleteLyrics(track.id), 'Lyrics deleted');
    }
  }

  async function saveText() {
    if (text.trim() === '') {
      await deleteText();
      return;
    }
    const offsetMs = lyrics?.offsetMs ?? 0;
    await commitChange(
      () => saveLyrics({ trackId: track.id, text, source: 'manual', offsetMs }),
      'Lyrics saved',
    );
  }

  function changeText(newText: string) {
    setText(newText);
    setErrorMessage(null);
  }

  async function importFile() {
    const file = await services.mediaFiles.pickTextFile();
    if (!file) {
      return;
    }
    const fileText = await readLyricsFile(services.mediaFiles, file.uri);
    const shouldReplace =
      text.trim() === '' ||
      (await confirm({
        title: 'Replace the text?',
        message: `“${file.name}” replaces everything in the editor.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (shouldReplace) {
      changeText(fileText);
    }
  }

  return {
    text,
    hasChanges,
    isDraftRestored,
    isSaving,
    errorMessage,
    changeText,
    saveText,
    deleteText,
    importFile: () => importFile().catch(showFailure),
  };
}
