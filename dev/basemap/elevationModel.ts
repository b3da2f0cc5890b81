import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Coordinate } from '@core/models';

const VOID_VALUE = -32_768;
const FILE_NAME_PATTERN = /^([NS])(\d{2})([EW])(\d{3})\.hgt$/;

/** Returns metres above sea level, or NaN outside every SRTM tile. */
export type ElevationModel = (coordinate: Coordinate) => number;

/** A square of one degree, north row first. */
interface Grid {
  size: number;
  elevationsM: Int16Array;
}

/** Reads the SRTM `.hgt` tiles in `directory`, each on first use. */
export function openElevationModel(directory: string): ElevationModel {
  const tiles = new Map<number, { filePath: string; grid?: Grid }>();
  for (const fileName of readdirSync(directory)) {
    const [, latHemisphere, lat, lonHemisphere, lon] = FILE_NAME_PATTERN.exec(fileName) ?? [];
    if (!latHemisphere) continue;
    const south = Number(lat) * (latHemisphere === 'N' ? 1 : -1);
    const west = Number(lon) * (lonHemisphere === 'E' ? 1 : -1);
    tiles.set(getTileKey(south, west), { filePath: path.join(directory, fileName) });
  }

  return ({ lat, lon }) => {
    const [south, west] = [Math.floor(lat), Math.floor(lon)];
    const tile = tiles.get(getTileKey(south, west));
    if (!tile) return NaN;
    tile.grid ??= readGrid(tile.filePath);
    const cellCount = tile.grid.size - 1;
    return interpolateGrid(tile.grid, (lon - west) * cellCount, (south + 1 - lat) * cellCount);
  };
}

function getTileKey(south: number, west: number): number {
  return south * 360 + west;
}

function readGrid(filePath: string): Grid {
  const bytes = readFileSync(filePath);
  const elevationsM = new Int16Array(bytes.length / 2).map((_, index) =>
    bytes.readInt16BE(2 * index),
  );
  fillVoids(elevationsM);
  return { size: Math.sqrt(elevationsM.length), elevationsM };
}

/** Interpolates each run of voids between the samples before and after it. */
function fillVoids(elevationsM: Int16Array): void {
  for (let start = elevationsM.indexOf(VOID_VALUE); start >= 0;) {
    let end = start;
    while (elevationsM[end] === VOID_VALUE) end++;
    const beforeM = elevationsM[start - 1] ?? elevationsM[end] ?? 0;
    const stepM = ((elevationsM[end] ?? beforeM) - beforeM) / (end - start + 1);
    for (let index = start; index < end; index++) {
      elevationsM[index] = beforeM + stepM * (index - start + 1);
    }
    start = elevationsM.indexOf(VOID_VALUE, end);
  }
}

/** A cubic B-spline has a continuous slope, so the hillshade shows no cell edges. */
function interpolateGrid({ size, elevationsM }: Grid, x: number, y: number): number {
  const clampIndex = (index: number) => Math.max(0, Math.min(size - 1, index));
  let elevationM = 0;
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 2; row++) {
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 2; column++) {
      const sampleM = elevationsM[clampIndex(row) * size + clampIndex(column)] ?? 0;
      elevationM += sampleM * getSplineWeight(column - x) * getSplineWeight(row - y);
    }
  }
  return elevationM;
}

function getSplineWeight(offset: number): number {
  const outer = Math.max(0, 2 - Math.abs(offset));
  const inner = Math.max(0, outer - 1);
  return (outer * outer * outer - 4 * inner * inner * inner) / 6;
}
