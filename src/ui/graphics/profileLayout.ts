import type { MeasuredPoint } from '@core/models';

import { getRange, getTicks, type Range } from './scales';
import type { Point } from './svgPath';

export const STOP_BADGE_SIZE = 20;

// Closer dots would cover the line.
const MIN_DOT_SPACING = 9;

// A smaller range would draw elevation noise on a flat route as hills.
const MIN_ELEVATION_RANGE_M = 60;
const BASELINE_MARGIN_RATIO = 0.18;
// A tick may lie this far above the domain, so that a summit of 1,980 m gets the label 2,000.
const TICK_MARGIN_RATIO = 0.08;

/** Returns the elevations at the bottom and at the top of the chart, or null without elevation. */
export function getElevationDomain(samples: readonly MeasuredPoint[]): Range | null {
  const elevations = samples.flatMap(({ ele }) => ele ?? []);
  if (elevations.length === 0) return null;
  const { min, max } = getRange(elevations);
  const rangeM = Math.max(max - min, MIN_ELEVATION_RANGE_M);
  return { min: min - rangeM * BASELINE_MARGIN_RATIO, max: min + rangeM };
}

/** Returns a low and a high round elevation, in the unit that is `heightUnitM` long. */
export function getElevationTicks({ min, max }: Range, heightUnitM: number): number[] {
  const extendedMax = max + (max - min) * TICK_MARGIN_RATIO;
  const ticks = getTicks({ min: min / heightUnitM, max: extendedMax / heightUnitM }, 3);
  return ticks.filter((_, index) => index === 0 || index === ticks.length - 1);
}

/** Returns y at `x` on the line through `points`, which ascend by x. */
function interpolateY(points: readonly Point[], x: number): number {
  const nextIndex = points.findIndex((point) => point.x >= x);
  const next = points.at(nextIndex);
  const previous = points[nextIndex - 1];
  if (!next || !previous) return next?.y ?? 0;
  return previous.y + ((next.y - previous.y) * (x - previous.x)) / (next.x - previous.x);
}

export interface StopMarker extends Point {
  number: number;
  /** False when the badge would overlap the previous one. */
  hasBadge: boolean;
}

/** Positions a marker on `linePoints` at each of the ascending `xPositions` that has room. */
export function layOutStopMarkers(
  xPositions: readonly number[],
  linePoints: readonly Point[],
): StopMarker[] {
  let lastBadgeX = -Infinity;
  let lastDotX = -Infinity;
  return xPositions.flatMap((x, index) => {
    if (x - lastDotX < MIN_DOT_SPACING) return [];
    lastDotX = x;
    const hasBadge = x - lastBadgeX > STOP_BADGE_SIZE;
    if (hasBadge) lastBadgeX = x;
    return { x, y: interpolateY(linePoints, x), number: index + 1, hasBadge };
  });
}
