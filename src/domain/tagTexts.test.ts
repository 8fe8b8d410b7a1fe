import { getEditedTexts, getTagTexts } from './tagTexts';

const initial = getTagTexts({ title: 'Tide ', artist: 'A; B', album: null, comment: 'Note' });

describe('getEditedTexts', () => {
  it('returns only the fields that differ, trimmed', () => {
    expect(getEditedTexts(initial, { ...initial, album: ' Low Sun ' })).toEqual({
      album: 'Low Sun',
    });
  });

  it('returns a cleared field as an empty string', () => {
    expect(getEditedTexts(initial, { comment: ' ' })).toEqual({ comment: '' });
  });

  it('ignores a change of only the surrounding whitespace', () => {
    expect(getEditedTexts(initial, { title: 'Tide', artist: ' A; B', album: ' ' })).toEqual({});
  });
});
