import Headphones from 'lucide-react-native/icons/headphones';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Slider } from '@/components/ui/Slider';
import { Tappable } from '@/components/ui/Tappable';
import { formatPercent } from '@/domain/format';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';

const EARS = {
  balanceL: { letter: 'L', label: 'Left ear' },
  balanceR: { letter: 'R', label: 'Right ear' },
};

function EarSlider({ ear }: { ear: keyof typeof EARS }) {
  const { player, playerActions } = useStores();
  const { showError } = useToasts();
  const gain = useStore(player.playback, (state) => state.settings?.[ear] ?? 1);
  const { letter, label } = EARS[ear];

  useEffect(() => () => player.setPreview(ear, null), [player, ear]);

  function saveGain(newGain: number) {
    playerActions.saveBalance({ [ear]: Math.round(newGain * 100) / 100 }).catch(showError);
    player.setPreview(ear, null);
  }

  return (
    <View style={styles.ear}>
      <AppText size={12} weight={700} color="secondaryText">
        {letter}
      </AppText>
      <Slider
        label={label}
        valueText={formatPercent(gain)}
        value={gain}
        thumbSize={16}
        onChange={(newGain) => player.setPreview(ear, { [ear]: newGain })}
        onCommit={saveGain}
        style={styles.slider}
      />
      <Tappable
        aria-label={`Reset ${label}`}
        hitSlop={{ right: 8 }}
        onPress={() => saveGain(1)}
        style={styles.value}
      >
        <AppText size={12} color="secondaryText" isTabular>
          {formatPercent(gain)}
        </AppText>
      </Tappable>
    </View>
  );
}

export function BalanceControl() {
  const isSilent = useStore(
    useStores().player.playback,
    ({ settings }) => settings?.balanceL === 0 && settings.balanceR === 0,
  );
  return (
    <View>
      {/* Above the sliders, so that they stay under the finger when it appears. */}
      {isSilent && (
        <AppText role="alert" size={12} weight={500} color="dangerText" align="center">
          Both ears are at 0%. Raise one to hear.
        </AppText>
      )}
      <View style={styles.row}>
        <Icon icon={Headphones} size={16} color="secondaryText" />
        <EarSlider ear="balanceL" />
        <EarSlider ear="balanceR" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  ear: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  slider: { flex: 1 },
  value: { minWidth: 36, height: 44, justifyContent: 'center' },
});
