import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { Circle } from '../components/Circle';
import { Icon } from '../components/Icon';
import { CategoryIcon, FinishMarker, StartMarker } from '../components/markers';
import { useTheme } from '../theme';
import { ContourRings } from './ContourTexture';
import { RouteLine } from './RouteLine';
import type { Point } from './svgPath';

const WIDTH = 390;
const HEIGHT = 250;
// The contour lines fade out in this margin above and below the canvas.
const BLEED = 40;
// The window height that the header, the text and the buttons of an empty state need.
const RESERVED_HEIGHT = 430;
const ROUTE_PATH = 'M44 190C84 196 88 140 128 142S176 176 212 146 226 84 268 92 318 112 346 70';

/** Returns the props that centre a marker of `size` on `point`. */
export function positionMarker({ x, y }: Point, size: number) {
  return { size, style: { position: 'absolute', left: x - size / 2, top: y - size / 2 } } as const;
}

interface CanvasProps {
  /** SVG elements below the route line. */
  underlay: ReactNode;
  children: ReactNode;
}

function Canvas({ underlay, children }: CanvasProps) {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(1, width / WIDTH, Math.max(0.5, (height - RESERVED_HEIGHT) / HEIGHT));
  const svgHeight = HEIGHT + 2 * BLEED;
  return (
    <View aria-hidden style={[styles.frame, { width: WIDTH * scale, height: HEIGHT * scale }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Svg
          width={WIDTH}
          height={svgHeight}
          viewBox={`0 ${-BLEED} ${WIDTH} ${svgHeight}`}
          style={styles.svg}
        >
          <ContourRings
            centerX={186}
            centerY={112}
            radius={165}
            step={13}
            seed={2.2}
            opacity={0.36}
            faded
          />
          {underlay}
          <RouteLine path={ROUTE_PATH} width={5} />
        </Svg>
        <StartMarker {...positionMarker({ x: 44, y: 190 }, 18)} />
        <FinishMarker bordered {...positionMarker({ x: 346, y: 70 }, 26)} />
        {children}
      </View>
    </View>
  );
}

const PLACES = [
  { category: 'water', center: { x: 104, y: 96 }, routePoint: { x: 114, y: 142 } },
  { category: 'food', center: { x: 224, y: 200 }, routePoint: { x: 202, y: 154 } },
  { category: 'hotel', center: { x: 262, y: 42 }, routePoint: { x: 263, y: 90 } },
] as const;

export function RoutesIllustration() {
  const { categoryColors } = useTheme();
  const connectors = PLACES.map(({ category, center, routePoint }) => (
    <Line
      key={category}
      x1={center.x}
      y1={center.y}
      x2={routePoint.x}
      y2={routePoint.y}
      stroke={categoryColors[category]}
      strokeWidth={2.25}
      strokeDasharray="0.5 5"
      strokeLinecap="round"
    />
  ));
  return (
    <Canvas underlay={connectors}>
      {PLACES.map(({ category, center }) => (
        <CategoryIcon key={category} category={category} bordered {...positionMarker(center, 44)} />
      ))}
    </Canvas>
  );
}

const PIN_CENTERS = [
  { x: 122, y: 101 },
  { x: 262, y: 50 },
];
const PIN_PATH = 'M0 34C-8 25-23 14-23 0a23 23 0 0 1 46 0C23 14 8 25 0 34Z';

export function StopsIllustration() {
  const { colors } = useTheme();
  const pins = PIN_CENTERS.map(({ x, y }) => (
    <Path
      key={x}
      d={PIN_PATH}
      transform={`translate(${x} ${y})`}
      fill={colors.surface}
      stroke={colors.primary}
      strokeWidth={1.75}
      strokeDasharray="5 3"
    />
  ));
  return (
    <Canvas underlay={pins}>
      {PIN_CENTERS.map((center) => (
        <Icon key={center.x} name="plus" color="primary" {...positionMarker(center, 26)} />
      ))}
    </Canvas>
  );
}

export function PlacesIllustration() {
  const { colors } = useTheme();
  const corridor = (
    <Path
      d={ROUTE_PATH}
      fill="none"
      stroke={colors.primary}
      strokeOpacity={0.14}
      strokeWidth={54}
      strokeLinecap="round"
    />
  );
  return (
    <Canvas underlay={corridor}>
      <Circle color="primary" bordered {...positionMarker({ x: 208, y: 146 }, 60)}>
        <Icon name="magnify" size={32} color="onPrimary" />
      </Circle>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  canvas: { width: WIDTH, height: HEIGHT },
  svg: { position: 'absolute', top: -BLEED },
});
