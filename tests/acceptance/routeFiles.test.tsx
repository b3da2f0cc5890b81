import { screen } from '@testing-library/react-native';
import { XMLParser } from 'fast-xml-parser';

import { readSharedText } from '@tests/support/fileFlows';
import { ORIGIN } from '@tests/support/fixtures';
import { pickFile, pressButton, pressTab } from '@tests/support/flows';
import { BAKERY, FOUNTAIN, openTimeline } from '@tests/support/planningFlows';
import { renderApp } from '@tests/support/renderApp';
import { buildGpx } from '@tests/support/routeFiles';

it('7. Stops round trip', async () => {
  const services = await openTimeline([FOUNTAIN, BAKERY]);

  await pressButton('Export');
  await pressButton('Share GPX file');
  const exportedGpx = readSharedText(services);
  await pressButton('Back');
  await pickFile(services, 'export.gpx', exportedGpx);
  await pressButton('Confirm');
  await pressTab('Stops');

  expect(new XMLParser().parse(exportedGpx).gpx.wpt).toMatchObject([
    { name: 'Fountain' },
    { name: 'Bakery' },
  ]);
  expect(screen.getByRole('tab', { name: 'Stops' })).toHaveAccessibilityValue({ text: '2' });
  expect(screen.getByText('Fountain')).toBeOnTheScreen();
  expect(screen.getByText('Bakery')).toBeOnTheScreen();
  expect(services.sql.dumpTables()).toMatchObject({ Route: { length: 2 }, Stop: { length: 4 } });
});

it('12. Bad file', async () => {
  const services = await renderApp();
  const expectedTables = services.sql.dumpTables();

  await pickFile(services, 'car-park.gpx', buildGpx({ points: [{ ...ORIGIN, ele: null }] }));

  expect(screen.getByText('No route found in file')).toBeOnTheScreen();
  expect(services.sql.dumpTables()).toEqual(expectedTables);
});
