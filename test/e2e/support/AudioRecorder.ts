import { once } from 'node:events';
import type { WebSocket } from 'ws';

import { measurePeak, SILENCE_THRESHOLD } from '@test/fixtures/audioMeasures';
import { deinterleaveAudio, type StereoAudio } from '@test/fixtures/stereoAudio';

import { STREAM_SAMPLE_RATE } from '../../../dev/rpc/protocol';

const BYTES_PER_FRAME = 8;
const FRAMES_PER_MS = STREAM_SAMPLE_RATE / 1000;

/**
 * Records everything that the engine renders. A mark is a frame index in that recording, so
 * durations are in the engine's time and do not depend on the machine's load.
 */
export class AudioRecorder {
  private readonly blocks: Buffer[] = [];
  private frameCount = 0;

  constructor(private readonly socket: WebSocket) {
    socket.on('message', (block: Buffer) => {
      this.blocks.push(block);
      this.frameCount += block.length / BYTES_PER_FRAME;
    });
  }

  /** Resolves to the number of frames that the engine has rendered by now. */
  async getMark(): Promise<number> {
    // The pong arrives after every block that the host has already sent.
    this.socket.ping();
    await once(this.socket, 'pong');
    return this.frameCount;
  }

  /** Resolves to `durationMs` of audio from `startMark`, waiting until it has been rendered. */
  async readFrom(startMark: number, durationMs: number): Promise<StereoAudio> {
    const endMark = startMark + Math.round(durationMs * FRAMES_PER_MS);
    while (this.frameCount < endMark) {
      await once(this.socket, 'message');
    }
    return this.readBetween(startMark, endMark);
  }

  readBetween(startMark: number, endMark: number): StereoAudio {
    const blockLength = this.blocks[0]?.length ?? 1;
    const startByte = startMark * BYTES_PER_FRAME;
    const endByte = endMark * BYTES_PER_FRAME;
    const blocks = this.blocks.slice(
      Math.floor(startByte / blockLength),
      Math.ceil(endByte / blockLength),
    );
    const bytes = Buffer.concat(blocks).subarray(startByte % blockLength);
    return deinterleaveAudio(bytes.subarray(0, endByte - startByte), STREAM_SAMPLE_RATE);
  }

  /** Resolves to the next `durationMs` of audio. */
  async record(durationMs: number): Promise<StereoAudio> {
    return this.readFrom(await this.getMark(), durationMs);
  }

  /** Resolves to the mark of the first audible 10 ms from `startMark`, or else from now. */
  waitForSound(startMark?: number): Promise<number> {
    return this.findSpan(startMark, 10, (audio) => measurePeak(audio) >= SILENCE_THRESHOLD);
  }

  /** Resolves to the mark of the first silent 100 ms from `startMark`, or else from now. */
  waitForSilence(startMark?: number): Promise<number> {
    return this.findSpan(startMark, 100, (audio) => measurePeak(audio) < SILENCE_THRESHOLD);
  }

  /** Resolves to the mark of the first of consecutive spans of `spanMs` that matches. */
  async findSpan(
    startMark: number | undefined,
    spanMs: number,
    isMatch: (audio: StereoAudio) => boolean,
  ): Promise<number> {
    let mark = startMark ?? (await this.getMark());
    while (!isMatch(await this.readFrom(mark, spanMs))) {
      mark += Math.round(spanMs * FRAMES_PER_MS);
    }
    return mark;
  }

  getElapsedMs(startMark: number, endMark: number): number {
    return (endMark - startMark) / FRAMES_PER_MS;
  }
}
