import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpeningState } from '@core/openingHours/evaluateDay';
import { getOpeningState, listOpenRanges } from '@core/openingHours/openingStatus';
import {
  type OpeningRule,
  parseOpeningHours,
  type TimeRange,
} from '@core/openingHours/parseOpeningHours';
import { MINUTES_PER_DAY, type WallTime } from '@core/schedule/wallTime';
import { i18n } from '@i18n/index';
import { Icon, InsetCard, Text, Touchable } from '@ui/components';
import { spacing } from '@ui/tokens';

import { OPENING_STATE_STYLES } from './describeOpeningStatus';
import { DAYS_PER_WEEK, formatDay, formatTime, formatWeekday } from './formatWallTime';

const ICON_SIZE = 22;

interface OpeningHoursCardProps {
  /** The OSM `opening_hours` value. Null renders nothing. */
  hours: string | null;
  arrivalTime: WallTime;
}

/** The state at arrival, which expands to the week. Hours that it cannot evaluate show as text. */
export function OpeningHoursCard({ hours, arrivalTime }: OpeningHoursCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!hours) return null;

  const rules = parseOpeningHours(hours);
  const state = rules ? getOpeningState(rules, arrivalTime) : 'unknown';
  if (!rules || state === 'unknown') {
    return (
      <InsetCard accessible style={styles.summary}>
        <Summary state="unknown" text={hours} />
      </InsetCard>
    );
  }

  const dayHours = `${formatWeekday(arrivalTime)} ${formatOpenRanges(rules, arrivalTime)}`;
  return (
    <InsetCard>
      <Touchable
        aria-label={`${t(`stops.hours.title.${state}`)}, ${dayHours}`}
        aria-expanded={isExpanded}
        accessibilityHint={t('stops.hours.expandHint')}
        hitSlop={spacing.md}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Summary state={state} text={dayHours} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded && <WeekTable rules={rules} arrivalTime={arrivalTime} />}
    </InsetCard>
  );
}

function Summary({ state, text }: { state: OpeningState; text: string }) {
  const { t } = useTranslation();
  const { color, icon } = OPENING_STATE_STYLES[state];
  return (
    <>
      <Icon name={icon} size={ICON_SIZE} color={color} />
      <View style={styles.fill}>
        <Text variant="label" color={color}>
          {t(`stops.hours.title.${state}`)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {text}
        </Text>
      </View>
    </>
  );
}

function WeekTable({ rules, arrivalTime }: { rules: OpeningRule[]; arrivalTime: WallTime }) {
  const days = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => arrivalTime + index * MINUTES_PER_DAY,
  );
  return (
    <View style={styles.week}>
      {days.map((time) => {
        const variant = time === arrivalTime ? 'label' : 'bodySmall';
        return (
          <View key={time} accessible style={styles.day}>
            <Text variant={variant}>{formatDay(time)}</Text>
            <Text variant={variant} align="right" style={styles.fill}>
              {formatOpenRanges(rules, time)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function formatOpenRanges(rules: OpeningRule[], time: WallTime): string {
  const ranges = listOpenRanges(rules, time);
  return ranges.length > 0 ? ranges.map(formatRange).join(', ') : i18n.t('stops.hours.closed');
}

function formatRange({ startMin, endMin }: TimeRange): string {
  if (startMin === 0 && endMin >= MINUTES_PER_DAY) return i18n.t('stops.hours.allDay');
  return `${formatTime(startMin)}–${formatTime(endMin)}`;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  week: { gap: 2, marginTop: spacing.md, marginLeft: ICON_SIZE + spacing.md },
  day: { flexDirection: 'row', gap: spacing.md },
});
