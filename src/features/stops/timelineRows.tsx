import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@features/common/useFormatters';
import { formatDay, formatTime } from '@features/schedule/formatWallTime';
import { IconLabel, Text } from '@ui/components';
import { useTheme } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

import type { DayItem, EndpointItem, IntervalItem } from './buildTimelineItems';

const RAIL_WIDTH = 32;
const LINE_WIDTH = 4;
const MARKER_AREA_HEIGHT = 44;
const ENDPOINT_HEIGHT = 32;

// Smaller climbs are within the error of the elevation data.
const MIN_CLIMB_M = 10;

interface TimelineRowProps {
  marker?: ReactNode;
  /** The part of the row that the route line crosses. */
  line?: 'full' | 'aboveMarker' | 'belowMarker' | 'none';
  children: ReactNode;
}

/** Draws the route line and a marker to the left of `children`. */
export function TimelineRow({ marker, line = 'full', children }: TimelineRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.rail}>
        {line !== 'none' && (
          <View style={[styles.line, styles[line], { backgroundColor: colors.route }]} />
        )}
        {marker && (
          <View style={[styles.markerArea, line === 'full' ? styles.besideTitle : styles.fill]}>
            <View style={[styles.markerHalo, { backgroundColor: colors.background }]}>
              {marker}
            </View>
          </View>
        )}
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

export function EndpointRow({ kind, distAlongM, time }: EndpointItem) {
  const { t } = useTranslation();
  const { formatDistanceMark } = useFormatters();
  return (
    <View accessible style={[styles.content, styles.endpoint]}>
      <Text variant="bodyStrong">{t(`stops.timeline.${kind}`)}</Text>
      <Text variant="bodySmall" color="textSecondary" style={styles.fill}>
        {formatDistanceMark(distAlongM)}
      </Text>
      <Text variant="bodyStrong">{formatTime(time)}</Text>
    </View>
  );
}

export function DayHeading({ dayNumber, time }: DayItem) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.content, styles.day, dayNumber > 1 && styles.laterDay]}>
      <Text role="heading" variant="overline" color="primary" style={styles.dayText}>
        {t('stops.timeline.day', { number: dayNumber, date: formatDay(time) })}
      </Text>
      <View style={[styles.dayRule, { backgroundColor: colors.outlineVariant }]} />
    </View>
  );
}

export function StopIntervalRow({ distanceM, ascentM, descentM }: IntervalItem) {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useFormatters();
  const ascent = formatHeight(ascentM);
  const descent = formatHeight(descentM);
  return (
    <View accessible style={[styles.content, styles.interval]}>
      <Text variant="caption" color="textSecondary">
        {formatDistance(distanceM)}
      </Text>
      {ascentM >= MIN_CLIMB_M && (
        <IconLabel
          icon="arrow-top-right"
          variant="caption"
          aria-label={t('common.ascent', { height: ascent })}
        >
          {ascent}
        </IconLabel>
      )}
      {descentM >= MIN_CLIMB_M && (
        <IconLabel
          icon="arrow-bottom-right"
          variant="caption"
          aria-label={t('stops.timeline.descent', { height: descent })}
        >
          {descent}
        </IconLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.sm, paddingLeft: 14, paddingRight: spacing.lg },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  line: { position: 'absolute', width: LINE_WIDTH },
  // Each line overlaps the next row, because rows of fractional height would leave a seam.
  full: { top: 0, bottom: -1 },
  belowMarker: { top: '50%', bottom: -1 },
  aboveMarker: { top: 0, bottom: '50%' },
  markerArea: { justifyContent: 'center' },
  besideTitle: { height: MARKER_AREA_HEIGHT },
  markerHalo: { padding: 2, borderRadius: radii.full },
  content: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md + 1 },
  endpoint: { gap: spacing.sm, minHeight: ENDPOINT_HEIGHT },
  day: { gap: spacing.md, paddingVertical: spacing.xs },
  laterDay: { paddingTop: spacing.lg, paddingBottom: 0 },
  dayText: { flexShrink: 1 },
  dayRule: { flex: 1, height: 1 },
  interval: { flexWrap: 'wrap', columnGap: spacing.md, paddingVertical: 6 },
});
