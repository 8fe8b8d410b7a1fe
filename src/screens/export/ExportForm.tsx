import { StyleSheet, View } from 'react-native';

import { EffectChipRow } from '@/components/EffectChipRow';
import { Card, Divider, Section } from '@/components/ui/Card';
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

function MixSwitches({ track, options, onChange }: FieldProps) {
  const soundNames = getSoundNames(useMixLayers());
  const hasSounds = soundNames.length > 0;
  const hasBalance = track.balanceL !== 1 || track.balanceR !== 1;
  return (
    <Card>
      <View style={styles.switchRow}>
        <SwitchRow
          label="Include ambient sounds"
          description={hasSounds ? soundNames.join(', ') : 'Choose some in the Ambient Mixer first'}
          value={hasSounds && options.includeAmbient}
          disabled={!hasSounds}
          onChange={(includeAmbient) => onChange({ includeAmbient })}
        />
      </View>
      {hasBalance && (
        <>
          <Divider />
          <View style={styles.switchRow}>
            <SwitchRow
              label="Apply ear balance"
              description={joinDetails(
                `Left ${formatPercent(track.balanceL)}`,
                `Right ${formatPercent(track.balanceR)}`,
              )}
              value={options.includeBalance}
              onChange={(includeBalance) => onChange({ includeBalance })}
            />
          </View>
        </>
      )}
    </Card>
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
      <MixSwitches {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
  lockedForm: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
  chipRow: { marginHorizontal: -PAGE_PADDING, marginVertical: -6 },
  switchRow: { paddingHorizontal: 14, paddingVertical: 6 },
});
