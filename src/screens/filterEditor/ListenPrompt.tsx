import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Headphones from 'lucide-react-native/icons/headphones';
import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useStores } from '@/hooks/useStores';
import { useCurrentTrack } from '@/hooks/useTrack';

import { TrackPickerSheet } from './TrackPickerSheet';

/** Offers a track to hear effects on, while none is loaded. */
export function ListenPrompt() {
  const { playerActions } = useStores();
  const hasTrack = useCurrentTrack() !== null;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      {!hasTrack && (
        <Card>
          <ListRow
            title="Pick a track"
            subtitle="Hear each change as you make it"
            leading={<IconTile icon={Headphones} size={36} backgroundColor="accentWash" />}
            trailing={<Icon icon={ChevronRight} size={18} color="secondaryText" />}
            onPress={() => setIsPickerOpen(true)}
          />
        </Card>
      )}
      <TrackPickerSheet
        title="Listen to"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={({ id }) => playerActions.playTrack(id, [id])}
      />
    </>
  );
}
