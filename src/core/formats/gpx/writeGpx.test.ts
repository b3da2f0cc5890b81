import { XMLParser } from 'fast-xml-parser';

import { buildStraightPolyline, offsetCoordinate } from '@tests/support/fixtures';

import { buildRouteFile } from '../buildRouteFile';
import type { ExportStop } from '../exportRoute';
import type { GpxOptions } from './writeGpx';

// North for 10 km, then back.
const NORTHBOUND_POINTS = buildStraightPolyline();
const POINTS = [...NORTHBOUND_POINTS, ...NORTHBOUND_POINTS.slice(0, -1).reverse()];

const EASTERN_STOP: ExportStop = {
  name: 'Village fountain',
  category: 'water',
  note: 'Behind the church',
  lat: 45.02698,
  lon: 2.00382,
  distAlongM: 3000,
  distFromRouteM: 300,
};

async function exportWaypoint(options: GpxOptions, overrides: Partial<ExportStop> = {}) {
  const stops = [{ ...EASTERN_STOP, ...overrides }];
  const { bytes } = await buildRouteFile(
    { name: 'Ride', activity: 'bike', points: POINTS, stops },
    { format: 'gpx', ...options },
  );
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseAttributeValue: true,
  });
  return parser.parse(new TextDecoder().decode(bytes)).gpx.wpt;
}

describe('default GPX', () => {
  it('writes a stop at its true position, with its note and category', async () => {
    expect(await exportWaypoint({})).toEqual({
      lat: 45.02698,
      lon: 2.00382,
      name: 'Village fountain',
      desc: 'Behind the church',
      sym: 'Drinking Water',
      type: 'water',
    });
  });

  it('leaves a note unchanged when HTML would show it as it is', async () => {
    expect(await exportWaypoint({}, { note: 'B&B, depth < 30 cm' })).toMatchObject({
      desc: 'B&B, depth < 30 cm',
    });
  });

  it('escapes a note that a receiver could read as HTML', async () => {
    expect(await exportWaypoint({}, { note: '<img src=x>' })).toMatchObject({
      desc: '&lt;img src=x&gt;',
    });
  });
});

describe.each(['garmin', 'wahoo', 'coros'] as const)('GPX preset for %s', (receiver) => {
  it('moves a stop onto the line', async () => {
    const { lat, lon } = offsetCoordinate({ northM: 3000 });

    expect(await exportWaypoint({ receiver })).toMatchObject({
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
    });
  });

  it('writes the FIT name of the category as the type', async () => {
    expect(await exportWaypoint({ receiver })).toMatchObject({ type: 'WATER' });
  });

  it('keeps the full name, true position and note in the description', async () => {
    expect(await exportWaypoint({ receiver })).toMatchObject({
      desc: 'Village fountain (45.02698, 2.00382)\nBehind the church',
    });
  });
});

describe('short names', () => {
  it.each<[string, string, Partial<ExportStop>]>([
    ['on the right', 'Water 300m R', {}],
    ['on the left of the return half', 'Water 300m L', { distAlongM: 17_000 }],
    ['over 1 km away', 'Water 1.6km R', { distFromRouteM: 1620 }],
    ['on the line', 'Water Village f', { distFromRouteM: 35 }],
    [
      'whose name already gives the category',
      'Water point',
      { distFromRouteM: 0, name: 'Water point' },
    ],
    ['from an imported waypoint', 'Village 300m R', { category: 'other' }],
  ])('names a stop %s "%s"', async (_title, name, overrides) => {
    expect(await exportWaypoint({ receiver: 'garmin' }, overrides)).toMatchObject({ name });
  });

  it('uses feet when the units are miles', async () => {
    expect(await exportWaypoint({ receiver: 'garmin', units: 'mi' })).toMatchObject({
      name: 'Water 980ft R',
    });
  });
});

it('writes the same Karoo word as type and sym', async () => {
  expect(await exportWaypoint({ receiver: 'karoo' }, { category: 'hut' })).toMatchObject({
    type: 'Lodging',
    sym: 'Lodging',
  });
});

it('adds the icon extension for OsmAnd', async () => {
  expect(await exportWaypoint({ receiver: 'osmand' })).toMatchObject({
    extensions: { 'osmand:icon': 'amenity_drinking_water' },
  });
});
