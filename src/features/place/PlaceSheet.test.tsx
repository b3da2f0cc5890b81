import { fireEvent, screen } from '@testing-library/react-native';

import { openStopSheet, renderPlaceSheet } from '@tests/support/editorFlows';
import { buildPlace, buildStraightPolyline } from '@tests/support/fixtures';
import { pressButton, pressControl, setOnline } from '@tests/support/flows';

describe('a place', () => {
  it('shows its distance from and along the route', async () => {
    await renderPlaceSheet(buildPlace());

    expect(screen.getByLabelText('From the route: 100 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Along the route: 3.0 km')).toBeOnTheScreen();
    expect(screen.getByText(/is a straight line/)).toBeOnTheScreen();
  });

  it('takes the default name of its category when it has none', async () => {
    await renderPlaceSheet(buildPlace({ name: null }));

    expect(screen.getByRole('heading', { name: 'Water point' })).toBeOnTheScreen();
  });

  it('says whether it is open on arrival', async () => {
    await renderPlaceSheet(buildPlace({ hours: 'Mo-Su 05:00-23:00' }));

    expect(screen.getByText('Open when you arrive')).toBeOnTheScreen();
  });

  it('becomes a stop without changing the line, also offline', async () => {
    const services = await renderPlaceSheet(buildPlace());
    const expectedPoints = services.sql.dumpTables().RoutePoint;
    await setOnline(services, false);

    await pressButton('Add as stop');

    expect(services.sql.dumpTables()).toMatchObject({
      RoutePoint: expectedPoints,
      Stop: [{ name: 'Village fountain', detour: 0 }],
    });
  });

  it('closes with the Close button', async () => {
    await renderPlaceSheet(buildPlace());

    await pressButton('Close');

    expect(screen.queryByText('Village fountain')).toBeNull();
  });
});

describe('a place that the route passes twice', () => {
  const outbound = buildStraightPolyline();
  const route = { points: [...outbound, ...outbound.toReversed()] };

  it('adds the stop at the chosen pass', async () => {
    const { sql } = await renderPlaceSheet(buildPlace(), { route });

    await pressControl('radio', 'km 17.0');
    await pressButton('Add as stop');

    expect(sql.dumpTables().Stop).toMatchObject([{ distAlongM: expect.closeTo(17_000, 0) }]);
  });

  it("adds a second stop from the first one's sheet", async () => {
    const { sql } = await renderPlaceSheet(buildPlace(), { route });
    await pressButton('Add as stop');
    await openStopSheet();

    await pressControl('radio', 'km 17.0');
    await pressButton('Add as stop');

    expect(sql.dumpTables().Stop).toHaveLength(2);
  });
});

describe('an existing stop', () => {
  async function renderStopSheet() {
    const services = await renderPlaceSheet(buildPlace());
    await pressButton('Add as stop');
    await openStopSheet();
    return services;
  }

  it('shows its number', async () => {
    await renderStopSheet();

    expect(screen.getByText('Water · Stop 1 of 1')).toBeOnTheScreen();
  });

  it('shows the note from Edit stop', async () => {
    await renderStopSheet();

    await pressButton('Edit stop');
    fireEvent.changeText(screen.getByLabelText(/^Note/), 'Fill both bottles');
    await pressButton('Save');

    expect(screen.getByText('Fill both bottles')).toBeOnTheScreen();
  });

  it('is deleted by Remove stop', async () => {
    const { sql } = await renderStopSheet();

    await pressButton('Remove stop');

    expect(sql.dumpTables().Stop).toEqual([]);
  });
});
