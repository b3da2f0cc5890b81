import { screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';

import type { IncomingFile } from '@lib/files';
import { createDeferred } from '@tests/support/deferred';
import { pressButton } from '@tests/support/flows';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { encodeText } from '@tests/support/routeDocuments';
import { buildGpx, buildIncomingFile } from '@tests/support/routeFiles';

const MEGABYTE = 1024 * 1024;

async function renderPickedFile(overrides: Partial<IncomingFile>) {
  const services = await renderApp();
  services.files.pickFile.mockResolvedValueOnce({
    ...buildIncomingFile('route.gpx', ''),
    ...overrides,
  });
  await pressButton('Import file');
  return services;
}

describe('refused file', () => {
  it.each([
    ['a web page', () => encodeText('<html></html>'), 'No route found in file', /a web page/],
    [
      'half a download',
      () => encodeText(buildGpx().slice(0, 900)),
      'No route found in file',
      /incomplete/,
    ],
    [
      'very deeply nested XML',
      () => encodeText(`<gpx>${'<a>'.repeat(50_000)}${'</a>'.repeat(50_000)}</gpx>`),
      'No route found in file',
      /damaged/,
    ],
    [
      '21 MB of unreported size',
      () => new Uint8Array(21 * MEGABYTE),
      'File too large',
      /up to 20 MB/,
    ],
    [
      'a KMZ that unzips to 21 MB',
      () => zipSync({ 'doc.kml': new Uint8Array(21 * MEGABYTE) }),
      'File too large',
      /^Unzipped/,
    ],
  ])('names the cause for %s', async (_title, buildBytes, expectedTitle, expectedCause) => {
    const { sql } = await renderPickedFile({
      sizeBytes: null,
      readBytes: async () => buildBytes(),
    });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(sql.dumpTables().Route).toEqual([]);
  });

  it('refuses a 21 MB file without reading it', async () => {
    const readBytes = jest.fn();

    await renderPickedFile({ sizeBytes: 21 * MEGABYTE, readBytes });

    expect(screen.getByText('File too large')).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    await renderPickedFile({ readBytes: () => Promise.reject(new Error('Permission denied')) });

    expect(screen.getByText("Couldn't open the file")).toBeOnTheScreen();
  });

  it('previews the next file after Choose another file', async () => {
    const { files } = await renderPickedFile({});
    files.pickFile.mockResolvedValueOnce(buildIncomingFile('next.gpx', buildGpx({ name: 'Next' })));

    await pressButton('Choose another file');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Next');
  });
});

describe('large file', () => {
  async function renderUnfinishedRead() {
    const read = createDeferred<Uint8Array>();
    await renderPickedFile({ sizeBytes: 15 * MEGABYTE, readBytes: () => read.promise });
    return async function finishRead() {
      read.resolve(encodeText(buildGpx()));
      await advanceTime();
    };
  }

  it('shows progress until the preview opens', async () => {
    const finishRead = await renderUnfinishedRead();
    expect(screen.getByRole('progressbar', { name: 'Reading route' })).toBeOnTheScreen();

    await finishRead();

    expect(screen.getByRole('heading', { name: 'Import route' })).toBeOnTheScreen();
  });

  it('stays on the Routes list after Cancel', async () => {
    const finishRead = await renderUnfinishedRead();

    await pressButton('Cancel');
    await finishRead();

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });
});

it('stays on the Routes list when the picker is cancelled', async () => {
  await renderApp();

  await pressButton('Import file');

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});
