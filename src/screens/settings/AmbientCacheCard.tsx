import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmationProvider';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CACHE_LIMITS_BYTES, getTotalBytes } from '@/domain/ambientCache';
import { formatCount, formatFileSize, joinDetails } from '@/domain/format';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

const LIMIT_OPTIONS = CACHE_LIMITS_BYTES.map((value) => ({ value, label: formatFileSize(value) }));

export function AmbientCacheCard() {
  const { settings, ambientSounds } = useStores();
  const { showToast, showError } = useToasts();
  const confirm = useConfirm();
  const { ambientCacheLimitBytes: limitBytes, updateSettings } = useStore(settings);
  const entries = useStore(ambientSounds, (state) => state.cacheEntries);
  const usedBytes = getTotalBytes(entries);
  const usageText = joinDetails(
    `${formatFileSize(usedBytes)} of ${formatFileSize(limitBytes)}`,
    formatCount(entries.length, 'sound'),
  );

  async function clearCache() {
    const isConfirmed = await confirm({
      title: 'Clear cache?',
      message:
        'Downloaded sounds are removed, and can be downloaded again. Built-in sounds and the ' +
        'sounds in your current mix stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      const freedBytes = getTotalBytes(await ambientSounds.getState().clearCache());
      showToast(
        freedBytes > 0
          ? `Freed ${formatFileSize(freedBytes)}`
          : 'Nothing to clear. Your downloaded sounds are in use.',
      );
    }
  }

  return (
    <Card>
      <ListRow
        title="Ambient cache"
        subtitle={entries.length > 0 ? usageText : 'No sounds downloaded'}
        leading={<IconTile icon={CloudDownload} />}
      />
      <View style={styles.controls}>
        <ProgressBar label="Ambient cache use" progress={usedBytes / limitBytes} />
        <SegmentedControl
          label="Cache size limit"
          options={LIMIT_OPTIONS}
          selectedValue={limitBytes}
          onSelect={(value) => updateSettings({ ambientCacheLimitBytes: value }).catch(showError)}
        />
        <AppText size={13} color="secondaryText">
          Above this limit, the sounds you played longest ago are removed.
        </AppText>
      </View>
      <Divider />
      <ListRow
        title="Clear cache"
        titleColor="dangerText"
        leading={<IconTile icon={Trash2} color="dangerText" backgroundColor="dangerWash" />}
        disabled={entries.length === 0}
        onPress={() => clearCache().catch(showError)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12, paddingHorizontal: 14, paddingTop: 2, paddingBottom: 14 },
});
