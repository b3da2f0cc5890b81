import { buildLinePlacemark, parseText } from '@tests/support/routeDocuments';

const parseCoordinates = (coordinates: string) =>
  parseText(`<kml>${buildLinePlacemark(coordinates)}</kml>`);

function buildExpectedPoints(ele: number | null) {
  return [
    { lon: 7.61, lat: 46.41, ele },
    { lon: 7.62, lat: 46.42, ele },
    { lon: 7.63, lat: 46.43, ele },
  ];
}

describe('KML coordinates', () => {
  it.each([
    ['line breaks and tabs', '\r\n\t7.61,46.41,9\r\n\t7.62,46.42,9\r\n\t7.63,46.43,9\r\n', 9],
    ['no altitude', '7.61,46.41 7.62,46.42 7.63,46.43', null],
    ['spaces around commas', '7.61 , 46.41 , 9 7.62 , 46.42 , 9 7.63 , 46.43 , 9', 9],
    ['a comma after each triple', '7.61,46.41,9,\n7.62,46.42,9,\n7.63,46.43,9,', 9],
    ['commas between pairs', '7.61,46.41,7.62,46.42,7.63,46.43', null],
    ['empty altitudes', '7.61,46.41, 7.62,46.42, 7.63,46.43,', null],
    ['decimal commas', '7,61,46,41,9,5 7,62,46,42,9,5 7,63,46,43,9,5', 9.5],
    ['decimal commas and no altitude', '7,61,46,41 7,62,46,42 7,63,46,43', null],
    ['unreadable altitudes', '7.61,46.41,NaN 7.62,46.42,null 7.63,46.43,undefined', null],
  ])('reads tuples with %s', async (_title, coordinates, ele) => {
    const actual = await parseCoordinates(coordinates);

    expect(actual.points).toEqual(buildExpectedPoints(ele));
  });

  it('does not take the next longitude for a missing altitude', async () => {
    const actual = await parseCoordinates('7.61,46.41 7.62,46.42, 7.63,46.43');

    expect(actual.points).toEqual(buildExpectedPoints(null));
  });

  it.each([
    ['no commas', '7.61 46.41 7.62 46.42'],
    ['a lone number', '7.61,46.41 7.62,46.42 7.63 7.64,46.44'],
    ['a change of layout', '7.61,46.41 7.62,46.42 7.63,46.43,7.64,46.44'],
  ])('refuses a list with %s', async (_title, coordinates) => {
    await expect(parseCoordinates(coordinates)).rejects.toMatchObject({
      cause: 'invalidCoordinates',
    });
  });

  it('does not take a height above the ground for an elevation', async () => {
    const line = buildLinePlacemark('7.61,46.41,5 7.62,46.42,5 7.63,46.43,5').replace(
      '<LineString>',
      '$&<altitudeMode>relativeToGround</altitudeMode>',
    );

    const actual = await parseText(line);

    expect(actual.points).toEqual(buildExpectedPoints(null));
  });

  it('counts a Point without numbers as skipped', async () => {
    const point = '<Placemark><Point><coordinates>,,0</coordinates></Point></Placemark>';

    const actual = await parseText(`<kml>${point}${buildLinePlacemark()}</kml>`);

    expect(actual).toMatchObject({ waypoints: [], skippedPointCount: 1 });
  });

  it('reads every tuple of a list that spans many slices', async () => {
    const expected = Array.from({ length: 5000 }, (_, index) => ({
      lon: 7 + index / 7000,
      lat: 46,
      ele: index,
    }));

    const actual = await parseCoordinates(
      expected.map(({ lon, lat, ele }) => `${lon},${lat},${ele}`).join('\r\n'),
    );

    expect(actual.points).toEqual(expected);
  });

  it.each([' ', ',', ', '])(
    'reads gx:coord values that are separated by "%s"',
    async (separator) => {
      const expected = buildExpectedPoints(9);
      const coords = expected.map(
        ({ lon, lat, ele }) => `<gx:coord>${[lon, lat, ele].join(separator)}</gx:coord>`,
      );

      const actual = await parseText(`<kml><gx:Track>${coords.join('')}</gx:Track></kml>`);

      expect(actual.points).toEqual(expected);
    },
  );
});

describe('KML names', () => {
  it('removes the extension from a document that is named after its file', async () => {
    const actual = await parseText(
      `<kml><Document><name>Ridge.kmz</name>${buildLinePlacemark()}</Document></kml>`,
    );

    expect(actual.name).toBe('Ridge');
  });

  it('gives a point the name that follows it in its Placemark', async () => {
    const point = '<MultiGeometry><Point><coordinates>7,46</coordinates></Point></MultiGeometry>';

    const actual = await parseText(
      `<Folder><Placemark>${point}<name>Hut</name></Placemark>${buildLinePlacemark()}</Folder>`,
    );

    expect(actual.waypoints).toEqual([{ name: 'Hut', note: null, lat: 46, lon: 7 }]);
  });
});
