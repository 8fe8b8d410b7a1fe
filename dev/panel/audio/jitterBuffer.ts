/** The host sends blocks of 10 ms. */
const TARGET_BLOCK_COUNT = 4;
const MAX_BLOCK_COUNT = 15;

/** Queues blocks of interleaved stereo between the host's clock and the sound card's. */
export function createJitterBuffer() {
  const blocks: Float32Array[] = [];
  let readIndex = 0;
  let isFilling = true;

  return {
    writeBlock(block: Float32Array): void {
      blocks.push(block);
      if (blocks.length > MAX_BLOCK_COUNT) {
        blocks.splice(0, blocks.length - TARGET_BLOCK_COUNT);
        readIndex = 0;
      }
      isFilling &&= blocks.length < TARGET_BLOCK_COUNT;
    },

    /** After an underrun, leaves the output as it is until the buffer has filled again. */
    readFrames(left: Float32Array, right: Float32Array): void {
      for (let frame = 0; frame < left.length && !isFilling; frame++) {
        const block = blocks[0] as Float32Array;
        left[frame] = block[readIndex++] ?? 0;
        right[frame] = block[readIndex++] ?? 0;
        if (readIndex === block.length) {
          blocks.shift();
          readIndex = 0;
          isFilling = blocks.length === 0;
        }
      }
    },
  };
}
