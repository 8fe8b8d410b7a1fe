import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { MixList } from './MixList';
import { SaveMixForm } from './SaveMixForm';

function SheetContent({ onClose }: { onClose(): void }) {
  const [isFormShown, setIsFormShown] = useState(false);
  return isFormShown ? (
    <SaveMixForm onFinished={() => setIsFormShown(false)} />
  ) : (
    <MixList onApplied={onClose} onSave={() => setIsFormShown(true)} />
  );
}

export function MixesButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <Button label="Mixes" icon={Bookmark} size="small" onPress={() => setIsSheetOpen(true)} />
      <Sheet title="Mixes" isOpen={isSheetOpen} onClose={closeSheet}>
        <SheetContent onClose={closeSheet} />
      </Sheet>
    </>
  );
}
