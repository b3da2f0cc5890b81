import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Coordinate } from '@core/models';

import { useTheme } from '../theme';
import { radii } from '../tokens';
import { ContourRings } from './ContourTexture';
import { fitPolyline } from './fitPolyline';
import { RouteLine } from './RouteLine';
import { buildSvgPath } from './svgPath';

export const THUMBNAIL_SIZE = 92;

interface RouteThumbnailProps {
  /** A route's `simplifiedPolyline`. */
  polyline: readonly Coordinate[];
  size?: number;
}

export const RouteThumbnail = memo(function RouteThumbnail({
  polyline,
  size = THUMBNAIL_SIZE,
}: RouteThumbnailProps) {
  const { colors } = useTheme();
  const points = fitPolyline(polyline, size);
  const start = points.at(0);
  const finish = points.at(-1);
  const strokeScale = Math.sqrt(size / THUMBNAIL_SIZE);
  // Derived from the start, so that each route keeps its own texture on every screen.
  const seed = (polyline[0]?.lat ?? 0) * 1000;
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.thumbnail }]}
    >
      <Svg width={size} height={size}>
        <ContourRings
          centerX={size * (0.5 + 0.25 * Math.cos(seed))}
          centerY={size * (0.5 + 0.3 * Math.sin(seed))}
          radius={size}
          step={9 * strokeScale}
          seed={seed}
        />
        <RouteLine path={buildSvgPath(points)} width={2.5 * strokeScale} />
        {finish && (
          <Circle cx={finish.x} cy={finish.y} r={4 * strokeScale} fill={colors.textPrimary} />
        )}
        {start && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={3.75 * strokeScale}
            fill={colors.surface}
            stroke={colors.textPrimary}
            strokeWidth={2 * strokeScale}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radii.tile, overflow: 'hidden' },
});
