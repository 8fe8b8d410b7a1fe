import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp, runAndFlush } from './renderApp';
import { addTracks, startStores, type TestApp } from './testStores';

/** Renders the app on the Lyrics card of the track "A", which is in the player. */
export async function openLyricsCard(app: TestApp): Promise<void> {
  await renderApp(app);
  await pressControl('Now playing: A');
  await pressControl('Show lyrics');
}

/** Plays the track "A", which embeds `lyrics`, with "B" after it, and opens the Lyrics card. */
export async function renderLyricsCard(lyrics: string | null) {
  const app = await startStores();
  const tracks = await addTracks(app, [{ title: 'A', artist: 'Ann', lyrics }, 'B']);
  const trackIds = tracks.map((track) => track.id);
  const [trackId = ''] = trackIds;
  await app.stores.playerActions.playTrack(trackId, trackIds);
  await openLyricsCard(app);
  return {
    ...app,
    trackId,
    getEntry: () => app.stores.lyrics.getState().entriesByTrackId.get(trackId),
    getPositionMs: () => app.stores.player.position.getState().positionMs,
    emitPosition: (positionMs: number) =>
      runAndFlush(() => app.services.audioEngine.emitPosition(positionMs)),
  };
}

export async function chooseLyricsAction(name: string): Promise<void> {
  await pressControl('Edit lyrics');
  await pressControl(name);
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(input, text));
}
