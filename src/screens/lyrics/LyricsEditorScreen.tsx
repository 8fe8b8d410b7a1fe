import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function LyricsEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="Lyrics" />
    </Screen>
  );
}
