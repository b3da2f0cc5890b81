// Shared by the layers and by scripts/generateMarkers.ts, so it has no React Native import.

export const IMAGE_PIXELS_PER_DP = 2;

/** The side in dp of the circle and of each icon, and the font size of the digits. */
export const GLYPH_SIZE = 24;

export const PIN_SIZE = { width: 28, height: 35 } as const;
export const MARKER_BORDER_WIDTH = 2;

export const CAPSULE_HEIGHT = 26;
export const CAPSULE_WIDTHS = {
  'capsule-narrow': 47,
  'capsule-wide': 54,
  'capsule-widest': 62,
} as const;
