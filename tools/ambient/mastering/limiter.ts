import { applyEnvelope, createPeriodicCurve } from '../kit/curves';
import {
  countFrames,
  mapChannels,
  measureBlocks,
  measurePeak,
  SAMPLE_RATE,
  type StereoSignal,
} from '../kit/signal';

const BLOCK_FRAME_COUNT = countFrames(0.002);
/** The gain recovers by about 1 dB a block. */
const RELEASE_RATIO = 1.12;

/** Holds the peaks of `loop` to `ceiling` in place, with a gain that is smooth and circular. */
export function limitPeaks(loop: StereoSignal, ceiling: number): StereoSignal {
  const peaks = measureBlocks(loop, BLOCK_FRAME_COUNT, measurePeak);
  // gains[index] applies at the edge between two blocks, so it must satisfy both.
  const gains = peaks.map((peak, index) =>
    Math.min(1, ceiling / Math.max(peak, peaks.at(index - 1) ?? 0)),
  );
  // The second pass carries the release across the loop point.
  for (let pass = 0; pass < 2; pass++) {
    gains.forEach((gain, index) => {
      gains[index] = Math.min(gain, (gains.at(index - 1) ?? 1) * RELEASE_RATIO);
    });
  }
  const envelope = createPeriodicCurve(gains, loop[0].length / SAMPLE_RATE);
  return mapChannels(loop, (channel) => applyEnvelope(channel, envelope));
}
