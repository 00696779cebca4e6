import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import type { EventTime } from '@contract/events';
import { convertToZonedDate } from '@contract/zonedDate';

import { formatClockTime, formatShortDate } from './dates';

/** Returns a line such as `Sat 16 Jan · 19:30`, in the venue's time zone. */
export function describeEventStart(event: EventTime): string {
  const start = convertToZonedDate(new Date(event.startsAt), event);
  return joinDetails([
    formatShortDate(start),
    event.isAllDay ? formatMessage('discover.allDay') : formatClockTime(start),
  ]);
}
