import type { SegmentAction } from '@/domain/segment';

import type { Theme } from './theme';

/** Each colour has a contrast of 4.5:1 on its theme's card. */
const HUES = {
  green: { light: '#0d7a42', dark: '#6fe7ac' },
  blue: { light: '#1b68b8', dark: '#6cb8f5' },
  violet: { light: '#7147c4', dark: '#bba0f7' },
  amber: { light: '#a65a08', dark: '#f3bd66' },
  rose: { light: '#b83275', dark: '#f598c4' },
  teal: { light: '#08747f', dark: '#62d9e0' },
};

type Hue = keyof typeof HUES;

const HUE_NAMES = Object.keys(HUES) as Hue[];

const TEMPLATE_HUES: Record<string, Hue> = {
  'slowed-reverb': 'violet',
  'sped-up': 'amber',
  nightcore: 'rose',
  underwater: 'blue',
  muffled: 'teal',
  radio: 'amber',
  '8d': 'green',
  'concert-hall': 'violet',
  'lo-fi': 'rose',
  'deep-voice': 'blue',
  chipmunk: 'amber',
  dreamy: 'violet',
  cathedral: 'teal',
  'next-room': 'green',
};

function deriveHue(effectId: string): Hue {
  const codeSum = [...effectId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return HUE_NAMES[codeSum % HUE_NAMES.length] ?? 'green';
}

/** Returns the colour that marks an effect, a skip or "None" wherever it is drawn. */
export function getActionColor({ effectId, isSkip }: SegmentAction, theme: Theme): string {
  if (effectId === null) {
    return isSkip ? theme.colors.secondaryText : theme.colors.text;
  }
  return HUES[TEMPLATE_HUES[effectId] ?? deriveHue(effectId)][theme.isDark ? 'dark' : 'light'];
}

/** Returns the translucent background that goes under content of the six-digit hex `color`. */
export function getWashColor(color: string): string {
  return `${color}21`;
}

/** Groups `segments`, in their order, so that each colour can be drawn as one path. */
export function groupByColor<Item extends SegmentAction>(segments: Item[], theme: Theme) {
  const groups = new Map<string, { color: string; isSkip: boolean; segments: Item[] }>();
  for (const segment of segments) {
    const color = getActionColor(segment, theme);
    const group = groups.get(color) ?? { color, isSkip: segment.isSkip, segments: [] };
    group.segments.push(segment);
    groups.set(color, group);
  }
  return [...groups.values()];
}
