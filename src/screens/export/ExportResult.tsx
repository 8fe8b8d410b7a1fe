import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, View } from 'react-native';

import { Cover } from '@/components/Cover';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ScreenContent } from '@/components/ui/Screen';
import type { ExportJob } from '@/domain/exportJob';
import { formatExportedFile } from '@/domain/exportText';
import type { Track } from '@/domain/track';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { useFileActions } from './useFileActions';

const COVER_HEIGHT_FRACTION = 0.2;

interface ExportResultProps {
  job: ExportJob;
  track: Track;
  onDismiss(): void;
}

export function ExportResult({ job, track, onDismiss }: ExportResultProps) {
  const styles = useStyles();
  const { share, save, add } = useFileActions(job);
  const coverSize = Math.round(useWindowDimensions().height * COVER_HEIGHT_FRACTION);
  return (
    <ScreenContent contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        <View style={styles.cover}>
          <Cover track={track} size={coverSize} radius={RADII.sheet} />
          <View style={styles.badge}>
            <IconTile
              icon={Check}
              size={40}
              isRound
              color="onAccent"
              backgroundColor="accentFill"
            />
          </View>
        </View>
        <AppText role="heading" size={20} weight={700} align="center">
          Your file is ready
        </AppText>
        <AppText weight={500} align="center" numberOfLines={3}>
          {job.fileName}
        </AppText>
        <AppText size={13} color="secondaryText" align="center" isTabular>
          {formatExportedFile(job)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button {...share} variant="solid" size="large" />
        <View style={styles.actionRow}>
          <Button {...save} style={styles.rowButton} />
          <Button {...add} style={styles.rowButton} />
        </View>
        <Button label="Export another version" variant="ghost" onPress={onDismiss} />
      </View>
    </ScreenContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  cover: { marginBottom: 18 },
  badge: {
    position: 'absolute',
    right: -14,
    bottom: -14,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.page,
  },
  actions: { gap: 10 },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  rowButton: { flexGrow: 1 },
}));
