import { PNG } from 'pngjs';

/** 0xRRGGBB. */
type Color = number;
/** Returns the colour at a point of the unit square. */
type Shader = (x: number, y: number) => Color;

const COVER_SIZE = 720;

function mixChannel(from: Color, to: Color, weight: number, shift: number): number {
  return (
    Math.round(((from >> shift) & 255) * (1 - weight) + ((to >> shift) & 255) * weight) << shift
  );
}

function mixColors(from: Color, to: Color, amount: number): Color {
  const weight = Math.min(Math.max(amount, 0), 1);
  return (
    mixChannel(from, to, weight, 16) |
    mixChannel(from, to, weight, 8) |
    mixChannel(from, to, weight, 0)
  );
}

/** Paints `color` where the signed `distance` is negative, with an antialiased edge. */
function fillShape(background: Color, color: Color, distance: number): Color {
  return mixColors(background, color, 0.5 - (distance * COVER_SIZE) / 1.5);
}

function getCircleDistance(x: number, y: number, radius: number): number {
  return Math.hypot(x, y) - radius;
}

/** Returns the signed distance to bands that cover half of each `period`. */
function getBandDistance(position: number, period: number): number {
  return Math.abs((((position % period) + period) % period) - period / 2) - period / 4;
}

const SHADERS = {
  sunset(x, y) {
    const sky = mixColors(0xf4694c, 0xf9b866, y / 0.7);
    const sun = fillShape(sky, 0xffe3a8, getCircleDistance(x - 0.68, y - 0.36, 0.145));
    const farHill = fillShape(sun, 0x5e3a78, 0.47 + 0.27 * x - y);
    return fillShape(farHill, 0x251a44, 0.755 - 0.14 * x - y);
  },
  orbit(x, y) {
    const radius = Math.hypot(x - 0.3, y - 0.7);
    const ringColor = mixColors(0x3fb6d3, 0x1b5d8f, radius);
    const rings = fillShape(0x0d2f55, ringColor, getBandDistance(radius, 0.15));
    return fillShape(rings, 0xffd98a, getCircleDistance(x - 0.671, y - 0.329, 0.07));
  },
  lanterns(x, y) {
    let color = mixColors(0x3b1d4a, 0xc2485c, y);
    for (const [centerX, centerY, radius] of [
      [0.22, 0.3, 0.09],
      [0.78, 0.24, 0.07],
      [0.56, 0.6, 0.17],
    ] as const) {
      const distance = getCircleDistance(x - centerX, (y - centerY) * 0.88, radius);
      color = mixColors(color, 0xffa45c, 0.45 * Math.exp(-distance * 14));
      color = fillShape(color, 0xffd9a0, Math.max(Math.abs(x - centerX) - 0.002, y - centerY));
      color = fillShape(color, mixColors(0xffe9a8, 0xff9a56, 0.5 + (y - centerY) * 3), distance);
    }
    return color;
  },
  shift(x, y) {
    const diagonal = (1 - x - y) * Math.SQRT1_2;
    const halves = fillShape(0x1b1b2f, 0xe43f5a, diagonal);
    const invertedHalves = fillShape(0xe43f5a, 0x1b1b2f, diagonal);
    return fillShape(halves, invertedHalves, getCircleDistance(x - 0.5, y - 0.5, 0.24));
  },
  moon(x, y) {
    const distance = getCircleDistance(x - 0.5, y - 0.4, 0.17);
    const glow = 0.2 * Math.exp(-distance * 9);
    const sky = mixColors(mixColors(0x23264a, 0x565b8f, y), 0xf4f1de, glow);
    const moon = fillShape(sky, 0xf4f1de, distance);
    const farHill = fillShape(moon, 0x2f4858, 0.76 + 0.04 * Math.sin(x * 7) - y);
    return fillShape(farHill, 0x182c36, 0.86 + 0.04 * Math.sin(x * 5 + 2.5) - y);
  },
  stripes: (x, y) => fillShape(0x2a9d8f, 0xe9c46a, getBandDistance(x * 0.85 - y * 0.53, 0.28)),
  hills(x, y) {
    const sun = fillShape(0xfbeed3, 0xe07a4a, getCircleDistance(x - 0.3, y - 0.3, 0.11));
    const farHill = fillShape(sun, 0xdda15e, getCircleDistance(x - 0.95, y - 1.1, 0.72));
    const nearHill = fillShape(farHill, 0x7d8c45, getCircleDistance(x - 0.05, y - 1.3, 0.75));
    return fillShape(nearHill, 0x3d4a25, getCircleDistance(x - 0.8, y - 1.6, 0.8));
  },
} satisfies Record<string, Shader>;

export type CoverName = keyof typeof SHADERS;
export const COVER_NAMES = Object.keys(SHADERS) as CoverName[];

/** Returns a square PNG image. */
export function drawCover(name: CoverName): Buffer {
  const image = new PNG({ width: COVER_SIZE, height: COVER_SIZE });
  for (let row = 0; row < COVER_SIZE; row++) {
    for (let column = 0; column < COVER_SIZE; column++) {
      const color = SHADERS[name](column / COVER_SIZE, row / COVER_SIZE);
      image.data.writeUInt32BE(color * 256 + 255, (row * COVER_SIZE + column) * 4);
    }
  }
  return PNG.sync.write(image, { filterType: 2, deflateLevel: 3 });
}
