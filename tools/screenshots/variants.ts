export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

const LAYOUTS = [
  { name: 'medium', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: 'small', viewport: { width: 360, height: 640 }, fontScale: 1 },
  { name: 'large', viewport: { width: 430, height: 932 }, fontScale: 1 },
  { name: 'scaled', viewport: { width: 360, height: 640 }, fontScale: 1.3 },
] as const;

/** The variant in which scenes run. */
export const DEFAULT_VARIANT: Variant = { ...LAYOUTS[0], colorScheme: 'light' };

const VARIANTS: Variant[] = LAYOUTS.flatMap((layout) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    ...layout,
    colorScheme,
    name: `${layout.name}-${colorScheme}`,
  })),
);

/** Returns the variants whose name contains one of the comma-separated terms in `filter`. */
export function selectVariants(filter = ''): Variant[] {
  const terms = filter.split(',');
  const variants = VARIANTS.filter(({ name }) => terms.some((term) => name.includes(term)));
  if (variants.length === 0) {
    throw new Error(`"${filter}" matches none of ${VARIANTS.map(({ name }) => name).join(', ')}`);
  }
  return variants;
}
