import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, ScrollView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { MeasuredPolyline } from '@core/geometry';
import { useFormatters } from '@features/common/useFormatters';
import { GAP_ROW_PITCH, GapChart } from '@features/gaps/GapChart';
import { GapHeader } from '@features/gaps/GapHeader';
import { useHardwareBack } from '@features/route/useHardwareBack';
import { ResultsHeader } from '@features/search/ResultsHeader';
import { SearchFailureBanner } from '@features/search/SearchFailureBanner';
import { DistanceAxis, SheetHandle, SheetSurface, Touchable } from '@ui/components';
import { spacing } from '@ui/tokens';

import { RouteProfile } from './RouteProfile';
import type { GapSelection } from './useGapSelection';
import { useIsShortScreen } from './useIsShortScreen';
import { useSnapHeight } from './useSnapHeight';

const DEFAULT_ROW_COUNTS = { regular: 3, short: 1 };
const AXIS_HEIGHT = 20;

export interface ResultsPanelProps {
  polyline: MeasuredPolyline;
  gapSelection: GapSelection;
  onOpenOptions(): void;
}

/** Snaps to its header alone, to the profile with the first gap rows, or to all rows. */
export function ResultsPanel({ polyline, gapSelection, onOpenOptions }: ResultsPanelProps) {
  const { t } = useTranslation();
  const { units } = useFormatters();
  const { rows, selectedGap, selectGap } = gapSelection;
  const focusedGap = selectedGap ?? rows.find((row) => row.longestGap)?.longestGap;
  const defaultRowCount = DEFAULT_ROW_COUNTS[useIsShortScreen() ? 'short' : 'regular'];
  const snap = useSnapHeight(Math.max(0, rows.length - defaultRowCount) * GAP_ROW_PITCH);
  const scrollRef = useRef<ScrollView>(null);
  const closeGap = () => selectGap(null);

  useHardwareBack(selectedGap && closeGap);
  useEffect(() => {
    if (!snap.isExpanded) scrollRef.current?.scrollTo({ y: 0 });
  }, [snap.isExpanded]);

  return (
    <GestureDetector gesture={snap.dragGesture}>
      <View collapsable={false} style={styles.frame}>
        <SheetSurface showHandle={false} style={styles.surface}>
          <Touchable
            aria-label={t(`routeMap.panel.${snap.canExpand ? 'expand' : 'collapse'}`)}
            hitSlop={{ top: spacing.xl, bottom: spacing.xs }}
            onPress={snap.toggleHeight}
            style={styles.handle}
          >
            <SheetHandle />
          </Touchable>
          <SearchFailureBanner />
          {selectedGap ? (
            <GapHeader gap={selectedGap} onClose={closeGap} />
          ) : (
            <ResultsHeader onOpenOptions={onOpenOptions} />
          )}
          <Animated.View aria-hidden={snap.isCollapsed} style={[styles.charts, snap.heightStyle]}>
            <ScrollView
              ref={scrollRef}
              scrollEnabled={snap.isExpanded}
              alwaysBounceVertical={false}
              onContentSizeChange={(_, height) => snap.setContentHeight(height + AXIS_HEIGHT)}
            >
              <RouteProfile polyline={polyline} highlightedGap={focusedGap} />
              <GapChart
                rows={rows}
                lengthM={polyline.lengthM}
                focusedCategory={focusedGap?.category}
                onSelectGap={selectGap}
              />
            </ScrollView>
            <View style={styles.axis}>
              <DistanceAxis lengthM={polyline.lengthM} units={units} />
            </View>
          </Animated.View>
        </SheetSurface>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  surface: { flexShrink: 1, gap: spacing.sm },
  handle: { position: 'absolute', top: 0, alignSelf: 'center', width: 96 },
  charts: { flexShrink: 1, overflow: 'hidden' },
  axis: { height: AXIS_HEIGHT, justifyContent: 'flex-end' },
});
