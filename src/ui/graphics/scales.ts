/** The width that a chart reserves on its left for labels. */
export const CHART_GUTTER_WIDTH = 40;

export interface Range {
  min: number;
  max: number;
}

export function getRange(values: readonly number[]): Range {
  return {
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
  };
}

/** Returns the function from a distance along the route to x, in a chart that is `width` wide. */
export function createDistanceScale(
  lengthM: number,
  width: number,
  gutterWidth: number = CHART_GUTTER_WIDTH,
): (distAlongM: number) => number {
  const widthPerMetre = lengthM > 0 ? Math.max(0, width - gutterWidth) / lengthM : 0;
  return (distAlongM) => gutterWidth + distAlongM * widthPerMetre;
}

const ROUND_STEP_FACTORS = [1, 2, 2.5, 5, 10, 20];

/** Returns at most `maxCount` values in `range`: the multiples of the smallest round step. */
export function getTicks({ min, max }: Range, maxCount: number): number[] {
  if (max <= min) return [];
  const magnitude = 10 ** Math.floor(Math.log10((max - min) / (maxCount + 1)));
  const candidates = ROUND_STEP_FACTORS.map((factor) => {
    const step = factor * magnitude;
    const firstMultiple = Math.ceil(min / step);
    const length = Math.floor(max / step) - firstMultiple + 1;
    return Array.from({ length }, (_, index) => (firstMultiple + index) * step);
  });
  return candidates.find((ticks) => ticks.length <= maxCount) ?? [];
}
