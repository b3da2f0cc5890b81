import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Circle } from '../components/Circle';
import { Icon } from '../components/Icon';
import { CATEGORY_COLORS, CATEGORY_ICONS, COLORS } from '../tokens';
import { positionMarker } from './illustrations';
import { RouteLine } from './RouteLine';
import type { Point } from './svgPath';

const ICON_SIZE = 32;
const ICON_OFFSET = 28;
const MAX_AMPLITUDE = 76;
// The height of a flat line with icons on both sides.
const MIN_HEIGHT = 2 * ICON_OFFSET + ICON_SIZE;

// x is a fraction of the width. y is a fraction of the amplitude, from the vertical centre.
const LINE_EXTREMA = [
  { x: -0.02, y: 0.5 },
  { x: 0.2, y: 0.1 },
  { x: 0.37, y: 0.34 },
  { x: 0.59, y: -0.2 },
  { x: 0.78, y: 0.08 },
  { x: 1.01, y: -0.5 },
];

// Each icon lies ICON_OFFSET above (side -1) or below (side 1) its position.
const PLACES = [
  { category: 'campsite', x: 0.16, y: 0.06, side: -1 },
  { category: 'hut', x: 0.27, y: 0.25, side: 1 },
  { category: 'hotel', x: 0.41, y: 0.16, side: -1 },
  { category: 'viewpoint', x: 0.6, y: -0.1, side: 1 },
  { category: 'castle', x: 0.75, y: -0.04, side: -1 },
  { category: 'museum', x: 0.91, y: -0.1, side: 1 },
] as const;

/** Returns a path through `extrema` with a horizontal tangent at each one. */
function buildWavePath(extrema: readonly Point[]): string {
  const commands = extrema.map(({ x, y }, index) => {
    const previous = extrema[index - 1];
    if (!previous) return `M${x} ${y}`;
    const handleLength = (x - previous.x) * 0.42;
    return `C${previous.x + handleLength} ${previous.y} ${x - handleLength} ${y} ${x} ${y}`;
  });
  return commands.join('');
}

/** A route past the Pro categories. It takes the free height, and is omitted when that is too low. */
export function ProIllustration() {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const amplitude = Math.min(MAX_AMPLITUDE, 2 * (height - MIN_HEIGHT) + ICON_SIZE);
  // Raised, because the lowest icon would otherwise touch the text below the illustration.
  const centerY = height / 2 - ICON_SIZE / 2;
  const scalePoint = ({ x, y }: Point, offset = 0) => ({
    x: x * width,
    y: centerY + y * amplitude + offset,
  });

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.area}
    >
      {height >= MIN_HEIGHT && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height}>
            <RouteLine
              path={buildWavePath(LINE_EXTREMA.map((point) => scalePoint(point)))}
              width={4}
            />
          </Svg>
          {PLACES.map(({ category, side, ...point }) => (
            <Circle
              key={category}
              color={CATEGORY_COLORS.dark[category]}
              {...positionMarker(scalePoint(point, side * ICON_OFFSET), ICON_SIZE)}
            >
              <Icon name={CATEGORY_ICONS[category]} size={19} color={COLORS.dark.onCategory} />
            </Circle>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, pointerEvents: 'none' },
});
