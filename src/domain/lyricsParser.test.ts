import { getPlainLines, parseLyrics } from './lyricsParser';

const parseLines = (text) => parseLyrics(text).lines.map((line) => [line.timeMs, line.text]);

describe('parseLyrics', () => {
  it.each([
    ['[00:25.5]', 25_500],
    ['[00:25.50]', 25_500],
    ['[00:25.500]', 25_500],
    ['[00:25:50]', 25_500],
    ['[00:25,50]', 25_500],
    ['[00:25.500000]', 25_500],
    ['[00:25.05]', 25_050],
    ['[00:25]', 25_000],
    ['[0:5]', 5000],
    ['[105:03.20]', 6_303_200],
    ['[01:45:03.20]', 6_303_200],
    [' \t[ 00:25 .50 ] ', 25_500],
  ])('reads the timestamp "%s" as %i ms', (timestamp, timeMs) => {
    expect(parseLyrics(`${timestamp}A`)).toMatchObject({
      synced: true,
      lines: [{ timeMs, text: 'A' }],
    });
  });

  it('repeats a line for each of its timestamps, in time order', () => {
    expect(parseLines('[00:30.00] [00:10.00]Chorus\n[00:20.00]Verse')).toEqual([
      [10_000, 'Chorus'],
      [20_000, 'Verse'],
      [30_000, 'Chorus'],
    ]);
  });

  it.each([
    '[ar:Name]\n',
    '[length:03:10]\n',
    '[TI : Song [Live]]\n',
    '[al:]\n',
    '[ar:Name][ti:Song]\n',
    '[by:Name]',
  ])('does not show the header %j', (header) => {
    expect(parseLines(`${header}[00:01.00]A`)).toEqual([[1000, 'A']]);
  });

  it.each([
    ['[offset: -3000]\n[00:10.00]A', 13_000],
    ['[offset:+500]\n[00:10.00]A', 9500],
    ['[00:10.00]A\n[Offset:500]', 9500],
    ['[offset:20000]\n[00:10.00]A', 0],
    ['[offset:soon]\n[00:10.00]A', 10_000],
  ])('subtracts the offset in %j', (text, timeMs) => {
    expect(parseLines(text)).toEqual([[timeMs, 'A']]);
  });

  it.each([
    '[00:05.00]<00:05.00>Low <00:05.60>sun',
    '[00:05.00] <00:05.00> Low <00:05.60> sun <00:06.00>',
    '[00:05.00]Low [00:05.60]sun[00:06.00]',
  ])('removes the word timestamps from "%s"', (text) => {
    expect(parseLines(text)).toEqual([[5000, 'Low sun']]);
  });

  it('keeps brackets that are part of the words', () => {
    expect(parseLines('[00:05.00][Both] See you at [10:30] <3')).toEqual([
      [5000, '[Both] See you at [10:30] <3'],
    ]);
  });

  it('keeps the file order of lines with one timestamp', () => {
    expect(parseLines('[00:02.00]Sun\n[00:01.00]Moon\n[00:02.00]Sol')).toEqual([
      [1000, 'Moon'],
      [2000, 'Sun'],
      [2000, 'Sol'],
    ]);
  });

  it('keeps a timestamp without text as an empty line', () => {
    expect(parseLines('[00:40.00] ')).toEqual([[40_000, '']]);
  });

  it('keeps an untimed line after the line above it', () => {
    expect(parseLyrics('Title\n[00:09.00]B\n\n[Chorus: Both]\n[00:01.00]A').lines).toEqual([
      { timeMs: 0, text: 'Title', isUntimed: true },
      { timeMs: 1000, text: 'A' },
      { timeMs: 9000, text: 'B' },
      { timeMs: 9000, text: '[Chorus: Both]', isUntimed: true },
    ]);
  });

  it.each(['\n', '\r\n', '\r'])('splits lines at %j', (lineEnd) => {
    expect(parseLines(`[00:01.00]A${lineEnd}[00:02.00]B${lineEnd}`)).toEqual([
      [1000, 'A'],
      [2000, 'B'],
    ]);
  });

  it.each(['[Chorus]\nLa la', 'Meet me at [10:30]', '[ar:Name]\nLa la', ''])(
    'treats %j as plain lyrics',
    (text) => {
      expect(parseLyrics(text)).toMatchObject({ synced: false, lines: [] });
    },
  );
});

describe('getPlainLines', () => {
  it('keeps section labels, spaces and inner blank lines', () => {
    expect(getPlainLines('[Verse 1: Ann]\nOne  two\n\n[Chorus]\n\n')).toEqual([
      '[Verse 1: Ann]',
      'One  two',
      '',
      '[Chorus]',
    ]);
  });

  it('omits LRC headers', () => {
    expect(getPlainLines('[ar:Name]\nLa la')).toEqual(['La la']);
  });
});
