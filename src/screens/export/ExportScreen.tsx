import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function ExportScreen() {
  return (
    <Screen>
      <ScreenHeader title="Export" />
    </Screen>
  );
}
