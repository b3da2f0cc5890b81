import { type Font, openSync } from 'fontkit';

export type FontWeight = '500Medium' | '500Medium_Italic' | '700Bold' | '800ExtraBold';

/** Opens one weight of the app's typeface. */
export function openFont(weight: FontWeight): Font {
  const fontPath = require.resolve(
    `@expo-google-fonts/atkinson-hyperlegible-next/${weight}/AtkinsonHyperlegibleNext_${weight}.ttf`,
  );
  return openSync(fontPath) as Font;
}
