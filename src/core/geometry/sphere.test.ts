import { offsetCoordinate, ORIGIN } from '@tests/support/fixtures';

import distanceVectors from '../../../server/internal/geo/testdata/distance-vectors.json';
import {
  interpolateCoordinate,
  measureBearingDeg,
  measureDistanceM,
  unwrapLongitude,
} from './sphere';

const convertPair = ([lat = NaN, lon = NaN]: number[]) => ({ lat, lon });

it.each(distanceVectors)('measures the same distance as the server: $name', (vector) => {
  const actualM = measureDistanceM(convertPair(vector.from), convertPair(vector.to));

  expect(actualM).toBeCloseTo(vector.distanceM, 3);
});

it.each([
  { offset: { northM: 100 }, expectedDeg: 0 },
  { offset: { eastM: 100 }, expectedDeg: 90 },
  { offset: { northM: -100 }, expectedDeg: 180 },
  { offset: { eastM: -100 }, expectedDeg: 270 },
])('measures a bearing of $expectedDeg degrees', ({ offset, expectedDeg }) => {
  expect(measureBearingDeg(ORIGIN, offsetCoordinate(offset))).toBeCloseTo(expectedDeg);
});

it('interpolates the short way across the antimeridian', () => {
  const actual = interpolateCoordinate({ lat: 0, lon: 179 }, { lat: 0, lon: -179 }, 0.75);

  expect(actual.lon).toBeCloseTo(-179.5, 9);
});

it('interpolates between identical coordinates', () => {
  expect(interpolateCoordinate(ORIGIN, ORIGIN, 0.5)).toEqual(ORIGIN);
});

it.each([
  { lon: -179, referenceLon: 179, expected: 181 },
  { lon: 179, referenceLon: -179, expected: -181 },
  { lon: -10, referenceLon: 10, expected: -10 },
])('unwraps $lon beside $referenceLon to $expected', ({ lon, referenceLon, expected }) => {
  expect(unwrapLongitude(lon, referenceLon)).toBe(expected);
});
