import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { EffectChipRow } from '@/components/EffectChipRow';
import { Card, Divider, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getSoundNames } from '@/domain/ambientMix';
import { getLosslessBitDepth } from '@/domain/exportEstimate';
import { EXPORT_BITRATES_KBPS, isLossless, type ExportOptions } from '@/domain/exportJob';
import { formatPercent, joinDetails } from '@/domain/format';
import type { Track } from '@/domain/track';
import { useMixLayers } from '@/hooks/useAmbientMix';
import { DISABLED_OPACITY, PAGE_PADDING } from '@/theme/tokens';

import { FormatTiles } from './FormatTiles';

const AMBIENT_LABEL = 'Include ambient sounds';
const BITRATE_OPTIONS = EXPORT_BITRATES_KBPS.map((value) => ({ value, label: `${value} kbps` }));

interface FieldProps {
  track: Track;
  options: ExportOptions;
  onChange(changes: Partial<ExportOptions>): void;
}

function QualityControl({ track, options, onChange }: FieldProps) {
  const losslessLabel = joinDetails(
    'Lossless',
    `${getLosslessBitDepth(track)}-bit`,
    `${track.sampleRate / 1000} kHz`,
  );
  // The only lossless option keeps the bit rate, for a return to a lossy format.
  const losslessOptions = [{ value: options.bitrateKbps, label: losslessLabel }];
  return (
    <SegmentedControl
      label="Quality"
      options={isLossless(options.format) ? losslessOptions : BITRATE_OPTIONS}
      selectedValue={options.bitrateKbps}
      onSelect={(bitrateKbps) => onChange({ bitrateKbps })}
    />
  );
}

function AmbientRow({ options, onChange }: FieldProps) {
  const navigation = useNavigation();
  const soundNames = getSoundNames(useMixLayers());

  function openMixer() {
    onChange({ includeAmbient: true });
    navigation.navigate('AmbientMixer');
  }

  if (soundNames.length === 0) {
    return (
      <ListRow
        title={AMBIENT_LABEL}
        subtitle="Choose them in the Ambient Mixer"
        trailing={<Icon icon={ChevronRight} size={18} color="secondaryText" />}
        onPress={openMixer}
      />
    );
  }
  return (
    <View style={styles.switchRow}>
      <SwitchRow
        label={AMBIENT_LABEL}
        description={soundNames.join(', ')}
        value={options.includeAmbient}
        onChange={(includeAmbient) => onChange({ includeAmbient })}
      />
    </View>
  );
}

function BalanceRow({ track: { balanceL, balanceR }, options, onChange }: FieldProps) {
  if (balanceL === 1 && balanceR === 1) {
    return null;
  }
  return (
    <>
      <Divider />
      <View style={styles.switchRow}>
        <SwitchRow
          label="Apply ear balance"
          description={`Left ${formatPercent(balanceL)} · Right ${formatPercent(balanceR)}`}
          value={options.includeBalance}
          onChange={(includeBalance) => onChange({ includeBalance })}
        />
      </View>
    </>
  );
}

export function ExportForm({ isLocked, ...fieldProps }: FieldProps & { isLocked: boolean }) {
  const { options, onChange } = fieldProps;
  return (
    <View aria-hidden={isLocked} style={[styles.form, isLocked && styles.lockedForm]}>
      <Section label="Effect">
        <View style={styles.chipRow}>
          <EffectChipRow
            selectedId={options.effectId}
            onSelect={(effectId) => onChange({ effectId })}
          />
        </View>
      </Section>
      <Section label="Format">
        <FormatTiles selectedFormat={options.format} onSelect={(format) => onChange({ format })} />
      </Section>
      <Section label="Quality">
        <QualityControl {...fieldProps} />
      </Section>
      <Card>
        <AmbientRow {...fieldProps} />
        <BalanceRow {...fieldProps} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
  lockedForm: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
  chipRow: { marginHorizontal: -PAGE_PADDING, marginVertical: -6 },
  switchRow: { paddingHorizontal: 14, paddingVertical: 6 },
});
