import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import * as appTextModule from '@/components/ui/AppText';
import { pressControl, runAndFlush } from '@test/support/renderApp';
import { renderLyricsCard } from '@test/support/renderLyricsCard';

const LYRICS = '[00:01]One\n[00:05]Two\n[00:05]Dos\n[00:09]\n[00:12]Three\nUntimed';

const getHighlightedLines = () =>
  screen
    .queryAllByRole('button', { selected: true })
    .map((line) => line.props.accessibilityLabel ?? line.props['aria-label']);

afterEach(() => jest.restoreAllMocks());

describe('LyricsFace', () => {
  it.each([
    ['nothing before the first line', 0, []],
    ['the current line', 1000, ['One']],
    ['a line with its translation', 6000, ['Two', 'Dos']],
    ['no words during a gap', 10_000, ['Instrumental']],
    ['no untimed line', 13_000, ['Three']],
  ])('highlights %s', async (_, positionMs, expectedLines) => {
    const { emitPosition } = await renderLyricsCard(LYRICS);
    await emitPosition(positionMs);
    expect(getHighlightedLines()).toEqual(expectedLines);
  });

  it('renders only the lines whose highlight changes', async () => {
    const { emitPosition } = await renderLyricsCard('[00:01]L1\n[00:05]L2\n[00:09]L3');
    await emitPosition(1000);
    const renderText = jest.spyOn(appTextModule, 'AppText');
    await emitPosition(2000);
    await emitPosition(5000);
    const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
    expect(renderedTexts.filter((text) => /^L\d$/.test(text))).toEqual(['L1', 'L2']);
  });

  it('mounts only a few of thousands of lines', async () => {
    await renderLyricsCard(
      Array.from({ length: 5000 }, (_, index) => `[${index}:00]Line`).join('\n'),
    );
    expect(screen.getAllByText('Line').length).toBeLessThan(40);
  });

  it('seeks to a tapped line', async () => {
    const { getPositionMs } = await renderLyricsCard(LYRICS);
    await pressControl('Three');
    expect(getPositionMs()).toBe(12_000);
  });

  it('highlights later with a positive offset', async () => {
    const { emitPosition } = await renderLyricsCard(LYRICS);
    await emitPosition(5100);
    await pressControl('Adjust lyrics timing');
    await pressControl('Show lyrics later');
    expect(getHighlightedLines()).toEqual(['One']);
  });

  it('includes the offset in a seek', async () => {
    const { getPositionMs } = await renderLyricsCard(LYRICS);
    await pressControl('Adjust lyrics timing');
    await pressControl('Show lyrics earlier');
    await pressControl('Three');
    expect(getPositionMs()).toBe(11_750);
  });

  it('shows plain lyrics as text that does not seek', async () => {
    await renderLyricsCard('[Chorus]\nLa la');
    expect(screen.getByText('[Chorus]')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'La la' })).toBeNull();
  });

  it('stays open for the next track, without searching by itself', async () => {
    const { services } = await renderLyricsCard(LYRICS);
    await pressControl('Next');
    expect(await screen.findByText('No lyrics yet')).toBeOnTheScreen();
    expect(services.lyricsSource.queries).toEqual([]);
  });

  it('offers a retry when the lyrics cannot be read', async () => {
    const { services } = await renderLyricsCard(LYRICS);
    jest.spyOn(services.sqlite, 'query').mockRejectedValueOnce(new Error('I/O error'));
    await pressControl('Next');
    await pressControl('Retry');
    expect(await screen.findByText('No lyrics yet')).toBeOnTheScreen();
  });

  it('returns to the cover on the back button', async () => {
    await renderLyricsCard(LYRICS);
    await pressControl('Hide lyrics');
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Show lyrics');
    const [, handleBackPress] = addListener.mock.lastCall;
    await runAndFlush(handleBackPress);
    expect(screen.getByRole('button', { name: 'Show lyrics' })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryAllByText('One').length).toBe(0));
  });
});
