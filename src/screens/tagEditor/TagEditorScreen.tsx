import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function TagEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="Edit tags" />
    </Screen>
  );
}
