import type { Feature, GeoJsonProperties, Point, Position } from 'geojson';

import type { TimeSlicer } from '@core/async/timeSlicer';
import { unwrapLongitude } from '@core/geometry';
import type { Coordinate } from '@core/models';

/** Builds a part of a source's features, small enough to build and serialize in one time slice. */
export type FeatureBatch = () => Feature[];

export const POSITIONS_PER_BATCH = 4000;

// MapLibre Native can ignore updates to a source that it created without features. No layer draws
// this one, because it is a point without properties.
const PLACEHOLDER_FEATURE = buildPointFeature({ lat: -85, lon: 0 }, {});

/** Rounds to about 10 cm, which halves the size of the JSON. */
export function convertToPosition(lat: number, lon: number): Position {
  return [Math.round(lon * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
}

export function buildPointFeature(
  { lat, lon }: Coordinate,
  properties: GeoJsonProperties,
): Feature<Point> {
  const coordinates = convertToPosition(lat, lon);
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
}

/** Longitudes continue past ±180, or a segment across the antimeridian would circle the world. */
function buildLineFeature(points: readonly Coordinate[]): Feature {
  let previousLon = 0;
  const coordinates = points.map(({ lat, lon }) => {
    previousLon = unwrapLongitude(lon, previousLon);
    return convertToPosition(lat, previousLon);
  });
  return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
}

/** Divides a polyline into lines that share their end points. */
export function buildLineBatches(points: readonly Coordinate[]): FeatureBatch[] {
  const batches: FeatureBatch[] = [];
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += POSITIONS_PER_BATCH) {
    const endIndex = startIndex + POSITIONS_PER_BATCH + 1;
    batches.push(() => [buildLineFeature(points.slice(startIndex, endIndex))]);
  }
  return batches;
}

export function serializeFeatures(features: readonly Feature[]): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.length > 0 ? features : [PLACEHOLDER_FEATURE],
  });
}

/** Serializes the features of all `batches` as one collection, yielding between batches. */
export async function serializeBatches(
  batches: readonly FeatureBatch[],
  slicer: TimeSlicer,
): Promise<string> {
  const serializeBatch = (buildBatch: FeatureBatch) =>
    buildBatch().map((feature) => JSON.stringify(feature));
  const features = await slicer.mapItems(batches, serializeBatch, 1);
  return `{"type":"FeatureCollection","features":[${features.flat().join(',')}]}`;
}
