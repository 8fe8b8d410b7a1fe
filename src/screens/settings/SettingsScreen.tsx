import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MiniPlayer, useMiniPlayerSpace } from '@/components/MiniPlayer';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenContent, ScreenHeader } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LabelledSlider } from '@/components/ui/Slider';
import { CROSSFADE_RANGE_MS } from '@/domain/settings';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import type { ScreenProps } from '@/navigation/routes';
import { ExportsSettingsRow } from '@/screens/export/ExportsSettingsRow';

import { version } from '../../../package.json';
import { AmbientCacheCard } from './AmbientCacheCard';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PRIVACY_STATEMENT =
  'Undertone has no account, collects no data and shares none. Your music never leaves this ' +
  'device unless you share it. The app goes online only when you search for lyrics or a ' +
  'cover, or download a sound. Only that request is sent, and it is always encrypted.';

function CrossfadeCard() {
  const { crossfadeMs, updateSettings } = useStore(useStores().settings);
  const { showError } = useToasts();
  const [draftMs, setDraftMs] = useState<number | null>(null);
  const shownMs = draftMs ?? crossfadeMs;

  async function saveCrossfade(newCrossfadeMs: number) {
    await updateSettings({ crossfadeMs: Math.round(newCrossfadeMs) }).catch(showError);
    setDraftMs(null);
  }

  return (
    <Card style={styles.paddedCard}>
      <LabelledSlider
        label="Crossfade between effects"
        valueText={`${Math.round(shownMs)} ms`}
        value={shownMs}
        min={CROSSFADE_RANGE_MS.min}
        max={CROSSFADE_RANGE_MS.max}
        step={10}
        accessibilityStep={10}
        onChange={setDraftMs}
        onCommit={saveCrossfade}
        onReset={() => saveCrossfade(CROSSFADE_RANGE_MS.default)}
      />
      <AppText size={13} color="secondaryText">
        How long one effect takes to blend into the next.
      </AppText>
    </Card>
  );
}

function ThemeCard() {
  const { themeMode, updateSettings } = useStore(useStores().settings);
  const { showError } = useToasts();
  return (
    <Card style={styles.paddedCard}>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        selectedValue={themeMode}
        onSelect={(newMode) => updateSettings({ themeMode: newMode }).catch(showError)}
      />
    </Card>
  );
}

function AboutCard({ onOpenLicenses }: { onOpenLicenses(): void }) {
  return (
    <Card>
      <ListRow
        title="Version"
        leading={<IconTile icon={Info} />}
        trailing={<AppText color="secondaryText">{version}</AppText>}
      />
      <Divider />
      <ListRow title="Privacy" leading={<IconTile icon={ShieldCheck} />} />
      <View style={styles.privacy}>
        <AppText size={13} color="secondaryText">
          {PRIVACY_STATEMENT}
        </AppText>
      </View>
      <Divider />
      <ListRow
        title="Open-source licences"
        leading={<IconTile icon={Scale} />}
        trailing={<Icon icon={ChevronRight} size={18} color="secondaryText" />}
        onPress={onOpenLicenses}
      />
    </Card>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenContent bottomSpace={useMiniPlayerSpace()}>
        <Section label="Playback">
          <CrossfadeCard />
        </Section>
        <Section label="Theme">
          <ThemeCard />
        </Section>
        <Section label="Storage">
          <AmbientCacheCard />
          <Card>
            <ExportsSettingsRow />
          </Card>
        </Section>
        <Section label="About">
          <AboutCard onOpenLicenses={() => navigation.navigate('Licenses')} />
        </Section>
      </ScreenContent>
      <MiniPlayer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  paddedCard: { padding: 14 },
  privacy: { marginTop: -10, paddingLeft: 58, paddingRight: 14, paddingBottom: 14 },
});
