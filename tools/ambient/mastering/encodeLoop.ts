import { mapChannels, SAMPLE_RATE, sliceLoop, type StereoSignal } from '../kit/signal';
import { encodeOpusPackets } from './ffmpeg';
import { createOggOpusFile, PACKET_FRAME_COUNT } from './oggOpus';

export const DEFAULT_BITRATE_KBPS = 128;

/** The encoder reads this much of the repeated loop on both sides, so that it sees no edge. */
const MARGIN_PACKET_COUNT = 50;
/** Enough for the decoder's state to converge. */
const PRE_ROLL_PACKET_COUNT = 16;

/**
 * Encodes `loop` as an Ogg Opus file that decodes to the same length and is still seamless.
 *
 * In an ordinary file the coding errors at the two ends are unrelated, which leaves a step at the
 * loop point. Here the pre-roll is a copy of the last packets, so the decoder enters the first
 * audible packet in the state in which it leaves the last. The codec's delay only rotates the loop.
 */
export function encodeLoop(loop: StereoSignal, bitrateKbps = DEFAULT_BITRATE_KBPS): Buffer {
  const frameCount = loop[0].length;
  if (frameCount % PACKET_FRAME_COUNT !== 0) {
    throw new RangeError(`loop has ${frameCount} frames, not a multiple of ${PACKET_FRAME_COUNT}.`);
  }
  const marginFrameCount = MARGIN_PACKET_COUNT * PACKET_FRAME_COUNT;
  const extendedLoop = mapChannels(loop, (channel) =>
    sliceLoop(channel, -marginFrameCount, frameCount + 2 * marginFrameCount),
  );
  const data = encodeOpusPackets(extendedLoop, bitrateKbps);
  const packetSize = (bitrateKbps * 1000 * PACKET_FRAME_COUNT) / SAMPLE_RATE / 8;
  const packets = Array.from({ length: frameCount / PACKET_FRAME_COUNT }, (_, index) => {
    const start = (MARGIN_PACKET_COUNT + index) * packetSize;
    return data.subarray(start, start + packetSize);
  });
  return createOggOpusFile(packets.slice(-PRE_ROLL_PACKET_COUNT), packets);
}
