import { parseLyrics } from './lyricsParser';
import { createLyricsRows, findActiveTimeMs } from './lyricsRows';

const createRows = (text) => createLyricsRows(parseLyrics(text).lines);

describe('createLyricsRows', () => {
  it.each([
    ['a translation', '[00:01]A\n[00:01]B', ['line', 'translation']],
    ['an untimed line', '[00:01]A\nB', ['line', 'untimed']],
    ['a title above a line at 0 ms', 'Title\n[00:00]A', ['untimed', 'line']],
    ['consecutive gaps as one', '[00:01]A\n[00:02]\n[00:03]', ['line', 'gap']],
    ['no gap that ends at once', '[00:01]\n[00:01]A', ['line']],
    ['no gap for an empty translation', '[00:01]A\n[00:01]', ['line']],
  ])('shows %s', (_, text, expectedKinds) => {
    expect(createRows(text).map((row) => row.kind)).toEqual(expectedKinds);
  });
});

describe('findActiveTimeMs', () => {
  it.each([
    [0, null],
    [999, 1000],
    [4900, 1000],
    [5000, 5000],
    [99_000, 9000],
  ])('at %i ms returns %p', (positionMs, expected) => {
    const rows = createRows('[00:01]A\n[00:05]B\n[00:09]C');
    expect(findActiveTimeMs(rows, positionMs)).toBe(expected);
  });
});
