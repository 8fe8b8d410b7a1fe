import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

function runParseLyrics(bytes) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'undertone-lyrics-'));
  const filePath = path.join(directory, 'song #1.lrc');
  fs.writeFileSync(filePath, bytes);
  const args = ['run', '-s', 'cli', '--', 'parse-lyrics', filePath];
  const { status, stdout, stderr } = spawnSync('npm', args, { encoding: 'utf8' });
  fs.rmSync(directory, { recursive: true });
  return { status, result: JSON.parse(status === 0 ? stdout : stderr) };
}

describe('parse-lyrics', () => {
  it('prints the text and the lines of a file', () => {
    expect(runParseLyrics(Buffer.from('\ufeff[ar:Ann]\r\n[00:01.50]Café', 'utf16le'))).toEqual({
      status: 0,
      result: {
        synced: true,
        text: '[ar:Ann]\n[00:01.50]Café',
        lines: [{ timeMs: 1500, text: 'Café' }],
      },
    });
  });

  it('exits with 1 for a legacy encoding', () => {
    expect(runParseLyrics(Buffer.from('Café', 'latin1'))).toMatchObject({
      status: 1,
      result: { code: 'UNSUPPORTED_TEXT_ENCODING' },
    });
  });
});
