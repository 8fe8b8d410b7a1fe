import Globe from 'lucide-react-native/icons/globe';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { Image, Keyboard, StyleSheet, View } from 'react-native';

import { Cover } from '@/components/Cover';
import { Button } from '@/components/ui/Button';
import type { Track } from '@/domain/track';
import type { CoverDraft, CoverDrafts } from '@/features/covers/coverDrafts';
import { useToasts } from '@/hooks/useToasts';
import { RADII } from '@/theme/tokens';

import { CoverSearchSheet, type CoverQuery } from './coverSearch/CoverSearchSheet';

export type CoverChoice = 'unchanged' | 'removed' | CoverDraft;

const MAX_COVER_SIZE = 148;

interface CoverEditorProps {
  track: Track;
  cover: CoverChoice;
  drafts: CoverDrafts;
  /** Prefills the online search. */
  query: CoverQuery;
  isDisabled: boolean;
  onChange(cover: CoverChoice): void;
}

function CoverPreview({ track, cover, size }: { track: Track; cover: CoverChoice; size: number }) {
  if (typeof cover === 'string') {
    const coverUri = cover === 'removed' ? null : track.coverUri;
    return <Cover track={{ id: track.id, coverUri }} size={size} radius={RADII.card} />;
  }
  return (
    <Image
      accessible
      aria-label="New cover"
      source={{ uri: cover.previewUri }}
      style={{ width: size, height: size, borderRadius: RADII.card }}
    />
  );
}

export function CoverEditor({
  track,
  cover,
  drafts,
  query,
  isDisabled,
  onChange,
}: CoverEditorProps) {
  const { showError } = useToasts();
  const [coverSize, setCoverSize] = useState(MAX_COVER_SIZE);
  const [isPicking, setIsPicking] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  async function pickFromGallery() {
    setIsPicking(true);
    const draft = await drafts.pickFromGallery().catch(showError);
    setIsPicking(false);
    if (draft) {
      onChange(draft);
    }
  }

  function openSearch() {
    Keyboard.dismiss();
    setIsSearchOpen(true);
  }

  function chooseResult(draft: CoverDraft) {
    onChange(draft);
    setIsSearchOpen(false);
  }

  return (
    <View style={styles.row}>
      <View
        style={styles.cover}
        onLayout={({ nativeEvent }) => setCoverSize(nativeEvent.layout.width)}
      >
        <CoverPreview track={track} cover={cover} size={coverSize} />
      </View>
      <View style={styles.actions}>
        <Button
          label="From gallery"
          icon={ImageIcon}
          disabled={isDisabled}
          isBusy={isPicking}
          onPress={pickFromGallery}
        />
        <Button label="Find online" icon={Globe} disabled={isDisabled} onPress={openSearch} />
        {cover === 'unchanged' ? (
          <Button
            label="Remove cover"
            variant="dangerGhost"
            disabled={isDisabled || track.coverUri === null}
            onPress={() => onChange('removed')}
          />
        ) : (
          <Button
            label="Undo change"
            variant="ghost"
            disabled={isDisabled}
            onPress={() => onChange('unchanged')}
          />
        )}
      </View>
      <CoverSearchSheet
        isOpen={isSearchOpen}
        initialQuery={query}
        drafts={drafts}
        onChoose={chooseResult}
        onClose={() => setIsSearchOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  // The cover gives up width, so that the labels fit on a narrow phone with large text.
  cover: { width: MAX_COVER_SIZE, flexShrink: 1 },
  actions: { flexGrow: 1, gap: 8 },
});
