import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function LyricsSearchScreen() {
  return (
    <Screen>
      <ScreenHeader title="Search lyrics" />
    </Screen>
  );
}
