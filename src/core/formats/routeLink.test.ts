import { buildStraightPolyline } from '@tests/support/fixtures';
import { encodeText } from '@tests/support/routeDocuments';

import { buildRouteFile, MIME_TYPES } from './buildRouteFile';
import { RouteFileError } from './routeFileError';
import {
  extractLinkUrl,
  getLinkFileName,
  parseLinkContent,
  UnsupportedLinkError,
} from './routeLink';

describe('extractLinkUrl', () => {
  it.each([
    ' https://example.org/a.gpx?v=1\n',
    'See my route: https://example.org/a.gpx?v=1. Enjoy!',
    '[My route](https://example.org/a.gpx?v=1)',
    '“https://example.org/a.gpx?v=1”',
    'example.org/a.gpx?v=1',
  ])('finds the URL in %j', (text) => {
    expect(extractLinkUrl(text)).toBe('https://example.org/a.gpx?v=1');
  });

  it.each(['http://example.org/a.gpx', 'file:///a.gpx', 'my route', 'https://'])(
    'refuses %j',
    (text) => {
      expect(() => extractLinkUrl(text)).toThrow(UnsupportedLinkError);
    },
  );
});

describe('getLinkFileName', () => {
  it.each([
    ['https://example.org/trips/Cam%C3%AD%20vell.gpx?from=/a#top', 'Camí vell.gpx'],
    ['https://example.org/100%.gpx', '100%.gpx'],
    ['https://example.org/?id=7', 'example.org'],
  ])('names %s "%s"', (url, expected) => {
    expect(getLinkFileName(url)).toBe(expected);
  });
});

describe('parseLinkContent', () => {
  it.each([
    ['a web page with the GPX type', '<html></html>', MIME_TYPES.gpx, UnsupportedLinkError],
    ['other content with another type', '{}', 'application/json', UnsupportedLinkError],
    ['an empty body with the GPX type', '', MIME_TYPES.gpx, RouteFileError],
    ['other content with the KML type', '{}', `${MIME_TYPES.kml}; charset=utf-8`, RouteFileError],
    ['incomplete GPX with another type', '<gpx><trk>', 'text/plain', RouteFileError],
  ])('classifies %s', async (_title, text, contentType, expectedError) => {
    await expect(
      parseLinkContent({ bytes: encodeText(text), contentType }, 'link'),
    ).rejects.toThrow(expectedError);
  });

  it('does not support a link to a FIT file', async () => {
    const { bytes } = await buildRouteFile(
      { name: 'Ride', activity: 'bike', points: buildStraightPolyline(), stops: [] },
      { format: 'fit' },
    );

    await expect(parseLinkContent({ bytes, contentType: MIME_TYPES.fit }, 'link')).rejects.toThrow(
      UnsupportedLinkError,
    );
  });
});
