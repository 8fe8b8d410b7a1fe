import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useSleepTimerSummary } from '@/hooks/useSleepTimer';

import { SleepTimerSheet } from './SleepTimerSheet';

export function SleepTimerButton({ variant }: { variant: 'ghost' | 'outlined' }) {
  const summary = useSleepTimerSummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Moon}
        label={summary ? `Sleep timer, ${summary}` : 'Sleep timer'}
        variant={variant}
        color={summary ? 'accentText' : 'text'}
        isFilled={summary !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <SleepTimerSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
