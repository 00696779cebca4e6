import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { ALWAYS_OPEN } from './solveItinerary';
import { mergeRanges, type PlaceWithHours, resolveDayHours } from '../opening-hours/dayHours';
import { convertToInstant, convertToLocalTime } from '../opening-hours/localTime';
import type { MinuteRange } from '../opening-hours/timeSpans';

export type VisitWindows = {
  dayStatus: 'open' | 'closed' | 'unknown';
  /** In elapsed minutes from `startsAt`, which differ from clock minutes across a clock change. */
  openRanges: MinuteRange[];
};

export function getMinutesUntilMidnight(startsAt: Date, timeZone: string): number {
  const { epochDay } = convertToLocalTime(startsAt, timeZone);
  return differenceInMinutes(
    convertToInstant({ epochDay, minute: minutesInDay }, timeZone),
    startsAt,
  );
}

/** Returns when `place` can be visited on the date that `startsAt` has in its time zone. */
export function resolveVisitWindows(place: PlaceWithHours, startsAt: Date): VisitWindows {
  const { epochDay: today } = convertToLocalTime(startsAt, place.time_zone);
  const { ranges, isUnknown } = resolveDayHours(place, today);
  if (isUnknown && ranges.length === 0) return { dayStatus: 'unknown', openRanges: ALWAYS_OPEN };

  const getElapsedMinutes = (epochDay: number, minute: number): number =>
    differenceInMinutes(convertToInstant({ epochDay, minute }, place.time_zone), startsAt);
  const openRanges = [today - 1, today, today + 1].flatMap((epochDay) =>
    resolveDayHours(place, epochDay).ranges.map(({ start, end }) => ({
      start: getElapsedMinutes(epochDay, start),
      end: getElapsedMinutes(epochDay, end),
    })),
  );
  return { dayStatus: ranges.length > 0 ? 'open' : 'closed', openRanges: mergeRanges(openRanges) };
}
