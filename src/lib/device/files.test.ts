import { File, Paths } from 'expo-file-system';

import { deviceFiles } from './files';

const BYTES = Uint8Array.of(1, 2, 3);

function createFile(...segments: ConstructorParameters<typeof File>): File {
  const file = new File(...segments);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

async function readOpenedFile({ uri }: File): Promise<Uint8Array> {
  return (await deviceFiles.openFile(uri)).readBytes();
}

describe('openFile', () => {
  it.each([
    ['file:///Documents/Inbox/Cam%C3%AD%20Ral.gpx', 'Camí Ral.gpx'],
    ['content://documents/document/primary%3ADownload%2FRide.GPX', 'Ride.GPX'],
    ['content://documents/document/primary%3ARide.fit', 'Ride.fit'],
    ['content://downloads/document/msf%3A1234', 'Route'],
    ['content://mail/attachments/0.1?account=a.example', 'Route'],
  ])('names %s "%s"', async (uri, expectedName) => {
    expect((await deviceFiles.openFile(uri)).name).toBe(expectedName);
  });

  it('reads the bytes of the file', async () => {
    expect(await readOpenedFile(createFile(Paths.document, 'Inbox', 'Ride.gpx'))).toEqual(BYTES);
  });

  it('deletes the copy in Inbox after reading it', async () => {
    const copy = createFile(Paths.document, 'Inbox', 'Ride.gpx');

    await readOpenedFile(copy);

    expect(copy.exists).toBe(false);
  });

  it('keeps a file outside Inbox after reading it', async () => {
    const file = createFile(Paths.document, 'SQLite', 'wayside.db');

    await readOpenedFile(file);

    expect(file.exists).toBe(true);
  });
});

describe('writeExport', () => {
  it('escapes square brackets in the URI', async () => {
    const actualUri = await deviceFiles.writeExport('Tour [2027].gpx', BYTES);

    expect(actualUri).toMatch(/\/exports\/Tour%20%5B2027%5D\.gpx$/);
  });

  it('replaces an earlier export of the same name', async () => {
    await deviceFiles.writeExport('Ride.gpx', new Uint8Array(10));

    const uri = await deviceFiles.writeExport('Ride.gpx', BYTES);

    expect(await new File(uri).bytes()).toEqual(BYTES);
  });
});

describe('deleteAllFiles', () => {
  it.each([
    ['exports', Paths.document],
    ['Inbox', Paths.document],
    ['DocumentPicker', Paths.cache],
    ['http-cache', Paths.cache],
  ])('empties %s', async (directoryName, parentDirectory) => {
    const file = createFile(parentDirectory, directoryName, 'Ride.gpx');

    await deviceFiles.deleteAllFiles();

    expect(file.exists).toBe(false);
  });
});
