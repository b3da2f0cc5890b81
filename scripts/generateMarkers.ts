// Writes the map's marker images to assets/markers. Run it with `npm run generate:markers`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import * as mdiPaths from '@mdi/js';
import { PNG } from 'pngjs';

import {
  CAPSULE_HEIGHT,
  CAPSULE_WIDTHS,
  GLYPH_SIZE,
  IMAGE_PIXELS_PER_DP,
  MARKER_BORDER_WIDTH,
  PIN_SIZE,
} from '@features/map/overlays/markerMetrics';
import { CATEGORY_ICONS } from '@ui/tokens';

import { openFont } from '../map-styles/fonts';
import { renderDistanceField } from '../map-styles/renderDistanceField';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/markers');

/** Room around each shape for the field to fall to zero, in dp. */
const PADDING = 4;

/** SVG elements that fill a box of `width` by `height` dp. */
interface Shape {
  width: number;
  height: number;
  elements: string;
}

function buildGlyphShape(elements: string): Shape {
  return { width: GLYPH_SIZE, height: GLYPH_SIZE, elements };
}

function buildIconShape(iconName: string): Shape {
  const exportName = `mdi-${iconName}`.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
  const iconPath = (mdiPaths as Record<string, unknown>)[exportName];
  if (typeof iconPath !== 'string') throw new Error(`@mdi/js has no export named ${exportName}`);
  return buildGlyphShape(`<path d="${iconPath}"/>`);
}

function buildCharacterShape(character: string): Shape {
  const font = openFont('800ExtraBold');
  const glyph = font.glyphForCodePoint(character.charCodeAt(0));
  const { minX, minY, maxX, maxY } = glyph.bbox;
  const scale = GLYPH_SIZE / font.unitsPerEm;
  const transform = [
    `translate(${GLYPH_SIZE / 2} ${GLYPH_SIZE / 2})`,
    `scale(${scale} ${-scale})`,
    `translate(${-(minX + maxX) / 2} ${-(minY + maxY) / 2})`,
  ].join(' ');
  return buildGlyphShape(`<path transform="${transform}" d="${glyph.path.toSVG()}"/>`);
}

function buildPinShape(borderWidth: number): Shape {
  const { width, height } = PIN_SIZE;
  const radius = width / 2;
  const outline = [
    `M${radius} ${height}`,
    `C${radius - 4} ${height - 5} 0 ${radius + 9} 0 ${radius}`,
    `a${radius} ${radius} 0 0 1 ${width} 0`,
    `C${width} ${radius + 9} ${radius + 4} ${height - 5} ${radius} ${height}z`,
  ].join('');
  return {
    width: width + 2 * borderWidth,
    height: height + 2 * borderWidth,
    elements: `<path transform="translate(${borderWidth} ${borderWidth})" d="${outline}"
      stroke="black" stroke-width="${2 * borderWidth}" stroke-linejoin="round"/>`,
  };
}

function buildCapsuleShape(width: number, height: number): Shape {
  const elements = `<rect width="${width}" height="${height}" rx="${height / 2}"/>`;
  return { width, height, elements };
}

function writeImage(name: string, shape: Shape): void {
  const width = (shape.width + 2 * PADDING) * IMAGE_PIXELS_PER_DP;
  const height = (shape.height + 2 * PADDING) * IMAGE_PIXELS_PER_DP;
  const transform = `scale(${IMAGE_PIXELS_PER_DP}) translate(${PADDING} ${PADDING})`;
  const field = renderDistanceField(`<g transform="${transform}">${shape.elements}</g>`, {
    width,
    height,
  });
  const image = new PNG({ width, height, fill: true });
  field.forEach((distance, pixelIndex) => image.data.writeUInt8(distance, pixelIndex * 4 + 3));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), PNG.sync.write(image));
}

for (const [category, iconName] of Object.entries(CATEGORY_ICONS)) {
  writeImage(category, buildIconShape(iconName));
}
for (const digit of '0123456789') writeImage(`digit-${digit}`, buildCharacterShape(digit));
for (const [name, width] of Object.entries(CAPSULE_WIDTHS)) {
  writeImage(name, buildCapsuleShape(width, CAPSULE_HEIGHT));
}
writeImage('circle', buildCapsuleShape(GLYPH_SIZE, GLYPH_SIZE));
writeImage('flag', buildIconShape('flag-checkered'));
writeImage('plus', buildCharacterShape('+'));
writeImage('pin', buildPinShape(0));
writeImage('pin-border', buildPinShape(MARKER_BORDER_WIDTH));
