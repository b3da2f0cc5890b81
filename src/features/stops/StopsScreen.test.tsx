import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlace, offsetCoordinate } from '@tests/support/fixtures';
import { pressButton, pressTab, setOnline } from '@tests/support/flows';
import {
  BAKERY,
  failNextWrite,
  FOUNTAIN,
  getButtonLabels,
  openTimeline,
} from '@tests/support/planningFlows';
import { renderApp } from '@tests/support/renderApp';

const STOP_CARD = /^Stop \d+,/;
const SAVE_FAILURE = "Couldn't save that change. Try again.";

async function editFirstStop(fieldName: 'Name' | 'Note', text: string) {
  await pressButton(/^Stop 1,/);
  fireEvent.changeText(screen.getByLabelText(fieldName), text);
}

describe('the timeline', () => {
  it('leads to the Places tab when there is no stop', async () => {
    await openTimeline([]);

    await pressButton('Find places');

    expect(screen.getByRole('tab', { name: /^Places/, selected: true })).toBeOnTheScreen();
  });

  it('describes each stop in route order', async () => {
    await openTimeline();

    expect(getButtonLabels(STOP_CARD)).toEqual([
      'Stop 1, Fountain, Water, km 2.0, Arrival 09:00, No water for 8 km after this stop',
      'Stop 2, Bakery, Groceries, km 6.0, Arrival 10:15, Open, until 10:30',
    ]);
  });

  it('says where a gap starts when another place follows the stop', async () => {
    const tap = buildPlace({ placeId: 'water:node:3', ...offsetCoordinate({ northM: 2500 }) });

    await openTimeline([FOUNTAIN, tap]);

    expect(screen.getByText('No water for 7.5 km after km 2.5')).toBeOnTheScreen();
  });

  it('shows hours that it cannot evaluate as text', async () => {
    await openTimeline([{ ...BAKERY, hours: 'sunrise-sunset' }]);

    expect(screen.getByRole('button', { name: /10:00, sunrise-sunset$/ })).toBeOnTheScreen();
  });

  it("keeps a stop's hours when the place cache is replaced", async () => {
    const services = await openTimeline();
    services.api.data.places = [];
    await pressTab(/^Places/);
    await pressButton('Search along route');

    await pressTab(/^Stops/);

    expect(screen.getByText('until 10:30')).toBeOnTheScreen();
  });
});

describe('editing a stop', () => {
  it('renames it', async () => {
    await openTimeline();
    await editFirstStop('Name', 'Last tap');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Stop 1, Last tap,/ })).toBeOnTheScreen();
  });

  it('adds a note while offline', async () => {
    await setOnline(await openTimeline(), false);
    await editFirstStop('Note', 'Fill <both> bottles');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Fill <both> bottles/ })).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await openTimeline();

    await editFirstStop('Name', '  ');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before it drops typed text', async () => {
    await openTimeline();
    await editFirstStop('Note', 'Unsaved');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  it('does not carry discarded text to the next stop', async () => {
    await openTimeline();
    await editFirstStop('Name', 'Unsaved');
    await pressButton('Close');
    await pressButton('Discard');

    await pressButton(/^Stop 2,/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bakery');
  });

  it('keeps typed text after a failed save', async () => {
    const services = await openTimeline();
    await editFirstStop('Note', 'Unsaved');
    failNextWrite(services);

    await pressButton('Save');

    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  it('starts a second day after an overnight stop', async () => {
    await openTimeline();
    await pressButton(/^Stop 1,/);
    fireEvent(screen.getByRole('switch', { name: 'Overnight stop' }), 'valueChange', true);
    await pressButton('Decrease Departure time');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Day 2 · Thu 4 Mar' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Stop 2,.*Arrival 09:15/ })).toBeOnTheScreen();
  });
});

describe('removing a stop', () => {
  beforeEach(async () => {
    await openTimeline();
    await pressButton(/^Stop 1,/);
    await pressButton('Remove stop');
  });

  it('renumbers the others', () => {
    expect(getButtonLabels(STOP_CARD)).toEqual([expect.stringMatching(/^Stop 1, Bakery,/)]);
  });

  it('is reverted by Undo', async () => {
    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /^Stop 1, Fountain,/ })).toBeOnTheScreen();
  });
});

describe('start and pace', () => {
  it('close a shop that a later start reaches too late', async () => {
    await openTimeline();
    await pressButton('Start Wed 3 Mar, 08:30');

    await pressButton('Increase Start time');
    await pressButton('Done');

    expect(screen.getByText('Closed at arrival · opens Thu 07:00')).toBeOnTheScreen();
  });

  it.each([
    ['Increase Speed on the flat', '11:13'],
    ['Decrease Time at each stop', '11:20'],
  ])('preview the finish after "%s"', async (buttonName, expectedTime) => {
    await openTimeline();
    await pressButton('4 km/h');

    await pressButton(buttonName);

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });

  it('are kept after closing the sheet and restarting', async () => {
    const services = await openTimeline();
    await pressButton(/^Start Wed/);
    await pressButton('Increase Month');
    await pressButton('Close');
    screen.unmount();

    await renderApp({ services, initialUrl: '/stops' });

    expect(await screen.findByRole('button', { name: 'Start Sat 3 Apr, 08:30' })).toBeOnTheScreen();
  });

  it('report a failed save', async () => {
    const services = await openTimeline();
    await pressButton(/^Start Wed/);
    failNextWrite(services);

    await pressButton('Done');

    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  });
});
