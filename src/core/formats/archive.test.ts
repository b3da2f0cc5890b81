import { gzipSync, zipSync } from 'fflate';

import { buildLinePlacemark, encodeText, GPX_TRACK } from '@tests/support/routeDocuments';

import { createDataView } from './bytes';
import { parseRouteFile } from './parseRouteFile';
import { MAX_FILE_SIZE_BYTES } from './routeFileError';

const KML = encodeText(`<kml>${buildLinePlacemark()}</kml>`);
const GPX = encodeText(`<gpx>${GPX_TRACK}</gpx>`);
const OVERSIZED_CONTENT = new Uint8Array(MAX_FILE_SIZE_BYTES + 1);

const UNCOMPRESSED_SIZE_OFFSET = 24;
const LOCAL_HEADER_POINTER_OFFSET = 42;

/** Overwrites a 32-bit field in the first header of the central directory. */
function setDirectoryField(zip: Uint8Array, fieldOffset: number, value: number): Uint8Array {
  const view = createDataView(zip);
  const directoryOffset = view.getUint32(zip.length - 6, true);
  view.setUint32(directoryOffset + fieldOffset, value, true);
  return zip;
}

describe('archives', () => {
  it.each([
    ['a deflated KMZ', () => zipSync({ 'doc.kml': KML })],
    ['a stored KMZ', () => zipSync({ 'doc.kml': KML }, { level: 0 })],
    [
      'a KMZ with macOS metadata',
      () => zipSync({ '__MACOSX/._doc.kml': new Uint8Array(8), 'DOC.KML': KML }),
    ],
    ['a ZIP file with one GPX entry', () => zipSync({ 'readme.txt': KML, 'ride.gpx': GPX })],
    ['a gzip file', () => gzipSync(GPX)],
  ])('reads %s', async (_title, buildArchive) => {
    const actual = await parseRouteFile(buildArchive(), 'archive');

    expect(actual.points).toHaveLength(2);
  });

  it.each([
    ['a KMZ that declares its size', () => zipSync({ 'doc.kml': OVERSIZED_CONTENT })],
    [
      'a KMZ that declares a false size',
      () =>
        setDirectoryField(zipSync({ 'doc.kml': OVERSIZED_CONTENT }), UNCOMPRESSED_SIZE_OFFSET, 100),
    ],
    ['a gzip file', () => gzipSync(OVERSIZED_CONTENT)],
  ])('refuses content over 20 MB in %s', async (_title, buildArchive) => {
    await expect(parseRouteFile(buildArchive(), 'archive')).rejects.toMatchObject({
      code: 'fileTooLarge',
      cause: 'unzippedSizeLimit',
    });
  });

  it.each([
    ['no route file', () => zipSync({ 'photo.jpg': KML }), 'unknownFormat'],
    ['several GPX entries', () => zipSync({ 'a.gpx': GPX, 'b.gpx': GPX }), 'multipleFiles'],
    ['no central directory', () => zipSync({ 'doc.kml': KML }).subarray(0, -30), 'truncated'],
    [
      'an entry outside the file',
      () => setDirectoryField(zipSync({ 'doc.kml': KML }), LOCAL_HEADER_POINTER_OFFSET, 9999),
      'malformed',
    ],
    ['incomplete compressed data', () => gzipSync(GPX).subarray(0, -20), 'malformed'],
  ])('refuses an archive with %s', async (_title, buildArchive, cause) => {
    await expect(parseRouteFile(buildArchive(), 'archive')).rejects.toMatchObject({ cause });
  });
});
