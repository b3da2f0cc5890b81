import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, pressTab } from '@tests/support/flows';
import { openPlaceResults, openPlacesTab } from '@tests/support/planningFlows';

describe('with a screen reader', () => {
  it('a user searches, adds a stop and exports by roles and labels alone', async () => {
    const services = await openPlacesTab();

    await pressButton('Search along route');
    await pressButton('Add Fountain as a stop');
    await pressButton('Export');
    await pressButton('Share GPX file');

    const [exportedBytes] = services.files.bytesByUri.values();
    expect(new TextDecoder().decode(exportedBytes)).toContain('<name>Fountain</name>');
  });

  it('the number of results is announced', async () => {
    await openPlacesTab();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressButton('Search along route');

    expect(announce).toHaveBeenCalledWith('2 places');
  });

  it('each row of the gap chart is a button that names its gap', async () => {
    await openPlaceResults();
    await pressTab('Map');

    await pressButton('No groceries for 6 km, km 0 to 6.0');

    expect(screen.getByRole('heading', { name: 'No groceries for 6 km' })).toBeOnTheScreen();
  });
});
