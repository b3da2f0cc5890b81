import { createTimeSlicer, type TimeSlicer } from '@core/async/timeSlicer';
import {
  buildSegmentIndex,
  findSharedIntervals,
  measurePolyline,
  measureRetainedSpans,
  projectOntoSpan,
} from '@core/geometry';
import { checkLength } from '@core/limits/checks';
import type { Stop, StopCategory } from '@core/models';
import { getSearchedCorridorM, remapCoverage } from '@core/search/coverage';
import { reprojectPlaces } from '@core/search/reprojectPlaces';
import { type ChangedLine, reprojectStop } from '@core/search/reprojectStop';
import { PROJECTION_RANGE_LENGTH } from '@core/search/searchCorridor';
import { writeLine } from '@data/repositories/lineRepository';
import { replaceCoverage, replaceProjections } from '@data/repositories/placeRepository';
import { replaceStops } from '@data/repositories/stopRepository';

import type { LineReplacement } from './openRouteState';
import { createStop, measureRoute } from './routeRecords';
import { type RouteActionContext, type RouteSession, throwIfLineChanged } from './routeSession';
import { writeRouteEdit } from './routesStore';
import type { SaveResult } from './saveResult';

/** Saves a new line with everything that depends on it. Must run as a mutation. */
export async function replaceLine(
  context: RouteActionContext,
  session: RouteSession,
  replacement: LineReplacement,
): Promise<SaveResult> {
  const { basePolyline, viaPoints, activity, addedStop, removedStopId } = replacement;
  throwIfLineChanged(session, basePolyline);
  const { contents } = session;
  const routeId = contents.route.id;
  const { isPro, corridorM: defaultCorridorM } = context.account.getState().appState;

  const slicer = createTimeSlicer();
  const polyline = await measurePolyline(replacement.points, slicer);
  // Removing a spur only shortens the line, so it is allowed on a route that is over the limit.
  const isSpurRemoval = removedStopId !== undefined;
  const violation = isSpurRemoval ? null : checkLength(polyline.lengthM, isPro);
  if (violation) return { status: 'blocked', violation };

  const line: ChangedLine = {
    index: await buildSegmentIndex(polyline, slicer),
    retainedSpans: measureRetainedSpans(replacement.retainedSpans, basePolyline, polyline),
    oldLengthM: basePolyline.lengthM,
    isDetourChange: addedStop !== undefined || isSpurRemoval,
  };
  const getCorridorM = (category: StopCategory) =>
    getSearchedCorridorM(contents.coverage, category) ?? defaultCorridorM;
  const keptStops = contents.stops.filter(({ id }) => id !== removedStopId);
  const stops = await reprojectStops(keptStops, line, getCorridorM, slicer);
  if (addedStop) {
    const { place, name, detourSpan } = addedStop;
    const projection = projectOntoSpan(line.index, place, detourSpan);
    const id = context.services.generateUuid();
    stops.push(createStop({ ...place, ...projection, id, routeId, name, detourSpan }));
  }
  const removedStops = await reprojectStops(
    Array.from(context.removedStops.values()).filter((stop) => stop.routeId === routeId),
    line,
    getCorridorM,
    slicer,
  );
  const places = await reprojectPlaces(contents.places, line, getCorridorM, slicer);
  const coverage = remapCoverage(
    contents.coverage,
    findSharedIntervals(line.retainedSpans, basePolyline.points, polyline.points),
  );

  await slicer.yieldIfDue();
  const routeChanges = { ...measureRoute(polyline), activity };
  const saved = await writeRouteEdit(context, routeId, routeChanges, async (connection) => {
    await writeLine(connection, routeId, replacement, basePolyline.points);
    await replaceStops(connection, routeId, stops);
    await replaceProjections(connection, routeId, places, contents.places);
    await replaceCoverage(connection, routeId, coverage);
  });

  for (const stop of removedStops) context.removedStops.set(stop.id, stop);
  session.segmentIndex = Promise.resolve(line.index);
  context.publishEdit({ ...saved, polyline, viaPoints, places, coverage }, session);
  return { status: 'saved', routeId };
}

function reprojectStops(
  stops: readonly Stop[],
  line: ChangedLine,
  getCorridorM: (category: StopCategory) => number,
  slicer: TimeSlicer,
): Promise<Stop[]> {
  const reproject = (stop: Stop) => reprojectStop(stop, line, getCorridorM(stop.category));
  return slicer.mapItems(stops, reproject, PROJECTION_RANGE_LENGTH);
}
