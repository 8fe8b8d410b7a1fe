import {
  createTrackKeys,
  insertSortedTracks,
  replaceSortedTrack,
  searchTracks,
  sortTracks,
} from './trackSearch';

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

describe('insertSortedTracks', () => {
  it('gives the order of a full sort', () => {
    const tracks = ['B', 'D'].map((title) => createTrack(title));
    const newTracks = ['E', 'A', 'C'].map((title) => createTrack(title));
    expect(getTitles(insertSortedTracks(tracks, newTracks, 'title')).join('')).toBe('ABCDE');
  });
});

describe('replaceSortedTrack', () => {
  const tracks = ['A', 'A', 'B'].map((title) => createTrack(title));

  it('keeps the index among equal tracks when no sort key changes', () => {
    const newTrack = { ...tracks[0], balanceL: 0 };
    expect(replaceSortedTrack(tracks, tracks[0], newTrack, 'title').indexOf(newTrack)).toBe(0);
  });

  it('moves a renamed track', () => {
    const result = replaceSortedTrack(tracks, tracks[0], createTrack('C'), 'title');
    expect(getTitles(result)).toEqual(['A', 'B', 'C']);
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
