import { screen } from '@testing-library/react-native';

import { AppError } from '@/domain/errors';
import { MAX_LYRICS_BYTES } from '@/domain/limits';
import { SYNCED_LYRICS } from '@test/fakes/sampleLyrics';
import { pressControl, runAndFlush } from '@test/support/renderApp';
import { chooseLyricsAction, renderLyricsCard, typeText } from '@test/support/renderLyricsCard';

async function renderSearch(prepareServices = () => undefined) {
  const app = await renderLyricsCard(null);
  await runAndFlush(() => prepareServices(app.services));
  await pressControl('Search online');
  return app;
}

async function renderSearchOverLyrics(source) {
  const app = await renderLyricsCard(null);
  const lyrics = { trackId: app.trackId, text: 'Mine', source, offsetMs: 500 };
  await runAndFlush(() => app.stores.lyrics.getState().saveLyrics(lyrics));
  await chooseLyricsAction('Search online');
  return app;
}

const createResults = (text) => [{ id: '1', preview: '', text }];

describe('LyricsSearchScreen', () => {
  it('searches once for the artist and title', async () => {
    const { services } = await renderSearch();
    expect(services.lyricsSource.queries).toEqual([{ artist: 'Ann', title: 'A' }]);
  });

  it('shows a preview of each result, and whether it is synced', async () => {
    await renderSearch();
    expect(screen.getByRole('button', { name: /^Synced/ })).toHaveTextContent(/Streetlights hum/);
    expect(screen.getByRole('button', { name: /^Not synced/ })).toHaveTextContent(/Paper boats/);
  });

  it('replaces lyrics from an earlier search without asking, and resets the offset', async () => {
    const { getEntry } = await renderSearchOverLyrics('online');
    await pressControl(/^Synced/);
    expect(getEntry().lyrics).toMatchObject({ text: SYNCED_LYRICS, offsetMs: 0 });
  });

  it('asks before replacing lyrics that the user wrote', async () => {
    const { getEntry } = await renderSearchOverLyrics('manual');
    await pressControl(/^Synced/);
    expect(getEntry().lyrics.text).toBe('Mine');
    await pressControl('Replace');
    await screen.findByText('Lyrics saved');
    expect(getEntry().lyrics.text).toBe(SYNCED_LYRICS);
  });

  it('refuses a result over 1 MB', async () => {
    await renderSearch(({ lyricsSource }) => {
      lyricsSource.results = createResults('a'.repeat(MAX_LYRICS_BYTES + 1));
    });
    await pressControl(/^Not synced/);
    expect(screen.getByText(/1 MB limit/)).toBeOnTheScreen();
  });

  it('navigates to the editor when nothing is found', async () => {
    await renderSearch(({ lyricsSource }) => {
      lyricsSource.results = createResults(' ');
    });
    expect(screen.getByText('No lyrics found')).toBeOnTheScreen();
    await pressControl('Write lyrics');
    expect(await screen.findByLabelText('Lyrics')).toBeOnTheScreen();
  });

  it('sends nothing while offline', async () => {
    const { services } = await renderSearch(({ connectivity }) => connectivity.setOnline(false));
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(services.lyricsSource.queries).toEqual([]);
  });

  it('retries after an HTTP error', async () => {
    const { services } = await renderSearch(({ network }) => {
      network.mode = 'httpError';
    });
    services.network.mode = 'success';
    await pressControl('Retry');
    expect(screen.getByText('2 results')).toBeOnTheScreen();
  });

  it('offers no retry when the endpoint is not configured', async () => {
    await renderSearch(({ lyricsSource }) => {
      jest.spyOn(lyricsSource, 'search').mockRejectedValue(new AppError('ENDPOINT_NOT_CONFIGURED'));
    });
    expect(screen.getByText(/not set up in this build/)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('ignores a late response to an earlier query', async () => {
    let resolveFirstSearch;
    await renderSearch(({ lyricsSource }) => {
      const firstSearch = new Promise((resolve) => (resolveFirstSearch = resolve));
      jest.spyOn(lyricsSource, 'search').mockReturnValueOnce(firstSearch);
    });
    await typeText('Title', 'Other');
    await pressControl('Search');
    await runAndFlush(() => resolveFirstSearch(createResults('Late')));
    expect(screen.getByText('2 results')).toBeOnTheScreen();
  });

  it('asks for a title instead of sending an empty query', async () => {
    const { services } = await renderSearch();
    await typeText('Title', ' ');
    await pressControl('Search');
    expect(screen.getByText('Enter a title to search for.')).toBeOnTheScreen();
    expect(services.lyricsSource.queries).toHaveLength(1);
  });
});
