import { type MeasuredRetainedSpan, remapDistance } from '@core/geometry';
import type { Category, DistanceInterval, SearchCoverage, StopCategory } from '@core/models';

/** Returns where `category` was searched with a width of at least `corridorM`, in route order. */
export function getSearchedIntervals(
  coverage: readonly SearchCoverage[],
  category: Category,
  corridorM: number,
): DistanceInterval[] {
  return coverage
    .filter((entry) => entry.category === category && entry.corridorM >= corridorM)
    .map(({ startM, endM }) => ({ startM, endM }))
    .sort((first, second) => first.startM - second.startM);
}

/** Returns the width of the last search for `category`. All its intervals share that width. */
export function getSearchedCorridorM(
  coverage: readonly SearchCoverage[],
  category: StopCategory,
): number | null {
  return coverage.find((entry) => entry.category === category)?.corridorM ?? null;
}

/** Moves `coverage` to a changed line. Only the retained spans stay searched. */
export function remapCoverage(
  coverage: readonly SearchCoverage[],
  retainedSpans: readonly MeasuredRetainedSpan[],
): SearchCoverage[] {
  const remappedCoverage: SearchCoverage[] = [];
  for (const entry of coverage) {
    for (const span of retainedSpans) {
      const oldStartM = Math.max(entry.startM, span.oldInterval.startM);
      const oldEndM = Math.min(entry.endM, span.oldInterval.endM);
      if (oldEndM <= oldStartM) continue;

      const startM = remapDistance(span, oldStartM);
      const endM = remapDistance(span, oldEndM);
      const previous = remappedCoverage.at(-1);
      if (previous?.category === entry.category && startM <= previous.endM) previous.endM = endM;
      else remappedCoverage.push({ ...entry, startM, endM });
    }
  }
  return remappedCoverage;
}
