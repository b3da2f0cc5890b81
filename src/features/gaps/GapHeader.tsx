import type { Gap } from '@core/gaps/findGaps';
import { measureClimb } from '@core/geometry';
import { useFormatters } from '@features/common/useFormatters';
import { useSchedule } from '@features/schedule/useSchedule';
import { formatDuration } from '@i18n/formatters';
import { useOpenRouteStore } from '@state/stores';
import { CategoryIcon, Icon, SheetHeader } from '@ui/components';

import { describeGap } from './describeGap';

const preventLineBreaks = (text: string) => text.replaceAll(' ', '\u00A0');

/** The selected gap, with its position, its ascent and the time that it takes to cross. */
export function GapHeader({ gap, onClose }: { gap: Gap; onClose: () => void }) {
  const formatters = useFormatters();
  const polyline = useOpenRouteStore((state) => state.polyline);
  const schedule = useSchedule();
  if (!polyline || !schedule) return null;

  const { title, range } = describeGap(gap, formatters);
  const ascent = polyline.elevation && (
    <>
      <Icon name="arrow-top-right" size={14} color="textSecondary" />
      {preventLineBreaks(` ${formatters.formatHeight(measureClimb(polyline, gap).ascentM)}`)}
      {' · '}
    </>
  );
  return (
    <SheetHeader
      title={title}
      titleVariant="title"
      subtitle={
        <>
          {`${range} · `}
          {ascent}
          {preventLineBreaks(formatDuration(schedule.getTravelMin(gap)))}
        </>
      }
      leading={<CategoryIcon category={gap.category} size={40} />}
      onClose={onClose}
    />
  );
}
