import { appendTap, applyTaps, getSyncLines } from './lyricsSync';

const createTaps = (...timesMs) => timesMs.map((timeMs) => ({ timeMs, isGap: false }));

describe('getSyncLines', () => {
  it('needs no tap for a blank line or a section label', () => {
    expect(getSyncLines('[Verse]\nA\n\nB').map((line) => line.text)).toEqual(['A', 'B']);
  });
});

describe('appendTap', () => {
  it('moves a tap at the time of the previous one after it', () => {
    expect(appendTap(createTaps(1000), { timeMs: 1000, isGap: false })).toEqual(
      createTaps(1000, 1010),
    );
  });
});

describe('applyTaps', () => {
  it('keeps blank lines and section labels', () => {
    expect(applyTaps('[Verse]\nA\n\nB\n[Outro]', createTaps(1000, 2500))).toBe(
      '[Verse]\n[00:01.00]A\n\n[00:02.50]B\n[Outro]',
    );
  });

  it('keeps the lines past the last tap', () => {
    expect(applyTaps('A\nB\n\nC', createTaps(1000))).toBe('[00:01.00]A\nB\n\nC');
  });

  it('inserts a gap without consuming a line', () => {
    const taps = [...createTaps(1000), { timeMs: 2000, isGap: true }, ...createTaps(3000)];
    expect(applyTaps('A\nB', taps)).toBe('[00:01.00]A\n[00:02.00]\n[00:03.00]B');
  });

  it('gives a translation the new time of its line', () => {
    expect(applyTaps('[00:09]Sun\n[00:09]Sol', createTaps(1000))).toBe(
      '[00:01.00]Sun\n[00:01.00]Sol',
    );
  });

  it('keeps a translation past the last tap with its line', () => {
    expect(applyTaps('[00:05]A\n[00:09]Sun\n[00:09]Sol', createTaps(1000))).toBe(
      '[00:01.00]A\nSun\nSol',
    );
  });

  it('keeps every header but the offset', () => {
    expect(applyTaps('[ar:Name]\n[offset:500]\n[00:09]A', createTaps(1000))).toBe(
      '[ar:Name]\n[00:01.00]A',
    );
  });
});
