import { findSpanAt, type Span } from '@/domain/segment';
import { getBarLevel, type Waveform } from '@/domain/waveform';

import { convertTimeToX, convertXToTime, WAVEFORM_HEIGHT, type TimeScale } from './viewport';

export const BAR_WIDTH = 2.5;
const BAR_PITCH = 4.5;
const MAX_BAR_HEIGHT = WAVEFORM_HEIGHT - 24;
const REGION_RADIUS = 8;
const MIN_REGION_WIDTH = 2;
/** A valid path that draws nothing. */
const EMPTY_PATH = 'M0 0';

export interface Bar {
  /** The time at the bar's centre. */
  timeMs: number;
  path: string;
}

/** Returns only the bars in view. They lie on a grid in time, so scrolling does not reshape them. */
export function createBars(waveform: Waveform | null, scale: TimeScale, durationMs: number): Bar[] {
  'worklet';
  const barLengthMs = BAR_PITCH * scale.msPerPoint;
  const firstIndex = Math.max(0, Math.floor(scale.originMs / barLengthMs));
  const endMs = Math.min(convertXToTime(scale.width + BAR_PITCH, scale), durationMs);
  const bars: Bar[] = [];
  for (let index = firstIndex; (index + 0.5) * barLengthMs < endMs; index++) {
    const timeMs = (index + 0.5) * barLengthMs;
    const level = waveform ? getBarLevel(waveform, index * barLengthMs, barLengthMs) : 0;
    const height = Math.max(1, Math.round(level * MAX_BAR_HEIGHT));
    const x = convertTimeToX(timeMs, scale).toFixed(1);
    bars.push({ timeMs, path: `M${x} ${(WAVEFORM_HEIGHT - height) / 2}v${height}` });
  }
  return bars;
}

/** Joins the bars inside `spans`, or all of them for null. */
export function createBarsPath(bars: Bar[], spans: Span[] | null): string {
  'worklet';
  const includedBars = spans ? bars.filter(({ timeMs }) => findSpanAt(spans, timeMs)) : bars;
  return includedBars.map(({ path }) => path).join('') || EMPTY_PATH;
}

/** Returns the horizontal extent of `span`, cut off a little outside the view. */
export function getSpanExtent({ startMs, endMs }: Span, scale: TimeScale) {
  'worklet';
  const margin = 2 * REGION_RADIUS;
  const left = Math.max(convertTimeToX(startMs, scale), -margin);
  const right = Math.min(convertTimeToX(endMs, scale), scale.width + margin);
  return { left, width: Math.max(right - left, MIN_REGION_WIDTH), isVisible: right >= left };
}

/** Draws a rounded rectangle over each span in view. */
export function createRegionsPath(spans: Span[], scale: TimeScale): string {
  'worklet';
  let path = '';
  for (const span of spans) {
    const extent = getSpanExtent(span, scale);
    if (extent.isVisible) {
      const radius = Math.min(REGION_RADIUS, Math.floor(extent.width / 2));
      const width = (extent.width - 2 * radius).toFixed(1);
      // Half a point at the top and at the bottom is left for the outline.
      const height = WAVEFORM_HEIGHT - 1 - 2 * radius;
      const arc = `a${radius} ${radius} 0 0 1`;
      path +=
        `M${(extent.left + radius).toFixed(1)} 0.5h${width}${arc} ${radius} ${radius}v${height}` +
        `${arc} -${radius} ${radius}h-${width}${arc} -${radius} -${radius}v-${height}` +
        `${arc} ${radius} -${radius}z`;
    }
  }
  return path || EMPTY_PATH;
}
