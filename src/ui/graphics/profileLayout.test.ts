import { getElevationDomain, getElevationTicks, layOutStopMarkers } from './profileLayout';

const LINE_POINTS = [
  { x: 0, y: 0 },
  { x: 100, y: 50 },
];

function buildSamples(...elevations: (number | null)[]) {
  return elevations.map((ele, index) => ({ lat: 0, lon: 0, ele, distAlongM: index }));
}

describe('getElevationDomain', () => {
  it('returns null without elevation', () => {
    expect(getElevationDomain(buildSamples(null, null))).toBeNull();
  });

  it('ends at the highest sample of a hilly route', () => {
    expect(getElevationDomain(buildSamples(900, 1980))?.max).toBe(1980);
  });

  it('extends above a nearly flat route', () => {
    expect(getElevationDomain(buildSamples(10, 12))?.max).toBe(70);
  });
});

describe('getElevationTicks', () => {
  it('includes a round elevation just above the summit', () => {
    expect(getElevationTicks({ min: 700, max: 1980 }, 1)).toEqual([1000, 2000]);
  });

  it('returns values that are round in feet', () => {
    expect(getElevationTicks({ min: 700, max: 1980 }, 0.3048)).toEqual([4000, 6000]);
  });
});

describe('layOutStopMarkers', () => {
  it('positions each marker on the line', () => {
    const markers = layOutStopMarkers([0, 40, 100], LINE_POINTS);

    expect(markers.map(({ y }) => y)).toEqual([0, 20, 50]);
  });

  it('omits a dot that would touch the previous dot', () => {
    const markers = layOutStopMarkers([10, 14, 20], LINE_POINTS);

    expect(markers.map(({ number }) => number)).toEqual([1, 3]);
  });

  it('omits a badge that would overlap the previous badge', () => {
    const markers = layOutStopMarkers([10, 25, 40], LINE_POINTS);

    expect(markers.map(({ hasBadge }) => hasBadge)).toEqual([true, false, true]);
  });
});
