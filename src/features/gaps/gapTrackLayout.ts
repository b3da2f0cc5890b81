import type { DistanceInterval } from '@core/models';

export const TICK_WIDTH = 2.5;

/** Ticks lie on a grid of this pitch, so that the places of a town stay separate marks. */
export const TICK_PITCH = 4;

// The mean advance of a character in the `captionStrong` style, and the padding around a label.
const CHARACTER_WIDTH = 6.1;
const LABEL_PADDING = 4;

export interface Extent {
  left: number;
  width: number;
}

const estimateLabelWidth = (label: string) => label.length * CHARACTER_WIDTH + LABEL_PADDING;

/** Returns the bar of an interval, `inset` shorter at each end and at least one tick wide. */
export function getBarExtent(
  { startM, endM }: DistanceInterval,
  getX: (distAlongM: number) => number,
  inset: number,
): Extent {
  const width = Math.max(getX(endM) - getX(startM) - 2 * inset, TICK_PITCH);
  return { left: getX((startM + endM) / 2) - width / 2, width };
}

/** Centres `caption` on `bar` in the track. Null if it fits the bar or exceeds the track. */
export function getCaptionLeft(caption: string, bar: Extent, trackWidth: number): number | null {
  const width = estimateLabelWidth(caption);
  if (width <= bar.width || width > trackWidth) return null;
  return Math.max(0, Math.min(bar.left + (bar.width - width) / 2, trackWidth - width));
}

/** Returns the distinct tick centres for the x `positions` on a track that is `width` wide. */
export function snapTicks(positions: readonly number[], width: number): number[] {
  const lastCellIndex = Math.floor(width / TICK_PITCH) - 1;
  const cellIndexes = new Set(
    positions.map((x) => Math.min(Math.floor(x / TICK_PITCH), lastCellIndex)),
  );
  return Array.from(cellIndexes, (cellIndex) => (cellIndex + 0.5) * TICK_PITCH);
}

/** Returns the first of `labels` that fits in `width`, or null when none does. */
export function chooseLabel(labels: readonly string[], width: number): string | null {
  return labels.find((label) => estimateLabelWidth(label) <= width) ?? null;
}
