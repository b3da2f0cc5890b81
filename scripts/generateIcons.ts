// Renders the app icons and the splash image from assets/icons/mark.svg.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { COLORS } from '@ui/tokens';

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');
const IMAGE_SIZE_PX = 1024;
const MARK_SIZE = 96;

// Android shows the central 72 of an adaptive icon's 108 dp. The mark covers 82% of that area.
const ADAPTIVE_SCALE = (72 / 108) * 0.82;

const NO_BACKGROUND_CSS = '#background { display: none }';

interface IconVariant {
  fileName: string;
  /** Overrides the attributes of the mark's `background`, `route` and `marker` elements. */
  css?: string;
  /** Fills the corners. The stores require an opaque square and round it themselves. */
  background?: string;
  /** The size of the mark as a fraction of the image. */
  scale?: number;
}

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', css: NO_BACKGROUND_CSS, background: COLORS.light.primary },
  {
    fileName: 'icon-dark.png',
    css: `${NO_BACKGROUND_CSS} #route { stroke: ${COLORS.dark.primary} }`,
    background: COLORS.dark.background,
  },
  { fileName: 'adaptive-icon.png', css: NO_BACKGROUND_CSS, scale: ADAPTIVE_SCALE },
  {
    fileName: 'monochrome-icon.png',
    css: `${NO_BACKGROUND_CSS} #route { stroke: white } #marker { fill: white }`,
    scale: ADAPTIVE_SCALE,
  },
  // Android masks the splash image with a circle, which must contain the rounded square.
  { fileName: 'splash.png', scale: 0.7 },
];

function renderIcon(markSvg: string, { css = '', background, scale = 1 }: IconVariant): Buffer {
  const viewSize = MARK_SIZE / scale;
  const offset = (MARK_SIZE - viewSize) / 2;
  const svg = markSvg
    .replace(/viewBox="[^"]*"/, `viewBox="${offset} ${offset} ${viewSize} ${viewSize}"`)
    .replace('</svg>', `<style>${css}</style></svg>`);
  return new Resvg(svg, { background, fitTo: { mode: 'width', value: IMAGE_SIZE_PX } })
    .render()
    .asPng();
}

const markSvg = readFileSync(path.join(ICON_DIRECTORY, 'mark.svg'), 'utf8');
for (const variant of VARIANTS) {
  writeFileSync(path.join(ICON_DIRECTORY, variant.fileName), renderIcon(markSvg, variant));
}
