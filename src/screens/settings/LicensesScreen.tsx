import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function LicensesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Licences" />
    </Screen>
  );
}
