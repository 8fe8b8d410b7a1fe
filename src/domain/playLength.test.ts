import { describePlayLength, getPlayLengthMs } from './playLength';

describe('getPlayLengthMs', () => {
  it('divides each span by its own speed and omits skips', () => {
    const segments = [
      { startMs: 0, endMs: 10_000, isSkip: false, effect: { speed: 2 } },
      { startMs: 20_000, endMs: 50_000, isSkip: true, effect: { speed: 1 } },
    ];
    expect(getPlayLengthMs(60_000, { effect: { speed: 0.5 }, segments })).toBe(5000 + 40_000);
  });
});

describe('describePlayLength', () => {
  it('gives both lengths', () => {
    expect(describePlayLength(222_000, 189_000)).toBe('3:42 · plays as 3:09');
  });

  it('gives an unchanged length once', () => {
    expect(describePlayLength(222_000, 222_000)).toBe('3:42');
  });

  it('says when nothing is left to play', () => {
    expect(describePlayLength(222_000, 0)).toBe('3:42 · all skipped');
  });
});
