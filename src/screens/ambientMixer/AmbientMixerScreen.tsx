import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function AmbientMixerScreen() {
  return (
    <Screen>
      <ScreenHeader title="Ambient Mixer" />
    </Screen>
  );
}
