import { createExportFileName } from './exportFileName';

function createName(title, label = null, existingNames = []) {
  return createExportFileName({ title, label, format: 'm4a' }, existingNames);
}

describe('createExportFileName', () => {
  it('puts the label in parentheses', () => {
    expect(createName('Evening Tide', 'Slowed + Reverb')).toBe(
      'Evening Tide (Slowed + Reverb).m4a',
    );
  });

  it.each([
    ['AC/DC: Live?', 'AC DC Live.m4a'],
    ['a\\b*c"d<e>f|g', 'a b c d e f g.m4a'],
    ['Line\nbreak\u0000\u007f', 'Line break.m4a'],
    ['../../secret', 'secret.m4a'],
    ['.hidden', 'hidden.m4a'],
    ['Wait... ', 'Wait.m4a'],
    ['Half \ud83c', 'Half.m4a'],
    ['夜に駆ける 🎧 #1 100%', '夜に駆ける 🎧 #1 100%.m4a'],
  ])('names the title %j %j', (title, expectedName) => {
    expect(createName(title)).toBe(expectedName);
  });

  it.each(['', '   ', '???', '..'])('falls back for the title %j', (title) => {
    expect(createName(title)).toBe('Untitled.m4a');
  });

  it.each(['Con', 'NUL', 'com1', 'aux.part two'])('escapes the reserved name %j', (title) => {
    expect(createName(title)).toBe(`_${title}.m4a`);
  });

  it('keeps a reserved title that the label makes valid', () => {
    expect(createName('Con', '8D')).toBe('Con (8D).m4a');
  });

  it('cleans the label too', () => {
    expect(createName('Song', 'Fast/Slow')).toBe('Song (Fast Slow).m4a');
  });

  it('omits a label with no valid character', () => {
    expect(createName('Song', '???')).toBe('Song.m4a');
  });

  it.each(['a', 'é', '夜', '🎧'])('fits a long name of %j into 255 bytes', (character) => {
    const longText = character.repeat(500);
    const name = createName(longText, longText, [createName(longText, longText)]);

    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    expect(name).toMatch(new RegExp(`^${character}+ \\(${character}+\\) \\(2\\)\\.m4a$`, 'u'));
  });

  it('uses the lowest unused copy number', () => {
    expect(createName('Song', null, ['Song.m4a', 'Song (2).m4a'])).toBe('Song (3).m4a');
  });

  it('treats names that differ in case or normalization as equal', () => {
    expect(createName('Café', null, ['CAFE\u0301.M4A'])).toBe('Café (2).m4a');
  });
});
