import { useState } from 'react';

import { HeaderSaveButton } from '@/components/ui/Screen';
import type { Effect } from '@/domain/effect';
import { describeEffect } from '@/domain/effectText';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useCurrentTrack } from '@/hooks/useTrack';

import { EffectNameDialog } from '../EffectNameDialog';
import type { EffectDraft } from './useEffectDraft';

export function SaveEffectButton({ draft }: { draft: EffectDraft }) {
  const { effects, playerActions } = useStores();
  const { showToast, showError } = useToasts();
  const track = useCurrentTrack();
  // Captured when the dialog opens, because saving changes the draft's source.
  const [dialog, setDialog] = useState<{ editedEffect: Effect | null } | null>(null);
  const { source, parameters, hasChanges } = draft;

  async function saveEffect(name: string, effectId: string | null) {
    const { createEffect, updateEffect } = effects.getState();
    const effect = await (effectId === null
      ? createEffect(name, parameters)
      : updateEffect(effectId, name, parameters));
    draft.startFrom(effect);
    showToast(`Saved “${effect.name}”`);
    // The track keeps the sound that the user has just made for it.
    if (track && (effectId === null || effectId === track.activeEffectId)) {
      await playerActions.selectEffect(effect.id).then(draft.mirrorTrack, showError);
    }
  }

  return (
    <>
      <HeaderSaveButton
        aria-label="Save effect"
        disabled={!hasChanges}
        onPress={() => setDialog({ editedEffect: source?.isTemplate ? null : source })}
      />
      {dialog && (
        <EffectNameDialog
          title={dialog.editedEffect ? 'Save changes' : 'Name your effect'}
          message={
            dialog.editedEffect
              ? 'Saving changes this effect wherever it’s used. To keep the original, save under a new name.'
              : describeEffect(parameters)
          }
          effect={dialog.editedEffect}
          canSaveAsNew={dialog.editedEffect !== null}
          onSave={saveEffect}
          onClosed={() => setDialog(null)}
        />
      )}
    </>
  );
}
