import { spawnSync } from 'node:child_process';

import { createStereo, SAMPLE_RATE, type StereoSignal } from '../kit/signal';

const PCM_FORMAT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '2'];

function runFfmpeg(args: string[], input?: Uint8Array): { stdout: Buffer; stderr: string } {
  const { error, status, stdout, stderr } = spawnSync(
    'ffmpeg',
    ['-hide_banner', '-nostats', ...args],
    { input, maxBuffer: Infinity },
  );
  if (error) {
    throw new Error(`Cannot run ffmpeg, which must be on PATH: ${error.message}`, { cause: error });
  }
  if (status !== 0) {
    const lastLine = stderr.toString().trim().split('\n').at(-1);
    throw new Error(`ffmpeg exited with status ${status}: ${lastLine}`);
  }
  return { stdout, stderr: stderr.toString() };
}

function interleaveChannels([left, right]: StereoSignal): Uint8Array {
  const samples = new Float32Array(2 * left.length);
  for (let index = 0; index < left.length; index++) {
    samples[2 * index] = left[index] ?? 0;
    samples[2 * index + 1] = right[index] ?? 0;
  }
  return new Uint8Array(samples.buffer);
}

/** Decodes at most `maxDuration` seconds of the file at `path` to 48 kHz stereo. */
export function decodeFile(path: string, maxDuration: number): StereoSignal {
  const { stdout } = runFfmpeg(['-i', `file:${path}`, '-t', `${maxDuration}`, ...PCM_FORMAT, '-']);
  const samples = new Float32Array(new Uint8Array(stdout).buffer);
  const [left, right] = createStereo(() => new Float32Array(samples.length / 2));
  for (let index = 0; index < left.length; index++) {
    left[index] = samples[2 * index] ?? 0;
    right[index] = samples[2 * index + 1] ?? 0;
  }
  return [left, right];
}

/** The integrated loudness (ITU-R BS.1770) in LUFS. Silence measures -70. */
export function measureLoudness(signal: StereoSignal): number {
  const { stderr } = runFfmpeg(
    [...PCM_FORMAT, '-i', '-', '-af', 'ebur128=framelog=verbose', '-f', 'null', '-'],
    interleaveChannels(signal),
  );
  return Number([...stderr.matchAll(/I:\s+(\S+) LUFS/g)].at(-1)?.[1]);
}

/** Returns concatenated 20 ms Opus packets. The bit rate is constant, so all have the same size. */
export function encodeOpusPackets(signal: StereoSignal, bitrateKbps: number): Buffer {
  const codec = ['-c:a', 'libopus', '-b:a', `${bitrateKbps}k`, '-vbr', 'off'];
  return runFfmpeg(
    [...PCM_FORMAT, '-i', '-', ...codec, '-frame_duration', '20', '-map', '0:a', '-f', 'data', '-'],
    interleaveChannels(signal),
  ).stdout;
}
