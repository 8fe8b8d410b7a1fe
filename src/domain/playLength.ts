import { formatDuration } from './format';

interface TimedSpan {
  startMs: number;
  endMs: number;
  isSkip: boolean;
  effect: { speed: number };
}

/** Returns the sum, over the spans that are not skipped, of span length ÷ that span's speed. */
export function getPlayLengthMs(
  durationMs: number,
  settings: { effect: { speed: number }; segments: TimedSpan[] },
): number {
  let uncoveredMs = durationMs;
  let segmentsLengthMs = 0;
  for (const segment of settings.segments) {
    const spanMs = segment.endMs - segment.startMs;
    uncoveredMs -= spanMs;
    segmentsLengthMs += segment.isSkip ? 0 : spanMs / segment.effect.speed;
  }
  return segmentsLengthMs + Math.max(uncoveredMs, 0) / settings.effect.speed;
}

/** Formats as "3:42 · plays as 3:09", or as "3:42" when the length is unchanged. */
export function describePlayLength(durationMs: number, playLengthMs: number): string {
  if (formatDuration(playLengthMs) === formatDuration(durationMs)) {
    return formatDuration(durationMs);
  }
  const result = playLengthMs === 0 ? 'all skipped' : `plays as ${formatDuration(playLengthMs)}`;
  return `${formatDuration(durationMs)} · ${result}`;
}
