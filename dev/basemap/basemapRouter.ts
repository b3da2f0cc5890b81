import { type RequestHandler, Router } from 'express';

import { buildStyle, MAX_TILE_ZOOM } from '../../map-styles/buildStyle';
import { encodeGlyphRange, GLYPHS_PER_RANGE, WEIGHTS_BY_FONT_STACK } from '../../map-styles/glyphs';
import type { ElevationModel } from './elevationModel';
import type { BasemapFeature } from './readFeatures';
import { encodeContourTile, encodeElevationTile } from './reliefTiles';
import { createVectorTileEncoder, type TileEncoder } from './vectorTiles';

/** Serves the two styles and everything that they refer to. */
export function createBasemapRouter(
  features: readonly BasemapFeature[],
  elevationModel: ElevationModel | null,
): Router {
  const router = Router();

  for (const scheme of ['light', 'dark'] as const) {
    router.get(`/styles/${scheme}.json`, (request, response) => {
      // A phone and the browser preview reach this server under different host names.
      const origin = `${request.protocol}://${request.host}`;
      response.json(
        buildStyle(scheme, {
          tilesUrl: `${origin}/tiles/{z}/{x}/{y}.pbf`,
          glyphsUrl: `${origin}/fonts/{fontstack}/{range}.pbf`,
          ...(elevationModel && {
            elevationUrl: `${origin}/elevation/{z}/{x}/{y}.png`,
            contoursUrl: `${origin}/contours/{z}/{x}/{y}.pbf`,
          }),
        }),
      );
    });
  }

  router.get('/fonts/:fontStack/:range.pbf', createGlyphHandler());
  router.get('/tiles/:z/:x/:y.pbf', createTileHandler(createVectorTileEncoder(features)));
  if (elevationModel) {
    router.get(
      '/elevation/:z/:x/:y.png',
      createTileHandler((tile) => encodeElevationTile(elevationModel, tile), 'image/png'),
    );
    router.get(
      '/contours/:z/:x/:y.pbf',
      createTileHandler((tile) => encodeContourTile(elevationModel, tile)),
    );
  }
  return router;
}

function createTileHandler(
  encodeTile: TileEncoder,
  contentType = 'application/x-protobuf',
): RequestHandler<Record<'z' | 'x' | 'y', string>> {
  return ({ params }, response) => {
    const [z, x, y] = [Number(params.z), Number(params.x), Number(params.y)];
    const isIndex = (value: number, count: number) =>
      Number.isInteger(value) && value >= 0 && value < count;
    if (!isIndex(z, MAX_TILE_ZOOM + 1) || !isIndex(x, 2 ** z) || !isIndex(y, 2 ** z)) {
      return response.sendStatus(404);
    }
    const bytes = encodeTile({ z, x, y });
    return bytes ? response.type(contentType).send(Buffer.from(bytes)) : response.sendStatus(204);
  };
}

function createGlyphHandler(): RequestHandler<Record<'fontStack' | 'range', string>> {
  const rangesByPath = new Map<string, Buffer>();
  return ({ params, path }, response) => {
    const weight = WEIGHTS_BY_FONT_STACK.get(params.fontStack);
    const firstCodePoint = parseInt(params.range, 10);
    if (!weight || firstCodePoint % GLYPHS_PER_RANGE !== 0) return response.sendStatus(404);
    const range = rangesByPath.get(path) ?? Buffer.from(encodeGlyphRange(weight, firstCodePoint));
    rangesByPath.set(path, range);
    return response.type('application/x-protobuf').send(range);
  };
}
