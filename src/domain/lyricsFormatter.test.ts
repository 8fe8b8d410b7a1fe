import fc from 'fast-check';

import { formatLyrics, formatTimestamp } from './lyricsFormatter';
import { parseLyrics } from './lyricsParser';

const RUN_OPTIONS = { seed: 20_240_611, numRuns: 300 };

const words = fc
  .array(fc.constantFrom('sun', 'Émile', '副歌', '🎵', '[Chorus]', '<3', '10:30', ']', '100%'))
  .map((parts) => parts.join(' '));
const timedLines = fc.array(
  fc.record({ timeMs: fc.nat(8_640_000).map((centiseconds) => centiseconds * 10), text: words }),
  { minLength: 1 },
);
const lrcFragments = fc
  .array(
    fc.oneof(
      fc.constantFrom('[', ']', ':', '\n', '\r', ' ', '[offset:700]', '[ar:A]', '<00:01.00>'),
      fc.nat(600_000).map(formatTimestamp),
      fc.string({ unit: 'binary' }),
    ),
    { maxLength: 40 },
  )
  .map((parts) => parts.join(''));

const sortLines = (lines) => [...lines].sort((first, second) => first.timeMs - second.timeMs);

describe('formatTimestamp', () => {
  it.each([
    [0, '[00:00.00]'],
    [59_995, '[01:00.00]'],
    [232_996, '[03:53.00]'],
    [6_303_200, '[105:03.20]'],
  ])('formats %i ms as %s', (timeMs, expected) => {
    expect(formatTimestamp(timeMs)).toBe(expected);
  });

  it('is parsed back to within 5 ms', () => {
    const property = fc.property(fc.nat(86_400_000), (timeMs) => {
      const [line] = parseLyrics(formatTimestamp(timeMs)).lines;
      expect(Math.abs(line.timeMs - timeMs)).toBeLessThanOrEqual(5);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('formatLyrics', () => {
  it('is parsed back to the same lines in time order, with any line end', () => {
    const property = fc.property(timedLines, fc.constantFrom('\n', '\r\n', '\r'), (lines, end) => {
      const text = formatLyrics(lines).replaceAll('\n', end);
      expect(parseLyrics(text).lines).toEqual(sortLines(lines));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('keeps the text of untimed lines at any index', () => {
    const property = fc.property(timedLines, fc.nat(), (lines, index) => {
      const untimedLine = { timeMs: 0, text: 'untimed', isUntimed: true };
      const text = formatLyrics(lines.toSpliced(index % (lines.length + 1), 0, untimedLine));
      expect(parseLyrics(text).lines.map((line) => line.text)).toContain('untimed');
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('keeps the times that were parsed from malformed text', () => {
    const getTimes = ({ lines }) =>
      lines.filter((line) => !line.isUntimed).map(({ timeMs }) => timeMs);
    const property = fc.property(lrcFragments, (text) => {
      const parsed = parseLyrics(text);
      const reparsed = parseLyrics(formatLyrics(parsed.lines, parsed.headers));
      expect(getTimes(reparsed)).toEqual(getTimes(parsed));
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
