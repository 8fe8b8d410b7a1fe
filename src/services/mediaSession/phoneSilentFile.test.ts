import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { deleteRootDirectory, resetRootDirectory } from '@test/fakes/phone/fakeReactNativeFs';
import { createPhoneFileSystem } from '../fileSystem/phoneFileSystem';
import { writeSilentFile } from './phoneSilentFile';

jest.mock('react-native-fs', () => require('@test/fakes/phone/fakeReactNativeFs'));
jest.mock('../../../specs/NativeMediaFiles', () => ({}));

async function writeFileOfDuration(durationMs) {
  return fileURLToPath(await writeSilentFile(createPhoneFileSystem(), durationMs));
}

beforeEach(resetRootDirectory);
afterAll(deleteRootDirectory);

describe('writeSilentFile', () => {
  it('writes the header of 1.5 s of mono 16-bit PCM at 8 kHz', async () => {
    const bytes = fs.readFileSync(await writeFileOfDuration(1500));

    const expectedChunks = [
      '52494646 e45d0000 57415645',
      '666d7420 10000000 0100 0100 401f0000 803e0000 0200 1000',
      '64617461 c05d0000',
    ];
    expect(bytes.toString('hex', 0, 44)).toBe(expectedChunks.join('').replaceAll(' ', ''));
  });

  it('follows the header with silence of that duration', async () => {
    const bytes = fs.readFileSync(await writeFileOfDuration(1500));

    expect(bytes.subarray(44).equals(Buffer.alloc(24_000))).toBe(true);
  });

  it('keeps only the latest file', async () => {
    await writeFileOfDuration(1000);

    const latestPath = await writeFileOfDuration(2000);

    expect(fs.readdirSync(path.dirname(latestPath))).toEqual([path.basename(latestPath)]);
  });
});
