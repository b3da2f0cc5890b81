import type {
  Category,
  DistanceInterval,
  ProjectedPlace,
  SearchCoverage,
  Stop,
} from '@core/models';
import { getSearchedIntervals } from '@core/search/coverage';
import type { SearchOptions } from '@core/search/selection';

// A shorter interval is a rounding difference between two measurements of one position.
const MIN_INTERVAL_M = 1;

// A gap of this length is worth a warning, however long the category's longest gap is.
const NOTABLE_GAP_M = 10_000;

// A village has several places of one category, and the stop is rarely at the very last one.
const GAP_LOOKAHEAD_M = 1000;

/** A searched interval without a place of `category`. */
export interface Gap extends DistanceInterval {
  category: Category;
}

export interface CategoryGaps {
  category: Category;
  /** The distance of every projection of every place, ascending. */
  placeDistancesM: number[];
  /** In route order. The ends of a searched interval bound a gap as a place does. */
  gaps: Gap[];
  /** Null when no part of the route was searched. */
  longestGap: Gap | null;
  unsearchedIntervals: DistanceInterval[];
}

export interface GapInput extends SearchOptions {
  lengthM: number;
  places: readonly ProjectedPlace[];
  coverage: readonly SearchCoverage[];
}

export function getIntervalLengthM({ startM, endM }: DistanceInterval): number {
  return endM - startM;
}

/** Returns the gaps of each of `categories`, where it was searched at `corridorM` or wider. */
export function findGaps(input: GapInput): CategoryGaps[] {
  const { lengthM, places, coverage, categories, corridorM } = input;
  const distancesByCategory = groupPlaceDistances(places, corridorM);
  return categories.map((category) => {
    // A typed array sorts numerically with no comparator calls, which are slow on Hermes.
    const placeDistancesM = Array.from(
      new Float64Array(distancesByCategory[category] ?? []).sort(),
    );
    const searchedIntervals = getSearchedIntervals(coverage, category, corridorM);
    const gaps = searchedIntervals
      .flatMap((interval) => splitInterval(interval, placeDistancesM))
      .map(({ startM, endM }) => ({ category, startM, endM }));
    return {
      category,
      placeDistancesM,
      gaps,
      longestGap: findLongestInterval(gaps),
      unsearchedIntervals: invertIntervals(searchedIntervals, lengthM),
    };
  });
}

/** Returns the longest or a notable gap of the stop's category, if it starts just after `stop`. */
export function findGapAfterStop(categoryGaps: readonly CategoryGaps[], stop: Stop): Gap | null {
  const entry = categoryGaps.find(({ category }) => category === stop.category);
  const nextGap = entry?.gaps.find((gap) => {
    const offsetM = gap.startM - stop.distAlongM;
    if (offsetM < -MIN_INTERVAL_M || offsetM > GAP_LOOKAHEAD_M) return false;
    return gap === entry.longestGap || getIntervalLengthM(gap) >= NOTABLE_GAP_M;
  });
  return nextGap ?? null;
}

function groupPlaceDistances(places: readonly ProjectedPlace[], corridorM: number) {
  const distancesByCategory: Partial<Record<Category, number[]>> = {};
  for (const { category, projections } of places) {
    const distancesM = (distancesByCategory[category] ??= []);
    for (const { distAlongM, distFromRouteM } of projections) {
      if (distFromRouteM <= corridorM) distancesM.push(distAlongM);
    }
  }
  return distancesByCategory;
}

function findLongestInterval(gaps: readonly Gap[]): Gap | null {
  let longestGap: Gap | null = null;
  for (const gap of gaps) {
    if (!longestGap || getIntervalLengthM(gap) > getIntervalLengthM(longestGap)) longestGap = gap;
  }
  return longestGap;
}

function splitInterval(interval: DistanceInterval, distancesM: number[]): DistanceInterval[] {
  const innerDistancesM = distancesM.filter(
    (distanceM) => distanceM > interval.startM && distanceM < interval.endM,
  );
  return [interval.startM]
    .concat(innerDistancesM)
    .map((startM, index) => ({ startM, endM: innerDistancesM[index] ?? interval.endM }))
    .filter(hasLength);
}

/** Returns the parts of [0, lengthM] outside `intervals`, which are ordered and disjoint. */
function invertIntervals(intervals: DistanceInterval[], lengthM: number): DistanceInterval[] {
  return [0, ...intervals.map((interval) => interval.endM)]
    .map((startM, index) => ({ startM, endM: intervals[index]?.startM ?? lengthM }))
    .filter(hasLength);
}

function hasLength(interval: DistanceInterval): boolean {
  return getIntervalLengthM(interval) >= MIN_INTERVAL_M;
}
