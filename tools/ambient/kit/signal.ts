export const SAMPLE_RATE = 48_000;

export type Signal = Float32Array;
export type StereoSignal = readonly [left: Signal, right: Signal];

export function countFrames(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** The non-negative remainder of `value` divided by `period`. */
export function wrapValue(value: number, period: number): number {
  return ((value % period) + period) % period;
}

export function createSilence(seconds: number): Signal {
  return new Float32Array(countFrames(seconds));
}

/** `side` is -1 for the left channel and 1 for the right. */
export function createStereo(createChannel: (side: number) => Signal): StereoSignal {
  return [createChannel(-1), createChannel(1)];
}

export function createStereoSilence(seconds: number): StereoSignal {
  return createStereo(() => createSilence(seconds));
}

export function mapChannels(
  [left, right]: StereoSignal,
  transformChannel: (channel: Signal) => Signal,
): StereoSignal {
  return [transformChannel(left), transformChannel(right)];
}

/** Adds `source` to `target` at `startFrame`. What passes the end of `target` wraps to its start. */
export function addSignal(target: Signal, source: Signal, startFrame = 0, gain = 1): Signal {
  let targetStart = wrapValue(startFrame, target.length);
  let sourceStart = 0;
  while (sourceStart < source.length) {
    const frameCount = Math.min(source.length - sourceStart, target.length - targetStart);
    for (let index = 0; index < frameCount; index++) {
      target[targetStart + index] =
        (target[targetStart + index] ?? 0) + gain * (source[sourceStart + index] ?? 0);
    }
    sourceStart += frameCount;
    targetStart = 0;
  }
  return target;
}

/** Modifies `signal` in place. */
export function applyGain(signal: Signal, gain: number): Signal {
  for (let index = 0; index < signal.length; index++) {
    signal[index] = (signal[index] ?? 0) * gain;
  }
  return signal;
}

export function measureRms(...channels: Signal[]): number {
  let energy = 0;
  let sampleCount = 0;
  for (const channel of channels) {
    for (let index = 0; index < channel.length; index++) {
      const sample = channel[index] ?? 0;
      energy += sample * sample;
    }
    sampleCount += channel.length;
  }
  return Math.sqrt(energy / sampleCount);
}

export function measurePeak(...channels: Signal[]): number {
  let peakPower = 0;
  for (const channel of channels) {
    for (let index = 0; index < channel.length; index++) {
      const sample = channel[index] ?? 0;
      if (sample * sample > peakPower) {
        peakPower = sample * sample;
      }
    }
  }
  return Math.sqrt(peakPower);
}

/** Scales `signal` in place to a peak of 1. */
export function normalizePeak(signal: Signal): Signal {
  return applyGain(signal, 1 / measurePeak(signal));
}

/** Applies `measure` to each consecutive block of `blockFrameCount` frames. */
export function measureBlocks(
  channels: readonly Signal[],
  blockFrameCount: number,
  measure: (...blocks: Signal[]) => number,
): number[] {
  const blockCount = Math.ceil((channels[0]?.length ?? 0) / blockFrameCount);
  return Array.from({ length: blockCount }, (_, blockIndex) => {
    const start = blockIndex * blockFrameCount;
    return measure(...channels.map((channel) => channel.subarray(start, start + blockFrameCount)));
  });
}

/** Copies `frameCount` frames of the infinitely repeated `loop`, from `startFrame`. */
export function sliceLoop(loop: Signal, startFrame: number, frameCount: number): Signal {
  const slice = new Float32Array(frameCount);
  for (let offset = 0; offset < frameCount;) {
    const start = wrapValue(startFrame + offset, loop.length);
    const part = loop.subarray(start, start + frameCount - offset);
    slice.set(part, offset);
    offset += part.length;
  }
  return slice;
}
