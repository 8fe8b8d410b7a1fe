import { useNavigation } from '@react-navigation/native';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';

import { PullDownScrollView } from './PullDownScrollView';

/** Not an `EmptyState`, which is taller than the card on a small phone. */
export function NoLyrics({ trackId, isCompact }: { trackId: string; isCompact: boolean }) {
  const navigation = useNavigation();
  const buttonSize = isCompact ? 'small' : 'medium';
  return (
    <PullDownScrollView contentContainerStyle={styles.content}>
      {!isCompact && <IconTile icon={MicVocal} size={56} isRound />}
      <View style={styles.text}>
        <AppText role="heading" size={17} weight={700} align="center">
          No lyrics yet
        </AppText>
        <AppText size={isCompact ? 13 : 15} color="secondaryText" align="center">
          Find them, or add your own.
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label="Search online"
          size={buttonSize}
          onPress={() => navigation.navigate('LyricsSearch', { trackId })}
        />
        <Button
          label="Write lyrics"
          variant="neutral"
          size={buttonSize}
          onPress={() => navigation.navigate('LyricsEditor', { trackId })}
        />
      </View>
    </PullDownScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: 12,
    paddingBottom: 20,
  },
  text: { gap: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
