import { G, Path } from 'react-native-svg';

import { useTheme } from '../theme';

/** The cased route line along the SVG path `path`. */
export function RouteLine({ path, width }: { path: string; width: number }) {
  const { colors } = useTheme();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={colors.routeCasing} strokeWidth={width + 2} />
      <Path d={path} stroke={colors.route} strokeWidth={width} />
    </G>
  );
}
