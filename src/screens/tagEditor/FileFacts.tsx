import FileMusic from 'lucide-react-native/icons/file-music';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { formatFileSize, joinDetails } from '@/domain/format';
import type { Track } from '@/domain/track';
import { isAppUri } from '@/features/trackFiles/trackFiles';

export function FileFacts({ track }: { track: Track }) {
  const { uri, fileName, fileFormat, sampleRate, bitsPerSample, sizeBytes } = track;
  return (
    <View accessible style={styles.row}>
      <Icon icon={FileMusic} size={16} color="secondaryText" />
      <View style={styles.lines}>
        <AppText size={12} weight={500} color="secondaryText">
          {joinDetails(fileName, isAppUri(uri) && 'Undertone’s own copy')}
        </AppText>
        <AppText size={12} color="secondaryText">
          {joinDetails(
            fileFormat.toUpperCase(),
            `${sampleRate / 1000} kHz`,
            bitsPerSample !== null && `${bitsPerSample}-bit`,
            formatFileSize(sizeBytes),
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  lines: { flex: 1, gap: 2 },
});
