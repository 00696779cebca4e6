import { millisecondsInDay } from 'date-fns/constants';

import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import type { EventTime } from '@contract/events';
import { convertToZonedDate } from '@contract/zonedDate';

import { formatClockTime, formatLongDate, formatShortDate, formatWeekday } from './dates';

/** Returns a line such as `Sat 16 Jan · 19:30`, in the venue's time zone. */
export function describeEventStart(event: EventTime): string {
  const start = convertToZonedDate(new Date(event.startsAt), event);
  return joinDetails([
    formatShortDate(start),
    event.isAllDay ? formatMessage('discover.allDay') : formatClockTime(start),
  ]);
}

/** Returns one date, or a range for an event that lasts longer than a day. */
export function describeEventDates(event: EventTime): string {
  const start = convertToZonedDate(new Date(event.startsAt), event);
  const endMs = Date.parse(event.endsAt ?? event.startsAt);
  const firstDate = formatLongDate(start);
  const lastDate = formatLongDate(convertToZonedDate(new Date(endMs - 1), event));
  return endMs - start.getTime() > millisecondsInDay && lastDate !== firstDate
    ? formatMessage('event.dateRange', { firstDate, lastDate })
    : formatMessage('event.date', { weekday: formatWeekday(start.getDay()), date: firstDate });
}

export function describeEventHours(event: EventTime): string {
  if (event.isAllDay) return formatMessage('discover.allDay');
  const [open, close] = [event.startsAt, event.endsAt ?? event.startsAt].map((instant) =>
    formatClockTime(convertToZonedDate(new Date(instant), event)),
  );
  const hours = open === close ? open : formatMessage('hours.interval', { open, close });
  return formatMessage('event.localTime', { hours });
}
