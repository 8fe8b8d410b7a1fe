import { createJitterBuffer } from './jitterBuffer';

/** Writes blocks of one frame, numbered from 1 on the left and from -1 on the right. */
function createBufferWithBlocks(blockCount) {
  const buffer = createJitterBuffer();
  for (let number = 1; number <= blockCount; number++) {
    buffer.writeBlock(Float32Array.of(number, -number));
  }
  return buffer;
}

function readFrames(buffer, frameCount) {
  const [left, right] = [new Float32Array(frameCount), new Float32Array(frameCount)];
  buffer.readFrames(left, right);
  return { left: [...left], right: [...right] };
}

describe('createJitterBuffer', () => {
  it('stays silent until it has filled', () => {
    expect(readFrames(createBufferWithBlocks(3), 2).left).toEqual([0, 0]);
  });

  it('plays the blocks in order, then silence', () => {
    expect(readFrames(createBufferWithBlocks(4), 5)).toEqual({
      left: [1, 2, 3, 4, 0],
      right: [-1, -2, -3, -4, 0],
    });
  });

  it('drops the oldest blocks when the latency has grown', () => {
    expect(readFrames(createBufferWithBlocks(16), 4).left).toEqual([13, 14, 15, 16]);
  });
});
