import { AbortError } from '@core/async/abort';
import {
  buildLinePlacemark,
  encodeText,
  GPX_TRACK,
  parseText,
  TWO_TRACK_POINTS,
  wrapTrackPoints,
} from '@tests/support/routeDocuments';

import { parseRouteFile } from './parseRouteFile';
import { MAX_FILE_SIZE_BYTES } from './routeFileError';

const LONG_GPX = wrapTrackPoints(TWO_TRACK_POINTS.repeat(2000));

function padGpx(sizeBytes: number): Uint8Array {
  const bytes = new Uint8Array(sizeBytes).fill(0x20);
  bytes.set(encodeText(`<gpx>${GPX_TRACK}</gpx>`));
  return bytes;
}

describe('parseRouteFile', () => {
  it('detects the format from the content and not from the file name', async () => {
    const actual = await parseRouteFile(encodeText(`<kml>${buildLinePlacemark()}</kml>`), 'a.gpx');

    expect(actual.format).toBe('kml');
  });

  it.each([
    ['Coast path.gpx', 'Coast path'],
    ['stage 1.5.GPX.xml', 'stage 1.5'],
    ['.gpx', 'Route'],
  ])('names an unnamed route in the file "%s" "%s"', async (fileName, expected) => {
    const actual = await parseRouteFile(encodeText(`<gpx>${GPX_TRACK}</gpx>`), fileName);

    expect(actual.name).toBe(expected);
  });

  it('accepts a file of exactly 20 MB', async () => {
    const actual = await parseRouteFile(padGpx(MAX_FILE_SIZE_BYTES), 'large.gpx');

    expect(actual.points).toHaveLength(2);
  });

  it.each([MAX_FILE_SIZE_BYTES + 1, 21 * 1024 * 1024])(
    'refuses a file of %d bytes',
    async (sizeBytes) => {
      await expect(parseRouteFile(padGpx(sizeBytes), 'large.gpx')).rejects.toMatchObject({
        code: 'fileTooLarge',
      });
    },
  );

  it.each([
    ['an empty file', '', 'emptyFile'],
    ['a web page', '<!DOCTYPE html><title>Sign in</title>', 'webPage'],
    ['GPX quoted in a web page', `<html><pre><gpx>${GPX_TRACK}</gpx></pre></html>`, 'webPage'],
    ['JSON', '{"type":"FeatureCollection"}', 'unknownFormat'],
    ['another XML format', '<TrainingCenterDatabase></TrainingCenterDatabase>', 'unknownFormat'],
    ['an empty root element', '<gpx version="1.1"/>', 'noPoints'],
    ['an empty track', wrapTrackPoints(''), 'noPoints'],
    ['one point', wrapTrackPoints('<trkpt lat="46" lon="7"/>'), 'onePoint'],
    ['waypoints without a line', '<gpx><wpt lat="46" lon="7"/></gpx>', 'waypointsOnly'],
    ['a network link', '<kml><NetworkLink></NetworkLink></kml>', 'networkLinkOnly'],
    [
      'projected coordinates',
      wrapTrackPoints('<trkpt lat="5100000" lon="430000"/>'.repeat(2)),
      'invalidCoordinates',
    ],
    ['a missing root end tag', `<gpx>${GPX_TRACK}`, 'truncated'],
    ['an incomplete second document', `<gpx>${GPX_TRACK}</gpx><gpx><trk>`, 'truncated'],
    ['a missing end tag', `<gpx><wpt lat="46" lon="7">${GPX_TRACK}</gpx>`, 'malformed'],
    ['a surplus end tag', `<gpx>${GPX_TRACK}</trk>${GPX_TRACK}</gpx>`, 'malformed'],
    ['an unterminated comment', `<gpx>${GPX_TRACK}<!-- ${GPX_TRACK}</gpx>`, 'malformed'],
    [
      '100,000 nested elements',
      `<kml>${'<Folder>'.repeat(100_000)}${'</Folder>'.repeat(100_000)}</kml>`,
      'malformed',
    ],
  ])('refuses %s with its cause', async (_title, text, cause) => {
    await expect(parseText(text)).rejects.toMatchObject({ code: 'noRoute', cause });
  });

  it('ignores a web page that a server appended to the document', async () => {
    const actual = await parseText(`<gpx>${GPX_TRACK}</gpx><!DOCTYPE html><html><br>`);

    expect(actual.points).toHaveLength(2);
  });

  it('joins concatenated documents', async () => {
    const actual = await parseText(`<?xml version="1.0"?><gpx>${GPX_TRACK}</gpx>\n`.repeat(2));

    expect(actual.points).toHaveLength(4);
  });

  it('reports progress that rises to 1', async () => {
    const fractions: number[] = [];

    await parseText(LONG_GPX, { onProgress: (fraction) => fractions.push(fraction) });

    expect(new Set(fractions).size).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops when its signal aborts half-way', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn((fraction: number) => fraction > 0.5 && controller.abort());

    await expect(parseText(LONG_GPX, { signal: controller.signal, onProgress })).rejects.toThrow(
      AbortError,
    );
    expect(onProgress).not.toHaveBeenCalledWith(1);
  });
});
