export const FONT_FAMILIES = {
  400: 'Inter-Regular',
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
} as const;

export const LINE_HEIGHTS = { 11: 14, 12: 16, 13: 18, 15: 20, 17: 22, 20: 26, 28: 34 } as const;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type FontSize = keyof typeof LINE_HEIGHTS;

export const MAX_FONT_SCALE = 1.5;

export const RADII = {
  tag: 6,
  cover: 8,
  field: 10,
  card: 14,
  sheet: 20,
  hero: 28,
  pill: 999,
} as const;

export const PAGE_PADDING = 20;
export const HEADER_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.72;
export const DISABLED_OPACITY = 0.42;
export const ENTER_DURATION_MS = 220;
export const EXIT_DURATION_MS = 160;
