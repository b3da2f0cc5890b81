import { useMemo } from 'react';

import type { Gap } from '@core/gaps/findGaps';
import { type MeasuredPolyline, resamplePolyline } from '@core/geometry';
import { useFormatters } from '@features/common/useFormatters';
import { useOpenRouteStore } from '@state/stores';
import { ElevationProfile } from '@ui/components';
import { useTheme } from '@ui/theme';

import { useIsShortScreen } from './useIsShortScreen';

const SAMPLE_COUNT = 180;
const SHORT_SCREEN_HEIGHT = 36;

interface RouteProfileProps {
  polyline: MeasuredPolyline;
  highlightedGap?: Gap | null;
  showDistanceAxis?: boolean;
}

/** The open route's elevation profile, with its stops. */
export function RouteProfile({ polyline, highlightedGap, showDistanceAxis }: RouteProfileProps) {
  const { units } = useFormatters();
  const { categoryColors } = useTheme();
  const isShortScreen = useIsShortScreen();
  const stops = useOpenRouteStore((state) => state.stops);
  const samples = useMemo(() => resamplePolyline(polyline, SAMPLE_COUNT), [polyline]);
  const highlight = useMemo(
    () => highlightedGap && { ...highlightedGap, color: categoryColors[highlightedGap.category] },
    [highlightedGap, categoryColors],
  );

  return (
    <ElevationProfile
      samples={samples}
      units={units}
      stops={stops}
      highlight={highlight}
      height={isShortScreen ? SHORT_SCREEN_HEIGHT : undefined}
      showDistanceAxis={showDistanceAxis}
    />
  );
}
