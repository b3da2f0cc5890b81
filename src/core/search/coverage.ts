import { type MeasuredRetainedSpan, remapDistance } from '@core/geometry';
import type { Category, DistanceInterval, SearchCoverage, StopCategory } from '@core/models';

// Exceeds the rounding error that a distance collects over many changes of the line.
const ROUNDING_TOLERANCE_M = 0.001;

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
  return coverage.flatMap((entry) =>
    retainedSpans.flatMap((span) => {
      const startM = Math.max(entry.startM, span.oldInterval.startM);
      const endM = Math.min(entry.endM, span.oldInterval.endM);
      if (endM - startM < ROUNDING_TOLERANCE_M) return [];
      return { ...entry, startM: remapDistance(span, startM), endM: remapDistance(span, endM) };
    }),
  );
}

/** Marks `interval` as searched for each category whose coverage reaches it from both sides. */
export function joinCoverage(
  coverage: readonly SearchCoverage[],
  interval: DistanceInterval,
): SearchCoverage[] {
  const joinedCoverage: SearchCoverage[] = [];
  for (const entry of coverage) {
    const previous = joinedCoverage.at(-1);
    if (
      previous?.category === entry.category &&
      previous.endM >= interval.startM - ROUNDING_TOLERANCE_M &&
      entry.startM <= interval.endM + ROUNDING_TOLERANCE_M
    ) {
      previous.endM = entry.endM;
    } else {
      joinedCoverage.push({ ...entry });
    }
  }
  return joinedCoverage;
}
