import { Fragment, memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import type { DistanceInterval, MeasuredPoint, Units } from '@core/models';
import { formatCount } from '@i18n/formatters';
import { UNIT_SYSTEMS } from '@i18n/units';

import { blendColors } from '../color';
import { StopNumber } from '../components/markers';
import { Text } from '../components/Text';
import { useTheme } from '../theme';
import { spacing, typography } from '../tokens';
import { useLayoutWidth } from '../useLayoutWidth';
import { DistanceAxis } from './DistanceAxis';
import {
  getElevationDomain,
  getElevationTicks,
  layOutStopMarkers,
  STOP_BADGE_SIZE,
} from './profileLayout';
import { CHART_GUTTER_WIDTH, createDistanceScale } from './scales';
import { buildSvgPath } from './svgPath';

const BADGE_OFFSET = STOP_BADGE_SIZE + spacing.sm;
const LABEL_HEIGHT = typography.caption.lineHeight;
const FLAT_PLOT_HEIGHT = 16;

interface ElevationProfileProps {
  /** A few hundred points by ascending `distAlongM`. The last one is the end of the route. */
  samples: readonly MeasuredPoint[];
  units: Units;
  /** By ascending `distAlongM`. Their badges add 20 to the height. */
  stops?: readonly { distAlongM: number }[];
  /** Tints an interval with `color`, a `#RRGGBB` value. */
  highlight?: (DistanceInterval & { color: string }) | null;
  /** The height of the plot, without badges and axis. A route without elevation is a low strip. */
  height?: number;
  /** Without the labels, the plot has no gutter. */
  showElevationLabels?: boolean;
  showDistanceAxis?: boolean;
}

export const ElevationProfile = memo(function ElevationProfile({
  samples,
  units,
  stops = [],
  highlight,
  height = 56,
  showElevationLabels = true,
  showDistanceAxis = false,
}: ElevationProfileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const gradientId = useId();
  const clipId = useId();

  const lengthM = samples.at(-1)?.distAlongM ?? 0;
  const left = showElevationLabels ? CHART_GUTTER_WIDTH : 0;
  const domain = getElevationDomain(samples);
  const plotHeight = domain ? height : FLAT_PLOT_HEIGHT;
  const bottom = plotHeight + (stops.length > 0 ? BADGE_OFFSET : LABEL_HEIGHT / 2);
  const getX = createDistanceScale(lengthM, width, left);
  const getY = (ele: number | null) =>
    bottom -
    plotHeight * (domain && ele !== null ? (ele - domain.min) / (domain.max - domain.min) : 1);

  const linePoints = samples.map(({ distAlongM, ele }) => ({ x: getX(distAlongM), y: getY(ele) }));
  const areaPath = buildSvgPath([{ x: left, y: bottom }, ...linePoints, { x: width, y: bottom }]);
  const markers = layOutStopMarkers(
    stops.map(({ distAlongM }) => getX(distAlongM)),
    linePoints,
  );
  const { heightUnitM } = UNIT_SYSTEMS[units];
  const ticks = domain && showElevationLabels ? getElevationTicks(domain, heightUnitM) : [];
  const gridLines = ticks.map((tick) => ({ tick, y: getY(tick * heightUnitM) }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.elevationProfile')}
      onLayout={onLayout}
      style={styles.chart}
    >
      <View style={{ height: bottom }}>
        {width > 0 && (
          <>
            <Svg width={width} height={bottom} style={styles.plot}>
              <Defs>
                <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                  <Stop offset={0} stopColor={colors.route} stopOpacity={0.34} />
                  <Stop offset={1} stopColor={colors.route} stopOpacity={0.05} />
                </LinearGradient>
                <ClipPath id={clipId}>
                  <Path d={areaPath} />
                </ClipPath>
              </Defs>
              {gridLines.map(({ tick, y }) => (
                <Line
                  key={tick}
                  x1={left}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={colors.outlineVariant}
                  strokeDasharray="2 3"
                />
              ))}
              <Path d={areaPath} fill={`url(#${gradientId})`} />
              {highlight && (
                <Rect
                  x={getX(highlight.startM)}
                  width={getX(highlight.endM) - getX(highlight.startM)}
                  height={bottom}
                  fill={blendColors(highlight.color, colors.surface, 0.22)}
                  clipPath={`url(#${clipId})`}
                />
              )}
              <Line
                x1={left}
                x2={width}
                y1={bottom}
                y2={bottom}
                stroke={colors.outlineVariant}
                strokeWidth={2}
              />
              <Path
                d={buildSvgPath(linePoints)}
                fill="none"
                stroke={colors.route}
                strokeWidth={2.25}
                strokeLinejoin="round"
              />
              {markers.map(({ number, x, y, hasBadge }) => (
                <Fragment key={number}>
                  {hasBadge && (
                    <Line
                      x1={x}
                      x2={x}
                      y1={y - spacing.sm}
                      y2={bottom}
                      stroke={colors.primary}
                      strokeOpacity={0.5}
                    />
                  )}
                  <Circle
                    cx={x}
                    cy={y}
                    r={3.5}
                    fill={colors.primary}
                    stroke={colors.surface}
                    strokeWidth={1.25}
                  />
                </Fragment>
              ))}
            </Svg>
            {gridLines.map(({ tick, y }) => (
              <Text
                key={tick}
                variant="caption"
                color="textSecondary"
                allowFontScaling={false}
                style={[
                  styles.label,
                  { top: Math.min(y - LABEL_HEIGHT / 2, bottom - LABEL_HEIGHT + 3) },
                ]}
              >
                {formatCount(tick)}
              </Text>
            ))}
            {markers
              .filter(({ hasBadge }) => hasBadge)
              .map(({ number, x, y }) => (
                <StopNumber
                  key={number}
                  number={number}
                  size={STOP_BADGE_SIZE}
                  style={[styles.label, { left: x - STOP_BADGE_SIZE / 2, top: y - BADGE_OFFSET }]}
                />
              ))}
          </>
        )}
      </View>
      {showDistanceAxis && <DistanceAxis lengthM={lengthM} units={units} />}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, pointerEvents: 'box-only' },
  plot: { position: 'absolute' },
  label: { position: 'absolute' },
});
