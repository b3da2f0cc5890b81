import type { Feature, Polygon } from 'geojson';

import { measureDistanceM, measurePolyline } from '@core/geometry';
import type { RoutePoint } from '@core/models';
import { buildStraightPolyline } from '@tests/support/fixtures';

import { buildCorridorBatches } from './corridor';

async function buildSections(points: RoutePoint[], corridorM: number) {
  const batches = buildCorridorBatches(await measurePolyline(points), corridorM);
  return batches.flatMap((buildBatch) => buildBatch()) as Feature<Polygon>[];
}

const getVertices = (section: Feature<Polygon>) =>
  section.geometry.coordinates.flat().map(([lon = 0, lat = 0]) => ({ lat, lon }));

describe('buildCorridorBatches', () => {
  it.each([0, 45, 70])('has its true width at latitude %d', async (lat) => {
    const sections = await buildSections(buildStraightPolyline({ origin: { lat, lon: 2 } }), 1000);

    const distancesM = sections
      .flatMap(getVertices)
      .map((vertex) => measureDistanceM(vertex, { lat: vertex.lat, lon: 2 }));

    expect(Math.max(...distancesM)).toBeCloseTo(1000, 0);
  });

  it('ends its last section at the finish', async () => {
    const sections = await buildSections(buildStraightPolyline({ lengthM: 1_500_000 }), 200);

    expect(sections.at(-1)?.properties?.endM).toBeCloseTo(1_500_000, -1);
  });

  it('keeps each section compact across the antimeridian', async () => {
    const points = [179.99, -179.99].map((lon) => ({ lat: -16, lon, ele: null }));

    const widthsDeg = (await buildSections(points, 1000)).map((section) => {
      const longitudes = getVertices(section).map((vertex) => vertex.lon);
      return Math.max(...longitudes) - Math.min(...longitudes);
    });

    expect(Math.max(...widthsDeg)).toBeLessThan(0.1);
  });
});
