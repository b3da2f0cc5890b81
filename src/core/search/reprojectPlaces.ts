import type { TimeSlicer } from '@core/async/timeSlicer';
import {
  findRetainedSpanAtDistance,
  getPoint,
  measureDistanceM,
  type MeasuredRetainedSpan,
  projectCoordinate,
  remapDistance,
} from '@core/geometry';
import type { Category, Coordinate, ProjectedPlace, Projection } from '@core/models';

import type { ChangedLine } from './reprojectStop';
import { PROJECTION_RANGE_LENGTH } from './searchCorridor';

interface Circle {
  center: Coordinate;
  radiusM: number;
}

/**
 * Projects `places` onto a changed line, and drops those outside the corridor of their category.
 * A place that the change neither reaches nor shifts is returned as the same object.
 */
export async function reprojectPlaces(
  places: readonly ProjectedPlace[],
  line: ChangedLine,
  getCorridorM: (category: Category) => number,
  slicer: TimeSlicer,
): Promise<ProjectedPlace[]> {
  const circles = encloseChanges(line);

  function reprojectPlace(place: ProjectedPlace): ProjectedPlace {
    const corridorM = getCorridorM(place.category);
    const isNearChange = circles.some(
      ({ center, radiusM }) => measureDistanceM(center, place) <= radiusM + corridorM,
    );
    const shiftedPlace = isNearChange ? null : shiftPlace(place, line.retainedSpans);
    return (
      shiftedPlace ?? { ...place, projections: projectCoordinate(line.index, place, corridorM) }
    );
  }

  const projectedPlaces = await slicer.mapItems(places, reprojectPlace, PROJECTION_RANGE_LENGTH);
  return projectedPlaces.filter((place) => place.projections.length > 0);
}

/** A removed or inserted part lies within its own length of the retained point beside it. */
function encloseChanges({ index, retainedSpans, oldLengthM }: ChangedLine): Circle[] {
  const { points, lengthM } = index.polyline;
  const circles = retainedSpans.map(({ newStartIndex, oldInterval, newInterval }, spanIndex) => {
    const previousSpan = retainedSpans[spanIndex - 1];
    const removedM = oldInterval.startM - (previousSpan?.oldInterval.endM ?? 0);
    const insertedM = newInterval.startM - (previousSpan?.newInterval.endM ?? 0);
    return { center: getPoint(points, newStartIndex), radiusM: Math.max(removedM, insertedM) };
  });

  const lastSpan = retainedSpans.at(-1);
  if (lastSpan) {
    const { newEndIndex, oldInterval, newInterval } = lastSpan;
    const radiusM = Math.max(oldLengthM - oldInterval.endM, lengthM - newInterval.endM);
    circles.push({ center: getPoint(points, newEndIndex), radiusM });
  }
  return circles.filter(({ radiusM }) => radiusM > 0);
}

/** Moves each projection with its retained span. Returns null when one lies in none. */
function shiftPlace(
  place: ProjectedPlace,
  retainedSpans: readonly MeasuredRetainedSpan[],
): ProjectedPlace | null {
  const projections: Projection[] = [];
  for (const { distAlongM, distFromRouteM } of place.projections) {
    const span = findRetainedSpanAtDistance(retainedSpans, distAlongM);
    if (!span) return null;
    projections.push({ distAlongM: remapDistance(span, distAlongM), distFromRouteM });
  }
  const isShifted = projections.some(
    ({ distAlongM }, index) => distAlongM !== place.projections[index]?.distAlongM,
  );
  return isShifted ? { ...place, projections } : place;
}
