import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function LyricsSyncScreen() {
  return (
    <Screen>
      <ScreenHeader title="Sync lyrics" />
    </Screen>
  );
}
