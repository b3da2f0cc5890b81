import { buildFileName } from './fileName';

describe('buildFileName', () => {
  it.each([
    ["Over Coll d'Ordino", "Over Coll d'Ordino.gpx"],
    ['Day 1/3: "Hills" or flat? 50% gravel #2', 'Day 1 3 Hills or flat 50 gravel 2.gpx'],
    ['../../routes', 'routes.gpx'],
    ['???', 'Route.gpx'],
    ['aux', 'aux_.gpx'],
  ])('turns %j into %j', (routeName, expected) => {
    expect(buildFileName(routeName, 'gpx')).toBe(expected);
  });

  it('fits 255 bytes without splitting a character', () => {
    expect(buildFileName('🚲'.repeat(80), 'kml')).toBe(`${'🚲'.repeat(62)}.kml`);
  });
});
