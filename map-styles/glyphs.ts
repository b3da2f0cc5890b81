import type { Font } from 'fontkit';
import { PbfWriter } from 'pbf';

import { type FontWeight, openFont } from './fonts';
import { FONT_STACKS, PEAK_SYMBOL } from './fontStacks';
import { renderDistanceField } from './renderDistanceField';

export const GLYPHS_PER_RANGE = 256;

export const WEIGHTS_BY_FONT_STACK = new Map<string, FontWeight>([
  [FONT_STACKS.medium, '500Medium'],
  [FONT_STACKS.italic, '500Medium_Italic'],
  [FONT_STACKS.bold, '700Bold'],
]);

// MapLibre's glyph format fixes these sizes, in pixels.
const FONT_SIZE = 24;
const BITMAP_BORDER = 3;
const ASCENDER = 25;

/** A path in units of `scale` pixels, with the y axis up from the baseline. */
interface Outline {
  path: string;
  scale: number;
  bbox: { minX: number; minY: number; maxX: number; maxY: number };
  advanceWidth: number;
}

const PEAK_OUTLINE: Outline = {
  path: 'M1 1H21L11 18Z',
  scale: 1,
  bbox: { minX: 1, minY: 1, maxX: 21, maxY: 18 },
  advanceWidth: 22,
};

/** Encodes the GLYPHS_PER_RANGE code points from `firstCodePoint` as MapLibre's glyph protobuf. */
export function encodeGlyphRange(weight: FontWeight, firstCodePoint: number): Uint8Array {
  const font = openFont(weight);
  const writer = new PbfWriter();
  const writeFontStack = () => {
    writer.writeStringField(1, weight);
    writer.writeStringField(2, formatRange(firstCodePoint));
    for (let offset = 0; offset < GLYPHS_PER_RANGE; offset++) {
      const codePoint = firstCodePoint + offset;
      const outline = findOutline(font, codePoint);
      if (outline) writer.writeMessage(3, writeGlyph, { codePoint, outline });
    }
  };
  writer.writeMessage(1, writeFontStack, null);
  return writer.finish();
}

export function formatRange(firstCodePoint: number): string {
  return `${firstCodePoint}-${firstCodePoint + GLYPHS_PER_RANGE - 1}`;
}

function findOutline(font: Font, codePoint: number): Outline | null {
  if (codePoint === PEAK_SYMBOL.codePointAt(0)) return PEAK_OUTLINE;
  if (!font.hasGlyphForCodePoint(codePoint)) return null;
  const { path, bbox, advanceWidth } = font.glyphForCodePoint(codePoint);
  return { path: path.toSVG(), scale: FONT_SIZE / font.unitsPerEm, bbox, advanceWidth };
}

function writeGlyph(
  { codePoint, outline }: { codePoint: number; outline: Outline },
  writer: PbfWriter,
): void {
  const { bitmap, width, height, left, top } = renderOutline(outline);
  writer.writeVarintField(1, codePoint);
  if (bitmap) writer.writeBytesField(2, bitmap);
  writer.writeVarintField(3, width);
  writer.writeVarintField(4, height);
  writer.writeSVarintField(5, left);
  writer.writeSVarintField(6, top - ASCENDER);
  writer.writeVarintField(7, Math.round(outline.advanceWidth * outline.scale));
}

function renderOutline({ path, scale, bbox }: Outline) {
  if (path === '') return { bitmap: null, width: 0, height: 0, left: 0, top: 0 };
  const left = Math.floor(bbox.minX * scale);
  const top = Math.ceil(bbox.maxY * scale);
  const width = Math.ceil(bbox.maxX * scale) - left;
  const height = top - Math.floor(bbox.minY * scale);
  const transform = `translate(${BITMAP_BORDER - left} ${BITMAP_BORDER + top}) scale(${scale} ${-scale})`;
  const bitmap = renderDistanceField(`<path transform="${transform}" d="${path}"/>`, {
    width: width + 2 * BITMAP_BORDER,
    height: height + 2 * BITMAP_BORDER,
  });
  return { bitmap, width, height, left, top };
}
