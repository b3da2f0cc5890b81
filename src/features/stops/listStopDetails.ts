import type { StopVisit } from '@core/schedule/schedule';
import type { WallTime } from '@core/schedule/wallTime';
import {
  describeOpeningStatus,
  OPENING_STATE_STYLES,
} from '@features/schedule/describeOpeningStatus';
import { formatTimeAfter } from '@features/schedule/formatWallTime';
import { i18n } from '@i18n/index';
import type { IconName } from '@ui/components';
import type { ColorToken } from '@ui/tokens';

export interface StopDetail {
  icon: IconName;
  color: ColorToken;
  title: string | null;
  text: string | null;
}

/** Lists the optional lines of a stop's card: opening hours, overnight stay and note. */
export function listStopDetails({ stop, arrivalTime, departureTime }: StopVisit): StopDetail[] {
  const details: StopDetail[] = [];
  if (stop.hours) details.push(describeHours(stop.hours, arrivalTime));
  if (stop.overnightDepartureMin !== null) {
    details.push({
      icon: 'weather-night',
      color: 'primary',
      title: i18n.t('stops.timeline.overnight'),
      text: i18n.t('stops.timeline.departure', {
        time: formatTimeAfter(departureTime, arrivalTime),
      }),
    });
  }
  if (stop.note) {
    details.push({ icon: 'note-text-outline', color: 'textPrimary', title: null, text: stop.note });
  }
  return details;
}

function describeHours(hours: string, arrivalTime: WallTime): StopDetail {
  const status = describeOpeningStatus(hours, arrivalTime);
  if (!status) return { ...OPENING_STATE_STYLES.unknown, title: null, text: hours };
  return {
    ...OPENING_STATE_STYLES[status.state],
    title: i18n.t(status.state === 'open' ? 'stops.hours.open' : 'stops.hours.closedAtArrival'),
    text: status.detail,
  };
}
