import { SAMPLE_RATE } from '../kit/signal';

export const PACKET_FRAME_COUNT = 960;

const PACKETS_PER_PAGE = 50;
const PAGE_HEADER_SIZE = 27;
const MAX_SEGMENT_SIZE = 255;
const FIRST_PAGE_FLAG = 2;
const LAST_PAGE_FLAG = 4;
const CRC_POLYNOMIAL = 0x04c11db7;
const VENDOR = 'Undertone';

function computeChecksum(page: Buffer): number {
  let checksum = 0;
  for (const byte of page) {
    checksum ^= byte << 24;
    for (let bit = 0; bit < 8; bit++) {
      checksum = checksum < 0 ? (checksum << 1) ^ CRC_POLYNOMIAL : checksum << 1;
    }
  }
  return checksum >>> 0;
}

/** An Ogg page (RFC 3533). The stream's serial number is 0. */
function createPage(packets: Buffer[], index: number, endFrame: number, flags: number): Buffer {
  const segmentSizes = packets.flatMap(({ length }) => [
    ...Array<number>(Math.floor(length / MAX_SEGMENT_SIZE)).fill(MAX_SEGMENT_SIZE),
    length % MAX_SEGMENT_SIZE,
  ]);
  const header = Buffer.alloc(PAGE_HEADER_SIZE);
  header.write('OggS');
  header.writeUInt8(flags, 5);
  header.writeBigUInt64LE(BigInt(endFrame), 6);
  header.writeUInt32LE(index, 18);
  header.writeUInt8(segmentSizes.length, 26);
  const page = Buffer.concat([header, Buffer.from(segmentSizes), ...packets]);
  page.writeUInt32LE(computeChecksum(page), 22);
  return page;
}

/** The OpusHead packet (RFC 7845). */
function createIdentificationHeader(preSkipFrameCount: number): Buffer {
  const header = Buffer.alloc(19);
  header.write('OpusHead');
  header.writeUInt8(1, 8); // Version.
  header.writeUInt8(2, 9); // Channel count.
  header.writeUInt16LE(preSkipFrameCount, 10);
  header.writeUInt32LE(SAMPLE_RATE, 12);
  return header;
}

/** The OpusTags packet (RFC 7845), with no comments. */
function createCommentHeader(): Buffer {
  const header = Buffer.alloc(16 + VENDOR.length);
  header.write('OpusTags');
  header.writeUInt32LE(VENDOR.length, 8);
  header.write(VENDOR, 12);
  return header;
}

/** Builds a stereo Ogg Opus file. A decoder reads `preRollPackets` and discards their output. */
export function createOggOpusFile(preRollPackets: Buffer[], audiblePackets: Buffer[]): Buffer {
  const identificationHeader = createIdentificationHeader(
    preRollPackets.length * PACKET_FRAME_COUNT,
  );
  const pages = [
    createPage([identificationHeader], 0, 0, FIRST_PAGE_FLAG),
    createPage([createCommentHeader()], 1, 0, 0),
  ];
  const packets = [...preRollPackets, ...audiblePackets];
  for (let start = 0; start < packets.length; start += PACKETS_PER_PAGE) {
    const end = Math.min(start + PACKETS_PER_PAGE, packets.length);
    const flags = end === packets.length ? LAST_PAGE_FLAG : 0;
    pages.push(
      createPage(packets.slice(start, end), pages.length, end * PACKET_FRAME_COUNT, flags),
    );
  }
  return Buffer.concat(pages);
}
