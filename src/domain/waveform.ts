const MIN_BUCKET_DURATION_MS = 20;
/** One hour at the finest resolution. Longer tracks get longer buckets, so memory is bounded. */
const MAX_BUCKET_COUNT = 180_000;
const OVERVIEW_PART_COUNT = 64;
/** Keeps near silence from being scaled up to full height. */
const MIN_REFERENCE_LEVEL = 16;

export interface Waveform {
  bucketDurationMs: number;
  /** Entry N is the sum of the first N levels, which gives any range's mean in constant time. */
  levelSums: Uint32Array;
  /** The level that is drawn at full height. */
  referenceLevel: number;
}

export function getBucketDurationMs(durationMs: number): number {
  return Math.max(MIN_BUCKET_DURATION_MS, Math.ceil(durationMs / MAX_BUCKET_COUNT));
}

/** Returns 0 for a range past the last bucket. */
function getMeanLevel(levelSums: Uint32Array, startIndex: number, bucketCount: number): number {
  'worklet';
  const endIndex = Math.min(startIndex + bucketCount, levelSums.length - 1);
  if (endIndex <= startIndex) {
    return 0;
  }
  return ((levelSums[endIndex] ?? 0) - (levelSums[startIndex] ?? 0)) / (endIndex - startIndex);
}

/** `levels` may cover only the beginning of the track. */
export function createWaveform(levels: Uint8Array, bucketDurationMs: number): Waveform {
  const levelSums = new Uint32Array(levels.length + 1);
  let sum = 0;
  let maxLevel = 0;
  levels.forEach((level, index) => {
    sum += level;
    levelSums[index + 1] = sum;
    maxLevel = Math.max(maxLevel, level);
  });

  const partLength = Math.ceil(levels.length / OVERVIEW_PART_COUNT);
  const partLevels = Array.from({ length: OVERVIEW_PART_COUNT }, (_, partIndex) =>
    getMeanLevel(levelSums, partIndex * partLength, partLength),
  );
  // Between the loudest part and the loudest bucket, so that every zoom level fills the height.
  const referenceLevel = Math.max(...partLevels) ** 0.75 * maxLevel ** 0.25;
  return {
    bucketDurationMs,
    levelSums,
    referenceLevel: Math.max(referenceLevel, MIN_REFERENCE_LEVEL),
  };
}

/** Returns the height, 0 to 1, of the bar that covers `lengthMs` from `startMs`. */
export function getBarLevel(waveform: Waveform, startMs: number, lengthMs: number): number {
  'worklet';
  const { bucketDurationMs, levelSums, referenceLevel } = waveform;
  const bucketCount = Math.max(1, Math.round(lengthMs / bucketDurationMs));
  const level = getMeanLevel(levelSums, Math.floor(startMs / bucketDurationMs), bucketCount);
  return Math.min(level / referenceLevel, 1);
}
