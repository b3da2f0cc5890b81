import {
  GPX_TRACK,
  parseText,
  TWO_TRACK_POINTS,
  wrapTrackPoints,
} from '@tests/support/routeDocuments';

import { SLICE_LENGTH } from '../xml/splitXml';

// Long enough to span several slices.
const MANY_TRACK_POINTS = TWO_TRACK_POINTS.repeat(SLICE_LENGTH / 16);

const buildNamedTrack = (name: string) =>
  `<trk><name>${name}</name><trkseg>${TWO_TRACK_POINTS}</trkseg></trk>`;

async function parseWaypoint(children: string, doctype = '') {
  const { waypoints } = await parseText(
    `${doctype}<gpx><wpt lat="46" lon="7">${children}</wpt>${GPX_TRACK}</gpx>`,
  );
  return waypoints[0];
}

describe('GPX points', () => {
  it.each([
    ['<ele>812.5</ele>', 812.5],
    ['<ele>0</ele>', 0],
    ['<ele>\n 812,5\n</ele>', 812.5],
    ['<gpx:ele><![CDATA[812.5]]></gpx:ele>', 812.5],
    ['<ele/>', null],
    ['<ele></ele>', null],
    ['<ele>-32768</ele>', null],
    ['<!-- <ele>5</ele> --><ele>812.5</ele>', 812.5],
    ['<extensions><elevationGain>5</elevationGain></extensions>', null],
  ])('reads %j as the elevation %p', async (children, expected) => {
    const { points } = await parseText(
      wrapTrackPoints(`<trkpt lat="45" lon="7">${children}</trkpt>${TWO_TRACK_POINTS}`),
    );

    expect(points[0]?.ele).toBe(expected);
  });

  it.each([
    'lat="" lon=""',
    'lat="46"',
    'lat="NaN" lon="NaN"',
    'lat="95" lon="7"',
    'lat="46°30" lon="7"',
  ])('counts a point with %s as skipped', async (attributes) => {
    const actual = await parseText(wrapTrackPoints(`<trkpt ${attributes}/>${TWO_TRACK_POINTS}`));

    expect(actual).toMatchObject({ points: { length: 2 }, skippedPointCount: 1 });
  });

  it('counts no gap where a segment continues in the next slice', async () => {
    const actual = await parseText(wrapTrackPoints(MANY_TRACK_POINTS));

    expect(actual.gapLengthM).toBe(0);
  });

  it.each([
    ['a comment', `<!-- ${MANY_TRACK_POINTS} -->`],
    ['CDATA', `<desc><![CDATA[${MANY_TRACK_POINTS}]]></desc>`],
  ])('ignores points inside %s that spans several slices', async (_title, section) => {
    const actual = await parseText(`<gpx>${section}${GPX_TRACK}</gpx>`);

    expect(actual.points).toHaveLength(2);
  });

  it('keeps a route point before Garmin shaping points that span several slices', async () => {
    const shapingPoints = '<gpxx:rpt lat="47" lon="8"/>'.repeat(2000);

    const { points } = await parseText(
      `<gpx><rte><rtept lat="46" lon="7"><extensions>${shapingPoints}</extensions></rtept></rte></gpx>`,
    );

    expect(points.map(({ lat }) => lat)).toEqual([46, ...Array(2000).fill(47)]);
  });
});

describe('GPX route details', () => {
  const metadata = '<metadata><name>Tour</name><author><name>Ann</name></author></metadata>';

  it.each([
    ['the name of a single track', buildNamedTrack('Day 1'), 'Day 1'],
    ['the title for several tracks', buildNamedTrack('Day 1') + buildNamedTrack('Day 2'), 'Tour'],
    ['the title for an unnamed track', GPX_TRACK, 'Tour'],
  ])('takes %s', async (_title, tracks, expected) => {
    const actual = await parseText(`<gpx>${metadata}${tracks}</gpx>`);

    expect(actual.name).toBe(expected);
  });

  it.each([
    ['mountain_biking', 'bike'],
    ['Ride', 'bike'],
    ['trekking_bike', 'bike'],
    ['hiking', 'hike'],
    ['walking', 'walk'],
    ['motorcycling', 'travel'],
    ['9', null],
  ])('reads the track type %s as the activity %s', async (type, expected) => {
    const actual = await parseText(
      `<gpx><trk><type>${type}</type><trkseg>${TWO_TRACK_POINTS}</trkseg></trk></gpx>`,
    );

    expect(actual.activity).toBe(expected);
  });
});

describe('GPX waypoints', () => {
  it.each([
    ['<cmt>Ring the bell</cmt>', 'Ring the bell'],
    ['<desc>Gate code:\r\n4711</desc>', 'Gate code:\n4711'],
    ['<desc>Ask &lt;ann@example.org&gt;</desc>', 'Ask <ann@example.org>'],
    ['<desc>Open <b>all</b> year<br/>No cups</desc>', 'Open all year\nNo cups'],
    [
      '<desc><![CDATA[<style>p {}</style><table><tr><td>Beds</td><td>12</td></tr></table>]]></desc>',
      'Beds 12',
    ],
    ['<desc><![CDATA[<img src="a.jpg">]]></desc>', null],
  ])('reads %j as the note %j', async (children, expected) => {
    expect(await parseWaypoint(children)).toMatchObject({ note: expected });
  });

  it('keeps the spaces around CDATA inside a name', async () => {
    expect(await parseWaypoint('<name>Fish <![CDATA[&amp;]]> Chips</name>')).toMatchObject({
      name: 'Fish &amp; Chips',
    });
  });

  it('does not expand an entity that the document declares', async () => {
    const actual = await parseWaypoint(
      '<name>&long;</name>',
      '<!DOCTYPE gpx [<!ENTITY long "expanded">]>',
    );

    expect(actual).toMatchObject({ name: '&long;' });
  });
});
