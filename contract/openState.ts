import { millisecondsInWeek, minutesInDay } from 'date-fns/constants';
import { getDay } from 'date-fns/getDay';
import { getHours } from 'date-fns/getHours';
import { getMinutes } from 'date-fns/getMinutes';

import type { OpeningInterval, Schedule } from './places';
import { convertToZonedDate } from './zonedDate';

const MINUTES_IN_WEEK = 7 * minutesInDay;

/** A weekday and clock time in the place's zone, `dayOffset` calendar days from now. */
export type StateChange = { day: number; time: string; dayOffset: number };

export type OpenState =
  | { status: 'unknown' }
  | { status: 'stale' }
  /** `nextChange` is null when the state holds for as long as the hours are known. */
  | { status: 'open' | 'closed'; nextChange: StateChange | null };

/** Minutes from Sunday 00:00 of the current week; `end` is exclusive. */
type MinuteRange = { start: number; end: number };

export function parseClockMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

export function formatClockMinutes(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function convertToRange({ day, open, close }: OpeningInterval, weekOffset: number): MinuteRange {
  const dayStart = weekOffset * MINUTES_IN_WEEK + day * minutesInDay;
  const start = dayStart + parseClockMinutes(open);
  const end = dayStart + parseClockMinutes(close);
  return { start, end: end <= start ? end + minutesInDay : end };
}

/** Returns the sorted, disjoint open ranges of the previous, current and next week. */
function listOpenRanges(hours: OpeningInterval[]): MinuteRange[] {
  const ranges = [-1, 0, 1]
    .flatMap((weekOffset) => hours.map((interval) => convertToRange(interval, weekOffset)))
    .sort((first, second) => first.start - second.start);
  const mergedRanges: MinuteRange[] = [];
  for (const range of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

function describeChange(weekMinute: number, today: number): StateChange {
  const dayIndex = Math.floor(weekMinute / minutesInDay);
  return {
    day: dayIndex % 7,
    time: formatClockMinutes(weekMinute % minutesInDay),
    dayOffset: dayIndex - today,
  };
}

/** Returns whether the place is open at `now` in its own time zone, and when that changes. */
export function getOpenState(schedule: Schedule, now: Date): OpenState {
  if (schedule.hours === null) return { status: 'unknown' };
  if (now.getTime() - Date.parse(schedule.fetchedAt) > millisecondsInWeek)
    return { status: 'stale' };

  const localNow = convertToZonedDate(now, schedule);
  const today = getDay(localNow);
  const currentMinute = today * minutesInDay + getHours(localNow) * 60 + getMinutes(localNow);
  const range = listOpenRanges(schedule.hours).find(({ end }) => end > currentMinute);

  if (range && range.start <= currentMinute) {
    const isAlwaysOpen = range.end - range.start >= MINUTES_IN_WEEK;
    return { status: 'open', nextChange: isAlwaysOpen ? null : describeChange(range.end, today) };
  }
  if (schedule.hoursUnknownDays.includes(today)) return { status: 'unknown' };
  if (!range) return { status: 'closed', nextChange: null };

  const opening = describeChange(range.start, today);
  const mayOpenEarlier = schedule.hoursUnknownDays.some(
    (day) => (day - today + 7) % 7 < opening.dayOffset,
  );
  return { status: 'closed', nextChange: mayOpenEarlier ? null : opening };
}
