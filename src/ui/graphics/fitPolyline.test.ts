import { fitPolyline } from './fitPolyline';

it('draws north at the top, over 70% of the square', () => {
  const actual = fitPolyline(
    [
      { lat: 45, lon: 2 },
      { lat: 46, lon: 2 },
    ],
    100,
  );

  expect(actual).toEqual([
    { x: 50, y: 85 },
    { x: 50, y: 15 },
  ]);
});

it('continues eastwards across the antimeridian', () => {
  const actual = fitPolyline(
    [
      { lat: 0, lon: 179 },
      { lat: 0, lon: -179 },
    ],
    100,
  );

  expect(actual).toEqual([
    { x: 15, y: 50 },
    { x: 85, y: 50 },
  ]);
});

it('centres a polyline without extent', () => {
  expect(fitPolyline([{ lat: 45, lon: 2 }], 100)).toEqual([{ x: 50, y: 50 }]);
});
