import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/exportJob';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

const FORMAT_DESCRIPTIONS: Record<ExportFormat, string> = {
  mp3: 'Plays anywhere',
  m4a: 'AAC, for phones',
  wav: 'Uncompressed',
  flac: 'Lossless',
};

interface FormatTilesProps {
  selectedFormat: ExportFormat;
  onSelect(format: ExportFormat): void;
}

export function FormatTiles({ selectedFormat, onSelect }: FormatTilesProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Format" style={styles.grid}>
      {EXPORT_FORMATS.map((format) => {
        const isSelected = format === selectedFormat;
        const name = format.toUpperCase();
        return (
          <Tappable
            key={format}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            accessibilityHint={FORMAT_DESCRIPTIONS[format]}
            onPress={() => onSelect(format)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <AppText weight={600} color={isSelected ? 'accentText' : 'text'}>
              {name}
            </AppText>
            <AppText size={12} color="secondaryText">
              {FORMAT_DESCRIPTIONS[format]}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accentText, backgroundColor: colors.accentWash },
}));
