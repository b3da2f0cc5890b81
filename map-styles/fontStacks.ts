/** The `text-font` names of the styles, which are also the directory names of their glyphs. */
export const FONT_STACKS = {
  medium: 'Atkinson Hyperlegible Next Medium',
  italic: 'Atkinson Hyperlegible Next Italic',
  bold: 'Atkinson Hyperlegible Next Bold',
} as const;

/** A glyph stands in for the summit icon, so the styles need no sprite. */
export const PEAK_SYMBOL = '▲';
