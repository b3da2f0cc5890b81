export interface Point {
  x: number;
  y: number;
}

/** Returns the `d` attribute of the open path through `points`. */
export function buildSvgPath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
