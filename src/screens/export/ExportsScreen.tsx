import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function ExportsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Exports" />
    </Screen>
  );
}
