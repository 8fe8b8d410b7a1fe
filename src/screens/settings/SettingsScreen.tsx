import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
    </Screen>
  );
}
