import type { LucideIcon } from 'lucide-react-native';
import FolderDown from 'lucide-react-native/icons/folder-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';

import type { ExportJob } from '@/domain/exportJob';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

export interface FileAction {
  label: string;
  icon: LucideIcon;
  isBusy: boolean;
  onPress(): void;
}

/** Returns what can be done with a finished job's file. One action runs at a time. */
export function useFileActions(job: ExportJob): Record<'share' | 'save' | 'add', FileAction> {
  const { shareFile, saveFile, addFileToLibrary } = useStores().exports.getState();
  const { showToast, showError } = useToasts();
  const [busyLabel, setBusyLabel] = useState<string | null>(null);
  // A second tap can arrive before the state has rendered.
  const isRunning = useRef(false);

  function createAction(label: string, icon: LucideIcon, run: () => Promise<void>): FileAction {
    async function runAction() {
      if (!isRunning.current) {
        isRunning.current = true;
        setBusyLabel(label);
        await run().catch(showError);
        isRunning.current = false;
        setBusyLabel(null);
      }
    }
    return { label, icon, isBusy: busyLabel === label, onPress: runAction };
  }

  return {
    share: createAction('Share', Share2, () => shareFile(job)),
    save: createAction('Save to device', FolderDown, async () => {
      if (await saveFile(job)) {
        showToast('Saved to your device');
      }
    }),
    add: createAction('Add to library', ListPlus, async () => {
      const isAdded = await addFileToLibrary(job);
      showToast(isAdded ? 'Added to your library' : 'Already in your library');
    }),
  };
}
