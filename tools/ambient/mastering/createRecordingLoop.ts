import { applyEnvelope } from '../kit/curves';
import { addSignal, countFrames, mapChannels, SAMPLE_RATE, type StereoSignal } from '../kit/signal';

const MIN_LOOP_SECONDS = 30;
const MAX_LOOP_SECONDS = 90;
const CROSSFADE_SECONDS = 3;

export const MAX_RECORDING_SECONDS = MAX_LOOP_SECONDS + CROSSFADE_SECONDS;

/** Makes a loop of whole seconds by crossfading the end of `recording` into its start. */
export function createRecordingLoop(recording: StereoSignal): StereoSignal {
  const recordingSeconds = recording[0].length / SAMPLE_RATE;
  const loopSeconds = Math.min(MAX_LOOP_SECONDS, Math.floor(recordingSeconds - CROSSFADE_SECONDS));
  if (loopSeconds < MIN_LOOP_SECONDS) {
    throw new RangeError(
      `The recording lasts ${recordingSeconds.toFixed(1)} s; ` +
        `the minimum is ${MIN_LOOP_SECONDS + CROSSFADE_SECONDS} s.`,
    );
  }
  // The two ends are uncorrelated, so an equal-power crossfade keeps the level constant.
  const getAngle = (time: number) => (Math.PI / 2) * (time / CROSSFADE_SECONDS);
  return mapChannels(recording, (channel) => {
    const loop = channel.slice(0, countFrames(loopSeconds));
    const tail = channel.slice(loop.length, countFrames(loopSeconds + CROSSFADE_SECONDS));
    applyEnvelope(loop.subarray(0, tail.length), (time) => Math.sin(getAngle(time)));
    applyEnvelope(tail, (time) => Math.cos(getAngle(time)));
    return addSignal(loop, tail);
  });
}
