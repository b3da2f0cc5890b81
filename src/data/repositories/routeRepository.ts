import type { MeasuredPoint, Route, Stop } from '@core/models';
import type { SqlConnection } from '@lib/sql';

import { insertRows, updateRow } from '../database/statements';

/** What the Routes list shows. Reading it touches no RoutePoint row. */
export interface RouteSummary extends Route {
  /** By ascending `distAlongM`. */
  stops: Pick<Stop, 'category' | 'distAlongM'>[];
}

export type RouteChanges = Partial<Omit<Route, 'id'>>;

type RouteRow = Omit<Route, 'bounds' | 'simplifiedPolyline' | 'countedForQuota'> & {
  bboxJson: string;
  simplifiedPolylineJson: string;
  countedForQuota: number;
};

// Each row holds a simplified polyline, so a page is smaller than other batches.
const SUMMARY_PAGE_ROW_COUNT = 50;

// The columns that a duplicate copies unchanged, by table. Stops need new ids instead.
const COPIED_COLUMNS = {
  RoutePoint: 'seq, lat, lon, ele',
  ViaPoint: 'seq, lat, lon, placeId, pointIndex, nextLegKind',
  PlaceCache: 'placeId, category, name, lat, lon, hours, projectionsJson, fetchedAt',
  SearchCoverage: 'category, corridorM, startM, endM',
};

function parseRouteRow({ bboxJson, simplifiedPolylineJson, ...row }: RouteRow): Route {
  const simplifiedPolyline: MeasuredPoint[] = JSON.parse(simplifiedPolylineJson);
  return {
    ...row,
    bounds: JSON.parse(bboxJson),
    simplifiedPolyline,
    countedForQuota: row.countedForQuota === 1,
  };
}

function buildRouteRow({ bounds, simplifiedPolyline, ...columns }: Partial<Route>) {
  return {
    ...columns,
    bboxJson: bounds && JSON.stringify(bounds),
    simplifiedPolylineJson: simplifiedPolyline && JSON.stringify(simplifiedPolyline),
  };
}

export async function readRoute(connection: SqlConnection, routeId: string): Promise<Route | null> {
  const [row] = await connection.getAllAsync<RouteRow>('SELECT * FROM Route WHERE id = ?', [
    routeId,
  ]);
  return row ? parseRouteRow(row) : null;
}

/** Returns every route, the most recently edited first. */
export async function readRouteSummaries(connection: SqlConnection): Promise<RouteSummary[]> {
  const summaries: RouteSummary[] = [];
  let rows: (RouteRow & { stopsJson: string })[];
  do {
    rows = await connection.getAllAsync(
      `SELECT *, (
         SELECT json_group_array(
           json_object('category', category, 'distAlongM', distAlongM) ORDER BY distAlongM)
         FROM Stop WHERE routeId = Route.id) AS stopsJson
       FROM Route ORDER BY rowid DESC LIMIT ${SUMMARY_PAGE_ROW_COUNT} OFFSET ?`,
      [summaries.length],
    );
    for (const { stopsJson, ...row } of rows) {
      summaries.push({ ...parseRouteRow(row), stops: JSON.parse(stopsJson) });
    }
  } while (rows.length === SUMMARY_PAGE_ROW_COUNT);
  return summaries.sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

export function insertRoute(connection: SqlConnection, route: Route): Promise<void> {
  return insertRows(connection, 'Route', [route], buildRouteRow);
}

export function updateRoute(
  connection: SqlConnection,
  routeId: string,
  changes: RouteChanges,
): Promise<void> {
  return updateRow(connection, 'Route', routeId, buildRouteRow(changes));
}

/** Copies the line, the via points and the place cache to the existing route `targetId`. */
export async function copyRouteContents(
  connection: SqlConnection,
  sourceId: string,
  targetId: string,
): Promise<void> {
  for (const [tableName, columnNames] of Object.entries(COPIED_COLUMNS)) {
    await connection.runAsync(
      `INSERT INTO ${tableName} (routeId, ${columnNames})
       SELECT ?, ${columnNames} FROM ${tableName} WHERE routeId = ?`,
      [targetId, sourceId],
    );
  }
}

/** Deletes the route and, through foreign keys, all its rows except its QuotaEvent. */
export async function deleteRoute(connection: SqlConnection, routeId: string): Promise<void> {
  await connection.runAsync('DELETE FROM Route WHERE id = ?', [routeId]);
}
