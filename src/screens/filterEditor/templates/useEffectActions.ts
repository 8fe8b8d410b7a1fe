import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';

import type { MenuAction } from '@/components/ui/ActionMenu';
import { useConfirm } from '@/components/ui/ConfirmationProvider';
import { createCopyName, type Effect } from '@/domain/effect';
import { describeEffectDeletion } from '@/domain/effectText';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useCurrentTrack } from '@/hooks/useTrack';
import { deleteEffectEverywhere, getEffectUsage } from '@/stores/effectUsage';

/** Calls `loadEffect` only once the Simple tab's draft may be replaced. */
export type OpenEffect = (loadEffect: () => Promise<Effect | null>) => Promise<void>;

/** Returns a function that lists what can be done with an effect, most useful first. */
export function useEffectActions(openEffect: OpenEffect, startRenaming: (effect: Effect) => void) {
  const stores = useStores();
  const { showToast, showError } = useToasts();
  const confirm = useConfirm();
  const track = useCurrentTrack();

  async function applyEffect({ id, name }: Effect) {
    await stores.playerActions.selectEffect(id);
    showToast(`This track now plays with “${name}”`);
  }

  function createCopy(effect: Effect) {
    const { effects, createEffect } = stores.effects.getState();
    return createEffect(createCopyName(effect.name, effects), effect);
  }

  async function confirmDeletion({ id, name }: Effect) {
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message: describeEffectDeletion(await getEffectUsage(stores, id)),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteEffectEverywhere(stores, id);
      showToast(`Deleted “${name}”`);
    }
  }

  return function listActions(effect: Effect): MenuAction[] {
    const canApply = track !== null && track.activeEffectId !== effect.id;
    const isCustom = !effect.isTemplate;
    return [
      canApply && {
        label: 'Use on track',
        icon: Check,
        onPress: () => applyEffect(effect).catch(showError),
      },
      isCustom && {
        label: 'Edit',
        icon: SlidersHorizontal,
        onPress: () => openEffect(async () => effect).catch(showError),
      },
      {
        label: 'Duplicate',
        icon: Copy,
        onPress: () => openEffect(() => createCopy(effect)).catch(showError),
      },
      isCustom && { label: 'Rename', icon: TextCursorInput, onPress: () => startRenaming(effect) },
      isCustom && {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmDeletion(effect).catch(showError),
      },
    ].filter((action) => action !== false);
  };
}
