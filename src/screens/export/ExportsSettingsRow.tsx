import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatExportStorage } from '@/domain/exportText';
import { useStores } from '@/hooks/useStores';

export function ExportsSettingsRow() {
  const navigation = useNavigation();
  const jobs = useStore(useStores().exports, (state) => state.jobs);
  return (
    <ListRow
      title="Exports"
      subtitle={formatExportStorage(jobs)}
      leading={<IconTile icon={Download} />}
      trailing={<Icon icon={ChevronRight} size={18} color="secondaryText" />}
      onPress={() => navigation.navigate('Exports')}
    />
  );
}
