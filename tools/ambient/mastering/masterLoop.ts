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

/** A sparse loop must not begin with a pause, or a tap on its tile would seem to do nothing. */
function rotateToAudibleStart(loop: StereoSignal): StereoSignal {
  const threshold = measureRms(...loop) / 2;
  const levels = measureBlocks(loop, START_BLOCK_FRAME_COUNT, measureRms);
  const startFrame = levels.findIndex((level) => level >= threshold) * START_BLOCK_FRAME_COUNT;
  return mapChannels(loop, (channel) => sliceLoop(channel, startFrame, channel.length));
}

/** Returns a copy of `source` at the target loudness, with limited peaks and no subsonic content. */
export function masterLoop(source: StereoSignal): StereoSignal {
  const loop = rotateToAudibleStart(source);
  mapChannels(loop, (channel) => applyFilter(channel, 'highpass', SUBSONIC_CUTOFF_HZ));
  const rms = measureRms(...loop);
  if (!(rms > SILENCE_RMS)) {
    throw new RangeError(`The audio is silent: its RMS level is ${rms}.`);
  }
  // The loudness meter has a limited range, so the level is first brought near the target.
  mapChannels(loop, (channel) =>
    applyGain(channel, convertDecibelsToGain(TARGET_LOUDNESS_LUFS) / rms),
  );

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
