import { screen } from '@testing-library/react-native';

import { buildPlace, offsetCoordinate, ORIGIN } from '@tests/support/fixtures';
import { API_FAILURES, pressButton, pressControl } from '@tests/support/flows';
import {
  getLinePoints,
  getSourceFeatures,
  getStopMarkers,
  pressMap,
  pressMarker,
} from '@tests/support/mapQueries';
import { BAKERY, FOUNTAIN } from '@tests/support/planningFlows';
import { advanceTime } from '@tests/support/renderApp';
import { getPlaceMarkerIds, openMapResults, openRouteMap } from '@tests/support/routeMapFlows';

const BOTH_PLACE_IDS = new Set([FOUNTAIN.placeId, BAKERY.placeId]);

/** Longer than all retries of a failing request. */
const RETRY_DURATION_MS = 60_000;

const pressFountain = () => pressMarker('places', { placeId: FOUNTAIN.placeId });

describe('search', () => {
  it('draws the corridor before the first search', async () => {
    await openRouteMap();

    expect(getSourceFeatures('corridor')).not.toEqual([]);
  });

  it('replaces the corridor with markers', async () => {
    await openMapResults();

    expect(getSourceFeatures('corridor')).toEqual([]);
    expect(getPlaceMarkerIds()).toEqual(BOTH_PLACE_IDS);
  });

  it('says so when it finds nothing', async () => {
    await openMapResults([]);

    expect(screen.getByText('No places found here. Coverage varies by area.')).toBeOnTheScreen();
  });

  it('restores the previous markers on Cancel', async () => {
    const { api } = await openMapResults();
    api.data.delayMs = 5000;
    await pressButton('Search along route');

    await pressButton('Cancel');

    expect(getPlaceMarkerIds()).toEqual(BOTH_PLACE_IDS);
  });

  it('draws only the 500 places nearest to the route', async () => {
    const places = Array.from({ length: 1835 }, (_, index) =>
      buildPlace({
        placeId: `water:node:${index}`,
        ...offsetCoordinate({ northM: 9500 - 5 * index, eastM: index / 2 }),
      }),
    );

    await openMapResults(places);

    expect(getPlaceMarkerIds()).toEqual(
      new Set(places.slice(0, 500).map(({ placeId }) => placeId)),
    );
    expect(screen.getByText(/500 of 1,835/)).toBeOnTheScreen();
  });
});

describe.each([
  ['timeout', 'Wayside took too long to answer. Try again.'],
  ['network', "Couldn't reach Wayside. Check your connection and try again."],
  ['clientError', 'Wayside is having trouble right now. Try again in a moment.'],
  ['serverError', 'Wayside is having trouble right now. Try again in a moment.'],
] as const)('a %s failure of POST /places', (failureName, expectedMessage) => {
  async function failSecondSearch() {
    const { api, sql } = await openMapResults();
    const tablesBefore = sql.dumpTables();
    api.data.failures.findPlaces = API_FAILURES[failureName];
    // One sample succeeds, so there is a partial result that must not be kept.
    jest.spyOn(api, 'findPlaces').mockResolvedValueOnce([buildPlace({ placeId: 'water:node:99' })]);
    await pressButton('Search along route');
    await advanceTime(RETRY_DURATION_MS);
    return { tablesBefore, tablesAfter: sql.dumpTables() };
  }

  it('shows its message over the previous results', async () => {
    await failSecondSearch();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getPlaceMarkerIds()).toEqual(BOTH_PLACE_IDS);
  });

  it('leaves the database unchanged', async () => {
    const { tablesBefore, tablesAfter } = await failSecondSearch();

    expect(tablesAfter).toEqual(tablesBefore);
  });
});

describe('a selected gap', () => {
  async function selectWaterGap() {
    await openMapResults();
    await pressButton(/^No water for 8 km/);
  }

  it('is highlighted from its last place to the finish', async () => {
    await selectWaterGap();

    const latitudes = getLinePoints('gap').map((point) => point.lat);
    expect([latitudes[0], latitudes.at(-1)]).toEqual([
      expect.closeTo(FOUNTAIN.lat, 4),
      expect.closeTo(offsetCoordinate({ northM: 10_000 }).lat, 4),
    ]);
  });

  it('hides the places of other categories', async () => {
    await selectWaterGap();

    expect(getPlaceMarkerIds()).toEqual(new Set([FOUNTAIN.placeId]));
  });

  it('does not return with its category', async () => {
    await selectWaterGap();

    await pressControl('checkbox', 'Water');
    await pressControl('checkbox', 'Water');

    expect(getLinePoints('gap')).toEqual([]);
  });
});

describe('a pressed place', () => {
  it('is connected to its nearest point on the route', async () => {
    await openMapResults();

    await pressFountain();

    expect(getLinePoints('connector').at(-1)).toEqual({
      lat: expect.closeTo(FOUNTAIN.lat, 4),
      lon: ORIGIN.lon,
    });
  });

  it('is closed by a press on the basemap', async () => {
    await openMapResults();
    await pressFountain();
    const heading = screen.getByRole('heading', { name: 'Fountain' });

    await pressMap(ORIGIN);

    expect(heading).not.toBeOnTheScreen();
  });

  it('turns into a stop pin when it is added', async () => {
    await openMapResults();
    await pressFountain();

    await pressButton('Add as stop');
    await pressMap(ORIGIN);

    expect(getStopMarkers()).toHaveLength(1);
    expect(getPlaceMarkerIds()).toEqual(new Set([BAKERY.placeId]));
  });

  it('has its detour drawn during the preview', async () => {
    await openMapResults();
    await pressFountain();

    await pressButton('Add with detour');

    expect(getLinePoints('detour')).toContainEqual({
      lat: expect.closeTo(FOUNTAIN.lat, 5),
      lon: expect.closeTo(FOUNTAIN.lon, 5),
    });
  });

  it('is no longer selected when the route opens again', async () => {
    await openMapResults();
    await pressFountain();

    await pressButton('Back');
    await pressButton(/^Test route,/);

    expect(screen.getByRole('heading', { name: '2 places' })).toBeOnTheScreen();
  });
});

describe('the results panel', () => {
  it('hides its charts from a screen reader when collapsed', async () => {
    await openMapResults();

    await pressButton('Collapse panel');

    expect(screen.queryByRole('button', { name: /^No water for/ })).toBeNull();
  });

  it('offers to expand with a fourth category', async () => {
    await openMapResults();

    await pressControl('checkbox', 'Toilets');

    expect(screen.getByRole('button', { name: 'Expand panel' })).toBeOnTheScreen();
  });
});
