import { createWhiteNoise } from '../kit/noise';
import { Random } from '../kit/random';
import { countFrames, createStereoSilence, measureRms } from '../kit/signal';
import { createRecordingLoop } from './createRecordingLoop';

describe('createRecordingLoop', () => {
  const noise = createWhiteNoise(new Random('recording'), 34.7);

  it('continues the recording across the loop point', () => {
    const [loop] = createRecordingLoop([noise, noise]);
    expect([loop.at(-1), loop[0]]).toEqual([noise[loop.length - 1], noise[loop.length]]);
  });

  it('keeps the level through the crossfade', () => {
    const [loop] = createRecordingLoop([noise, noise]);
    expect(measureRms(loop.subarray(48_000, 96_000))).toBeCloseTo(measureRms(noise), 2);
  });

  it('shortens a long recording to 90 s', () => {
    expect(createRecordingLoop(createStereoSilence(100))[0].length).toBe(countFrames(90));
  });
});
