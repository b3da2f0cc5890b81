import type { Padding, Size } from '@core/map/camera';

/** Room around fitted bounds for a pin above them and for the attribution below them. */
const MARGINS: Padding = { top: 60, right: 36, bottom: 44, left: 36 };
const RIGHT_MARGIN_WITH_CONTROLS = 76;

/** On a small phone, the vertical margins shrink to this share of the uncovered height. */
const MAX_MARGIN_SHARE = 0.45;

interface Obstructions {
  topInset: number;
  bottomInset: number;
  hasControls: boolean;
  /** The enlarged pin needs the whole top margin. */
  hasSelectedPin: boolean;
}

/** Returns the padding that keeps fitted bounds clear of everything that floats over the map. */
export function getFitPadding({ height }: Size, obstructions: Obstructions): Padding {
  const { topInset, bottomInset, hasControls, hasSelectedPin } = obstructions;
  const uncoveredHeight = Math.max(0, height - topInset - bottomInset);
  const scale = Math.min(1, (uncoveredHeight * MAX_MARGIN_SHARE) / (MARGINS.top + MARGINS.bottom));
  return {
    top: topInset + MARGINS.top * (hasSelectedPin ? 1 : scale),
    right: hasControls ? RIGHT_MARGIN_WITH_CONTROLS : MARGINS.right,
    bottom: bottomInset + MARGINS.bottom * scale,
    left: MARGINS.left,
  };
}
