import { screen } from '@testing-library/react-native';

import { API_FAILURES, pressButton, pressControl, setOnline } from '@tests/support/flows';
import {
  BAKERY,
  failNextWrite,
  FOUNTAIN,
  getButtonLabels,
  openPlaceResults,
  openPlacesTab,
} from '@tests/support/planningFlows';

const PLACE_ROW = /, Arrival /;
const EMPTY_MESSAGE = 'No places found here. Coverage varies by area.';

describe('results', () => {
  it('are listed in route order with arrival time and opening status', async () => {
    await openPlaceResults();

    expect(getButtonLabels(PLACE_ROW)).toEqual([
      'Fountain, km 2.0, Water, 100 m off, Arrival 09:00',
      'Bakery, km 6.0, Groceries, 50 m off, Arrival 10:00, Open when you arrive',
    ]);
  });

  it('mark a place that is closed at arrival', async () => {
    await openPlaceResults([{ ...BAKERY, hours: 'Mo-Sa 07:00-12:00; We off' }]);

    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  it('name an unnamed place by its category', async () => {
    await openPlaceResults([{ ...FOUNTAIN, name: null }]);

    expect(screen.getByText('Water point')).toBeOnTheScreen();
  });

  it("include each category's longest gap", async () => {
    await openPlaceResults();

    expect(screen.getByLabelText('No water for 8 km, km 2.0 to 10.0')).toBeOnTheScreen();
  });

  it('report a category that was not searched instead of its gap', async () => {
    await openPlaceResults();

    await pressControl('checkbox', 'Toilets');

    expect(screen.getByText('Not searched yet: Toilets')).toBeOnTheScreen();
    expect(screen.queryByText(/^No toilets/)).toBeNull();
  });

  it('open a place on the map', async () => {
    await openPlaceResults();

    await pressButton(/^Bakery,/);

    expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Bakery' })).toBeOnTheScreen();
  });
});

describe('adding a stop', () => {
  it('reports its number in route order', async () => {
    await openPlaceResults();

    await pressButton('Add Bakery as a stop');
    await pressButton('Add Fountain as a stop');

    expect(screen.getByText('Fountain added as stop 1')).toBeOnTheScreen();
  });

  it('delays the arrival at later places', async () => {
    await openPlaceResults();

    await pressButton('Add Fountain as a stop');

    expect(screen.getByRole('button', { name: /^Bakery,.*Arrival 10:15/ })).toBeOnTheScreen();
  });

  it.each(['Undo', 'Remove Fountain from stops'])('is reverted by "%s"', async (buttonName) => {
    await openPlaceResults();
    await pressButton('Add Fountain as a stop');

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Add Fountain as a stop' })).toBeOnTheScreen();
  });

  it('works offline', async () => {
    await setOnline(await openPlaceResults(), false);

    await pressButton('Add Fountain as a stop');

    expect(screen.getByRole('button', { name: 'Remove Fountain from stops' })).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    failNextWrite(await openPlaceResults());

    await pressButton('Add Fountain as a stop');

    expect(screen.getByText("Couldn't save that change. Try again.")).toBeOnTheScreen();
  });
});

describe('a search', () => {
  it('without results shows a message instead of gaps', async () => {
    await openPlaceResults([]);

    expect(screen.getByRole('heading', { name: EMPTY_MESSAGE })).toBeOnTheScreen();
    expect(screen.queryByText(/^No water/)).toBeNull();
  });

  it('restores the previous results when it is cancelled', async () => {
    const services = await openPlaceResults();
    services.api.data.delayMs = 10_000;
    await pressButton('Search along route');

    await pressButton('Cancel');

    expect(getButtonLabels(PLACE_ROW)).toHaveLength(2);
  });

  it('can be repeated after a failure', async () => {
    const services = await openPlacesTab();
    services.api.data.failures = { findPlaces: API_FAILURES.clientError };
    await pressButton('Search along route');
    services.api.data.failures = {};

    await pressButton('Try again');

    expect(getButtonLabels(PLACE_ROW)).toHaveLength(2);
  });

  it('shows the offline message without a connection', async () => {
    await setOnline(await openPlacesTab(), false);

    await pressButton('Search along route');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "You're offline — connect to process routes",
    );
  });

  it('opens the options when no category is selected', async () => {
    await openPlacesTab();
    for (const name of ['Water', 'Groceries', 'Food']) await pressControl('checkbox', name);

    await pressButton('Search along route');

    expect(screen.getByRole('heading', { name: 'What to look for' })).toBeOnTheScreen();
  });

  it('uses the categories chosen in the options', async () => {
    await openPlacesTab();
    await pressButton(/^Search options/);
    await pressControl('checkbox', 'Water');

    await pressButton('Search along route');

    expect(getButtonLabels(PLACE_ROW)).toEqual([expect.stringMatching(/^Bakery,/)]);
  });

  it('does not run for a locked category, which opens the Paywall', async () => {
    const services = await openPlacesTab();
    const findPlaces = jest.spyOn(services.api, 'findPlaces');

    await pressButton('Campsites, needs Pro');

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
    expect(findPlaces).not.toHaveBeenCalled();
  });
});
