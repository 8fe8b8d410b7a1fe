import { createTrackKeys, searchTracks, sortTracks } from './trackSearch';

function createTrack(title, fields = {}) {
  const tags = { title, artist: null, album: null, ...fields };
  return { addedAt: 0, ...tags, ...createTrackKeys(tags) };
}

const getTitles = (tracks) => tracks.map((track) => track.title);

describe('sortTracks', () => {
  it('sorts titles by numeric value, ignoring case and accents', () => {
    const tracks = ['10', '2', 'apple', 'Zebra', 'Émile'].map((title) => createTrack(title));
    expect(getTitles(sortTracks(tracks, 'title'))).toEqual(['2', '10', 'apple', 'Émile', 'Zebra']);
  });

  it('sorts tracks without an artist last', () => {
    const tracks = [createTrack('A'), createTrack('B', { artist: '夜' })];
    expect(getTitles(sortTracks(tracks, 'artist'))).toEqual(['B', 'A']);
  });

  it('sorts the newest track first', () => {
    const tracks = [createTrack('A', { addedAt: 1 }), createTrack('B', { addedAt: 2 })];
    expect(getTitles(sortTracks(tracks, 'recent'))).toEqual(['B', 'A']);
  });
});

describe('searchTracks', () => {
  const tracks = [
    createTrack('Émile', { artist: 'Søren', album: 'Straße' }),
    createTrack('100% Sure'),
    createTrack('snake_case'),
    createTrack('Don’t Stop'),
  ];

  it.each([
    ['EMILE', 'Émile'],
    ['soren', 'Émile'],
    ['strasse', 'Émile'],
    [' soren  emi ', 'Émile'],
    ['%', '100% Sure'],
    ['_', 'snake_case'],
    ["don't", 'Don’t Stop'],
  ])('matches the query "%s" to "%s" only', (query, expectedTitle) => {
    expect(getTitles(searchTracks(tracks, query))).toEqual([expectedTitle]);
  });

  it('does not match an absent tag', () => {
    expect(searchTracks(tracks, 'null')).toEqual([]);
  });
});
