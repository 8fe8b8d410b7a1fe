import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Metro defers a named import until its first use, which keeps this file off the launch path.
import { libraries, paragraphs } from '@/assets/licenses.json';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { PAGE_PADDING } from '@/theme/tokens';

type Library = (typeof libraries)[number];

export function LicensesScreen() {
  const insets = useSafeAreaInsets();
  const [library, setLibrary] = useState<Library | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <FlashList
        data={libraries}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: insets.bottom + PAGE_PADDING }}
        ListHeaderComponent={
          <AppText color="secondaryText" style={styles.introduction}>
            Undertone is built with these open-source projects. Tap one to read its licence.
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            trailing={<Icon icon={ChevronRight} size={18} color="secondaryText" />}
            onPress={() => {
              setLibrary(item);
              setIsSheetOpen(true);
            }}
            style={styles.row}
          />
        )}
      />
      <Sheet title={library?.name} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ScrollView contentContainerStyle={styles.paragraphs}>
          {library?.paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} size={13} selectable>
              {paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </ScrollView>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: PAGE_PADDING, paddingVertical: 8 },
  row: { paddingHorizontal: PAGE_PADDING },
  paragraphs: { gap: 10, paddingHorizontal: PAGE_PADDING, paddingBottom: 12 },
});
