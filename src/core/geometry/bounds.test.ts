import { measureBounds } from './bounds';

it('encloses every point', () => {
  const actual = measureBounds([
    { lat: 45, lon: 2 },
    { lat: 46, lon: 1 },
    { lat: 44, lon: 3 },
  ]);

  expect(actual).toEqual({ west: 1, south: 44, east: 3, north: 46 });
});

it.each([
  { direction: 'eastwards', lons: [179, -179] },
  { direction: 'westwards', lons: [-179, 179] },
])('extends east past 180 for a line that crosses the antimeridian $direction', ({ lons }) => {
  const actual = measureBounds(lons.map((lon) => ({ lat: 0, lon })));

  expect(actual).toMatchObject({ west: 179, east: 181 });
});
