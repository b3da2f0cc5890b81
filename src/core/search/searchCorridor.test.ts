import { measureDistanceM, measurePolyline } from '@core/geometry';
import { ApiError, type Place } from '@core/models';
import { buildResponseFailure } from '@dev/fakes/fakeApiClient';
import { buildPlace, buildStraightPolyline, ORIGIN } from '@tests/support/fixtures';
import { indexPolyline } from '@tests/support/geometry';

import { type CorridorSearch, samplePolyline, searchCorridor } from './searchCorridor';

const SAMPLE_COUNT = 11;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Builds a search of 19 km in which every request returns the same place. */
async function buildSearch() {
  return {
    index: await indexPolyline(buildStraightPolyline({ lengthM: 19_000 })),
    categories: ['water'],
    corridorM: 500,
    findPlaces: jest
      .fn<Promise<Place[]>, Parameters<CorridorSearch['findPlaces']>>()
      .mockResolvedValue([buildPlace()]),
  } satisfies CorridorSearch;
}

it('samples every 2 km and at both ends, also inside one long segment', async () => {
  const polyline = await measurePolyline(buildStraightPolyline({ lengthM: 5000, pointCount: 2 }));

  const actualM = samplePolyline(polyline).map((sample) => measureDistanceM(ORIGIN, sample));

  expect(actualM.map(Math.round)).toEqual([0, 2000, 4000, 5000]);
});

it('requests circles of the corridor width plus 1 km', async () => {
  const search = await buildSearch();

  await searchCorridor(search);

  const actualRadiiM = search.findPlaces.mock.calls.map(([request]) => request.radiusM);
  expect(actualRadiiM).toEqual(Array(SAMPLE_COUNT).fill(1500));
});

it('returns a place once although several samples find it', async () => {
  expect(await searchCorridor(await buildSearch())).toHaveLength(1);
});

it('runs at most five requests at once', async () => {
  const search = await buildSearch();
  search.findPlaces.mockReturnValue(new Promise(() => {}));

  void searchCorridor(search);
  await jest.runAllTimersAsync();

  expect(search.findPlaces).toHaveBeenCalledTimes(5);
});

it('reports progress after each sample', async () => {
  const onProgress = jest.fn();

  await searchCorridor({ ...(await buildSearch()), onProgress });

  const actualCounts = onProgress.mock.calls.map(([progress]) => progress.completedCount);
  expect(actualCounts).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

it('repeats only the sample that failed', async () => {
  const search = await buildSearch();
  search.findPlaces.mockRejectedValueOnce(new ApiError({ kind: 'network' }));

  await Promise.all([searchCorridor(search), jest.runAllTimersAsync()]);

  expect(search.findPlaces).toHaveBeenCalledTimes(SAMPLE_COUNT + 1);
  expect(search.findPlaces.mock.lastCall?.[0].center).toEqual(ORIGIN);
});

it('aborts the other requests when one sample is refused', async () => {
  const search = await buildSearch();
  const error = new ApiError(buildResponseFailure(400, 'invalidRequest'));
  search.findPlaces.mockReturnValue(new Promise(() => {})).mockRejectedValueOnce(error);

  await expect(searchCorridor(search)).rejects.toBe(error);

  expect(search.findPlaces.mock.lastCall?.[1].aborted).toBe(true);
});

it('reports no progress after its signal aborts', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const search = { ...(await buildSearch()), onProgress, signal: controller.signal };

  await expect(searchCorridor(search)).rejects.toThrow('aborted');

  expect(onProgress).toHaveBeenCalledTimes(1);
});
