import { screen } from '@testing-library/react-native';

import { pressControl, runAndFlush } from '@test/support/renderApp';
import { chooseLyricsAction, renderLyricsCard } from '@test/support/renderLyricsCard';
import { getCurrentTitle } from '@test/support/testStores';

async function renderSync() {
  const app = await renderLyricsCard('One\nTwo');
  await app.emitPosition(60_000);
  await chooseLyricsAction('Sync by tapping');
  await pressControl('Play from the start');

  async function tapAt(positionMs, controlName = 'Tap as the line starts') {
    await app.emitPosition(positionMs);
    await pressControl(controlName);
  }
  return { ...app, tapAt };
}

describe('LyricsSyncScreen', () => {
  it('restarts the track', async () => {
    const { getPositionMs } = await renderSync();
    expect(getPositionMs()).toBe(0);
  });

  it('saves the position of each tap and break', async () => {
    const { tapAt, getEntry } = await renderSync();
    await tapAt(1000);
    await tapAt(4000, 'Break');
    await tapAt(9500);
    await pressControl('Save');
    expect(getEntry().lyrics.text).toBe('[00:01.00]One\n[00:04.00]\n[00:09.50]Two');
  });

  it('rewinds to 3 s before a tap that is undone', async () => {
    const { tapAt, getPositionMs } = await renderSync();
    await tapAt(1000);
    await tapAt(9000);
    await pressControl('Undo');
    expect(screen.getByText('1 of 2 lines')).toBeOnTheScreen();
    expect(getPositionMs()).toBe(6000);
  });

  it('keeps the lines that were not reached', async () => {
    const { tapAt, getEntry } = await renderSync();
    await tapAt(1000);
    await pressControl('Save');
    await pressControl('Save anyway');
    await screen.findByText('Lyrics synced');
    expect(getEntry().lyrics.text).toBe('[00:01.00]One\nTwo');
  });

  it('resumes at the last tap after playback has moved to another track', async () => {
    const app = await renderSync();
    await app.tapAt(7000);
    await runAndFlush(app.stores.player.skipToNext);
    await pressControl('Resume');
    expect([getCurrentTitle(app), app.getPositionMs()]).toEqual(['A', 7000]);
  });

  it('keeps the taps when the save fails', async () => {
    const { tapAt, services } = await renderSync();
    await tapAt(1000);
    await tapAt(2000);
    services.sqlite.shouldFailWrites = true;
    await pressControl('Save');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText('2 of 2 lines')).toBeOnTheScreen();
  });

  it('asks before leaving with unsaved taps', async () => {
    const { tapAt } = await renderSync();
    await tapAt(1000);
    await pressControl('Back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
