import { MAX_LYRICS_BYTES } from '@/domain/limits';

import { readLyricsFile } from './readLyricsFile';

const TEXT = '[00:01.00]Café 副歌\n[00:02.00]B';

const readFile = (bytes) =>
  readLyricsFile({ readBytes: async (_, count) => new Uint8Array(bytes).slice(0, count) }, 'uri');
const encodeUtf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

describe('readLyricsFile', () => {
  it.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16LE', encodeUtf16(TEXT)],
    ['UTF-16BE', encodeUtf16(TEXT).swap16()],
    ['Windows line ends', Buffer.from(TEXT.replace('\n', '\r\n'))],
    ['CR line ends', Buffer.from(TEXT.replace('\n', '\r'))],
  ])('reads %s as plain UTF-8', async (_, bytes) => {
    expect(await readFile(bytes)).toBe(TEXT);
  });

  it.each([
    ['GBK', Buffer.from('b8b1b8e8', 'hex'), 'UNSUPPORTED_TEXT_ENCODING'],
    ['Latin-1', Buffer.from('Café', 'latin1'), 'UNSUPPORTED_TEXT_ENCODING'],
    ['UTF-16 with no byte order mark', Buffer.from('La', 'utf16le'), 'UNSUPPORTED_TEXT_ENCODING'],
    ['a blank file', Buffer.from(' \n'), 'FILE_EMPTY'],
    ['a file over 1 MB', Buffer.alloc(MAX_LYRICS_BYTES + 1, 'a'), 'LYRICS_TOO_LARGE'],
    ['a file that is over 1 MB as UTF-8', encodeUtf16('歌'.repeat(400_000)), 'LYRICS_TOO_LARGE'],
  ])('refuses %s', async (_, bytes, code) => {
    await expect(readFile(bytes)).rejects.toMatchObject({ code });
  });
});
