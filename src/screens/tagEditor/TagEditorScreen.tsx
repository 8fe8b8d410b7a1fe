import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { HeaderSaveButton, Screen, ScreenHeader } from '@/components/ui/Screen';
import { splitFileName } from '@/domain/fileName';
import { getEditedTexts, getTagTexts } from '@/domain/tagTexts';
import type { Track } from '@/domain/track';
import { useTrack } from '@/hooks/useTrack';
import type { ScreenProps } from '@/navigation/routes';
import type { TagChanges } from '@/services/audioEngine/audioEngine';

import { CoverEditor, type CoverChoice } from './CoverEditor';
import { FileFacts } from './FileFacts';
import { TagForm } from './TagForm';
import { useCoverDrafts } from './useCoverDrafts';
import { useTagSave } from './useTagSave';

const TITLE = 'Edit tags';

function getCoverChanges(cover: CoverChoice): TagChanges {
  if (cover === 'unchanged') {
    return {};
  }
  return { coverPath: cover === 'removed' ? '' : cover.imagePath };
}

function TagEditor({ track }: { track: Track }) {
  const [initialTexts] = useState(() => getTagTexts(track));
  const [texts, setTexts] = useState(initialTexts);
  const [cover, setCover] = useState<CoverChoice>('unchanged');
  const coverDrafts = useCoverDrafts(track.id);
  const changes = { ...getEditedTexts(initialTexts, texts), ...getCoverChanges(cover) };
  const { hasChanges, isSaving, isWaiting, errorMessage, saveChanges } = useTagSave(track, changes);

  return (
    <>
      <ScreenHeader
        title={TITLE}
        action={<HeaderSaveButton disabled={!hasChanges} isBusy={isSaving} onPress={saveChanges} />}
      />
      <TagForm
        texts={texts}
        titlePlaceholder={splitFileName(track.fileName).baseName}
        isEditable={!isSaving}
        onChangeText={(field, text) => setTexts((latest) => ({ ...latest, [field]: text }))}
        notice={
          isWaiting ? (
            <Notice message="Your changes will be saved as soon as this track’s export has finished." />
          ) : (
            errorMessage && <Notice isError message={errorMessage} />
          )
        }
        header={
          <CoverEditor
            track={track}
            cover={cover}
            drafts={coverDrafts}
            query={{ artist: texts.artist.trim(), album: texts.album.trim() }}
            isDisabled={isSaving}
            onChange={setCover}
          />
        }
        footer={<FileFacts track={track} />}
      />
    </>
  );
}

export function TagEditorScreen({ route }: ScreenProps<'TagEditor'>) {
  const track = useTrack(route.params.trackId);
  return (
    <Screen>
      {track ? (
        <TagEditor track={track} />
      ) : (
        <>
          <ScreenHeader title={TITLE} />
          <EmptyState
            icon={FileX}
            title="Track removed"
            message="It’s no longer in your library."
          />
        </>
      )}
    </Screen>
  );
}
