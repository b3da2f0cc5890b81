import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

export type FontWeight = '500Medium' | '500Medium_Italic' | '700Bold' | '800ExtraBold';

/** Opens one weight of the app's typeface. */
export function openFont(weight: FontWeight): Font {
  const fontPath = require.resolve(
    `@expo-google-fonts/atkinson-hyperlegible-next/${weight}/AtkinsonHyperlegibleNext_${weight}.ttf`,
  );
  return createFont(readFileSync(fontPath)) as Font;
}
