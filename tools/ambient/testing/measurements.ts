import FFT from 'fft.js';

import { applyFilter } from '../kit/filters';
import {
  countFrames,
  measureBlocks,
  measureRms,
  SAMPLE_RATE,
  type Signal,
  sliceLoop,
  type StereoSignal,
} from '../kit/signal';

export function convertGainToDecibels(gain: number): number {
  return 20 * Math.log10(gain);
}

/** The frequency of the strongest bin in the first `size` frames, which are zero-padded. */
export function findPeakFrequency(signal: Signal, size = 16_384): number {
  const fft = new FFT(size);
  const samples = new Float64Array(size);
  samples.set(signal.subarray(0, size));
  const spectrum = new Float64Array(2 * size);
  fft.realTransform(spectrum, samples);
  const magnitudes = Array.from({ length: size / 2 }, (_, bin) =>
    Math.hypot(spectrum[2 * bin] ?? 0, spectrum[2 * bin + 1] ?? 0),
  );
  return (magnitudes.indexOf(Math.max(...magnitudes)) * SAMPLE_RATE) / size;
}

/** The level in dB of the third-octave band around `frequencyHz`. */
export function measureBandLevel(signal: Signal, frequencyHz: number): number {
  const band = applyFilter(signal.slice(), 'bandpass', frequencyHz, 3);
  return convertGainToDecibels(measureRms(applyFilter(band, 'bandpass', frequencyHz, 3)));
}

/**
 * The high-frequency peak at the loop point divided by the largest within 50 ms on either side.
 * A click gives a ratio well above 1.
 */
export function measureBoundaryClick(loop: Signal): number {
  const radius = countFrames(0.05);
  const samples = sliceLoop(loop, -radius, 2 * radius);
  let boundaryPeak = 0;
  let surroundingPeak = 0;
  for (let index = 2; index < samples.length; index++) {
    const [first = 0, second = 0, third = 0] = samples.subarray(index - 2, index + 1);
    const curvature = Math.abs(first - 2 * second + third);
    if (index === radius || index === radius + 1) {
      boundaryPeak = Math.max(boundaryPeak, curvature);
    } else {
      surroundingPeak = Math.max(surroundingPeak, curvature);
    }
  }
  return boundaryPeak / surroundingPeak;
}

/**
 * The change of level across the loop point, in dB, less the largest change between other
 * consecutive blocks. A gap or a fade gives a positive result.
 */
export function measureBoundaryLevelExcess(loop: StereoSignal, blockSeconds: number): number {
  const levels = measureBlocks(loop, countFrames(blockSeconds), measureRms).map(
    convertGainToDecibels,
  );
  const changes = levels.map((level, index) => Math.abs(level - (levels.at(index - 1) ?? 0)));
  return Math.max(...changes.slice(0, 2), ...changes.slice(-1)) - Math.max(...changes.slice(2, -1));
}

/**
 * The dB by which the loudest 400 ms exceeds the third-loudest, with at least 2 s between any two.
 * An event that stands out once or twice a loop gives the repeat away.
 */
export function measureLandmarkProminence(loop: StereoSignal): number {
  const energies = measureBlocks(loop, countFrames(0.1), measureRms).map((rms) => rms ** 2);
  let windows = energies.map((_, index) => ({
    index,
    energy: [0, 1, 2, 3].reduce((sum, offset) => sum + (energies.at(index - offset) ?? 0), 0),
  }));
  const maxima: number[] = [];
  while (maxima.length < 3) {
    const loudest = windows.reduce((best, window) => (window.energy > best.energy ? window : best));
    maxima.push(loudest.energy);
    windows = windows.filter(({ index }) => {
      const distance = Math.abs(index - loudest.index);
      return Math.min(distance, energies.length - distance) >= 20;
    });
  }
  return 10 * Math.log10(Math.max(...maxima) / Math.min(...maxima));
}
