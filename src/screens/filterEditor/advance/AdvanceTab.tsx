import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmationProvider';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Track } from '@/domain/track';
import { useBackButton } from '@/hooks/useBackButton';
import { useStores } from '@/hooks/useStores';

import { TrackPickerSheet } from '../TrackPickerSheet';
import { Arrangement } from './Arrangement';
import type { SegmentEditor } from './useSegmentDraft';

interface AdvanceTabProps {
  /** The "Apply to" track. */
  track: Track | null;
  editor: SegmentEditor;
  onPickTrack(trackId: string): void;
}

export function AdvanceTab({ track, editor, onPickTrack }: AdvanceTabProps) {
  const { playerActions } = useStores();
  const confirm = useConfirm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  useBackButton(editor.draft !== null, requestCloseDraft);

  /** Resolves to false when the user keeps editing. */
  async function requestCloseDraft(): Promise<boolean> {
    const canCloseDraft =
      !editor.hasChanges ||
      (await confirm({
        title: 'Discard this segment?',
        message: 'It isn’t saved yet. Your other segments stay.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canCloseDraft) {
      editor.closeDraft();
    }
    return canCloseDraft;
  }

  async function openPicker() {
    setIsPickerOpen(await requestCloseDraft());
  }

  async function pickTrack({ id }: Track) {
    await playerActions.cueTrack(id);
    onPickTrack(id);
  }

  return (
    <>
      {track ? (
        <Arrangement key={track.id} track={track} editor={editor} onChangeTrack={openPicker} />
      ) : (
        <EmptyState
          icon={AudioWaveform}
          title="Arrange a track"
          message="Give each part of a track its own effect, or skip the parts you never want to hear."
        >
          <Button label="Choose a track" variant="solid" onPress={openPicker} />
        </EmptyState>
      )}
      <TrackPickerSheet
        title="Apply to"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={pickTrack}
      />
    </>
  );
}
