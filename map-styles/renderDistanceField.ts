import { Resvg } from '@resvg/resvg-js';
import computeDistanceField from 'bitmap-sdf';

// MapLibre's encoding: the outline is at 75% of the range, which spans 8 pixels.
const RADIUS_PIXELS = 8;
const CUTOFF = 0.25;

/** Odd, so that each output pixel has one rendered pixel at its centre. */
const OVERSAMPLING = 5;

// bitmap-sdf looks up the typed array constructors on `window`.
Object.assign(globalThis, { window: globalThis });

/** Returns the signed distance field of SVG `elements`, one byte per pixel, top row first. */
export function renderDistanceField(
  elements: string,
  { width, height }: { width: number; height: number },
): Uint8Array {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements}</svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: OVERSAMPLING },
    font: { loadSystemFonts: false },
  }).render();
  const field = computeDistanceField(image.pixels, {
    width: image.width,
    height: image.height,
    channel: 3,
    radius: RADIUS_PIXELS * OVERSAMPLING,
    cutoff: CUTOFF,
  });
  return Uint8Array.from({ length: width * height }, (_, index) => {
    const column = Math.floor(((index % width) + 0.5) * OVERSAMPLING);
    const row = Math.floor((Math.floor(index / width) + 0.5) * OVERSAMPLING);
    return Math.round(255 * (field[row * width * OVERSAMPLING + column] ?? 0));
  });
}
