import { remapDistance, type SharedInterval } from '@core/geometry';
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

/** Moves `coverage` to a changed line. Only the intervals that both lines share stay searched. */
export function remapCoverage(
  coverage: readonly SearchCoverage[],
  sharedIntervals: readonly SharedInterval[],
): SearchCoverage[] {
  const remappedCoverage = coverage.flatMap((entry) =>
    sharedIntervals.flatMap((shared) => {
      const startM = Math.max(entry.startM, shared.oldInterval.startM);
      const endM = Math.min(entry.endM, shared.oldInterval.endM);
      if (endM - startM < ROUNDING_TOLERANCE_M) return [];
      return { ...entry, startM: remapDistance(shared, startM), endM: remapDistance(shared, endM) };
    }),
  );
  return mergeCoverage(remappedCoverage.sort((first, second) => first.startM - second.startM));
}

/** Merges the entries of each category that touch or overlap. `coverage` is in route order. */
function mergeCoverage(coverage: readonly SearchCoverage[]): SearchCoverage[] {
  const mergedCoverage: SearchCoverage[] = [];
  for (const entry of coverage) {
    const previous = mergedCoverage.findLast(({ category }) => category === entry.category);
    if (previous && entry.startM <= previous.endM + ROUNDING_TOLERANCE_M) {
      previous.endM = Math.max(previous.endM, entry.endM);
    } else {
      mergedCoverage.push({ ...entry });
    }
  }
  return mergedCoverage;
}
