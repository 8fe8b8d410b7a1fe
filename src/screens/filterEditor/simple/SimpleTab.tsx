import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import { useMiniPlayerSpace } from '@/components/MiniPlayer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { ScreenContent } from '@/components/ui/Screen';
import { LabelledSlider } from '@/components/ui/Slider';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { EFFECT_RANGES, NEUTRAL_EFFECT, type EffectParameters } from '@/domain/effect';
import {
  convertCutoffToOctaves,
  convertOctavesToCutoff,
  convertOctavesToSpeed,
  CUTOFF_OCTAVE_RANGE,
  snapPitch,
  SPEED_OCTAVE_RANGE,
} from '@/domain/effectScales';
import { formatCutoff, formatPitch, formatRotation } from '@/domain/effectText';
import { formatSpeed } from '@/domain/format';

import { ActionTile } from '../ActionTile';
import { ListenPrompt } from '../ListenPrompt';
import { useEffectPreview } from '../usePreview';
import type { EffectDraft } from './useEffectDraft';

const OCTAVE_STEP = 0.005;

function SourceRow({ draft: { source, startFrom } }: { draft: EffectDraft }) {
  if (!source) {
    return null;
  }
  return (
    <View style={styles.sourceRow}>
      <ActionTile effectId={source.id} isSkip={false} />
      <View style={styles.sourceText}>
        <AppText size={12} color="secondaryText">
          {source.isTemplate ? 'Based on' : 'Editing'}
        </AppText>
        <AppText weight={600} numberOfLines={2}>
          {source.name}
        </AppText>
      </View>
      <Button label="Start fresh" icon={RotateCcw} size="small" onPress={() => startFrom(null)} />
    </View>
  );
}

export function SimpleTab({ draft }: { draft: EffectDraft }) {
  const { setParameters } = draft;
  const { speed, pitchSemitones, reverbMix, reverbRoom, lowpassHz, radio, rotationHz } =
    draft.parameters;
  const resetParameter = (key: keyof EffectParameters) =>
    setParameters({ [key]: NEUTRAL_EFFECT[key] });
  useEffectPreview(draft.previewParameters);

  return (
    <ScreenContent bottomSpace={useMiniPlayerSpace()}>
      <ListenPrompt />
      <SourceRow draft={draft} />
      <Section label="Speed and pitch">
        <Card style={styles.card}>
          <LabelledSlider
            label="Speed"
            {...SPEED_OCTAVE_RANGE}
            step={OCTAVE_STEP}
            origin={0}
            value={Math.log2(speed)}
            valueText={formatSpeed(speed)}
            onChange={(octaves) => setParameters({ speed: convertOctavesToSpeed(octaves) })}
            onReset={() => resetParameter('speed')}
          />
          <LabelledSlider
            label="Pitch"
            {...EFFECT_RANGES.pitchSemitones}
            step={0.1}
            accessibilityStep={1}
            origin={0}
            value={pitchSemitones}
            valueText={formatPitch(pitchSemitones)}
            onChange={(semitones) => setParameters({ pitchSemitones: snapPitch(semitones) })}
            onReset={() => resetParameter('pitchSemitones')}
          />
          <SwitchRow
            label="Pitch follows speed"
            description="Slower is deeper and faster is higher, like tape"
            value={draft.isPitchLinked}
            onChange={draft.setPitchLinked}
          />
        </Card>
      </Section>
      <Section label="Space">
        <Card style={styles.card}>
          <LabelledSlider
            label="Reverb mix"
            {...EFFECT_RANGES.reverbMix}
            value={reverbMix}
            valueText={String(reverbMix)}
            onChange={(value) => setParameters({ reverbMix: Math.round(value) })}
            onReset={() => resetParameter('reverbMix')}
          />
          <LabelledSlider
            label="Room size"
            {...EFFECT_RANGES.reverbRoom}
            value={reverbRoom}
            valueText={String(reverbRoom)}
            onChange={(value) => setParameters({ reverbRoom: Math.round(value) })}
            onReset={() => resetParameter('reverbRoom')}
          />
          <LabelledSlider
            label="8D rotation"
            {...EFFECT_RANGES.rotationHz}
            value={rotationHz}
            valueText={formatRotation(rotationHz)}
            onChange={(value) => setParameters({ rotationHz: Number(value.toFixed(2)) })}
            onReset={() => resetParameter('rotationHz')}
          />
        </Card>
      </Section>
      <Section label="Tone">
        <Card style={styles.card}>
          <LabelledSlider
            label="Low-pass cutoff"
            {...CUTOFF_OCTAVE_RANGE}
            step={OCTAVE_STEP}
            value={convertCutoffToOctaves(lowpassHz)}
            valueText={formatCutoff(lowpassHz)}
            onChange={(octaves) => setParameters({ lowpassHz: convertOctavesToCutoff(octaves) })}
            onReset={() => resetParameter('lowpassHz')}
          />
          <SwitchRow
            label="Radio"
            description="Thin and narrow, like an old speaker"
            value={radio}
            onChange={(value) => setParameters({ radio: value })}
          />
        </Card>
      </Section>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: 14, paddingBottom: 4 },
  sourceRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  sourceText: { flex: 1 },
});
