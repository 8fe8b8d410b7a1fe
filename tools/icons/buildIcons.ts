import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const ANDROID_RESOURCES = path.join(__dirname, '../../android/app/src/main/res');
const IOS_ASSETS = path.join(__dirname, '../../ios/Undertone/Images.xcassets');
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const CANVAS_UNITS = 108;
const VISIBLE_UNITS = 72;
const LAUNCH_LOGO_POINTS = 112;

interface Variant {
  /** The side of the centred square of icon.svg that is rendered. */
  cropUnits: number;
  css?: string;
  /** The App Store rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

const NO_BACKGROUND = '#background { display: none }';
const WHITE_MARK = '#mark { stroke: #fff }';

const VARIANTS = {
  background: { cropUnits: CANVAS_UNITS, css: '#mark { display: none }' },
  foreground: { cropUnits: CANVAS_UNITS, css: NO_BACKGROUND },
  monochrome: { cropUnits: CANVAS_UNITS, css: NO_BACKGROUND + WHITE_MARK },
  notification: { cropUnits: 52, css: NO_BACKGROUND + WHITE_MARK },
  launch: { cropUnits: VISIBLE_UNITS, css: '#background { clip-path: url(#tile) }' },
  ios: { cropUnits: VISIBLE_UNITS, isOpaque: true },
  iosTinted: { cropUnits: VISIBLE_UNITS, css: 'rect { fill: #000 }' + WHITE_MARK, isOpaque: true },
} satisfies Record<string, Variant>;

const source = readFileSync(path.join(__dirname, 'icon.svg'), 'utf8');

function writeIcon(outputPath: string, variant: Variant, sizePixels: number): void {
  const { cropUnits, css = '', isOpaque = false } = variant;
  const margin = (CANVAS_UNITS - cropUnits) / 2;
  const svg = source
    .replace(/viewBox="[^"]*"/, `viewBox="${margin} ${margin} ${cropUnits} ${cropUnits}"`)
    .replace('<defs>', `<defs><style>${css}</style>`);
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: sizePixels } }).render().asPng();
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, isOpaque ? PNG.sync.write(PNG.sync.read(png), { colorType: 2 }) : png);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const layer of ['background', 'foreground', 'monochrome'] as const) {
    const layerPath = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_${layer}.png`;
    writeIcon(layerPath, VARIANTS[layer], CANVAS_UNITS * scale);
  }
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  writeIcon(`${drawables}/ic_notification.png`, VARIANTS.notification, 24 * scale);
  writeIcon(`${drawables}/launch_logo.png`, VARIANTS.launch, LAUNCH_LOGO_POINTS * scale);
}

// Xcode derives every size of the app icon from these.
writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, VARIANTS.ios, 1024);
writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/icon-tinted.png`, VARIANTS.iosTinted, 1024);
for (const scale of [2, 3]) {
  const logoPath = `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`;
  writeIcon(logoPath, VARIANTS.launch, LAUNCH_LOGO_POINTS * scale);
}
