import { addSignal, sliceLoop } from './signal';

describe('addSignal', () => {
  it('wraps past the end of the target', () => {
    expect([...addSignal(new Float32Array(4), Float32Array.of(1, 2, 3), 3)]).toEqual([2, 3, 0, 1]);
  });

  it('wraps a negative start frame', () => {
    expect([...addSignal(new Float32Array(4), Float32Array.of(1, 2), -1)]).toEqual([2, 0, 0, 1]);
  });

  it('overlaps a source that is longer than the target', () => {
    expect([...addSignal(new Float32Array(2), Float32Array.of(1, 2, 3, 4, 5))]).toEqual([9, 6]);
  });
});

describe('sliceLoop', () => {
  it('repeats the loop in both directions', () => {
    expect([...sliceLoop(Float32Array.of(1, 2, 3), -1, 6)]).toEqual([3, 1, 2, 3, 1, 2]);
  });
});
