import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getSoundIcon } from '@/components/ambient/ambientIcons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { findLayer } from '@/domain/ambientMix';
import type { AmbientSound, SoundStatus } from '@/domain/ambientSound';
import { getErrorMessage } from '@/domain/errorMessages';
import { getErrorCode } from '@/domain/errors';
import { formatPercent } from '@/domain/format';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { getSoundStatus } from '@/stores/ambient/soundStore';
import type { ColorRole } from '@/theme/palettes';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { ProgressRing } from './ProgressRing';

const ICON_TILE_SIZE = 44;

const COLORS = {
  active: { icon: 'onAccent', circle: 'accentFill', name: 'accentText' },
  ready: { icon: 'text', circle: 'inset', name: 'text' },
  remote: { icon: 'secondaryText', circle: 'inset', name: 'secondaryText' },
  downloading: { icon: 'accentText', circle: 'inset', name: 'text' },
  failed: { icon: 'dangerText', circle: 'dangerWash', name: 'text' },
} satisfies Record<SoundStatus | 'active', Record<string, ColorRole>>;

const STATUS_SUFFIXES: Record<SoundStatus, string> = {
  ready: '',
  remote: ', not downloaded',
  downloading: ', downloading',
  failed: ', download failed, tap to retry',
};

function DownloadProgress({ sound }: { sound: AmbientSound }) {
  const styles = useStyles();
  const percent = useStore(useStores().ambientSounds, ({ downloads }) => {
    const download = downloads[sound.id];
    return download?.status === 'downloading' ? Math.round(download.progress * 100) : 0;
  });
  return (
    <View role="progressbar" aria-valuenow={percent} style={[StyleSheet.absoluteFill, styles.ring]}>
      <View style={StyleSheet.absoluteFill}>
        <ProgressRing size={ICON_TILE_SIZE} progress={percent / 100} />
      </View>
      <AppText size={11} weight={600} color="accentText" isTabular maxFontSizeMultiplier={1}>
        {formatPercent(percent / 100)}
      </AppText>
    </View>
  );
}

export function SoundTile({ sound }: { sound: AmbientSound }) {
  const styles = useStyles();
  const { ambientMix, ambientSounds } = useStores();
  const { showToast, showError } = useToasts();
  const status = useStore(ambientSounds, (state) => getSoundStatus(state, sound.id));
  const isActive = useStore(ambientMix, ({ layers }) => findLayer(layers, sound.id) !== undefined);
  const colors = COLORS[isActive ? 'active' : status];

  async function addSound() {
    try {
      await ambientMix.getState().addSound(sound.id);
    } catch (error) {
      if (getErrorCode(error) === 'NO_CONNECTION') {
        showToast(getErrorMessage(error), { label: 'Retry', onPress: addSound });
      } else {
        showError(error);
      }
    }
  }

  return (
    <Tappable
      role="checkbox"
      aria-label={sound.name + STATUS_SUFFIXES[status]}
      aria-checked={isActive}
      aria-busy={status === 'downloading'}
      onPress={isActive ? () => ambientMix.getState().removeSound(sound.id) : addSound}
      style={[styles.tile, isActive && styles.activeTile]}
    >
      <View style={styles.iconBox}>
        {status === 'downloading' ? (
          <DownloadProgress sound={sound} />
        ) : (
          <IconTile
            icon={getSoundIcon(sound)}
            size={ICON_TILE_SIZE}
            isRound
            color={colors.icon}
            backgroundColor={colors.circle}
          />
        )}
      </View>
      <AppText size={13} weight={600} color={colors.name} align="center" numberOfLines={2}>
        {sound.name}
      </AppText>
      <View style={styles.badge}>
        {status === 'remote' && <Icon icon={Download} size={15} color="secondaryText" />}
        {status === 'failed' && <Icon icon={RotateCw} size={15} color="dangerText" />}
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 6,
    paddingTop: 18,
    paddingBottom: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeTile: { borderColor: colors.accentText, backgroundColor: colors.accentWash },
  iconBox: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE },
  ring: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 8, right: 8 },
}));
