import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { getMixIcon, getSoundIcon } from '@/components/ambient/ambientIcons';
import { MixPlayPauseButton } from '@/components/ambient/MixPlayPauseButton';
import { MixStatus } from '@/components/ambient/MixStatus';
import { AppText } from '@/components/ui/AppText';
import { BottomFade } from '@/components/ui/BottomFade';
import { Button } from '@/components/ui/Button';
import {
  BUILT_IN_MIXES,
  DEFAULT_LAYER_VOLUME,
  DEFAULT_MASTER_VOLUME,
  type AmbientLayer,
} from '@/domain/ambientMix';
import { getSound } from '@/domain/ambientSound';
import { useIsMixPlaying, useLayerCount, useMixLayers } from '@/hooks/useAmbientMix';
import { useStores } from '@/hooks/useStores';
import { createThemedStyles } from '@/theme/theme';
import { PAGE_PADDING, RADII } from '@/theme/tokens';

import { MixesButton } from './MixesButton';
import { VOLUME_ROW_HEIGHT, VolumeRow } from './VolumeRow';

/** The share of the window's height that the layers may take before they scroll. */
const LAYER_LIST_HEIGHT_FRACTION = 0.2;
const CLIPPED_HEIGHT = 10;
const FADE_HEIGHT = 30;

const LayerRow = memo(function LayerRow({ soundId, volume }: AmbientLayer) {
  const { setLayerVolume, removeSound } = useStores().ambientMix.getState();
  const isPlaying = useIsMixPlaying();
  const sound = getSound(soundId);
  return (
    <VolumeRow
      name={sound.name}
      icon={getSoundIcon(sound)}
      iconColor={isPlaying ? 'accentText' : 'secondaryText'}
      volume={volume}
      defaultVolume={DEFAULT_LAYER_VOLUME}
      onChange={(newVolume) => setLayerVolume(soundId, newVolume)}
      onRemove={() => removeSound(soundId)}
    />
  );
});

function LayerList() {
  const styles = useStyles();
  const layers = useMixLayers();
  const availableHeight = useWindowDimensions().height * LAYER_LIST_HEIGHT_FRACTION;
  const visibleRowCount = Math.ceil(availableHeight / VOLUME_ROW_HEIGHT);
  const isScrollable = layers.length > visibleRowCount;
  // A partly visible row under a fade shows that the list scrolls.
  const maxHeight = visibleRowCount * VOLUME_ROW_HEIGHT - (isScrollable ? CLIPPED_HEIGHT : 0);
  return (
    <View>
      <ScrollView
        persistentScrollbar
        style={{ maxHeight }}
        contentContainerStyle={[styles.rows, isScrollable && styles.scrollableRows]}
      >
        {/* The newest layer is first, so that it is in view after the tap that added it. */}
        {[...layers].reverse().map((layer) => (
          <LayerRow key={layer.soundId} {...layer} />
        ))}
      </ScrollView>
      {isScrollable && <BottomFade color="card" fadeHeight={FADE_HEIGHT} />}
    </View>
  );
}

function MasterRow() {
  const styles = useStyles();
  const { ambientMix } = useStores();
  const masterVolume = useStore(ambientMix, (state) => state.masterVolume);
  return (
    <View style={styles.rows}>
      <View style={styles.divider} />
      <VolumeRow
        name="Master"
        icon={Volume2}
        iconColor="text"
        volume={masterVolume}
        defaultVolume={DEFAULT_MASTER_VOLUME}
        onChange={ambientMix.getState().setMasterVolume}
      />
    </View>
  );
}

function SuggestedMixes() {
  const styles = useStyles();
  const { applyLayers } = useStores().ambientMix.getState();
  return (
    <View style={styles.suggestions}>
      {BUILT_IN_MIXES.map(({ id, name, layers }) => (
        <Button
          key={id}
          label={name}
          icon={getMixIcon(id)}
          variant="neutral"
          onPress={() => applyLayers(layers)}
          style={styles.suggestion}
        />
      ))}
    </View>
  );
}

/** The current mix, docked under the grid of sounds. */
export function MixDock() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasLayers = useLayerCount() > 0;
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText role="heading" size={17} weight={700}>
            Your mix
          </AppText>
          {hasLayers ? (
            <MixStatus />
          ) : (
            <AppText size={12} color="secondaryText">
              Tap a sound to start
            </AppText>
          )}
        </View>
        <MixesButton />
        {hasLayers && <MixPlayPauseButton size="medium" />}
      </View>
      {hasLayers ? (
        <>
          <LayerList />
          <MasterRow />
        </>
      ) : (
        <SuggestedMixes />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    // The side borders follow the rounded corners, then leave the screen.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 14,
    paddingBottom: 6,
  },
  heading: { flex: 1, minHeight: 44, justifyContent: 'center' },
  rows: { paddingLeft: PAGE_PADDING, paddingRight: 6 },
  scrollableRows: { paddingBottom: FADE_HEIGHT / 2 },
  divider: { height: 1, marginRight: 14, marginBottom: 4, backgroundColor: colors.border },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 8,
  },
  suggestion: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: 8 },
}));
