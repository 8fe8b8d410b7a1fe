import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMiniPlayerSpace } from '@/components/MiniPlayer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScreenContent } from '@/components/ui/Screen';

import { WelcomeArtwork } from './WelcomeArtwork';

/** Below this window height, divided by the font scale, the artwork is scaled down. */
const MIN_HEIGHT_FOR_FULL_ARTWORK = 620;

export function Welcome({ onImport }: { onImport(kind: 'files' | 'directory'): void }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_FULL_ARTWORK;
  return (
    <ScreenContent bottomSpace={useMiniPlayerSpace()} contentContainerStyle={styles.content}>
      <View style={isCompact && styles.compactArtwork}>
        <WelcomeArtwork />
      </View>
      <View style={styles.text}>
        <AppText role="heading" size={20} weight={700} align="center">
          No music yet
        </AppText>
        <AppText color="secondaryText" align="center">
          Add songs from this device, then slow them down, speed them up or put them in a concert
          hall.
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label="Add music"
          icon={Plus}
          size="large"
          variant="solid"
          onPress={() => onImport('files')}
        />
        <Button
          label="Add folder"
          icon={FolderPlus}
          variant="ghost"
          onPress={() => onImport('directory')}
        />
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 24 },
  compactArtwork: { marginVertical: -24, transform: [{ scale: 0.8 }] },
  text: { maxWidth: 300, gap: 8 },
  actions: { width: 240, gap: 6 },
});
