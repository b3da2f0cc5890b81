import type { Category, ProjectedPlace, SearchCoverage } from '@core/models';
import type { SqlConnection } from '@lib/sql';

import {
  BATCH_ROW_COUNT,
  DOUBLE_FORMAT,
  insertRows,
  runInBatches,
  selectJsonItems,
} from '../database/statements';

export interface PlaceCache {
  places: readonly ProjectedPlace[];
  /** The intervals of one category are disjoint. */
  coverage: readonly SearchCoverage[];
}

const SELECT_PLACES = `
  SELECT format(
    '{"placeId":%s,"category":%s,"name":%s,"hours":%s,"projections":%s,'
      || '"lat":${DOUBLE_FORMAT},"lon":${DOUBLE_FORMAT}}',
    json_quote(placeId), json_quote(category), json_quote(name), json_quote(hours),
    projectionsJson, lat, lon) AS itemJson
  FROM PlaceCache WHERE routeId = ? AND placeId > ? ORDER BY placeId LIMIT ${BATCH_ROW_COUNT}`;

// CROSS JOIN fixes the join order. With UPDATE FROM, SQLite scans the JSON once for each row.
const REPLACE_PROJECTIONS = `
  REPLACE INTO PlaceCache
    (routeId, placeId, category, name, lat, lon, hours, fetchedAt, projectionsJson)
  SELECT routeId, placeId, category, name, lat, lon, hours, fetchedAt, value -> 1
  FROM json_each(?) CROSS JOIN PlaceCache ON routeId = ? AND placeId = value ->> 0`;

export async function readPlaceCache(
  connection: SqlConnection,
  routeId: string,
): Promise<PlaceCache> {
  let places: ProjectedPlace[] = [];
  let batch: ProjectedPlace[];
  do {
    const lastPlaceId = places.at(-1)?.placeId ?? '';
    batch = await selectJsonItems(connection, SELECT_PLACES, [routeId, lastPlaceId]);
    places = places.concat(batch);
  } while (batch.length === BATCH_ROW_COUNT);

  const coverage = await connection.getAllAsync<SearchCoverage>(
    `SELECT category, corridorM, startM, endM FROM SearchCoverage
     WHERE routeId = ? ORDER BY category, startM`,
    [routeId],
  );
  return { places, coverage };
}

/** Replaces the cached places of `categories`, and keeps those of other categories. */
export async function replacePlaces(
  connection: SqlConnection,
  routeId: string,
  result: { categories: readonly Category[]; places: readonly ProjectedPlace[]; fetchedAt: string },
): Promise<void> {
  const { categories, places, fetchedAt } = result;
  await connection.runAsync(
    'DELETE FROM PlaceCache WHERE routeId = ? AND category IN (SELECT value FROM json_each(?))',
    [routeId, JSON.stringify(categories)],
  );
  await insertRows(connection, 'PlaceCache', places, (place) => {
    const { placeId, category, name, lat, lon, hours } = place;
    const projectionsJson = JSON.stringify(place.projections);
    return { routeId, placeId, category, name, lat, lon, hours, projectionsJson, fetchedAt };
  });
}

/**
 * Stores the projections of `places`, and deletes the rest of `storedPlaces`. An object that is in
 * both lists is not written again.
 */
export async function replaceProjections(
  connection: SqlConnection,
  routeId: string,
  places: readonly ProjectedPlace[],
  storedPlaces: readonly ProjectedPlace[],
): Promise<void> {
  const unmatchedPlaces = new Map(storedPlaces.map((place) => [place.placeId, place]));
  const changedPlaces: ProjectedPlace[] = [];
  for (const place of places) {
    if (unmatchedPlaces.get(place.placeId) !== place) changedPlaces.push(place);
    unmatchedPlaces.delete(place.placeId);
  }

  await connection.runAsync(
    'DELETE FROM PlaceCache WHERE routeId = ? AND placeId IN (SELECT value FROM json_each(?))',
    [routeId, JSON.stringify(Array.from(unmatchedPlaces.keys()))],
  );
  await runInBatches(connection, REPLACE_PROJECTIONS, changedPlaces, (batch) => [
    JSON.stringify(batch.map((place) => [place.placeId, place.projections])),
    routeId,
  ]);
}

export async function replaceCoverage(
  connection: SqlConnection,
  routeId: string,
  coverage: readonly SearchCoverage[],
): Promise<void> {
  await connection.runAsync('DELETE FROM SearchCoverage WHERE routeId = ?', [routeId]);
  await insertRows(connection, 'SearchCoverage', coverage, (entry) => ({ ...entry, routeId }));
}
