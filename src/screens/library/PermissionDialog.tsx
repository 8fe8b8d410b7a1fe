import { useStore } from 'zustand';

import { Dialog } from '@/components/ui/Dialog';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

export const PERMISSION_TEXT = {
  title: 'Allow access to your music',
  message:
    'Undertone needs your permission to open audio files on this device. Your music never leaves it.',
};

/** Explains a denied permission over a library that already has tracks. */
export function PermissionDialog() {
  const { isPermissionDenied, openSystemSettings, dismissPermissionDenial } = useStore(
    useStores().imports,
  );
  const { showError } = useToasts();

  function openSettings() {
    dismissPermissionDenial();
    openSystemSettings().catch(showError);
  }

  return (
    <Dialog
      {...PERMISSION_TEXT}
      isOpen={isPermissionDenied}
      onClose={dismissPermissionDenial}
      buttons={[
        { label: 'Not now', variant: 'neutral', onPress: dismissPermissionDenial },
        { label: 'Open settings', variant: 'solid', onPress: openSettings },
      ]}
    />
  );
}
