import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { type ThemeColor, useTheme } from '../theme';
import { useLayoutWidth } from '../useLayoutWidth';
import { buildSvgPath } from './svgPath';

const VERTEX_COUNT = 72;
const HORIZONTAL_STRETCH = 1.2;
const INDEX_CONTOUR_INTERVAL = 4;

function buildRingPath(ring: number, step: number, seed: number): string {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const distortion =
      0.16 * Math.sin(2 * angle + seed + 0.09 * ring) +
      0.1 * Math.sin(3 * angle + 2 * seed - 0.12 * ring) +
      0.045 * Math.sin(7 * angle + seed + 0.2 * ring);
    const radius = ring * step * (1 + distortion);
    return { x: radius * Math.cos(angle) * HORIZONTAL_STRETCH, y: radius * Math.sin(angle) };
  });
  return `${buildSvgPath(vertices)}Z`;
}

interface ContourRingsProps {
  centerX: number;
  centerY: number;
  /** The mean radius of the outermost ring. */
  radius: number;
  /** The mean distance between two rings. */
  step?: number;
  /** Selects the shape of the rings. */
  seed?: number;
  color?: ThemeColor;
  opacity?: number;
  /** Fades the rings out towards `radius`. */
  faded?: boolean;
}

/** The contour lines of a hill, for use inside an Svg. */
export const ContourRings = memo(function ContourRings({
  centerX,
  centerY,
  radius,
  step = 12,
  seed = 1,
  color = 'texture',
  opacity = 0.3,
  faded = false,
}: ContourRingsProps) {
  const gradientId = useId();
  const strokeColor = useTheme().resolveColor(color);
  const stroke = faded ? `url(#${gradientId})` : strokeColor;
  const ringPaths = Array.from({ length: Math.ceil(radius / step) }, (_, index) =>
    buildRingPath(index + 1, step, seed),
  );
  const isIndexContour = (index: number) => (index + 1) % INDEX_CONTOUR_INTERVAL === 0;
  return (
    <G transform={`translate(${centerX} ${centerY})`} opacity={opacity}>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={0}
          cy={0}
          fx={0}
          fy={0}
          r={radius}
        >
          <Stop offset={0.55} stopColor={strokeColor} />
          <Stop offset={1} stopColor={strokeColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path
        d={ringPaths.filter((_, index) => !isIndexContour(index)).join('')}
        fill="none"
        stroke={stroke}
        strokeWidth={0.8}
      />
      <Path
        d={ringPaths.filter((_, index) => isIndexContour(index)).join('')}
        fill="none"
        stroke={stroke}
        strokeWidth={1.4}
      />
    </G>
  );
});

interface ContourTextureProps extends Omit<ContourRingsProps, 'centerX'> {
  /** The position of the centre, as a fraction of the parent's width. */
  centerXRatio: number;
}

/** Fills its parent with contour lines. */
export function ContourTexture({ centerXRatio, ...ringProps }: ContourTextureProps) {
  const { width, onLayout } = useLayoutWidth();
  return (
    <View aria-hidden onLayout={onLayout} style={styles.texture}>
      {width > 0 && (
        <Svg width="100%" height="100%">
          <ContourRings centerX={width * centerXRatio} {...ringProps} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texture: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
