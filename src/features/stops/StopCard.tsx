import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Gap } from '@core/gaps/findGaps';
import { useFormatters } from '@features/common/useFormatters';
import { describeGap } from '@features/gaps/describeGap';
import { formatTime } from '@features/schedule/formatWallTime';
import { getCategoryName } from '@i18n/names';
import { Badge, Card, Icon, type IconName, Text, Touchable } from '@ui/components';
import { type ThemeColor, useTheme } from '@ui/theme';
import { CATEGORY_ICONS, spacing } from '@ui/tokens';

import type { StopItem } from './buildTimelineItems';
import { listStopDetails, type StopDetail } from './listStopDetails';

// Distance marks have one decimal place, so a gap this near starts at the stop's own mark.
const SAME_MARK_DISTANCE_M = 100;

export function StopCard({ item, onPress }: { item: StopItem; onPress: () => void }) {
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  const formatters = useFormatters();
  const { stop, number, gap } = item;

  const categoryName = getCategoryName(stop.category);
  const mark = formatters.formatDistanceMark(stop.distAlongM);
  const time = formatTime(item.arrivalTime);
  const details = listStopDetails(item);
  const gapStart =
    gap && gap.startM - stop.distAlongM >= SAME_MARK_DISTANCE_M
      ? t('stops.timeline.afterMark', { mark: formatters.formatDistanceMark(gap.startM) })
      : t('stops.timeline.afterStop');
  const labelParts = [
    t('stops.timeline.stop', { number }),
    stop.name,
    categoryName,
    mark,
    stop.detour && t('stops.timeline.detour'),
    t('stops.arrival', { time }),
    ...details.flatMap(({ title, text }) => [title, text]),
    gap && `${describeGap(gap, formatters).title} ${gapStart}`,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={t('stops.timeline.editHint')}
      onPress={onPress}
    >
      <Card>
        <View style={styles.body}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
              {stop.name}
            </Text>
            <Text variant="bodyStrong">{time}</Text>
          </View>
          <View style={styles.categoryLine}>
            <IconLine icon={CATEGORY_ICONS[stop.category]} color={categoryColors[stop.category]}>
              {`${categoryName} · `}
              <Text variant="label">{mark}</Text>
            </IconLine>
            {stop.detour && <Badge icon="directions-fork" label={t('stops.timeline.detour')} />}
          </View>
          {details.map((detail) => (
            <DetailLine key={detail.icon} {...detail} />
          ))}
        </View>
        {gap && <GapFooter gap={gap} start={gapStart} />}
      </Card>
    </Touchable>
  );
}

function DetailLine({ icon, color, title, text }: StopDetail) {
  return (
    <IconLine icon={icon} color={color}>
      {title && (
        <Text variant="label" color={color}>
          {title}
        </Text>
      )}
      {title && text && ' · '}
      {text && (
        <Text variant="bodySmall" color={title ? 'textSecondary' : color}>
          {text}
        </Text>
      )}
    </IconLine>
  );
}

function GapFooter({ gap, start }: { gap: Gap; start: string }) {
  const { categoryColors, getCategoryTint } = useTheme();
  const { icon, title } = describeGap(gap, useFormatters());
  return (
    <View style={[styles.footer, { backgroundColor: getCategoryTint(gap.category) }]}>
      <IconLine icon={icon} color={categoryColors[gap.category]}>
        <Text variant="label">{title}</Text> {start}
      </IconLine>
    </View>
  );
}

interface IconLineProps {
  icon: IconName;
  color: ThemeColor;
  children: ReactNode;
}

/** Keeps the icon beside the first line of a text that wraps. */
function IconLine({ icon, color, children }: IconLineProps) {
  return (
    <View style={styles.iconLine}>
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <Text variant="bodySmall" color="textSecondary" numberOfLines={4} style={styles.lineText}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  categoryLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  iconLine: { flexDirection: 'row', gap: 5, maxWidth: '100%' },
  icon: { marginTop: 2 },
  lineText: { flexShrink: 1 },
  footer: { paddingHorizontal: spacing.md, paddingVertical: 6 },
});
