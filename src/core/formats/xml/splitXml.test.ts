import { buildLinePlacemark, parseText } from '@tests/support/routeDocuments';

import { SLICE_LENGTH, splitXml } from './splitXml';

const GPX_CONTENT = `<wpt lat="46" lon="7"><name>Fish &amp; <![CDATA[<Chips>]]></name>
  <desc>Open <b>all</b> year</desc></wpt><!-- <trkpt lat="1" lon="1"></trkpt> -->
  <trk><name>Ridge</name><trkseg>
    <g:trkpt lat="46" lon="7"><name>trkpt 1</name><ele>5</ele></g:trkpt ><trkpt lat="47" lon="7"/>
  </trkseg><trkseg><trkpt lat="48" lon="7"><ele>6</ele></trkpt></trkseg></trk>`;
const KML_CONTENT = `<Folder><Placemark><name>Hut</name><description><p>Beds</p></description>
  <Point><coordinates>7,46</coordinates></Point></Placemark>${buildLinePlacemark()}</Folder>`;

describe('splitXml', () => {
  it.each([
    ['track points', '<trkpt lat="46" lon="7"><ele>5</ele></trkpt>'],
    ['extensions after the last track point', '<segment id="1" length="2"/>'],
    ['a list of coordinates', '7.123,46.123,1200 '],
  ])('keeps slices short in %s', (_title, item) => {
    const text = `<root><trkpt></trkpt><list>${item.repeat(10_000)}</list></root>`;

    const lengths = Array.from(splitXml(text, 'trkpt'), (slice) => slice.length);

    expect(Math.max(...lengths)).toBeLessThan(2 * SLICE_LENGTH);
  });

  it.each([
    ['gpx', GPX_CONTENT],
    ['kml', KML_CONTENT],
  ])('gives the same route wherever a slice ends in %s', async (rootName, content) => {
    const parseAfterPadding = (paddingLength: number) =>
      parseText(`<${rootName}>${' '.repeat(paddingLength)}${content}</${rootName}>`);
    const expected = await parseAfterPadding(0);

    for (let offset = 0; offset < content.length + 10; offset += 3) {
      expect(await parseAfterPadding(SLICE_LENGTH - offset)).toEqual(expected);
    }
  });
});
