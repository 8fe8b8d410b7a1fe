import type { LucideIcon } from 'lucide-react-native';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Clock from 'lucide-react-native/icons/clock';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { TRACK_SORT_ORDERS, type TrackSortOrder } from '@/domain/trackSearch';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

const SORT_OPTIONS: Record<TrackSortOrder, { label: string; icon: LucideIcon }> = {
  recent: { label: 'Recent', icon: Clock },
  title: { label: 'Title', icon: ArrowDownAZ },
  artist: { label: 'Artist', icon: UserRound },
  album: { label: 'Album', icon: Disc3 },
  duration: { label: 'Length', icon: Timer },
};

export function SortButton() {
  const { trackSortOrder, updateSettings } = useStore(useStores().settings);
  const { showError } = useToasts();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { label } = SORT_OPTIONS[trackSortOrder];

  return (
    <>
      <Button
        label={label}
        aria-label={`Sort by: ${label}`}
        icon={ArrowDownUp}
        size="small"
        variant="neutral"
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      />
      <ActionMenu
        title="Sort by"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={TRACK_SORT_ORDERS.map((order) => ({
          ...SORT_OPTIONS[order],
          isChecked: order === trackSortOrder,
          onPress: () => updateSettings({ trackSortOrder: order }).catch(showError),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
