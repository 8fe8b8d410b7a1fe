import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import type { CoverDraft, CoverDrafts } from '@/features/covers/coverDrafts';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

export const TILE_PADDING = 4;

export function SkeletonTile({ opacity }: { opacity: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, { opacity }]}>
      <View style={styles.tile} />
    </View>
  );
}

interface CoverTileProps {
  url: string;
  label: string;
  drafts: CoverDrafts;
  onChoose(draft: CoverDraft): void;
}

/** Shows a downloaded file, because an `<Image>` with the URL would bypass the transport's rules. */
export function CoverTile({ url, label, drafts, onChoose }: CoverTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [state, setState] = useState<'loading' | 'failed' | CoverDraft>('loading');
  const isLoading = state === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const controller = new AbortController();
    drafts.downloadCover(url, controller.signal).then(setState, () => setState('failed'));
    return () => controller.abort();
  }, [drafts, url, isLoading]);

  return (
    <View style={styles.cell}>
      {state === 'loading' && (
        <View style={styles.tile}>
          <ActivityIndicator aria-label={`${label}, loading`} color={colors.secondaryText} />
        </View>
      )}
      {state === 'failed' && (
        <Tappable
          aria-label={`${label} didn’t load. Retry`}
          onPress={() => setState('loading')}
          style={styles.tile}
        >
          <Icon icon={RotateCw} />
          <AppText size={13} weight={600}>
            Retry
          </AppText>
        </Tappable>
      )}
      {typeof state === 'object' && (
        <Tappable aria-label={label} onPress={() => onChoose(state)} style={styles.tile}>
          <Image source={{ uri: state.previewUri }} style={StyleSheet.absoluteFill} />
        </Tappable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { width: '33.33%', padding: TILE_PADDING },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderRadius: RADII.field,
    backgroundColor: colors.placeholder,
  },
}));
