import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { applyFilter } from '../kit/filters';
import { createTone } from '../kit/generators';
import { createWhiteNoise } from '../kit/noise';
import { Random } from '../kit/random';
import { applyGain, createStereo, createStereoSilence, measurePeak } from '../kit/signal';
import { measureBoundaryClick } from '../testing/measurements';
import { encodeLoop } from './encodeLoop';
import { decodeFile } from './ffmpeg';

function decodeBuffer(file) {
  const directory = mkdtempSync(path.join(tmpdir(), 'ambient-opus-'));
  const filePath = path.join(directory, 'loop.opus');
  writeFileSync(filePath, file);
  const loop = decodeFile(filePath, 100);
  rmSync(directory, { recursive: true });
  return loop;
}

/** Has no treble, so that nothing masks a step at the loop point. */
function createRumble() {
  const random = new Random('rumble');
  return createStereo(() => applyFilter(createWhiteNoise(random, 2), 'lowpass', 150));
}

describe('encodeLoop', () => {
  it.each([80, 96, 128])('keeps the frame count at %d kbit/s', (bitrateKbps) => {
    expect(decodeBuffer(encodeLoop(createRumble(), bitrateKbps))[0]).toHaveLength(96_000);
  });

  it('leaves no step at the loop point', () => {
    const loop = decodeBuffer(encodeLoop(createRumble()));
    expect(Math.max(...loop.map(measureBoundaryClick))).toBeLessThan(1.2);
  });

  it('keeps the level of a tone at both ends', () => {
    const tone = applyGain(createTone(2, { frequencyHz: 1000 }), 0.1);
    const [left] = decodeBuffer(encodeLoop([tone, tone]));
    expect(measurePeak(left.subarray(0, 48))).toBeCloseTo(0.1, 2);
    expect(measurePeak(left.subarray(-48))).toBeCloseTo(0.1, 2);
  });

  it('gives identical bytes for identical input', () => {
    expect(encodeLoop(createRumble()).equals(encodeLoop(createRumble()))).toBe(true);
  });

  it('rejects a length that is not a whole number of packets', () => {
    expect(() => encodeLoop(createStereoSilence(1.01))).toThrow('not a multiple of 960');
  });
});
