import { execFileSync } from 'node:child_process';

export interface ToneOptions {
  frequencyHz?: number;
  durationSeconds?: number;
  tags?: Record<string, string>;
}

/** The RMS level of each channel of a tone file. */
export const TONE_RMS = 0.5 * Math.SQRT1_2;

/** Encodes a 48 kHz stereo sine in the format of the extension. Returns `filePath`. */
export function createToneFile(filePath: string, options: ToneOptions = {}): string {
  const { frequencyHz = 440, durationSeconds = 2, tags = {} } = options;
  const source = `aevalsrc=0.5*sin(2*PI*${frequencyHz}*t):c=stereo:s=48000:d=${durationSeconds}`;
  const tagArgs = Object.entries(tags).flatMap(([name, value]) => [
    '-metadata',
    `${name}=${value}`,
  ]);
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, ...tagArgs, filePath]);
  return filePath;
}

/** Returns interleaved 48 kHz stereo samples. */
export function decodeFile(filePath: string): Float32Array {
  const args = ['-v', 'error', '-i', filePath, '-ar', '48000', '-ac', '2', '-f', 'f32le', '-'];
  const bytes = execFileSync('ffmpeg', args, { maxBuffer: Infinity });
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Measures one channel of interleaved 48 kHz stereo samples that hold a single tone. */
export function measureTone(
  samples: Float32Array,
  channelIndex: 0 | 1,
  startMs: number,
  endMs: number,
): { rms: number; frequencyHz: number } {
  const channel = samples
    .slice(startMs * 96, endMs * 96)
    .filter((_, index) => index % 2 === channelIndex);
  const cycleCount = channel.filter(
    (sample, index) => sample > 0 && (channel[index - 1] ?? 1) <= 0,
  ).length;
  return {
    rms: Math.sqrt(channel.reduce((sum, sample) => sum + sample ** 2, 0) / channel.length),
    frequencyHz: (cycleCount * 1000) / (endMs - startMs),
  };
}
