import { selectEvictions } from './ambientCache';

const ENTRIES = [
  { soundId: 'newest', sizeBytes: 10, lastUsedAt: 3 },
  { soundId: 'oldest', sizeBytes: 10, lastUsedAt: 1 },
  { soundId: 'middle', sizeBytes: 10, lastUsedAt: 2 },
];

const selectIds = (limitBytes, retainedIds = []) =>
  selectEvictions(ENTRIES, limitBytes, new Set(retainedIds)).map((entry) => entry.soundId);

describe('selectEvictions', () => {
  it('selects nothing at exactly the limit', () => {
    expect(selectIds(30)).toEqual([]);
  });

  it('selects the least recently used entries until the rest fits', () => {
    expect(selectIds(15)).toEqual(['oldest', 'middle']);
  });

  it('counts a retained entry but never selects it', () => {
    expect(selectIds(15, ['oldest'])).toEqual(['middle', 'newest']);
  });
});
