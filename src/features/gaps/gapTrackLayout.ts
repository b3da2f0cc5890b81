export const TICK_WIDTH = 2.5;

/** Ticks lie on a grid of this pitch, so that the places of a town stay separate marks. */
export const TICK_PITCH = 4;

// The mean advance of a character in the `captionStrong` style, and the padding around a label.
const CHARACTER_WIDTH = 6.1;
const LABEL_PADDING = 4;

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
  return labels.find((label) => label.length * CHARACTER_WIDTH + LABEL_PADDING <= width) ?? null;
}
