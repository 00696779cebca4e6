import { daysInWeek, minutesInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import { formatClockMinutes } from '@contract/openState';
import type { OpeningInterval, Schedule } from '@contract/places';
import { getTimeZoneFields } from '@contract/zonedDate';

import { type DayHours, type PlaceWithHours, resolveDayHours } from './dayHours';
import { convertToLocalTime, getWeekday } from './localTime';
import { parseRules } from './rules';
import { hasSunEvent, type MinuteRange } from './timeSpans';

type WeekdayHours = DayHours & { weekday: number };
type WeekHours = Pick<Schedule, 'hours' | 'hoursUnknownDays'>;

/**
 * Yesterday and the sixth day from today share a weekday, and their hours can differ. While either
 * would reach past midnight into today, only yesterday's give the right open state.
 */
type WeekVariants = { fromYesterday: WeekHours; fromToday: WeekHours; overnightEndMinute: number };

const UNKNOWN_WEEK: WeekHours = { hours: null, hoursUnknownDays: [] };

const weekVariantsByKey = new LRUCache<string, WeekVariants>({ max: 20_000 });

function convertToIntervals(day: number, { start, end }: MinuteRange): OpeningInterval[] {
  const open = formatClockMinutes(start);
  const close = formatClockMinutes(end > minutesInDay ? end - minutesInDay : end);
  const nextDay = (day + 1) % daysInWeek;
  if (start >= minutesInDay) {
    return [{ day: nextDay, open: formatClockMinutes(start - minutesInDay), close }];
  }
  if (end - start <= minutesInDay) return [{ day, open, close }];
  return [
    { day, open, close: '24:00' },
    { day: nextDay, open: '00:00', close },
  ];
}

function convertToWeekHours(days: WeekdayHours[]): WeekHours {
  const sortedDays = days.toSorted((first, second) => first.weekday - second.weekday);
  const hours = sortedDays.flatMap(({ weekday, ranges }) =>
    ranges.flatMap((range) => convertToIntervals(weekday, range)),
  );
  const hoursUnknownDays = sortedDays.filter((day) => day.isUnknown).map((day) => day.weekday);
  const isUnknown = hours.length === 0 && hoursUnknownDays.length > 0;
  return isUnknown ? UNKNOWN_WEEK : { hours, hoursUnknownDays };
}

function resolveWeekVariants(place: PlaceWithHours, today: number): WeekVariants {
  const days = Array.from({ length: daysInWeek + 1 }, (_, index) => {
    const epochDay = today - 1 + index;
    return { weekday: getWeekday(epochDay), ...resolveDayHours(place, epochDay) };
  });
  const endMinutes = [...days[0].ranges, ...days[daysInWeek].ranges].map(({ end }) => end);
  return {
    fromYesterday: convertToWeekHours(days.slice(0, daysInWeek)),
    fromToday: convertToWeekHours(days.slice(1)),
    overnightEndMinute: Math.max(minutesInDay, ...endMinutes) - minutesInDay,
  };
}

function getWeekHours(place: PlaceWithHours, now: Date): WeekHours {
  if (!place.opening_hours) return UNKNOWN_WEEK;
  const { epochDay, minute } = convertToLocalTime(now, place.time_zone);
  const dependsOnPosition = parseRules(place.opening_hours).some(({ timeSpans }) =>
    timeSpans.some(hasSunEvent),
  );
  const position = dependsOnPosition ? `${place.lat},${place.lng}` : '';
  const key = `${epochDay} ${place.time_zone} ${place.country_code} ${position} ${place.opening_hours}`;
  let variants = weekVariantsByKey.get(key);
  if (!variants) {
    variants = resolveWeekVariants(place, epochDay);
    weekVariantsByKey.set(key, variants);
  }
  return minute < variants.overnightEndMinute ? variants.fromYesterday : variants.fromToday;
}

/** Resolves the seasons, holidays and sun times of `place` for the seven local days from `now`. */
export function resolveSchedule(place: PlaceWithHours, now: Date): Schedule {
  const { hours, hoursUnknownDays } = getWeekHours(place, now);
  const { timeZone, utcOffsetMinutes } = getTimeZoneFields(place.time_zone, now);
  return { hours, hoursUnknownDays, timeZone, utcOffsetMinutes, fetchedAt: now.toISOString() };
}

/** Returns whether `value` is in `opening_hours` syntax and states an opening time or a closure. */
export function isValidOpeningHours(value: string): boolean {
  return parseRules(value).some(({ state }) => state !== 'unknown');
}
