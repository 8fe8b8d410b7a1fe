import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

import { DEFAULT_VARIANT } from './variants';

const CAPTURE_DIRECTORY = path.resolve(__dirname, '../../screenshots/showcase');
const OUTPUT_PATH = path.resolve(__dirname, '../../docs/images/screens.png');

const CAPTURE_NAMES = [
  'library.medium-light',
  'now-playing.medium-dark',
  'lyrics.medium-dark',
  'ambient-mixer.medium-dark',
  'simple.medium-light',
  'advance.medium-dark',
  'edit-tags.medium-light',
  'export.medium-light',
];
const COLUMN_COUNT = 4;
const GAP = 24;
const CORNER_RADIUS = 40;
/** Visible on both a light and a dark page, since the background is transparent. */
const OUTLINE_COLOR = '#8a918b';

function drawPhone(captureName: string, index: number): string {
  const { width, height } = DEFAULT_VARIANT.viewport;
  const x = GAP / 2 + (index % COLUMN_COUNT) * (width + GAP);
  const y = GAP / 2 + Math.floor(index / COLUMN_COUNT) * (height + GAP);
  const base64 = readFileSync(path.join(CAPTURE_DIRECTORY, `${captureName}.png`), 'base64');
  const bounds = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  return `
    <clipPath id="phone${index}"><rect ${bounds} rx="${CORNER_RADIUS}"/></clipPath>
    <image ${bounds} clip-path="url(#phone${index})" href="data:image/png;base64,${base64}"/>
    <rect ${bounds} rx="${CORNER_RADIUS}" fill="none" stroke="${OUTLINE_COLOR}" stroke-width="2"/>`;
}

function composeShowcase(): void {
  const { width, height } = DEFAULT_VARIANT.viewport;
  const rowCount = Math.ceil(CAPTURE_NAMES.length / COLUMN_COUNT);
  const size = `width="${COLUMN_COUNT * (width + GAP)}" height="${rowCount * (height + GAP)}"`;
  const phones = CAPTURE_NAMES.map(drawPhone).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${phones}</svg>`;
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, new Resvg(svg).render().asPng());
}

composeShowcase();
