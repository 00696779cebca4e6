import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

/** A wall-clock time: a date as days since 1970-01-01, and minutes since its midnight. */
export type LocalTime = { epochDay: number; minute: number };

export function convertToLocalTime(instant: Date, timeZone: string): LocalTime {
  const epochMinute = Math.floor(
    instant.getTime() / millisecondsInMinute + tzOffset(timeZone, instant),
  );
  const epochDay = Math.floor(epochMinute / minutesInDay);
  return { epochDay, minute: epochMinute - epochDay * minutesInDay };
}

/** `minute` may lie outside the day: 1500 is 01:00 on the day after `epochDay`. */
export function convertToInstant({ epochDay, minute }: LocalTime, timeZone: string): Date {
  const wallClockMs = (epochDay * minutesInDay + minute) * millisecondsInMinute;
  const subtractOffsetAt = (instant: Date): Date =>
    new Date(wallClockMs - tzOffset(timeZone, instant) * millisecondsInMinute);
  // The second pass corrects an offset that was read on the other side of a clock change.
  return subtractOffsetAt(subtractOffsetAt(new Date(wallClockMs)));
}

/** Returns the day of the week; 0 is Sunday. */
export function getWeekday(epochDay: number): number {
  return new Date(epochDay * minutesInDay * millisecondsInMinute).getUTCDay();
}
