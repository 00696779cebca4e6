import { addMinutes } from 'date-fns/addMinutes';

import { formatMessage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';
import type { PlannedVisit } from '@contract/walks';
import { convertToZonedDate } from '@contract/zonedDate';

import { formatClockTime, formatLongDate, formatWeekday } from './dates';
import type { PlannedWalk } from './plannedWalk';

/** The getters of both dates are in the city's time zone. */
type TimeSpan = { start: Date; end: Date };

/** `start` is the arrival, and `end` the departure. */
export type TimelineStop = PlannedVisit & TimeSpan & { place: Place };

/** `start` precedes the first arrival by the walk from the start point, if there is one. */
type Timeline = TimeSpan & { stops: TimelineStop[] };

export function createTimeline({ walk, visits }: PlannedWalk): Timeline {
  const stops = visits.map((visit, stopIndex) => {
    const place = walk.stops[stopIndex];
    return {
      ...visit,
      place,
      start: convertToZonedDate(new Date(visit.arrivesAt), place),
      end: convertToZonedDate(new Date(visit.departsAt), place),
    };
  });
  return {
    stops,
    start: addMinutes(stops[0].start, -stops[0].walkMinutes),
    end: stops[stops.length - 1].end,
  };
}

/** `Thursday 14 January 2027` */
export function formatPlanDate({ start }: Timeline): string {
  return `${formatWeekday(start.getDay())} ${formatLongDate(start)}`;
}

/** `09:00–10:30` */
export function formatTimeSpan({ start, end }: TimeSpan): string {
  return formatMessage('hours.interval', {
    open: formatClockTime(start),
    close: formatClockTime(end),
  });
}

export function formatOpeningTime({ start, waitMinutes }: TimelineStop): string {
  return formatClockTime(addMinutes(start, waitMinutes));
}
