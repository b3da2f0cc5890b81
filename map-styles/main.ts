// Writes Wayside's light and dark map styles, and the glyphs that they use, for a static file server.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildStyle, type StyleUrls } from './buildStyle';
import { encodeGlyphRange, formatRange, GLYPHS_PER_RANGE, WEIGHTS_BY_FONT_STACK } from './glyphs';

const USAGE = `Usage: npm run map-styles -- OPTIONS

  --output-dir DIRECTORY  Receives light.json, dark.json and fonts/
  --tiles-url URL         OpenMapTiles vector tiles: https://HOST/tiles/{z}/{x}/{y}.pbf
  --glyphs-url URL        Where fonts/ is served: https://HOST/fonts/{fontstack}/{range}.pbf
  --elevation-url URL     Optional. Terrarium elevation tiles of 256 pixels, for hillshade
  --contours-url URL      Optional. Vector tiles with a "contour" layer (height, nth_line)`;

const TILE_PLACEHOLDERS = ['{z}', '{x}', '{y}'];
const CODE_POINT_COUNT = 65_536;

function parseTemplate(option: string, url: string | undefined, placeholders: string[]): string {
  if (url && URL.canParse(url) && placeholders.every((name) => url.includes(name))) return url;
  throw new Error(
    `--${option} must be a URL with ${placeholders.join(', ')}, got ${url ?? 'none'}`,
  );
}

function parseOptions(): { outputDirectory: string; urls: StyleUrls } {
  const { values } = parseArgs({
    options: {
      'output-dir': { type: 'string' },
      'tiles-url': { type: 'string' },
      'glyphs-url': { type: 'string' },
      'elevation-url': { type: 'string' },
      'contours-url': { type: 'string' },
    },
  });
  const parseTileUrl = (option: keyof typeof values) =>
    parseTemplate(option, values[option], TILE_PLACEHOLDERS);
  if (!values['output-dir']) throw new Error('--output-dir is required');
  return {
    outputDirectory: values['output-dir'],
    urls: {
      tilesUrl: parseTileUrl('tiles-url'),
      glyphsUrl: parseTemplate('glyphs-url', values['glyphs-url'], ['{fontstack}', '{range}']),
      elevationUrl: values['elevation-url'] && parseTileUrl('elevation-url'),
      contoursUrl: values['contours-url'] && parseTileUrl('contours-url'),
    },
  };
}

/** Empty ranges are written too, because MapLibre Native drops a tile's labels after a 404. */
function writeGlyphs(fontsDirectory: string): void {
  for (const [fontStack, weight] of WEIGHTS_BY_FONT_STACK) {
    mkdirSync(path.join(fontsDirectory, fontStack), { recursive: true });
    for (let codePoint = 0; codePoint < CODE_POINT_COUNT; codePoint += GLYPHS_PER_RANGE) {
      const filePath = path.join(fontsDirectory, fontStack, `${formatRange(codePoint)}.pbf`);
      writeFileSync(filePath, encodeGlyphRange(weight, codePoint));
    }
  }
}

try {
  const { outputDirectory, urls } = parseOptions();
  writeGlyphs(path.join(outputDirectory, 'fonts'));
  for (const scheme of ['light', 'dark'] as const) {
    const styleJson = JSON.stringify(buildStyle(scheme, urls));
    writeFileSync(path.join(outputDirectory, `${scheme}.json`), styleJson);
  }
  console.log(`Wrote light.json, dark.json and fonts/ to ${outputDirectory}`);
} catch (error) {
  console.error(`${(error as Error).message}\n\n${USAGE}`);
  process.exitCode = 1;
}
