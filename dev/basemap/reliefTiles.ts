import { contours } from 'd3-contour';
import { PNG } from 'pngjs';

import { convertFromMercator } from '@core/map/camera';

import { ELEVATION_TILE_SIZE } from '../../map-styles/buildStyle';
import type { ElevationModel } from './elevationModel';
import { encodeLayers, TILE_EXTENT, type TileId } from './vectorTiles';

const TERRARIUM_OFFSET_M = 32_768;
const CONTOUR_CELL_COUNT = 128;

/** d3-contour closes each line along the grid's edge. The margin keeps that edge out of the tile. */
const CONTOUR_MARGIN_CELL_COUNT = 3;

/** Returns the elevation at the centre of each cell of a tile and its margin, north row first. */
function sampleTile(model: ElevationModel, tile: TileId, cellCount: number, marginCount: number) {
  const size = cellCount + 2 * marginCount;
  const getMercatorPosition = (tileIndex: number, cellIndex: number) =>
    (tileIndex + (cellIndex - marginCount + 0.5) / cellCount) / 2 ** tile.z;
  const elevationsM = Array.from({ length: size * size }, (_, index) =>
    model(
      convertFromMercator({
        x: getMercatorPosition(tile.x, index % size),
        y: getMercatorPosition(tile.y, Math.floor(index / size)),
      }),
    ),
  );
  return { size, elevationsM };
}

/** Encodes a PNG whose red, green and blue bytes are the offset elevation in 1/256 m. */
export function encodeElevationTile(model: ElevationModel, tile: TileId): Uint8Array {
  const { size, elevationsM } = sampleTile(model, tile, ELEVATION_TILE_SIZE, 0);
  const image = new PNG({ width: size, height: size });
  image.data.fill(0xff);
  elevationsM.forEach((elevationM, index) => {
    const offsetElevationM = (Number.isNaN(elevationM) ? 0 : elevationM) + TERRARIUM_OFFSET_M;
    image.data.writeUIntBE(Math.round(offsetElevationM * 256), index * 4, 3);
  });
  return PNG.sync.write(image, { deflateLevel: 1, filterType: 1 });
}

export function encodeContourTile(model: ElevationModel, tile: TileId): Uint8Array | null {
  const { size, elevationsM } = sampleTile(
    model,
    tile,
    CONTOUR_CELL_COUNT,
    CONTOUR_MARGIN_CELL_COUNT,
  );
  if (elevationsM.some(Number.isNaN)) return null;

  const intervalM = getContourIntervalM(tile.z);
  const firstLevel = Math.ceil(Math.min(...elevationsM) / intervalM);
  const lastLevel = Math.floor(Math.max(...elevationsM) / intervalM);
  const generator = contours().size([size, size]);
  const convertToTileUnits = (cells = 0) =>
    Math.round(((cells - CONTOUR_MARGIN_CELL_COUNT) / CONTOUR_CELL_COUNT) * TILE_EXTENT);

  const features = Array.from({ length: lastLevel - firstLevel + 1 }, (_, index) => {
    const level = firstLevel + index;
    const rings = generator.contour(elevationsM, level * intervalM).coordinates.flat();
    return {
      type: 2 as const,
      tags: { height: level * intervalM, nth_line: level % 5 === 0 ? 5 : 1 },
      geometry: rings.map((ring) =>
        ring.map(([x, y]): [number, number] => [convertToTileUnits(x), convertToTileUnits(y)]),
      ),
    };
  });
  return encodeLayers({ contour: { features } });
}

function getContourIntervalM(zoom: number): number {
  if (zoom <= 10) return 200;
  if (zoom <= 12) return 100;
  return zoom === 13 ? 50 : 20;
}
