import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const ENCODER_ARGUMENTS: Record<string, string[]> = {
  '.mp3': ['-q:a', '2', '-compression_level', '7'],
  '.m4a': ['-b:a', '192k', '-aac_coder', 'fast'],
  '.aac': ['-b:a', '192k', '-aac_coder', 'fast'],
  '.flac': ['-sample_fmt', 's16', '-frame_size', '4608'],
  '.aiff': ['-write_id3v2', '1'],
  '.ogg': ['-c:a', 'libvorbis', '-q:a', '6'],
  '.opus': ['-b:a', '128k', '-compression_level', '3'],
};

export interface EncodeOptions {
  sampleRate: number;
  tags?: Partial<Record<'title' | 'artist' | 'album' | 'comment' | 'lyrics', string>>;
  /** The ffmpeg program embeds a cover only in MP3, M4A, FLAC and AIFF. */
  coverPath?: string;
  /** Replaces the default ffmpeg output options of the format. */
  encoderArguments?: string[];
}

/** Encodes interleaved stereo with the ffmpeg program. The extension selects the format. */
export async function encodeAudioFile(
  outputPath: string,
  samples: Float32Array,
  { sampleRate, tags = {}, coverPath, encoderArguments }: EncodeOptions,
): Promise<void> {
  const coverArguments = [
    '-map',
    '0',
    '-map',
    '1',
    '-c:v',
    'copy',
    '-disposition:v',
    'attached_pic',
  ];
  const encoding = promisify(execFile)('ffmpeg', [
    ...['-v', 'error', '-y', '-f', 'f32le', '-ar', String(sampleRate), '-ac', '2', '-i', '-'],
    ...(coverPath
      ? ['-i', coverPath, ...coverArguments, '-metadata:s:v', 'comment=Cover (front)']
      : []),
    ...Object.entries(tags).flatMap(([key, value]) => ['-metadata', `${key}=${value}`]),
    ...(encoderArguments ?? ENCODER_ARGUMENTS[path.extname(outputPath)] ?? []),
    `file:${outputPath}`,
  ]);
  // A broken pipe means that ffmpeg failed, which `encoding` reports with the cause.
  encoding.child.stdin?.on('error', () => {});
  encoding.child.stdin?.end(Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength));
  await encoding;
}
