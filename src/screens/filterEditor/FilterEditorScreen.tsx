import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function FilterEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="Filter Editor" />
    </Screen>
  );
}
