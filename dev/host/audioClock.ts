import type { Subscription } from '@/services/subscription';

import { SAMPLE_RATE } from '../engine/createNodeEngine';

const BLOCK_DURATION_MS = 10;
const BLOCK_FRAME_COUNT = (SAMPLE_RATE * BLOCK_DURATION_MS) / 1000;
/** Time beyond this is dropped after a stall, since a longer burst could outrun the decoder. */
const MAX_CATCH_UP_MS = 40;

/** Calls `renderBlock` at wall-clock pace, as a sound card would. */
export function startAudioClock(renderBlock: (frameCount: number) => void): Subscription {
  let nextBlockTimeMs = performance.now();
  const timer = setInterval(() => {
    const nowMs = performance.now();
    nextBlockTimeMs = Math.max(nextBlockTimeMs, nowMs - MAX_CATCH_UP_MS);
    for (; nextBlockTimeMs <= nowMs; nextBlockTimeMs += BLOCK_DURATION_MS) {
      renderBlock(BLOCK_FRAME_COUNT);
    }
  }, BLOCK_DURATION_MS / 2);
  return { remove: () => clearInterval(timer) };
}
