import { toBase64 } from '@exodus/bytes/base64.js';
import { write } from 'react-native-fs';
import type { FileSystem } from '../fileSystem/fileSystem';

const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE_BYTES = 44;

/** Returns the header of a mono, 16-bit PCM WAV file. */
function createWavHeader(dataSizeBytes: number): Uint8Array {
  const header = new Uint8Array(HEADER_SIZE_BYTES);
  const view = new DataView(header.buffer);
  const setText = (offset: number, text: string) =>
    header.set(
      [...text].map((character) => character.charCodeAt(0)),
      offset,
    );
  setText(0, 'RIFF');
  view.setUint32(4, HEADER_SIZE_BYTES - 8 + dataSizeBytes, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  setText(36, 'data');
  view.setUint32(40, dataSizeBytes, true);
  return header;
}

/**
 * Writes a silent WAV file in place of the previous one, and resolves to its URI. Only the header
 * and the last sample are written: the file is sparse, so any duration takes two disk blocks.
 */
export async function writeSilentFile(fileSystem: FileSystem, durationMs: number): Promise<string> {
  const directory = `${fileSystem.cacheDirectory}/media-session`;
  await fileSystem.createDirectory(directory);
  // A player that still has the previous file open keeps reading it.
  for (const { name } of await fileSystem.listFiles(directory)) {
    await fileSystem.deleteFile(`${directory}/${name}`);
  }
  const sampleCount = Math.max(1, Math.round((durationMs * SAMPLE_RATE) / 1000));
  const path = `${directory}/silence-${sampleCount}.wav`;
  const lastSampleOffset = HEADER_SIZE_BYTES + (sampleCount - 1) * BYTES_PER_SAMPLE;
  await write(path, toBase64(createWavHeader(sampleCount * BYTES_PER_SAMPLE)), 0, 'base64');
  await write(path, toBase64(new Uint8Array(BYTES_PER_SAMPLE)), lastSampleOffset, 'base64');
  return fileSystem.getFileUri(path);
}
