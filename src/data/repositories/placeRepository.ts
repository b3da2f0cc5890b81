import type { Category, Place, ProjectedPlace, SearchCoverage } from '@core/models';
import type { SqlConnection } from '@lib/sql';

import { BATCH_ROW_COUNT, insertRows, runInBatches } from '../database/statements';

export interface PlaceCache {
  places: readonly ProjectedPlace[];
  /** Grouped by category, and in route order within each. */
  coverage: readonly SearchCoverage[];
}

type PlaceRow = Place & { projectionsJson: string };

export async function readPlaceCache(
  connection: SqlConnection,
  routeId: string,
): Promise<PlaceCache> {
  const places: ProjectedPlace[] = [];
  let rows: PlaceRow[];
  do {
    rows = await connection.getAllAsync<PlaceRow>(
      `SELECT placeId, category, name, lat, lon, hours, projectionsJson FROM PlaceCache
       WHERE routeId = ? AND placeId > ? ORDER BY placeId LIMIT ${BATCH_ROW_COUNT}`,
      [routeId, places.at(-1)?.placeId ?? ''],
    );
    for (const { placeId, category, name, lat, lon, hours, projectionsJson } of rows) {
      const projections = JSON.parse(projectionsJson);
      places.push({ placeId, category, name, lat, lon, hours, projections });
    }
  } while (rows.length === BATCH_ROW_COUNT);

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

/** Stores the projections of `places`, and deletes the route's other cached places. */
export async function replaceProjections(
  connection: SqlConnection,
  routeId: string,
  places: readonly ProjectedPlace[],
): Promise<void> {
  await connection.runAsync(`UPDATE PlaceCache SET projectionsJson = '[]' WHERE routeId = ?`, [
    routeId,
  ]);
  // CROSS JOIN fixes the join order. With UPDATE FROM, SQLite scans the JSON once for each row.
  const statement = `
    REPLACE INTO PlaceCache
      (routeId, placeId, category, name, lat, lon, hours, fetchedAt, projectionsJson)
    SELECT routeId, placeId, category, name, lat, lon, hours, fetchedAt, value -> 1
    FROM json_each(?) CROSS JOIN PlaceCache ON routeId = ? AND placeId = value ->> 0`;
  await runInBatches(connection, statement, places, (batch) => [
    JSON.stringify(batch.map((place) => [place.placeId, place.projections])),
    routeId,
  ]);
  await connection.runAsync(`DELETE FROM PlaceCache WHERE routeId = ? AND projectionsJson = '[]'`, [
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
