import FolderLock from 'lucide-react-native/icons/folder-lock';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

import { PERMISSION_TEXT } from './PermissionDialog';
import { Welcome } from './Welcome';

export function EmptyLibrary({ onImport }: { onImport(kind: 'files' | 'directory'): void }) {
  const { isPermissionDenied, progress, openSystemSettings } = useStore(useStores().imports);
  const { showError } = useToasts();

  if (progress) {
    return <SkeletonRows />;
  }
  if (isPermissionDenied) {
    return (
      <EmptyState icon={FolderLock} {...PERMISSION_TEXT}>
        <Button
          label="Open settings"
          variant="solid"
          onPress={() => openSystemSettings().catch(showError)}
        />
        <Button label="Try again" variant="ghost" onPress={() => onImport('files')} />
      </EmptyState>
    );
  }
  return <Welcome onImport={onImport} />;
}
