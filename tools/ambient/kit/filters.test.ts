import { convertGainToDecibels, findPeakFrequency } from '../testing/measurements';
import { applyFilter, applyResonances } from './filters';
import { createTone } from './generators';
import { createSilence, measureRms, sliceLoop } from './signal';

describe('applyFilter', () => {
  it.each([
    ['lowpass', 100, 0],
    ['lowpass', 1000, -3],
    ['highpass', 100, -40],
    ['highpass', 10_000, 0],
    ['bandpass', 1000, 0],
  ])('as a 1 kHz %s, passes %d Hz at %d dB', (type, frequencyHz, expectedDb) => {
    const output = applyFilter(createTone(1, { frequencyHz }), type, 1000);
    expect(convertGainToDecibels(measureRms(output) * Math.SQRT2)).toBeCloseTo(expectedDb, 1);
  });

  it('continues a response across the loop point', () => {
    const [middleResponse, endResponse] = [23_999, 47_999].map((impulseFrame) => {
      const impulse = createSilence(1).fill(1, impulseFrame, impulseFrame + 1);
      return sliceLoop(applyFilter(impulse, 'lowpass', 200), impulseFrame, 500);
    });
    expect(endResponse).toEqual(middleResponse);
  });
});

describe('applyResonances', () => {
  it('emphasizes the resonant frequency', () => {
    const impulse = createSilence(1).fill(1, 0, 1);
    const response = applyResonances(impulse, [{ frequencyHz: 750, q: 20, gain: 1 }]);
    expect(findPeakFrequency(response)).toBeCloseTo(750, -1);
  });
});
