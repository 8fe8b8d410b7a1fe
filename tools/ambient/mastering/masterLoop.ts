import { applyFilter } from '../kit/filters';
import {
  applyGain,
  convertDecibelsToGain,
  countFrames,
  mapChannels,
  measureBlocks,
  measurePeak,
  measureRms,
  sliceLoop,
  type StereoSignal,
} from '../kit/signal';
import { measureLoudness } from './ffmpeg';
import { limitPeaks } from './limiter';

export const TARGET_LOUDNESS_LUFS = -24;
/** Leaves room for the codec's overshoot. */
export const PEAK_CEILING = convertDecibelsToGain(-4);

const LOUDNESS_TOLERANCE_LU = 0.4;
const MAX_LIMITER_PASS_COUNT = 6;
const SUBSONIC_CUTOFF_HZ = 25;
const SILENCE_RMS = convertDecibelsToGain(-80);
const START_BLOCK_FRAME_COUNT = countFrames(0.05);

/**
 * Starts the loop where it is audible and steadiest. If a sparse loop began with a pause, a tap on
 * its tile would seem to do nothing.
 */
function rotateToAudibleStart(loop: StereoSignal): StereoSignal {
  const threshold = measureRms(...loop) / 2;
  const levels = measureBlocks(loop, START_BLOCK_FRAME_COUNT, measureRms);
  const changes = levels.map((level, index) =>
    level > threshold ? Math.abs(Math.log(level / (levels.at(index - 1) ?? 0))) : Infinity,
  );
  const startFrame = changes.indexOf(Math.min(...changes)) * START_BLOCK_FRAME_COUNT;
  return mapChannels(loop, (channel) => sliceLoop(channel, startFrame, channel.length));
}

/** Returns a balanced copy of `source` at the target loudness, with limited peaks. */
export function masterLoop(source: StereoSignal): StereoSignal {
  const loop = rotateToAudibleStart(source);
  for (const channel of loop) {
    const rms = measureRms(applyFilter(channel, 'highpass', SUBSONIC_CUTOFF_HZ));
    if (!(rms > SILENCE_RMS)) {
      throw new RangeError(`A channel is silent: its RMS level is ${rms}.`);
    }
    // Balances the channels, and brings them into the loudness meter's range.
    applyGain(channel, convertDecibelsToGain(TARGET_LOUDNESS_LUFS) / rms);
  }

  let loudness = measureLoudness(loop);
  for (let pass = 0; pass < MAX_LIMITER_PASS_COUNT; pass++) {
    const gain = convertDecibelsToGain(TARGET_LOUDNESS_LUFS - loudness);
    mapChannels(loop, (channel) => applyGain(channel, gain));
    if (measurePeak(...loop) <= PEAK_CEILING) {
      return loop;
    }
    loudness = measureLoudness(limitPeaks(loop, PEAK_CEILING));
    if (TARGET_LOUDNESS_LUFS - loudness <= LOUDNESS_TOLERANCE_LU) {
      return loop;
    }
  }
  throw new RangeError(
    `The audio reaches only ${loudness} LUFS of ${TARGET_LOUDNESS_LUFS}: its peaks are too sparse.`,
  );
}
