import { render, screen } from '@testing-library/react-native';

import { StoresContext } from '@/hooks/useStores';
import { addSegment } from '@test/support/filterEditorData';
import { startPlaying } from '@test/support/testStores';

import { SeekBar } from './SeekBar';

async function renderSeekBarAt(positionMs) {
  const app = await startPlaying(['A']);
  await addSegment(app, app.tracks[0], { effectId: 'underwater' });
  await app.stores.playerActions.selectEffect('nightcore');
  app.services.audioEngine.emitPosition(positionMs);
  render(
    <StoresContext value={app.stores}>
      <SeekBar track={app.tracks[0]} />
    </StoresContext>,
  );
}

describe('SeekBar', () => {
  it("names the segment that replaces the track's effect", async () => {
    await renderSeekBarAt(10_000);
    expect(screen.getByLabelText('Segment: Underwater until 0:30')).toBeOnTheScreen();
  });

  it("shows the track's speed outside segments", async () => {
    await renderSeekBarAt(30_000);
    expect(screen.getByText('1.35×')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Segment/)).toBeNull();
  });

  it('announces the number of segments', async () => {
    await renderSeekBarAt(0);
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /1 segment$/ });
  });
});
