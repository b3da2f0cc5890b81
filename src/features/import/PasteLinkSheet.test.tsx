import { screen } from '@testing-library/react-native';

import { buildResponseFailure, type FakeApiData } from '@dev/fakes/fakeApiClient';
import { REQUEST_FAILURE_CASES, submitLink } from '@tests/support/fileFlows';
import { API_FAILURES, pickFile, pressButton } from '@tests/support/flows';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { buildLinePlacemark, encodeText } from '@tests/support/routeDocuments';
import { buildGpx } from '@tests/support/routeFiles';

const LINK_URL = 'https://example.org/routes/7';
const UNSUPPORTED_MESSAGE = "This link isn't supported";
const GPX = buildGpx({ name: 'Ridge walk' });
const KML = `<kml><Document><name>Ridge walk</name>${buildLinePlacemark()}</Document></kml>`;
const WEB_PAGE = '<!DOCTYPE html><html><body>Sign in</body></html>';

function renderAppWithLink(text = GPX, contentType = 'text/plain', api: Partial<FakeApiData> = {}) {
  return renderApp({
    api: { links: { [LINK_URL]: { bytes: encodeText(text), contentType } }, ...api },
  });
}

describe('supported link', () => {
  it.each([
    ['GPX by its content type', GPX, 'application/gpx+xml'],
    ['GPX by sniffing', GPX, 'application/octet-stream'],
    ['KML by its content type', KML, 'application/vnd.google-earth.kml+xml'],
    ['KML by sniffing', KML, 'text/html'],
  ])('imports %s', async (_title, text, contentType) => {
    const { sql } = await renderAppWithLink(text, contentType);

    await submitLink(LINK_URL);
    await pressButton('Confirm');

    expect(screen.getByRole('heading', { name: 'Ridge walk' })).toBeOnTheScreen();
    expect(sql.dumpTables().Route).toMatchObject([{ source: 'link' }]);
  });

  it('opens no preview after the sheet is closed during the download', async () => {
    await renderAppWithLink(GPX, 'text/plain', { delayMs: 5000 });
    await submitLink(LINK_URL);

    await pressButton('Close');
    await advanceTime(5000);

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });

  it('cannot be submitted offline', async () => {
    await renderApp({ isOnline: false });

    await submitLink(LINK_URL);

    expect(screen.getByText("You're offline — connect to process routes")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('Paste button', () => {
  it('fills the field from the clipboard', async () => {
    const { clipboard } = await renderApp();
    clipboard.readText.mockResolvedValue(`${LINK_URL}\n`);
    await pressButton('Paste link');

    await pressButton('Paste');

    expect(screen.getByLabelText('Route link')).toHaveDisplayValue(LINK_URL);
  });

  it('reports an empty clipboard', async () => {
    await renderApp();
    await pressButton('Paste link');

    await pressButton('Paste');

    expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
  });
});

describe('unsupported link', () => {
  it('refuses a web page', async () => {
    await renderAppWithLink(WEB_PAGE, 'text/html');

    await submitLink(LINK_URL);

    expect(screen.getByText(UNSUPPORTED_MESSAGE)).toBeOnTheScreen();
  });

  it('refuses an http URL without a request', async () => {
    const fetchLink = jest.spyOn((await renderApp()).api, 'fetchLink');

    await submitLink('http://example.org/route.gpx');

    expect(screen.getByText(UNSUPPORTED_MESSAGE)).toBeOnTheScreen();
    expect(fetchLink).not.toHaveBeenCalled();
  });

  it('offers to import a file instead', async () => {
    const services = await renderAppWithLink(WEB_PAGE, 'text/html');
    await submitLink(LINK_URL);

    await pickFile(services, 'route.gpx', GPX);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ridge walk');
  });
});

describe('failure of GET /fetch', () => {
  it.each([
    ...REQUEST_FAILURE_CASES,
    ['a refused address', buildResponseFailure(400, 'linkNotAllowed'), /isn't supported/],
    ['a file over 20 MB', buildResponseFailure(413, 'fileTooLarge'), /^File too large/],
    ['an error of the linked site', buildResponseFailure(502, 'linkFailed'), /^Couldn't download/],
  ] as const)('saves nothing after %s', async (_title, fetchLink, expectedMessage) => {
    const { sql } = await renderApp({ api: { failures: { fetchLink } } });
    const expectedTables = sql.dumpTables();

    await submitLink(LINK_URL);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(sql.dumpTables()).toEqual(expectedTables);
  });

  it('opens the preview after Try again', async () => {
    const { api } = await renderAppWithLink();
    api.data.failures = { fetchLink: API_FAILURES.network };
    await submitLink(LINK_URL);
    api.data.failures = {};

    await pressButton('Try again');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ridge walk');
  });
});
