import { BACKDROP_SCRIM_OPACITY, DARK_PALETTE, IMMERSIVE_PALETTE, LIGHT_PALETTE } from './palettes';

const MIN_CONTRAST = 4.5;

/** Paints hexadecimal colours, with or without alpha, in order over white. */
function compositeColors(colors) {
  return colors.reduce(
    (below, color) => {
      const [red, green, blue, alpha = 1] = color
        .match(/\w\w/g)
        .map((hex) => parseInt(hex, 16) / 255);
      return [red, green, blue].map((value, index) => value * alpha + below[index] * (1 - alpha));
    },
    [1, 1, 1],
  );
}

function getLuminance(colors) {
  const [red, green, blue] = compositeColors(colors).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundColors) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundColors)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ROLES = ['text', 'secondaryText', 'accentText', 'dangerText'];

describe.each([
  ['LIGHT_PALETTE', LIGHT_PALETTE],
  ['DARK_PALETTE', DARK_PALETTE],
])('%s', (_name, palette) => {
  const pairs = [
    ...['page', 'card', 'inset', 'accentWash'].flatMap((background) =>
      TEXT_ROLES.map((text) => [text, background]),
    ),
    ['dangerText', 'dangerWash'],
    ['onAccent', 'accentFill'],
  ];

  it.each(pairs)('keeps %s readable on %s', (text, background) => {
    const contrast = getContrast(palette[text], [palette.page, palette[background]]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

describe('IMMERSIVE_PALETTE', () => {
  const scrim = IMMERSIVE_PALETTE.page + Math.round(BACKDROP_SCRIM_OPACITY * 255).toString(16);

  it.each(TEXT_ROLES)('keeps %s readable on a card over a white cover', (text) => {
    const contrast = getContrast(IMMERSIVE_PALETTE[text], [scrim, IMMERSIVE_PALETTE.card]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
