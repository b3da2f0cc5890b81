import { screen } from '@testing-library/react-native';

import { renderPlaceSheet } from '@tests/support/editorFlows';
import { buildPlace, offsetCoordinate } from '@tests/support/fixtures';
import { pressButton, pressTab } from '@tests/support/flows';

it('8. Detour', async () => {
  const place = buildPlace(offsetCoordinate({ northM: 3000, eastM: 800 }));
  const { sql } = await renderPlaceSheet(place);

  await pressButton('Add with detour');
  expect(screen.getByLabelText('Distance: +1.6 km')).toBeOnTheScreen();
  await pressButton('Confirm');

  expect(sql.dumpTables()).toMatchObject({
    Route: [{ lengthM: expect.closeTo(11_600, 0) }],
    Stop: [{ placeId: place.placeId, detour: 1 }],
  });
  await pressTab(/^Stops/);
  expect(screen.getByText('Detour')).toBeOnTheScreen();
});
