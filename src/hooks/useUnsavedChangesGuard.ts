import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '@/components/ui/ConfirmationProvider';

/**
 * Asks before the screen closes while `hasChanges` is true. `message` says what is lost. Returns a
 * function that closes the screen without asking, for use after a save.
 */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  message: string,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isBypassed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isBypassed.current ||
      (await confirm({
        title: 'Discard changes?',
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave && !isBypassed.current) {
      onDiscard?.();
    }
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isBypassed.current = true;
    navigation.goBack();
  };
}
