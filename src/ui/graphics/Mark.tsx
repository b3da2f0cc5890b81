import Svg, { Path, Rect } from 'react-native-svg';

import { COLORS } from '../tokens';

/** The drawing in assets/icons/mark.svg. Its colours are the same in both schemes. */
export function Mark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={COLORS.light.primary} />
      <Path
        d="M18 43 33 74 48 56 63 74 78 43"
        fill="none"
        stroke={COLORS.light.surface}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M48 15a12.5 12.5 0 0 1 12.5 12.5c0 7-7 13.5-11.1 17.7a2 2 0 0 1-2.8 0c-4.1-4.2-11.1-10.7-11.1-17.7A12.5 12.5 0 0 1 48 15Zm0 7.7a4.8 4.8 0 1 0 0 9.6 4.8 4.8 0 0 0 0-9.6Z"
        fill={COLORS.dark.route}
        fillRule="evenodd"
      />
    </Svg>
  );
}
