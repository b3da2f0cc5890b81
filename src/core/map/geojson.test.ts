import type { Feature, FeatureCollection, LineString } from 'geojson';

import { createTimeSlicer } from '@core/async/timeSlicer';
import type { Coordinate } from '@core/models';
import { buildStraightPolyline } from '@tests/support/fixtures';

import {
  buildLineBatches,
  POSITIONS_PER_BATCH,
  serializeBatches,
  serializeFeatures,
} from './geojson';

function buildLines(points: Coordinate[]) {
  const features = buildLineBatches(points).flatMap((buildBatch) => buildBatch());
  return (features as Feature<LineString>[]).map((feature) => feature.geometry.coordinates);
}

describe('buildLineBatches', () => {
  it('continues longitudes past the antimeridian', () => {
    const [actualLine] = buildLines([179.9, -179.9, -179.8].map((lon) => ({ lat: -16, lon })));

    expect(actualLine?.map(([lon]) => lon)).toEqual([179.9, 180.1, 180.2]);
  });

  it('starts each line on the last point of the previous one', () => {
    const points = buildStraightPolyline({ pointCount: POSITIONS_PER_BATCH + 2 });

    const [firstLine, secondLine] = buildLines(points);

    expect(secondLine).toEqual([firstLine?.at(-1), expect.anything()]);
  });

  it('builds no line from one point', () => {
    expect(buildLines([{ lat: 45, lon: 2 }])).toEqual([]);
  });
});

describe('serializeBatches', () => {
  const batches = buildLineBatches(buildStraightPolyline({ pointCount: 150_000 }));

  it('gives the same JSON as a single pass', async () => {
    const expectedJson = serializeFeatures(batches.flatMap((buildBatch) => buildBatch()));

    expect(await serializeBatches(batches, createTimeSlicer())).toBe(expectedJson);
  });

  it('offers to yield before each batch', async () => {
    const slicer = createTimeSlicer();
    const yieldIfDue = jest.spyOn(slicer, 'yieldIfDue');

    await serializeBatches(batches, slicer);

    expect(yieldIfDue).toHaveBeenCalledTimes(Math.ceil(150_000 / POSITIONS_PER_BATCH));
  });
});

describe('serializeFeatures', () => {
  it('never returns an empty collection', () => {
    const actualCollection: FeatureCollection = JSON.parse(serializeFeatures([]));

    expect(actualCollection.features).toHaveLength(1);
  });
});
