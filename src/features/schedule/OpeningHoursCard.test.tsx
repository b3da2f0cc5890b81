import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/flows';
import { BAKERY, openPlaceResults } from '@tests/support/planningFlows';

async function openPlaceSheet(hours: string) {
  await openPlaceResults([{ ...BAKERY, hours }]);
  await pressButton(/^Bakery,/);
}

describe('OpeningHoursCard', () => {
  it('expands from the day of arrival to the week', async () => {
    await openPlaceSheet('We 15:00-18:00; Sa 08:00-12:00,20:00-01:00');

    await pressButton('Closed when you arrive, Wed 15:00–18:00');

    expect(screen.getByText('08:00–12:00, 20:00–01:00')).toBeOnTheScreen();
  });

  it('shows hours that it cannot evaluate as text', async () => {
    await openPlaceSheet('Mo-Fr 08:00-18:00; PH off');

    expect(screen.getByText('Mo-Fr 08:00-18:00; PH off')).toBeOnTheScreen();
  });
});
