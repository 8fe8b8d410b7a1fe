import { open, rm } from 'node:fs/promises';
import { CHANNEL_COUNT, SAMPLE_RATE } from '../../engine/createNodeEngine';

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const FORMAT_IEEE_FLOAT = 3;
const FRAME_BYTES = CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT;

function createHeader(frameCount: number): Buffer {
  const dataBytes = frameCount * FRAME_BYTES;
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  header.writeUInt16LE(FORMAT_IEEE_FLOAT, 20);
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * FRAME_BYTES, 28);
  header.writeUInt16LE(FRAME_BYTES, 32);
  header.writeUInt16LE(8 * Float32Array.BYTES_PER_ELEMENT, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** Streams `frameCount` frames of the engine's output to a file. A failure deletes the file. */
export async function writeFloatWav(
  filePath: string,
  frameCount: number,
  blocks: AsyncIterable<Float32Array>,
): Promise<void> {
  const file = await open(filePath, 'w');
  try {
    await file.writeFile(createHeader(frameCount));
    for await (const block of blocks) {
      await file.writeFile(new Uint8Array(block.buffer, block.byteOffset, block.byteLength));
    }
  } catch (error) {
    await rm(filePath);
    throw error;
  } finally {
    await file.close();
  }
}
